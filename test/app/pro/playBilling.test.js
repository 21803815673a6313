import { EventEmitter } from 'node:events';

import { StoreUnavailableError } from '../../../services/pro/Billing';
import { createPlayBilling } from '../../../services/pro/playBilling';

const OK = { responseCode: 0 };
const USER_CANCELED = { responseCode: 1 };
const SERVICE_UNAVAILABLE = { responseCode: 2 };
const BILLING_UNAVAILABLE = { responseCode: 3 };
const ITEM_ALREADY_OWNED = { responseCode: 7 };

const FREE_WEEK = { billingPeriod: 'P1W', formattedPrice: 'Free', priceAmountMicros: 0 };
const DISCOUNTED_MONTH = { billingPeriod: 'P1M', formattedPrice: '£0.99', priceAmountMicros: 990_000 };
const PAID_MONTH = { billingPeriod: 'P1M', formattedPrice: '£3.49', priceAmountMicros: 3_490_000 };
const PAID_YEAR = { billingPeriod: 'P1Y', formattedPrice: '£24.99', priceAmountMicros: 24_990_000 };
const OFFERS = [
  { basePlanId: 'monthly', offerToken: 'monthly-discount', pricingPhases: [DISCOUNTED_MONTH, PAID_MONTH] },
  { basePlanId: 'monthly', offerToken: 'monthly-base', pricingPhases: [PAID_MONTH] },
  { basePlanId: 'yearly', offerToken: 'yearly-base', pricingPhases: [PAID_YEAR] },
  { basePlanId: 'yearly', offerToken: 'yearly-trial', pricingPhases: [FREE_WEEK, PAID_YEAR] },
];

const PAID_PURCHASE = {
  productIds: ['wary_pro'],
  purchaseToken: 'paid',
  purchaseState: 1,
  isAcknowledged: false,
};
const PENDING_PURCHASE = { ...PAID_PURCHASE, purchaseToken: 'pending', purchaseState: 2 };
const COMPLETED_RESULT = {
  status: 'completed',
  purchase: { id: 'paid', platform: 'android', receipt: 'paid' },
};

let events;
let client;
let externalApps;
let billing;

function setFlowResult(result) {
  client.launchBillingFlow.mockImplementation(async () => {
    setTimeout(() => events.emit('onPurchasesUpdated', { purchases: [], ...result }));
    return OK;
  });
}

function setOwnedPurchases(purchases) {
  client.queryPurchases.mockResolvedValue({ ...OK, purchases });
}

beforeEach(() => {
  events = new EventEmitter();
  client = {
    startConnection: jest.fn(async () => OK),
    queryOffers: jest.fn(async () => ({ ...OK, offers: OFFERS })),
    launchBillingFlow: jest.fn(),
    queryPurchases: jest.fn(),
    acknowledgePurchase: jest.fn(async () => OK),
    addListener(eventName, listener) {
      events.on(eventName, listener);
      return { remove: () => events.off(eventName, listener) };
    },
  };
  externalApps = { openUrl: jest.fn() };
  billing = createPlayBilling(client, externalApps);
});

describe('getPlans', () => {
  test('gives the recurring prices, and a trial only where Play offers one', async () => {
    expect(await billing.getPlans()).toMatchObject([
      { id: 'yearly', price: '£24.99', trialDuration: { days: 7 } },
      { id: 'monthly', price: '£3.49', trialDuration: null },
    ]);
  });

  test.each([
    ['P7D', { days: 7 }],
    ['P2W', { days: 14 }],
    ['P1W3D', { days: 10 }],
    ['P1M', { months: 1 }],
  ])('reads the trial period %s as %j', async (billingPeriod, trialDuration) => {
    const offer = { basePlanId: 'yearly', pricingPhases: [{ ...FREE_WEEK, billingPeriod }, PAID_YEAR] };
    client.queryOffers.mockResolvedValue({ ...OK, offers: [offer] });

    expect(await billing.getPlans()).toMatchObject([{ trialDuration }]);
  });

  test('rejects when Play has no offers', async () => {
    client.queryOffers.mockResolvedValue({ ...OK, offers: [] });

    await expect(billing.getPlans()).rejects.toBeInstanceOf(StoreUnavailableError);
  });

  test('connects again after a failed connection', async () => {
    client.startConnection.mockResolvedValueOnce(SERVICE_UNAVAILABLE);

    await expect(billing.getPlans()).rejects.toBeInstanceOf(StoreUnavailableError);
    await expect(billing.getPlans()).resolves.toHaveLength(2);
  });
});

describe('purchase', () => {
  beforeEach(() => setFlowResult({ ...OK, purchases: [PAID_PURCHASE] }));

  test('gives the purchase token as the receipt', async () => {
    expect(await billing.purchase('yearly')).toEqual(COMPLETED_RESULT);
  });

  test.each([
    ['yearly', 'yearly-trial'],
    ['monthly', 'monthly-base'],
  ])('of the %s plan buys the offer that getPlans described', async (planId, offerToken) => {
    await billing.purchase(planId);

    expect(client.launchBillingFlow).toHaveBeenCalledWith('wary_pro', offerToken);
  });

  test.each([
    ['cancelled', USER_CANCELED],
    ['pending', { ...OK, purchases: [PENDING_PURCHASE] }],
  ])('reports a %s flow', async (status, flowResult) => {
    setFlowResult(flowResult);

    expect(await billing.purchase('yearly')).toMatchObject({ status });
  });

  test('of an already owned plan gives the existing purchase', async () => {
    client.launchBillingFlow.mockResolvedValue(ITEM_ALREADY_OWNED);
    setOwnedPurchases([PAID_PURCHASE]);

    expect(await billing.purchase('yearly')).toEqual(COMPLETED_RESULT);
  });

  test('does not report a declined payment as an unavailable store', async () => {
    setFlowResult(BILLING_UNAVAILABLE);

    await expect(billing.purchase('yearly')).rejects.not.toBeInstanceOf(StoreUnavailableError);
  });

  test('removes its listener when the sheet cannot be shown', async () => {
    client.launchBillingFlow.mockResolvedValue(SERVICE_UNAVAILABLE);

    await expect(billing.purchase('yearly')).rejects.toBeInstanceOf(StoreUnavailableError);
    expect(events.listenerCount('onPurchasesUpdated')).toBe(0);
  });
});

test('a pending purchase is not active', async () => {
  setOwnedPurchases([PENDING_PURCHASE]);

  expect(await billing.getActivePurchase()).toBeNull();
});

test('a failed query is not read as an account without a subscription', async () => {
  client.queryPurchases.mockResolvedValue({ ...SERVICE_UNAVAILABLE, purchases: [] });

  await expect(billing.getActivePurchase()).rejects.toBeInstanceOf(StoreUnavailableError);
});

test('only paid, unacknowledged purchases are acknowledged', async () => {
  const acknowledgedPurchase = { ...PAID_PURCHASE, purchaseToken: 'earlier', isAcknowledged: true };
  setOwnedPurchases([PENDING_PURCHASE, acknowledgedPurchase, PAID_PURCHASE]);

  await billing.acknowledgePurchases();

  expect(client.acknowledgePurchase.mock.calls).toEqual([['paid']]);
});

test('a purchase completed outside the app notifies the update listener', () => {
  const listener = jest.fn();
  billing.addUpdateListener(listener);

  events.emit('onPurchasesUpdated', { ...OK, purchases: [PAID_PURCHASE] });

  expect(listener).toHaveBeenCalledTimes(1);
});

test("management opens this subscription's page in Play", async () => {
  await billing.openSubscriptionManagement();

  expect(externalApps.openUrl).toHaveBeenCalledWith(
    'https://play.google.com/store/account/subscriptions?sku=wary_pro&package=app.wary.scanner',
  );
});
