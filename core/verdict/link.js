import { parse as parseHost } from 'tldts';
import { URL } from 'whatwg-url-minimum';

import { removeTrailingDot } from '../hosts/index.js';

const HOST_OPTIONS = { allowPrivateDomains: true, extractHostname: false, validateHostname: false };

// Above any real host: DNS allows 253 characters, after punycode has lengthened the non-ASCII ones.
const MAX_WRITTEN_HOST_LENGTH = 300;
const MAX_NON_ASCII_COUNT = 64;
const AUTHORITY = /^[\0- ]*(?:[a-z]+:[/\\]*|[/\\]{2,})([^/\\?#]*)/i;

/** Punycode takes quadratic time, so a host that no browser could reach is refused before it is parsed. */
function hasOversizedHost(text) {
  if (text.length <= MAX_NON_ASCII_COUNT) return false;
  const authority = AUTHORITY.exec(text.replace(/[\t\n\r]/g, ''))?.[1] ?? '';
  const host = authority.slice(authority.lastIndexOf('@') + 1);
  return (
    host.length > MAX_WRITTEN_HOST_LENGTH || host.replace(/[\0-\x7f]+/g, '').length > MAX_NON_ASCII_COUNT
  );
}

/** Parses an absolute http(s) URL as a browser does. Returns null for anything else. */
export function parseLink(text, baseUrl) {
  if (hasOversizedHost(text)) return null;
  const url = URL.parse(text, baseUrl);
  if (url?.protocol !== 'http:' && url?.protocol !== 'https:') return null;

  const { href, protocol, username, password, hostname: host, port, pathname, search, hash } = url;
  const { domain, subdomain, publicSuffix, isIp, isPrivate } = parseHost(
    removeTrailingDot(host),
    HOST_OPTIONS,
  );
  return {
    href,
    protocol,
    username,
    password,
    host,
    port,
    pathname,
    search,
    hash,
    // The registrable domain, private suffixes included: a.github.io, not github.io.
    domain: domain ?? host,
    subdomain: subdomain ?? '',
    publicSuffix: publicSuffix ?? '',
    hasPrivateSuffix: Boolean(isPrivate),
    isIp: Boolean(isIp),
  };
}

/** Like parseLink, but takes an address without a scheme as https, and sets `isSchemeAssumed` on it. */
export function parseWrittenLink(text) {
  if (/^https?:/i.test(text)) return parseLink(text);
  const link = parseLink(`https://${text}`);
  return link && { ...link, isSchemeAssumed: true };
}
