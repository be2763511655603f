import type { Lines, Position } from '@/core/geo/position';
import type { LogEntry, Sample } from '@/core/ride/log';
import type { ProfilePoint, TrackPoint } from '@/core/ride/ride';
import { packedRows } from './packed-rows';

// Every list and every order of columns here is part of the stored format. Add only at the end.
const KINDS = ['sample', 'pause', 'resume', 'lap', 'finish', 'settings'] as const;
const SEGMENT_MODES = ['off', 'distance', 'time'] as const;
const POSITION = { lat: 1e7, lon: 1e7 };
const MOTION = { altM: 100, speedMps: 1000 };
const SENSORS = { hr: 1, cadenceRpm: 1, powerW: 1 };

interface Format<T> {
  pack(value: T): Uint8Array;
  unpack(bytes: Uint8Array): T;
}

const logRows = packedRows({
  tMs: 1,
  ...POSITION,
  ...MOTION,
  hAccM: 10,
  vAccM: 10,
  pressureHpa: 1000,
  ...SENSORS,
  wheelM: 1000,
  wheelSpeedMps: 1000,
  event: 1,
  segmentMode: 1,
  segmentValue: 1e6,
  hrMax: 1e6,
  weightKg: 1e6,
  thresholdPowerW: 1e6,
});

type LogRow = ReturnType<typeof logRows.unpack>[number];

function toLogRow(entry: LogEntry): Partial<LogRow> {
  if (entry.kind === 'sample') return { ...entry.fix, ...entry };
  const row = { tMs: entry.tMs, event: KINDS.indexOf(entry.kind) };
  if (entry.kind !== 'settings') return row;
  const { mode, value } = entry.settings.autoSegment;
  return {
    ...row,
    ...entry.settings,
    segmentMode: SEGMENT_MODES.indexOf(mode),
    segmentValue: value,
  };
}

function fromLogRow(row: LogRow): LogEntry {
  const kind = KINDS[row.event ?? 0]!;
  const tMs = row.tMs!;
  if (kind === 'sample') {
    const { lat, lon, altM, speedMps, hAccM, vAccM } = row;
    const { pressureHpa, hr, cadenceRpm, powerW, wheelM, wheelSpeedMps } = row;
    const hasFix = lat !== null && lon !== null && hAccM !== null;
    const fix = hasFix ? { lat, lon, altM, speedMps, hAccM, vAccM } : null;
    return { kind, tMs, fix, pressureHpa, hr, cadenceRpm, powerW, wheelM, wheelSpeedMps };
  }
  if (kind !== 'settings') return { kind, tMs };
  const settings = {
    autoSegment: { mode: SEGMENT_MODES[row.segmentMode!]!, value: row.segmentValue! },
    hrMax: row.hrMax!,
    weightKg: row.weightKg!,
    thresholdPowerW: row.thresholdPowerW!,
  };
  return { kind, tMs, settings };
}

export const logFormat: Format<LogEntry[]> = {
  pack: (entries) => logRows.pack(entries.map(toLogRow)),
  unpack: (bytes) => logRows.unpack(bytes).map(fromLogRow),
};

/** An entry as it will be read back, so that the live engine and a replay see the same. */
export function inStoredForm<Entry extends LogEntry>(entry: Entry): Entry {
  return logFormat.unpack(logFormat.pack([entry]))[0] as Entry;
}

export const heartRateFormat = packedRows({ tMs: 1, hr: 1 }) as Format<
  Pick<Sample, 'tMs' | 'hr'>[]
>;

export const trackFormat = packedRows({
  tMs: 1,
  ...POSITION,
  ...MOTION,
  hAccM: 10,
  distanceM: 1000,
  stretch: 1,
  ...SENSORS,
} satisfies Record<keyof TrackPoint, number>) as Format<TrackPoint[]>;

export const profileFormat = packedRows({
  timerTimeS: 10,
  distanceM: 10,
  ...MOTION,
  ...SENSORS,
} satisfies Record<keyof ProfilePoint, number>) as Format<ProfilePoint[]>;

const lineRows = packedRows({ line: 1, lat: 1e6, lon: 1e6 });

export const linesFormat: Format<Lines> = {
  pack: (lines) =>
    lineRows.pack(
      lines.flatMap((points, line) => points.map(({ lat, lon }) => ({ line, lat, lon }))),
    ),
  unpack(bytes) {
    const lines: Position[][] = [];
    for (const { line, lat, lon } of lineRows.unpack(bytes)) {
      (lines[line!] ??= []).push({ lat: lat!, lon: lon! });
    }
    return lines.filter(Boolean);
  },
};
