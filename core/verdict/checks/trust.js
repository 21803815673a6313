import { findNameLure, isPlantedPage } from '../address/lures.js';
import { describeSite } from '../address/site.js';
import { matchBrandInHost } from '../brands/hostMatch.js';
import { DANGEROUS_SCORE, SUSPICIOUS_SCORE, createFailure, createPass, createWarning } from '../findings.js';
import { findScamLikePart } from '../model/index.js';

const DIGIT_HEAVY = /(?:\d\D*){4}/;
const UNPRONOUNCEABLE = /[b-df-hj-np-tv-xz]{5}/;

const createDoubt = (reason, params) => createWarning(reason, params, SUSPICIOUS_SCORE);
const needsAttention = (finding) => Boolean(finding) && finding.status !== 'pass';

/** Whether an earlier check has already said what is wrong with the name, more exactly than the model can. */
function hasNameWarning({ homoglyph, lookalike, tld, length }) {
  return [homoglyph, lookalike, tld, length].some(needsAttention);
}

/** A borrowed brand may be a fan or a reseller. It takes a second, independent sign to call it impersonation. */
function isImpersonation({ kind, keyword, hasRequest }, site) {
  if (kind === 'domainInSubdomain') return true;
  const isThrowaway =
    site.abusedSuffix !== null || (site.publicationKind !== null && site.name !== keyword.text);
  return keyword.isAmbiguous ? hasRequest && isThrowaway : hasRequest || isThrowaway;
}

function explainScamLikePart(part, { labels }) {
  if (part === 'path') return 'scamLikePath';
  if (DIGIT_HEAVY.test(labels)) return 'scamLikeDigits';
  return UNPRONOUNCEABLE.test(labels) ? 'scamLikeLetters' : 'scamLikeName';
}

function inspectUnknownSite(site, { certificate, findings }) {
  const nameLure = site.isVetted ? null : findNameLure(site);
  if (nameLure) return createDoubt(nameLure);

  const part =
    site.isVetted || site.labels === '' || hasNameWarning(findings) ? null : findScamLikePart(site);
  if (part) return createDoubt(explainScamLikePart(part, site));

  const isClean = certificate?.valid && !Object.values(findings).some(needsAttention);
  return isClean ? createPass('unknownVerified') : createDoubt('unknown');
}

export const trustCheck = {
  code: 'trust',
  inspectLink(link, context) {
    const site = describeSite(link);
    const brandMatch = matchBrandInHost(site);
    // A disguised brand is Dangerous through check 4 alone.
    if (brandMatch && !brandMatch.substitution && isImpersonation(brandMatch, site)) {
      return createFailure('impersonation', { brand: brandMatch.keyword.brand.name }, DANGEROUS_SCORE);
    }

    if (site.redirectorKind || needsAttention(context.findings.shortener))
      return createDoubt('hiddenDestination');
    if (site.publicationKind)
      return createDoubt(site.publicationKind, { service: site.platform ?? site.domain });
    if (site.isKnown && !brandMatch) return createPass('known');
    return isPlantedPage(site) ? createDoubt('plantedPage') : inspectUnknownSite(site, context);
  },
};
