import { createPaywallGate } from '../../../services/pro/paywallGate';
import { QuotaExceededError } from '../../../services/pro/quota';
import { activatePro } from '../../support/stand-ins/pro';
import { createTestServices } from '../../support/testServices';

let services;
let openPaywall;
let gate;

/** Mounts the Paywall that a request has opened, and resolves to the function that unmounts it. */
async function mountPaywall() {
  await jest.advanceTimersByTimeAsync(0);
  return gate.registerPaywall();
}

function createLimitedAction() {
  return jest.fn().mockRejectedValueOnce(new QuotaExceededError('browserUses')).mockResolvedValue('result');
}

beforeEach(() => {
  jest.useFakeTimers();
  services = createTestServices();
  openPaywall = jest.fn();
  gate = createPaywallGate({ subscription: services.subscription, openPaywall });
});

test('a subscriber is not shown the Paywall', async () => {
  await activatePro(services);

  expect(await gate.requestPro('clinical')).toBe(true);
  expect(openPaywall).not.toHaveBeenCalled();
});

test('an action continues after a subscription, however long the Paywall was open', async () => {
  const result = gate.runWithPaywall(createLimitedAction());
  const unmountPaywall = await mountPaywall();
  await jest.advanceTimersByTimeAsync(600_000);

  await activatePro(services);
  unmountPaywall();

  expect(await result).toBe('result');
});

test('an action resolves to null when the Paywall is closed', async () => {
  const result = gate.runWithPaywall(createLimitedAction());
  const unmountPaywall = await mountPaywall();

  unmountPaywall();

  expect(await result).toBeNull();
});

test('any other error of an action is passed on', async () => {
  const action = jest.fn().mockRejectedValue(new Error('Write failed'));

  await expect(gate.runWithPaywall(action)).rejects.toThrow('Write failed');
});

test('concurrent requests share one Paywall', async () => {
  const results = Promise.all([gate.requestPro('upgrade'), gate.requestPro('upgrade')]);
  const unmountPaywall = await mountPaywall();

  unmountPaywall();

  expect(await results).toEqual([false, false]);
  expect(openPaywall).toHaveBeenCalledTimes(1);
});

test('a request settles when the Paywall never mounts', async () => {
  const result = gate.requestPro('scans');

  await jest.advanceTimersByTimeAsync(5000);

  expect(await result).toBe(false);
});
