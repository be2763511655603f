import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { buildSwiftCommand } from './swift-command';
import type { WatchDriver } from './watch-driver';

/** Drives the real Swift model, in the executable that `npm run test:watch` builds. */
export function startSwiftDriver(): { driver: WatchDriver; stopProcess(): void } {
  const { stdin, stdout } = spawn(...buildSwiftCommand('.build/debug/watch-pipe'), {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const lines = createInterface(stdout)[Symbol.asyncIterator]();
  return {
    async driver(nowMs, name, parameters) {
      stdin.write(`${JSON.stringify({ nowMs, event: { [name]: parameters } })}\n`);
      const { done, value } = await lines.next();
      if (done) throw new Error(`watch-pipe exited during the "${name}" event.`);
      return JSON.parse(value);
    },
    stopProcess: () => void stdin.end(),
  };
}
