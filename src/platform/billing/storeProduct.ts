import {
  fetchProducts,
  isEligibleForIntroOfferIOS,
  type ProductSubscription,
  type ProductSubscriptionAndroid,
  type ProductSubscriptionIOS,
} from 'react-native-iap';
import { BillingError, type Offer } from '../../billing/Billing';

export const PRODUCT_ID = 'app.checkline.widgets.yearly';

export interface StoreProduct {
  offer: Offer;
  /** Selects the offer in a Google Play purchase; `null` in the App Store. */
  offerToken: string | null;
}

const DAY_COUNTS_BY_UNIT: Record<string, number> = {
  d: 1,
  w: 7,
  m: 30,
  y: 365,
};

/** `unit` is a word such as `week` or an ISO 8601 designator such as `W`. */
function getDayCount(value: number, unit: string): number {
  return value * (DAY_COUNTS_BY_UNIT[unit.charAt(0).toLowerCase()] ?? 0);
}

async function readAppStoreProduct(
  product: ProductSubscriptionIOS,
): Promise<StoreProduct> {
  const trialPeriod = product.subscriptionOffers?.find(
    ({ type, paymentMode }) =>
      type === 'introductory' && paymentMode === 'free-trial',
  )?.period;
  const groupId = product.subscriptionGroupIdIOS;
  // Eligibility can be true for a product without an introductory offer.
  const hasTrial =
    trialPeriod && groupId && (await isEligibleForIntroOfferIOS(groupId));
  const trialDayCount = hasTrial
    ? getDayCount(trialPeriod.value, trialPeriod.unit)
    : 0;
  return {
    offer: { displayPrice: product.displayPrice, trialDayCount },
    offerToken: null,
  };
}

/** Google Play lists only the offers that this user is eligible for. */
function readPlayProduct(product: ProductSubscriptionAndroid): StoreProduct {
  const candidates = product.subscriptionOffers.map(subscriptionOffer => {
    const phases =
      subscriptionOffer.pricingPhasesAndroid?.pricingPhaseList ?? [];
    const freePeriod = phases.find(
      phase => phase.priceAmountMicros === '0',
    )?.billingPeriod;
    return {
      offer: {
        // The last phase is the price that recurs.
        displayPrice: phases.at(-1)?.formattedPrice ?? product.displayPrice,
        trialDayCount: freePeriod
          ? getDayCount(Number(freePeriod.slice(1, -1)), freePeriod.slice(-1))
          : 0,
      },
      offerToken: subscriptionOffer.offerTokenAndroid ?? null,
    };
  });
  const candidate =
    candidates.find(({ offer }) => offer.trialDayCount > 0) ?? candidates[0];
  if (!candidate) throw new BillingError('unreachable');
  return candidate;
}

export async function fetchStoreProduct(): Promise<StoreProduct> {
  const products = await fetchProducts({ skus: [PRODUCT_ID], type: 'subs' });
  const product = products?.[0] as ProductSubscription | undefined;
  if (!product) throw new BillingError('unreachable');
  return product.platform === 'ios'
    ? readAppStoreProduct(product)
    : readPlayProduct(product);
}
