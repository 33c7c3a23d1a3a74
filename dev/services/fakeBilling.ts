import { addDays } from 'date-fns/addDays';
import {
  BillingError,
  type Billing,
  type Entitlement,
} from '../../src/billing/Billing';
import { NO_ENTITLEMENT } from '../../src/billing/entitlement';
import { subscribeToEvent } from './previewEvents';
import { getScenarioValue, setScenarioValue } from './scenario';

const RESPONSE_DELAY_MS = 300;
const TIMEOUT_MS = 3000;
const TRIAL_DAY_COUNT = 7;

export function getSimulatedEntitlement(): Entitlement {
  const subscription = getScenarioValue('subscription');
  if (subscription === 'none' || subscription === 'expired')
    return NO_ENTITLEMENT;
  const inTrial = subscription === 'trial';
  const expiresAt = addDays(
    new Date(),
    inTrial ? TRIAL_DAY_COUNT : 365,
  ).toISOString();
  return { active: true, expiresAt, inTrial, willAutoRenew: true };
}

function isEligibleForTrial(): boolean {
  return getScenarioValue('subscription') === 'none';
}

async function waitForStore(
  responseDelayMs = RESPONSE_DELAY_MS,
): Promise<void> {
  const isTimeout = getScenarioValue('storeResponse') === 'timeout';
  const delayMs = isTimeout ? TIMEOUT_MS : responseDelayMs;
  await new Promise(resolve => setTimeout(resolve, delayMs));
  if (isTimeout) throw new BillingError('unreachable');
}

export const fakeBilling: Billing = {
  async getOffer() {
    await waitForStore();
    return {
      displayPrice: '$9.99',
      trialDayCount: isEligibleForTrial() ? TRIAL_DAY_COUNT : 0,
    };
  },
  async purchase() {
    await waitForStore();
    const storeResponse = getScenarioValue('storeResponse');
    if (storeResponse === 'failure') throw new BillingError('failed');
    if (storeResponse === 'cancel') return { status: 'cancelled' };
    if (storeResponse === 'pending') return { status: 'pending' };
    setScenarioValue(
      'subscription',
      isEligibleForTrial() ? 'trial' : 'subscribed',
    );
    return { status: 'purchased', entitlement: getSimulatedEntitlement() };
  },
  async restore() {
    await waitForStore();
    if (getScenarioValue('storeResponse') === 'failure')
      throw new BillingError('failed');
    return getSimulatedEntitlement();
  },
  async currentEntitlement() {
    // Both stores answer this from a cache on the device.
    await waitForStore(0);
    return getSimulatedEntitlement();
  },
  openSubscriptionManagement() {
    window.alert('A phone opens the store’s subscription page here.');
    return Promise.resolve();
  },
  addListener(_event, listener) {
    return subscribeToEvent('subscriptionChange', () =>
      listener(getSimulatedEntitlement()),
    );
  },
};
