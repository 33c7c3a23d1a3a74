import type { Entitlement } from './Billing';

const BILLING_PERIOD_MS = 366 * 24 * 60 * 60 * 1000;

export const NO_ENTITLEMENT: Entitlement = {
  active: false,
  expiresAt: null,
  inTrial: false,
  willAutoRenew: false,
};

/**
 * The time at which a cached entitlement stops granting access. A subscription
 * renews while the app is closed, so a renewing one gets one more billing
 * period unless the store reports the lapse first.
 */
export function getAccessEndTime(entitlement: Entitlement): number {
  if (!entitlement.active) return -Infinity;
  if (entitlement.expiresAt === null) return Infinity;
  const expiryTime = Date.parse(entitlement.expiresAt);
  return entitlement.willAutoRenew
    ? expiryTime + BILLING_PERIOD_MS
    : expiryTime;
}

export function hasWidgetAccess(
  entitlement: Entitlement,
  time: number,
): boolean {
  return time < getAccessEndTime(entitlement);
}
