import measureDistance from 'damerau-levenshtein';
import { KEYWORDS } from './catalog.js';

const MAX_DISTANCE = 2;

/** A flat distance of 2 would match most short names, so the allowance grows with the keyword. */
function getAllowedDistance({ text, isAmbiguous, brand }, hasLure) {
  if (!brand.isImitated) return text.length >= (hasLure ? 8 : 10) ? 1 : 0;
  if (isAmbiguous) return text.length >= (hasLure ? 6 : 9) ? 1 : 0;
  if (text.length >= (hasLure ? 8 : 9)) return MAX_DISTANCE;
  return text.length >= (hasLure ? 5 : 6) ? 1 : 0;
}

function getLetterMask(text) {
  let mask = 0;
  for (let index = 0; index < text.length; index += 1) mask |= 1 << (text.charCodeAt(index) % 32);
  return mask;
}

function hasAtMostBits(mask, bitCount) {
  let remainingBits = mask;
  for (let count = 0; count < bitCount; count += 1) remainingBits &= remainingBits - 1;
  return remainingBits === 0;
}

// A misspelling that fools a reader keeps the first letter, or swaps it with the second.
const TARGETS_BY_INITIAL = new Map();
for (const keyword of KEYWORDS.filter((candidate) => getAllowedDistance(candidate, true) > 0)) {
  const initial = keyword.text[0];
  if (!TARGETS_BY_INITIAL.has(initial)) TARGETS_BY_INITIAL.set(initial, []);
  TARGETS_BY_INITIAL.get(initial).push({
    keyword,
    length: keyword.text.length,
    mask: getLetterMask(keyword.text),
  });
}

function isMisspelling(word, mask, target, hasLure) {
  const { text } = target.keyword;
  const keepsOutline = word[0] === text[0] && word.length >= text.length - 1;
  const allowedDistance = Math.min(
    getAllowedDistance(target.keyword, hasLure),
    keepsOutline ? MAX_DISTANCE : 1,
  );
  return (
    // An edit removes at most one letter and adds at most one, which rules out most targets cheaply.
    hasAtMostBits(target.mask & ~mask, allowedDistance) &&
    hasAtMostBits(mask & ~target.mask, allowedDistance) &&
    word !== text &&
    measureDistance(word, text).steps <= allowedDistance
  );
}

/** The brand keyword that `word` misspells, or null. `hasLure` allows a looser match. */
export function findMisspeltKeyword(word, hasLure) {
  const mask = getLetterMask(word);
  const findTarget = (initial) =>
    TARGETS_BY_INITIAL.get(initial)?.find(
      (target) =>
        Math.abs(target.length - word.length) <= MAX_DISTANCE && isMisspelling(word, mask, target, hasLure),
    );
  return (findTarget(word[0]) ?? findTarget(word[1]))?.keyword ?? null;
}

/** The range of `word` that differs from `keywordText`; for a dropped letter, the letter beside the gap. */
export function findChangedRange(word, keywordText) {
  let start = 0;
  while (start < word.length - 1 && word[start] === keywordText[start]) start += 1;
  let end = word.length;
  const lengthChange = keywordText.length - word.length;
  while (end > start + 1 && word[end - 1] === keywordText[end - 1 + lengthChange]) end -= 1;
  return { start, end };
}
