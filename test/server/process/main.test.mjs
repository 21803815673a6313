import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

import { createTestDatabase } from '../../support/testDatabase.mjs';

const MAIN_PATH = fileURLToPath(new URL('../../../server/main.js', import.meta.url));

let database;
let serverProcess;

beforeAll(async () => {
  database = await createTestDatabase();
});

afterEach(() => serverProcess.kill('SIGKILL'));
afterAll(() => database.drop());

function spawnServer(environment) {
  const env = { PORT: '0', LISTEN_ADDRESS: '127.0.0.1', ...environment };
  serverProcess = spawn(process.execPath, [MAIN_PATH], { env });
}

test('the server answers /health and exits with code 0 on SIGTERM', async () => {
  spawnServer({ DATABASE_URL: database.url });
  const [firstLine] = await once(createInterface(serverProcess.stdout), 'line');

  const response = await fetch(`http://127.0.0.1:${JSON.parse(firstLine).port}/health`);
  expect(await response.json()).toEqual({ status: 'ok' });

  serverProcess.kill('SIGTERM');
  expect(await once(serverProcess, 'exit')).toEqual([0, null]);
});

test('the server exits with code 1 and names a missing setting', async () => {
  spawnServer({});

  const [errorOutput, [exitCode]] = await Promise.all([
    text(serverProcess.stderr),
    once(serverProcess, 'exit'),
  ]);

  expect(exitCode).toBe(1);
  expect(errorOutput).toContain('DATABASE_URL');
});
