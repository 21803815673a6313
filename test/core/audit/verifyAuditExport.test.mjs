import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { EMPTY_HEAD, createAnchor, createEntry, serializeExport, verifyExport } from '@wary/core/audit';

const SCRIPT_PATH = fileURLToPath(new URL('../../../scripts/verifyAuditExport.mjs', import.meta.url));
const EVENT = { at: '2027-01-08T12:00:00.000Z', action: 'setting.changed', targetId: 'clinicalMode=true' };

const computeSha256 = (text) => createHash('sha256').update(text).digest('hex');

async function createTrail(event = EVENT) {
  const entries = [];
  while (entries.length < 3)
    entries.push(await createEntry(entries.at(-1) ?? EMPTY_HEAD, event, computeSha256));
  return { exportedAt: EVENT.at, anchor: createAnchor(entries.at(-1)), entries };
}

async function findExportBreak(trail) {
  return (await verifyExport(serializeExport(trail), computeSha256)).firstBreak;
}

function runScript(fileText) {
  const directory = mkdtempSync(path.join(tmpdir(), 'wary-audit-'));
  try {
    writeFileSync(path.join(directory, 'trail.json'), fileText);
    return spawnSync(process.execPath, [SCRIPT_PATH, path.join(directory, 'trail.json')], {
      encoding: 'utf8',
    });
  } finally {
    rmSync(directory, { recursive: true });
  }
}

test('an entry hash is the SHA-256 of prevHash and the documented JSON array', async () => {
  const { hash } = await createEntry(EMPTY_HEAD, EVENT, computeSha256);

  expect(hash).toBe(
    computeSha256(`${'0'.repeat(64)}[1,"2027-01-08T12:00:00.000Z","setting.changed","clinicalMode=true"]`),
  );
});

test.each(['at', 'action', 'targetId', 'prevHash', 'hash'])(
  'an edited %s breaks the chain',
  async (field) => {
    const trail = await createTrail();
    trail.entries[1][field] = 'edited';

    expect(await findExportBreak(trail)).toEqual({ seq: 2, reason: 'edited' });
  },
);

test.each([1, 2, 3])('removing entry %d breaks the chain there', async (seq) => {
  const trail = await createTrail();
  trail.entries.splice(seq - 1, 1);

  expect(await findExportBreak(trail)).toEqual({ seq, reason: 'missing' });
});

test('an edited and rehashed entry unlinks the next one', async () => {
  const trail = await createTrail();
  trail.entries[1] = await createEntry(trail.entries[0], { ...EVENT, targetId: null }, computeSha256);

  expect(await findExportBreak(trail)).toEqual({ seq: 3, reason: 'unlinked' });
});

test('a rebuilt chain does not match the anchor', async () => {
  const { entries } = await createTrail({ ...EVENT, targetId: null });

  expect(await findExportBreak({ ...(await createTrail()), entries })).toEqual({ seq: 3, reason: 'rebuilt' });
});

test.each([
  ['{', 'not valid JSON'],
  ['null', '"format" must be'],
  ['{"format":"wary-audit-trail","version":2}', 'Unsupported "version" 2'],
  ['{"format":"wary-audit-trail","version":1,"entries":[]}', '"entries" must be'],
  ['{"format":"wary-audit-trail","version":1,"entries":[null]}', '"entries" must be'],
])('%s is rejected', async (fileText, message) => {
  await expect(verifyExport(fileText, computeSha256)).rejects.toThrow(message);
});

describe('the command', () => {
  test('exits with 0 for an intact file, also with a byte order mark and CRLF line ends', async () => {
    const trail = await createTrail();

    expect(runScript(`\ufeff${serializeExport(trail).replaceAll('\n', '\r\n')}`)).toMatchObject({
      status: 0,
      stdout: `Intact through entry 3, head ${trail.anchor.hash}\n`,
    });
  });

  test('exits with 1 and names the first broken entry', async () => {
    const trail = await createTrail();
    trail.entries[1].action = 'scan.viewed';

    expect(runScript(serializeExport(trail))).toMatchObject({
      status: 1,
      stdout: 'Chain break at entry 2: edited\n',
    });
  });

  test('exits with 2 for a file that is not an export', () => {
    expect(runScript('hello')).toMatchObject({ status: 2, stderr: 'The file is not valid JSON\n' });
  });
});
