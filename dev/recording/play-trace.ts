import type { Cancel } from '@/core/clock';
import type { Recorder } from '@/features/recording/recorder';
import type { StandInPhone } from '../phone';
import type { TraceRow } from './trace-file';

/** Feeds a trace to a ride that has just started, each row at its time, in the rider's place. */
export function playTrace(
  { recorder, phone }: { recorder: Recorder; phone: Pick<StandInPhone, 'world' | 'recording'> },
  rows: TraceRow[],
  onEnd?: () => void,
): Cancel {
  const { location, gpsSignal, scripted, deliverPressure } = phone.recording;
  let next = 0;
  let cancelTimer: Cancel;

  function play({ event, fix, pressureHpa, reading }: TraceRow) {
    if (event === 'resume') void recorder.resume();
    if (reading) recorder.addReading('bluetooth', reading);
    if (pressureHpa !== null) deliverPressure(pressureHpa);
    if (fix && gpsSignal.get() !== 'lost') location.deliver([location.describe(fix)]);
    if (event === 'pause' || event === 'lap') void recorder[event]();
  }

  function waitForNext() {
    const row = rows[next++];
    if (!row) return onEnd?.();
    cancelTimer = phone.world.clock.after(row.tMs - (recorder.rideTimeMs() ?? 0), () => {
      play(row);
      waitForNext();
    });
  }

  scripted.set(true);
  waitForNext();
  return () => {
    cancelTimer();
    scripted.set(false);
  };
}
