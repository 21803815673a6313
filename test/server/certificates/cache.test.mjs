import { jest } from '@jest/globals';

import { createCertificateCache } from '../../../server/certificates/cache.js';

const HOST = 'example.com';
const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createCache({ valid = true, startsInMs = -DAY_MS, expiresInMs = DAY_MS } = {}) {
  const validFrom = new Date(Date.now() + startsInMs).toISOString();
  const validTo = new Date(Date.now() + expiresInMs).toISOString();
  const loadCertificate = jest.fn(async (host) => ({ org: host, valid, validFrom, validTo }));
  return { loadCertificate, getCertificate: createCertificateCache(loadCertificate) };
}

test.each([
  ['a valid certificate is cached for an hour', {}, 60 * MINUTE_MS],
  ['a valid certificate is not cached past its expiry', { expiresInMs: 5000 }, 5000],
  ['an invalid certificate is cached for a minute', { valid: false, expiresInMs: -1000 }, MINUTE_MS],
  ['a future certificate is not cached past its start', { valid: false, startsInMs: 5000 }, 5000],
])('%s', async (_description, options, expectedTtlMs) => {
  const { getCertificate, loadCertificate } = createCache(options);
  await getCertificate(HOST);

  jest.advanceTimersByTime(expectedTtlMs - 1);
  await getCertificate(HOST);
  expect(loadCertificate).toHaveBeenCalledTimes(1);

  jest.advanceTimersByTime(2);
  await getCertificate(HOST);
  expect(loadCertificate).toHaveBeenCalledTimes(2);
});

test('a certificate that expired during its handshake is not cached', async () => {
  const { getCertificate, loadCertificate } = createCache({ expiresInMs: 0 });

  await getCertificate(HOST);
  await getCertificate(HOST);

  expect(loadCertificate).toHaveBeenCalledTimes(2);
});

test('simultaneous calls share one load for each host', async () => {
  const { getCertificate, loadCertificate } = createCache();
  const hosts = [HOST, 'example.net', HOST];

  const certificates = await Promise.all(hosts.map(getCertificate));

  expect(certificates.map(({ org }) => org)).toEqual(hosts);
  expect(loadCertificate).toHaveBeenCalledTimes(2);
});

test('a failure is not cached', async () => {
  const { getCertificate, loadCertificate } = createCache();
  loadCertificate.mockRejectedValueOnce(new Error('Handshake failed'));

  await expect(getCertificate(HOST)).rejects.toThrow('Handshake failed');
  await expect(getCertificate(HOST)).resolves.toMatchObject({ valid: true });
});

test('the least recently used host is evicted after 10,000 others', async () => {
  const { getCertificate, loadCertificate } = createCache();
  await getCertificate(HOST);
  for (let index = 0; index < 10_000; index += 1) await getCertificate(`site-${index}.example.com`);

  await getCertificate(HOST);

  expect(loadCertificate).toHaveBeenLastCalledWith(HOST);
});
