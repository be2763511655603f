import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { basename, join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { messageOf } from '@/core/errors';
import { replayTrace } from '../recording/replay-trace';

const USAGE = 'Usage: npm run -s replay -- [--out DIR] FILE.csv...';

// npm runs a script in the project's root, wherever it was called from.
const fromCaller = (path: string) => resolve(process.env.INIT_CWD ?? '', path);

async function replayFile(file: string, outDir?: string) {
  const { app, ride, totals, segments } = await replayTrace(
    await readFile(fromCaller(file), 'utf8'),
  );
  if (outDir !== undefined) {
    await mkdir(fromCaller(outDir), { recursive: true });
    for (const format of ['fit', 'gpx'] as const) {
      const name = `${basename(file).replace(/\.csv$/i, '')}.${format}`;
      await writeFile(fromCaller(join(outDir, name)), await app.exports.rideBytes(ride.id, format));
    }
  }
  console.log(
    JSON.stringify({ file, ...ride, normalizedPowerW: totals.normalizedPowerW, segments }),
  );
}

function fail(message: string) {
  console.error(message);
  process.exitCode = 1;
}

async function main() {
  const { values, positionals } = parseArgs({
    options: { out: { type: 'string' } },
    allowPositionals: true,
  });
  if (positionals.length === 0) return fail(USAGE);
  for (const file of positionals) {
    await replayFile(file, values.out).catch((error) => fail(`${file}: ${messageOf(error)}`));
  }
}

main().catch((error) => fail(`${messageOf(error)}\n${USAGE}`));
