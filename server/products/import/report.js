import { CsvError } from 'csv-parse';
import { ConnectionError } from 'sequelize';

import { MAX_RECORD_LENGTH } from './fileText.js';
import { MAX_TEXT_LENGTH } from './productRow.js';

const MAX_EXAMPLE_LENGTH = 60;
const MAX_LISTED_COLUMNS = 8;

const CAUSE_DESCRIPTIONS = {
  cellCount: 'cell count differs from the header; look for a separator inside a cell',
  invalidJson: 'line is not a JSON object',
  missingBarcode: 'no barcode',
  malformedBarcode: 'barcode is not a number of 8 to 14 digits',
  roundedBarcode: 'barcode was rounded by a spreadsheet; format the column as text and enter it again',
  checkDigit: 'barcode has a wrong check digit',
  noData: 'no product data besides the barcode',
  notANumber: 'not a number in the unit of its column',
  outOfRange: 'number is negative or impossibly large; for a nutrient, the others in its row are dropped too',
  ambiguousNumber: 'number has two readings; pass --decimal-mark point or --decimal-mark comma',
  invalidGrade: 'not a Nutri-Score from A to E or a NOVA group from 1 to 4',
  invalidCurrency: 'price has no ISO 4217 code, such as EUR, in the currency column',
  textTooLong: `text is longer than ${MAX_TEXT_LENGTH} characters`,
};

export function formatCount(count, noun) {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}

function formatProblems(verb, noun, problemsByCause) {
  if (problemsByCause.size === 0) return [];
  const totalCount = [...problemsByCause.values()].reduce((sum, { count }) => sum + count, 0);
  const causeLines = [...problemsByCause].map(([cause, { count, lineNumber, field, value }]) => {
    const location = [`line ${lineNumber}`, field].filter(Boolean).join(', ');
    const example = JSON.stringify(String(value ?? '').slice(0, MAX_EXAMPLE_LENGTH));
    return `  ${count.toLocaleString('en')}: ${CAUSE_DESCRIPTIONS[cause]} (first at ${location}: ${example})`;
  });
  return [`${verb} ${formatCount(totalCount, noun)}:`, ...causeLines];
}

function formatIgnoredColumns(columnNames) {
  if (columnNames.length === 0) return [];
  const listedNames = columnNames.slice(0, MAX_LISTED_COLUMNS).map((name) => JSON.stringify(name.trim()));
  if (columnNames.length > MAX_LISTED_COLUMNS) listedNames.push('...');
  return [`Ignored ${formatCount(columnNames.length, 'column')}: ${listedNames.join(', ')}`];
}

export function formatSummary({ importedCount, ignoredColumns, skippedRows, droppedValues }) {
  return [
    `Imported ${formatCount(importedCount, 'row')}.`,
    ...formatProblems('Skipped', 'row', skippedRows),
    ...formatProblems('Dropped', 'value', droppedValues),
    ...formatIgnoredColumns(ignoredColumns),
  ].join('\n');
}

/** Returns a message for the operator that names the cause of `error` and, where known, the fix. */
export function describeError(error) {
  if (error instanceof ConnectionError)
    return `Cannot connect to the database at DATABASE_URL: ${error.message}`;
  if (error instanceof CsvError) return `The file is not valid CSV. ${error.message}`;
  if (error.code === 'ERR_ENCODING_INVALID_ENCODED_DATA') {
    return `${error.message}. Save the file as "CSV UTF-8", or pass --encoding (windows-1252 for Excel's "CSV", utf-16le for its "Unicode Text").`;
  }
  if (String(error.code).startsWith('Z_')) return `The gzip file is truncated or corrupt: ${error.message}`;
  // split2's error has no code.
  if (error.message === 'maximum buffer reached')
    return `A line is longer than ${MAX_RECORD_LENGTH} characters.`;
  return error.message;
}
