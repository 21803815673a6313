import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const SOCKET_DIRECTORY = '/var/run/postgresql';

/** The URL of `databaseName` on the local PostgreSQL. Honours PGHOST, PGPORT, PGUSER and PGPASSWORD. */
function getLocalDatabaseUrl(databaseName) {
  const { PGHOST, PGPORT = '5432', PGUSER = userInfo().username, PGPASSWORD = '' } = process.env;
  // Debian allows password-less logins only through the Unix socket.
  const hasSocket = existsSync(`${SOCKET_DIRECTORY}/.s.PGSQL.${PGPORT}`);
  const host = PGHOST ?? (hasSocket ? SOCKET_DIRECTORY : '127.0.0.1');

  const url = new URL(`postgres://localhost:${PGPORT}/${databaseName}`);
  url.username = PGUSER;
  url.password = PGPASSWORD;
  if (host.startsWith('/')) url.searchParams.set('host', host);
  else url.hostname = host;
  return url.href;
}

export async function runStatement(databaseUrl, sql, params) {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  await client.connect();
  try {
    return await client.query(sql, params);
  } finally {
    await client.end();
  }
}

/** Creates `databaseName` unless it exists, and returns its URL. */
export async function ensureLocalDatabase(databaseName) {
  const adminUrl = getLocalDatabaseUrl('postgres');
  const { rowCount } = await runStatement(adminUrl, 'SELECT 1 FROM pg_database WHERE datname = $1', [
    databaseName,
  ]);
  if (rowCount === 0) {
    await runStatement(
      adminUrl,
      `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} ENCODING 'UTF8' TEMPLATE template0`,
    );
  }
  return getLocalDatabaseUrl(databaseName);
}

export async function dropLocalDatabase(databaseName) {
  const sql = `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`;
  await runStatement(getLocalDatabaseUrl('postgres'), sql);
}
