import * as iap from 'react-native-iap';
import { storeBilling } from '../../../src/platform/billing/storeBilling';
import { PRODUCT_ID } from '../../../src/platform/billing/storeProduct';

jest.mock('react-native-iap', () => ({
  ErrorCode: jest.requireActual(
    '../../../node_modules/react-native-iap/src/types',
  ).ErrorCode,
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  initConnection: jest.fn(),
  isEligibleForIntroOfferIOS: jest.fn(),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
}));

const store = jest.mocked(iap);

const appStoreProduct = {
  platform: 'ios',
  displayPrice: '€9.99',
  subscriptionGroupIdIOS: 'group',
  subscriptionOffers: [
    {
      type: 'introductory',
      paymentMode: 'free-trial',
      period: { unit: 'week', value: 1 },
    },
  ],
};
const paidPhase = {
  priceAmountMicros: '9990000',
  formattedPrice: '£9.99',
  billingPeriod: 'P1Y',
};
const freePhase = {
  priceAmountMicros: '0',
  formattedPrice: 'Free',
  billingPeriod: 'P1W',
};
const playProduct = {
  platform: 'android',
  displayPrice: 'Free',
  subscriptionOffers: [
    {
      offerTokenAndroid: 'base',
      pricingPhasesAndroid: { pricingPhaseList: [paidPhase] },
    },
    {
      offerTokenAndroid: 'trial',
      pricingPhasesAndroid: { pricingPhaseList: [freePhase, paidPhase] },
    },
  ],
};
const purchase = {
  productId: PRODUCT_ID,
  purchaseState: 'purchased',
  isAutoRenewing: true,
};

function respondToPurchase(listenerMock, event) {
  store.requestPurchase.mockImplementation(async () =>
    listenerMock.mock.lastCall[0](event),
  );
}

beforeEach(() => {
  jest.resetAllMocks();
  store.initConnection.mockResolvedValue(true);
  store.fetchProducts.mockResolvedValue([appStoreProduct]);
  store.finishTransaction.mockResolvedValue(undefined);
  store.purchaseErrorListener.mockReturnValue({ remove: jest.fn() });
  store.purchaseUpdatedListener.mockReturnValue({ remove: jest.fn() });
});

afterEach(() => jest.useRealTimers());

describe('getOffer', () => {
  test.each([
    [true, 7],
    [false, 0],
  ])(
    'App Store eligibility %s gives %i trial days',
    async (isEligible, trialDayCount) => {
      store.isEligibleForIntroOfferIOS.mockResolvedValue(isEligible);

      expect(await storeBilling.getOffer()).toEqual({
        displayPrice: '€9.99',
        trialDayCount,
      });
    },
  );

  test('offers no trial when the product has none, even to an eligible user', async () => {
    store.isEligibleForIntroOfferIOS.mockResolvedValue(true);
    store.fetchProducts.mockResolvedValue([
      { ...appStoreProduct, subscriptionOffers: [] },
    ]);

    expect((await storeBilling.getOffer()).trialDayCount).toBe(0);
  });

  test('shows the recurring price of a Google Play trial', async () => {
    store.fetchProducts.mockResolvedValue([playProduct]);

    expect(await storeBilling.getOffer()).toEqual({
      displayPrice: '£9.99',
      trialDayCount: 7,
    });
  });

  test('rejects as unreachable when the store does not answer', async () => {
    jest.useFakeTimers();
    store.fetchProducts.mockReturnValue(new Promise(() => {}));
    const offer = storeBilling.getOffer();

    jest.runAllTimers();

    await expect(offer).rejects.toMatchObject({ code: 'unreachable' });
  });
});

describe('purchase', () => {
  test('resolves with the entitlement of the purchase', async () => {
    respondToPurchase(store.purchaseUpdatedListener, {
      ...purchase,
      expirationDateIOS: Date.parse('2027-01-19T00:00:00Z'),
      offerIOS: { paymentMode: 'free-trial' },
    });

    expect(await storeBilling.purchase()).toEqual({
      status: 'purchased',
      entitlement: {
        active: true,
        expiresAt: '2027-01-19T00:00:00.000Z',
        inTrial: true,
        willAutoRenew: true,
      },
    });
  });

  test('requests the trial offer from Google Play', async () => {
    store.fetchProducts.mockResolvedValue([playProduct]);
    respondToPurchase(store.purchaseUpdatedListener, purchase);

    await storeBilling.purchase();

    expect(
      store.requestPurchase.mock.lastCall[0].request.google.subscriptionOffers,
    ).toEqual([{ sku: PRODUCT_ID, offerToken: 'trial' }]);
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
  ])('reports error %s as %s', async (code, status) => {
    respondToPurchase(store.purchaseErrorListener, { code });

    expect(await storeBilling.purchase()).toEqual({ status });
  });

  test.each([
    ['network-error', 'unreachable'],
    ['purchase-error', 'failed'],
  ])('rejects error %s as %s', async (storeCode, code) => {
    respondToPurchase(store.purchaseErrorListener, { code: storeCode });

    await expect(storeBilling.purchase()).rejects.toMatchObject({ code });
  });

  test('accepts a subscription that the user already owns', async () => {
    respondToPurchase(store.purchaseErrorListener, { code: 'already-owned' });
    store.getAvailablePurchases.mockResolvedValue([purchase]);

    expect((await storeBilling.purchase()).status).toBe('purchased');
  });
});

describe('currentEntitlement', () => {
  test.each([
    ['pending', { purchaseState: 'pending' }],
    ['suspended', { isSuspendedAndroid: true }],
    ['refunded', { revocationDateIOS: 1 }],
  ])('is inactive for a %s purchase', async (_description, fields) => {
    store.getAvailablePurchases.mockResolvedValue([{ ...purchase, ...fields }]);

    expect((await storeBilling.currentEntitlement()).active).toBe(false);
  });

  test('finishes a Google Play purchase that completed while the app was closed', async () => {
    store.getAvailablePurchases.mockResolvedValue([
      { ...purchase, isAcknowledgedAndroid: false },
    ]);

    await storeBilling.currentEntitlement();

    expect(store.finishTransaction).toHaveBeenCalledTimes(1);
  });
});

test('finishes a delivered transaction and reports the entitlement', async () => {
  store.getAvailablePurchases.mockResolvedValue([purchase]);
  const entitlement = new Promise(resolve =>
    storeBilling.addListener('entitlementChanged', resolve),
  );

  store.purchaseUpdatedListener.mock.lastCall[0](purchase);

  expect(await entitlement).toMatchObject({ active: true });
  expect(store.finishTransaction).toHaveBeenCalledWith({
    purchase,
    isConsumable: false,
  });
});
