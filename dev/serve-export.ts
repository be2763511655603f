import { createServer } from 'node:http';
import sirv from 'sirv';
import { runExpo } from './expo-cli';
import { runScript } from './run-script';
import { copyMapWorker } from './views/copy-map-worker';

// The Chromium tests and benchmarks run on a production export of the workbench.
runScript(async () => {
  copyMapWorker();
  await runExpo('dev', ['export', '--platform', 'web']);
  createServer(sirv('dev/dist', { single: true })).listen(Number(process.argv[2]), '127.0.0.1');
});
