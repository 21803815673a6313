import { describeSite, isKnownDomain } from '../address/site.js';
import { SUSPICIOUS_SCORE, createPass, createWarning } from '../findings.js';
import { parseLink } from '../link.js';
import { findRedirectTargets } from '../redirectTargets.js';

const MAX_TARGET_COUNT = 10;

export const shortenerCheck = {
  code: 'shortener',
  inspectLink(link) {
    const site = describeSite(link);
    const targetUrls = findRedirectTargets(link);
    if (targetUrls.length > MAX_TARGET_COUNT) return createWarning('manyTargets', {}, SUSPICIOUS_SCORE);

    const otherDomains = targetUrls
      .map((url) => parseLink(url)?.domain)
      .filter((domain) => domain && domain !== link.domain);
    // Known sites hand over to each other at every sign-in and checkout.
    const isHandover = site.isKnown && !site.redirectorKind;
    const destination = otherDomains.find((domain) => !isHandover || !isKnownDomain(domain));
    if (destination) return createWarning('redirect', { destination }, SUSPICIOUS_SCORE);

    if (site.redirectorKind)
      return createWarning(site.redirectorKind, { domain: link.domain }, SUSPICIOUS_SCORE);
    if (otherDomains.length > 0) return createPass('knownDestination', { destination: otherDomains[0] });
    return createPass('direct');
  },
};
