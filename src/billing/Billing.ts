export interface Entitlement {
  active: boolean;
  /** ISO 8601 date and time; `null` when the store reports none. */
  expiresAt: string | null;
  inTrial: boolean;
  willAutoRenew: boolean;
}

export interface Offer {
  /** The yearly price as the store formats it. */
  displayPrice: string;
  /** Length of the free trial; 0 when this user is not eligible for one. */
  trialDayCount: number;
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  /** Awaits approval or payment; an `entitlementChanged` event follows. */
  | { status: 'pending' }
  | { status: 'cancelled' };

export class BillingError extends Error {
  constructor(
    readonly code: 'unreachable' | 'failed',
    options?: { cause: unknown },
  ) {
    super(`Billing request failed with code "${code}"`, options);
    this.name = 'BillingError';
  }
}

/** The app store's billing. Every request rejects with a `BillingError`. */
export interface Billing {
  getOffer(): Promise<Offer>;
  purchase(): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  currentEntitlement(): Promise<Entitlement>;
  openSubscriptionManagement(): Promise<void>;
  /** Returns a function that removes the listener. */
  addListener(
    event: 'entitlementChanged',
    listener: (entitlement: Entitlement) => void,
  ): () => void;
}
