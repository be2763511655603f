/** Runs `callback`, and passes an exception to `reportError` instead of to the caller. */
export function isolateErrors(callback: () => void, reportError: (error: unknown) => void): void {
  try {
    callback();
  } catch (error) {
    reportError(error);
  }
}
