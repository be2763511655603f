import type { Clock } from './clock';

/** Hands `work` a signal that aborts after `timeoutMs` on the app's clock. */
export async function withTimeout<T>(
  clock: Clock,
  timeoutMs: number,
  work: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  const controller = new AbortController();
  const cancel = clock.after(timeoutMs, () => controller.abort());
  try {
    return await work(controller.signal);
  } finally {
    cancel();
  }
}

/** For a `call` that cannot be aborted: it continues, and a late result is ignored. */
export function rejectOnTimeout<T>(
  clock: Clock,
  timeoutMs: number,
  callName: string,
  call: Promise<T>,
): Promise<T> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.after(timeoutMs, () =>
      reject(new Error(`${callName} timed out after ${timeoutMs} ms.`)),
    );
    call.finally(cancelTimer).then(resolve, reject);
  });
}
