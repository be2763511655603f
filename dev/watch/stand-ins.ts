import type { Cancel } from '@/core/clock';
import { clamp } from '@/core/math';
import type { WatchPlatform } from '@/features/watch/platform';
import { createWatchLink } from '@/platform/watch/watch-link';
import { createKnob } from '../memory';
import type { createRecordingStandIns } from '../recording/stand-ins';
import type { World } from '../world';
import { createSession } from './session';
import { describeRide } from './watch-display';
import { WatchModel, type Transport } from './watch-model';

/** The approximate sampling interval of a workout session. */
const HEART_RATE_INTERVAL_S = 5;

/** A watch on the demo rider's wrist, unpaired at first, and the phone's link to it. */
export function createWatchStandIns(
  world: World,
  { rider, location }: ReturnType<typeof createRecordingStandIns>,
) {
  const { clock } = world;
  const session = createSession(world);
  const inRange = world.remember('watch.inRange', true);
  const running = world.remember('watch.running', true);
  /** A steady heart rate, or `natural`: it follows the hills. */
  const heartRate = world.remember<number | 'natural'>('watch.heartRate', 'natural');
  const isLinked = () => session.paired.get() && inRange.get();
  const defer = (run: () => void) => void clock.after(0, run);

  const transport: Transport = {
    sendMessage: (json) => defer(() => session.deliverMessage(json)),
    transferFile(name, readText) {
      if (isLinked()) session.deliverFile(name, readText());
    },
  };
  /** The running watch app. The phone app's own restarts leave it as it was. */
  const app = createKnob<WatchModel | null>(null);
  let cancelTick: Cancel | undefined;
  let tickCount = 0;

  function launchApp(wasKilled: boolean) {
    const model = new WatchModel(world, transport);
    if (wasKilled) model.recoverFromKill();
    model.revision.subscribe(() => {
      const hasWork = model.sensorMode !== 'off' || (model.hasPendingData && isLinked());
      if (hasWork) cancelTick ??= clock.after(1000, () => runTick(model));
    });
    app.set(model);
    updateReachability();
  }

  function killApp() {
    cancelTick?.();
    cancelTick = undefined;
    app.set(null);
    updateReachability();
  }

  function runTick(model: WatchModel) {
    cancelTick = undefined;
    const ride = describeRide(model);
    const isMovedByPhone = location.power.get() === 'precise';
    if (ride?.owner === 'watch' && !ride.isPaused && !isMovedByPhone) rider.rideOneSecond();
    const { speedMps } = rider.progress.get();
    if (model.sensorMode === 'heartRateAndGps') {
      model.addRecord({ type: 'fix', fix: { ...rider.place(), speedMps, hAccM: 5, vAccM: 4 } });
    }
    if (ride && tickCount++ % HEART_RATE_INTERVAL_S === 0) {
      const isResting = ride.isPaused || speedMps === 0;
      const naturalBpm = isResting ? 104 : clamp(136 + 5 * rider.gradePercent(), 112, 182);
      const bpm = heartRate.get();
      model.addRecord({ type: 'hr', bpm: bpm === 'natural' ? Math.round(naturalBpm) : bpm });
    }
    model.handleTick();
  }

  function updateReachability() {
    session.reachable.set(isLinked() && running.get());
    app.get()?.setReachable(isLinked());
    deliverContext();
  }

  function deliverContext() {
    const json = session.context.get();
    if (json === null || !isLinked() || !running.get()) return;
    session.context.set(null);
    app.get()?.receiveMessage(json);
  }

  session.paired.subscribe(updateReachability);
  inRange.subscribe(updateReachability);
  running.subscribe((isRunning) => (isRunning ? launchApp(true) : killApp()));
  session.context.subscribe((json) => json && defer(deliverContext));
  session.toWatch.on(
    'message',
    (json) => isLinked() && defer(() => app.get()?.receiveMessage(json)),
  );
  session.toWatch.on('open', () => {
    if (!isLinked()) return;
    defer(() => {
      running.set(true);
      app.get()?.expectRide();
    });
  });
  if (running.get()) launchApp(false);

  const isIphone = world.remember('gps.os', 'ios').get() === 'ios';
  const platform: WatchPlatform = {
    watchLink: isIphone ? createWatchLink(session.libraries) : null,
  };
  return { platform, session, paired: session.paired, inRange, running, heartRate, app };
}
