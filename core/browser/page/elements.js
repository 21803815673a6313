import { escapeUTF8 } from 'entities/escape';

import { getRequestUrl, parseReference } from '../hops.js';

// The sanitiser's time grows with the square of an element's attribute count.
const MAX_ATTRIBUTE_COUNT = 40;
const ELEMENT_NAME = /^[a-z][\w:.-]*$/i;
const ATTRIBUTE_NAME = /^[\w:.@-]+$/;

// These would load or navigate on their own. Their children, such as fallback text, are kept.
const REMOVED_ELEMENTS = new Set(
  'base meta link source track object embed applet frameset plaintext xmp'.split(' '),
);
const REMOVED_ATTRIBUTES = new Set(['download', 'ping', 'srcset', 'target']);
// Lazy loaders keep the real image in one of these, and a blank one in `src`.
const LAZY_SOURCE_ATTRIBUTES = ['data-src', 'data-lazy-src', 'data-original'];

export function isElementKept(name) {
  return ELEMENT_NAME.test(name) && !REMOVED_ELEMENTS.has(name);
}

/** Attributes whose value is undefined are left out. */
export function serializeStartTag(name, attributes) {
  let tag = `<${name}`;
  for (const attributeName of Object.keys(attributes).slice(0, MAX_ATTRIBUTE_COUNT)) {
    const value = attributes[attributeName];
    if (value !== undefined && ATTRIBUTE_NAME.test(attributeName) && !REMOVED_ATTRIBUTES.has(attributeName)) {
      tag += ` ${attributeName}="${escapeUTF8(value)}"`;
    }
  }
  return `${tag}>`;
}

export function serializeStyle(css, media) {
  // Inside <svg> or <select> a browser parses this text as markup, so nothing in it may start a tag.
  return `${serializeStartTag('style', { media })}${css.replace(/<(?=[a-z/!?])/gi, '\\3c ')}</style>`;
}

/** An absolute web address, a fragment of this page, or undefined for any other scheme. */
export function resolveHref(href, baseUrl, pageLink) {
  const link = parseReference(href, baseUrl);
  if (!link) return undefined;
  const isFragment = href.includes('#') && getRequestUrl(link) === getRequestUrl(pageLink);
  return isFragment ? link.hash || '#' : link.href;
}

/** A frame becomes a link to its content, which then gets the same checks as any other page. */
export function serializeFrameLink({ src, style, hidden, width }, baseUrl) {
  const link = src && width !== '0' && parseReference(src, baseUrl);
  if (!link) return '';
  return `${serializeStartTag('a', { href: link.href, style, hidden })}${escapeUTF8(link.host + link.pathname)}</a> `;
}

export function findImageSource(attributes) {
  const lazySource = LAZY_SOURCE_ATTRIBUTES.map((name) => attributes[name]).find(Boolean);
  const [firstCandidate] = (attributes.srcset ?? attributes['data-srcset'] ?? '').trim().split(/,?\s/, 1);
  return (lazySource || attributes.src || firstCandidate).trim();
}
