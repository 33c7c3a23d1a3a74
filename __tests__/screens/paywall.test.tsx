import { act, screen } from '@testing-library/react-native';
import { BillingError } from '../../src/billing/Billing';
import { NO_ENTITLEMENT } from '../../src/billing/entitlement';
import { readWidgetEntitlement } from '../../src/widgets/widgetEntitlement';
import { TRIAL_ENTITLEMENT } from '../../test/createTestServices';
import {
  openLink,
  pressButton,
  renderAppWithVault,
} from '../../test/renderApp';

jest.useFakeTimers();

const files = { 'Home.md': '- [ ] Pay rent 📅 2027-01-11\n' };

async function openPaywall(configureBilling?) {
  const services = await renderAppWithVault({
    files,
    entitlement: NO_ENTITLEMENT,
  });
  configureBilling?.(services.billing);
  await openLink(services, 'checkline://paywall');
  return services;
}

test('shows the price of the store and the end of the free week', async () => {
  await openPaywall();

  expect(await screen.findByText('$9.99 a year')).toBeOnTheScreen();
  expect(screen.getByText('Starts 19 Jan. Cancel any time.')).toBeOnTheScreen();
});

test('offers no free week to a user who is not eligible', async () => {
  await openPaywall(billing =>
    billing.getOffer.mockResolvedValue({
      displayPrice: '€8',
      trialDayCount: 0,
    }),
  );

  expect(
    await screen.findByText('Billed today. Cancel any time.'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('First week free')).not.toBeOnTheScreen();
});

test('mirrors a purchase to the widgets', async () => {
  const services = await openPaywall();

  await pressButton('Start free week');

  expect(await screen.findByText('Your widgets are ready')).toBeOnTheScreen();
  expect(await readWidgetEntitlement(services.appGroupStore)).toEqual(
    TRIAL_ENTITLEMENT,
  );
});

test.each([
  ['cancelled', /You weren’t charged/],
  ['pending', /waiting for approval/],
])('explains a %s purchase', async (status, message) => {
  await openPaywall(billing => billing.purchase.mockResolvedValue({ status }));

  await pressButton('Start free week');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('explains a failed purchase', async () => {
  await openPaywall(billing =>
    billing.purchase.mockRejectedValue(new BillingError('failed')),
  );

  await pressButton('Start free week');

  expect(
    await screen.findByText(/The store couldn’t finish that/),
  ).toBeOnTheScreen();
});

test('unlocks when the store approves a purchase later', async () => {
  const services = await openPaywall();

  await act(() => services.billing.emit(TRIAL_ENTITLEMENT));

  expect(await screen.findByText('Your widgets are ready')).toBeOnTheScreen();
});

test('loads the offer again after the store was unreachable', async () => {
  await openPaywall(billing =>
    billing.getOffer.mockRejectedValueOnce(new BillingError('unreachable')),
  );

  await pressButton('Try again');

  expect(await screen.findByText('$9.99 a year')).toBeOnTheScreen();
});

test('says when there is nothing to restore', async () => {
  await openPaywall();

  await pressButton('Restore');

  expect(
    await screen.findByText(/no subscription to restore/),
  ).toBeOnTheScreen();
});

test('"Add a widget" leads to the paywall without a subscription', async () => {
  const services = await renderAppWithVault({
    files,
    entitlement: NO_ENTITLEMENT,
  });
  await openLink(services, 'checkline://widgets');

  await pressButton('Subscribe to use widgets');

  expect(await screen.findByText('$9.99 a year')).toBeOnTheScreen();
});
