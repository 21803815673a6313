// 32-bit FNV-1a. It can be extended a character at a time, so n-grams need no substrings.
export const EMPTY_HASH = 0x811c9dc5 | 0;

export function extendHash(hash, characterCode) {
  return Math.imul(hash ^ characterCode, 0x01000193);
}

export function hashText(text) {
  let hash = EMPTY_HASH;
  for (let index = 0; index < text.length; index += 1) hash = extendHash(hash, text.charCodeAt(index));
  return hash;
}
