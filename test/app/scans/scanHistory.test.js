import { PIX_CODE } from '../../../dev/samplePayments.mjs';
import { completeProductScans } from '../../../services/store/scanTable';
import { readDatabaseFileAsText, scanAndVerify } from '../../support/scanActions';
import { createTestServices } from '../../support/testServices';

const DAY_MS = 24 * 60 * 60 * 1000;

let services;

beforeEach(() => {
  services = createTestServices();
});

async function scanOnSeparateDays(payloads) {
  for (const payload of payloads) {
    await scanAndVerify(services, payload);
    services.clock.advanceTime(DAY_MS);
  }
}

const listPayloads = async (filters) =>
  (await services.scanHistory.listScans(filters)).scans.map((scan) => scan.payload);

test('pages cover every scan once, newest first', async () => {
  const payloads = Array.from({ length: 45 }, (_, index) => `Note ${index}`);
  await scanOnSeparateDays(payloads);

  const firstPage = await services.scanHistory.listScans();
  const lastPage = await services.scanHistory.listScans({ cursor: firstPage.nextCursor });

  expect([...firstPage.scans, ...lastPage.scans].map((scan) => scan.payload)).toEqual(
    [...payloads].reverse(),
  );
  expect(lastPage.nextCursor).toBeNull();
});

test('filters by verdict', async () => {
  await scanOnSeparateDays(['Table 12', '<script>alert(1)</script>']);

  expect(await listPayloads({ verdict: 'dangerous' })).toEqual(['<script>alert(1)</script>']);
});

test('the Safe filter leaves products out', async () => {
  const { productId } = await services.scanner.submitCode({ payload: '5449000000996', symbology: 'ean13' });
  await services.database.runTransaction((transaction) =>
    completeProductScans(transaction, productId, 'Cola'),
  );

  expect(await listPayloads({ verdict: 'safe' })).toEqual([]);
});

test.each([
  ['ignores letter case and accents', 'CAFE MULLER', ['Café Müller']],
  ['takes % literally', '%', ['20% off']],
  ['takes _ literally', '_', []],
  ["takes ' literally", "' OR 1=1 --", []],
])('search %s', async (_description, searchText, expectedPayloads) => {
  await scanOnSeparateDays(['Café Müller', '20% off']);

  expect(await listPayloads({ searchText })).toEqual(expectedPayloads);
});

test.each([
  ['finds a Wi-Fi code by its name', 'library', 1],
  ['does not match a Wi-Fi password', 'hunter', 0],
])('search %s', async (_description, searchText, expectedCount) => {
  await scanAndVerify(services, 'WIFI:T:WPA;S:Library;P:hunter2222;;');

  expect(await listPayloads({ searchText })).toHaveLength(expectedCount);
});

test.each([
  ['link', 'https://harbourbistro.com/menu', /harbourbistro/i],
  ['payment', PIX_CODE, /padaria|5f0c8e1a/i],
])('deleting a %s leaves no trace in the database file', async (_type, payload, trace) => {
  const { scan } = await scanAndVerify(services, payload);

  await services.scanHistory.deleteScan(scan.id);

  expect(await readDatabaseFileAsText(services)).not.toMatch(trace);
});

test('clearing History deletes every scan', async () => {
  await scanOnSeparateDays(['First', 'Second']);

  await services.scanHistory.clearHistory();

  expect(await listPayloads()).toEqual([]);
});
