import type { ProductSubscription } from 'expo-iap';
import type { Offer } from '@/features/pro/platform';

export interface Plan extends Offer {
  /** What Google Play needs to sell it. */
  offerToken?: string;
}

const ISO_UNITS = { D: 'day', W: 'week', M: 'month', Y: 'year' } as const;

/** The product's recurring price and period, or undefined where the store gives none. */
export function readPlan(product: ProductSubscription): Plan | undefined {
  if (product.platform === 'ios') {
    const unit = product.subscriptionPeriodUnitIOS;
    const count = Number(product.subscriptionPeriodNumberIOS);
    if (!unit || unit === 'empty' || !count) return undefined;
    return { price: product.displayPrice, period: { count, unit } };
  }
  // The base plan has one phase. Trials and introductory prices put others before it.
  const basePlan = product.subscriptionOffers.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
  const phase = basePlan?.pricingPhasesAndroid?.pricingPhaseList[0];
  const period = phase?.billingPeriod.match(/^P(\d+)([DWMY])$/);
  if (!basePlan?.offerTokenAndroid || !phase || !period) return undefined;
  return {
    price: phase.formattedPrice,
    period: { count: Number(period[1]), unit: ISO_UNITS[period[2] as keyof typeof ISO_UNITS] },
    offerToken: basePlan.offerTokenAndroid,
  };
}
