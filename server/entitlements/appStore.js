import { AutoRenewStatus, OfferDiscountType, Status } from '@apple/app-store-server-library';
import { APPLICATION_ID, FREE_ENTITLEMENT, findAppStorePlanId } from '@wary/core/subscription';
import { SignJWT } from 'jose';

import { createAppleSignatureVerifier } from './appleSignatures.js';
import { createEntitlement } from './entitlement.js';
import { assertSuccessfulResponse, createMissingCredentialsError } from './storeErrors.js';

const REQUIRED_SETTINGS = ['APPLE_APP_ID', 'APPLE_ISSUER_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'];

const APP_STORE = {
  // SHA-256 of "Apple Root CA - G3".
  rootFingerprint:
    '63:34:3A:BF:B8:9A:6A:03:EB:B5:7E:9B:3F:5F:A7:BE:7C:4F:5C:75:6F:30:17:B3:A8:C4:88:C3:65:3E:91:79',
  apiUrls: {
    Production: 'https://api.storekit.apple.com',
    Sandbox: 'https://api.storekit-sandbox.apple.com',
  },
};

function toEntitlement({ status, transaction, renewalInfo }, time) {
  const plan = findAppStorePlanId(transaction.productId);
  const isInGracePeriod = status === Status.BILLING_GRACE_PERIOD;
  const isInGoodStanding = status === Status.ACTIVE || isInGracePeriod;
  if (!plan || !isInGoodStanding || transaction.revocationDate || transaction.isUpgraded) {
    return FREE_ENTITLEMENT;
  }
  return createEntitlement(
    {
      plan,
      expiryTime: isInGracePeriod ? renewalInfo.gracePeriodExpiresDate : transaction.expiresDate,
      inTrial: !isInGracePeriod && transaction.offerDiscountType === OfferDiscountType.FREE_TRIAL,
      willRenew: !isInGracePeriod && renewalInfo.autoRenewStatus === AutoRenewStatus.ON,
    },
    time,
  );
}

/** Returns `verifyReceipt(signedTransaction, { time, signal })`, which rejects only when the status is unknown. */
export function createAppStoreVerifier({ settings, appStore = APP_STORE }) {
  const { verifyTransaction, verifyRenewalInfo } = createAppleSignatureVerifier({
    rootFingerprint: appStore.rootFingerprint,
    appId: settings.APPLE_APP_ID,
  });

  function createBearerToken() {
    return new SignJWT({ bid: APPLICATION_ID })
      .setProtectedHeader({ alg: 'ES256', kid: settings.APPLE_KEY_ID, typ: 'JWT' })
      .setIssuer(settings.APPLE_ISSUER_ID)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(settings.APPLE_PRIVATE_KEY);
  }

  // The library's API client has no option for a timeout or a base URL.
  async function fetchSubscription({ environment, originalTransactionId }, signal) {
    const url = `${appStore.apiUrls[environment]}/inApps/v1/subscriptions/${originalTransactionId}`;
    const headers = { Authorization: `Bearer ${await createBearerToken()}` };
    const response = await fetch(url, { headers, signal });
    // Apple signed this transaction, so even a 404 does not show that the user has not paid.
    assertSuccessfulResponse(response);

    const { data: groups } = await response.json();
    const item = groups
      .flatMap((group) => group.lastTransactions)
      .find((candidate) => candidate.originalTransactionId === originalTransactionId);
    if (!item) throw new Error('App Store Server API reply lacks the requested subscription');
    return {
      status: item.status,
      transaction: await verifyTransaction(item.signedTransactionInfo),
      renewalInfo: await verifyRenewalInfo(item.signedRenewalInfo),
    };
  }

  return async function verifyReceipt(signedTransaction, { time, signal }) {
    if (REQUIRED_SETTINGS.some((name) => !settings[name])) throw createMissingCredentialsError();

    const transaction = await verifyTransaction(signedTransaction).catch(() => null);
    if (!transaction || !findAppStorePlanId(transaction.productId)) return FREE_ENTITLEMENT;
    // A signed transaction is a snapshot: it still verifies after a refund or a renewal.
    return toEntitlement(await fetchSubscription(transaction, signal), time);
  };
}
