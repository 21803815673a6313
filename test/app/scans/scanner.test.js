import { PIX_CODE, SWAPPED_PIX_CODE } from '../../../dev/samplePayments.mjs';
import { fillStore, readDatabaseFileAsText, reopenReport, scanAndVerify } from '../../support/scanActions';
import { createTestServices } from '../../support/testServices';

const TWO_STEP_SECRET = 'JBSWY3DPEHPK3PXP';
const TWO_STEP_CODE = `otpauth://totp/Example:ana?secret=${TWO_STEP_SECRET}&issuer=Example`;

let services;

beforeEach(() => {
  services = createTestServices();
});

const selectRows = (sql) => services.database.runQuery((connection) => connection.getAllAsync(sql));
const listPayloads = async () => (await services.scanHistory.listScans()).scans.map((scan) => scan.payload);

describe('submitCode', () => {
  test('stores the 14 checks with the scan', async () => {
    await scanAndVerify(services, '<script>alert(1)</script>');

    const rows = await selectRows('SELECT code, status FROM checkResults');
    expect(rows).toHaveLength(14);
    expect(rows).toContainEqual({ code: 'injection', status: 'fail' });
  });

  test('stores no scan when its checks cannot be stored', async () => {
    await selectRows(
      "CREATE TRIGGER failWrite BEFORE INSERT ON checkResults BEGIN SELECT RAISE(FAIL, 'I/O error'); END",
    );

    await scanAndVerify(services, 'Table 12');

    expect(await listPayloads()).toEqual([]);
  });

  test.each([
    ['quotes and SQL', `'); DROP TABLE scans; -- "`],
    ['a NUL character', 'before\0after'],
    ['a lone surrogate', 'broken \ud83d text'],
    ['emoji and line breaks', 'Menü 🍜\r\n最佳'],
  ])('stores a payload with %s unchanged', async (_description, payload) => {
    await scanAndVerify(services, payload);

    expect(await listPayloads()).toEqual([payload]);
  });

  test('five simultaneous events for one code make one scan', async () => {
    await Promise.all(
      Array.from({ length: 5 }, () => services.scanner.submitCode({ payload: 'Table 12', symbology: 'qr' })),
    );

    expect(await listPayloads()).toEqual(['Table 12']);
  });

  test.each([
    ['tooLong', { payload: 'a'.repeat(7090) }],
    ['empty', { payload: ' \n' }],
    ['badBarcode', { payload: '5449000000997', symbology: 'ean13' }],
  ])('rejects a code as %s', async (reason, code) => {
    await expect(services.scanner.submitCode(code)).rejects.toMatchObject({ reason });
  });

  test('takes a pasted barcode number as a product', async () => {
    expect(await services.scanner.submitCode({ payload: '5449000000996' })).toMatchObject({ kind: 'ean' });
  });

  test('keeps the same number in a QR code as text', async () => {
    const { scan } = await scanAndVerify(services, '5449000000996');

    expect(scan).toMatchObject({ kind: 'qr', payloadType: 'text' });
  });
});

describe('with a full store', () => {
  const SCRIPT = '<script>alert(1)</script>';

  test('the verdict is still given, marked as unsaved', async () => {
    await fillStore(services);

    const report = await scanAndVerify(services, SCRIPT);

    expect(report).toMatchObject({ isSaved: false, result: { verdict: 'dangerous' } });
  });

  test('earlier scans stay', async () => {
    await scanAndVerify(services, 'Table 12');
    await fillStore(services);

    await scanAndVerify(services, SCRIPT);

    expect(await listPayloads()).toEqual(['Table 12']);
  });
});

describe('a two-step secret', () => {
  test('is in the report of the fresh scan', async () => {
    const { result } = await scanAndVerify(services, TWO_STEP_CODE);

    expect(result.fields).toContainEqual(expect.objectContaining({ value: TWO_STEP_SECRET, isSecret: true }));
  });

  test('never reaches the database file', async () => {
    await scanAndVerify(services, TWO_STEP_CODE);

    expect((await readDatabaseFileAsText(services)).toUpperCase()).not.toContain(TWO_STEP_SECRET);
  });

  test('is gone when the scan is reopened', async () => {
    const { scan } = await scanAndVerify(services, TWO_STEP_CODE);

    expect(JSON.stringify(await reopenReport(services, scan.id))).not.toContain(TWO_STEP_SECRET);
  });
});

describe('a payment code with a known name and another account', () => {
  let firstReport;
  let swappedReport;

  beforeEach(async () => {
    firstReport = await scanAndVerify(services, PIX_CODE);
    swappedReport = await scanAndVerify(services, SWAPPED_PIX_CODE);
    services.clock.advanceTime(60_000);
  });

  test('is Suspicious', () => {
    expect(swappedReport.result.verdict).toBe('suspicious');
  });

  test('stays Suspicious when it is scanned again', async () => {
    expect((await scanAndVerify(services, SWAPPED_PIX_CODE)).result.verdict).toBe('suspicious');
  });

  test('stays Suspicious when it is reopened', async () => {
    expect((await reopenReport(services, swappedReport.scan.id)).result.verdict).toBe('suspicious');
  });

  test('leaves the first scan Safe, even after the new account is confirmed', async () => {
    await services.verdictReports.confirmPayee(swappedReport.scan.id);

    expect((await reopenReport(services, firstReport.scan.id)).result.verdict).toBe('safe');
  });

  test('turns Safe in History when the user confirms it', async () => {
    await services.verdictReports.confirmPayee(swappedReport.scan.id);

    expect(await services.scanHistory.getScan(swappedReport.scan.id)).toMatchObject({ verdict: 'safe' });
  });

  test.each([
    ['new', SWAPPED_PIX_CODE],
    ['old', PIX_CODE],
  ])('once confirmed, accepts the %s account in later scans', async (_age, payload) => {
    await services.verdictReports.confirmPayee(swappedReport.scan.id);

    expect((await scanAndVerify(services, payload)).result.verdict).toBe('safe');
  });
});
