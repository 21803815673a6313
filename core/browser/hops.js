import { isPrivateHost } from '../hosts/index.js';
import { MAX_PAYLOAD_LENGTH, judge, parseLink } from '../verdict/index.js';

/** The most addresses in one chain, the first and the final one included. */
export const MAX_HOP_COUNT = 10;

export function getOrigin({ protocol, host, port }) {
  return `${protocol}//${host}${port && `:${port}`}`;
}

/** The address without its credentials and fragment, so that no native URL parser can read another host. */
export function getRequestUrl(link) {
  return getOrigin(link) + link.pathname + link.search;
}

/** parseLink for an address that a site supplies. Parsing a megabyte of it would block the thread. */
export function parseReference(reference, baseUrl) {
  return reference.length > MAX_PAYLOAD_LENGTH ? null : parseLink(reference, baseUrl);
}

function upgradeLink(link, unencryptedHosts) {
  if (link.protocol === 'https:' || unencryptedHosts.has(link.host)) return link;
  return parseLink(link.href.replace('http:', 'https:'));
}

/**
 * Runs the local checks on the address that would be fetched for `targetLink`.
 * `consents` holds the Sets `dangerousHosts` and `unencryptedHosts` that the user has accepted.
 */
export function planHop(targetLink, { consents, certificateOf }) {
  const link = upgradeLink(targetLink, consents.unencryptedHosts);
  const isDangerous = judge(link.href, { certificateOf }).verdict === 'dangerous';
  return { targetLink, link, isUpgraded: link !== targetLink, isDangerous };
}

/** Returns why `hop` must not be fetched after `earlierHops`, or null. */
export function findStopReason(hop, earlierHops, consents) {
  if (isPrivateHost(hop.link.host)) return 'privateHost';
  if (hop.link.href.length > MAX_PAYLOAD_LENGTH) return 'longAddress';
  if (hop.isDangerous && !consents.dangerousHosts.has(hop.link.host)) return 'dangerous';

  const requestUrl = getRequestUrl(hop.link);
  if (!earlierHops.some(({ link }) => getRequestUrl(link) === requestUrl)) return null;
  // A site that sends its https address back to http loops only because of the upgrade.
  return hop.isUpgraded ? 'unencrypted' : 'loop';
}

/** The link to fetch for an image, stylesheet or script, or null when it is not a public web address. */
export function resolveResourceLink(reference, baseUrl, consents) {
  const link = reference.trim() === '' ? null : parseReference(reference, baseUrl);
  if (!link || isPrivateHost(link.host)) return null;
  return upgradeLink(link, consents.unencryptedHosts);
}
