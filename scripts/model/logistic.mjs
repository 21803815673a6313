const EPOCH_COUNT = 4;
// The last group holds a few whole tokens beside hundreds of n-grams, so it takes larger steps.
const LEARNING_RATES = [0.05, 0.05, 0.2];

export const getProbability = (logOdds) => 1 / (1 + Math.exp(-logOdds));

export function sumGroups(weights, bucketGroups) {
  return bucketGroups.map((buckets) => buckets.reduce((sum, bucket) => sum + weights[bucket], 0));
}

/** Logistic regression by AdaGrad on `examples`, each `{ bucketGroups, label, weight }`, in their order. */
export function trainLogistic(examples, bucketCount) {
  const weights = new Float64Array(bucketCount);
  const squaredGradients = new Float64Array(bucketCount).fill(1);

  for (let epoch = 0; epoch < EPOCH_COUNT; epoch += 1) {
    for (const { bucketGroups, label, weight } of examples) {
      const logOdds = sumGroups(weights, bucketGroups).reduce((total, sum) => total + sum);
      const gradient = (getProbability(logOdds) - label) * weight;
      bucketGroups.forEach((buckets, groupIndex) => {
        for (const bucket of buckets) {
          squaredGradients[bucket] += gradient ** 2;
          weights[bucket] -= (LEARNING_RATES[groupIndex] * gradient) / Math.sqrt(squaredGradients[bucket]);
        }
      });
    }
  }
  return weights;
}
