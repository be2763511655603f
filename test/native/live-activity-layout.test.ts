import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { createContext, runInContext } from 'node:vm';
import { beforeAll, expect, test } from 'vitest';
import { runExpo } from '@dev/expo-cli';
import type { RideCard } from '@/features/lock-screen/platform';

interface ViewNode {
  props: { text?: string; children?: ViewNode | ViewNode[] };
}

const FIELDS = [
  { label: 'Speed', text: '31.4', unit: 'km/h' },
  { label: 'Distance', text: '42.1', unit: 'km' },
];

// The layout can reference only this runtime's globals, which the type checker cannot verify.
const runtime = createContext();

beforeAll(async () => {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'widget-runtime-'));
  const bundlePath = join(outputDirectory, 'bundle.js');
  const entryPath = resolve('test/native/widget-runtime-entry.ts');
  await runExpo(
    '.',
    [
      'export:embed',
      '--platform',
      'ios',
      '--dev',
      'false',
      '--skip-server',
      '--entry-file',
      entryPath,
      '--bundle-output',
      bundlePath,
    ],
    { EXPO_OVERRIDE_METRO_CONFIG: resolve('node_modules/expo-widgets/metro.config.js') },
  );
  runInContext(readFileSync(bundlePath, 'utf8'), runtime);
  runtime.__expoWidgetLayout = runInContext(`(${runtime.layoutSource})`, runtime);
  rmSync(outputDirectory, { recursive: true });
});

function renderCard(card: RideCard, isStale = false) {
  return runtime.__expoWidgetRender(card, { isStale });
}

function getTexts({ props }: ViewNode): string[] {
  return props.text ? [props.text] : [props.children ?? []].flat().flatMap(getTexts);
}

test('Babel serializes the layout to a string', () => {
  expect(runtime.layoutSource).toBeTypeOf('string');
});

test('the banner shows the status and every field', () => {
  const { banner } = renderCard({ paused: false, fields: FIELDS });
  expect(getTexts(banner).join(' ')).toBe('Recording SPEED 31.4 km/h DISTANCE 42.1 km');
});

test('the compact Dynamic Island shows the first value', () => {
  const { compactTrailing } = renderCard({ paused: false, fields: FIELDS });
  expect(getTexts(compactTrailing)).toEqual(['31.4']);
});

test.for([
  { paused: true, isStale: false, expected: 'Paused' },
  { paused: false, isStale: true, expected: 'No recent update' },
])('the banner shows $expected', ({ paused, isStale, expected }) => {
  const { banner } = renderCard({ paused, fields: [] }, isStale);
  expect(getTexts(banner)).toEqual([expected]);
});
