import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './dev/chromium';

// With WORKBENCH_URL the tests use a running `npm run dev`, and skip the export.
const runningUrl = process.env.WORKBENCH_URL;
const port = Number(process.env.PORT ?? 8081) + 5;

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes on a retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: runningUrl ?? `http://127.0.0.1:${port}`,
    viewport: { width: 1400, height: 920 },
    locale: 'en-IE',
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    navigationTimeout: 60_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumOptions(),
  },
  webServer: runningUrl
    ? undefined
    : { command: `npx tsx dev/serve-export.ts ${port}`, cwd: __dirname, port, timeout: 900_000 },
});
