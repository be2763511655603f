import type { RunningApp } from '@dev/headless/device';
import type { StandInPhone } from '@dev/phone';
import { createDeviceWithStrava } from '@dev/strava/device';
import type { ScenarioEvent } from './scenario';

export const HEART_RATE_BPM = 142;

type KillEvent = Extract<ScenarioEvent, { type: 'kill' }>;

/** A subscriber's phone with a paired watch, whose app can be killed in the middle of an operation. */
export function createKillableApp() {
  let app: RunningApp | null = null;
  let armedKill: KillEvent | null = null;
  let relaunchAtMs = 0;

  const { device, server } = createDeviceWithStrava({
    memory: { 'watch.paired': true, 'watch.heartRate': HEART_RATE_BPM, 'health.asked': true },
    onSql: () => countOperation('sqlStatement'),
    onRequest: (send) => send().finally(() => countOperation('httpResponse')),
  });

  function countOperation(unit: KillEvent['delay']['unit']) {
    if (armedKill?.delay.unit !== unit) return;
    armedKill.delay.count--;
    if (armedKill.delay.count === 0) killApp(armedKill);
  }

  function killApp({ downtimeS }: KillEvent) {
    device.kill();
    app = null;
    armedKill = null;
    relaunchAtMs = device.clock.nowMs() + downtimeS * 1000;
  }

  return {
    device,
    server,
    /** Null between a kill and the next launch. */
    getApp: () => app,
    isRelaunchDue: () => app === null && device.clock.nowMs() >= relaunchAtMs,

    async launchApp(prepare: (phone: StandInPhone) => void) {
      app = await device.launch((phone) => {
        phone.recording.scripted.set(true);
        prepare(phone);
      });
      return app;
    },

    armKill(event: KillEvent) {
      if (event.delay.unit === 'millisecond')
        device.clock.after(event.delay.count, () => killApp(event));
      else armedKill = structuredClone(event);
    },

    disarmKill() {
      armedKill = null;
    },
  };
}
