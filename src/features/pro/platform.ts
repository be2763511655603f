import type { Entitlement, Receipt } from '../../../server/subscriptions/src/contract';

export interface Offer {
  /** As the store writes it, in the rider's currency. */
  price: string;
  period: { count: number; unit: 'day' | 'week' | 'month' | 'year' };
}

export interface StorePurchase {
  receipt: Receipt;
  /** Tells the store that the server has judged the receipt. */
  finish(valid: boolean): Promise<void>;
}

export type PaymentResult = 'paid' | 'cancelled' | 'pending' | 'refused';

/** The App Store or Google Play. A store that cannot be reached throws. */
export interface Billing {
  offer(): Promise<Offer>;
  buy(): Promise<PaymentResult>;
  /** Asks the store for the account's purchases, which may need the rider to sign in. */
  restore(): Promise<void>;
  /** The paid purchases that this phone knows of. It does not throw. */
  purchases(): Promise<StorePurchase[]>;
  /** A payment arrived outside `buy`: approved later, renewed, or left unfinished by a kill. */
  onPurchase(listener: () => void): void;
  openManagement(): Promise<void>;
}

export interface ProPlatform {
  billing: Billing;
  /** Asks the subscriptions server. Null in a build that lacks its address. */
  verifyReceipt: ((receipt: Receipt) => Promise<Entitlement>) | null;
  /** Milliseconds since the phone booted, including sleep. Setting the clock does not change it. */
  getUptimeMs(): number;
  legalUrls: { terms: string | undefined; privacy: string | undefined };
}
