import { cpSync } from 'node:fs';

/** Metro cannot bundle maplibre-gl's worker, so it is served as a file. */
export function copyMapWorker(): void {
  cpSync(
    require.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs'),
    'dev/public/maplibre/worker.js',
  );
}
