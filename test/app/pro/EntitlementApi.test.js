import { HttpResponse, http } from 'msw';

import { createEntitlementApi } from '../../../services/api/EntitlementApi';
import { TEST_API_URL, setUpMswServer } from '../../support/mswServer';
import { SAMPLE_PURCHASE, activatePro } from '../../support/stand-ins/pro';
import { createTestServices } from '../../support/testServices';

const TRIAL = { isPro: true, plan: 'monthly', expiresAt: '2027-01-15T12:00:00Z', inTrial: true };

const server = setUpMswServer();
const entitlementApi = createEntitlementApi(TEST_API_URL);

function setHandler(handleRequest) {
  server.use(http.post(`${TEST_API_URL}/v1/entitlement`, handleRequest));
}

afterEach(() => jest.useRealTimers());

test('only the platform and the receipt are sent', async () => {
  let requestBody;
  setHandler(async ({ request }) => {
    requestBody = await request.json();
    return HttpResponse.json(TRIAL);
  });

  await entitlementApi.verifyReceipt(SAMPLE_PURCHASE);

  expect(requestBody).toEqual({ platform: 'ios', receipt: 'sample-receipt' });
});

describe('a cached entitlement', () => {
  let subscription;

  beforeEach(async () => {
    ({ subscription } = createTestServices({ entitlementApi }));
    setHandler(() => HttpResponse.json(TRIAL));
    await activatePro({ subscription });
  });

  test.each([
    ['a 404', () => HttpResponse.json({ error: 'route_not_found' }, { status: 404 })],
    ['a 500', () => HttpResponse.json({ error: 'internal_error' }, { status: 500 })],
    ['a 503', () => HttpResponse.json({ error: 'store_unavailable' }, { status: 503 })],
    ['a network error', () => HttpResponse.error()],
    ['a captive portal page', () => HttpResponse.html('<h1>Sign in to Wi-Fi</h1>')],
    ['a Pro reply without an expiry', () => HttpResponse.json({ ...TRIAL, expiresAt: null })],
    ['a reply with an unknown plan', () => HttpResponse.json({ ...TRIAL, plan: 'lifetime' })],
  ])('holds after %s', async (_description, handleRequest) => {
    setHandler(handleRequest);

    await subscription.refreshEntitlement();

    expect(await subscription.getEntitlement()).toMatchObject(TRIAL);
  });

  test('holds after a timeout of 10 seconds', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    setHandler(() => {
      jest.advanceTimersByTime(10_000);
      return new Promise(() => {});
    });

    await subscription.refreshEntitlement();

    expect(await subscription.getEntitlement()).toMatchObject(TRIAL);
  });

  test('ends when the server replies that it is not Pro', async () => {
    setHandler(() => HttpResponse.json({ isPro: false, plan: null, expiresAt: null, inTrial: false }));

    await subscription.refreshEntitlement();

    expect((await subscription.getEntitlement()).isPro).toBe(false);
  });
});
