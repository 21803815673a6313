import { APPLICATION_ID, PLAN_IDS, PLAY_PRODUCT_ID } from '@wary/core/subscription';
import pLimit from 'p-limit';

import { StoreUnavailableError } from './Billing';
import { parseTrialDuration } from './trialDuration';

const MANAGEMENT_URL = `https://play.google.com/store/account/subscriptions?sku=${PLAY_PRODUCT_ID}&package=${APPLICATION_ID}`;

// The values of BillingClient.BillingResponseCode and Purchase.PurchaseState.
const ResponseCode = {
  FEATURE_NOT_SUPPORTED: -2,
  SERVICE_DISCONNECTED: -1,
  OK: 0,
  USER_CANCELED: 1,
  SERVICE_UNAVAILABLE: 2,
  ITEM_UNAVAILABLE: 4,
  ITEM_ALREADY_OWNED: 7,
  NETWORK_ERROR: 12,
};
const PurchaseState = { PURCHASED: 1, PENDING: 2 };

// BILLING_UNAVAILABLE is not among them, because Play also reports a declined payment with it.
const UNAVAILABLE_CODES = new Set([
  ResponseCode.FEATURE_NOT_SUPPORTED,
  ResponseCode.SERVICE_DISCONNECTED,
  ResponseCode.SERVICE_UNAVAILABLE,
  ResponseCode.ITEM_UNAVAILABLE,
  ResponseCode.NETWORK_ERROR,
]);

function assertSuccess({ responseCode }) {
  if (responseCode === ResponseCode.OK) return;
  const message = `Play Billing response code ${responseCode}`;
  throw UNAVAILABLE_CODES.has(responseCode) ? new StoreUnavailableError(message) : new Error(message);
}

function isTrialOffer({ pricingPhases }) {
  return pricingPhases.length === 2 && pricingPhases[0].priceAmountMicros === 0;
}

/** The free trial of `planId`, which Play lists only for eligible users, or else the base plan itself. */
function findOffer(offers, planId) {
  const planOffers = offers.filter(({ basePlanId }) => basePlanId === planId);
  return planOffers.find(isTrialOffer) ?? planOffers.find(({ pricingPhases }) => pricingPhases.length === 1);
}

function toPlan(offer) {
  return {
    id: offer.basePlanId,
    price: offer.pricingPhases.at(-1).formattedPrice,
    trialDuration: isTrialOffer(offer) ? parseTrialDuration(offer.pricingPhases[0].billingPeriod) : null,
  };
}

function filterProPurchases(purchases, state) {
  return purchases.filter(
    ({ productIds, purchaseState }) => productIds.includes(PLAY_PRODUCT_ID) && purchaseState === state,
  );
}

function toStoreResult(purchases) {
  const [paidPurchase] = filterProPurchases(purchases, PurchaseState.PURCHASED);
  if (paidPurchase) {
    const { purchaseToken } = paidPurchase;
    return {
      status: 'completed',
      purchase: { id: purchaseToken, platform: 'android', receipt: purchaseToken },
    };
  }
  const isPending = filterProPurchases(purchases, PurchaseState.PENDING).length > 0;
  return { status: isPending ? 'pending' : 'completed', purchase: null };
}

/** Billing over Google Play. `billingClient` is the Android side of modules/wary-billing. */
export function createPlayBilling(billingClient, externalApps) {
  // Play rejects startConnection while another connection attempt is running.
  const runExclusively = pLimit(1);

  async function callPlay(sendRequest) {
    assertSuccess(await runExclusively(() => billingClient.startConnection()));
    const reply = await sendRequest();
    assertSuccess(reply);
    return reply;
  }

  async function queryOffers() {
    return (await callPlay(() => billingClient.queryOffers(PLAY_PRODUCT_ID))).offers;
  }

  async function queryPurchases() {
    return (await callPlay(() => billingClient.queryPurchases())).purchases;
  }

  async function getPlans() {
    const offers = await queryOffers();
    const planOffers = PLAN_IDS.map((planId) => findOffer(offers, planId)).filter(Boolean);
    if (planOffers.length === 0) throw new StoreUnavailableError('Play Billing returned no offers');
    return planOffers.map(toPlan);
  }

  /** A successful launch only means that the sheet is shown; its result arrives as an event. */
  async function runBillingFlow(offerToken) {
    let subscription;
    const nextUpdate = new Promise((resolve) => {
      subscription = billingClient.addListener('onPurchasesUpdated', resolve);
    });
    try {
      const launchResult = await billingClient.launchBillingFlow(PLAY_PRODUCT_ID, offerToken);
      return launchResult.responseCode === ResponseCode.OK ? await nextUpdate : launchResult;
    } finally {
      subscription.remove();
    }
  }

  // Both plans belong to one subscription, so Play treats a subscriber's purchase as a plan change.
  async function purchasePlan(planId) {
    const offer = findOffer(await queryOffers(), planId);
    if (!offer) throw new StoreUnavailableError(`Play Billing has no offer for plan "${planId}"`);

    const result = await runBillingFlow(offer.offerToken);
    if (result.responseCode === ResponseCode.USER_CANCELED) return { status: 'cancelled' };
    if (result.responseCode === ResponseCode.ITEM_ALREADY_OWNED) return restorePurchase();
    assertSuccess(result);
    return result.purchases.length > 0 ? toStoreResult(result.purchases) : restorePurchase();
  }

  async function restorePurchase() {
    return toStoreResult(await queryPurchases());
  }

  /** Google refunds a purchase that is not acknowledged within three days. */
  async function acknowledgePurchases() {
    const paidPurchases = filterProPurchases(await queryPurchases(), PurchaseState.PURCHASED);
    for (const { isAcknowledged, purchaseToken } of paidPurchases) {
      if (!isAcknowledged) await callPlay(() => billingClient.acknowledgePurchase(purchaseToken));
    }
  }

  function addUpdateListener(listener) {
    const subscription = billingClient.addListener('onPurchasesUpdated', () => listener());
    return () => subscription.remove();
  }

  return {
    getPlans,
    purchase: purchasePlan,
    restore: restorePurchase,
    getActivePurchase: async () => (await restorePurchase()).purchase,
    acknowledgePurchases,
    addUpdateListener,
    openSubscriptionManagement: () => externalApps.openUrl(MANAGEMENT_URL),
  };
}
