import { LETTERS } from './names.js';
import { findRanges } from './ranges.js';

const TOKEN = new RegExp(`[\\d${LETTERS}]+`, 'g');
const MIN_WORD_LENGTH = 2;

const DIGIT_GROUP = /\d+/g;
// Digit groups with the separators that formatting adds or removes.
const NUMBER = /\d+(?:[ ()./-]{1,3}\d+)*/g;

// Hiding "com" or "https" wherever it recurs would hide the address that the verdict is about.
const SCHEME_OR_DOMAIN = /https?:\/\/[a-z.-]*|@[a-z.-]+/gi;

function listDigitRuns(number, digitCount) {
  const digits = number.replace(/\D+/g, '');
  const runs = [];
  for (let end = digitCount; end <= digits.length; end += 1) runs.push(digits.slice(end - digitCount, end));
  return runs;
}

/**
 * Returns `findOccurrences(text)`, which gives the ranges of `text` that repeat part of one of `values`:
 * one of its words, or `digitCount` of its consecutive digits, however they are punctuated.
 */
export function createOccurrenceFinder(values, digitCount) {
  const valueText = [...new Set(values)].join('\n').replace(SCHEME_OR_DOMAIN, '\n').toLowerCase();
  const isWord = (token) => token.length >= MIN_WORD_LENGTH && /\D/.test(token);
  const knownWords = new Set(valueText.match(TOKEN)?.filter(isWord));
  const knownRuns = new Set(valueText.match(NUMBER)?.flatMap((number) => listDigitRuns(number, digitCount)));

  /** Returns a list of 0 or 1 ranges: the span of the digit groups of one number that overlap a known run. */
  function findKnownSpan(text, { start, end }) {
    const number = text.slice(start, end);
    const isKnownByOffset = listDigitRuns(number, digitCount).map((run) => knownRuns.has(run));
    if (!isKnownByOffset.includes(true)) return [];

    const knownGroups = [];
    let digitOffset = 0;
    for (const group of findRanges(number, DIGIT_GROUP)) {
      const firstOffset = Math.max(0, digitOffset - digitCount + 1);
      digitOffset += group.end - group.start;
      if (isKnownByOffset.slice(firstOffset, digitOffset).includes(true)) {
        knownGroups.push({ start: start + group.start, end: start + group.end });
      }
    }
    return [{ start: knownGroups[0].start, end: knownGroups[knownGroups.length - 1].end }];
  }

  return (text) => [
    ...findRanges(text, TOKEN).filter(({ start, end }) =>
      knownWords.has(text.slice(start, end).toLowerCase()),
    ),
    ...findRanges(text, NUMBER).flatMap((range) => findKnownSpan(text, range)),
  ];
}
