import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { DEV_DIRECTORY, EXPO_CLI_PATH, getExpoEnvironment } from '../scripts/expoCli.mjs';
import { startDevBackend } from './backend/index.mjs';
import { APP_PORT, BACKEND_PORT } from './ports.mjs';
import { ensureLocalDatabase, runStatement } from './postgres.mjs';

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

async function prepareDatabase() {
  try {
    const databaseUrl = process.env.DATABASE_URL || (await ensureLocalDatabase('wary_dev'));
    await runStatement(databaseUrl, 'SELECT 1');
    return databaseUrl;
  } catch (error) {
    return exitWithMessage(
      `Wary cannot use PostgreSQL (${error.message || error.code}): start it, or set DATABASE_URL to a database that it can reach.`,
    );
  }
}

async function startBackend(databaseUrl) {
  try {
    // On every interface, like Metro, so that a phone on the same network can reach it.
    return await startDevBackend({ databaseUrl, port: BACKEND_PORT, host: '0.0.0.0', allowsInternet: true });
  } catch (error) {
    if (error.code !== 'EADDRINUSE') throw error;
    return exitWithMessage(`Port ${BACKEND_PORT} is in use: stop the program that listens on it.`);
  }
}

const backend = await startBackend(await prepareDatabase());

const expoProcess = spawn(process.execPath, [EXPO_CLI_PATH, 'start', '--dev-client', '--port', APP_PORT], {
  cwd: DEV_DIRECTORY,
  env: getExpoEnvironment(),
  stdio: ['ignore', 'inherit', 'inherit'],
});
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expoProcess.kill('SIGINT'));

console.log(`
  Wary            http://localhost:${APP_PORT}
  Sample codes    http://localhost:${BACKEND_PORT}/dev/codes
  Stand-in store  http://localhost:${BACKEND_PORT}/dev/store

  Ctrl-C stops the app and the server.
`);

const [exitCode] = await once(expoProcess, 'exit');
await backend.close();
process.exit(exitCode ?? 0);
