import type { Basics } from '../basics';
import type { RecordingPlatform } from './platform';
import type { RecorderAtoms } from './recorder-atoms';

const PUT_OFF_EVERY_S = 30;

export type StopAlarmDeps = Pick<Basics, 'store' | 'appActiveAtom'> &
  Pick<RecordingPlatform, 'stopAlarm'>;

// A ride is recorded just as well with notifications refused.
const ignore = () => undefined;

/** Keeps the "Recording stopped" notification ahead for as long as samples are being made. */
export function controlStopAlarm(
  { store, appActiveAtom, stopAlarm }: StopAlarmDeps,
  { activityAtom, viewAtom }: RecorderAtoms,
  wasCutOff: boolean,
): void {
  let putOffAtS: number | null = null;

  function follow() {
    const nowS = store.get(viewAtom)?.live.ride.elapsedTimeS ?? 0;
    if (store.get(activityAtom) !== 'recording') {
      if (putOffAtS !== null) stopAlarm.cancel().catch(ignore);
      putOffAtS = null;
    } else if (putOffAtS === null || nowS - putOffAtS >= PUT_OFF_EVERY_S) {
      putOffAtS = nowS;
      stopAlarm.putOff().catch(ignore);
    }
  }

  if (store.get(appActiveAtom)) stopAlarm.cancel().catch(ignore);
  else if (wasCutOff) stopAlarm.ringNow().catch(ignore);
  store.sub(activityAtom, follow);
  store.sub(viewAtom, follow);
}
