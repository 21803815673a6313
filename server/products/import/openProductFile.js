import { readLines } from './fileText.js';
import { readJsonRecords } from './jsonRecords.js';
import { parseHeader, readTableRecords } from './tableRecords.js';

// Spreadsheets put titles and export details above the header.
const MAX_PREAMBLE_LINES = 30;

/**
 * Finds the format from the first lines. Resolves to `{ records, ignoredColumns }`, where `records` yields
 * `{ lineNumber, fields }`, or `{ lineNumber, problem }` for a row that cannot be split into fields.
 */
export async function openProductFile(filePath, encoding) {
  let isEmpty = true;
  for await (const { line, lineNumber } of readLines(filePath, encoding)) {
    isEmpty = false;
    if (lineNumber > MAX_PREAMBLE_LINES) break;
    if (/^\[\s*(?:\{|$)|^\{$/.test(line.trim())) {
      throw new Error('The file is one JSON document. Write one JSON object on each line (JSONL).');
    }
    if (line.trimStart().startsWith('{')) {
      return { records: readJsonRecords(filePath, encoding), ignoredColumns: [] };
    }
    const header = parseHeader({ line, lineNumber });
    if (header) {
      return { records: readTableRecords(filePath, encoding, header), ignoredColumns: header.ignoredColumns };
    }
  }
  if (isEmpty) throw new Error('The file is empty.');
  throw new Error(
    `No column is named "barcode" or "code" in the first ${MAX_PREAMBLE_LINES} lines. Add a header row.`,
  );
}
