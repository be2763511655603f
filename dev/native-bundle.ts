import { readFileSync } from 'node:fs';
import { runExpo } from './expo-cli';

/** Exports the production entry, and returns the bundle's path with its source map. */
export async function exportNativeBundle(
  platform: 'ios' | 'android',
  format: 'bytecode' | 'javascript' = 'bytecode',
) {
  const outputDirectory = `dist/${platform}-${format}`;
  const args = ['export', '--platform', platform, '--source-maps', '--output-dir', outputDirectory];
  await runExpo('.', format === 'bytecode' ? args : [...args, '--no-bytecode']);
  const { fileMetadata } = JSON.parse(readFileSync(`${outputDirectory}/metadata.json`, 'utf8'));
  const bundlePath = `${outputDirectory}/${fileMetadata[platform].bundle}`;
  const sourceMap: { sources: string[]; mappings: string } = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  return { bundlePath, ...sourceMap };
}
