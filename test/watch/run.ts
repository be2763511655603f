import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { runScript } from '@dev/run-script';
import { buildSwiftCommand } from './swift-command';

// Debian's libswiftObservation references a symbol that its Swift runtime does not export.
const LINKER_FLAGS = process.platform === 'linux' ? ['-Xlinker', '--allow-shlib-undefined'] : [];

function listSwiftFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.swift'))
    .map((path) => join(directory, path));
}

function runSwiftTool(program: string, ...args: string[]): void {
  execFileSync(...buildSwiftCommand(program, ...args), { stdio: 'inherit' });
}

runScript(async () => {
  const sourceFiles = ['targets', 'modules'].flatMap(listSwiftFiles);
  const allFiles = ['Package.swift', ...sourceFiles, ...listSwiftFiles('test')];
  runSwiftTool('swiftc', '-parse', ...sourceFiles);
  runSwiftTool('swift', 'format', 'lint', '--strict', ...allFiles);
  runSwiftTool('swift', 'build', '--build-tests', ...LINKER_FLAGS);
  runSwiftTool('swift', 'test', '--skip-build');
  execFileSync('npx', ['vitest', 'run', '--project', 'watch'], { stdio: 'inherit' });
});
