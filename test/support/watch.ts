import { createDevice, type DeviceOptions } from '@dev/headless/device';
import { describeRide, getReading } from '@dev/watch/watch-display';
import type { FieldType } from '@/core/fields/field-table';
import type { Action, PhoneMessage, Sync } from '@/core/watch/protocol';

/** Launches the app with a paired stand-in watch. The rider keeps 8 m/s and 140 bpm. */
export async function launchWithWatch(options: DeviceOptions = {}) {
  const memory = {
    'watch.paired': true,
    'watch.heartRate': 140,
    'rider.road': 'straight',
    'rider.pace': 8,
    'health.asked': true,
  };
  const device = createDevice({ ...options, memory: { ...memory, ...options.memory } });
  const app = await device.launch();
  const { watch } = app.phone;
  const advanceSeconds = (seconds: number) => device.clock.advance(seconds * 1000);
  const getModel = () => watch.app.get()!;
  await app.permissions.location.request();
  await advanceSeconds(0);

  const sentMessages: (PhoneMessage & { sentAtMs: number })[] = [];
  watch.session.toWatch.on('message', (json) => {
    sentMessages.push({ ...JSON.parse(json), sentAtMs: device.clock.nowMs() });
  });

  /** Delivers a sync message directly, bypassing the stand-in watch. */
  async function deliverSync(content: Partial<Sync>) {
    const sync = { type: 'sync', received: { setup: 0, values: 0 }, edits: [], ...content };
    watch.session.deliverMessage(JSON.stringify(sync));
    await advanceSeconds(1);
  }

  return {
    device,
    app,
    watch,
    sentMessages,
    advanceSeconds,
    deliverSync,
    getModel,
    getPhoneState: () => app.store.get(app.recorder.stateAtom),
    getWatchRide: () => describeRide(getModel()),
    listRides: () => app.rides.list({ limit: 10 }),
    readWatchField: (fieldType: FieldType) =>
      getReading(getModel(), { fieldType, scope: 'ride' }).text,
    readPhoneField: (fieldType: FieldType) =>
      app.store.get(app.pages.readingAtom({ fieldType, scope: 'ride' })).text,

    async performOnWatch(action: Action) {
      getModel().performAction(action);
      await advanceSeconds(1);
    },

    deliverCommand(rideId: string, action: Action, ageMs = 0) {
      const sentAt = new Date(device.clock.nowMs() - ageMs).toISOString();
      const records = [{ type: 'cmd', action, seq: 1, t: sentAt } as const];
      return deliverSync({ journal: { id: 'test-journal', rideId, sentAt, records } });
    },
  };
}
