import { NUTRIENTS } from '@wary/core/food';

import { DECIMAL_MARKS, parseDecimal } from './cellValues.js';

const NUMERIC_FIELDS = [...NUTRIENTS, { id: 'price', maxValue: 999_999_999 }];
const MISSING_VALUE = /^(?:|-|n\/?a|nan|null|none|unknown|not-applicable)$/i;

export function isMissingValue(text) {
  return MISSING_VALUE.test(text);
}

/** Removes what a cell format adds to a number: a currency symbol, or the column's own unit. */
function stripUnit(value, unit) {
  const text = String(value).normalize('NFKC').toLowerCase();
  return isMissingValue(text.trim())
    ? ''
    : text
        .replace(unit.toLowerCase(), '')
        .replace(/\p{Sc}/u, '')
        .trim();
}

/** Returns each decimal mark under which `text` is a number, with that number. */
function findReadings(text) {
  return DECIMAL_MARKS.map((mark) => ({ mark, number: parseDecimal(text, mark) })).filter(
    ({ number }) => number !== null,
  );
}

function readNumericCells(fields, currency) {
  const cells = [];
  for (const { id, unit = currency, maxValue } of NUMERIC_FIELDS) {
    const value = fields[id] ?? '';
    const text = value === '' ? '' : stripUnit(value, unit);
    if (text === '') continue;

    const readings = typeof value === 'number' ? [{ number: value }] : findReadings(text);
    const possibleReadings = readings.filter(({ number }) => number >= 0 && number <= maxValue);
    cells.push({ field: id, value, isNumber: readings.length > 0, readings: possibleReadings });
  }
  return cells;
}

/**
 * Parses the nutrients and the price of one row. Returns `{ numbers, problems }`.
 * "1,450" can be read two ways: the field's range, `decimalMark` or the row's other numbers decide which.
 */
export function parseRowNumbers(fields, { currency, decimalMark }) {
  const cells = readNumericCells(fields, currency);
  const certainMarks = DECIMAL_MARKS.filter((mark) =>
    cells.some(({ readings }) => readings.length === 1 && readings[0].mark === mark),
  );
  const rowMark = decimalMark ?? (certainMarks.length === 1 ? certainMarks[0] : null);

  const numbers = {};
  const problems = [];
  for (const { field, value, isNumber, readings } of cells) {
    const isAmbiguous = readings.length > 1 && readings[0].number !== readings[1].number;
    const reading = isAmbiguous ? readings.find(({ mark }) => mark === rowMark) : readings[0];
    if (reading) numbers[field] = reading.number;
    else if (isAmbiguous) problems.push({ cause: 'ambiguousNumber', field, value });
    else problems.push({ cause: isNumber ? 'outOfRange' : 'notANumber', field, value });
  }
  return { numbers, problems };
}
