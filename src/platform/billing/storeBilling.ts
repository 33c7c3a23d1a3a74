import {
  deepLinkToSubscriptions,
  ErrorCode,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type EventSubscription,
} from 'react-native-iap';
import {
  BillingError,
  type Billing,
  type PurchaseResult,
} from '../../billing/Billing';
import {
  fetchEntitlement,
  finishPurchase,
  grantsAccess,
  toEntitlement,
} from './storeEntitlement';
import { fetchStoreProduct, PRODUCT_ID } from './storeProduct';

const ANDROID_PACKAGE_NAME = 'app.checkline';
const QUERY_TIMEOUT_MS = 15_000;
const UNREACHABLE_CODES: unknown[] = [
  ErrorCode.BillingUnavailable,
  ErrorCode.InitConnection,
  ErrorCode.NetworkError,
  ErrorCode.ServiceDisconnected,
  ErrorCode.ServiceTimeout,
];

function getErrorCode(error: unknown): ErrorCode | undefined {
  return (error as { code?: ErrorCode }).code;
}

/** Connects first, which does nothing while a connection is open. */
async function runRequest<Result>(
  request: () => Promise<Result>,
): Promise<Result> {
  try {
    if (!(await initConnection())) throw new BillingError('unreachable');
    return await request();
  } catch (error) {
    if (error instanceof BillingError) throw error;
    const isUnreachable = UNREACHABLE_CODES.includes(getErrorCode(error));
    throw new BillingError(isUnreachable ? 'unreachable' : 'failed', {
      cause: error,
    });
  }
}

/** For requests that show no store dialog, and so never wait for the user. */
function runQuery<Result>(query: () => Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new BillingError('unreachable')),
      QUERY_TIMEOUT_MS,
    );
    void runRequest(query)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** The store reports the result of `requestPurchase` through its listeners. */
async function purchaseProduct(): Promise<PurchaseResult> {
  const { offerToken } = await runQuery(fetchStoreProduct);
  const subscriptions: EventSubscription[] = [];
  try {
    return await new Promise((resolve, reject) => {
      subscriptions.push(
        purchaseErrorListener(reject),
        purchaseUpdatedListener(purchase =>
          resolve(
            grantsAccess(purchase)
              ? { status: 'purchased', entitlement: toEntitlement(purchase) }
              : { status: 'pending' },
          ),
        ),
      );
      const subscriptionOffers = offerToken
        ? [{ sku: PRODUCT_ID, offerToken }]
        : [];
      requestPurchase({
        type: 'subs',
        request: {
          apple: { sku: PRODUCT_ID },
          google: { skus: [PRODUCT_ID], subscriptionOffers },
        },
      }).catch(reject);
    });
  } catch (error) {
    switch (getErrorCode(error)) {
      case ErrorCode.UserCancelled:
        return { status: 'cancelled' };
      case ErrorCode.DeferredPayment:
      case ErrorCode.Pending:
        return { status: 'pending' };
      case ErrorCode.AlreadyOwned:
      case ErrorCode.DuplicatePurchase: {
        const entitlement = await fetchEntitlement();
        if (entitlement.active) return { status: 'purchased', entitlement };
      }
    }
    throw error;
  } finally {
    subscriptions.forEach(subscription => subscription.remove());
  }
}

/** The App Store and Google Play, on the device alone. */
export const storeBilling: Billing = {
  getOffer: async () => (await runQuery(fetchStoreProduct)).offer,
  purchase: () => runRequest(purchaseProduct),
  currentEntitlement: () => runQuery(fetchEntitlement),
  restore: () =>
    runRequest(async () => {
      await restorePurchases();
      return fetchEntitlement();
    }),
  openSubscriptionManagement: () =>
    runRequest(() =>
      deepLinkToSubscriptions({
        skuAndroid: PRODUCT_ID,
        packageNameAndroid: ANDROID_PACKAGE_NAME,
      }),
    ),
  addListener(_event, listener) {
    const subscription = purchaseUpdatedListener(purchase => {
      if (purchase.purchaseState !== 'purchased') return;
      // A delivered transaction can be an old renewal, so the store is asked for
      // the current state. If that fails, the next foreground refresh repeats it.
      finishPurchase(purchase)
        .then(fetchEntitlement)
        .then(listener, () => undefined);
    });
    return () => subscription.remove();
  },
};
