import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { tsconfigPaths: true },
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000, interval: 5 } },
    projects: [
      {
        extends: true,
        test: {
          name: 'app',
          include: ['{src,dev,server,test}/**/*.test.ts'],
          exclude: ['**/node_modules/**', 'test/relay/**', 'test/watch/**', 'test/native/**'],
        },
      },
      { extends: true, test: { name: 'relay', include: ['test/relay/**/*.test.ts'] } },
      { extends: true, test: { name: 'watch', include: ['test/watch/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'native',
          include: ['test/native/**/*.test.ts'],
          testTimeout: 900_000,
          hookTimeout: 900_000,
        },
      },
    ],
    setupFiles: ['test/support/seed-properties.ts'],
  },
});
