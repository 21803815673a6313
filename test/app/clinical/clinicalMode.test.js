import { createTestServices } from '../../support/testServices';
import { DAY_MS, createClinicalServices, failAuditWrites, readEntries } from './clinicalServices';

describe('settings', () => {
  test('turning the mode on records it and the lock', async () => {
    expect(await readEntries(await createClinicalServices())).toMatchObject([
      { action: 'setting.changed', targetId: 'clinicalMode=true' },
      { action: 'setting.changed', targetId: 'biometricLock=true' },
    ]);
  });

  test('the lock stays off on a phone without a passcode', async () => {
    const { biometrics, clinicalMode, settings } = createTestServices();
    biometrics.hasPasscode.mockResolvedValue(false);
    await clinicalMode.turnOn();

    expect(settings.getSettings()).toMatchObject({ clinicalMode: true, biometricLock: false });
  });

  test.each(['turnOff', 'turnOffLock'])('%s changes nothing when authentication fails', async (action) => {
    const { biometrics, clinicalMode, settings } = await createClinicalServices();
    biometrics.authenticate.mockResolvedValue(false);

    expect(await clinicalMode[action]()).toBe(false);
    expect(settings.getSettings()).toMatchObject({ clinicalMode: true, biometricLock: true });
  });

  test('a change that cannot be recorded is not saved', async () => {
    const services = await createClinicalServices();
    await failAuditWrites(services);

    await expect(services.clinicalMode.turnOff()).rejects.toThrow('disk is full');
    expect(services.settings.getSettings().clinicalMode).toBe(true);
  });

  test('turning the mode off clears the retention period', async () => {
    const { clinicalMode, settings } = await createClinicalServices();
    await clinicalMode.setRetention(7);
    await clinicalMode.turnOff();

    expect(settings.getSettings().retentionDays).toBeNull();
  });
});

describe('retention', () => {
  let services;

  beforeEach(async () => {
    services = await createClinicalServices();
    await services.scanner.submitCode({ payload: 'SSN 123-45-6789' });
    services.clock.advanceTime(1);
    await services.scanner.submitCode({ payload: 'exactly seven days old' });
    services.clock.advanceTime(7 * DAY_MS);
  });

  const readPayloads = async () => (await services.scanHistory.listScans()).scans.map((scan) => scan.payload);

  test('nothing is purged by default', async () => {
    services.clock.advanceTime(1000 * DAY_MS);
    await services.clinicalMode.purgeExpiredScans();

    expect(await readPayloads()).toHaveLength(2);
  });

  test('only scans older than the period are purged', async () => {
    await services.clinicalMode.setRetention(7);

    expect(await readPayloads()).toEqual(['exactly seven days old']);
  });

  test('a purge is recorded once and deletes no audit entry', async () => {
    const earlierEntries = await readEntries(services);
    await services.clinicalMode.setRetention(7);
    await services.clinicalMode.purgeExpiredScans();

    expect(await readEntries(services)).toMatchObject([
      ...earlierEntries,
      { action: 'setting.changed', targetId: 'retentionDays=7' },
      { action: 'history.purged', targetId: 'count=1' },
    ]);
  });

  test('a purged payload is gone from the database file', async () => {
    await services.clinicalMode.setRetention(7);
    const fileText = Buffer.from((await services.openConnection()).exportFile()).toString('latin1');

    expect(fileText).not.toContain('123-45-6789');
    expect(fileText).toContain('exactly seven days old');
  });
});
