import { createAppServices } from '../../../services/createAppServices';
import { QuotaExceededError } from '../../../services/pro/quota';
import { reopenReport } from '../../support/scanActions';
import { activatePro, expirePro } from '../../support/stand-ins/pro';
import { createPlatformStandIns } from '../../support/testServices';

const FULL_ALLOWANCE = { scans: 5, urlChecks: 3, aiAnalyses: 1, browserUses: 3 };

let platform;
let services;

function chargeUsage(resources) {
  return services.database.runTransaction((transaction) =>
    services.quota.chargeUsage(transaction, resources),
  );
}

async function exhaustResource(resource) {
  for (let count = 0; count < FULL_ALLOWANCE[resource]; count += 1) await chargeUsage([resource]);
}

function scanCode(payload) {
  return services.scanner.submitCode({ payload, symbology: 'qr' });
}

beforeEach(() => {
  platform = createPlatformStandIns();
  services = createAppServices(platform);
});

describe.each(Object.keys(FULL_ALLOWANCE))('with %s used up', (resource) => {
  beforeEach(() => exhaustResource(resource));

  test('one more use is refused', async () => {
    await expect(chargeUsage([resource])).rejects.toMatchObject({ resource });
  });

  test('the other limits are untouched', async () => {
    expect(await services.quota.getRemainingUsage()).toEqual({ ...FULL_ALLOWANCE, [resource]: 0 });
  });

  test('Pro is not limited', async () => {
    await activatePro(services);

    await expect(chargeUsage([resource])).resolves.toBeUndefined();
  });
});

test('simultaneous charges never exceed the limit', async () => {
  const results = await Promise.allSettled(Array.from({ length: 20 }, () => chargeUsage(['scans'])));

  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(5);
});

test('a charge is rolled back with its transaction', async () => {
  const failingTask = services.database.runTransaction(async (transaction) => {
    await services.quota.chargeUsage(transaction, ['scans']);
    throw new Error('Write failed');
  });

  await expect(failingTask).rejects.toThrow('Write failed');
  expect(await services.quota.getRemainingUsage()).toEqual(FULL_ALLOWANCE);
});

test('assertAvailable counts a charge that is still queued', async () => {
  await services.quota.assertAvailable(['aiAnalyses']);

  chargeUsage(['aiAnalyses']);

  await expect(services.quota.assertAvailable(['aiAnalyses'])).rejects.toBeInstanceOf(QuotaExceededError);
});

test('usage survives a restart', async () => {
  await exhaustResource('scans');

  services = createAppServices(platform);

  await expect(chargeUsage(['scans'])).rejects.toBeInstanceOf(QuotaExceededError);
});

test('cached Pro applies to the first charge after a restart', async () => {
  await exhaustResource('scans');
  await activatePro(services);

  services = createAppServices(platform);

  await expect(chargeUsage(['scans'])).resolves.toBeUndefined();
});

test('uses made with Pro do not count after a lapse', async () => {
  await activatePro(services);
  await exhaustResource('scans');
  await expirePro(services);

  expect(await services.quota.getRemainingUsage()).toEqual(FULL_ALLOWANCE);
});

test.each([
  [new Date(2027, 0, 8, 23, 59, 59, 999), 0],
  [new Date(2027, 0, 9), 5],
])('scans used up on 8 January leave, at %s, %i', async (date, remainingCount) => {
  await exhaustResource('scans');

  services.clock.setTime(date.getTime());

  expect((await services.quota.getRemainingUsage()).scans).toBe(remainingCount);
});

describe('scanning', () => {
  test.each([
    ['hello', { scans: 4, urlChecks: 3 }],
    ['https://example.com/', { scans: 4, urlChecks: 2 }],
    ['See https://example.com/ and https://example.org/', { scans: 4, urlChecks: 2 }],
  ])('%s leaves %j', async (payload, expectedUsage) => {
    await scanCode(payload);

    expect(await services.quota.getRemainingUsage()).toMatchObject(expectedUsage);
  });

  test('a link with no link check left is refused and costs no scan', async () => {
    await exhaustResource('urlChecks');

    await expect(scanCode('https://example.com/')).rejects.toMatchObject({ resource: 'urlChecks' });
    expect((await services.quota.getRemainingUsage()).scans).toBe(5);
  });

  test.each([
    [10_000, 4],
    [10_001, 3],
  ])('the same payload %i ms later leaves %i scans', async (delayMs, remainingCount) => {
    await scanCode('hello');
    services.clock.advanceTime(delayMs);
    await scanCode('hello');

    expect((await services.quota.getRemainingUsage()).scans).toBe(remainingCount);
  });

  test('the fifth code again within 10 seconds reopens its scan', async () => {
    for (const payload of ['one', 'two', 'three', 'four']) await scanCode(payload);
    const fifthScan = await scanCode('five');

    expect((await scanCode('five')).id).toBe(fifthScan.id);
  });

  test('reopening from History is free', async () => {
    const scan = await scanCode('https://example.com/');
    await reopenReport(services, scan.id);

    expect(await services.quota.getRemainingUsage()).toMatchObject({ scans: 4, urlChecks: 2 });
  });

  test('clearing History refunds nothing', async () => {
    await scanCode('hello');
    await services.scanHistory.clearHistory();

    expect((await services.quota.getRemainingUsage()).scans).toBe(4);
  });
});
