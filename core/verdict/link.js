import { parse as parseHost } from 'tldts';
import { URL } from 'whatwg-url-minimum';

const HOST_OPTIONS = { allowPrivateDomains: true, extractHostname: false, validateHostname: false };

/** Parses an absolute http(s) URL as a browser does. Returns null for anything else. */
export function parseLink(text, baseUrl) {
  const url = URL.parse(text, baseUrl);
  if (url?.protocol !== 'http:' && url?.protocol !== 'https:') return null;

  const { href, protocol, username, password, hostname: host, port, pathname, search, hash } = url;
  const { domain, subdomain, publicSuffix, isIp, isPrivate } = parseHost(host, HOST_OPTIONS);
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
