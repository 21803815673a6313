import { HttpResponse, http } from 'msw';

import { createCertApi } from '../../../services/api/CertApi';
import { TEST_API_URL, setUpMswServer } from '../../support/mswServer';
import { VALID_CERTIFICATE } from '../../support/testServices';

const server = setUpMswServer();

afterEach(() => jest.useRealTimers());

function fetchWithResolver(resolver) {
  server.use(http.post(`${TEST_API_URL}/v1/cert`, resolver));
  return createCertApi(TEST_API_URL).fetchCertificate('example.com');
}

const fetchWithReply = (members) =>
  fetchWithResolver(() => HttpResponse.json({ ...VALID_CERTIFICATE, ...members }));

test('a valid certificate is returned as sent', async () => {
  await expect(fetchWithReply()).resolves.toEqual(VALID_CERTIFICATE);
});

test('validFrom and reason are optional', async () => {
  const certificate = await fetchWithReply({ validFrom: undefined, reason: undefined });

  expect(certificate).toMatchObject({ valid: true, validFrom: null, reason: null });
});

test('the organization and country of an invalid certificate are dropped', async () => {
  const certificate = await fetchWithReply({ valid: false, reason: 'expired' });

  expect(certificate).toMatchObject({ org: null, country: null, valid: false, reason: 'expired' });
});

test.each([undefined, null, 'revoked'])(
  'an invalid certificate with reason %p is untrusted',
  async (reason) => {
    const certificate = await fetchWithReply({ valid: false, reason });

    expect(certificate).toMatchObject({ valid: false, reason: 'untrusted' });
  },
);

test.each([400, 404, 429, 500, 502, 503, 504])('status %i is not verified', async (status) => {
  await expect(fetchWithResolver(() => HttpResponse.json(VALID_CERTIFICATE, { status }))).resolves.toBeNull();
});

test.each([
  ['a network error', () => HttpResponse.error()],
  ['a captive portal page', () => HttpResponse.html('<h1>Sign in to Wi-Fi</h1>')],
  ['an empty body', () => new HttpResponse()],
])('%s is not verified', async (_description, resolver) => {
  await expect(fetchWithResolver(resolver)).resolves.toBeNull();
});

test.each([{ valid: 'true' }, { valid: undefined }, { validTo: 'next year' }, { org: ['A', 'B'] }])(
  'a reply with %p is not verified',
  async (members) => {
    await expect(fetchWithReply(members)).resolves.toBeNull();
  },
);

test('a request that gets no reply is not verified after 6 s', async () => {
  jest.useFakeTimers();
  const onSettled = jest.fn();
  const request = fetchWithResolver(() => new Promise(() => {})).finally(onSettled);

  await jest.advanceTimersByTimeAsync(5999);
  expect(onSettled).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  await expect(request).resolves.toBeNull();
});
