import { listDecodingLayers } from './decodingLayers.js';

// Browsers drop tabs and line breaks from an address, so they may stand between any two letters.
const allowBreaks = (word) => [...word].join('[\\t\\n\\r]*');
const SCRIPT_SCHEME = `(?:${allowBreaks('javascript:')}|${allowBreaks('vbscript:')})`;

// Two words in a row ("JavaScript: The Good Parts") are a syntax error, unless one of them is a keyword.
const KEYWORDS = 'async|await|class|const|delete|do|function|let|new|throw|typeof|var|void';
const PROSE = `\\s+(?!(?:${KEYWORDS})\\b)[a-z\\d]+ +(?!in\\b|instanceof\\b)[a-z]`;
const PLAIN_SCRIPT_URL = new RegExp(`${SCRIPT_SCHEME}(?:[^\\s_]|\\s*[\\w.$]+[(=\`])`, 'i');
// Anything else after the colon counts only where an address can start.
const SPACED_SCRIPT_URL = new RegExp(`(?:^|[="'(:] ?)${SCRIPT_SCHEME}(?!${PROSE})`, 'i');
const LEADING_SCRIPT_SCHEME = new RegExp(`^${SCRIPT_SCHEME}`, 'i');
const CALL_OR_ASSIGNMENT = /[(=`]/;

const EVENT_PREFIXES = `abort after animation auxclick before begin blur cancel canplay change click close content
  contextmenu copy cuechange cut dblclick drag drop duration end error finish focus formdata fullscreen hashchange
  input invalid key load message mouse page paste pause play pointer popstate progress ratechange readystate
  repeat reset resize scroll search seek select show start submit suspend timeupdate toggle touch transition
  unhandled unload volume waiting webkit wheel`;
const EVENT_HANDLER = `on(?:${EVENT_PREFIXES.split(/\s+/).join('|')})[a-z]{0,20}[\\s+]*=`;

// Read anywhere, "on…=" would match "zone=" and "utm_content=". A "+" is a space in a query.
const HANDLER_PATTERNS = [
  /<[a-z][^<>]*[\s+/"']on[a-z]{3,30}[\s+]*=/i,
  // After a quote that breaks out of an attribute.
  new RegExp(`["'\`](?:[^"'\`]*[\\s+/])?${EVENT_HANDLER}`, 'i'),
  // With a function call as its value.
  new RegExp(`\\b${EVENT_HANDLER}[\\s+"']*[\\w.$]{1,40}[(\`]`, 'i'),
];

const SCRIPT_TAG = /<[\s/]{0,8}script\b(?!@)/i;
const ACTIVE_MARKUP =
  /<(?:iframe|frameset|object|embed|applet)[\s+/>]|<(?:base|form|link|meta)[\s+/][^<>]*(?:action|href|http-equiv)=|\bdata:\s?(?:text\/html|image\/svg|\w{4,11}\/(?:xhtml|javascript))/i;

function hasScriptUrl(text) {
  return PLAIN_SCRIPT_URL.test(text) || (CALL_OR_ASSIGNMENT.test(text) && SPACED_SCRIPT_URL.test(text));
}

export function startsWithScriptUrl(text) {
  return LEADING_SCRIPT_SCHEME.test(text) && hasScriptUrl(text);
}

// `sample` is a short text without spaces that the rule matches.
const RULES = [
  { reason: 'scriptTag', sample: '<script>', matches: (text) => SCRIPT_TAG.test(text) },
  { reason: 'scriptUrl', sample: 'javascript:0', matches: hasScriptUrl },
  {
    reason: 'eventHandler',
    sample: '<a/onclick=>',
    matches: (text) => text.includes('=') && HANDLER_PATTERNS.some((pattern) => pattern.test(text)),
  },
  { reason: 'activeMarkup', sample: '<iframe>', matches: (text) => ACTIVE_MARKUP.test(text) },
];

/**
 * Looks for script in `text` and in each decoding of it. Returns `{ rule, isEncoded, isTruncated }`,
 * where `rule` is `{ reason, sample }`, or null when there is none.
 */
export function findScript(text) {
  const { layers, isTruncated } = listDecodingLayers(text);
  for (const layer of layers) {
    const rule = RULES.find(({ matches }) => matches(layer));
    if (rule) return { rule, isEncoded: layer !== text, isTruncated };
  }
  return { rule: null, isEncoded: false, isTruncated };
}
