import {
  MAX_WEIGHT_LEVEL,
  ZERO_WEIGHT_CODE,
  createTreeInputs,
  getBucket,
  scoreTrees,
} from '../../core/verdict/model/classifier.js';
import { trainTrees } from './boosting.mjs';
import { FOLD_COUNT } from './labelledLinks.mjs';
import { sumGroups, trainLogistic } from './logistic.mjs';

export function trainByFold(examples, train) {
  return Array.from({ length: FOLD_COUNT }, (_, fold) =>
    train(examples.filter((example) => example.fold !== fold)),
  );
}

/** A weight is `weightStep * level * |level|`, which keeps the many small weights precise. */
function quantizeWeights(weights) {
  const weightStep =
    weights.reduce((maximum, weight) => Math.max(maximum, Math.abs(weight)), 0) / MAX_WEIGHT_LEVEL ** 2;
  const codes = Uint8Array.from(
    weights,
    (weight) => ZERO_WEIGHT_CODE + Math.sign(weight) * Math.round(Math.sqrt(Math.abs(weight) / weightStep)),
  );
  return { weights: Buffer.from(codes).toString('ascii'), weightStep: Number(weightStep.toPrecision(4)) };
}

/**
 * Trains both stages on `labelledExamples`, each `{ features, label, weight, fold }`. Returns the `classifier`
 * and `scoreOutOfFold(features, fold)`, which scores with models that were fitted without that fold.
 */
export function trainClassifier(labelledExamples, bucketCount, random) {
  const getBucketGroups = ({ hashGroups }) =>
    hashGroups.map((hashes) => Int32Array.from(hashes, (hash) => getBucket(hash, bucketCount)));
  const examples = random
    .shuffleItems(labelledExamples)
    .map((example) => ({ ...example, bucketGroups: getBucketGroups(example.features) }));
  const weightsByFold = trainByFold(examples, (subset) => trainLogistic(subset, bucketCount));

  // The trees must learn how far to trust the sums on sites that the first stage has not seen.
  const getInputs = (features, fold) =>
    createTreeInputs(sumGroups(weightsByFold[fold], getBucketGroups(features)), features.measures);
  const treeExamples = examples.map((example) => ({
    ...example,
    inputs: getInputs(example.features, example.fold),
  }));
  const treesByFold = trainByFold(treeExamples, (subset) => trainTrees(subset, random));

  const meanWeights = weightsByFold[0].map(
    (_, bucket) => weightsByFold.reduce((sum, weights) => sum + weights[bucket], 0) / FOLD_COUNT,
  );
  return {
    classifier: { ...quantizeWeights(meanWeights), trees: trainTrees(treeExamples, random) },
    scoreOutOfFold: (features, fold) => scoreTrees(treesByFold[fold], getInputs(features, fold)),
  };
}
