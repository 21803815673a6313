import { escapeUTF8 } from 'entities/escape';

import {
  findImageSource,
  isElementKept,
  resolveHref,
  serializeFrameLink,
  serializeStartTag,
  serializeStyle,
} from './elements.js';
import { sanitizeMarkup } from './sanitizeMarkup.js';

// Elements that are replaced as a whole when they close.
const OPAQUE_ELEMENTS = new Set(['script', 'style', 'iframe', 'frame', 'noembed', 'noframes']);

/**
 * Receives a page's parser events and writes it again twice: sanitised, and with its scripts.
 * Both come from the same events that were inspected, so neither holds an element that was not seen.
 */
export function createPageBuilder(pageLink, resourceTable) {
  const sanitizedParts = [];
  const scriptedParts = [];
  let pendingMarkup = [];
  let opaqueElement = null;

  function flushMarkup() {
    const markup = pendingMarkup.join('');
    pendingMarkup = [];
    sanitizedParts.push(sanitizeMarkup(markup));
    scriptedParts.push(markup);
  }

  // Styles bypass the HTML sanitiser, which would escape their ">" selectors.
  function appendStyle(css, media) {
    flushMarkup();
    const style = serializeStyle(css, media);
    sanitizedParts.push(style);
    scriptedParts.push(style);
  }

  function appendScript({ attributes, text, baseUrl }) {
    flushMarkup();
    const src = attributes.src && resourceTable.addOrigin(attributes.src, baseUrl)?.href;
    scriptedParts.push(`${serializeStartTag('script', { ...attributes, src })}${text}</script>`);
  }

  function appendLink({ rel = '', href = '', media, onload }, baseUrl) {
    if (/\bstylesheet\b/i.test(rel) && !/\balternate\b/i.test(rel)) {
      const url = resourceTable.addResource('stylesheet', href, baseUrl);
      // Deferred stylesheets say media="print" until their onload handler has run.
      appendStyle(`@import url(${url});`, onload ? undefined : media);
    } else if (/preconnect|prefetch|preload/i.test(rel)) {
      resourceTable.addOrigin(href, baseUrl);
    }
  }

  function rewriteAttributes(name, attributes, baseUrl) {
    const rewritten = { ...attributes };
    if (attributes.style) rewritten.style = resourceTable.rewriteCss(attributes.style, baseUrl);
    if ((name === 'a' || name === 'area') && attributes.href !== undefined) {
      rewritten.href = resolveHref(attributes.href, baseUrl, pageLink);
    }
    if (name === 'img') {
      const source = findImageSource(attributes);
      rewritten.src = /^data:image\//i.test(source)
        ? source
        : resourceTable.addResource('image', source, baseUrl);
    }
    return rewritten;
  }

  function openElement(name, attributes, baseUrl) {
    if (opaqueElement) return;
    if (OPAQUE_ELEMENTS.has(name)) opaqueElement = { name, attributes, baseUrl, text: '' };
    else if (name === 'link') appendLink(attributes, baseUrl);
    else if (isElementKept(name))
      pendingMarkup.push(serializeStartTag(name, rewriteAttributes(name, attributes, baseUrl)));
  }

  function closeOpaqueElement() {
    const { name, attributes, text, baseUrl } = opaqueElement;
    if (name === 'script') appendScript(opaqueElement);
    if (name === 'style') appendStyle(resourceTable.rewriteCss(text, baseUrl), attributes.media);
    if (name === 'iframe' || name === 'frame') pendingMarkup.push(serializeFrameLink(attributes, baseUrl));
    opaqueElement = null;
  }

  function closeElement(name) {
    if (opaqueElement?.name === name) closeOpaqueElement();
    // Browsers ignore the end tag of a void element, but read </br> as a second line break.
    else if (!opaqueElement && name !== 'br' && isElementKept(name)) pendingMarkup.push(`</${name}>`);
  }

  function addText(text) {
    if (opaqueElement) opaqueElement.text += text;
    else pendingMarkup.push(escapeUTF8(text));
  }

  function getMarkup() {
    flushMarkup();
    return { sanitizedMarkup: sanitizedParts.join(''), scriptedMarkup: scriptedParts.join('') };
  }

  return { openElement, closeElement, addText, flushMarkup, getMarkup };
}
