import type { Cancel } from '@/core/clock';
import type { ButtonEvent, RideSettings, SettingsEvent } from '@/core/ride/log';
import { endRecording, setRideState, updateRecording } from '@/storage/rides/recordings';
import type { Basics } from '../basics';
import type { AgedFix } from './fix-ages';
import type { TimedHeartRate } from './recorder';
import type { RideJournal } from './ride-journal';
import { createSampler, SAMPLE_INTERVAL_MS, type Reading } from './sampler';

// How long a second waits for its fix. With the commit interval, it bounds what a kill loses.
const FIX_WAIT_MS = 1000;

interface RideOrigin {
  rideId: string;
  zeroAtMs: number;
  startMs: number;
  isPaused: boolean;
}

export type RunningRide = ReturnType<typeof runRide>;

/** Puts what happens in one ride into its journal, at the right ride time and in order. */
export function runRide(
  { clock, store, appActiveAtom }: Pick<Basics, 'clock' | 'store' | 'appActiveAtom'>,
  journal: RideJournal,
  { rideId, zeroAtMs, startMs, isPaused }: RideOrigin,
) {
  const originSteadyMs = clock.steadyMs() - startMs;
  const getRideTimeMs = () => Math.round(clock.steadyMs() - originSteadyMs);
  const sampler = createSampler(startMs, { onSample: journal.add, onLateSample: journal.addLate });
  let cancelDeadline: Cancel | null = null;
  let pausedAtMs = -1;
  let isStopped = false;

  /** Every input passes through here. */
  function handle(input: (nowMs: number) => void) {
    if (isStopped) return;
    const nowMs = getRideTimeMs();
    followWallClock(nowMs);
    input(nowMs);
    setDeadline(nowMs);
    journal.settle();
  }

  function passTime(nowMs: number) {
    if (isPaused) sampler.skipTo(nowMs);
    else sampler.fillUntil(nowMs - FIX_WAIT_MS);
  }

  /** Each fix puts it off, so it fires only when they stop. A pause needs it only on screen. */
  function setDeadline(nowMs: number) {
    cancelDeadline?.();
    if (isPaused && !store.get(appActiveAtom)) return;
    const dueMs = sampler.nextSampleMs() + (isPaused ? 0 : FIX_WAIT_MS);
    cancelDeadline = clock.after(dueMs - nowMs, () => handle(passTime));
  }

  /** After a kill, only the wall clock can tell how long the app was gone. */
  function followWallClock(nowMs: number) {
    const change = { zeroAtMs: clock.nowMs() - nowMs };
    if (Math.abs(change.zeroAtMs - zeroAtMs) < SAMPLE_INTERVAL_MS) return;
    zeroAtMs = change.zeroAtMs;
    journal.change((db) => updateRecording(db, rideId, change));
  }

  function cut(nowMs: number) {
    if (!isPaused) sampler.fillUntil(nowMs);
    sampler.cutAt(nowMs);
  }

  function logEvent(event: Omit<ButtonEvent, 'tMs'> | Omit<SettingsEvent, 'tMs'>) {
    let committed = Promise.resolve();
    handle((tMs) => {
      cut(tMs);
      journal.add({ ...event, tMs });
      if (event.kind === 'pause' || event.kind === 'resume') {
        isPaused = event.kind === 'pause';
        if (isPaused) pausedAtMs = tMs;
        const state = isPaused ? 'paused' : 'recording';
        journal.change((db) => setRideState(db, rideId, state));
      }
      committed = journal.commit();
    });
    return committed;
  }

  const stopWatchingScreen = store.sub(appActiveAtom, () => handle(passTime));
  setDeadline(startMs);

  function stop() {
    isStopped = true;
    cancelDeadline?.();
    stopWatchingScreen();
    journal.releaseAll();
  }

  const stored = async () =>
    isPaused || isStopped ? undefined : journal.storedUntil(getRideTimeMs());

  return {
    rideId,
    journal,
    stop,
    stored,
    nowMs: getRideTimeMs,
    press: (kind: 'pause' | 'resume' | 'lap') => logEvent({ kind }),
    logSettings: (settings: RideSettings) => logEvent({ kind: 'settings', settings }),

    addFixes: (fixes: AgedFix[]) =>
      handle((nowMs) => {
        for (const { ageMs, fix } of fixes) {
          const tMs = Math.round(nowMs - ageMs);
          // The coarse fixes of a pause only keep the app alive.
          if (!isPaused || tMs <= pausedAtMs) sampler.addFix(tMs, fix);
        }
        if (!isPaused) passTime(nowMs);
      }),

    addReading: (reading: Reading) =>
      handle((nowMs) => {
        sampler.addReading(nowMs, reading);
        // Android runs no timers in the background while fixes stay away.
        passTime(nowMs);
      }),

    async addLateHeartRate(readings: TimedHeartRate[]) {
      journal.addLateHeartRate(readings);
      if (!isPaused) return stored();
      await journal.commitWith();
      void journal.replay();
    },

    /** Stores the end of the log: now, unless a time is given. If that fails, the ride runs on. */
    async end(endMs: number | null) {
      handle((nowMs) => {
        cut(nowMs);
        endMs ??= nowMs;
      });
      await journal.commitWith((db) => endRecording(db, rideId, endMs!));
      stop();
    },
  };
}
