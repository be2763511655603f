import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { CLIENT } from '@dev/strava/controls';
import { onTestFinished } from 'vitest';

const PROJECT = 'server/strava-relay';
const DOTNET_ENV = {
  ...process.env,
  DOTNET_CLI_TELEMETRY_OPTOUT: '1',
  DOTNET_CLI_WORKLOAD_UPDATE_NOTIFY_DISABLE: '1',
  DOTNET_NOLOGO: '1',
};

export const VERIFY_TOKEN = 'stand-in-verify-token';

export function buildRelay(): void {
  const args = [
    'build',
    PROJECT,
    '-c',
    'Release',
    '-o',
    `${PROJECT}/bin`,
    '--disable-build-servers',
  ];
  const { error, status, stdout } = spawnSync('dotnet', args, {
    env: DOTNET_ENV,
    encoding: 'utf8',
  });
  if (error) throw new Error('These tests need the .NET 10 SDK: put `dotnet` on PATH.');
  if (status !== 0) throw new Error(`The relay does not build:\n${stdout}`);
}

/** Runs the relay on a free loopback port until the test ends. Rejects with its output if it exits. */
export async function startRelay(stravaUrl: string, env: Record<string, string> = {}) {
  const relay = spawn('dotnet', ['StravaRelay.dll'], {
    cwd: `${PROJECT}/bin`,
    env: {
      ...DOTNET_ENV,
      ASPNETCORE_URLS: 'http://127.0.0.1:0',
      STRAVA_URL: stravaUrl,
      STRAVA_CLIENT_ID: CLIENT.id,
      STRAVA_CLIENT_SECRET: CLIENT.secret,
      STRAVA_VERIFY_TOKEN: VERIFY_TOKEN,
      ...env,
    },
  });
  const closed = once(relay, 'close');
  let output = '';

  /** Gives all that the relay printed. */
  async function stop(): Promise<string> {
    relay.kill();
    await closed;
    return output;
  }
  onTestFinished(async () => void (await stop()));

  const url = await new Promise<string>((resolve, reject) => {
    for (const stream of [relay.stdout, relay.stderr]) {
      stream.on('data', (text) => {
        output += text;
        const address = /Now listening on: (\S+)\s/.exec(output)?.[1];
        if (address) resolve(address);
      });
    }
    void closed.then(([code]) => reject(new Error(`Exit ${code}: ${output}`)));
  });
  return { url, stop };
}
