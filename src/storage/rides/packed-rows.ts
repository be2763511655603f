type Row<Column extends string> = Record<Column, number | null>;

const FORMAT_VERSION = 1;
// Beyond this a difference is no longer exact. Such a value, like NaN, is stored as none.
const MOST_STEPS = 2 ** 50;

/**
 * A compact form for rows of slowly changing numbers. `scales` gives each column's steps per unit.
 * A row is a varint with one bit for each column that has a value, then each value's difference
 * from the column's last as a zigzag varint. Columns may be added at the end, up to 30.
 */
export function packedRows<Column extends string>(scales: Record<Column, number>) {
  const columns = Object.keys(scales) as Column[];
  const steps = Object.values<number>(scales);

  function pack(rows: readonly Partial<Row<Column>>[]): Uint8Array {
    const bytes = [FORMAT_VERSION];
    const previous = steps.map(() => 0);
    for (const row of rows) {
      let present = 0;
      for (let index = 0; index < columns.length; index++) {
        const value = row[columns[index]!];
        if (typeof value === 'number' && Math.abs(value * steps[index]!) < MOST_STEPS) {
          present |= 1 << index;
        }
      }
      writeVarint(bytes, present);
      for (let index = 0; present > 0; index++, present >>= 1) {
        if ((present & 1) === 0) continue;
        const value = Math.round(row[columns[index]!]! * steps[index]!);
        const change = value - previous[index]!;
        previous[index] = value;
        writeVarint(bytes, change < 0 ? -2 * change - 1 : 2 * change);
      }
    }
    return new Uint8Array(bytes);
  }

  function unpack(bytes: Uint8Array): Row<Column>[] {
    if (bytes[0] !== FORMAT_VERSION) throw new Error(`Ride data has unknown format ${bytes[0]}.`);
    let offset = 1;
    function readVarint(): number {
      for (let value = 0, weight = 1; offset < bytes.length; weight *= 128) {
        const byte = bytes[offset++]!;
        value += (byte & 127) * weight;
        if (byte < 128) return value;
      }
      throw new Error(`Ride data is truncated at byte ${offset}.`);
    }

    const rows: Row<Column>[] = [];
    const values = steps.map(() => 0);
    while (offset < bytes.length) {
      const present = readVarint();
      const row = {} as Row<Column>;
      for (let index = 0; index < columns.length; index++) {
        if (present & (1 << index)) {
          const zigzag = readVarint();
          values[index]! += zigzag % 2 === 0 ? zigzag / 2 : -(zigzag + 1) / 2;
          row[columns[index]!] = values[index]! / steps[index]!;
        } else row[columns[index]!] = null;
      }
      rows.push(row);
    }
    return rows;
  }

  return { pack, unpack };
}

// Arithmetic in place of shifts, which stop at 32 bits.
function writeVarint(bytes: number[], value: number): void {
  for (; value >= 128; value = Math.floor(value / 128)) bytes.push((value % 128) + 128);
  bytes.push(value);
}
