import { readFileSync } from 'node:fs';
import { SourceMap, type SourceMapping } from 'node:module';
import { beforeAll, expect, test } from 'vitest';
import { runExpo } from '@dev/expo-cli';

const OUTPUT_DIRECTORY = 'dist/ios-unminified';
const MODULE_DEFINITION = /^__d\((?<code>[^]*?)},(?<id>\d+),(?<dependencyIds>\[[\d,]*\])\);$/gm;
/** Metro's output for `() => import(…)`, which evaluates its module only when it is called. */
const DEFERRED_IMPORT = /\(\) => require\(_dependencyMap\[\d+\]\)\(_dependencyMap\[\d+\], /g;

const CHART_AND_MAP_SOURCES = [
  '/node_modules/echarts/',
  '/node_modules/zrender/',
  '/node_modules/@wuba/react-native-echarts/',
  '/node_modules/@maplibre/maplibre-react-native/',
  '/src/features/charts/chart-canvas.tsx',
  '/src/platform/views/map-canvas.tsx',
];

async function exportBundle() {
  const flags = ['--platform', 'ios', '--no-bytecode', '--no-minify', '--source-maps'];
  await runExpo('.', ['export', ...flags, '--output-dir', OUTPUT_DIRECTORY]);
  const readOutput = (path: string) => readFileSync(`${OUTPUT_DIRECTORY}/${path}`, 'utf8');
  const bundlePath = JSON.parse(readOutput('metadata.json')).fileMetadata.ios.bundle;
  const sourceMap = new SourceMap(JSON.parse(readOutput(`${bundlePath}.map`)));
  return { bundle: readOutput(bundlePath), sourceMap };
}

/** Maps each module's id to its source file, and to the ids that it can require synchronously. */
function parseModules(bundle: string, sourceMap: SourceMap) {
  const modules = new Map<number, { source: string; requiredIds: number[] }>();
  let offset = 0;
  let lineIndex = 0;
  for (const match of bundle.matchAll(MODULE_DEFINITION)) {
    const { code, id, dependencyIds } = match.groups!;
    const endOffset = match.index + match[0].length;
    lineIndex += bundle.slice(offset, endOffset).split('\n').length - 1;
    offset = endOffset;

    // A generated module has no source.
    const { originalSource = '' } = sourceMap.findEntry(lineIndex, 0) as SourceMapping;
    const references = code!.replace(DEFERRED_IMPORT, '').matchAll(/_dependencyMap\[(\d+)\]/g);
    const requiredIds = [...references].map(([, index]) => JSON.parse(dependencyIds!)[index!]);
    modules.set(Number(id), { source: originalSource, requiredIds });
  }
  return modules;
}

let bundledSources: string[];
/** An upper bound on what any launch evaluates: the entry, every route, and all that they require. */
let startUpSources: string[];

beforeAll(async () => {
  const { bundle, sourceMap } = await exportBundle();
  const modules = parseModules(bundle, sourceMap);
  const reachableIds = new Set(
    [...bundle.matchAll(/^__r\((\d+)\);$/gm)].map(([, id]) => Number(id)),
  );
  for (const id of reachableIds) {
    for (const requiredId of modules.get(id)!.requiredIds) reachableIds.add(requiredId);
  }
  bundledSources = [...modules.values()].map(({ source }) => source);
  startUpSources = [...reachableIds].map((id) => modules.get(id)!.source);
});

test('the start-up modules include the screens, which expo-router requires synchronously', () => {
  expect(startUpSources).toContain('/src/features/summary/summary-screen.tsx');
  expect(startUpSources).toContain('/src/features/map/map-page.tsx');
});

test.each(CHART_AND_MAP_SOURCES)('the iOS bundle does not evaluate %s at start-up', (path) => {
  expect(bundledSources.filter((source) => source.includes(path))).not.toEqual([]);
  expect(startUpSources.filter((source) => source.includes(path))).toEqual([]);
});
