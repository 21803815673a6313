import memoizeOne from 'memoize-one';
import punycode from 'punycode/punycode.js';
import { removeTrailingDot } from '../../hosts/index.js';
import { isBrandDomain, isImitatedBrandDomain } from '../brands/catalog.js';
import { listParentHosts } from '../lists/addressList.js';
import { KNOWN_DOMAINS } from '../lists/knownDomains.generated.js';
import { OPERATOR_DOMAINS } from '../lists/operators.js';
import {
  HOSTING_DOMAINS,
  HOSTING_FAMILY,
  PUBLIC_FORMS,
  PUBLIC_PAGES,
  TEMPLATE_DOMAINS,
} from '../lists/publishing.js';
import { FIXED_DESTINATIONS, QR_REDIRECTORS, SHORTENERS } from '../lists/redirectors.js';
import { ABUSED_SUFFIXES, GOVERNMENT_SUFFIXES, REGISTRY_SUFFIXES } from '../lists/suffixes.js';
import { decodePercentEscapes } from '../percentEncoding.js';

const MAX_PATH_LENGTH = 300;
const TRACKING_PARAMETER = /[?&](?:utm_\w+|fbclid|gclid|igsh(?:id)?)=[^&]*/gi;
const RANKED_DOMAINS = new Set(KNOWN_DOMAINS.split('\n'));

// Registries check who applies for a name under these.
const VETTED_SUFFIX =
  /(?:^|\.)(?:(?:gov|gob|gouv|go|mil|edu|ac|sch|k12\.[a-z]{2})\.[a-z]{2}|edu|int|museum|bank)$/;

export function isKnownDomain(domain) {
  return RANKED_DOMAINS.has(domain) || OPERATOR_DOMAINS.has(domain) || isImitatedBrandDomain(domain);
}

function findPlatform(link, parentHosts) {
  if (link.hasPrivateSuffix && !REGISTRY_SUFFIXES.has(link.publicSuffix)) return link.publicSuffix;
  return (
    parentHosts
      .slice(1)
      .find((host) => HOSTING_DOMAINS.has(host) || TEMPLATE_DOMAINS.has(host) || HOSTING_FAMILY.test(host)) ??
    null
  );
}

function findRedirectorKind(parentHosts, path) {
  if (QR_REDIRECTORS.coversAddress(parentHosts, path)) return 'qrRedirector';
  const isShortened = SHORTENERS.coversAddress(parentHosts, path);
  return isShortened && !FIXED_DESTINATIONS.coversAddress(parentHosts, path) ? 'shortener' : null;
}

function findPublicationKind(parentHosts, path, platform) {
  if (PUBLIC_FORMS.coversAddress(parentHosts, path)) return 'publicForm';
  if (PUBLIC_PAGES.coversAddress(parentHosts, path)) return 'publicPage';
  return platform && !TEMPLATE_DOMAINS.has(platform) ? 'freeHosting' : null;
}

function removeTrackingParameters(search) {
  return search.replace(TRACKING_PARAMETER, '').replace(/^&/, '?');
}

function decodeHost(host) {
  try {
    return punycode.toUnicode(host);
  } catch {
    // The URL parser lets malformed punycode through. Check 3 fails a host that stays encoded.
    return host;
  }
}

/**
 * Says who controls the host of `link`. A leading "www." is dropped, so that it can move no verdict.
 * - `platform`: the hosting service of which the site is a tenant, or null.
 * - `labels`: the part of the host that its owner chose. `name` is its last label, `subdomain` the rest.
 * - `isVetted`: a registry or a brand list vouches for the name, so it is not searched for tricks.
 * - `resource`: what follows the host, without tracking parameters. `path` is decoded and in lower case.
 */
export const describeSite = memoizeOne((link) => {
  const fullHost = removeTrailingDot(link.host);
  const host = link.domain.startsWith('www.') ? fullHost : fullHost.replace(/^(?:www\.)+/, '');
  const parentHosts = listParentHosts(host);
  const isGovernment = parentHosts.some((parentHost) => GOVERNMENT_SUFFIXES.has(parentHost));
  const platform = isGovernment ? null : findPlatform(link, parentHosts);
  const ownHosts = platform ? [] : parentHosts.filter((parentHost) => parentHost.endsWith(link.domain));
  const suffix = platform ?? link.publicSuffix;
  const labels = link.isIp ? '' : host.slice(0, -suffix.length - 1);
  // Servers ignore doubled slashes and decode escapes, so neither may hide a listed path.
  const path = decodePercentEscapes(link.pathname)
    .replace(/\/{2,}/g, '/')
    .slice(0, MAX_PATH_LENGTH)
    .toLowerCase();
  const displayHost = host.includes('xn--') ? decodeHost(host) : host;
  const nameStart = labels.lastIndexOf('.') + 1;

  return {
    host,
    displayHost,
    domain: link.domain,
    path,
    resource: link.pathname + removeTrackingParameters(link.search) + link.hash,
    platform,
    redirectorKind: findRedirectorKind(parentHosts, path),
    publicationKind: findPublicationKind(parentHosts, path, platform),
    abusedSuffix: parentHosts.slice(1).find((parentHost) => ABUSED_SUFFIXES.has(parentHost)) ?? null,
    suffix,
    ending: parentHosts[parentHosts.length - 1],
    labels,
    displayLabels: labels && displayHost.split('.', labels.split('.').length).join('.'),
    name: labels.slice(nameStart),
    subdomain: labels.slice(0, Math.max(0, nameStart - 1)),
    isKnown: isGovernment || ownHosts.some(isKnownDomain),
    isVetted: isGovernment || VETTED_SUFFIX.test(suffix) || ownHosts.some(isBrandDomain),
  };
});
