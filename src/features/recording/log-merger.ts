import type { ButtonEvent, LogEntry, Sample } from '@/core/ride/log';
import { COMMAND_TTL_MS } from '@/core/watch/protocol';
import type { LogSource } from '@/storage/rides/ride-log';
import { SAMPLE_INTERVAL_MS, STRAP_GAP_MS } from './sampler';

// The watch is on the rider and the phone may lie at home, so a short gap does not switch back.
const IMPORTED_FIXES_LEAD_MS = 300_000;
const MAX_CLOCK_SKEW_MS = 2000;

/**
 * Makes one log of entries from several sources, given in time order. Live entries alone pass
 * unchanged. From its first entry to `importedUntilMs`, the imported log's positions and pauses take
 * precedence.
 */
export function createLogMerger(importedUntilMs: number, emit: (entry: LogEntry) => void) {
  let held: { sample: Sample; sources: LogSource[] } | null = null;
  let lastImportedFixMs = -Infinity;
  let lastLiveHrMs = -Infinity;
  let unmatchedLaps: { source: LogSource; expiryMs: number }[] = [];
  let isPaused = false;
  let isPhonePaused = false;
  let hasImportStarted = false;

  function flush() {
    if (held) emit(held.sample);
    held = null;
  }

  function emitEvent(entry: LogEntry) {
    flush();
    emit(entry);
  }

  function setPaused(paused: boolean, tMs: number) {
    if (paused !== isPaused) emitEvent({ kind: paused ? 'pause' : 'resume', tMs });
    isPaused = paused;
  }

  function addSample(source: LogSource, sample: Sample) {
    // Live heart rate can be a strap's, which has priority over the watch's.
    if (source === 'live' && sample.hr !== null) lastLiveHrMs = sample.tMs;
    if (source === 'imported' && sample.tMs - lastLiveHrMs <= STRAP_GAP_MS) {
      sample = { ...sample, hr: null };
    }
    if (sample.fix && source === 'imported') lastImportedFixMs = sample.tMs;
    else if (source !== 'imported' && isWatchLeading(sample.tMs)) {
      sample = { ...sample, fix: null, pressureHpa: null };
    }
    if (held && !held.sources.includes(source) && isSameSecond(held.sample, sample)) {
      held.sample = source === 'imported' ? fill(sample, held.sample) : fill(held.sample, sample);
      // A batch that was delivered again repeats a late fix.
      if (source !== 'late') held.sources.push(source);
    } else {
      flush();
      held = { sample, sources: source === 'late' ? [] : [source] };
    }
  }

  const isWatchLeading = (tMs: number) =>
    tMs <= importedUntilMs && tMs - lastImportedFixMs < IMPORTED_FIXES_LEAD_MS;

  /** A lap pressed on the watch is logged there, and again when the command reaches the phone. */
  function addLap(source: LogSource, tMs: number) {
    unmatchedLaps = unmatchedLaps.filter(({ expiryMs }) => expiryMs >= tMs);
    if (unmatchedLaps[0] && unmatchedLaps[0].source !== source) {
      unmatchedLaps.shift();
      return;
    }
    const maxLatencyMs = source === 'imported' ? COMMAND_TTL_MS : 0;
    unmatchedLaps.push({ source, expiryMs: tMs + maxLatencyMs + MAX_CLOCK_SKEW_MS });
    emitEvent({ kind: 'lap', tMs });
  }

  function addButton(source: LogSource, { kind, tMs }: ButtonEvent) {
    if (kind === 'lap') {
      addLap(source, tMs);
    } else if (kind !== 'finish') {
      if (source === 'live') isPhonePaused = kind === 'pause';
      const isWithinImport = hasImportStarted && tMs <= importedUntilMs;
      if (source === 'imported' || !isWithinImport) setPaused(kind === 'pause', tMs);
    }
  }

  return {
    flush,
    add(source: LogSource, entry: LogEntry) {
      if (source === 'imported' && !hasImportStarted) {
        hasImportStarted = true;
        setPaused(entry.kind === 'pause', entry.tMs);
      }
      if (entry.tMs > importedUntilMs) setPaused(isPhonePaused, importedUntilMs);
      if (entry.kind === 'sample') addSample(source, entry);
      else if (entry.kind === 'settings') emitEvent(entry);
      else addButton(source, entry);
    },
  };
}

const isSameSecond = (first: Sample, next: Sample) =>
  next.tMs - first.tMs <= SAMPLE_INTERVAL_MS / 2;

function fill(sample: Sample, other: Sample): Sample {
  const { tMs, fix } = sample.fix || !other.fix ? sample : other;
  return {
    kind: 'sample',
    tMs,
    fix,
    pressureHpa: sample.pressureHpa ?? other.pressureHpa,
    hr: sample.hr ?? other.hr,
    cadenceRpm: sample.cadenceRpm ?? other.cadenceRpm,
    powerW: sample.powerW ?? other.powerW,
    wheelM: sample.wheelM ?? other.wheelM,
    wheelSpeedMps: sample.wheelSpeedMps ?? other.wheelSpeedMps,
  };
}
