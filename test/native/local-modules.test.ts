import { execFileSync } from 'node:child_process';
import { expect, test } from 'vitest';

test.each(['apple', 'android'])('autolinking finds the continuous clock on %s', (platform) => {
  const args = ['expo-modules-autolinking', 'resolve', '--platform', platform, '--json'];
  expect(execFileSync('npx', args, { encoding: 'utf8' })).toContain('ContinuousClockModule');
});
