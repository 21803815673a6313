import { APPLICATION_ID, FREE_ENTITLEMENT, PLAN_IDS, PLAY_PRODUCT_ID } from '@wary/core/subscription';
import { z } from 'zod';

import { createEntitlement } from './entitlement.js';
import { createAccessTokenSource } from './googleAccessToken.js';
import { assertSuccessfulResponse, createMissingCredentialsError } from './storeErrors.js';

const GOOGLE_PLAY = {
  tokenUrl: 'https://oauth2.googleapis.com/token',
  apiUrl: 'https://androidpublisher.googleapis.com',
};

const TOKENS_PATH = `/androidpublisher/v3/applications/${APPLICATION_ID}/purchases/subscriptionsv2/tokens`;
// A malformed or another app's token, an unknown token, and one that expired more than 60 days ago.
const INVALID_TOKEN_STATUSES = new Set([400, 404, 410]);
const GRACE_PERIOD_STATE = 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD';
const ENTITLED_STATES = new Set([
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_CANCELED',
  GRACE_PERIOD_STATE,
]);

const lineItemSchema = z.object({
  productId: z.string(),
  expiryTime: z.iso.datetime({ offset: true }).transform(Date.parse).default(0),
  autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
  offerDetails: z.object({ basePlanId: z.string() }).optional(),
  offerPhase: z.object({ freeTrial: z.object({}).optional() }).optional(),
});

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  lineItems: z.array(lineItemSchema).default([]),
});

function toEntitlement({ subscriptionState, lineItems }, time) {
  // During a plan change, the old and the new base plan are both listed.
  const [lineItem] = lineItems
    .filter((item) => item.productId === PLAY_PRODUCT_ID && PLAN_IDS.includes(item.offerDetails?.basePlanId))
    .sort((first, second) => second.expiryTime - first.expiryTime);
  if (!lineItem || !ENTITLED_STATES.has(subscriptionState)) return FREE_ENTITLEMENT;

  const isInGracePeriod = subscriptionState === GRACE_PERIOD_STATE;
  return createEntitlement(
    {
      plan: lineItem.offerDetails.basePlanId,
      expiryTime: lineItem.expiryTime,
      inTrial: !isInGracePeriod && lineItem.offerPhase?.freeTrial !== undefined,
      willRenew: !isInGracePeriod && lineItem.autoRenewingPlan?.autoRenewEnabled === true,
    },
    time,
  );
}

async function isInvalidTokenResponse(response) {
  if (!INVALID_TOKEN_STATUSES.has(response.status)) return false;
  const { error } = await response.json();
  // Google also replies 404 when the app is not in Play Console, which says nothing about the token.
  return !error.errors?.some(({ reason }) => reason === 'applicationNotFound');
}

/** Returns `verifyReceipt(purchaseToken, { time, signal })`, which rejects only when the status is unknown. */
export function createGooglePlayVerifier({ settings, googlePlay = GOOGLE_PLAY }) {
  const serviceAccount = settings.GOOGLE_SERVICE_ACCOUNT_KEY;
  const getAccessToken = createAccessTokenSource({ serviceAccount, tokenUrl: googlePlay.tokenUrl });

  return async function verifyReceipt(purchaseToken, { time, signal }) {
    if (!serviceAccount) throw createMissingCredentialsError();

    const url = `${googlePlay.apiUrl}${TOKENS_PATH}/${encodeURIComponent(purchaseToken)}`;
    const headers = { Authorization: `Bearer ${await getAccessToken({ time, signal })}` };
    const response = await fetch(url, { headers, signal });
    if (await isInvalidTokenResponse(response)) return FREE_ENTITLEMENT;
    assertSuccessfulResponse(response);
    return toEntitlement(subscriptionSchema.parse(await response.json()), time);
  };
}
