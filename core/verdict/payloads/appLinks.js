import { parseLink } from '../link.js';
import { decodePercentEscapes } from '../percentEncoding.js';
import { startsWithScriptUrl } from '../scriptPatterns.js';
import { createMonospaceField } from './fields.js';
import { parseUri } from './uriParts.js';

// The media type tells a data: address from a line such as "Data: 12/03/2027".
const DATA_URL = /^data:\s*([a-z]+\/[\w.+-]+\s*)?(?:;[^,]*)?,/i;

// "Table:12" and "sn:AB123" are labels. An address has slashes, a query, or lower case on both sides.
const HIERARCHICAL_URI = /^([a-z][a-z\d+.-]+):(?:\/\/|[^\s?=]*\?[\w-]+=)/i;
const OPAQUE_URI = /^(?!urn:)([a-z][a-z\d+.-]+):(?:[a-z]{2}|\/)\S*$/;
const WELL_KNOWN_APP_URI =
  /^(about|blob|content|facetime(?:-audio)?|file|jar|magnet|ms-[a-z-]+|sips?|skype|spotify|view-source|xmpp):\S/i;

function readIntent(uri) {
  const getExtra = (pattern) => decodePercentEscapes(pattern.exec(uri)?.[1] ?? '');
  const appId = getExtra(/;package=([^;]*)/);
  return {
    kind: 'appCommand',
    effect: 'appCommand',
    title: appId,
    fields: [
      createMonospaceField('appId', appId),
      createMonospaceField('fallbackLink', getExtra(/;S\.browser_fallback_url=([^;]*)/)),
    ],
  };
}

function readAppInstall(uri) {
  const host = parseLink(parseUri(uri).getValue('url'))?.host ?? '';
  return {
    kind: 'appInstall',
    effect: 'appInstall',
    title: host,
    fields: [createMonospaceField('installsFrom', host)],
  };
}

function readStorePage(uri) {
  const appId = parseUri(uri).getValue('id') || (/\/(id\d+)/.exec(uri)?.[1] ?? '');
  return {
    kind: 'storePage',
    effect: 'storePage',
    title: appId,
    fields: [createMonospaceField('appId', appId)],
  };
}

/** Reads an address that runs or installs something. */
export function readActiveContent(text) {
  // Browsers ignore tabs and line breaks inside an address.
  const uri = text.replace(/[\t\n\r]/g, '');
  if (startsWithScriptUrl(text)) return { kind: 'script', effect: 'script' };
  if (/^(?:intent:(?:[/#]|.*#intent;)|android-app:\/\/)/i.test(uri)) return readIntent(uri);
  if (/^itms-services:/i.test(uri)) return readAppInstall(uri);

  const dataUrl = DATA_URL.exec(uri);
  if (!dataUrl) return null;
  return {
    kind: 'embeddedFile',
    effect: 'embeddedFile',
    fields: [createMonospaceField('fileType', dataUrl[1])],
  };
}

/** Reads an address whose scheme belongs to an app store or to an app that Wary does not know. */
export function readAppLink(text) {
  if (/^(?:market|itms-appss?|itmss?):\/\//i.test(text)) return readStorePage(text);

  const match = HIERARCHICAL_URI.exec(text) ?? OPAQUE_URI.exec(text) ?? WELL_KNOWN_APP_URI.exec(text);
  if (!match || /^https?$/i.test(match[1])) return null;
  const scheme = match[1].toLowerCase();
  return {
    kind: 'appLink',
    effect: 'unknownApp',
    title: scheme,
    fields: [createMonospaceField('app', scheme)],
    // App routes look like host names, so the search starts at the first web address.
    linkableText: /https?:[^]*/i.exec(decodePercentEscapes(text.slice(scheme.length)))?.[0] ?? '',
  };
}
