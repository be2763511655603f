import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';

export { expect };

export type App = ReturnType<typeof driveApp>;

export function driveApp(page: Page) {
  /** The phone's screen with its sheets, without the workbench's panels. */
  const screen = page.locator('body > div');
  const button = (name: string | RegExp) => screen.getByRole('button', { name, exact: true });
  const tab = (name: string) => screen.getByRole('navigation').getByRole('tab', { name });

  return {
    page,
    screen,
    button,
    tab,
    text: (text: string | RegExp) => screen.getByText(text).filter({ visible: true }),
    panel: (name: string) => page.locator('#panels').getByRole('region', { name, exact: true }),

    /** A fresh install, with time stopped. `memory` holds first values of remembered knobs. */
    async install(memory: Record<string, unknown> = {}) {
      await page.addInitScript(
        (values) => {
          for (const [key, value] of Object.entries(values)) {
            if (localStorage.getItem(key) === null)
              localStorage.setItem(key, JSON.stringify(value));
          }
        },
        { timeSpeed: 0, ...memory },
      );
      await page.goto('/');
    },

    /** Installs, and presses Allow through onboarding. */
    async open(memory: Record<string, unknown> = {}) {
      await this.install(memory);
      for (const step of [1, 2, 3]) {
        await this.text(`Step ${step} of 3`).waitFor();
        await button('Allow').click();
      }
      await tab('Ride').waitFor();
    },

    advance: (seconds: number) => page.evaluate((ms) => workbench.advance(ms), seconds * 1000),
    setWidth: (width: 320 | 390 | 430) =>
      page.evaluate((pt) => workbench.screenWidth.set(pt), width),
    screenshot: (path: string) => page.locator('body').screenshot({ path, animations: 'disabled' }),

    /** Runs axe on what is showing, in light and in dark. */
    async expectAccessible() {
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await expect
          .poll(async () => {
            const { violations } = await new AxeBuilder({ page }).exclude('#panels').analyze();
            return violations.flatMap(({ id, nodes }) =>
              nodes.map(({ html }) => `${colorScheme} ${id}: ${html}`),
            );
          })
          .toEqual([]);
      }
    },
  };
}

export const test = base.extend<{ app: App }>({
  async app({ page, context }, provide) {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    // Tests reach nothing but this computer, so the map has no tiles.
    await context.route(
      ({ hostname, protocol }) =>
        protocol.startsWith('http') && !['localhost', '127.0.0.1'].includes(hostname),
      (route) => route.abort(),
    );
    await provide(driveApp(page));
    expect(errors).toEqual([]);
  },
});
