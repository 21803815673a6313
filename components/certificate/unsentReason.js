import { findPhi } from '@wary/core/phi';
import { isPublicHostName, parseLink } from '@wary/core/verdict';

/** Why the host of `link` was not sent to the server, as a key under `certificate.unsent`. */
export function getUnsentReason(link) {
  const parsedLink = parseLink(link.href);
  // Clinical mode masks PHI before the card gets the link, and a masked host no longer parses to itself.
  if (parsedLink?.host !== link.host) return 'personalData';
  if (parsedLink.isIp) return 'numericHost';
  if (!isPublicHostName(link.host)) return 'privateHost';
  if (parsedLink.port) return 'unusualPort';
  return findPhi(link.host).length > 0 ? 'personalData' : 'hostLimit';
}
