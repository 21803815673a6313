import { judge } from '../../core/verdict/index.js';
import { combineScores } from '../../core/verdict/model/classifier.js';
import { extractHostFeatures } from '../../core/verdict/model/hostFeatures.js';
import { extractPathFeatures, hasPlainPath } from '../../core/verdict/model/pathFeatures.js';
import { collectHostRows, createHostExamples, createPathExamples } from './examples.mjs';
import { overlapsKnownDomains } from './labelledLinks.mjs';
import { trainLetterTables } from './letterTables.mjs';
import { createRandom } from './random.mjs';
import { trainByFold, trainClassifier } from './trainClassifier.mjs';

const SEED = 14;
// Primes, so that every bit of a hash chooses the bucket.
const HOST_BUCKET_COUNT = 131071;
const PATH_BUCKET_COUNT = 65521;
// The share of legitimate links that the model may flag. The rules take most of the product's 2%.
const FALSE_ALARM_BUDGET = 0.0075;

/** What the rules make of a row before the model is asked: 'flagged', 'trusted' or 'undecided'. */
function getRuleOutcome({ link, site }) {
  const { verdict, checks } = judge(link.href, { certificateOf: () => ({ valid: true }) });
  if (checks.some(({ reason }) => reason.startsWith('scamLike'))) return 'undecided';
  if (verdict !== 'safe') return 'flagged';
  return site.isKnown || site.isVetted ? 'trusted' : 'undecided';
}

/**
 * Trains both classifiers on `rows` and chooses the threshold by cross-validation. `scoreRow(row)` scores a
 * row out of fold; it is infinite where the rules decide.
 */
export function trainModel(rows) {
  const random = createRandom(SEED);
  const hostRows = collectHostRows(rows, random);
  const letterTablesByFold = trainByFold(hostRows, trainLetterTables);
  const host = trainClassifier(createHostExamples(hostRows, letterTablesByFold), HOST_BUCKET_COUNT, random);
  const path = trainClassifier(createPathExamples(rows, random), PATH_BUCKET_COUNT, random);

  function scoreRow(row) {
    const outcome = getRuleOutcome(row);
    if (outcome !== 'undecided') return outcome === 'flagged' ? Infinity : -Infinity;
    const hostScore = host.scoreOutOfFold(
      extractHostFeatures(row.site, letterTablesByFold[row.fold]),
      row.fold,
    );
    if (hasPlainPath(row.site)) return hostScore;
    return combineScores(hostScore, path.scoreOutOfFold(extractPathFeatures(row.site), row.fold));
  }

  const legitimateScores = rows
    .filter((row) => !row.isPhishing && !overlapsKnownDomains(row.source))
    .map(scoreRow)
    .filter((score) => score < Infinity)
    .sort((first, second) => second - first);
  const threshold = legitimateScores[Math.floor(legitimateScores.length * FALSE_ALARM_BUDGET)];
  if (!Number.isFinite(threshold)) {
    throw new Error(
      `No threshold meets FALSE_ALARM_BUDGET (${FALSE_ALARM_BUDGET}): the rules decide too many of the legitimate rows.`,
    );
  }
  return {
    letterTables: trainLetterTables(hostRows),
    hostClassifier: host.classifier,
    pathClassifier: path.classifier,
    threshold,
    scoreRow,
  };
}
