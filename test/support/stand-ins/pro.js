import { FREE_ENTITLEMENT } from '@wary/core/subscription';

export const PRO_ENTITLEMENT = {
  isPro: true,
  plan: 'yearly',
  expiresAt: '2099-01-01T12:00:00.000Z',
  inTrial: false,
  willRenew: true,
};

export const SAMPLE_PURCHASE = { id: '1001', platform: 'ios', receipt: 'sample-receipt' };

const SAMPLE_PLANS = [
  { id: 'yearly', price: '$29.99', trialDuration: { days: 7 } },
  { id: 'monthly', price: '$3.99', trialDuration: { days: 7 } },
];

/** A store account without a subscription, and a server that reports Pro while the account has one. */
export function createProStandIns() {
  const updateListeners = new Set();
  let activePurchase = null;

  const billing = {
    getPlans: jest.fn(async () => SAMPLE_PLANS),
    purchase: jest.fn(async () => {
      activePurchase = SAMPLE_PURCHASE;
      return { status: 'completed', purchase: activePurchase };
    }),
    restore: jest.fn(async () => ({ status: 'completed', purchase: activePurchase })),
    getActivePurchase: jest.fn(async () => activePurchase),
    acknowledgePurchases: jest.fn(async () => {}),
    openSubscriptionManagement: jest.fn(async () => {}),
    addUpdateListener(listener) {
      updateListeners.add(listener);
      return () => updateListeners.delete(listener);
    },
    setActivePurchase: (purchase) => (activePurchase = purchase),
    emitUpdate: () => Promise.all([...updateListeners].map((listener) => listener())),
  };
  const verifyReceipt = jest.fn(async () => (activePurchase ? PRO_ENTITLEMENT : FREE_ENTITLEMENT));

  return { billing, entitlementApi: { verifyReceipt } };
}

export async function activatePro({ subscription }) {
  await subscription.purchasePlan('yearly');
}

export async function expirePro({ billing, subscription }) {
  billing.setActivePurchase(null);
  await subscription.refreshEntitlement();
}
