import { describe, expect, test } from 'vitest';
import { startRide } from '@test/support/rides';
import { launchWithWatch } from '@test/support/watch';
import { ACCENT_HEX } from '@/core/settings';

const isValuesMessage = ({ type }) => type === 'values';

describe('values', () => {
  test("the watch shows the phone's values", async () => {
    const { app, advanceSeconds, readWatchField } = await launchWithWatch();
    await startRide(app);
    await advanceSeconds(125);
    await app.recorder.pause();
    await advanceSeconds(2);
    expect([readWatchField('distance'), readWatchField('time')]).toEqual(['1.00', '2:05']);
  });

  test('are current again after reconnecting', async () => {
    const { app, watch, advanceSeconds, readWatchField } = await launchWithWatch();
    await startRide(app);
    await advanceSeconds(60);
    watch.inRange.set(false);
    await advanceSeconds(30);
    app.phone.recording.rider.pace.set(10);
    watch.inRange.set(true);
    await advanceSeconds(10);
    expect([readWatchField('speed'), readWatchField('hr')]).toEqual(['36.0', '140']);
  });

  test('are sent at most once a second', async () => {
    const { app, advanceSeconds, sentMessages } = await launchWithWatch();
    await startRide(app);
    for (let step = 0; step < 40; step++) {
      await app.settings.update({ units: step % 2 === 0 ? 'imperial' : 'metric' });
      await advanceSeconds(0.25);
    }
    const timesMs = sentMessages.filter(isValuesMessage).map(({ sentAtMs }) => sentAtMs);
    const intervalsMs = timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]);
    expect(Math.min(...intervalsMs)).toBe(1000);
  });

  test('are not sent while unchanged', async () => {
    const { app, advanceSeconds, sentMessages } = await launchWithWatch();
    await startRide(app);
    await app.recorder.pause();
    await advanceSeconds(20);
    sentMessages.length = 0;
    await advanceSeconds(60);
    expect(sentMessages.filter(isValuesMessage)).toEqual([]);
  });

  test("cover only the fields on the watch's pages", async () => {
    const { app, advanceSeconds, sentMessages } = await launchWithWatch();
    await app.pages.remove('watch-effort');
    await startRide(app);
    await advanceSeconds(2);
    const { values } = sentMessages.findLast(isValuesMessage);
    expect(Object.keys(values)).toEqual(['speed.ride', 'time.ride', 'distance.ride', 'hr.ride']);
  });
});

describe('setup', () => {
  const slot = { fieldType: 'maxSpeed', scope: 'segment' };

  test("the phone's accent reaches the watch in its dark variant", async () => {
    const { app, advanceSeconds, getModel } = await launchWithWatch();
    await app.settings.update({ accent: ACCENT_HEX.Red });
    await advanceSeconds(1);
    expect(getModel().preferences.getSetup().accent).toBe('#FF5C5C');
  });

  test('edits made on both devices out of range are merged', async () => {
    const { app, watch, advanceSeconds, getModel } = await launchWithWatch();
    watch.inRange.set(false);
    getModel().replaceSlot('watch-main', 0, [slot]);
    await app.pages.setSlot('watch-effort', 0, slot);
    watch.inRange.set(true);
    await advanceSeconds(1);

    const getFirstSlots = (pages) => pages.map(({ slots }) => slots[0]);
    expect(getFirstSlots(app.store.get(app.pages.watchAtom))).toEqual([slot, slot]);
    expect(getFirstSlots(getModel().preferences.getSetup().pages)).toEqual([slot, slot]);
  });

  test('a duplicate edit does not undo a later change on the phone', async () => {
    const { app, deliverSync } = await launchWithWatch();
    const edits = [{ type: 'units', units: 'imperial', seq: 1 }];
    await deliverSync({ edits });
    await app.settings.update({ units: 'metric' });
    await deliverSync({ edits });
    expect(app.store.get(app.settings.atom).units).toBe('metric');
  });

  test.each([
    { name: 'seven slots', pageId: 'watch-main', slots: Array(7).fill(slot) },
    { name: 'an unknown field', pageId: 'watch-main', slots: [{ ...slot, fieldType: 'wind' }] },
    { name: 'an unknown page', pageId: 'deleted', slots: [slot] },
  ])('an edit with $name is acknowledged and not applied', async ({ pageId, slots }) => {
    const { app, deliverSync, getModel } = await launchWithWatch();
    const originalPages = app.store.get(app.pages.watchAtom);
    await deliverSync({ edits: [{ type: 'page', pageId, slots, seq: 1 }] });
    expect(app.store.get(app.pages.watchAtom)).toEqual(originalPages);
    expect(getModel().preferences.getSetup().editSeq).toBe(1);
  });
});
