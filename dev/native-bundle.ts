import { readFileSync, statSync } from 'node:fs';
import { runExpo } from './expo-cli';

/** Exports the production entry as Hermes bytecode, and lists the files that went into it. */
export async function exportNativeBundle(platform: 'ios' | 'android') {
  const folder = `dist/${platform}`;
  await runExpo('.', ['export', '--platform', platform, '--source-maps', '--output-dir', folder]);
  const { fileMetadata } = JSON.parse(readFileSync(`${folder}/metadata.json`, 'utf8'));
  const bundle = `${folder}/${fileMetadata[platform].bundle}`;
  const sourceMap: { sources: string[]; mappings: string } = JSON.parse(
    readFileSync(`${bundle}.map`, 'utf8'),
  );
  return { sizeBytes: statSync(bundle).size, ...sourceMap };
}
