import { remove as removeConfusables } from 'confusables';

// "m" and "w" expand, as in Unicode's skeletons. Contracting "rn" would hide the brand in "yournetflix".
const ASCII_FOLDS = {
  0: 'o',
  1: 'l',
  i: 'l',
  3: 'e',
  4: 'a',
  5: 's',
  7: 't',
  8: 'b',
  9: 'g',
  m: 'rn',
  w: 'vv',
};

const FOLDS_BY_CODE = Array.from({ length: 128 }, (_, code) => {
  const character = String.fromCharCode(code);
  return ASCII_FOLDS[character] ?? character;
});

/** A form that is the same for ASCII texts that look alike. */
export function getSkeleton(text) {
  let skeleton = '';
  for (let index = 0; index < text.length; index += 1) skeleton += FOLDS_BY_CODE[text.charCodeAt(index)];
  return skeleton;
}

/** Replaces each non-ASCII code point with the one ASCII character that it resembles, or with "_". */
export function foldToAscii(text) {
  return text.replace(/[^\0-~]/gu, (character) => {
    const folded = removeConfusables(character).toLowerCase();
    return /^[a-z0-9]$/.test(folded) ? folded : '_';
  });
}

/**
 * Reads `keyword` in `text` from `start`, accepting look-alike characters.
 * Returns `{ end, substitutions }`, each substitution being `{ index, found, expected }`, or null.
 */
export function alignKeyword(text, start, keyword) {
  const substitutions = [];
  let index = start;
  let keywordIndex = 0;
  while (keywordIndex < keyword.length) {
    const [found, expected] =
      [
        [text.charAt(index), keyword[keywordIndex]],
        [text.slice(index, index + 2), keyword[keywordIndex]],
        [text.charAt(index), keyword.slice(keywordIndex, keywordIndex + 2)],
      ].find((pair) => getSkeleton(pair[0]) === getSkeleton(pair[1])) ?? [];
    if (!found) return null;
    if (found !== expected) substitutions.push({ index, found, expected });
    index += found.length;
    keywordIndex += expected.length;
  }
  return { end: index, substitutions };
}
