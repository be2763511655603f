import type { Cancel } from '@/core/clock';
import { clamp } from '@/core/math';
import type { WatchPlatform } from '@/features/watch/platform';
import { createWatchLink } from '@/platform/watch/watch-link';
import { createKnob } from '../memory';
import { createRider, type Rider } from '../recording/rider';
import type { World } from '../world';
import { createSession } from './session';
import { describeRide } from './watch-display';
import { WatchModel, type Radio } from './watch-model';

/** A workout session measures about this often. */
const HEART_RATE_EVERY_S = 5;

/** A watch on the demo rider's wrist, unpaired at first, and the phone's link to it. */
export function createWatchStandIns(world: World, rider: Rider = createRider(world)) {
  const { clock } = world;
  const session = createSession(world);
  const inReach = world.remember('watch.inReach', true);
  const running = world.remember('watch.running', true);
  /** A steady heart rate, or `natural`: it follows the hills. */
  const pulse = world.remember<number | 'natural'>('watch.pulse', 'natural');
  const isLinked = () => session.paired.get() && inReach.get();
  const soon = (run: () => void) => void clock.after(0, run);

  const radio: Radio = {
    send: (json) => soon(() => session.deliverMessage(json)),
    transfer(name, read) {
      if (isLinked()) session.deliverFile(name, read());
    },
  };
  /** The running watch app. The phone app's own restarts leave it as it was. */
  const app = createKnob<WatchModel | null>(null);
  let cancelTick: Cancel | undefined;
  let ticks = 0;

  function launch(wasKilled: boolean) {
    const model = new WatchModel(world, radio);
    if (wasKilled) model.recoverFromKill();
    model.revision.subscribe(() => {
      const hasWork = model.sensors !== 'off' || (model.owesPhone && isLinked());
      if (hasWork) cancelTick ??= clock.after(1000, () => tick(model));
    });
    app.set(model);
    followLink();
  }

  function kill() {
    cancelTick?.();
    cancelTick = undefined;
    app.set(null);
    followLink();
  }

  function tick(model: WatchModel) {
    cancelTick = undefined;
    const ride = describeRide(model);
    if (ride?.owner === 'watch' && !ride.isPaused) rider.rideOneSecond();
    const { speedMps } = rider.progress.get();
    if (model.sensors === 'heartRateAndGps') {
      model.record({ type: 'fix', fix: { ...rider.place(), speedMps, hAccM: 5, vAccM: 4 } });
    }
    if (ride && ticks++ % HEART_RATE_EVERY_S === 0) {
      const isResting = ride.isPaused || speedMps === 0;
      const naturalBpm = isResting ? 104 : clamp(136 + 5 * rider.gradePercent(), 112, 182);
      const bpm = pulse.get();
      model.record({ type: 'hr', bpm: bpm === 'natural' ? Math.round(naturalBpm) : bpm });
    }
    model.tick();
  }

  function followLink() {
    session.reachable.set(isLinked() && running.get());
    app.get()?.setReachable(isLinked());
    takeContext();
  }

  function takeContext() {
    const json = session.context.get();
    if (json === null || !isLinked() || !running.get()) return;
    session.context.set(null);
    app.get()?.receive(json);
  }

  session.paired.subscribe(followLink);
  inReach.subscribe(followLink);
  running.subscribe((isRunning) => (isRunning ? launch(true) : kill()));
  session.context.subscribe((json) => json && soon(takeContext));
  session.toWatch.on('message', (json) => isLinked() && soon(() => app.get()?.receive(json)));
  session.toWatch.on('open', () => {
    if (!isLinked()) return;
    soon(() => {
      running.set(true);
      app.get()?.expectRide();
    });
  });
  if (running.get()) launch(false);

  const isIphone = world.remember('gps.os', 'ios').get() === 'ios';
  const platform: WatchPlatform = {
    watchLink: isIphone ? createWatchLink(session.libraries) : null,
  };
  return { platform, session, paired: session.paired, inReach, running, pulse, app };
}
