import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { gzipSync } from 'node:zlib';

import { describeError } from '../../../server/products/import/report.js';
import { setUpProductFixture } from './productFixture.mjs';

const COMMAND_PATH = fileURLToPath(new URL('../../../server/products/importCommand.js', import.meta.url));
const CSV = 'barcode,name\n96385074,Crème\n';

const fixture = setUpProductFixture();

function runCommand(args, env = { DATABASE_URL: fixture.database.url }) {
  return spawnSync(process.execPath, [COMMAND_PATH, ...args], { env, encoding: 'utf8' });
}

test('stores the credit line with each product', async () => {
  runCommand([await fixture.writeFile('products.csv', CSV), '--credit', 'Data from Example']);

  expect(await fixture.selectRows()).toMatchObject([{ name: 'Crème', credit: 'Data from Example' }]);
});

test('prints the skipped rows by cause, and the ignored columns', async () => {
  const content = 'barcode,name,aisle\n96385074,Oats,4\n96385075,Rye,4\n96385076,Rice,5\n';
  const { status, stdout } = runCommand([await fixture.writeFile('products.csv', content)]);

  expect(status).toBe(0);
  expect(stdout.trimEnd().split('\n')).toEqual([
    'Imported 1 row.',
    'Skipped 2 rows:',
    '  2: barcode has a wrong check digit (first at line 3: "96385075")',
    'Ignored 1 column: "aisle"',
  ]);
});

test('fails when no row could be imported', async () => {
  expect(runCommand([await fixture.writeFile('products.csv', 'barcode,name\n')]).status).toBe(1);
});

test('says in one sentence that DATABASE_URL is missing', () => {
  expect(runCommand(['products.csv'], {})).toMatchObject({
    status: 1,
    stderr: 'Set DATABASE_URL to the PostgreSQL database, such as postgres://user@localhost/wary.\n',
  });
});

test.each([
  ['an empty file', '', 'The file is empty'],
  ['a table with no header', '96385074,Oats\n', 'No column is named "barcode"'],
  ['a JSON array', '[\n  {"code": "96385074"}\n]', 'one JSON object on each line'],
  ['text that is not UTF-8', Buffer.from(CSV, 'latin1'), '--encoding'],
  ['a truncated gzip file', gzipSync(CSV).subarray(0, 30), 'truncated or corrupt'],
  ['a line over the length limit', 'x'.repeat(8_000_001), 'longer than 8000000'],
  ['an unclosed quote', 'barcode,name\n96385074,"Oats\n', 'Quote Not Closed'],
])('names the cause for %s', async (_description, content, expectedText) => {
  expect(await fixture.importFile(content).catch(describeError)).toContain(expectedText);
});
