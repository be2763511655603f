import type { LaunchOptions } from '@playwright/test';
import which from 'which';

export function chromiumOptions(): LaunchOptions {
  const executablePath = process.env.CHROMIUM ?? which.sync('chromium', { nothrow: true });
  if (!executablePath) throw new Error('Put `chromium` on PATH, or set CHROMIUM to its path.');
  // The map needs WebGL, which a machine without a GPU has only in software.
  return { executablePath, args: ['--enable-unsafe-swiftshader'] };
}
