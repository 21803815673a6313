import { applyStoreReport, applyVerification, applyVerificationFailure } from '@wary/core/subscription';
import pLimit from 'p-limit';

import { StoreUnavailableError } from './Billing';
import { createEntitlementCache } from './entitlementCache';

const CHECK_INTERVAL_MS = 60_000;

/** Keeps the entitlement in step with the phone's store and the server. */
export function createSubscription({
  appLifecycle,
  billing,
  clock,
  entitlementApi,
  keyValueStorage,
  network,
}) {
  const { store, getEntitlement, updateRecord } = createEntitlementCache({ clock, keyValueStorage });
  // One synchronization at a time, so that a late reply never overwrites a newer one.
  const runExclusively = pLimit(1);
  let queuedRefresh = null;
  let hasVerificationFailed = false;

  async function verifyPurchase(purchase, isActiveInStore) {
    const reply = await entitlementApi.verifyReceipt(purchase).catch(() => null);
    await updateRecord((record) =>
      reply
        ? applyVerification(record, reply, isActiveInStore)
        : applyVerificationFailure(record, isActiveInStore),
    );
    hasVerificationFailed = reply === null;
  }

  /** Saves the receipt first and acknowledges it whatever the server does, so that no payment is lost. */
  async function processStoreReport(activePurchase) {
    const { purchase } = await updateRecord((record) => applyStoreReport(record, activePurchase));
    await Promise.all([
      // Every refresh repeats a failed acknowledgement.
      billing.acknowledgePurchases().catch(() => {}),
      purchase && verifyPurchase(purchase, activePurchase !== null),
    ]);
  }

  async function verifySavedPurchase() {
    const { purchase } = await updateRecord();
    if (purchase) await verifyPurchase(purchase, false);
  }

  /** Asks the phone's store, then the server. Never rejects. Calls made while one is queued share it. */
  function refreshEntitlement() {
    queuedRefresh ??= runExclusively(async () => {
      queuedRefresh = null;
      await getEntitlement();
      await billing.getActivePurchase().then(processStoreReport, verifySavedPurchase);
    });
    return queuedRefresh;
  }

  /** Resolves to 'subscribed', 'cancelled', 'pending', 'unconfirmed', 'unavailable' or 'failed'. */
  async function purchasePlan(planId) {
    try {
      const { status, purchase } = await billing.purchase(planId);
      if (status !== 'completed') return status;
      await runExclusively(() => processStoreReport(purchase));
      return store.getState().isPro ? 'subscribed' : 'unconfirmed';
    } catch (error) {
      return error instanceof StoreUnavailableError ? 'unavailable' : 'failed';
    }
  }

  /** Resolves to 'restored', 'nothingToRestore', 'cancelled', 'pending', 'unconfirmed' or 'unavailable'. */
  async function restorePurchases() {
    try {
      const { status, purchase } = await billing.restore();
      if (status !== 'completed') return status;
      await runExclusively(() => processStoreReport(purchase));
      if (store.getState().isPro) return 'restored';
      return purchase ? 'unconfirmed' : 'nothingToRestore';
    } catch {
      return 'unavailable';
    }
  }

  function checkEntitlement() {
    return hasVerificationFailed ? refreshEntitlement() : getEntitlement();
  }

  /** Refreshes now, on resume, on reconnect, on a store update and at expiry. Returns a stop function. */
  function startMonitoring() {
    const timer = setInterval(checkEntitlement, CHECK_INTERVAL_MS);
    const unsubscribeFunctions = [
      // An entitlement that has just expired has usually been renewed.
      store.subscribe(({ isPro }, previous) => previous.isPro && !isPro && refreshEntitlement()),
      // The time is saved on leaving the app, which precedes any change to the phone's clock.
      appLifecycle.addStateListener((state) => (state === 'active' ? refreshEntitlement() : updateRecord())),
      network.addReconnectListener(refreshEntitlement),
      billing.addUpdateListener(refreshEntitlement),
    ];
    refreshEntitlement();

    return function stopMonitoring() {
      clearInterval(timer);
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    };
  }

  return { store, getEntitlement, refreshEntitlement, purchasePlan, restorePurchases, startMonitoring };
}
