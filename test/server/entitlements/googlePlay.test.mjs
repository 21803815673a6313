import { createPrivateKey } from 'node:crypto';
import { jest } from '@jest/globals';

import { createAccessTokenSource } from '../../../server/entitlements/googleAccessToken.js';
import { FREE_REPLY, requestEntitlement } from './entitlementRequest.mjs';
import { startGooglePlayServer } from './googlePlayServer.mjs';

const PAST_TIME = '2020-01-01T00:00:00Z';
const LINE_ITEM = {
  productId: 'wary_pro',
  expiryTime: '2099-02-03T04:05:06.789123456Z',
  autoRenewingPlan: { autoRenewEnabled: true },
  offerDetails: { basePlanId: 'monthly' },
  offerPhase: { basePrice: {} },
};

const getReply = jest.fn();
const onTokenIssued = jest.fn();
let playServer;

function setSubscription(state, lineItemChanges = [{}]) {
  const lineItems = lineItemChanges.map((changes) => ({ ...LINE_ITEM, ...changes }));
  getReply.mockReturnValue({
    status: 200,
    body: { subscriptionState: `SUBSCRIPTION_STATE_${state}`, lineItems },
  });
}

function setError(status, reason) {
  getReply.mockReturnValue({ status, body: { error: { code: status, errors: [{ reason }] } } });
}

function postToken({ receipt = 'sample.AO-J1Ox_token', keyFile, ...dependencies } = {}) {
  const environment = { GOOGLE_SERVICE_ACCOUNT_KEY: JSON.stringify({ ...playServer.keyFile, ...keyFile }) };
  const { googlePlay } = playServer;
  return requestEntitlement({ platform: 'android', receipt }, { environment, googlePlay, ...dependencies });
}

beforeAll(async () => {
  playServer = await startGooglePlayServer({ getReply, onTokenIssued });
});
beforeEach(() => {
  jest.resetAllMocks();
  setSubscription('ACTIVE');
});
afterAll(() => playServer.close());

test('an active subscription gives Pro until its expiry', async () => {
  expect(await postToken()).toMatchObject({
    status: 200,
    body: {
      isPro: true,
      plan: 'monthly',
      expiresAt: '2099-02-03T04:05:06.789Z',
      inTrial: false,
      willRenew: true,
    },
  });
});

test('a free trial is reported as a trial', async () => {
  setSubscription('ACTIVE', [{ offerPhase: { freeTrial: {} } }]);

  expect((await postToken()).body).toMatchObject({ isPro: true, inTrial: true });
});

test('the grace period after a trial gives Pro and is not a trial', async () => {
  setSubscription('IN_GRACE_PERIOD', [{ offerPhase: { freeTrial: {} } }]);

  expect((await postToken()).body).toMatchObject({ isPro: true, inTrial: false });
});

test('a cancelled but paid up subscription gives Pro without renewal', async () => {
  setSubscription('CANCELED', [{ autoRenewingPlan: {} }]);

  expect((await postToken()).body).toMatchObject({ isPro: true, willRenew: false });
});

test('a deferred plan change gives the plan that is paid for', async () => {
  setSubscription('ACTIVE', [{ offerDetails: { basePlanId: 'yearly' }, expiryTime: undefined }, {}]);

  expect((await postToken()).body).toMatchObject({ isPro: true, plan: 'monthly' });
});

test.each(['PENDING', 'ON_HOLD', 'PAUSED', 'EXPIRED'])('state %s gives no Pro', async (state) => {
  setSubscription(state);

  expect(await postToken()).toMatchObject(FREE_REPLY);
});

test.each([
  ['past its expiry', { expiryTime: PAST_TIME }],
  ['for another product', { productId: 'wary_tip' }],
  ['for an unknown base plan', { offerDetails: { basePlanId: 'weekly' } }],
])('a line item %s gives no Pro', async (_description, changes) => {
  setSubscription('CANCELED', [changes]);

  expect(await postToken()).toMatchObject(FREE_REPLY);
});

test.each([
  [400, 'purchaseTokenDoesNotMatchPackageName'],
  [404, 'purchaseTokenNotFound'],
  [410, 'subscriptionPurchaseNoLongerAvailable'],
])('a token that Google refuses with %i %s gives no Pro', async (status, reason) => {
  setError(status, reason);

  expect(await postToken()).toMatchObject(FREE_REPLY);
});

test('a token with URL syntax reaches Google as one path segment', async () => {
  await postToken({ receipt: 'a/../b?c#d%2F' });

  expect(getReply).toHaveBeenCalledWith('a/../b?c#d%2F');
});

test('the access token is reused until it is about to expire', async () => {
  const { client_email: email, private_key: pem } = playServer.keyFile;
  const getAccessToken = createAccessTokenSource({
    serviceAccount: { email, privateKey: createPrivateKey(pem) },
    tokenUrl: playServer.googlePlay.tokenUrl,
  });

  for (const minuteCount of [0, 30, 59.5]) await getAccessToken({ time: minuteCount * 60_000 });

  expect(onTokenIssued).toHaveBeenCalledTimes(2);
});

describe('the reply is a 503 when', () => {
  test.each([
    [500, 'backendError', 'store_unavailable'],
    [429, 'rateLimitExceeded', 'store_unavailable'],
    [404, 'applicationNotFound', 'store_unavailable'],
    [403, 'permissionDenied', 'store_credentials_rejected'],
  ])('Google replies %i %s', async (status, reason, error) => {
    setError(status, reason);

    expect(await postToken()).toEqual({ status: 503, body: { error } });
  });

  test.each([200, 404])("a %i reply is not in Google's format", async (status) => {
    getReply.mockReturnValue({ status, body: {} });

    expect(await postToken()).toEqual({ status: 503, body: { error: 'store_unavailable' } });
  });

  test('Google rejects the service account', async () => {
    const reply = await postToken({ keyFile: { client_email: 'deleted@sample-project.example' } });

    expect(reply).toEqual({ status: 503, body: { error: 'store_credentials_rejected' } });
  });

  test('no service account is set', async () => {
    const reply = await postToken({ environment: {} });

    expect(reply).toEqual({ status: 503, body: { error: 'store_credentials_missing' } });
  });

  test('Google does not reply within the timeout', async () => {
    getReply.mockReturnValue(new Promise(() => {}));

    expect(await postToken({ storeTimeoutMs: 50 })).toEqual({
      status: 503,
      body: { error: 'store_unavailable' },
    });
  });
});
