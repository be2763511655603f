import { utf8 } from '../bytes';
import { crc16 } from './crc';

const HEADER_SIZE = 14;
const PROTOCOL_VERSION = 0x20;
const PROFILE_VERSION = 2100;
const DEFINITION_FLAG = 0x40;

/** `missing` is the value that means "no reading", one above the largest that a type holds. */
const BASE_TYPES = {
  enum: { code: 0x00, size: 1, min: 0, missing: 0xff },
  u8: { code: 0x02, size: 1, min: 0, missing: 0xff },
  u16: { code: 0x84, size: 2, min: 0, missing: 0xffff },
  s32: { code: 0x85, size: 4, min: -0x80000000, missing: 0x7fffffff },
  u32: { code: 0x86, size: 4, min: 0, missing: 0xffffffff },
};

/** Stored as `(value + offset) × scale`. */
export type Field = [
  number: number,
  type: keyof typeof BASE_TYPES,
  scale?: number,
  offset?: number,
];

/** A FIT message, with each field under the name of the property that it is read from. */
export interface Message<Key extends string> {
  number: number;
  fields: [Key, Field][];
  rowSize: number;
}

type Row<Key extends string> = Record<Key, number | null>;

export function message<Key extends string>(
  number: number,
  table: Record<Key, Field>,
): Message<Key> {
  const fields = Object.entries(table) as [Key, Field][];
  const rowSize = fields.reduce((size, [, [, type]]) => size + BASE_TYPES[type].size, 1);
  return { number, fields, rowSize };
}

/** Takes up to 16 kinds of message, which is as many as FIT keeps defined at once. */
export function createFitEncoder() {
  const localNumbers = new Map<number, number>();
  const pieces: Uint8Array[] = [];
  let dataSize = 0;
  // The header ends in its own checksum, which brings the file's running checksum back to 0.
  let crc = 0;

  function append(bytes: Uint8Array) {
    pieces.push(bytes);
    dataSize += bytes.length;
    crc = crc16(bytes, crc);
  }

  return {
    write<Key extends string>(kind: Message<Key>, rows: readonly Row<NoInfer<Key>>[]) {
      let local = localNumbers.get(kind.number);
      if (local === undefined) {
        local = localNumbers.size;
        localNumbers.set(kind.number, local);
        append(encodeDefinition(kind, local));
      }
      append(encodeRows(kind, local, rows));
    },
    finish: (): Uint8Array[] => [encodeHeader(dataSize), ...pieces, Uint8Array.of(crc, crc >> 8)],
  };
}

function encodeHeader(dataSize: number): Uint8Array {
  const bytes = new Uint8Array(HEADER_SIZE);
  const view = new DataView(bytes.buffer);
  view.setUint8(0, HEADER_SIZE);
  view.setUint8(1, PROTOCOL_VERSION);
  view.setUint16(2, PROFILE_VERSION, true);
  view.setUint32(4, dataSize, true);
  bytes.set(utf8('.FIT'), 8);
  view.setUint16(12, crc16(bytes.subarray(0, 12)), true);
  return bytes;
}

function encodeDefinition({ number, fields }: Message<string>, local: number): Uint8Array {
  const head = [DEFINITION_FLAG | local, 0, 0, number, number >> 8, fields.length];
  const layout = fields.flatMap(([, [field, type]]) => {
    const { size, code } = BASE_TYPES[type];
    return [field, size, code];
  });
  return Uint8Array.from([...head, ...layout]);
}

// Column by column, so that an interpreter looks each field's rules up once and not once a row.
function encodeRows<Key extends string>(
  { fields, rowSize }: Message<Key>,
  local: number,
  rows: readonly Row<Key>[],
): Uint8Array {
  const count = rows.length;
  const bytes = new Uint8Array(count * rowSize).fill(local);
  const view = new DataView(bytes.buffer);
  const { round } = Math;
  let column = 1;
  for (const [key, [, type, scale = 1, offset = 0]] of fields) {
    const { size, min, missing } = BASE_TYPES[type];
    for (let index = 0, at = column; index < count; index++, at += rowSize) {
      const value: number | null = rows[index]![key];
      let stored = missing;
      if (value !== null) {
        stored = round((value + offset) * scale);
        if (stored >= missing) stored = missing - 1;
        else if (stored < min) stored = min;
      }
      if (size === 4) view.setUint32(at, stored, true);
      else if (size === 2) view.setUint16(at, stored, true);
      else bytes[at] = stored;
    }
    column += size;
  }
  return bytes;
}
