import { hasHash } from '../lists/bloomFilter.js';
import { groupBy } from '../lists/groupBy.js';
import { ACCOUNT_WORDS, CHARGE_WORDS, COMPANION_WORDS, PAYING_WORDS } from '../lists/lureWords.js';
import { WORD_FILTER } from '../lists/words.generated.js';
import { hashText } from '../model/hash.js';

const MAX_EXTRA_LETTERS = 5;
const LURE_WORDS = new Set([...ACCOUNT_WORDS, ...CHARGE_WORDS, ...PAYING_WORDS, ...COMPANION_WORDS]);

export function isOrdinaryWord(text) {
  return hasHash(WORD_FILTER, hashText(text));
}

/** Whether `text.slice(start, end)` only lies inside another word, as "pay" does in "papaya". */
export function isInsideLongerWord(text, start, end) {
  for (let wordStart = Math.max(0, start - MAX_EXTRA_LETTERS); wordStart <= start; wordStart += 1) {
    for (let wordEnd = Math.min(text.length, end + MAX_EXTRA_LETTERS); wordEnd >= end; wordEnd -= 1) {
      // One extra letter is a plural or a chance overlap with the next word.
      const isLonger = wordEnd - wordStart > end - start + 1;
      if (isLonger && isOrdinaryWord(text.slice(wordStart, wordEnd))) return true;
    }
  }
  return false;
}

/** Whether `text` is one lure word or two joined: "login", "securelogin". */
export function isLurePhrase(text) {
  if (LURE_WORDS.has(text)) return true;
  for (let length = 2; length < text.length - 1; length += 1) {
    if (LURE_WORDS.has(text.slice(0, length)) && LURE_WORDS.has(text.slice(length))) return true;
  }
  return false;
}

const getPairKey = (text, index) => text.charCodeAt(index) * 128 + text.charCodeAt(index + 1);

/** Makes a function that lists which of `words` stand in a text, without overlap. */
export function createWordFinder(words) {
  const wordsByPair = groupBy(
    [...words].sort((first, second) => second.length - first.length),
    (word) => getPairKey(word, 0),
  );
  const findWordAt = (text, index) =>
    wordsByPair.get(getPairKey(text, index))?.find((word) => text.startsWith(word, index));

  return (text) => {
    const foundWords = [];
    for (let index = 0; index < text.length - 1; index += 1) {
      const word = findWordAt(text, index);
      if (!word || isInsideLongerWord(text, index, index + word.length)) continue;
      foundWords.push(word);
      index += word.length - 1;
    }
    return foundWords;
  };
}

export const findAccountWords = createWordFinder(ACCOUNT_WORDS);
export const findChargeWords = createWordFinder(CHARGE_WORDS);
export const findPayingWords = createWordFinder(PAYING_WORDS);

/** A request word speaks of signing in or of paying. */
export const findRequestWords = createWordFinder([...ACCOUNT_WORDS, ...PAYING_WORDS]);
