import { hasHash } from '../lists/bloomFilter.js';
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

/** Whether `text` is one lure word or several joined: "login", "securelogin". */
export function isLurePhrase(text) {
  if (LURE_WORDS.has(text)) return true;
  for (let length = 2; length < text.length - 1; length += 1) {
    if (LURE_WORDS.has(text.slice(0, length)) && LURE_WORDS.has(text.slice(length))) return true;
  }
  return false;
}

function createWordFinder(words) {
  const pattern = new RegExp([...words].sort((first, second) => second.length - first.length).join('|'), 'g');
  return (text) =>
    Array.from(text.matchAll(pattern))
      .filter((match) => !isInsideLongerWord(text, match.index, match.index + match[0].length))
      .map((match) => match[0]);
}

export const findAccountWords = createWordFinder(ACCOUNT_WORDS);
export const findChargeWords = createWordFinder(CHARGE_WORDS);
export const findPayingWords = createWordFinder(PAYING_WORDS);

const findRequestWords = createWordFinder([...ACCOUNT_WORDS, ...PAYING_WORDS]);

/** Whether `text` speaks of signing in or of paying. */
export function hasRequestWord(text) {
  return findRequestWords(text).length > 0;
}
