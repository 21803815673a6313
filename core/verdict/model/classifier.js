// A classifier is `{ weights, weightStep, trees }`. Its first stage sums logistic weights over each group of
// hashed n-grams. Its second stage, boosted oblivious trees, reads those sums beside the plain measures.

// A weight is one printable character, so that the table is read in place and costs nothing at load.
export const ZERO_WEIGHT_CODE = 79;
export const MAX_WEIGHT_LEVEL = 47;
export const LEAF_SCALE = 1000;

const HARMLESS_PATH_SCORE = -0.5;
const PATH_WEIGHT = 1.3;
// No id, however odd, can outweigh a plainly ordinary name.
const MAX_PATH_RISK = 5;

export function getBucket(hash, bucketCount) {
  return (hash & 0x7fffffff) % bucketCount;
}

/** Without this, a long address would score high or low for its length alone. */
export function getGroupScale(hashCount) {
  return 1 / Math.sqrt(hashCount || 1);
}

export function createTreeInputs(groupSums, measures) {
  return [groupSums.reduce((total, sum) => total + sum)].concat(groupSums, measures);
}

const packedTreesCache = new WeakMap();

/** All of `trees` in three typed arrays, which are faster to walk than the nested lists. */
function packTrees(trees) {
  if (!packedTreesCache.has(trees)) {
    const joinLists = (name) => [].concat(...trees.map((tree) => tree[name]));
    packedTreesCache.set(trees, {
      inputIndexes: new Uint8Array(joinLists('inputIndexes')),
      thresholds: new Float64Array(joinLists('thresholds')),
      leaves: new Int16Array(joinLists('leaves')),
    });
  }
  return packedTreesCache.get(trees);
}

/** Every level of an oblivious tree asks one question, so the answers spell the index of the leaf. */
export function scoreTrees(trees, inputs) {
  const { inputIndexes, thresholds, leaves } = packTrees(trees);
  const depth = thresholds.length / trees.length;
  let score = 0;
  for (let treeIndex = 0; treeIndex < trees.length; treeIndex += 1) {
    let leafIndex = treeIndex;
    for (let splitIndex = treeIndex * depth; splitIndex < (treeIndex + 1) * depth; splitIndex += 1) {
      leafIndex = (leafIndex << 1) | (inputs[inputIndexes[splitIndex]] > thresholds[splitIndex]);
    }
    score += leaves[leafIndex];
  }
  return score / LEAF_SCALE;
}

function sumWeightLevels(weights, hashes) {
  let sum = 0;
  for (const hash of hashes) {
    const level = weights.charCodeAt(getBucket(hash, weights.length)) - ZERO_WEIGHT_CODE;
    sum += level * Math.abs(level);
  }
  return sum * getGroupScale(hashes.length);
}

/** The log-odds that `features` belong to a phishing link. */
export function scoreFeatures({ weights, weightStep, trees }, { hashGroups, measures }) {
  const groupSums = hashGroups.map((hashes) => sumWeightLevels(weights, hashes) * weightStep);
  return scoreTrees(trees, createTreeInputs(groupSums, measures));
}

/** A path can only add risk, so that a harmless one neither hides a bad host nor moves a verdict. */
export function combineScores(hostScore, pathScore) {
  return hostScore + Math.min(MAX_PATH_RISK, PATH_WEIGHT * Math.max(0, pathScore - HARMLESS_PATH_SCORE));
}
