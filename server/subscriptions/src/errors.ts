import { VerificationException, VerificationStatus } from '@apple/app-store-server-library';

/** The root cause in one line. Whole errors are never logged: clients attach tokens to them. */
export function causeOf(error: unknown): string {
  if (error instanceof AggregateError) return causeOf(error.errors[0]);
  // Its message is empty, and the message of its cause can quote the receipt.
  if (error instanceof VerificationException) return VerificationStatus[error.status];
  if (!(error instanceof Error)) return String(error);
  return error.cause instanceof Error ? causeOf(error.cause) : error.message;
}
