import { getDomain } from 'tldts';

import { isKnownDomain } from './address/site.js';

const MAX_JUDGED_LINKS = 16;

/**
 * Chooses which of `urls` to judge. When there are too many, each domain gets a turn before any gets
 * a second, and unknown domains go first, so that filler links cannot crowd out a harmful one.
 */
export function selectUrls(urls) {
  if (urls.length <= MAX_JUDGED_LINKS) return urls;

  const countByDomain = new Map();
  const rankedUrls = urls.map((url) => {
    const domain = getDomain(url, { allowPrivateDomains: true }) ?? url;
    const turn = countByDomain.get(domain) ?? 0;
    countByDomain.set(domain, turn + 1);
    return { url, rank: turn * 2 + Number(isKnownDomain(domain)) };
  });
  // Ties are broken by position, from both ends inwards.
  const getEdgeDistance = (index) => Math.min(index, urls.length - 0.5 - index);
  return rankedUrls
    .map(({ url, rank }, index) => ({ url, order: rank * urls.length + getEdgeDistance(index) }))
    .sort((first, second) => first.order - second.order)
    .slice(0, MAX_JUDGED_LINKS)
    .map(({ url }) => url);
}
