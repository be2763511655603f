import { expect, test } from 'vitest';
import { DEFAULT_ACCENT } from '@/core/settings';
import { createTheme } from '@/ui/theme';
import { createDevice } from '@dev/headless/device';
import { startRide } from '@test/support/rides';
import { createLiveOverlaysAtom } from './live-overlays';
import type { Overlay } from './scene';

const HOUR_MS = 3_600_000;

const countPoints = (overlays: Overlay[]) =>
  overlays
    .flatMap(({ shapes }) => shapes.features)
    .reduce((count, { geometry }) => count + geometry.coordinates.length, 0);

test('what a fix sends to the map does not grow with the ride', async () => {
  const device = createDevice();
  const app = await device.launch();
  const overlaysAtom = createLiveOverlaysAtom(
    app.recorder.traceAtom,
    app.routes.activeRouteAtom,
    createTheme('light', DEFAULT_ACCENT).colors,
  );
  let drawn: Overlay[] = [];
  let sent: number[] = [];
  app.store.sub(overlaysAtom, () => {
    const before = new Set(drawn.map(({ shapes }) => shapes));
    drawn = app.store.get(overlaysAtom);
    sent.push(countPoints(drawn.filter(({ shapes }) => !before.has(shapes))));
  });
  async function rideAnHour() {
    sent = [];
    await device.clock.advance(HOUR_MS);
    const total = sent.reduce((sum, count) => sum + count);
    return { fixes: sent.length, most: Math.max(...sent), total, drawn: countPoints(drawn) };
  }

  await startRide(app, 8);
  const first = await rideAnHour();
  await rideAnHour();
  await rideAnHour();
  const fourth = await rideAnHour();

  expect(fourth.fixes).toBeGreaterThan(3500);
  expect(fourth.drawn).toBeGreaterThan(3.5 * first.drawn);
  expect(fourth.most).toBeLessThanOrEqual(first.most);
  expect(fourth.total).toBeLessThan(1.05 * first.total);
});
