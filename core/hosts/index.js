import ipaddr from 'ipaddr.js';
import { parse as parseHost } from 'tldts';

const MAX_HOST_LENGTH = 253;
const PARSE_OPTIONS = { extractHostname: false, validateHostname: false };
const DNS_LABEL = /^[a-z0-9_-]{1,63}$/;

// On the public suffix list, but not sites that public DNS resolves (home.arpa, Tor).
const SPECIAL_USE_TLDS = new Set(['arpa', 'onion']);

const GLOBAL_UNICAST_RANGE = '2000::/3';
const RESERVED_RANGES_BY_KIND = {
  ipv4: [
    '0.0.0.0/8',
    '10.0.0.0/8',
    '100.64.0.0/10',
    '127.0.0.0/8',
    // Azure's host agent, which has a public-looking address.
    '168.63.129.16/32',
    '169.254.0.0/16',
    '172.16.0.0/12',
    '192.0.0.0/24',
    '192.0.2.0/24',
    '192.88.99.0/24',
    '192.168.0.0/16',
    '198.18.0.0/15',
    '198.51.100.0/24',
    '203.0.113.0/24',
    '224.0.0.0/4',
    '240.0.0.0/4',
  ],
  ipv6: ['2001::/23', '2001:db8::/32', '2002::/16', '3fff::/20'],
};

/** Whether `address`, in dotted decimal or IPv6 notation without brackets, is routable on the internet. */
export function isPublicIpAddress(address) {
  if (!ipaddr.IPv4.isValidFourPartDecimal(address) && !ipaddr.IPv6.isValid(address)) return false;

  const parsedAddress = ipaddr.parse(address);
  const AddressFamily = parsedAddress.kind() === 'ipv4' ? ipaddr.IPv4 : ipaddr.IPv6;
  const isInRange = (range) => parsedAddress.match(AddressFamily.parseCIDR(range));
  if (parsedAddress.kind() === 'ipv6' && !isInRange(GLOBAL_UNICAST_RANGE)) return false;
  return !RESERVED_RANGES_BY_KIND[parsedAddress.kind()].some(isInRange);
}

/** `host` without the root label's dot: "example.com." and "example.com" are one site. */
export function removeTrailingDot(host) {
  return host.endsWith('.') ? host.slice(0, -1) : host;
}

/** Whether the lower-case `label` is a top-level domain of the public DNS. */
export function isTopLevelDomain(label) {
  // The public suffix list has some countries, such as .za, only with a second level.
  return !SPECIAL_USE_TLDS.has(label) && parseHost(`co.${label}`, PARSE_OPTIONS).isIcann === true;
}

/**
 * Whether `host` is a lower-case ASCII DNS name under a real top-level domain. IP literals, single labels
 * and names under any other ending (.local, .corp, .internal, .test) are not.
 */
export function isPublicHostName(host) {
  const name = removeTrailingDot(host);
  if (name.length > MAX_HOST_LENGTH) return false;

  const labels = name.split('.');
  if (labels.length < 2 || !labels.every((label) => DNS_LABEL.test(label))) return false;
  return isTopLevelDomain(labels[labels.length - 1]);
}

/** Whether `host`, as parseLink gives it, is an intranet name or a non-public IP literal. */
export function isPrivateHost(host) {
  return !isPublicHostName(host) && !isPublicIpAddress(host.replace(/^\[(.*)\]$/, '$1'));
}
