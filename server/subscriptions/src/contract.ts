// The app imports this file too, so it uses nothing but zod/mini.
import * as z from 'zod/mini';

/** The subscription's product id in both stores. */
export const PRO_PRODUCT_ID = 'bike_computer_pro';

export const ENTITLEMENT_PATH = '/v1/entitlement';

export const receiptSchema = z.object({
  store: z.enum(['apple', 'google']),
  /** StoreKit's signed transaction, or Google Play's purchase token. */
  token: z.string().check(z.maxLength(16_384), z.regex(/^[\w-][\w.-]*$/)),
});

export const entitlementSchema = z.object({ pro: z.boolean(), checkedAt: z.iso.datetime() });

export type Receipt = z.infer<typeof receiptSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
