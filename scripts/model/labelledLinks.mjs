import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { describeSite } from '../../core/verdict/address/site.js';
import { parseLink } from '../../core/verdict/link.js';

export const FOLD_COUNT = 5;
// One site in five is held out.
const HELD_OUT_MODULUS = 5;

/** The known domains come from the same directory as these sources, which would flatter a false-alarm rate. */
export function overlapsKnownDomains(source) {
  return source.startsWith('nsi-') || ['atp-stores', 'packages'].includes(source);
}

/**
 * Sites are split by name, so that one name under several endings stays on one side. Pages on a shared
 * service have separate owners and never reach the model, so each is split by itself.
 */
function getSplitKey(site) {
  const isSharedService = !site.platform && (site.isKnown || site.redirectorKind || site.publicationKind);
  return isSharedService ? site.host + site.resource : site.name || site.host;
}

export function createRow(link, source, isPhishing) {
  const site = describeSite(link);
  const digest = createHash('sha256').update(getSplitKey(site)).digest();
  const isHeldOut = digest.readUInt32BE(0) % HELD_OUT_MODULUS === 0;
  return { link, site, source, isPhishing, isHeldOut, fold: digest.readUInt32BE(4) % FOLD_COUNT };
}

function readRows(filePath, isPhishing) {
  const [, ...lines] = readFileSync(filePath, 'utf8').trim().split(/\r?\n/);
  return lines.flatMap((line, index) => {
    const [url, source = 'unnamed'] = line.split('\t');
    const link = parseLink(url);
    if (!link) console.warn(`${filePath}:${index + 2}: skipped, not an http(s) URL`);
    return link ? createRow(link, source, isPhishing) : [];
  });
}

/** Reads links/phishing.tsv and links/legitimate.tsv: a header line, then `url` and `source` columns. */
export function readLabelledLinks(dataDirectory) {
  return [
    ...readRows(path.join(dataDirectory, 'links/phishing.tsv'), true),
    ...readRows(path.join(dataDirectory, 'links/legitimate.tsv'), false),
  ];
}
