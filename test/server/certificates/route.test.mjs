import { jest } from '@jest/globals';

import { startSampleCertificates } from '../../../dev/backend/certificates.mjs';
import { startHttpServer } from '../../../dev/listen.mjs';
import { createApp } from '../../../server/app.js';
import { connectDatabase } from '../../../server/database.js';
import { parseSettings } from '../../../server/settings.js';
import { requestCertificate } from '../../support/requestCertificate.mjs';

// The route never queries, so this pool never connects.
const UNUSED_DATABASE_URL = 'postgres://localhost/unused';

let samples;
let readCertificate;
let server;

beforeAll(async () => {
  samples = await startSampleCertificates({ allowsInternet: false });
});

beforeEach(async () => {
  const settings = parseSettings({ DATABASE_URL: UNUSED_DATABASE_URL, LOG_LEVEL: 'silent' });
  const sequelize = connectDatabase(UNUSED_DATABASE_URL);
  readCertificate = jest.fn(samples.dependencies.readCertificate);
  server = await startHttpServer(createApp({ settings, sequelize, readCertificate }));
});

afterEach(() => server.close());
afterAll(() => samples.close());

test('a valid certificate gives its organization, country, issuer and dates', async () => {
  const { status, body } = await requestCertificate(server.url, 'www.paypal.com');

  expect(status).toBe(200);
  expect(body).toEqual({
    org: 'PayPal, Inc.',
    country: 'US',
    issuer: 'Sample Trust Services',
    validFrom: new Date(body.validFrom).toISOString(),
    validTo: new Date(body.validTo).toISOString(),
    valid: true,
    reason: null,
  });
});

test("a certificate without an organization is valid and does not take its issuer's country", async () => {
  const { body } = await requestCertificate(server.url, 'harbourbistro.com');

  expect(body).toMatchObject({ org: null, country: null, valid: true });
});

test.each(['expired', 'not-yet-valid', 'wrong-name', 'self-signed', 'untrusted'])(
  'a certificate that is %s is invalid for that reason, and its claimed organization is withheld',
  async (reason) => {
    const { status, body } = await requestCertificate(server.url, `${reason}.example.com`);

    expect(status).toBe(200);
    expect(body).toMatchObject({ org: null, country: null, valid: false, reason });
    expect(JSON.stringify(body)).not.toContain('Claimed Bank');
  },
);

test.each([
  ['incomplete-chain.example.com', 502, 'incomplete_chain'],
  ['unreachable.example.com', 502, 'handshake_failed'],
  ['slow.example.com', 504, 'timeout'],
  ['missing.harbourbistro.com', 404, 'host_not_found'],
])('%s gives status %i and %s', async (host, status, error) => {
  expect(await requestCertificate(server.url, host)).toMatchObject({ status, body: { error } });
});

test('an international name is verified in its ASCII form', async () => {
  const { body } = await requestCertificate(server.url, 'Bücher.example.com');

  expect(body.valid).toBe(true);
  expect(readCertificate).toHaveBeenCalledWith('xn--bcher-kva.example.com', expect.anything());
});

test.each([undefined, 42, 'https://example.com/', 'localhost'])(
  'the host %p is refused before any lookup',
  async (host) => {
    const reply = await requestCertificate(server.url, host);

    expect(reply).toMatchObject({ status: 400, body: { error: 'invalid_host' } });
    expect(readCertificate).not.toHaveBeenCalled();
  },
);

test('requests for one host share one handshake, however the name is spelled', async () => {
  const spellings = ['example.com', 'EXAMPLE.com', 'example.com.', ' example.com '];

  const replies = await Promise.all(spellings.map((host) => requestCertificate(server.url, host)));

  expect(replies.map(({ body }) => body.valid)).toEqual([true, true, true, true]);
  expect(readCertificate).toHaveBeenCalledTimes(1);
});
