import pg from 'pg';
import { ConnectionError, DatabaseError, QueryTypes, Sequelize } from 'sequelize';
import { Umzug } from 'umzug';

import { migrations as serverMigrations } from './migrations/index.js';

const CONNECT_TIMEOUT_MS = 3000;
const POOL_OPTIONS = { max: 10, acquire: 5000 };
// "wary" in ASCII.
const MIGRATION_LOCK_ID = 0x77617279;
// Connection exception, insufficient resources, operator intervention, and a table that is not migrated yet.
const OUTAGE_SQLSTATE = /^(08|53|57|42P01)/;

/** Returns a pool that connects on first use. Without `queryTimeoutMs`, a query may take any time. */
export function connectDatabase(databaseUrl, { queryTimeoutMs } = {}) {
  return new Sequelize(databaseUrl, {
    logging: false,
    pool: POOL_OPTIONS,
    dialectOptions: {
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      keepAlive: true,
      query_timeout: queryTimeoutMs,
    },
  });
}

/** Whether `error` means that the database cannot serve queries now, as opposed to a fault in one query. */
export function isDatabaseOutage(error) {
  if (error instanceof ConnectionError) return true;
  if (!(error instanceof DatabaseError)) return false;
  const isServerReply = error.original instanceof pg.DatabaseError;
  return !isServerReply || OUTAGE_SQLSTATE.test(error.original.code);
}

// Umzug's SequelizeStorage cannot join a transaction, so it could record a migration that is rolled back.
function createMigrationStorage(runQuery) {
  return {
    async executed() {
      await runQuery('CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)');
      const rows = await runQuery('SELECT name FROM migrations', { type: QueryTypes.SELECT });
      return rows.map(({ name }) => name);
    },
    logMigration: ({ name }) => runQuery('INSERT INTO migrations (name) VALUES ($1)', { bind: [name] }),
    unlogMigration: ({ name }) => runQuery('DELETE FROM migrations WHERE name = $1', { bind: [name] }),
  };
}

/** Applies the pending `migrations` in one transaction. Concurrent callers wait on an advisory lock. */
export async function runMigrations(sequelize, migrations = serverMigrations) {
  await sequelize.transaction(async (transaction) => {
    const runQuery = (sql, options) => sequelize.query(sql, { transaction, ...options });
    await runQuery('SELECT pg_advisory_xact_lock($1)', { bind: [MIGRATION_LOCK_ID] });

    const context = { queryInterface: sequelize.getQueryInterface(), transaction };
    await new Umzug({ migrations, context, storage: createMigrationStorage(runQuery) }).up();
  });
}
