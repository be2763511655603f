/** A long job that yields wherever it can be interrupted, with the share done if it knows that. */
export type Sliced<Result> = Generator<number | void, Result, void>;

export async function runInSlices<Result>(
  job: Sliced<Result>,
  breathe: () => Promise<void>,
  onProgress?: (share: number) => void,
): Promise<Result> {
  for (let step = job.next(); ; step = job.next()) {
    if (step.done) return step.value;
    if (typeof step.value === 'number') onProgress?.(step.value);
    await breathe();
  }
}

export function runAtOnce<Result>(job: Sliced<Result>): Result {
  for (let step = job.next(); ; step = job.next()) {
    if (step.done) return step.value;
  }
}
