import { decode as decodeBase64, isValid as isValidBase64 } from 'js-base64';
import { decodePercentEscapes } from './percentEncoding.js';

const MAX_DECODING_DEPTH = 3;
const MIN_TARGET_LENGTH = '//a.co'.length;

// Browsers accept backslashes and a missing slash after the scheme.
const ABSOLUTE_URL = /^\s*(?:https?:[/\\]*|[/\\]{2})([^/\\\s].*)/i;
const BARE_HOST_URL = /^(?:[a-z0-9-]{1,63}\.){1,8}[a-z]{2,24}(?:[/?#]|$)/i;
const FILE_NAME = /^[^/?#]*\.(?:php|s?html?|aspx?|jspx?|cgi|cfm|do|action|pdf|jpe?g|png)(?:[/?#]|$)/i;
const REDIRECT_PARAMETER = /^(?:url|goto|dest|destination|redir|redirect(?:[_-]?(?:to|ur[il]))?)$/i;
// These say where the visitor came from, so nothing is opened from them.
const ORIGIN_PARAMETER = /^(?:utm_\w+|ref|referr?er|ref_url|origin)$/i;
// "aHR0c" is "http" in base64.
const BASE64_URL = /aHR0c[\w+/-]+/;
// Proofpoint writes "%" as "-" and "/" as "_".
const PROOFPOINT_URL = /^https?-3A__/;
const AMP_HOST = /(?:^|\.)(?:google\.[a-z.]{2,6}|bing\.com|ampproject\.org|bing-amp\.com)$/;
const AMP_PATH = /^\/(?:amp|[cv])\/(?:s\/)?(.+)/;
const EMBEDDED_URL = /https?(?::|%(?:25)*3a)(?:\/|%(?:25)*2f).*/i;

function decodeOneLayer(value) {
  if (PROOFPOINT_URL.test(value)) return value.replace(/-/g, '%').replace(/_/g, '/');
  if (value.includes('%')) return decodePercentEscapes(value);
  const base64 = BASE64_URL.exec(value)?.[0];
  return base64 && isValidBase64(base64) ? decodeBase64(base64) : value;
}

function decodeUrl(value, { allowsBareHost = false, depth = 0 } = {}) {
  const match = ABSOLUTE_URL.exec(value);
  if (match && !match[1].startsWith('%'))
    return `${/^\s*http:/i.test(value) ? 'http' : 'https'}://${match[1]}`;
  if (allowsBareHost && BARE_HOST_URL.test(value) && !FILE_NAME.test(value)) return `https://${value}`;
  if (depth === MAX_DECODING_DEPTH) return null;

  const decodedValue = decodeOneLayer(value);
  return decodedValue === value ? null : decodeUrl(decodedValue, { allowsBareHost, depth: depth + 1 });
}

function findParameterTarget(parameter) {
  const [, name = '', value] = /^(?:([\w.%[\]-]*)=(?=[^=]))?(.*)/.exec(parameter);
  if (ORIGIN_PARAMETER.test(name)) return null;
  return decodeUrl(value, { allowsBareHost: REDIRECT_PARAMETER.test(name) });
}

function findPathTargets({ host, pathname }) {
  const ampTarget = AMP_HOST.test(host) && AMP_PATH.exec(pathname)?.[1];
  if (ampTarget) return [decodeUrl(ampTarget, { allowsBareHost: true })];

  const embeddedUrl = EMBEDDED_URL.exec(pathname)?.[0];
  // Proofpoint ends the wrapped address with "__;".
  if (embeddedUrl) return [decodeUrl(embeddedUrl.split('__;')[0])];

  return pathname.includes('aHR0c') ? pathname.split('/').map((segment) => decodeUrl(segment)) : [];
}

/** The absolute URLs that `link` carries in its path, query or fragment, plain or encoded. */
export function findRedirectTargets(link) {
  if (link.pathname.length + link.search.length + link.hash.length < MIN_TARGET_LENGTH) return [];

  // A single-page app keeps its query after the route, as in "#/login?next=".
  const fragment = link.hash.replace(/^#(?:!?\/(?!\/)[^?]*\?)?/, '');
  const parameters = `${link.search.slice(1)}&${fragment}`
    .split('&')
    .filter(({ length }) => length >= MIN_TARGET_LENGTH);
  const targets = [...findPathTargets(link), ...parameters.map(findParameterTarget)];
  return [...new Set(targets.filter(Boolean))];
}
