import { getRequestUrl, parseReference } from './hops.js';

export const MAX_PAGE_BYTES = 2_000_000;
/** How much HTML to parse before checking the elapsed time. */
export const CHUNK_LENGTH = 2000;

const REDIRECT_STATUSES = new Set([301, 302, 303, 307, 308]);
const MISSING_STATUSES = new Set([404, 410]);
const HTML_MEDIA_TYPES = new Set(['text/html', 'application/xhtml+xml']);
const MAX_SAME_SITE_REFRESH_SECONDS = 30;

// The HTML standard's "shared declarative refresh steps": a delay, a separator and an optional "url=".
const REFRESH_PREFIX = /^([\d.]+)(?=[\s;,])\s*[;,]?\s*(?:url\s*=\s*)?/i;

export function getMediaType(headers) {
  return (headers.get('content-type') ?? '').split(/[;,]/)[0].trim().toLowerCase();
}

export function getRedirectTarget({ status, headers }) {
  return REDIRECT_STATUSES.has(status) ? headers.get('location') : null;
}

function removeQuotes(text) {
  return /^["']/.test(text) ? text.slice(1).split(text[0])[0] : text;
}

/** The address that a Refresh header or meta refresh moves on to, or null when `pageLink` is the destination. */
export function findRefreshTarget(content, pageLink, baseUrl = pageLink.href) {
  const directive = content.trim();
  const [prefix, delay] = REFRESH_PREFIX.exec(directive) ?? [];
  const target = prefix && removeQuotes(directive.slice(prefix.length));
  if (!target) return null;

  const link = parseReference(target, baseUrl);
  if (!link) return target;
  const isReload = getRequestUrl(link) === getRequestUrl(pageLink);
  const isSessionTimeout =
    link.domain === pageLink.domain && parseFloat(delay) > MAX_SAME_SITE_REFRESH_SECONDS;
  return isReload || isSessionTimeout ? null : link.href;
}

/** Decides from the status and headers alone. Returns `{ target }`, `{ stopReason }`, or `{}` for a page. */
export function classifyResponse({ status, headers }, link) {
  const target =
    getRedirectTarget({ status, headers }) ?? findRefreshTarget(headers.get('refresh') ?? '', link);
  if (target !== null) return { target };
  if (MISSING_STATUSES.has(status)) return { stopReason: 'notFound' };
  if (status >= 300) return { stopReason: 'siteError' };

  const isAttachment = /^\s*attachment/i.test(headers.get('content-disposition') ?? '');
  if (isAttachment || !HTML_MEDIA_TYPES.has(getMediaType(headers))) return { stopReason: 'download' };
  return Number(headers.get('content-length')) > MAX_PAGE_BYTES ? { stopReason: 'tooLarge' } : {};
}
