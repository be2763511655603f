/** What the stand-in stores can hold for a subscription that was bought. */
export const SUBSCRIPTION_STATES = ['active', 'grace', 'retrying', 'expired', 'refunded'] as const;

export type SubscriptionState = (typeof SUBSCRIPTION_STATES)[number];

/** Where the real subscriptions server and the stand-in App Store behind it are listening. */
export interface SubscriptionServers {
  serverUrl: string;
  storeUrl: string;
}
