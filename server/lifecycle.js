import { once } from 'node:events';
import { createServer } from 'node:http';
import pRetry from 'p-retry';

import { createApp } from './app.js';
import { connectDatabase, runMigrations } from './database.js';

const QUERY_TIMEOUT_MS = 5000;
const MAX_MIGRATION_RETRY_DELAY_MS = 15_000;
const IDLE_SWEEP_INTERVAL_MS = 50;
const HTTP_OPTIONS = {
  requestTimeout: 10_000,
  connectionsCheckingInterval: 2000,
  // Above the usual 60 s idle timeout of load balancers, so that the balancer closes a connection first.
  keepAliveTimeout: 65_000,
};

// Migrations get their own pool, because they may take longer than QUERY_TIMEOUT_MS.
async function migrateDatabase(databaseUrl) {
  const sequelize = connectDatabase(databaseUrl);
  try {
    await runMigrations(sequelize);
  } finally {
    await sequelize.close();
  }
}

async function migrateWithRetries({ settings, logger }, signal) {
  try {
    await pRetry(() => migrateDatabase(settings.DATABASE_URL), {
      retries: Infinity,
      maxTimeout: MAX_MIGRATION_RETRY_DELAY_MS,
      signal,
      // Umzug wraps the error of a failed migration.
      onFailedAttempt: ({ error }) =>
        logger.warn({ error: error.cause ?? error }, 'Migrations failed; retrying'),
    });
    logger.info('Database is up to date');
  } catch (error) {
    if (!signal.aborted) throw error;
  }
}

/**
 * Listens at once and migrates in the background, so that certificates are served while the database is down.
 * `dependencies` holds `settings`, `logger` and whatever else createApp accepts. Resolves to `{ port, close }`;
 * `close` lets requests in progress finish.
 */
export async function startServer(dependencies) {
  const { settings, logger } = dependencies;
  const sequelize = connectDatabase(settings.DATABASE_URL, { queryTimeoutMs: QUERY_TIMEOUT_MS });
  const server = createServer(HTTP_OPTIONS, createApp({ ...dependencies, sequelize }));
  await once(server.listen(settings.PORT, settings.LISTEN_ADDRESS), 'listening');
  const { port } = server.address();
  logger.info({ port }, 'Server is listening');

  const migrationController = new AbortController();
  migrateWithRetries(dependencies, migrationController.signal);

  async function closeServer() {
    migrationController.abort();
    // server.close() ends only the connections that are idle at that moment.
    const sweepTimer = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_INTERVAL_MS);
    await once(server.close(), 'close');
    clearInterval(sweepTimer);
    await sequelize.close();
  }

  return { port, close: closeServer };
}
