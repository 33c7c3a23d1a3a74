import { hasWidgetAccess, NO_ENTITLEMENT } from '../../src/billing/entitlement';

const trial = {
  active: true,
  expiresAt: '2027-01-19T00:00:00Z',
  inTrial: true,
  willAutoRenew: true,
};

test('grants no access without a subscription', () => {
  expect(hasWidgetAccess(NO_ENTITLEMENT, Date.parse('2027-01-12'))).toBe(false);
});

test('keeps access after a trial that renews while the app is closed', () => {
  expect(hasWidgetAccess(trial, Date.parse('2027-06-01'))).toBe(true);
});

test('ends an unconfirmed renewal after one billing period', () => {
  expect(hasWidgetAccess(trial, Date.parse('2028-01-21'))).toBe(false);
});

test('ends a cancelled subscription at its expiry time', () => {
  const cancelled = { ...trial, willAutoRenew: false };
  const expiryTime = Date.parse(trial.expiresAt);

  expect(hasWidgetAccess(cancelled, expiryTime - 1)).toBe(true);
  expect(hasWidgetAccess(cancelled, expiryTime)).toBe(false);
});

test('keeps access when the store reports no expiry date', () => {
  expect(
    hasWidgetAccess({ ...trial, expiresAt: null }, Date.parse('2030-01-01')),
  ).toBe(true);
});
