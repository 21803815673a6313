import { isPublicHostName, removeTrailingDot } from '../hosts/index.js';
import { createPhiMasker } from '../phi/index.js';

const MAX_HOST_COUNT = 5;

function findSkipReason(link, maskPhiOfPayload) {
  if (link.isIp) return 'numericHost';
  if (!isPublicHostName(link.host)) return 'privateHost';
  // The server reads the certificate on port 443, which says nothing about any other port.
  if (link.port) return 'unusualPort';
  return maskPhiOfPayload(link.host) === link.host ? null : 'personalData';
}

/**
 * Decides which host names of `links` may leave the phone. Returns `hosts`, and `lookups`, which maps each link
 * to `{ certificateHost, skipReason }`. One of the two is null; `skipReason` is a reason of check 13.
 */
export function planCertificateLookups(links, payloadText) {
  const maskPhiOfPayload = createPhiMasker(payloadText);
  const hosts = new Set();
  const lookups = new Map();

  for (const link of links) {
    const host = removeTrailingDot(link.host);
    const isOverLimit = hosts.size === MAX_HOST_COUNT && !hosts.has(host);
    const skipReason = isOverLimit ? 'hostLimit' : findSkipReason(link, maskPhiOfPayload);
    if (!skipReason) hosts.add(host);
    lookups.set(link, { certificateHost: skipReason ? null : host, skipReason });
  }
  return { hosts: [...hosts], lookups };
}
