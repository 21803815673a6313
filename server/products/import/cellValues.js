import { normalizeBarcode } from '@wary/core/food';
import { decodeHTMLStrict } from 'entities/decode';
import { stripVTControlCharacters } from 'node:util';

// A spreadsheet strips leading zeros, but anything shorter is more likely a row number.
const MIN_BARCODE_LENGTH = 5;
const MAX_BARCODE_LENGTH = 14;

const NUMBER_PATTERNS = {
  point: /^-?(?:\d+|[1-9]\d{0,2}(?:[, '’]\d{3})+|(?=\.))(?:\.\d+)?(?:e[+-]?\d+)?$/i,
  comma: /^-?(?:\d+|[1-9]\d{0,2}(?:[. '’]\d{3})+|(?=,))(?:,\d+)?(?:e[+-]?\d+)?$/i,
};
export const DECIMAL_MARKS = Object.keys(NUMBER_PATTERNS);

/** Returns `value` as one line of well-formed text, which is empty for null and undefined. */
export function cleanText(value) {
  return stripVTControlCharacters(decodeHTMLStrict(String(value ?? '')))
    .toWellFormed()
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Returns `{ barcode }`, or `{ cause }` when `text` is not a barcode. */
export function parseBarcodeCell(text) {
  if (text === '') return { cause: 'missingBarcode' };

  // ="0123" and '0123 keep leading zeros in a spreadsheet; 123.0 comes from a floating-point column.
  let digits = text.replace(/[="' -]/g, '').replace(/[.,]0{1,2}$/, '');
  const [, firstDigit, fraction = '', exponent] = /^(\d)(?:[.,](\d+))?e\+?(\d+)$/i.exec(digits) ?? [];
  if (exponent) {
    if (fraction.length !== Number(exponent)) return { cause: 'roundedBarcode' };
    digits = firstDigit + fraction;
  }

  const isInRange = digits.length >= MIN_BARCODE_LENGTH && digits.length <= MAX_BARCODE_LENGTH;
  if (!isInRange || !/^\d+$/.test(digits)) return { cause: 'malformedBarcode' };
  const barcode = normalizeBarcode(digits.padStart(8, '0'));
  return barcode ? { barcode } : { cause: 'checkDigit' };
}

/** Returns the number that `text` is under `decimalMark` ('point' or 'comma'), or null when it is none. */
export function parseDecimal(text, decimalMark) {
  if (!NUMBER_PATTERNS[decimalMark].test(text)) return null;
  const groupSeparators = decimalMark === 'point' ? /[, '’]/g : /[. '’]/g;
  return Number(text.replace(groupSeparators, '').replace(',', '.'));
}
