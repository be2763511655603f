import type { RunningApp } from '@dev/headless/device';
import type { StandInPhone } from '@dev/phone';
import { HOME, offsetBy } from '@dev/recording/course';
import { pressureAtHpa } from '@dev/recording/stand-ins';
import { liveRide, startRide } from '@test/support/rides';
import {
  advanceRider,
  computeExpectedTotals,
  INITIAL_RIDER_STATE,
  type RecordedInterval,
} from './ground-truth';
import { createKillableApp } from './killable-app';
import { findActiveEvent, SYNC_DURATION_S, type Scenario, type ScenarioEvent } from './scenario';

const MAX_DURATION_S = 3600;
const SYNC_STEP_MS = 10_000;
const SYNC_TIMEOUT_MS = 30 * 3_600_000;

export interface KillResult {
  lostTimeS: number;
  /** For how long writes had been failing when the app was killed. */
  writeFailureS: number;
}

/** Rides `scenario` second by second, then clears all faults and waits for Health and Strava. */
export async function runScenario(scenario: Scenario) {
  const phoneApp = createKillableApp();
  const { device, server } = phoneApp;
  const intervals: RecordedInterval[] = [];
  const kills: KillResult[] = [];
  let rider = INITIAL_RIDER_STATE;
  let isRecording = false;
  let writeFailureS = 0;
  let lapCount = 0;

  const findEvent = <Type extends ScenarioEvent['type']>(type: Type) =>
    findActiveEvent(scenario, type, rider.timeS);
  const getState = (app: RunningApp) => app.store.get(app.recorder.stateAtom);

  function applyFaults({ world, basics, watch, health }: StandInPhone) {
    basics.diskFull.set(Boolean(findEvent('diskFull')));
    world.online.set(!findEvent('offline'));
    world.appActive.set(!findEvent('screenOff'));
    watch.inRange.set(!findEvent('watchOutOfRange'));
    health.failure.set(findEvent('healthFailure') ? 'beforeRoute' : 'none');
    world.clockShiftMs.set(findEvent('clockChange')?.offsetMs ?? world.clockShiftMs.get());
    server.control({ fault: findEvent('stravaFault')?.fault ?? 'none' });
    if (findEvent('tokenExpiry')) server.control({ action: 'expireTokens' });
  }

  function deliverMeasurements({ phone: { recording } }: RunningApp) {
    // GPS needs a second to deliver its first precise fix after Start or Resume.
    const hasFix = !findEvent('gpsLoss') && intervals.at(-1)!.length > 0;
    const { distanceM, speedMps, altM } = rider;
    if (isRecording) intervals.at(-1)!.push({ ...rider, hasFix });
    recording.deliverPressure(pressureAtHpa(altM));
    const fix = { ...offsetBy(HOME, 0, distanceM), altM, speedMps, hAccM: 4, vAccM: 6 };
    if (hasFix) recording.location.deliver([recording.location.describe(fix)]);
  }

  function beginInterval() {
    isRecording = true;
    intervals.push([]);
  }

  // Commands are not awaited, because their promises never settle if the app is killed.
  function resumeIfDue(app: RunningApp) {
    if (getState(app) !== 'paused' || findEvent('pause') || rider.timeS >= scenario.durationS)
      return;
    void app.recorder.resume();
    beginInterval();
  }

  function pressButtons(app: RunningApp) {
    if (isRecording && findEvent('lap')) {
      void app.recorder.lap();
      lapCount++;
    }
    if (isRecording && findEvent('pause')) {
      void app.recorder.pause();
      isRecording = false;
    }
    if (rider.timeS >= scenario.durationS) {
      // While the disk is full Finish fails and recording continues, so it is repeated each second.
      app.recorder.finish().catch(() => undefined);
      if (!findEvent('diskFull')) isRecording = false;
    }
  }

  async function relaunchApp() {
    const app = await phoneApp.launchApp(applyFaults);
    isRecording = false;
    if (getState(app) === 'idle') return;
    const recoveredTimeS = (await liveRide(app)).ride.timerTimeS;
    const lostTimeS = Math.round(computeExpectedTotals(intervals).timerTimeS - recoveredTimeS);
    kills.push({ lostTimeS, writeFailureS });
    removeLastSeconds(intervals, lostTimeS);
  }

  async function runSecond(app: RunningApp) {
    applyFaults(app.phone);
    const kill = findEvent('kill');
    if (kill) phoneApp.armKill(kill);
    if (getState(app) === 'idle') return;
    const isWarned = app.store.get(app.recorder.warningAtom)?.detail.includes('disk is full');
    writeFailureS = findEvent('diskFull') || isWarned ? writeFailureS + 1 : 0;
    resumeIfDue(app);
    deliverMeasurements(app);
    pressButtons(app);
  }

  function isRideOver() {
    const app = phoneApp.getApp();
    return (
      app !== null && getState(app) === 'idle' && rider.timeS > scenario.durationS + SYNC_DURATION_S
    );
  }

  const firstApp = await phoneApp.launchApp(applyFaults);
  await firstApp.strava.connect();
  const rideId = await startRide(firstApp);
  beginInterval();

  while (!isRideOver()) {
    if (rider.timeS > MAX_DURATION_S)
      throw new Error(`The ride is unfinished after ${MAX_DURATION_S} s.`);
    if (phoneApp.isRelaunchDue()) await relaunchApp();
    const app = phoneApp.getApp();
    if (app) await runSecond(app);
    await device.clock.advance(1000);
    rider = advanceRider(rider, scenario);
  }

  const app = phoneApp.getApp()!;
  phoneApp.disarmKill();
  rider = { ...rider, timeS: Infinity };
  applyFaults(app.phone);
  for (let waitedMs = 0; waitedMs < SYNC_TIMEOUT_MS; waitedMs += SYNC_STEP_MS) {
    if (await retryFailedSyncs(app, rideId)) break;
    await device.clock.advance(SYNC_STEP_MS);
  }
  return { app, device, server, rideId, intervals, kills, lapCount };
}

function removeLastSeconds(intervals: RecordedInterval[], durationS: number) {
  for (let removedS = 0; removedS < durationS; removedS++) {
    intervals.findLast((interval) => interval.length > 1)?.pop();
  }
}

/** Presses each Retry that Summary shows. Returns true once the ride is in Health and on Strava. */
async function retryFailedSyncs(app: RunningApp, rideId: string) {
  const ride = (await app.rides.get(rideId))?.ride;
  if (ride?.uploadStatus === 'failed') await app.strava.upload(rideId);
  if (app.store.get(app.workouts.savesAtom)[0]?.error) await app.workouts.save(rideId);
  return ride?.healthSaved && ride.uploadStatus === 'done';
}
