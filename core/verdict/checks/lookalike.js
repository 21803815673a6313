import { describeSite } from '../address/site.js';
import { createDisguise } from '../brands/disguise.js';
import { matchBrandInHost } from '../brands/hostMatch.js';
import { matchBrandInPath } from '../brands/pathMatch.js';
import { DANGEROUS_SCORE, SUSPICIOUS_SCORE, createFailure, createPass, createWarning } from '../findings.js';

function describeBrand(brand, site) {
  return { brand: brand.name, brandDomain: brand.domains[0], domain: site.domain };
}

function createHostFinding({ kind, keyword: { brand }, start, end, markedIndexes, substitution }, site) {
  const params = {
    ...describeBrand(brand, site),
    name: [...site.displayHost].slice(start, end).join(''),
    ...(substitution && { found: substitution.found, expected: substitution.expected }),
  };
  return {
    ...createFailure(kind, params, substitution ? DANGEROUS_SCORE : SUSPICIOUS_SCORE),
    disguise: createDisguise(site, markedIndexes, brand),
  };
}

export const lookalikeCheck = {
  code: 'lookalike',
  inspectLink(link) {
    const site = describeSite(link);
    const hostMatch = matchBrandInHost(site);
    if (hostMatch) return createHostFinding(hostMatch, site);

    const pathBrand = site.isKnown ? null : matchBrandInPath(site.path);
    if (pathBrand) return createWarning('path', describeBrand(pathBrand, site), SUSPICIOUS_SCORE);
    return createPass('none');
  },
};
