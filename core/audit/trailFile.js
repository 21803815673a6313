import { findAnchorBreak } from './anchor.js';
import { EMPTY_HEAD, findChainBreak, selectFirstBreak } from './chain.js';

const FORMAT = 'wary-audit-trail';
const VERSION = 1;

export function serializeExport({ exportedAt, anchor, entries }) {
  return `${JSON.stringify({ format: FORMAT, version: VERSION, exportedAt, anchor, entries }, null, 1)}\n`;
}

function parseExport(fileText) {
  let document;
  try {
    document = JSON.parse(fileText.trim());
  } catch {
    throw new Error('The file is not valid JSON');
  }
  if (document?.format !== FORMAT) throw new Error(`"format" must be "${FORMAT}"`);
  if (document.version !== VERSION) {
    throw new Error(`Unsupported "version" ${JSON.stringify(document.version)}: expected ${VERSION}`);
  }
  const { entries } = document;
  if (!Array.isArray(entries) || entries.length === 0 || entries.includes(null)) {
    throw new Error('"entries" must be a non-empty array of objects');
  }
  return document;
}

/** Resolves to `{ entryCount, headHash, firstBreak }`. Rejects when `fileText` is not a version 1 export. */
export async function verifyExport(fileText, computeSha256) {
  const { anchor, entries } = parseExport(fileText);
  const lastEntry = entries[entries.length - 1];
  const anchoredEntry = entries.find(({ seq }) => seq === anchor?.seq);
  const firstBreak = selectFirstBreak([
    await findChainBreak(EMPTY_HEAD, entries, computeSha256),
    findAnchorBreak(anchor, { firstEntry: entries[0], lastEntry, anchoredEntry }),
  ]);
  return { entryCount: entries.length, headHash: lastEntry.hash, firstBreak };
}
