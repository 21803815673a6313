import { verifyExport } from '@wary/core/audit';

import { createTestServices } from '../../support/testServices';
import { createClinicalServices, executeSql, failAuditWrites, readEntries } from './clinicalServices';

const INTACT = { firstBreak: null, isEarlierTrailMissing: false };

let services;
let auditTrail;

beforeEach(async () => {
  services = await createClinicalServices();
  ({ auditTrail } = services);
});

function tamperWithStore(sql) {
  return executeSql(services, `DROP TRIGGER rejectAuditUpdate; DROP TRIGGER rejectAuditDelete; ${sql}`);
}

async function recordViews(viewCount) {
  for (let index = 0; index < viewCount; index += 1) await auditTrail.recordAction('scan.viewed');
}

describe('recording', () => {
  test('nothing is recorded outside clinical mode', async () => {
    const ordinaryServices = createTestServices();
    await ordinaryServices.scanner.submitCode({ payload: 'hello' });

    expect(await readEntries(ordinaryServices)).toEqual([]);
  });

  test('a scan, its view and its deletion are recorded by scan id', async () => {
    const { id } = await services.scanner.submitCode({ payload: 'SSN 123-45-6789' });
    services.verdictReports.closeReport(id);
    await services.verdictReports.openReport(id);
    await services.scanHistory.deleteScan(id);

    expect((await readEntries(services)).slice(2)).toMatchObject([
      { action: 'scan.created', targetId: id },
      { action: 'scan.viewed', targetId: id },
      { action: 'scan.deleted', targetId: id },
    ]);
  });

  test('a deletion that cannot be recorded is rolled back', async () => {
    const { id } = await services.scanner.submitCode({ payload: 'hello' });
    await failAuditWrites(services);

    await expect(services.scanHistory.deleteScan(id)).rejects.toThrow('disk is full');
    expect(await services.scanHistory.getScan(id)).toMatchObject({ id });
  });

  test.each([
    "UPDATE auditEntries SET action = 'scan.viewed'",
    'DELETE FROM auditEntries',
    "INSERT OR REPLACE INTO auditEntries VALUES (1, '', '', NULL, '', '')",
  ])('the store rejects %s', async (sql) => {
    await expect(executeSql(services, sql)).rejects.toThrow('append-only');
  });

  test('concurrent actions form one chain', async () => {
    await Promise.all(Array.from({ length: 20 }, () => auditTrail.recordAction('scan.viewed')));

    expect(await auditTrail.verifyTrail()).toEqual({ entryCount: 22, ...INTACT });
  });

  test('the second page continues where the first ends', async () => {
    await recordViews(50);
    const { nextCursor } = await auditTrail.listEntries();

    expect(await auditTrail.listEntries(nextCursor)).toMatchObject({
      entries: [{ seq: 2 }, { seq: 1 }],
      nextCursor: null,
    });
  });
});

describe('verification', () => {
  test('names the first of two edited entries, past the first batch', async () => {
    await recordViews(510);
    await tamperWithStore("UPDATE auditEntries SET action = 'scan.copied' WHERE seq IN (501, 505)");

    expect((await auditTrail.verifyTrail()).firstBreak).toEqual({ seq: 501, reason: 'edited' });
  });

  test('reports a cut tail', async () => {
    await tamperWithStore('DELETE FROM auditEntries WHERE seq = 2');

    expect((await auditTrail.verifyTrail()).firstBreak).toEqual({ seq: 2, reason: 'missing' });
  });

  test('later entries do not hide a cut tail', async () => {
    await tamperWithStore('DELETE FROM auditEntries WHERE seq = 2');
    await recordViews(3);

    expect((await auditTrail.verifyTrail()).firstBreak).toEqual({ seq: 2, reason: 'missing' });
  });

  test('reports a valid chain that replaced the real one', async () => {
    await auditTrail.recordAction('scan.shared');
    const forgedServices = await createClinicalServices();
    await forgedServices.auditTrail.recordAction('scan.viewed');
    const tamperedServices = createTestServices({
      ...services,
      openConnection: forgedServices.openConnection,
    });

    expect((await tamperedServices.auditTrail.verifyTrail()).firstBreak).toEqual({
      seq: 3,
      reason: 'rebuilt',
    });
  });

  test('reports entries whose anchor was deleted', async () => {
    services.secureStorage.clearItems();
    await recordViews(1);

    expect((await auditTrail.verifyTrail()).firstBreak).toEqual({ seq: 2, reason: 'unanchored' });
  });

  test.each(['setItem', 'getItem'])(
    'a failed secureStorage.%s loses no entry and is no break',
    async (method) => {
      services.secureStorage[method].mockRejectedValueOnce(new Error('Keychain unavailable'));
      await recordViews(1);

      expect(await auditTrail.verifyTrail()).toEqual({ entryCount: 3, ...INTACT });
    },
  );
});

describe('after a reinstall', () => {
  const reinstallApp = () => createTestServices({ secureStorage: services.secureStorage });

  test('the first entry names the head of the missing trail', async () => {
    const lostHead = (await readEntries(services)).at(-1);
    const newServices = reinstallApp();
    await newServices.clinicalMode.turnOn();

    expect((await readEntries(newServices))[0]).toMatchObject({
      action: 'trail.restarted',
      targetId: `2:${lostHead.hash}`,
    });
  });

  test('the new trail is intact even when its first anchor write fails', async () => {
    const newServices = reinstallApp();
    newServices.secureStorage.setItem.mockRejectedValueOnce(new Error('Keychain unavailable'));
    await newServices.clinicalMode.turnOn();
    await newServices.auditTrail.recordAction('scan.viewed');

    expect(await newServices.auditTrail.verifyTrail()).toEqual({
      entryCount: 4,
      firstBreak: null,
      isEarlierTrailMissing: true,
    });
  });
});

describe('export', () => {
  async function exportFileText() {
    await auditTrail.exportTrail();
    return services.fileSharing.shareJsonFile.mock.calls[0][1];
  }

  test('the file verifies outside the app', async () => {
    expect(await verifyExport(await exportFileText(), services.crypto.computeSha256)).toMatchObject({
      entryCount: 3,
      firstBreak: null,
    });
  });

  test('the file shows a tail that was cut before the export', async () => {
    await tamperWithStore('DELETE FROM auditEntries WHERE seq = 2');

    expect(await verifyExport(await exportFileText(), services.crypto.computeSha256)).toMatchObject({
      firstBreak: { seq: 2, reason: 'missing' },
    });
  });

  test('an export is recorded after clinical mode is turned off', async () => {
    await services.clinicalMode.turnOff();

    expect(JSON.parse(await exportFileText()).entries.at(-1).action).toBe('trail.exported');
  });
});
