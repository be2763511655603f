import type { Ledger } from './ledger';
import { givesPro, type Claim, type Subscription } from './subscription';

/** The app asks at each unlock, and the stores have quotas. */
const TRUSTED_FOR_MS = 10 * 60_000;

/** Throws where the answer cannot be known, so that the app keeps the one it has. */
export async function decidePro(
  claim: Claim,
  ledger: Ledger,
  onOutage: (error: unknown) => void,
): Promise<boolean> {
  if (claim.signed) await ledger.record(claim.signed);
  const known = await ledger.find(claim.key);
  if (known && givesPro(known) && isRecent(known)) return true;

  let report: Subscription | null;
  try {
    report = await claim.askStore();
  } catch (error) {
    if (!known || mayHaveRenewed(known)) throw error;
    onOutage(error);
    return givesPro(known);
  }
  if (!report) return false;
  await ledger.record(report);
  return givesPro(await ledger.find(claim.key));
}

function isRecent({ reportedAt }: Subscription): boolean {
  return Date.now() - reportedAt.getTime() < TRUSTED_FOR_MS;
}

function mayHaveRenewed(subscription: Subscription): boolean {
  return subscription.mayRenew && subscription.proUntil !== null && !givesPro(subscription);
}
