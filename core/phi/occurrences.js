import { LETTERS } from './names.js';
import { findRanges } from './ranges.js';

const TOKEN = new RegExp(`[\\d${LETTERS}]+`, 'g');
// Digits with the separators that formatting adds or removes.
const NUMBER = /\d+(?:[ ()./-]{1,3}\d+)*/g;
const MIN_WORD_LENGTH = 2;

const getDigits = (text) => text.replace(/\D+/g, '');

/**
 * Returns `findOccurrences(text)`, which gives the ranges of `text` that repeat part of one of `values`:
 * one of its words, or `digitCount` of its consecutive digits, however they are punctuated.
 */
export function createOccurrenceFinder(values, digitCount) {
  const words = new Set();
  const digitRuns = new Set();
  for (const value of new Set(values)) {
    for (const token of value.match(TOKEN) ?? []) {
      if (token.length >= MIN_WORD_LENGTH && /\D/.test(token)) words.add(token.toLowerCase());
    }
    for (const digits of (value.match(NUMBER) ?? []).map(getDigits)) {
      for (let end = digitCount; end <= digits.length; end += 1)
        digitRuns.add(digits.slice(end - digitCount, end));
    }
  }

  function hasKnownDigits(number) {
    const digits = getDigits(number);
    for (let end = digitCount; end <= digits.length; end += 1) {
      if (digitRuns.has(digits.slice(end - digitCount, end))) return true;
    }
    return false;
  }

  return (text) => [
    ...findRanges(text, TOKEN).filter(({ start, end }) => words.has(text.slice(start, end).toLowerCase())),
    ...findRanges(text, NUMBER).filter(({ start, end }) => hasKnownDigits(text.slice(start, end))),
  ];
}
