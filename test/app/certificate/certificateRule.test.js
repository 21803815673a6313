import { VALID_CERTIFICATE, createTestServices } from '../../support/testServices';

const HOST = 'www.harbourbistro.com';
const PAYLOAD = `https://${HOST}/menu?table=12`;
const EXPIRED_CERTIFICATE = {
  ...VALID_CERTIFICATE,
  org: null,
  country: null,
  valid: false,
  reason: 'expired',
};

let services;
let requests;

beforeEach(() => {
  requests = [];
  const fetchCertificate = (host) => new Promise((resolve) => requests.push({ host, resolve }));
  services = createTestServices({ certApi: { fetchCertificate } });
});

const submitCode = (payload = PAYLOAD) => services.scanner.submitCode({ payload, symbology: 'qr' });
const getShownVerdict = (scan) => services.verdictReports.getReport(scan.id).result.verdict;
const readStoredVerdict = async (scan) => (await services.scanHistory.getScan(scan.id)).verdict;
const readRows = (table) =>
  services.database.runQuery((connection) => connection.getAllAsync(`SELECT * FROM ${table}`, []));

/** Answers `request`, and waits for the writes that follow. The in-memory store needs only microtasks. */
async function answerRequest(request, certificate) {
  request.resolve(certificate);
  await new Promise((resolve) => setTimeout(resolve));
  await services.database.runQuery(() => {});
}

async function reopenReport(scan) {
  services.verdictReports.closeReport(scan.id);
  await services.verdictReports.openReport(scan.id);
}

test('an unknown host is Suspicious, on screen and in History, while it is being checked', async () => {
  const scan = await submitCode();

  expect([getShownVerdict(scan), await readStoredVerdict(scan)]).toEqual(['suspicious', 'suspicious']);
});

test.each([
  ['a valid certificate', VALID_CERTIFICATE, 'safe'],
  ['a valid certificate with no organization', { ...VALID_CERTIFICATE, org: null, country: null }, 'safe'],
  ['an invalid certificate', EXPIRED_CERTIFICATE, 'suspicious'],
  ['no certificate', null, 'suspicious'],
])('the screen and History agree after %s', async (_description, certificate, expectedVerdict) => {
  const scan = await submitCode();

  await answerRequest(requests[0], certificate);

  expect([getShownVerdict(scan), await readStoredVerdict(scan)]).toEqual([expectedVerdict, expectedVerdict]);
});

test('a valid certificate does not clear a link with another finding', async () => {
  const scan = await submitCode('https://paypa1-login.top/verify');

  await answerRequest(requests[0], VALID_CERTIFICATE);

  expect(getShownVerdict(scan)).toBe('dangerous');
});

test('History follows a reply that arrives after the screen is closed', async () => {
  const scan = await submitCode();
  services.verdictReports.closeReport(scan.id);

  await answerRequest(requests[0], VALID_CERTIFICATE);

  expect(await readStoredVerdict(scan)).toBe('safe');
});

test('a late reply does not reach the next scan', async () => {
  const firstScan = await submitCode();
  services.verdictReports.closeReport(firstScan.id);
  const secondScan = await submitCode('https://harbourbistro.com/');

  await answerRequest(requests[0], VALID_CERTIFICATE);

  expect([getShownVerdict(secondScan), await readStoredVerdict(secondScan)]).toEqual([
    'suspicious',
    'suspicious',
  ]);
});

test('a late reply writes nothing for a deleted scan', async () => {
  const scan = await submitCode();
  await services.scanHistory.deleteScan(scan.id);

  await answerRequest(requests[0], VALID_CERTIFICATE);

  expect(await Promise.all(['scans', 'certificates', 'checkResults'].map(readRows))).toEqual([[], [], []]);
});

test('a late failure does not undo the result of a newer request', async () => {
  const scan = await submitCode();
  await reopenReport(scan);

  await answerRequest(requests.at(-1), VALID_CERTIFICATE);
  await answerRequest(requests[0], null);

  expect([getShownVerdict(scan), await readStoredVerdict(scan)]).toEqual(['safe', 'safe']);
});

test('Check again verifies the link without charging the quota', async () => {
  const scan = await submitCode();
  await answerRequest(requests[0], null);
  const chargeUsage = jest.spyOn(services.quota, 'chargeUsage');

  services.verdictReports.recheckCertificates(scan.id);
  await answerRequest(requests[1], VALID_CERTIFICATE);

  expect(await readStoredVerdict(scan)).toBe('safe');
  expect(chargeUsage).not.toHaveBeenCalled();
});

test('a reopened scan uses its stored certificate', async () => {
  const scan = await submitCode();
  await answerRequest(requests[0], VALID_CERTIFICATE);

  await reopenReport(scan);

  expect(getShownVerdict(scan)).toBe('safe');
  expect(requests).toHaveLength(1);
});

test('a reopened scan is no longer Safe once its stored certificate has expired', async () => {
  const scan = await submitCode();
  await answerRequest(requests[0], VALID_CERTIFICATE);
  services.clock.setTime(Date.parse(VALID_CERTIFICATE.validTo) + 1);

  await reopenReport(scan);
  await answerRequest(requests[1], null);

  expect([getShownVerdict(scan), await readStoredVerdict(scan)]).toEqual(['suspicious', 'suspicious']);
});

test("one host's certificate does not vouch for another host in the same code", async () => {
  const scan = await submitCode(`Menu: ${PAYLOAD} Book: https://harbourbistro.com/book`);

  await answerRequest(requests[0], VALID_CERTIFICATE);
  await answerRequest(requests[1], null);

  expect(getShownVerdict(scan)).toBe('suspicious');
});

test.each([
  `https://${HOST}:8443/`,
  'https://93.184.215.14/',
  'https://printer.local/',
  'https://123-45-6789.example.com/',
])('%s causes no request and is not Safe', async (payload) => {
  const scan = await submitCode(payload);

  expect(requests).toEqual([]);
  expect(getShownVerdict(scan)).not.toBe('safe');
});
