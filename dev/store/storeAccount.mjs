import { randomInt } from 'node:crypto';
import { AutoRenewStatus, Environment, OfferDiscountType, Status } from '@apple/app-store-server-library';
import { APPLICATION_ID, getAppStoreProductId } from '@wary/core/subscription';

import { getDateInDays } from '../pki/index.mjs';

const TRIAL_DAY_COUNT = 7;
const GRACE_DAY_COUNT = 16;

export const PRODUCTS = [
  { id: getAppStoreProductId('monthly'), displayPrice: '$3.99', dayCount: 30 },
  { id: getAppStoreProductId('yearly'), displayPrice: '$29.99', dayCount: 365 },
];

export function createAccount() {
  return { subscription: null, pendingProductId: null, unfinishedTransactions: [] };
}

export function hasActiveSubscription({ subscription }) {
  return [Status.ACTIVE, Status.BILLING_GRACE_PERIOD].includes(subscription?.status);
}

/** Starts a billing period of `productId` now: a first purchase, a renewal or a plan change. */
export function startPeriod(account, productId, isTrial) {
  const transactionId = String(randomInt(2 ** 47));
  const { dayCount } = PRODUCTS.find(({ id }) => id === productId);
  const transaction = {
    transactionId,
    originalTransactionId: account.subscription?.transaction.originalTransactionId ?? transactionId,
    bundleId: APPLICATION_ID,
    environment: Environment.SANDBOX,
    productId,
    purchaseDate: Date.now(),
    expiresDate: getDateInDays(isTrial ? TRIAL_DAY_COUNT : dayCount).getTime(),
    offerDiscountType: isTrial ? OfferDiscountType.FREE_TRIAL : undefined,
  };
  const renewalInfo = { autoRenewStatus: AutoRenewStatus.ON };
  account.subscription = { status: Status.ACTIVE, transaction, renewalInfo };
  account.pendingProductId = null;
  account.unfinishedTransactions.push(transaction);
}

/** What can happen to an active subscription outside the app, by name. */
export const SUBSCRIPTION_EVENTS = new Map([
  ['renew', (account) => startPeriod(account, account.subscription.transaction.productId, false)],
  ['cancel', ({ subscription }) => (subscription.renewalInfo.autoRenewStatus = AutoRenewStatus.OFF)],
  ['grace', enterGracePeriod],
  ['lapse', expireSubscription],
  ['refund', refundSubscription],
]);

function enterGracePeriod({ subscription }) {
  subscription.status = Status.BILLING_GRACE_PERIOD;
  subscription.transaction.expiresDate = Date.now();
  subscription.renewalInfo.gracePeriodExpiresDate = getDateInDays(GRACE_DAY_COUNT).getTime();
}

function expireSubscription({ subscription }) {
  subscription.status = Status.EXPIRED;
  subscription.transaction.expiresDate = Date.now();
}

function refundSubscription({ subscription }) {
  subscription.status = Status.REVOKED;
  subscription.transaction.revocationDate = Date.now();
}
