import FitParser from 'fit-file-parser';

/** Decodes with a reader that shares no code with ours. Both checksums and every length must hold. */
export function readFit(bytes: Uint8Array) {
  return new FitParser({ force: false, strict: true }).parseAsync(new Uint8Array(bytes).buffer);
}
