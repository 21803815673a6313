import { decodeHTML } from 'entities/decode';

import { decodePercentEscapes } from './percentEncoding.js';

const MAX_DEPTH = 6;

// \u003c, \u{3c}, \x3c, %u003c, and octal \74.
const CHARACTER_ESCAPE = /[\\%]u([\da-f]{4})|\\u\{0*([\da-f]{1,4})\}|\\x([\da-f]{2})|\\([0-7]{2,3})/gi;
const FULL_WIDTH_RUN = /[\ufe64\ufe65\uff01-\uff5e]+/g;
const IGNORED_CHARACTERS = /[\0\u00ad\u200b-\u200d\u2060\ufeff]/g;

// Eleven characters hold "<script>".
const BASE64_RUN = /[\w+/-]{11,}/g;
const PRINTABLE_RUN = /[\t\n\r -~]{7,}/g;

function decodeCharacterEscape(_, unicodeHex, bracedHex, byteHex, octal) {
  return String.fromCharCode(octal ? parseInt(octal, 8) : parseInt(unicodeHex ?? bracedHex ?? byteHex, 16));
}

function decodeEscapes(text) {
  return decodeHTML(decodePercentEscapes(text))
    .replace(CHARACTER_ESCAPE, decodeCharacterEscape)
    .replace(FULL_WIDTH_RUN, (run) => run.normalize('NFKC'))
    .replace(IGNORED_CHARACTERS, '');
}

/**
 * "/", "-" and "_" are both base64 digits and separators in an address, so the data can start after any
 * of them. Starts that are equal modulo 4 decode alike, which leaves four at most.
 */
function findBase64Starts(run) {
  const startByAlignment = new Map([[0, 0]]);
  for (const { index } of run.matchAll(/[+/_-]/g)) {
    if (startByAlignment.size === 4) break;
    if (!startByAlignment.has((index + 1) % 4)) startByAlignment.set((index + 1) % 4, index + 1);
  }
  return [...startByAlignment.values()];
}

function decodeBase64Run(run) {
  // Encoded text always mixes the cases, which rules out most paths and every hexadecimal number.
  if (!/[A-Z]/.test(run) || !/[a-z]/.test(run)) return [];
  const digits = run.replace(/-/g, '+').replace(/_/g, '/');
  return findBase64Starts(run).flatMap((start) => {
    const hasStrayDigit = (digits.length - start) % 4 === 1;
    return atob(digits.slice(start, hasStrayDigit ? -1 : undefined)).match(PRINTABLE_RUN) ?? [];
  });
}

function decodeOneLayer(text) {
  const unescapedText = decodeEscapes(text);
  if (unescapedText !== text) return unescapedText;
  return (text.match(BASE64_RUN) ?? []).flatMap(decodeBase64Run).join('\n');
}

/**
 * Returns `layers`, which is `text` followed by each successive decoding of it, and `isTruncated`,
 * which is true when there was more to decode than the limits allow.
 */
export function listDecodingLayers(text) {
  const layers = [text];
  for (let layer = decodeOneLayer(text); layer; layer = decodeOneLayer(layer)) {
    // Decoding shortens text, unless it was crafted to decode at several alignments.
    if (layers.length > MAX_DEPTH || layer.length > text.length) return { layers, isTruncated: true };
    layers.push(layer);
  }
  return { layers, isTruncated: false };
}
