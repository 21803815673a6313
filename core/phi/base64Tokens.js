import { decode as decodeBase64 } from 'js-base64';

import { findRanges } from './ranges.js';

// In Base64, a link starts with "aHR0c" and a JSON object, such as a token's claims, with "eyJ".
const BASE64_TOKEN = /(?:aHR0c[\w/-]{3}|eyJ[\w/-])(?:[\w/-]{4})+(?:[\w/-]{2,3})?/g;

/** Returns `{ start, end, content }` for each Base64-encoded link or JSON object in `text`. */
export function findBase64Tokens(text) {
  return findRanges(text, BASE64_TOKEN).map(({ start, end }) => ({
    start,
    end,
    content: decodeBase64(text.slice(start, end)),
  }));
}
