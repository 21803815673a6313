import { parse } from 'csv-parse';
import { parse as parseSync } from 'csv-parse/sync';

import { findColumnIndexes, selectFields } from './columns.js';
import { MAX_RECORD_LENGTH, openTextStream, readLines } from './fileText.js';
import { readTabSeparatedRows, splitTabSeparatedLine } from './tabSeparatedRows.js';

const DELIMITERS = ['\t', ',', ';', '|'];

const CSV_OPTIONS = {
  ltrim: true,
  max_record_size: MAX_RECORD_LENGTH,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
};

function splitLine(line, delimiter) {
  if (delimiter === '\t') return splitTabSeparatedLine(line);
  return parseSync(line, { ...CSV_OPTIONS, delimiter, skip_records_with_error: true })[0] ?? [];
}

/** The number of cells up to the last one that is not blank. */
function countUsedCells(cells) {
  return cells.findLastIndex((cell) => cell.trim() !== '') + 1;
}

/** Returns the table's layout when `line` names a barcode column, otherwise null. */
export function parseHeader({ line, lineNumber }) {
  for (const delimiter of DELIMITERS) {
    const columnNames = splitLine(line, delimiter);
    const indexByField = findColumnIndexes(columnNames);
    if (!indexByField.has('barcode')) continue;

    const usedIndexes = new Set(indexByField.values());
    const ignoredColumns = columnNames.filter((name, index) => name.trim() && !usedIndexes.has(index));
    return { lineNumber, delimiter, indexByField, ignoredColumns, columnCount: countUsedCells(columnNames) };
  }
  return null;
}

async function openRows(filePath, encoding, { delimiter, columnCount }) {
  if (delimiter === '\t') return readTabSeparatedRows(readLines(filePath, encoding), columnCount);
  const addLineNumber = (cells, { lines }) => ({ cells, lineNumber: lines });
  return openTextStream(filePath, encoding, parse({ ...CSV_OPTIONS, delimiter, on_record: addLineNumber }));
}

export async function* readTableRecords(filePath, encoding, header) {
  for await (const { cells, lineNumber } of await openRows(filePath, encoding, header)) {
    const usedCellCount = countUsedCells(cells);
    if (lineNumber <= header.lineNumber || usedCellCount === 0) continue;

    if (cells.length < header.columnCount || usedCellCount > header.columnCount) {
      yield { lineNumber, problem: { cause: 'cellCount', value: cells.join(header.delimiter) } };
    } else {
      yield { lineNumber, fields: selectFields(cells, header.indexByField) };
    }
  }
}
