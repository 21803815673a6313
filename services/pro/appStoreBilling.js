import { PLAN_IDS, findAppStorePlanId, getAppStoreProductId } from '@wary/core/subscription';

import { StoreUnavailableError } from './Billing';
import { parseTrialDuration } from './trialDuration';

const UNAVAILABLE_CODES = new Set(['ERR_NETWORK', 'ERR_PURCHASE_NOT_ALLOWED', 'ERR_PRODUCT_UNAVAILABLE']);

function toPlan({ id, displayPrice, introductoryOffer: offer, isEligibleForIntroOffer }) {
  // Eligibility belongs to the subscription group, and can be true for a product that has no offer.
  const hasTrial = isEligibleForIntroOffer && offer?.isFreeTrial;
  return {
    id: findAppStorePlanId(id),
    price: displayPrice,
    trialDuration: hasTrial ? parseTrialDuration(offer.period) : null,
  };
}

function isVerifiedProTransaction({ isVerified, productId }) {
  return isVerified && findAppStorePlanId(productId) !== null;
}

function toPurchase(transaction) {
  return { id: transaction.id, platform: 'ios', receipt: transaction.jwsRepresentation };
}

/** Runs a StoreKit call that shows a system sheet. StoreKit throws when its sign-in prompt is dismissed. */
async function runStorePrompt(showPrompt) {
  try {
    return await showPrompt();
  } catch (error) {
    if (error.code === 'ERR_USER_CANCELLED') return { status: 'cancelled' };
    if (UNAVAILABLE_CODES.has(error.code)) throw new StoreUnavailableError(`StoreKit: ${error.code}`);
    throw error;
  }
}

/** Billing over StoreKit 2. `storeKit` is the iOS side of modules/wary-billing. */
export function createAppStoreBilling(storeKit) {
  async function getPlans() {
    const plans = (await storeKit.getProducts(PLAN_IDS.map(getAppStoreProductId))).map(toPlan);
    if (plans.length === 0) throw new StoreUnavailableError('StoreKit returned no products');
    return plans.sort((first, second) => PLAN_IDS.indexOf(first.id) - PLAN_IDS.indexOf(second.id));
  }

  async function getActivePurchase() {
    const [latestTransaction] = (await storeKit.getCurrentEntitlements())
      .filter(isVerifiedProTransaction)
      .sort((first, second) => second.purchaseTime - first.purchaseTime);
    return latestTransaction ? toPurchase(latestTransaction) : null;
  }

  async function purchasePlan(planId) {
    const { status, transaction } = await storeKit.purchaseProduct(getAppStoreProductId(planId));
    if (status === 'userCancelled') return { status: 'cancelled' };
    if (status === 'pending') return { status: 'pending' };
    if (!transaction?.isVerified) throw new Error(`StoreKit result "${status}" has no verified transaction`);
    return { status: 'completed', purchase: toPurchase(transaction) };
  }

  async function restorePurchase() {
    await storeKit.syncTransactions();
    return { status: 'completed', purchase: await getActivePurchase() };
  }

  async function acknowledgePurchases() {
    const transactions = (await storeKit.getUnfinishedTransactions()).filter(isVerifiedProTransaction);
    await Promise.all(transactions.map(({ id }) => storeKit.finishTransaction(id)));
  }

  function addUpdateListener(listener) {
    const subscription = storeKit.addListener('onTransactionUpdated', () => listener());
    return () => subscription.remove();
  }

  return {
    getPlans,
    purchase: (planId) => runStorePrompt(() => purchasePlan(planId)),
    restore: () => runStorePrompt(restorePurchase),
    getActivePurchase,
    acknowledgePurchases,
    addUpdateListener,
    openSubscriptionManagement: () => storeKit.showManageSubscriptions(),
  };
}
