import { toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import { getOrigin, getRequestUrl, resolveResourceLink } from '../hops.js';
import { decodeStylesheet } from './decodeText.js';

// Separate limits, so that the many unused backgrounds of a theme cannot displace the page's own images.
const MAX_COUNT_BY_KIND = { stylesheet: 30, image: 60, background: 20 };
const MAX_ORIGIN_COUNT = 50;
const MAX_REFERENCE_COUNT = 2000;
// Bounds the document when a page repeats one large image many times.
const MAX_INLINED_LENGTH = 10_000_000;

const EMPTY_DATA_URL = 'data:,';
const PLACEHOLDER = /wary-resource:(\d+);/g;
const FONT_FACE_RULE = /@font-face\s*\{[^}]*\}?/gi;
const BARE_IMPORT = /@import\s*("[^"\n]*"|'[^'\n]*')/gi;
const CSS_URL = /(@import\s*)?url\(\s*(?:"([^"\n]*)"|'([^'\n]*)'|([^\s"'()]+))\s*\)/gi;

/**
 * Collects the images and stylesheets that a page names. Each reference becomes a placeholder, and later
 * the data URL of what was fetched. A reference that is missed here is blocked by the content policy.
 */
export function createResourceTable(consents) {
  /** `{ kind, link, placeholder }`, and after loading `dataUrl` or `css`. */
  const resources = [];
  const resourceByUrl = new Map();
  const countByKind = { stylesheet: 0, image: 0, background: 0 };
  const origins = new Set();
  let referenceCount = 0;

  /** Records a public origin that the page may contact once JavaScript is on. Returns its link, or null. */
  function addOrigin(reference, baseUrl) {
    referenceCount += 1;
    if (referenceCount > MAX_REFERENCE_COUNT) return null;

    const link = resolveResourceLink(reference, baseUrl, consents);
    if (link && origins.size < MAX_ORIGIN_COUNT) origins.add(getOrigin(link));
    return link;
  }

  /** Returns the URL to write in place of `reference`. */
  function addResource(kind, reference, baseUrl) {
    const link = addOrigin(reference, baseUrl);
    if (!link) return EMPTY_DATA_URL;

    const url = getRequestUrl(link);
    if (!resourceByUrl.has(url) && countByKind[kind] < MAX_COUNT_BY_KIND[kind]) {
      const resource = { kind, link, placeholder: `wary-resource:${resources.length};` };
      countByKind[kind] += 1;
      resources.push(resource);
      resourceByUrl.set(url, resource);
    }
    return resourceByUrl.get(url)?.placeholder ?? EMPTY_DATA_URL;
  }

  function rewriteCss(css, baseUrl) {
    function rewriteUrl(match, importPrefix = '', doubleQuoted, singleQuoted, unquoted) {
      const reference = doubleQuoted ?? singleQuoted ?? unquoted;
      if (/^(data:|#)/i.test(reference)) return match;
      return `${importPrefix}url(${addResource(importPrefix ? 'stylesheet' : 'background', reference, baseUrl)})`;
    }
    return css
      .replace(FONT_FACE_RULE, '')
      .replace(BARE_IMPORT, '@import url($1)')
      .replace(CSS_URL, rewriteUrl);
  }

  function setImage(resource, bytes, mediaType) {
    // The media type comes from the site, so only fixed ones are written. Browsers sniff raster formats.
    const imageType = mediaType === 'image/svg+xml' ? mediaType : 'image/png';
    resource.dataUrl = `data:${imageType};base64,${toBase64(bytes)}`;
  }

  function setStylesheet(resource, bytes, headers, baseUrl) {
    resource.css = rewriteCss(decodeStylesheet(bytes, headers), baseUrl);
  }

  /** Replaces the placeholders in `html` with data URLs. */
  function inlineResources(html) {
    let remainingLength = MAX_INLINED_LENGTH;
    const inlinedStylesheets = new Set();

    function getDataUrl(resource) {
      // Each stylesheet is inlined once, which also ends an @import cycle.
      if (resource?.css === undefined || inlinedStylesheets.has(resource)) return resource?.dataUrl;
      inlinedStylesheets.add(resource);
      const cssBytes = utf8fromStringLoose(replacePlaceholders(resource.css));
      return `data:text/css;charset=utf-8;base64,${toBase64(cssBytes)}`;
    }

    function replacePlaceholders(text) {
      return text.replace(PLACEHOLDER, (_placeholder, index) => {
        const dataUrl = getDataUrl(resources[Number(index)]);
        if (!dataUrl || dataUrl.length > remainingLength) return EMPTY_DATA_URL;
        remainingLength -= dataUrl.length;
        return dataUrl;
      });
    }

    return replacePlaceholders(html);
  }

  return { resources, origins, addOrigin, addResource, rewriteCss, setImage, setStylesheet, inlineResources };
}
