import { isomorphicDecode, legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';

const PRESCAN_BYTES = 4096;
const HEADER_CHARSET = /charset\s*=[\s"']*([\w:.-]+)/i;
const META_CHARSET = /<meta[^<>]*?charset\s*=[\s"']*([\w:.-]+)/i;
const CSS_CHARSET = /^@charset "([\w:.-]+)"/;
const REPLACEMENT_CHARACTER = '\uFFFD';
const VALID_NON_ASCII_CHARACTER = /[\u0080-\uFFFC]/;

function findEncoding(pattern, text) {
  return normalizeEncoding(pattern.exec(text)?.[1] ?? '');
}

function findDeclaredEncoding(bytes, declarationPattern) {
  const encoding = findEncoding(declarationPattern, isomorphicDecode(bytes.subarray(0, PRESCAN_BYTES)));
  // A declaration that was readable as ASCII cannot be in UTF-16.
  return encoding?.startsWith('utf-16') ? 'utf-8' : encoding;
}

/** A byte order mark wins, then the Content-Type header, then the declaration in the text. */
function decodeText(bytes, headers, declarationPattern) {
  const encoding =
    findEncoding(HEADER_CHARSET, headers.get('content-type') ?? '') ??
    findDeclaredEncoding(bytes, declarationPattern);
  if (encoding) return legacyHookDecode(bytes, encoding);

  const text = legacyHookDecode(bytes, 'utf-8');
  const isUtf8 = !text.includes(REPLACEMENT_CHARACTER) || VALID_NON_ASCII_CHARACTER.test(text);
  return isUtf8 ? text : legacyHookDecode(bytes, 'windows-1252');
}

export function decodeHtml(bytes, headers) {
  return decodeText(bytes, headers, META_CHARSET);
}

export function decodeStylesheet(bytes, headers) {
  return decodeText(bytes, headers, CSS_CHARSET);
}
