import { BillingError } from '../../src/billing/Billing';
import { NO_ENTITLEMENT } from '../../src/billing/entitlement';
import { createAppStore } from '../../src/store/createStore';
import {
  purchaseSubscription,
  refreshEntitlement,
  selectEntitlement,
  startBilling,
} from '../../src/store/entitlementSlice';
import { readWidgetEntitlement } from '../../src/widgets/widgetEntitlement';
import {
  createTestServices,
  TRIAL_ENTITLEMENT,
} from '../../test/createTestServices';

async function startStore(services) {
  const store = createAppStore(services);
  await store.dispatch(startBilling());
  return store;
}

test('keeps the cached entitlement when the store is unreachable', async () => {
  const services = createTestServices();
  await startStore(services);
  services.billing.currentEntitlement.mockRejectedValue(
    new BillingError('unreachable'),
  );

  const store = await startStore(services);

  expect(selectEntitlement(store.getState())).toEqual(TRIAL_ENTITLEMENT);
});

test('mirrors a lapse to the widgets', async () => {
  const services = createTestServices();
  const store = await startStore(services);
  services.billing.currentEntitlement.mockResolvedValue(NO_ENTITLEMENT);

  await store.dispatch(refreshEntitlement());

  expect(await readWidgetEntitlement(services.appGroupStore)).toEqual(
    NO_ENTITLEMENT,
  );
});

test('discards an answer that is older than a purchase', async () => {
  const services = createTestServices({ entitlement: NO_ENTITLEMENT });
  const store = await startStore(services);
  services.billing.currentEntitlement.mockImplementation(async () => {
    await store.dispatch(purchaseSubscription());
    return NO_ENTITLEMENT;
  });

  await store.dispatch(refreshEntitlement());

  expect(selectEntitlement(store.getState())).toEqual(TRIAL_ENTITLEMENT);
});
