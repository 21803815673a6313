import { createAppStoreBilling } from '../../../services/pro/appStoreBilling';
import { StoreUnavailableError } from '../../../services/pro/Billing';

const YEARLY_PRODUCT = {
  id: 'app.wary.scanner.pro.yearly',
  displayPrice: '29,99 €',
  isEligibleForIntroOffer: true,
  introductoryOffer: { isFreeTrial: true, period: 'P1W' },
};
const MONTHLY_PRODUCT = { ...YEARLY_PRODUCT, id: 'app.wary.scanner.pro.monthly', displayPrice: '3,99 €' };
const TRANSACTION = {
  id: '7',
  productId: YEARLY_PRODUCT.id,
  purchaseTime: 2000,
  isVerified: true,
  jwsRepresentation: 'header.payload.signature',
};
const PURCHASE = { id: '7', platform: 'ios', receipt: 'header.payload.signature' };

function createRejectingCall(code) {
  return () => Promise.reject(Object.assign(new Error('StoreKit error'), { code }));
}

describe('getPlans', () => {
  test("lists both plans, yearly first, at the store's prices", async () => {
    const billing = createAppStoreBilling({ getProducts: async () => [MONTHLY_PRODUCT, YEARLY_PRODUCT] });

    expect(await billing.getPlans()).toMatchObject([
      { id: 'yearly', price: '29,99 €', trialDuration: { days: 7 } },
      { id: 'monthly', price: '3,99 €', trialDuration: { days: 7 } },
    ]);
  });

  test.each([
    ['the user is not eligible', { isEligibleForIntroOffer: false }],
    ['the user is eligible but there is no offer', { introductoryOffer: undefined }],
    ['the offer is a discount', { introductoryOffer: { isFreeTrial: false, period: 'P1M' } }],
  ])('promises no trial when %s', async (_description, changes) => {
    const billing = createAppStoreBilling({ getProducts: async () => [{ ...YEARLY_PRODUCT, ...changes }] });

    expect(await billing.getPlans()).toMatchObject([{ trialDuration: null }]);
  });

  test('rejects when the store knows neither product', async () => {
    const billing = createAppStoreBilling({ getProducts: async () => [] });

    await expect(billing.getPlans()).rejects.toBeInstanceOf(StoreUnavailableError);
  });
});

describe('purchase', () => {
  test("buys the plan's product and gives the signed transaction as the receipt", async () => {
    const purchaseProduct = jest.fn(async () => ({ status: 'success', transaction: TRANSACTION }));

    const result = await createAppStoreBilling({ purchaseProduct }).purchase('yearly');

    expect(purchaseProduct).toHaveBeenCalledWith('app.wary.scanner.pro.yearly');
    expect(result).toEqual({ status: 'completed', purchase: PURCHASE });
  });

  test.each([
    ['userCancelled', 'cancelled'],
    ['pending', 'pending'],
  ])('reports the result %s as %s', async (storeStatus, status) => {
    const billing = createAppStoreBilling({ purchaseProduct: async () => ({ status: storeStatus }) });

    expect(await billing.purchase('yearly')).toEqual({ status });
  });

  test('rejects a transaction that StoreKit could not verify', async () => {
    const transaction = { ...TRANSACTION, isVerified: false };
    const billing = createAppStoreBilling({
      purchaseProduct: async () => ({ status: 'success', transaction }),
    });

    await expect(billing.purchase('yearly')).rejects.toThrow('no verified transaction');
  });

  test.each(['ERR_NETWORK', 'ERR_PURCHASE_NOT_ALLOWED'])(
    'reports %s as an unavailable store',
    async (code) => {
      const billing = createAppStoreBilling({ purchaseProduct: createRejectingCall(code) });

      await expect(billing.purchase('yearly')).rejects.toBeInstanceOf(StoreUnavailableError);
    },
  );
});

describe('restore', () => {
  test('reads the entitlements after synchronizing', async () => {
    const transactions = [];
    const billing = createAppStoreBilling({
      syncTransactions: async () => transactions.push(TRANSACTION),
      getCurrentEntitlements: async () => transactions,
    });

    expect(await billing.restore()).toEqual({ status: 'completed', purchase: PURCHASE });
  });

  test('is cancelled when the sign-in prompt is dismissed', async () => {
    const billing = createAppStoreBilling({ syncTransactions: createRejectingCall('ERR_USER_CANCELLED') });

    expect(await billing.restore()).toEqual({ status: 'cancelled' });
  });
});

describe('among older, unverified and unrelated transactions', () => {
  const transactions = [
    { ...TRANSACTION, id: '6', purchaseTime: 1000 },
    TRANSACTION,
    { ...TRANSACTION, id: '8', purchaseTime: 3000, isVerified: false },
    { ...TRANSACTION, id: '9', purchaseTime: 4000, productId: 'app.wary.scanner.tip' },
  ];

  test('the active purchase is the latest verified one for Pro', async () => {
    const billing = createAppStoreBilling({ getCurrentEntitlements: async () => transactions });

    expect(await billing.getActivePurchase()).toEqual(PURCHASE);
  });

  test('every verified one for Pro is finished', async () => {
    const storeKit = { getUnfinishedTransactions: async () => transactions, finishTransaction: jest.fn() };

    await createAppStoreBilling(storeKit).acknowledgePurchases();

    expect(storeKit.finishTransaction.mock.calls).toEqual([['6'], ['7']]);
  });
});
