import { matchAt } from './ranges.js';

// Each reader returns the value that starts at `index` of `text`, or ''.

const MONTH_NAME = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}';
const DAY = '[0-3]?\\d(?:st|nd|rd|th)?';
const YEAR = '(?:19|20)\\d\\d';
const GAP = "[ ,./'年月-]{1,3}";
const OPTIONAL_GAP = "[ ,./'-]{0,3}";

export const DATE_SOURCE = `(?:${[
  `${YEAR}${GAP}(?:[01]?\\d|${MONTH_NAME})${GAP}${DAY}`,
  `${DAY}${GAP}${DAY}${GAP}(?:${YEAR}|\\d\\d)`,
  `${DAY}(?: of)?${OPTIONAL_GAP}${MONTH_NAME}${OPTIONAL_GAP}(?:${YEAR}|\\d\\d)`,
  `${DAY}\\.? (?:de )?[a-zà-ÿ]{3,10} (?:de )?${YEAR}`,
  `${MONTH_NAME}${OPTIONAL_GAP}${DAY}${GAP}(?:${YEAR}|\\d\\d)`,
  `${YEAR}[01]\\d[0-3]\\d(?:\\d{4}|\\d{6})?`,
  `[0-3]\\d[0-3]\\d${YEAR}`,
].join('|')})(?!\\d)`;

const DATE = new RegExp(`${DATE_SOURCE}|(?:\\d{6}|(?:${MONTH_NAME}|[01]?\\d)${GAP}${YEAR})(?!\\d)`, 'iy');

const SSN =
  /(?:\d{3}[ ._/-]{0,3}\d\d[ ._/-]{0,3}|[x-]{5,7} ?|(?<=\*\*[ -]?)|(?:last ?(?:4|four)|ending)\D{1,12})\d{4}(?!\d)/iy;
// In a payment code the next field's digits follow the value directly.
const DASHED_SSN = /\d{3}-\d\d-\d{4}/y;

const LAST_FOUR_DIGITS = /\d{4}(?![\d-])/y;

const SPACED_IDENTIFIER = /(?=[A-Z]{0,3}\d)[A-Z\d]{1,4}(?: [A-Z]{0,3}\d[A-Z\d]{0,9}){1,5}(?![\w/-])/y;
const IDENTIFIER =
  /(?:[A-Za-z]{1,5}[_-]|[A-Z]{1,3} (?=\d{5})){0,2}[A-Za-z]{0,8}\d[A-Za-z\d]{0,40}(?:[_./-][A-Za-z]{0,8}\d[A-Za-z\d]{0,40}|-(?:[A-Z]{1,3}|[a-f]{4})\b){0,8}/y;
const MIN_IDENTIFIER_LENGTH = 6;
const MIN_IDENTIFIER_DIGITS = 4;

// A customs Movement Reference Number is also called an MRN: a year, a country and 14 more characters.
const CUSTOMS_REFERENCE = /^\d\d[A-Z]{2}[A-Z\d]{14}$/i;
const PHONE_OR_DATE = /\d{3}[ .-]\d{3}[ .-]\d{4}$|^1-8\d\d|^(?:19|20)\d\d\b|\b(?:19|20)\d\d$/;

/** Whether `date` is before 2020, and so more likely a birth date than an appointment or an expiry. */
export const isLongPast = (date) => /(?<!\d)(?:19\d\d|20[01]\d)(?!\d)/.test(date);

export const readDate = (text, index) => matchAt(text, DATE, index);

export const readSsn = (text, index) => matchAt(text, SSN, index) || matchAt(text, DASHED_SSN, index);

export const readLastFourDigits = (text, index) => matchAt(text, LAST_FOUR_DIGITS, index);

function isIdentifier(value) {
  return (
    value.length >= MIN_IDENTIFIER_LENGTH &&
    value.replace(/[\W_]+/g, '').length >= MIN_IDENTIFIER_LENGTH &&
    value.replace(/\D+/g, '').length >= MIN_IDENTIFIER_DIGITS &&
    !CUSTOMS_REFERENCE.test(value)
  );
}

export function readIdentifier(text, index) {
  return [matchAt(text, SPACED_IDENTIFIER, index), matchAt(text, IDENTIFIER, index)].find(isIdentifier) ?? '';
}

/** For a label that is an ordinary noun, such as "Medicare", which a phone number or a year often follows. */
export function readUnambiguousIdentifier(text, index) {
  const value = readIdentifier(text, index);
  return PHONE_OR_DATE.test(value) ? '' : value;
}

// The rest of a field, up to a delimiter or the next "label:".
const FIELD_TEXT = /(?:(?![ ,]+[\w.]{1,20} ?[:=#])[^\r\n\t|;&"<>{}•]){1,120}/y;

export const readFieldText = (text, index) => matchAt(text, FIELD_TEXT, index).trimEnd();
