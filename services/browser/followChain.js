import { MAX_HOP_COUNT, MAX_PAGE_BYTES, classifyResponse, findStopReason, planHop } from '@wary/core/browser';
import { parseLink } from '@wary/core/verdict';

import { readPage } from './readPage';
import { RequestAbortedError, readBody, requestLink } from './requestLink';

export const HOP_TIMEOUT_MS = 15_000;

const HTML_ACCEPT = 'text/html,application/xhtml+xml,*/*;q=0.8';
// Hosts without https of their own often answer on port 443 with another site's error page.
const HTTPS_FAILURES = new Set(['unreachable', 'timeout', 'notFound', 'siteError']);

async function readHopResponse(response, link) {
  const outcome = classifyResponse(response, link);
  if (outcome.target !== undefined || outcome.stopReason) return outcome;

  const bytes = await readBody(response, MAX_PAGE_BYTES);
  return bytes ? { bytes, headers: response.headers } : { stopReason: 'tooLarge' };
}

/** Resolves to `{ target }`, `{ page }` or `{ stopReason }`. */
async function fetchLink(link, context) {
  const requestOptions = { ...context, accept: HTML_ACCEPT, timeoutMs: HOP_TIMEOUT_MS };
  const outcome = await requestLink(link, requestOptions, (response) =>
    readHopResponse(response, link),
  ).catch((error) => ({ stopReason: error instanceof RequestAbortedError ? 'timeout' : 'unreachable' }));
  return outcome.bytes ? readPage(outcome, link, context) : outcome;
}

/**
 * Checks and fetches `targetLink` and each address that it leads to, reporting the growing chain to
 * `context.onHops`. Resolves to `{ hops, page }` or `{ hops, stopReason }`.
 */
export async function followChain(targetLink, earlierHops, context) {
  if (earlierHops.length >= MAX_HOP_COUNT) return { hops: earlierHops, stopReason: 'tooManyHops' };

  const hop = planHop(targetLink, context);
  const hops = [...earlierHops, hop];
  context.onHops(hops);

  const ruleViolation = findStopReason(hop, earlierHops, context.consents);
  if (ruleViolation) return { hops, stopReason: ruleViolation };

  const { page, stopReason, target } = await fetchLink(hop.link, context);
  if (page) return { hops, page };
  if (hop.isUpgraded && HTTPS_FAILURES.has(stopReason)) return { hops, stopReason: 'unencrypted' };
  if (stopReason) return { hops, stopReason };

  const nextLink = parseLink(target, hop.link.href);
  if (!nextLink) return { hops, stopReason: 'notWeb' };
  return followChain(nextLink, hops, context);
}
