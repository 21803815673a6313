import { getGroupScale } from '../../core/verdict/model/classifier.js';

const EPOCH_COUNT = 6;
const LEARNING_RATE = 0.3;
const INITIAL_SQUARED_GRADIENT = 0.001;

export const getProbability = (logOdds) => 1 / (1 + Math.exp(-logOdds));

export function sumGroups(weights, bucketGroups) {
  return bucketGroups.map(
    (buckets) => buckets.reduce((sum, bucket) => sum + weights[bucket], 0) * getGroupScale(buckets.length),
  );
}

/** Logistic regression by AdaGrad on `examples`, each `{ bucketGroups, label, weight }`, in their order. */
export function trainLogistic(examples, bucketCount) {
  const weights = new Float64Array(bucketCount);
  const squaredGradients = new Float64Array(bucketCount).fill(INITIAL_SQUARED_GRADIENT);

  for (let epoch = 0; epoch < EPOCH_COUNT; epoch += 1) {
    for (const { bucketGroups, label, weight } of examples) {
      const logOdds = sumGroups(weights, bucketGroups).reduce((total, sum) => total + sum);
      const error = (getProbability(logOdds) - label) * weight;
      for (const buckets of bucketGroups) {
        const gradient = error * getGroupScale(buckets.length);
        for (const bucket of buckets) {
          squaredGradients[bucket] += gradient ** 2;
          weights[bucket] -= (LEARNING_RATE * gradient) / Math.sqrt(squaredGradients[bucket]);
        }
      }
    }
  }
  return weights;
}
