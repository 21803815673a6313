import { parseLink } from './link.js';
import { findRedirectTargets } from './redirectTargets.js';

// For the whole payload. They bound the time that the address checks take.
const LIMITS = { hostLength: 360, urlLength: 2500, parameterCount: 200, targetCount: 10 };

function collectTargets(link, spendBudget) {
  const chain = [link];
  for (let index = 0; index < chain.length; index += 1) {
    if (!spendBudget('parameterCount', chain[index].href.split('&').length)) {
      return { targets: chain.slice(1), isTruncated: true };
    }
    for (const url of findRedirectTargets(chain[index])) {
      const isWithinBudget = spendBudget('targetCount', 1) && spendBudget('urlLength', url.length);
      const target = isWithinBudget && parseLink(url);
      if (!isWithinBudget || (target && !spendBudget('hostLength', target.host.length))) {
        return { targets: chain.slice(1), isTruncated: true };
      }
      if (target) chain.push(target);
    }
  }
  return { targets: chain.slice(1), isTruncated: false };
}

/**
 * Returns `{ link, targets, isTruncated }` for each of `links` that fits the limits. `targets` are the links
 * that it redirects to, at any depth. `isTruncated` is true when something was left out.
 */
export function collectLinkChains(links) {
  const budget = { ...LIMITS };
  function spendBudget(name, amount) {
    if (amount > budget[name]) return false;
    budget[name] -= amount;
    return true;
  }

  // The first link is always judged. Of the others, the longest are left out first.
  const [firstLink, ...otherLinks] = links;
  spendBudget('hostLength', firstLink.host.length);
  const omittedLinks = otherLinks
    .sort((first, second) => first.href.length - second.href.length)
    .filter(
      (link) => !spendBudget('hostLength', link.host.length) || !spendBudget('urlLength', link.href.length),
    );

  return links
    .filter((link) => !omittedLinks.includes(link))
    .map((link) => {
      const { targets, isTruncated } = collectTargets(link, spendBudget);
      return { link, targets, isTruncated: isTruncated || omittedLinks.length > 0 };
    });
}
