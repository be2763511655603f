import { readFile, stat } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { messageOf } from '@/core/errors';
import { countPoints } from '@/core/geo/position';
import { NO_ROUTE_TITLE, NoRouteError } from '@/core/gpx/read';
import { importRoute } from '@/core/route/import-route';

async function describe(file: string) {
  // npm runs scripts in the project's root, wherever it was called.
  const path = resolve(process.env.INIT_CWD ?? '.', file);
  try {
    const { name, distanceM, lines } = await importRoute(
      { name: basename(path), sizeBytes: (await stat(path)).size, read: () => readFile(path) },
      async () => undefined,
    );
    return { file, name, distanceM: Number(distanceM.toFixed(2)), points: countPoints(lines) };
  } catch (error) {
    process.exitCode = 1;
    const cause = messageOf(error);
    return { file, error: error instanceof NoRouteError ? `${NO_ROUTE_TITLE} ${cause}` : cause };
  }
}

async function main(files: string[]) {
  if (files.length === 0) {
    console.error('Usage: npm run -s route -- FILE.gpx...');
    process.exitCode = 2;
  }
  for (const file of files) console.log(JSON.stringify(await describe(file)));
}

void main(process.argv.slice(2));
