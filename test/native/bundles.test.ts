import { expect, test } from 'vitest';
import { exportNativeBundle } from '@dev/native-bundle';

const NOT_FOR_RIDERS =
  /^\/(dev|test|bench)\/|\.test\.ts$|\/node_modules\/(maplibre-gl|better-sqlite3)\//;

test.each(['ios', 'android'] as const)(
  'the %s bundle holds the real adapters and no stand-in',
  async (platform) => {
    const { sources } = await exportNativeBundle(platform);
    expect(sources).toContain('/src/platform/recording/native.ts');
    expect(sources.filter((source) => NOT_FOR_RIDERS.test(source))).toEqual([]);
  },
);
