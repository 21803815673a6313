import measureDistance from 'damerau-levenshtein';
import { groupBy } from '../lists/groupBy.js';
import { KEYWORDS, KEYWORDS_BY_TEXT } from './catalog.js';

const MAX_DISTANCE = 2;

/** A flat distance of 2 would match most short names, so the allowance grows with the keyword. */
function getAllowedDistance({ text, isAmbiguous, brand }, hasContext) {
  if (!brand.isImitated) return text.length >= (hasContext ? 8 : 11) ? 1 : 0;
  if (isAmbiguous) return text.length >= (hasContext ? 5 : 9) ? 1 : 0;
  if (text.length >= 9) return MAX_DISTANCE;
  return text.length >= (hasContext ? 5 : 6) ? 1 : 0;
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

/** What follows the keyword in the brand's main domain, or '' when that domain has another name. */
function getOwnSuffix({ text, brand }) {
  return brand.domains[0].startsWith(`${text}.`) ? brand.domains[0].slice(text.length + 1) : '';
}

const TARGETS = KEYWORDS.filter((keyword) => getAllowedDistance(keyword, true) > 0).map((keyword) => ({
  keyword,
  ownSuffix: getOwnSuffix(keyword),
  length: keyword.text.length,
  mask: getLetterMask(keyword.text),
}));
// One edit leaves the first or the last letter in place.
const TARGETS_BY_FIRST_LETTER = groupBy(TARGETS, ({ keyword }) => keyword.text[0]);
const TARGETS_BY_LAST_LETTER = groupBy(
  TARGETS.filter(({ keyword }) => !keyword.isAmbiguous),
  ({ keyword }) => keyword.text.slice(-1),
);

function isMisspelling(word, mask, target, { hasRequest, suffix }) {
  const { text } = target.keyword;
  const hasContext = hasRequest || target.ownSuffix === suffix;
  const keepsOutline = word[0] === text[0] && word.length >= Math.min(text.length - 1, 9);
  const allowedDistance = Math.min(
    getAllowedDistance(target.keyword, hasContext),
    keepsOutline ? MAX_DISTANCE : 1,
  );
  return (
    Math.abs(word.length - text.length) <= allowedDistance &&
    hasAtMostBits(mask & ~target.mask, allowedDistance) &&
    hasAtMostBits(target.mask & ~mask, allowedDistance) &&
    measureDistance(word, text).steps <= allowedDistance
  );
}

/**
 * The brand keyword that `word` misspells, or null. The match is looser with `context.hasRequest`,
 * and when `context.suffix`, which is what follows the word, completes the brand's own domain.
 */
export function findMisspeltKeyword(word, context) {
  // One brand is not a misspelling of another, as PayPal is not of PayPay.
  if (KEYWORDS_BY_TEXT.has(word)) return null;

  const mask = getLetterMask(word);
  // An edit removes at most one letter and adds at most one, which rules out most targets cheaply.
  const isTarget = (target) =>
    Math.abs(target.length - word.length) <= MAX_DISTANCE &&
    hasAtMostBits(target.mask ^ mask, 2 * MAX_DISTANCE) &&
    isMisspelling(word, mask, target, context);
  const target =
    TARGETS_BY_FIRST_LETTER.get(word[0])?.find(isTarget) ??
    TARGETS_BY_LAST_LETTER.get(word.slice(-1))?.find(isTarget);
  return target?.keyword ?? null;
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
