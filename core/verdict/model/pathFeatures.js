import { findAccountWords, isLurePhrase, isOrdinaryWord } from '../address/words.js';
import { KEYWORDS_BY_TEXT } from '../brands/catalog.js';
import { measureLongestKeyword } from '../brands/occurrences.js';
import { hashText } from './hash.js';
import { hashGrams } from './nGrams.js';
import { countMatches, measureText } from './textMeasures.js';

const MAX_TEXT_LENGTH = 100;
const MAX_MEASURED_LENGTH = 32;
const EMAIL_ADDRESS = /[\w.+-]*(?:@|%40)[\w.-]+/g;
const NON_ASCII_ESCAPES = /(?:%[89a-f][\da-f])+/gi;

const SHORT_TOKEN = /^(?:[a-z]{0,2}|\d{1,5})$/;

function isPlainToken(token) {
  return (
    SHORT_TOKEN.test(token) ||
    isLurePhrase(token) ||
    (isOrdinaryWord(token) && KEYWORDS_BY_TEXT.get(token)?.isAmbiguous !== false)
  );
}

/** Plain words and short numbers, as in /account/login or /order?table=12, are never held against a site. */
export function hasPlainPath({ resource }) {
  return resource
    .slice(0, MAX_TEXT_LENGTH)
    .split(/[/?#&=-]/)
    .every(isPlainToken);
}

export function extractPathFeatures({ resource, domain }) {
  const text = resource
    .replace(NON_ASCII_ESCAPES, '%')
    .slice(0, MAX_TEXT_LENGTH)
    .replace(EMAIL_ADDRESS, '@')
    .replace(/\/(?=[?#]|$)/, '');
  const lowerCaseText = text.toLowerCase();
  const shape = text.replace(/[a-z]/g, 'a').replace(/[A-Z]/g, 'A').replace(/\d/g, '0');
  const outline = shape.replace(/(.)\1+/g, '$1');
  return {
    hashGroups: [
      hashGrams(lowerCaseText, 'path', 2, 5),
      hashGrams(shape, 'shape', 4, 5),
      [outline, ...lowerCaseText.split(/[^a-z\d]+/)].map(hashText),
    ],
    measures: [
      ...measureText(lowerCaseText.slice(0, MAX_MEASURED_LENGTH)).measures,
      text.length,
      countMatches(text, /\//g),
      countMatches(text, /[A-Z]/g),
      countMatches(text, /[a-z][A-Z]/g),
      countMatches(text, /=/g),
      countMatches(text, /\./g),
      countMatches(lowerCaseText, /\.php/g),
      findAccountWords(lowerCaseText).length,
      measureLongestKeyword(lowerCaseText),
      // A bare code after a very short domain is an unlisted shortener.
      domain.length,
    ],
  };
}
