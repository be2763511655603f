import { createSerialQueue } from '@/core/serial-queue';
import { rememberedKnob, type Memory } from '../memory';
import { createVirtualClock } from '../virtual-clock';

const TICK_MS = 50;
// Above this a slow computer lets the ride fall behind, and the page stays responsive.
const LONGEST_STEP_MS = 30_000;

/** A virtual clock that follows real time at a chosen speed, and carries on after a reload. */
export function startRunningClock(memory: Memory) {
  const speed = rememberedKnob(memory, 'timeSpeed', 1);
  const lastSeenMs = rememberedKnob(memory, 'lastSeenMs', 0);
  const clock = createVirtualClock(Math.max(Date.now(), lastSeenMs.get()), createTaskBreak());
  const enqueue = createSerialQueue();
  const advance = (durationMs: number) => enqueue(() => clock.advance(durationMs));

  let tickedAtMs = performance.now();
  async function tick() {
    const realMs = performance.now() - tickedAtMs;
    tickedAtMs += realMs;
    await advance(Math.min(Math.round(realMs * speed.get()), LONGEST_STEP_MS));
    setTimeout(tick, TICK_MS);
  }
  void tick();
  addEventListener('pagehide', () => lastSeenMs.set(clock.nowMs()));

  return { clock, speed, advance };
}

// Browsers slow nested timeouts to 4 ms each; messages they do not.
function createTaskBreak(): () => Promise<void> {
  const { port1, port2 } = new MessageChannel();
  const waiting: (() => void)[] = [];
  port1.onmessage = () => waiting.shift()?.();
  return () =>
    new Promise((resolve) => {
      waiting.push(resolve);
      port2.postMessage(null);
    });
}
