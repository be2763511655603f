import { spawn } from 'node:child_process';
import { once } from 'node:events';

// Nothing here needs Expo's servers, its telemetry or its DevTools download.
const SELF_CONTAINED = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export async function runExpo(
  cwd: string,
  args: string[],
  env: Record<string, string> = {},
): Promise<void> {
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    stdio: 'inherit',
    env: { ...process.env, ...SELF_CONTAINED, ...env },
  });
  const stop = () => expo.kill();
  process.once('SIGTERM', stop).once('SIGINT', stop);
  const [exitCode] = await once(expo, 'exit');
  process.off('SIGTERM', stop).off('SIGINT', stop);
  if (exitCode !== 0 && !expo.killed) throw new Error(`expo ${args[0]} failed.`);
}
