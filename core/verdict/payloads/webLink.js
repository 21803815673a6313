import { parseBarcode } from '../../food/barcode.js';
import { isPublicHostName } from '../../hosts/index.js';
import { parseLink, parseWrittenLink } from '../link.js';
import { createTranslatedField } from './fields.js';
import { readSignInLink } from './signInLinks.js';
import { findUrls, isLikelyHost } from './textLinks.js';

const WEB_SCHEME = /^https?:(?! )/i;
const WORD_BREAK = /[^\S\t\ufeff]/;
const NEW_LINE_OR_ADDRESS = /[\r\n][^\r\n/?&]|:\/\//;
const HOST_CONTINUATION = /^\s+(?:[@-]\S*)?\.\w/;
const SCHEMELESS_URL = /^(?:\/\/)?([^\s!-,/:-@[-^`{-~]+)(:\d{1,5})?([/?#]\S*)?$/;
const GS1_PRODUCT_PATH = /\/(?:01|gtin)\/(\d{8,14})(?:\/|$)/;

function createLinkContent(link) {
  const gtin = GS1_PRODUCT_PATH.exec(link.pathname)?.[1];
  return (
    readSignInLink(link) ?? {
      payloadType: 'url',
      kind: 'url',
      title: link.domain,
      fields: [createTranslatedField('note', link.isSchemeAssumed && 'httpsAssumed')],
      links: [link],
      productBarcode: (gtin && parseBarcode(gtin, 'gtin')?.barcode) ?? null,
    }
  );
}

/** Whether the white space in `text` ends the address, instead of being a part that browsers drop or escape. */
function isLinkFollowedByText(text, wholeLink) {
  const [firstWord] = text.split(WORD_BREAK, 1);
  const firstLink = firstWord === text ? null : parseLink(firstWord);
  if (!firstLink) return false;
  if (!wholeLink) return true;

  const rest = text.slice(firstWord.length);
  if (wholeLink.host === firstLink.host) return NEW_LINE_OR_ADDRESS.test(rest) || findUrls(rest).length > 0;
  // A browser reads "https://bank.com\n.evil.com" as one host, so that is the host to judge.
  if (!isPublicHostName(firstLink.host) || HOST_CONTINUATION.test(rest)) return false;
  return !isPublicHostName(wholeLink.host) || wholeLink.username !== '' || findUrls(rest).length > 0;
}

/** Reads a payload that is one http(s) address. */
export function readWebLink(text) {
  if (!WEB_SCHEME.test(text.replace(/[\t\n\r]/g, ''))) return null;
  const link = parseLink(text);
  if (isLinkFollowedByText(text, link)) return null;
  return link ? createLinkContent(link) : { payloadType: 'url', kind: 'url', effect: 'brokenLink' };
}

/** Reads a payload such as "www.example.com/menu". */
export function readSchemelessLink(text) {
  const [, host, port, path] = SCHEMELESS_URL.exec(text) ?? [];
  const link = host?.includes('.') && parseWrittenLink(text);
  if (!link) return null;

  const isAsciiHost = /^[\w.-]+$/.test(host);
  const isAddress = isAsciiHost
    ? isLikelyHost(host, Boolean(port || path || link.isIp))
    : isPublicHostName(link.host);
  return isAddress ? createLinkContent(link) : null;
}
