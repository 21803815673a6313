import { splitOnce } from './uriParts.js';

const ENTRY = /(?:\\[^]|[^;\\\r\n])+/g;

/** Generators escape more punctuation than the format requires. A backslash before a letter is literal. */
function removeBackslashEscapes(text) {
  return text.replace(/\\([^a-z0-9])/gi, '$1');
}

/** Reads the `KEY:value;KEY:value;;` body that WIFI, MECARD, MEBKM and MATMSG codes share. */
export function parseKeyValueRecord(body) {
  const entries = (body.match(ENTRY) ?? []).map((entry) => {
    const text = removeBackslashEscapes(entry);
    const [key, value] = splitOnce(text, ':');
    return { key: key.trim().toUpperCase(), value, text };
  });
  return createRecord(entries);
}

/** Adds look-up by key to `entries`, a list of `{ key, value }`. */
export function createRecord(entries) {
  const getValues = (key) => entries.filter((entry) => entry.key === key).map((entry) => entry.value);
  return { entries, getValues, getValue: (key) => getValues(key)[0] ?? '' };
}
