import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PIX_CODE, SWAPPED_PIX_CODE } from '../../../dev/samplePayments.mjs';
import { reopenReport, scanAndVerify } from '../../support/scanActions';
import { createTestServices } from '../../support/testServices';

describe.each(['version5.sql'])('a store written as %s', (fileName) => {
  let services;
  let scans;

  beforeEach(async () => {
    services = createTestServices();
    const connection = await services.openConnection();
    await connection.execAsync(readFileSync(path.join(__dirname, fileName), 'utf8'));
    ({ scans } = await services.scanHistory.listScans());
  });

  test('lists its scans', () => {
    expect(scans.map((scan) => scan.payload)).toEqual([
      '9520000000011',
      PIX_CODE,
      'https://www.paypal.com/us/home',
    ]);
  });

  test('keeps its certificates', async () => {
    const { certificates } = await reopenReport(services, scans[2].id);

    expect(certificates.get('www.paypal.com')).toMatchObject({ org: 'PayPal, Inc.', valid: true });
  });

  test('keeps its payees', async () => {
    expect((await scanAndVerify(services, SWAPPED_PIX_CODE)).result.verdict).toBe('suspicious');
  });

  test('keeps its products', async () => {
    expect(await services.productLookup.getCachedProduct('9520000000011')).toMatchObject({
      name: 'Strawberry chews',
    });
  });

  test("keeps the day's usage", async () => {
    expect(await services.quota.getRemainingUsage()).toMatchObject({ scans: 4, urlChecks: 2 });
  });

  test('keeps its image results', async () => {
    const { analyses } = await services.imageChecker.listResults({ verdict: null, limit: 10 });

    expect((await services.imageChecker.getAnalysis(analyses[0].id)).signals).toHaveLength(7);
  });

  test('keeps an audit chain that lacks only its anchor, which lives outside the store', async () => {
    expect(await services.auditTrail.verifyTrail()).toMatchObject({
      entryCount: 4,
      firstBreak: { reason: 'unanchored' },
    });
  });
});
