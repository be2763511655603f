import { messageOf } from '@/core/errors';

/** Runs a command-line tool, and ends a failure with one line and exit code 1. */
export function runScript(main: () => Promise<void>): void {
  // A reader such as `head` closes the pipe early, which needs no stack trace.
  process.stdout.on('error', () => process.exit(1));
  main().catch((error: unknown) => {
    console.error(messageOf(error));
    process.exit(1);
  });
}
