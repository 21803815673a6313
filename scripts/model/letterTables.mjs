import { getModelledLabels } from '../../core/verdict/model/hostFeatures.js';
import {
  LEVELS_PER_NAT,
  SYMBOL_COUNT,
  ZERO_SURPRISE_CODE,
  listTrigramIndexes,
} from '../../core/verdict/model/letterTables.js';
import { readEnglishWords } from '../lists/packages.mjs';

// How many observations the shorter context is worth.
const SMOOTHING_COUNT = 12;
const MAX_PRINTABLE_CODE = 126;

function countGrams(trigramIndexes, gramLength) {
  const gramCounts = new Uint32Array(SYMBOL_COUNT ** gramLength);
  const contextCounts = new Uint32Array(SYMBOL_COUNT ** (gramLength - 1));
  for (const trigramIndex of trigramIndexes) {
    const gramIndex = trigramIndex % gramCounts.length;
    gramCounts[gramIndex] += 1;
    contextCounts[Math.floor(gramIndex / SYMBOL_COUNT)] += 1;
  }
  return { gramCounts, contextCounts };
}

function buildTable(texts) {
  const trigramIndexes = [...new Set(texts)].flatMap(listTrigramIndexes);
  const countsByLength = [1, 2, 3].map((gramLength) => countGrams(trigramIndexes, gramLength));

  const codes = Uint8Array.from({ length: SYMBOL_COUNT ** 3 }, (_, trigramIndex) => {
    let probability = 1 / SYMBOL_COUNT;
    for (const { gramCounts, contextCounts } of countsByLength) {
      const gramIndex = trigramIndex % gramCounts.length;
      const contextCount = contextCounts[Math.floor(gramIndex / SYMBOL_COUNT)];
      probability =
        (gramCounts[gramIndex] + SMOOTHING_COUNT * probability) / (contextCount + SMOOTHING_COUNT);
    }
    return Math.min(
      MAX_PRINTABLE_CODE,
      ZERO_SURPRISE_CODE + Math.round(-Math.log(probability) * LEVELS_PER_NAT),
    );
  });
  return Buffer.from(codes).toString('ascii');
}

export function trainLetterTables(rows) {
  const listLabels = (isPhishing) =>
    rows.filter((row) => row.isPhishing === isPhishing).map(({ site }) => getModelledLabels(site));
  return {
    // Ordinary words stand in for the trades that the data lacks.
    legitimate: buildTable([...listLabels(false).map(({ name }) => name), ...readEnglishWords()]),
    phishing: buildTable(listLabels(true).flatMap(({ name, subdomain }) => [name, subdomain])),
  };
}
