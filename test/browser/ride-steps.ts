import type { Locator } from '@playwright/test';
import { expect, type App } from './app';

export async function startRide(app: App): Promise<void> {
  await app.tab('Ride').click();
  await app.button('Start').click();
  await app.button('Pause').waitFor();
}

/** Saves the ride, however short, and gives its id. Ends on its Summary. */
export async function finishAndSave(app: App): Promise<string> {
  await app.button('Finish').click();
  await app.button('Save ride').click();
  await app.page.waitForURL(/\/ride\/[^/]+$/);
  return app.page.url().split('/').at(-1)!;
}

/** Returns the ride's id, and ends on its Summary. */
export async function recordRide(app: App, durationS: number): Promise<string> {
  await startRide(app);
  await app.advance(durationS);
  return finishAndSave(app);
}

/** A field of the current page, or any other labelled figure. Its name is "Distance: 1.20 km". */
export function field(app: App, label: string): Locator {
  return app.screen.getByRole('group', { name: new RegExp(`^${label}: `) });
}

/** "1.20 km". Use it in `expect.poll`. */
export async function readField(app: App, label: string): Promise<string> {
  const name = await field(app, label).getAttribute('aria-label');
  return name!.slice(`${label}: `.length);
}

/** Named "Main, page 1 of 5". */
export function pageTitle(app: App): Locator {
  return app.screen.getByRole('heading', { name: /, page \d+ of \d+$/ });
}

/** Turns to a page by its name: Main, Map, Hills, Effort, Segment or Climb, until they are edited. */
export async function showPage(app: App, name: string): Promise<void> {
  const seen: string[] = [];
  for (;;) {
    const title = (await pageTitle(app).getAttribute('aria-label'))!;
    if (title.startsWith(`${name}, page`)) return waitForPageTransition(app);
    expect(seen, `a page named ${name}`).not.toContain(title);
    seen.push(title);
    // With the keyboard, because a notice may lie over the button.
    await app.button('Next page').press('Enter');
    await expect(pageTitle(app)).not.toHaveAccessibleName(title);
  }
}

function getCurrentPage(app: App): Locator {
  return app.screen.getByRole('region', { name: / page$/ });
}

async function waitForPageTransition(app: App): Promise<void> {
  await expect(getCurrentPage(app)).toHaveCSS('transform', 'matrix(1, 0, 0, 1, 0, 0)');
}

/** A swipe to the left shows the next page. */
export async function swipePage(app: App, direction: 'left' | 'right'): Promise<void> {
  await waitForPageTransition(app);
  await dragElement(getCurrentPage(app), { deltaXPt: direction === 'left' ? -160 : 160 });
}

/** Drags from the center of `source` to the center of `target`, or by a horizontal offset. */
export async function dragElement(
  source: Locator,
  target: Locator | { deltaXPt: number },
): Promise<void> {
  const { mouse } = source.page();
  await source.hover();
  const start = await getCenter(source);
  const end =
    'deltaXPt' in target ? { ...start, x: start.x + target.deltaXPt } : await getCenter(target);
  await mouse.down();
  await mouse.move(end.x, end.y, { steps: 8 });
  await mouse.up();
}

async function getCenter(element: Locator) {
  const { x, y, width, height } = (await element.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}
