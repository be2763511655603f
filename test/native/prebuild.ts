import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { afterAll, beforeAll } from 'vitest';
import { runExpo } from '@dev/expo-cli';

export const APP_ID = 'org.example.prebuilt';

/** Generates a native project in a scratch copy before a file's tests. */
export function prebuild(platform: 'ios' | 'android') {
  const folder = mkdtempSync(join(tmpdir(), 'prebuild-'));

  beforeAll(async () => {
    const files = execFileSync(
      'git',
      ['ls-files', '-z', '--cached', '--others', '--exclude-standard'],
      { encoding: 'utf8' },
    );
    for (const file of files.split('\0').filter(Boolean))
      cpSync(file, join(folder, file), { verbatimSymlinks: true, recursive: true });
    symlinkSync(resolve('node_modules'), join(folder, 'node_modules'));
    await runExpo(folder, ['prebuild', '--no-install', '--platform', platform], {
      APP_ID,
      APPLE_TEAM_ID: 'TEAM123456',
    });
  });
  afterAll(() => rmSync(folder, { recursive: true }));

  return { folder, read: (path: string) => readFileSync(join(folder, path), 'utf8') };
}
