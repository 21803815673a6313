import { extendHash, hashText } from './hash.js';

/** The hashes of all n-grams of `text`. Texts hashed in different `namespace`s get separate weights. */
export function hashGrams(text, namespace, minLength, maxLength) {
  const seed = hashText(namespace);
  const paddedText = `^${text}$`;
  const hashes = [];
  for (let start = 0; start < paddedText.length - 1; start += 1) {
    const end = Math.min(paddedText.length, start + maxLength);
    let hash = seed;
    for (let index = start; index < end; index += 1) {
      hash = extendHash(hash, paddedText.charCodeAt(index));
      if (index - start + 1 >= minLength) hashes.push(hash);
    }
  }
  return hashes;
}
