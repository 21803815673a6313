import { findScriptTrick } from '../address/scripts.js';
import { describeSite, isKnownDomain } from '../address/site.js';
import { createDisguise } from '../brands/disguise.js';
import { matchBrandInHost } from '../brands/hostMatch.js';
import { foldToAscii } from '../brands/skeleton.js';
import { DANGEROUS_SCORE, createFailure, createPass } from '../findings.js';

function createImitationFinding(site, markedIndexes, brand) {
  return {
    ...createFailure('imitation', { brand: brand.name, brandDomain: brand.domains[0] }, DANGEROUS_SCORE),
    disguise: createDisguise(site, markedIndexes, brand),
  };
}

function inspectScripts(site) {
  const labels = site.displayHost.split('.');
  const tricks = labels.map((label) => findScriptTrick(label, labels[labels.length - 1]));
  const trick = tricks.find(Boolean);
  if (!trick) return createPass('international');

  const markedIndexes = labels
    .flatMap((label, index) => Array.from(`${label}.`, (character) => tricks[index]?.isDeceiving(character)))
    .flatMap((isMarked, index) => (isMarked ? index : []));
  const apparentDomain = foldToAscii(labels.slice(-site.domain.split('.').length).join('.'));
  if (apparentDomain !== site.domain && isKnownDomain(apparentDomain)) {
    return createImitationFinding(site, markedIndexes, { name: apparentDomain, domains: [apparentDomain] });
  }
  return { ...createFailure(trick.kind), disguise: createDisguise(site, markedIndexes) };
}

export const homoglyphCheck = {
  code: 'homoglyph',
  inspectLink(link) {
    const site = describeSite(link);
    if (!/(?:^|\.)xn--/.test(site.host)) return createPass('plain');
    if (/(?:^|\.)xn--/.test(site.displayHost)) return createFailure('oddCharacters');

    const match = matchBrandInHost(site);
    return match?.kind === 'foreignLetters'
      ? createImitationFinding(site, match.markedIndexes, match.keyword.brand)
      : inspectScripts(site);
  },
};
