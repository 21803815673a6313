import { createProductTable } from '../productTable.js';
import { openProductFile } from './openProductFile.js';
import { parseProductRow } from './productRow.js';

const BATCH_SIZE = 500;

/** Keeps a count and the first example for each cause, so that memory does not grow with the file. */
function countProblem(problemsByCause, { cause, ...example }, lineNumber) {
  if (!problemsByCause.has(cause)) problemsByCause.set(cause, { ...example, lineNumber, count: 0 });
  problemsByCause.get(cause).count += 1;
}

/**
 * Streams the file at `filePath` into the product table. Each batch commits by itself and is idempotent,
 * so an interrupted import leaves only whole products and can be run again.
 * Resolves to `{ importedCount, ignoredColumns, skippedRows, droppedValues }`, the last two being Maps by
 * cause. `onProgress` receives the same summary after each batch.
 */
export async function importProducts(
  sequelize,
  filePath,
  { credit, decimalMark, encoding, onProgress } = {},
) {
  const productTable = createProductTable(sequelize);
  const { records, ignoredColumns } = await openProductFile(filePath, encoding);
  const summary = { importedCount: 0, ignoredColumns, skippedRows: new Map(), droppedValues: new Map() };
  const productsByBarcode = new Map();

  async function writeBatch() {
    await productTable.upsertProducts([...productsByBarcode.values()]);
    productsByBarcode.clear();
    onProgress?.(summary);
  }

  for await (const record of records) {
    const { product, problem, problems } = record.problem
      ? record
      : parseProductRow(record.fields, { decimalMark });
    if (problem) {
      countProblem(summary.skippedRows, problem, record.lineNumber);
      continue;
    }
    for (const valueProblem of problems) countProblem(summary.droppedValues, valueProblem, record.lineNumber);
    productsByBarcode.set(product.barcode, { ...productsByBarcode.get(product.barcode), ...product, credit });
    summary.importedCount += 1;
    if (productsByBarcode.size === BATCH_SIZE) await writeBatch();
  }
  await writeBatch();
  return summary;
}
