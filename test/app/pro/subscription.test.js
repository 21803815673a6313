import { FREE_ENTITLEMENT } from '@wary/core/subscription';

import { StoreUnavailableError } from '../../../services/pro/Billing';
import { createSubscription } from '../../../services/pro/subscription';
import { PRO_ENTITLEMENT, SAMPLE_PURCHASE, expirePro } from '../../support/stand-ins/pro';
import { createPlatformStandIns } from '../../support/testServices';

const MINUTE_MS = 60_000;
const NETWORK_ERROR = new TypeError('Network request failed');

let platform;
let billing;
let verifyReceipt;
let subscription;

beforeEach(() => {
  jest.useFakeTimers();
  platform = createPlatformStandIns();
  billing = platform.billing;
  verifyReceipt = platform.entitlementApi.verifyReceipt;
  subscription = createSubscription(platform);
});

afterEach(() => jest.clearAllTimers());

describe('a purchase', () => {
  test("gives the server's entitlement", async () => {
    expect(await subscription.purchasePlan('yearly')).toBe('subscribed');
    expect(await subscription.getEntitlement()).toMatchObject(PRO_ENTITLEMENT);
  });

  test.each(['cancelled', 'pending'])('that is %s gives no Pro', async (status) => {
    billing.purchase.mockResolvedValue({ status });

    expect(await subscription.purchasePlan('yearly')).toBe(status);
    expect((await subscription.getEntitlement()).isPro).toBe(false);
  });

  test.each([
    ['unavailable', new StoreUnavailableError()],
    ['failed', new Error('Declined')],
  ])('that the store rejects is reported as %s', async (outcome, error) => {
    billing.purchase.mockRejectedValue(error);

    expect(await subscription.purchasePlan('yearly')).toBe(outcome);
  });

  test('that the server refuses is unconfirmed', async () => {
    verifyReceipt.mockResolvedValue(FREE_ENTITLEMENT);

    expect(await subscription.purchasePlan('yearly')).toBe('unconfirmed');
  });

  test('is acknowledged and provisionally Pro while the server is down', async () => {
    verifyReceipt.mockRejectedValue(NETWORK_ERROR);

    await subscription.purchasePlan('yearly');

    expect(billing.acknowledgePurchases).toHaveBeenCalled();
    expect(await subscription.getEntitlement()).toMatchObject({ isPro: true, isProvisional: true });
  });

  test('survives the app being killed at acknowledgement, even when the store then fails', async () => {
    verifyReceipt.mockReturnValueOnce(new Promise(() => {}));
    subscription.purchasePlan('yearly');
    await new Promise((resolve) => billing.acknowledgePurchases.mockImplementation(async () => resolve()));
    billing.getActivePurchase.mockRejectedValue(new StoreUnavailableError());

    const restartedSubscription = createSubscription(platform);
    await restartedSubscription.refreshEntitlement();

    expect(await restartedSubscription.getEntitlement()).toMatchObject(PRO_ENTITLEMENT);
  });

  test('succeeds when its acknowledgement fails', async () => {
    billing.acknowledgePurchases.mockRejectedValue(new StoreUnavailableError());

    expect(await subscription.purchasePlan('yearly')).toBe('subscribed');
  });

  test('succeeds when storage is full', async () => {
    jest.spyOn(platform.keyValueStorage, 'setItem').mockRejectedValue(new Error('ENOSPC'));

    expect(await subscription.purchasePlan('yearly')).toBe('subscribed');
  });

  test('is not overwritten by the late reply to an earlier refresh', async () => {
    billing.setActivePurchase({ ...SAMPLE_PURCHASE, id: 'lapsed' });
    verifyReceipt.mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 5000, FREE_ENTITLEMENT)));

    subscription.refreshEntitlement();
    subscription.purchasePlan('yearly');
    await jest.advanceTimersByTimeAsync(5000);

    expect((await subscription.getEntitlement()).isPro).toBe(true);
  });
});

describe('restoring', () => {
  test("finds the store account's subscription", async () => {
    billing.setActivePurchase(SAMPLE_PURCHASE);

    expect(await subscription.restorePurchases()).toBe('restored');
  });

  test('reports an account without a subscription', async () => {
    expect(await subscription.restorePurchases()).toBe('nothingToRestore');
  });

  test('does not mistake a store failure for an account without a subscription', async () => {
    billing.restore.mockRejectedValue(new Error('System error'));

    expect(await subscription.restorePurchases()).toBe('unavailable');
  });
});

test.each(['{', '{"entitlement":{"isPro":true}}'])('the corrupt cache %s reads as free', async (json) => {
  await platform.keyValueStorage.setItem('wary.subscription.v1', json);

  expect((await subscription.getEntitlement()).isPro).toBe(false);
});

test('a lapsed receipt is not sent again', async () => {
  await subscription.purchasePlan('yearly');
  await expirePro({ billing, subscription });
  verifyReceipt.mockClear();

  await subscription.refreshEntitlement();

  expect(verifyReceipt).not.toHaveBeenCalled();
});

test('a burst of refreshes makes one request', async () => {
  billing.setActivePurchase(SAMPLE_PURCHASE);

  await Promise.all(Array.from({ length: 5 }, () => subscription.refreshEntitlement()));

  expect(verifyReceipt).toHaveBeenCalledTimes(1);
});

describe('while monitoring', () => {
  beforeEach(() => {
    subscription.startMonitoring();
    return jest.advanceTimersByTimeAsync(0);
  });

  test('a free user never contacts the server', async () => {
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

    expect(verifyReceipt).not.toHaveBeenCalled();
  });

  test.each([
    ['resume', () => platform.appLifecycle.emitState('active')],
    ['reconnect', () => platform.network.emitReconnect()],
    ['a store update', () => billing.emitUpdate()],
  ])(
    'a purchase made outside the app is verified and acknowledged on %s',
    async (_description, emitEvent) => {
      billing.setActivePurchase(SAMPLE_PURCHASE);
      billing.acknowledgePurchases.mockClear();

      await emitEvent();

      expect(subscription.store.getState().isPro).toBe(true);
      expect(billing.acknowledgePurchases).toHaveBeenCalled();
    },
  );

  test('a failed verification is repeated until it succeeds', async () => {
    verifyReceipt.mockRejectedValueOnce(NETWORK_ERROR).mockRejectedValueOnce(NETWORK_ERROR);
    await subscription.purchasePlan('yearly');

    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

    expect(subscription.store.getState()).toMatchObject({ isPro: true, isProvisional: false });
    expect(verifyReceipt).toHaveBeenCalledTimes(3);
  });

  describe('at expiresAt', () => {
    beforeEach(async () => {
      await subscription.purchasePlan('yearly');
      platform.clock.setTime(Date.parse(PRO_ENTITLEMENT.expiresAt));
    });

    test('a renewal is picked up', async () => {
      const renewal = { ...PRO_ENTITLEMENT, expiresAt: '2100-01-01T12:00:00.000Z' };
      verifyReceipt.mockResolvedValue(renewal);

      await jest.advanceTimersByTimeAsync(MINUTE_MS);

      expect(subscription.store.getState()).toMatchObject(renewal);
    });

    test.each([
      ['holds when the store reports a renewal', SAMPLE_PURCHASE, true],
      ['ends when the store reports none', null, false],
    ])('Pro, with the server down, %s', async (_description, activePurchase, isPro) => {
      verifyReceipt.mockRejectedValue(NETWORK_ERROR);
      billing.setActivePurchase(activePurchase);

      await jest.advanceTimersByTimeAsync(MINUTE_MS);

      expect(subscription.store.getState().isPro).toBe(isPro);
    });

    test('leaving the app, setting the clock back and restarting does not revive Pro', async () => {
      await platform.appLifecycle.emitState('background');
      platform.clock.advanceTime(-600 * MINUTE_MS);

      expect((await createSubscription(platform).getEntitlement()).isPro).toBe(false);
    });
  });
});
