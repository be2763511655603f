import { defineConfig } from '@playwright/test';
import testConfig from '../../playwright.config';

export default defineConfig({
  ...testConfig,
  testDir: '.',
  timeout: 600_000,
  use: { ...testConfig.use, deviceScaleFactor: 2 },
});
