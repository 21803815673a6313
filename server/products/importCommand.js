import { parseArgs } from 'node:util';

import { connectDatabase, runMigrations } from '../database.js';
import { DECIMAL_MARKS } from './import/cellValues.js';
import { importProducts } from './import/importProducts.js';
import { describeError, formatCount, formatSummary } from './import/report.js';

const PROGRESS_INTERVAL_MS = 2000;

const USAGE = `Usage: npm run products:import -- FILE [options]

Imports products from a CSV, TSV or JSONL file, gzipped or not, into the database at DATABASE_URL.

  --credit TEXT               credit line to show under each imported product
  --encoding NAME             text encoding of FILE (default: utf-8)
  --decimal-mark point|comma  how to read a number such as 1,250
  --help                      print this text`;

const OPTIONS = {
  credit: { type: 'string' },
  encoding: { type: 'string' },
  'decimal-mark': { type: 'string' },
  help: { type: 'boolean' },
};

let savedRowCount = 0;
let lastProgressTime = Date.now();

function reportProgress({ importedCount }) {
  savedRowCount = importedCount;
  if (Date.now() - lastProgressTime < PROGRESS_INTERVAL_MS) return;
  lastProgressTime = Date.now();
  console.error(`${formatCount(importedCount, 'row')} imported so far`);
}

async function runCommand() {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  const { credit, encoding, 'decimal-mark': decimalMark, help } = values;
  if (help) return console.log(USAGE);
  if (positionals.length !== 1) throw new Error(USAGE);
  if (decimalMark !== undefined && !DECIMAL_MARKS.includes(decimalMark)) {
    throw new Error(`--decimal-mark must be "point" or "comma", not "${decimalMark}".`);
  }
  if (!/^postgres(ql)?:\/\//.test(process.env.DATABASE_URL)) {
    throw new Error('Set DATABASE_URL to the PostgreSQL database, such as postgres://user@localhost/wary.');
  }

  const sequelize = connectDatabase(process.env.DATABASE_URL);
  try {
    await runMigrations(sequelize);
    const options = { credit, encoding, decimalMark, onProgress: reportProgress };
    const summary = await importProducts(sequelize, positionals[0], options);
    console.log(formatSummary(summary));
    if (summary.importedCount === 0) process.exitCode = 1;
  } finally {
    await sequelize.close();
  }
}

try {
  await runCommand();
} catch (error) {
  console.error(describeError(error));
  if (savedRowCount > 0) {
    console.error(`Imported ${formatCount(savedRowCount, 'row')} before that. It is safe to run again.`);
  }
  process.exitCode = 1;
}
