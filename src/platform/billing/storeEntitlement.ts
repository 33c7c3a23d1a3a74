import {
  finishTransaction,
  getAvailablePurchases,
  type Purchase,
  type PurchaseAndroid,
  type PurchaseIOS,
} from 'react-native-iap';
import type { Entitlement } from '../../billing/Billing';
import { NO_ENTITLEMENT } from '../../billing/entitlement';
import { PRODUCT_ID } from './storeProduct';

/** A purchase carries only the optional fields of its own store. */
type StorePurchase = Purchase &
  Partial<Omit<PurchaseIOS, 'transactionId'> & PurchaseAndroid>;

export function grantsAccess(purchase: StorePurchase): boolean {
  return (
    purchase.productId === PRODUCT_ID &&
    purchase.purchaseState === 'purchased' &&
    !purchase.isSuspendedAndroid &&
    !purchase.revocationDateIOS
  );
}

/** Google Play reports neither an expiry date nor a trial to the device. */
export function toEntitlement(purchase: StorePurchase): Entitlement {
  const expiryTime =
    purchase.renewalInfoIOS?.gracePeriodExpirationDate ??
    purchase.expirationDateIOS;
  return {
    active: true,
    expiresAt: expiryTime ? new Date(expiryTime).toISOString() : null,
    inTrial: purchase.offerIOS?.paymentMode === 'free-trial',
    willAutoRenew:
      purchase.renewalInfoIOS?.willAutoRenew ?? purchase.isAutoRenewing,
  };
}

/**
 * Google Play refunds a purchase that is not finished within three days. A
 * failure is ignored, because the store reports the purchase again until then.
 */
export async function finishPurchase(purchase: Purchase): Promise<void> {
  await finishTransaction({ purchase, isConsumable: false }).catch(
    () => undefined,
  );
}

export async function fetchEntitlement(): Promise<Entitlement> {
  const purchases: StorePurchase[] = await getAvailablePurchases();
  const purchase = purchases.find(grantsAccess);
  if (!purchase) return NO_ENTITLEMENT;
  if (purchase.isAcknowledgedAndroid === false) await finishPurchase(purchase);
  return toEntitlement(purchase);
}
