import { parseArgs } from 'node:util';
import { writeGeneratedModule } from '../lists/generatedModule.mjs';
import { readPackageLinks } from '../lists/packages.mjs';
import { createRow, readLabelledLinks } from './labelledLinks.mjs';
import { trainModel } from './trainModel.mjs';

function printErrorRates(rows, { scoreRow, threshold }) {
  for (const source of new Set(rows.map((row) => row.source))) {
    const sourceRows = rows.filter((row) => row.source === source);
    const errorCount = sourceRows.filter((row) => scoreRow(row) > threshold !== row.isPhishing).length;
    const errorName = sourceRows[0].isPhishing ? 'called Safe' : 'not Safe';
    console.log(`  ${source}: ${((100 * errorCount) / sourceRows.length).toFixed(2)}% ${errorName}`);
  }
}

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: { 'leave-out': { type: 'string', multiple: true, default: [] } },
});
if (positionals.length !== 1) {
  console.error('Usage: npm run model:train -- <directory that holds links/> [--leave-out <source>]...');
  process.exit(1);
}

const isLeftOut = (row) => values['leave-out'].includes(row.source);
const packageRows = readPackageLinks().map((link) => createRow(link, 'packages', false));
const rows = [...readLabelledLinks(positionals[0]), ...packageRows].filter((row) => !row.isHeldOut);
const model = trainModel(rows.filter((row) => !isLeftOut(row)));

if (values['leave-out'].length > 0) {
  console.log('On the sources left out of training (no weights are written):');
  printErrorRates(rows.filter(isLeftOut), model);
} else {
  console.log('Cross-validated on the training sites:');
  printErrorRates(rows, model);
  writeGeneratedModule('model/weights.generated.js', 'model:train', {
    THRESHOLD: Number(model.threshold.toFixed(3)),
    LETTER_TABLES: model.letterTables,
    HOST_CLASSIFIER: model.hostClassifier,
    PATH_CLASSIFIER: model.pathClassifier,
  });
}
