import { MAX_HOP_COUNT, MAX_PAGE_BYTES, classifyResponse, findStopReason, planHop } from '@wary/core/browser';
import { parseLink } from '@wary/core/verdict';

import { RequestAbortedError, readBody, requestLink } from './requestLink';

export const HOP_TIMEOUT_MS = 15_000;

const CHUNK_LENGTH = 16_000;
const HTML_ACCEPT = 'text/html,application/xhtml+xml,*/*;q=0.8';
// Hosts without https of their own often answer on port 443 with another site's error page.
const HTTPS_FAILURES = new Set(['unreachable', 'timeout', 'notFound', 'siteError']);

async function readHopResponse(response, link) {
  const outcome = classifyResponse(response, link);
  if (outcome.target !== undefined || outcome.stopReason) return outcome;

  const bytes = await readBody(response, MAX_PAGE_BYTES);
  return bytes ? { bytes, headers: response.headers } : { stopReason: 'tooLarge' };
}

/** Yields to the event loop after each chunk, so that taps are handled while a large page is parsed. */
async function readPage({ bytes, headers }, link, { consents, signal }) {
  // An inline require keeps the parser, sanitiser and decoders out of the app's start-up.
  const { createPageReader, decodeHtml } = require('@wary/core/browser/page');
  const html = decodeHtml(bytes, headers);
  const reader = createPageReader(link, consents);
  for (let offset = 0; offset < html.length; offset += CHUNK_LENGTH) {
    if (offset > 0) await new Promise((resolve) => setTimeout(resolve, 0));
    if (signal.aborted) throw new RequestAbortedError();
    reader.writeChunk(html.slice(offset, offset + CHUNK_LENGTH));
  }
  return reader.finishPage();
}

/** Resolves to `{ target }`, `{ page }` or `{ stopReason }`. */
async function fetchLink(link, context) {
  const requestOptions = { ...context, accept: HTML_ACCEPT, timeoutMs: HOP_TIMEOUT_MS };
  const outcome = await requestLink(link, requestOptions, (response) =>
    readHopResponse(response, link),
  ).catch((error) => ({ stopReason: error instanceof RequestAbortedError ? 'timeout' : 'unreachable' }));
  if (!outcome.bytes) return outcome;

  const page = await readPage(outcome, link, context);
  return page.refreshTarget === null ? { page } : { target: page.refreshTarget };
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
