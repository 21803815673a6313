import { fileURLToPath } from 'node:url';

import { scoreCases } from '../../../bench/clinical/phiCases.mjs';
import { readJsonLines } from '../../../bench/support/jsonLines.mjs';

// All three files are made up and model-labelled.
const scoreFile = (fileName) => scoreCases(readJsonLines(fileURLToPath(new URL(fileName, import.meta.url))));

describe.each(['hardCases.jsonl', 'variedCases.jsonl'])('%s', (fileName) => {
  test('every case with PHI is fully masked', () => {
    expect(scoreFile(fileName).misses).toEqual([]);
  });

  test('no near miss raises an alarm', () => {
    expect(scoreFile(fileName).falseAlarms).toEqual([]);
  });
});

describe('unusualCases.jsonl', () => {
  test('at least 90% of the cases with PHI are fully masked', () => {
    const { misses, positiveCount } = scoreFile('unusualCases.jsonl');

    expect(1 - misses.length / positiveCount).toBeGreaterThanOrEqual(0.9);
  });

  test('at most 10% of the near misses raise an alarm', () => {
    const { falseAlarms, negativeCount } = scoreFile('unusualCases.jsonl');

    expect(falseAlarms.length / negativeCount).toBeLessThanOrEqual(0.1);
  });
});
