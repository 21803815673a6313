import createError from 'http-errors';

import { startHttpServer } from '../../../dev/listen.mjs';
import { createApp } from '../../../server/app.js';
import { connectDatabase } from '../../../server/database.js';
import { createLogger } from '../../../server/logger.js';
import { parseSettings } from '../../../server/settings.js';
import { requestCertificate } from '../../support/requestCertificate.mjs';
import { createTestDatabase } from '../../support/testDatabase.mjs';

const HOST = 'private-clinic.example.com';
const BARCODE = '4006381333931';
const CERTIFICATE = { valid: true, validFrom: '2020-01-01T00:00:00Z', validTo: '2099-01-01T00:00:00Z' };

let database;
let sequelize;
let server;
let logLines;

beforeAll(async () => {
  database = await createTestDatabase();
  sequelize = connectDatabase(database.url);
});

afterEach(() => server.close());

afterAll(async () => {
  await sequelize.close();
  await database.drop();
});

/** Serves the app on a database that has no tables. */
async function startApp({ environment, readCertificate = async () => CERTIFICATE } = {}) {
  logLines = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const settings = parseSettings({ DATABASE_URL: database.url, ...environment });
  server = await startHttpServer(createApp({ settings, sequelize, logger, readCertificate }));
}

async function fetchJson(path, options) {
  const response = await fetch(`${server.url}${path}`, options);
  return { status: response.status, body: await response.json() };
}

test('replies carry security headers and allow no cross-origin reads', async () => {
  await startApp();

  const { headers } = await requestCertificate(server.url, HOST);

  expect(headers.get('content-security-policy')).toContain("default-src 'none'");
  expect(headers.get('strict-transport-security')).toContain('max-age=');
  expect(headers.get('x-content-type-options')).toBe('nosniff');
  expect(headers.has('x-powered-by')).toBe(false);
  expect(headers.has('access-control-allow-origin')).toBe(false);
});

describe('errors', () => {
  beforeEach(() => startApp());

  test.each([
    ['/v1/unknown', 404, 'route_not_found'],
    ['/v1/cert', 404, 'route_not_found'],
    ['/v1/product/%E0%A4', 400, 'malformed_request'],
    [`/v1/product/${BARCODE}`, 503, 'database_unavailable'],
  ])('GET %s gives status %i and %s', async (path, status, error) => {
    expect(await fetchJson(path)).toEqual({ status, body: { error } });
  });

  test.each([
    ['truncated JSON', '{"host":', {}, 400, 'malformed_request'],
    ['JSON null', 'null', {}, 400, 'malformed_request'],
    ['corrupt gzip', '{}', { 'Content-Encoding': 'gzip' }, 400, 'malformed_request'],
    ['an unknown encoding', '{}', { 'Content-Encoding': 'rot13' }, 415, 'unsupported_encoding'],
    ['over 4 kB', JSON.stringify({ host: 'a'.repeat(5000) }), {}, 413, 'body_too_large'],
    ['plain text', HOST, { 'Content-Type': 'text/plain' }, 400, 'invalid_host'],
  ])('a body of %s gives a JSON error', async (_description, body, extraHeaders, status, error) => {
    const headers = { 'Content-Type': 'application/json', ...extraHeaders };

    const reply = await fetchJson('/v1/cert', { method: 'POST', headers, body });

    expect(reply).toEqual({ status, body: { error } });
  });
});

describe('rate limit', () => {
  const startLimitedApp = (proxyCount) =>
    startApp({ environment: { RATE_LIMIT_PER_MINUTE: '1', TRUSTED_PROXY_COUNT: String(proxyCount) } });

  test('one limit covers every route under /v1, and says when to retry', async () => {
    await startLimitedApp(0);
    await fetchJson(`/v1/product/${BARCODE}`);

    const reply = await requestCertificate(server.url, HOST);

    expect(reply).toMatchObject({ status: 429, body: { error: 'rate_limited' } });
    expect(Number(reply.headers.get('retry-after'))).toBeGreaterThan(0);
  });

  test('/health is exempt', async () => {
    await startLimitedApp(0);
    await requestCertificate(server.url, HOST);

    expect(await fetchJson('/health')).toEqual({ status: 200, body: { status: 'ok' } });
  });

  test.each([
    ['clients behind a proxy are counted separately', 1, ['203.0.113.1', '203.0.113.2'], 200],
    ['a forged entry before the proxy’s is ignored', 1, ['203.0.113.1', '192.0.2.9, 203.0.113.1'], 429],
    ['X-Forwarded-For is ignored without a trusted proxy', 0, ['203.0.113.1', '203.0.113.2'], 429],
    ['addresses of one IPv6 network count as one client', 1, ['2001:db8::1', '2001:db8::2'], 429],
  ])('%s', async (_description, proxyCount, [firstHeader, secondHeader], expectedStatus) => {
    await startLimitedApp(proxyCount);
    await requestCertificate(server.url, HOST, { 'X-Forwarded-For': firstHeader });

    const { status } = await requestCertificate(server.url, HOST, { 'X-Forwarded-For': secondHeader });

    expect(status).toBe(expectedStatus);
  });
});

describe('log', () => {
  test('a successful request is not logged', async () => {
    await startApp();

    await requestCertificate(server.url, HOST);

    expect(logLines).toEqual([]);
  });

  test.each([
    ['message', (host) => Promise.reject(new Error(`Cannot reach ${host}`))],
    ['multi-line message', (host) => Promise.reject(new Error(`Failed\n    at ${host}`))],
    ['members', (host) => Promise.reject(Object.assign(new Error('Failed'), { host, code: host }))],
    ['SQL parameter', (host) => sequelize.query('SELECT $1::integer', { bind: [host] })],
  ])('an unexpected error is logged without the host in its %s', async (_description, readCertificate) => {
    await startApp({ readCertificate });

    const reply = await requestCertificate(server.url, HOST);

    expect(reply.body).toEqual({ error: 'internal_error' });
    expect(logLines.map(JSON.parse)).toMatchObject([{ route: '/cert', status: 500 }]);
    expect(JSON.parse(logLines[0]).error.frames).not.toHaveLength(0);
    expect(logLines[0]).not.toContain(HOST);
  });

  test('a failed lookup is logged by its code alone', async () => {
    await startApp({
      readCertificate: (host) => Promise.reject(createError(502, host, { code: 'dns_failed' })),
    });

    await requestCertificate(server.url, HOST);

    expect(logLines.map(JSON.parse)).toMatchObject([{ code: 'dns_failed' }]);
    expect(logLines[0]).not.toContain(HOST);
  });

  test('a failed product request is logged without its barcode', async () => {
    await startApp();

    await fetchJson(`/v1/product/${BARCODE}`);

    expect(logLines.map(JSON.parse)).toMatchObject([{ route: '/product/:barcode' }]);
    expect(logLines[0]).not.toContain(BARCODE);
  });
});
