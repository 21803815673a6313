import { Status } from '@apple/app-store-server-library';
import { jest } from '@jest/globals';

import { getDateInDays } from '../../../dev/pki/index.mjs';
import { createAppleSigner } from '../../../dev/store/appleSigner.mjs';
import { startAppStoreServer } from '../../../dev/store/appStoreServer.mjs';
import { FREE_REPLY, requestEntitlement } from './entitlementRequest.mjs';

const YESTERDAY = getDateInDays(-1).getTime();
const NEXT_WEEK = getDateInDays(7).getTime();
const NEXT_YEAR = getDateInDays(365).getTime();
const TRANSACTION = {
  transactionId: '2000000002',
  originalTransactionId: '2000000001',
  bundleId: 'app.wary.scanner',
  productId: 'app.wary.scanner.pro.yearly',
  environment: 'Production',
  expiresDate: NEXT_YEAR,
};

const findSubscription = jest.fn();
let signer;
let appStoreServer;

function setSubscription({ status = Status.ACTIVE, transaction, renewalInfo } = {}) {
  findSubscription.mockReset().mockReturnValue({
    status,
    transaction: { ...TRANSACTION, ...transaction },
    renewalInfo: { autoRenewStatus: 1, ...renewalInfo },
  });
}

function postReceipt(receipt, { environment, appStore, ...dependencies } = {}) {
  return requestEntitlement(
    { platform: 'ios', receipt },
    {
      environment: { ...appStoreServer.environment, ...environment },
      appStore: { ...appStoreServer.appStore, ...appStore },
      ...dependencies,
    },
  );
}

async function postTransaction(changes, dependencies) {
  return postReceipt(await signer.signPayload({ ...TRANSACTION, ...changes }), dependencies);
}

function encodeSegment(value) {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

beforeAll(async () => {
  signer = await createAppleSigner();
  appStoreServer = await startAppStoreServer({ signer, findSubscription });
});
beforeEach(() => setSubscription());
afterAll(() => appStoreServer.close());

describe('a genuine transaction', () => {
  test('of an active subscription gives Pro until its expiry', async () => {
    expect(await postTransaction()).toEqual({
      status: 200,
      body: {
        isPro: true,
        plan: 'yearly',
        expiresAt: new Date(NEXT_YEAR).toISOString(),
        inTrial: false,
        willRenew: true,
        verifiedAt: expect.stringMatching(/^\d{4}-.+Z$/),
      },
    });
  });

  test('in its free trial is reported as a trial', async () => {
    setSubscription({ transaction: { offerDiscountType: 'FREE_TRIAL' } });

    expect((await postTransaction()).body).toMatchObject({ isPro: true, inTrial: true });
  });

  test('that is cancelled but paid up gives Pro without renewal', async () => {
    setSubscription({ renewalInfo: { autoRenewStatus: 0 } });

    expect((await postTransaction()).body).toMatchObject({ isPro: true, willRenew: false });
  });

  test('in the grace period after a trial gives Pro until the grace period ends', async () => {
    setSubscription({
      status: Status.BILLING_GRACE_PERIOD,
      transaction: { expiresDate: YESTERDAY, offerDiscountType: 'FREE_TRIAL' },
      renewalInfo: { gracePeriodExpiresDate: NEXT_WEEK },
    });

    const { body } = await postTransaction();

    expect(body).toMatchObject({ isPro: true, inTrial: false, expiresAt: new Date(NEXT_WEEK).toISOString() });
  });

  test('from before a renewal and a plan change gives the current plan', async () => {
    setSubscription({ transaction: { productId: 'app.wary.scanner.pro.monthly' } });

    const { body } = await postTransaction({ expiresDate: YESTERDAY });

    expect(body).toMatchObject({ isPro: true, plan: 'monthly' });
  });

  test('from App Review is looked up in the Sandbox', async () => {
    setSubscription({ transaction: { environment: 'Sandbox' } });

    expect((await postTransaction({ environment: 'Sandbox' })).body.isPro).toBe(true);
  });

  test.each([
    ['expired', { status: Status.EXPIRED }],
    ['in billing retry', { status: Status.BILLING_RETRY }],
    ['revoked', { status: Status.REVOKED }],
    ['active but refunded', { transaction: { revocationDate: YESTERDAY } }],
    ['active but past its expiry', { transaction: { expiresDate: YESTERDAY } }],
    ['replaced by an upgrade', { transaction: { isUpgraded: true } }],
  ])('gives no Pro when Apple now reports it as %s', async (_description, subscription) => {
    setSubscription(subscription);

    expect(await postTransaction()).toMatchObject(FREE_REPLY);
  });
});

describe('while the subscription that it names is active, no Pro is given for', () => {
  test.each([
    ["another app's transaction", { bundleId: 'com.example.other' }],
    ['another product', { productId: 'app.wary.scanner.tip' }],
    ['an Xcode transaction', { environment: 'Xcode' }],
    ['a LocalTesting transaction', { environment: 'LocalTesting' }],
  ])('%s', async (_description, changes) => {
    expect(await postTransaction(changes)).toMatchObject(FREE_REPLY);
  });

  test('a chain with another root', async () => {
    const otherSigner = await createAppleSigner();

    expect(await postReceipt(await otherSigner.signPayload(TRANSACTION))).toMatchObject(FREE_REPLY);
  });

  test.each([
    ['an intermediate that the pinned root did not issue', 2],
    ['a leaf that the genuine intermediate did not issue', 1],
    ["a signature that is not the genuine leaf's", 0],
  ])('%s', async (_description, firstGenuineIndex) => {
    const otherSigner = await createAppleSigner();
    const x5c = [...otherSigner.x5c.slice(0, firstGenuineIndex), ...signer.x5c.slice(firstGenuineIndex)];

    expect(await postReceipt(await otherSigner.signPayload(TRANSACTION, { x5c }))).toMatchObject(FREE_REPLY);
  });

  test.each([
    ["a leaf without Apple's marker", { leafOptions: { extensionOids: [] } }],
    ["an intermediate without Apple's marker", { intermediateOptions: { extensionOids: [] } }],
    ['an intermediate that is not an authority', { intermediateOptions: { isAuthority: false } }],
    ['a leaf that had expired at signing', { leafOptions: { notAfter: new Date(YESTERDAY) } }],
  ])('%s', async (_description, chainOptions) => {
    const { rootFingerprint, signPayload } = await createAppleSigner(chainOptions);

    const reply = await postReceipt(await signPayload(TRANSACTION), { appStore: { rootFingerprint } });

    expect(reply).toMatchObject(FREE_REPLY);
  });

  test('an edited payload', async () => {
    const signedTransaction = await signer.signPayload({ ...TRANSACTION, originalTransactionId: '1' });
    const [header, , signature] = signedTransaction.split('.');

    expect(await postReceipt(`${header}.${encodeSegment(TRANSACTION)}.${signature}`)).toMatchObject(
      FREE_REPLY,
    );
  });

  test('an unsigned payload', async () => {
    const header = encodeSegment({ alg: 'none', x5c: signer.x5c });

    expect(await postReceipt(`${header}.${encodeSegment(TRANSACTION)}.`)).toMatchObject(FREE_REPLY);
  });

  test('a signature without a chain', async () => {
    expect(await postReceipt(await signer.signPayload(TRANSACTION, { x5c: [] }))).toMatchObject(FREE_REPLY);
  });

  test('a bare transaction id', async () => {
    expect(await postReceipt(TRANSACTION.originalTransactionId)).toMatchObject(FREE_REPLY);
  });
});

describe('the reply is a 503 when', () => {
  const OUTAGE_REPLY = { status: 503, body: { error: 'store_unavailable' } };

  test('Apple replies 500', async () => {
    findSubscription.mockRejectedValue(new Error('Outage'));

    expect(await postTransaction()).toEqual(OUTAGE_REPLY);
  });

  test('Apple does not know the transaction yet', async () => {
    findSubscription.mockReturnValue(undefined);

    expect(await postTransaction()).toEqual(OUTAGE_REPLY);
  });

  test('Apple does not reply within the timeout', async () => {
    findSubscription.mockReturnValue(new Promise(() => {}));

    expect(await postTransaction({}, { storeTimeoutMs: 50 })).toEqual(OUTAGE_REPLY);
  });

  test('the status is signed by another chain', async () => {
    const { rootFingerprint, signPayload } = await createAppleSigner();

    const reply = await postReceipt(await signPayload(TRANSACTION), { appStore: { rootFingerprint } });

    expect(reply).toEqual(OUTAGE_REPLY);
  });

  test('Apple rejects the key', async () => {
    const reply = await postTransaction({}, { environment: { APPLE_KEY_ID: 'REVOKEDKEY' } });

    expect(reply).toEqual({ status: 503, body: { error: 'store_credentials_rejected' } });
  });

  test.each(['APPLE_APP_ID', 'APPLE_ISSUER_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'])(
    '%s is not set',
    async (name) => {
      const reply = await postTransaction({}, { environment: { [name]: '' } });

      expect(reply).toEqual({ status: 503, body: { error: 'store_credentials_missing' } });
    },
  );
});

test('a private key on one line, with escaped line breaks, is accepted', async () => {
  const APPLE_PRIVATE_KEY = appStoreServer.environment.APPLE_PRIVATE_KEY.replaceAll('\n', '\\n');

  expect((await postTransaction({}, { environment: { APPLE_PRIVATE_KEY } })).body.isPro).toBe(true);
});
