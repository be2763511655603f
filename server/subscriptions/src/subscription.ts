import type { subscriptions } from './schema';

export type Subscription = typeof subscriptions.$inferSelect;
export type SubscriptionKey = Pick<Subscription, 'store' | 'id'>;

/** A receipt that may be good. */
export interface Claim {
  key: SubscriptionKey;
  /** What the receipt's own signature vouches for. */
  signed?: Subscription;
  /** Null where the store denies that it is a Pro subscription. An outage throws. */
  askStore(): Promise<Subscription | null>;
}

export interface Store {
  /** Null for a receipt that is forged, or is not for Pro in this app. */
  readReceipt(token: string): Promise<Claim | null>;
}

/** Sorts before any date that a store gives. */
export const EARLIEST = new Date(0);

export function givesPro(subscription: Subscription | undefined): boolean {
  return (subscription?.proUntil ?? EARLIEST).getTime() > Date.now();
}
