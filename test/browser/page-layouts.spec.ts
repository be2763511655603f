import { MAX_SLOTS, type DataSlot } from '@/core/fields/data-page';
import { slotsOf } from '@/core/fields/default-pages';
import { FIELD_TYPES } from '@/core/fields/field-table';
import { slotLabel } from '@/core/fields/reading';
import { sampleInputs } from '@/core/fields/sample-inputs';
import type { LiveRide } from '@/core/ride/totals';
import { defaultSettings } from '@/core/settings';
import { expect, test, type App } from './app';
import { findClippedText } from './clipped-text';
import { field, startRide } from './ride-steps';

const SAMPLE_RIDE = sampleInputs(defaultSettings('metric'), true).live!;
const LONG_TOTALS = {
  ...SAMPLE_RIDE.segment,
  distanceM: 1_234_500,
  timerTimeS: 61_533,
  elapsedTimeS: 180_000,
  ascentM: 12_345,
};
const LONG_RIDE: LiveRide = {
  now: { ...SAMPLE_RIDE.now, gradePercent: -12.5, power3sW: 1234 },
  ride: LONG_TOTALS,
  segment: LONG_TOTALS,
  previousSegment: LONG_TOTALS,
};
const LONG_SLOTS = slotsOf('ride', 'distance', 'time', 'grade');
/** The number of half-width cells in the layout for 8 slots. */
const SMALL_CELL_COUNT = 6;

/** Stubs `recorder.liveAtom`, because recording 1,234.5 km would take too long. */
async function startLongRide(app: App, screenWidth: number) {
  await app.open({ screenWidth });
  await app.page.evaluate(async (live) => {
    const { recorder } = await workbench.services;
    recorder.liveAtom = { ...recorder.liveAtom, read: () => live };
  }, LONG_RIDE);
  await startRide(app);
}

async function showSlots(app: App, slots: DataSlot[]) {
  await app.page.evaluate(async (newSlots) => {
    const { pages } = await workbench.services;
    await pages.replaceSlots('main', newSlots);
  }, slots);
  await expect(app.screen.getByRole('group')).toHaveText(
    slots.map((slot) => new RegExp(`^${slotLabel(slot)}`)),
  );
}

for (const width of [320, 430]) {
  test(`long values fit every slot of all 8 layouts at ${width} pt`, async ({ app }, testInfo) => {
    await startLongRide(app, width);
    await showSlots(app, LONG_SLOTS);
    await expect(field(app, 'Distance')).toHaveAccessibleName('Distance: 1,234.5 km');
    await expect(field(app, 'Time')).toHaveAccessibleName('Time: 17:05:33');
    await expect(field(app, 'Grade')).toHaveAccessibleName('Grade: −12.5%');

    for (let slotCount = 1; slotCount <= MAX_SLOTS.phone; slotCount++) {
      for (const offset of [2, 1, 0]) {
        const slots = Array.from(
          { length: slotCount },
          (_, index) => LONG_SLOTS[(offset + index) % LONG_SLOTS.length]!,
        );
        await showSlots(app, slots);
        expect(await findClippedText(app)).toEqual([]);
      }
      for (const colorScheme of ['dark', 'light'] as const) {
        await app.page.emulateMedia({ colorScheme });
        await app.screenshot(testInfo.outputPath(`${colorScheme}-${slotCount}.png`));
      }
    }
  });

  test(`every field fits the smallest cell with its longest label at ${width} pt`, async ({
    app,
  }, testInfo) => {
    await startLongRide(app, width);
    const largeSlots = slotsOf('ride', 'activityRings', 'hr');
    // Repeated so that the last page is full.
    const smallSlots = slotsOf('previousSegment', ...FIELD_TYPES, ...FIELD_TYPES);
    for (let offset = 0; offset < FIELD_TYPES.length; offset += SMALL_CELL_COUNT) {
      await showSlots(app, [...largeSlots, ...smallSlots.slice(offset, offset + SMALL_CELL_COUNT)]);
      expect(await findClippedText(app)).toEqual([]);
      await app.screenshot(testInfo.outputPath(`fields-${offset}.png`));
    }
  });
}

test('activity rings are drawn as three arcs', async ({ app }) => {
  await startLongRide(app, 390);
  await showSlots(app, slotsOf('ride', 'activityRings'));
  await expect(field(app, 'Activity rings').locator('circle[stroke-dasharray]')).toHaveCount(3);
  await app.expectAccessible();
});

test('a zone is drawn in its colour', async ({ app }) => {
  await startLongRide(app, 390);
  await showSlots(app, slotsOf('ride', 'hrZone', 'powerZone'));
  await expect(field(app, 'HR zone').getByText('Z3')).toHaveCSS('color', 'rgb(20, 118, 47)');
  await expect(field(app, 'Power zone').getByText('Z7')).toHaveCSS('color', 'rgb(106, 43, 196)');
  await app.expectAccessible();
});
