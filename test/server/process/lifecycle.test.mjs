import { EventEmitter, once } from 'node:events';

import { startSampleCertificates } from '../../../dev/backend/certificates.mjs';
import { startServer } from '../../../server/lifecycle.js';
import { createLogger } from '../../../server/logger.js';
import { parseSettings } from '../../../server/settings.js';
import { startDatabaseProxy } from '../../support/databaseProxy.mjs';
import { requestCertificate } from '../../support/requestCertificate.mjs';
import { createTestDatabase } from '../../support/testDatabase.mjs';

const MIGRATED_MESSAGE = 'Database is up to date';
const RETRY_MESSAGE = 'Migrations failed; retrying';

let samples;
let database;
let proxy;
let logEvents;
let server;

beforeEach(async () => {
  samples = await startSampleCertificates({ allowsInternet: false });
  database = await createTestDatabase();
  proxy = await startDatabaseProxy(database.url);
  logEvents = new EventEmitter();
});

afterEach(async () => {
  await server?.close();
  await Promise.all([proxy.close(), samples.close()]);
  await database.drop();
});

/** Starts the server behind the database proxy, and resolves to its URL once it has logged `message`. */
async function startUntilLogged(message, dependencies = samples.dependencies) {
  const settings = parseSettings({ DATABASE_URL: proxy.url, PORT: '0', LISTEN_ADDRESS: '127.0.0.1' });
  const logger = createLogger('info', { write: (line) => logEvents.emit(JSON.parse(line).msg) });
  [server] = await Promise.all([
    startServer({ settings, logger, ...dependencies }),
    once(logEvents, message),
  ]);
  return `http://127.0.0.1:${server.port}`;
}

/** The product table is empty, so 'product_not_found' shows that the database answered. */
async function fetchProductError(serverUrl) {
  const response = await fetch(`${serverUrl}/v1/product/4006381333931`);
  return (await response.json()).error;
}

test('certificates are answered when the database is down from the start', async () => {
  proxy.setMode('down');
  const serverUrl = await startUntilLogged(RETRY_MESSAGE);

  const { body } = await requestCertificate(serverUrl, 'www.paypal.com');

  expect(body.valid).toBe(true);
  expect(await fetchProductError(serverUrl)).toBe('database_unavailable');
});

test('migrations are retried until the database is up', async () => {
  proxy.setMode('down');
  const serverUrl = await startUntilLogged(RETRY_MESSAGE);

  proxy.setMode('up');
  await once(logEvents, MIGRATED_MESSAGE);

  expect(await fetchProductError(serverUrl)).toBe('product_not_found');
});

test.each(['down', 'silent'])('the server outlasts a database that goes %s and returns', async (mode) => {
  const serverUrl = await startUntilLogged(MIGRATED_MESSAGE);
  await fetchProductError(serverUrl);

  proxy.setMode(mode);
  expect(await fetchProductError(serverUrl)).toBe('database_unavailable');
  expect((await requestCertificate(serverUrl, 'example.com')).body.valid).toBe(true);

  proxy.setMode('up');
  expect(await fetchProductError(serverUrl)).toBe('product_not_found');
});

test('closing lets a request in progress finish', async () => {
  let closing;
  function readCertificate(host, signal) {
    closing = server.close();
    server = null;
    return samples.dependencies.readCertificate(host, signal);
  }
  const serverUrl = await startUntilLogged(MIGRATED_MESSAGE, { readCertificate });

  const { body } = await requestCertificate(serverUrl, 'example.com');

  expect(body.valid).toBe(true);
  await expect(closing).resolves.toBeUndefined();
});
