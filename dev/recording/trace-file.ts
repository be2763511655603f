import Papa from 'papaparse';
import type { Fix } from '@/core/ride/log';
import type { SensorReading } from '@/features/recording/recorder';

const EVENTS = ['pause', 'resume', 'lap'] as const;
const LONGEST_TRACE_S = 1000 * 3600;
// A trace with no accuracy is taken to be from a sound receiver.
const ASSUMED_ACCURACY_M = 5;

const LIMITS = {
  t: [-LONGEST_TRACE_S, LONGEST_TRACE_S],
  lat: [-90, 90],
  lon: [-180, 180],
  altM: [-1e5, 1e5],
  speedMps: [-1e4, 1e4],
  hAccM: [-1e7, 1e7],
  vAccM: [-1e7, 1e7],
  pressureHpa: [0, 2000],
  hr: [0, 255],
  cadence: [0, 1000],
  power: [-32_768, 65_535],
} as const;

export interface TraceRow {
  tMs: number;
  event: (typeof EVENTS)[number] | null;
  fix: Fix | null;
  pressureHpa: number | null;
  reading: SensorReading | null;
}

/** Reads a ride trace (see docs/recording.md). An error names the line and what is wrong with it. */
export function parseTrace(text: string): TraceRow[] {
  const delimiter = /[,;\t]/.exec(text)?.[0] ?? ',';
  // The parser takes one kind of line ending for the whole file.
  const { data, errors } = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), { delimiter });
  if (errors[0]) throw new Error(`Line ${(errors[0].row ?? 0) + 1}: ${errors[0].message}.`);

  // By their text, so that a repeated line counts once.
  const rows = new Map<string, TraceRow>();
  let header: string[] | undefined;
  for (const [index, line] of data.entries()) {
    const cells = line.map((cell) => cell.trim());
    if (cells.every((cell) => cell === '')) continue;
    const fail = (cause: string): never => {
      throw new Error(`Line ${index + 1}: ${cause}.`);
    };
    if (!header) {
      header = cells.map((cell) => cell.toLowerCase());
      const missing = ['t', 'lat', 'lon'].find((column) => !header!.includes(column));
      if (missing) fail(`the header has no "${missing}" column`);
      continue;
    }
    if (cells.length !== header.length)
      fail(`it has ${cells.length} cells, and the header ${header.length}`);
    rows.set(
      cells.join(),
      readRow((column) => cells[header!.indexOf(column.toLowerCase())] ?? '', fail),
    );
  }
  const sinceStart = [...rows.values()].filter(({ tMs }) => tMs >= 0);
  if (sinceStart.length === 0) throw new Error('The trace has no rows.');
  return sinceStart.sort((a, b) => a.tMs - b.tMs);
}

function readRow(cell: (column: string) => string, fail: (cause: string) => never): TraceRow {
  function number(column: keyof typeof LIMITS): number | undefined {
    const text = cell(column);
    if (text === '') return undefined;
    const value = Number(text);
    const [min, max] = LIMITS[column];
    if (Number.isNaN(value)) fail(`${column} is "${text}", which is not a number`);
    if (value < min || value > max) fail(`${column} is ${text}, outside ${min} to ${max}`);
    return value;
  }

  const event = EVENTS.find((name) => name === cell('event')) ?? null;
  if (!event && cell('event') !== '') fail(`event is "${cell('event')}", not pause, resume or lap`);
  const [lat, lon] = [number('lat'), number('lon')];
  if ((lat === undefined) !== (lon === undefined)) fail('it has only one of lat and lon');
  const reading = { hr: number('hr'), cadenceRpm: number('cadence'), powerW: number('power') };

  return {
    tMs: Math.round((number('t') ?? fail('t is empty')) * 1000),
    event,
    fix:
      lat === undefined || lon === undefined
        ? null
        : {
            lat,
            lon,
            altM: number('altM') ?? null,
            speedMps: number('speedMps') ?? null,
            hAccM: number('hAccM') ?? ASSUMED_ACCURACY_M,
            vAccM: number('vAccM') ?? null,
          },
    pressureHpa: number('pressureHpa') ?? null,
    reading: Object.values(reading).some((value) => value !== undefined) ? reading : null,
  };
}
