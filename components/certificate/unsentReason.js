import { findPhi } from '@wary/core/phi';
import { isPrivateHost, parseLink } from '@wary/core/verdict';

/** Why the host of `link` was not sent to the server: `{ reason, params }`, a key under `certificate.unsent`. */
export function getUnsentReason(link) {
  const parsedLink = parseLink(link.href);
  // Clinical mode masks PHI before the card gets the link, and a masked host no longer parses to itself.
  const isMasked = parsedLink?.host !== link.host;
  if (isMasked || findPhi(link.host).length > 0) return { reason: 'healthInformation' };
  if (isPrivateHost(link.host)) return { reason: 'privateNetwork' };
  if (parsedLink.isIp) return { reason: 'numericAddress' };
  if (parsedLink.port) return { reason: 'otherPort', params: { port: parsedLink.port } };
  return { reason: 'tooManyHosts' };
}
