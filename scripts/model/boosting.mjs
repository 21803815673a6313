import { LEAF_SCALE } from '../../core/verdict/model/classifier.js';
import { getProbability } from './logistic.mjs';

const TREE_COUNT = 200;
const TREE_DEPTH = 5;
const BIN_COUNT = 48;
const LEARNING_RATE = 0.1;
const L2_PENALTY = 10;
const INPUT_SAMPLING_RATE = 0.5;

/** One input of every example, reduced to the index of its quantile. */
function createColumn(examples, inputIndex) {
  const values = Float64Array.from(examples, ({ inputs }) => inputs[inputIndex]);
  // Counts are mostly zero, so the quantiles are taken over the values above the minimum.
  const [minimum, ...sortedValues] = values.slice().sort();
  const upperValues = sortedValues.filter((value) => value > minimum);
  const quantiles = Array.from(
    { length: BIN_COUNT - 2 },
    (_, index) => upperValues[Math.floor(((index + 1) * upperValues.length) / (BIN_COUNT - 1))] ?? minimum,
  );
  const thresholds = [...new Set([minimum, ...quantiles].map((value) => Number(value.toFixed(2))))];
  const bins = Uint8Array.from(
    values,
    (value) => thresholds.findLastIndex((threshold) => value > threshold) + 1,
  );
  return { inputIndex, thresholds, bins };
}

function findBestSplit(column, { gradients, hessians, leafIndexes }, leafCount) {
  const gradientSums = new Float64Array(leafCount * BIN_COUNT);
  const hessianSums = new Float64Array(leafCount * BIN_COUNT);
  for (let index = 0; index < gradients.length; index += 1) {
    const cell = leafIndexes[index] * BIN_COUNT + column.bins[index];
    gradientSums[cell] += gradients[index];
    hessianSums[cell] += hessians[index];
  }
  for (let cell = 0; cell < gradientSums.length; cell += 1) {
    if (cell % BIN_COUNT === 0) continue;
    gradientSums[cell] += gradientSums[cell - 1];
    hessianSums[cell] += hessianSums[cell - 1];
  }

  const gains = column.thresholds.map((_, bin) => {
    let gain = 0;
    for (let leafIndex = 0; leafIndex < leafCount; leafIndex += 1) {
      const cell = leafIndex * BIN_COUNT + bin;
      const lastCell = (leafIndex + 1) * BIN_COUNT - 1;
      gain += gradientSums[cell] ** 2 / (hessianSums[cell] + L2_PENALTY);
      gain +=
        (gradientSums[lastCell] - gradientSums[cell]) ** 2 /
        (hessianSums[lastCell] - hessianSums[cell] + L2_PENALTY);
    }
    return gain;
  });
  const gain = Math.max(...gains);
  return { column, gain, bin: gains.indexOf(gain) };
}

function computeLeaves({ gradients, hessians, leafIndexes }) {
  const gradientSums = new Float64Array(2 ** TREE_DEPTH);
  const hessianSums = new Float64Array(2 ** TREE_DEPTH);
  leafIndexes.forEach((leafIndex, index) => {
    gradientSums[leafIndex] += gradients[index];
    hessianSums[leafIndex] += hessians[index];
  });
  return Array.from(gradientSums, (sum, leafIndex) =>
    Math.round((-LEARNING_RATE * LEAF_SCALE * sum) / (hessianSums[leafIndex] + L2_PENALTY)),
  );
}

function growTree(columns, state) {
  const inputIndexes = [];
  const thresholds = [];
  for (let level = 0; level < TREE_DEPTH; level += 1) {
    const { column, bin } = columns
      .map((candidate) => findBestSplit(candidate, state, 2 ** level))
      .reduce((best, split) => (split.gain > best.gain ? split : best));
    inputIndexes.push(column.inputIndex);
    thresholds.push(column.thresholds[bin]);
    for (let index = 0; index < state.leafIndexes.length; index += 1) {
      state.leafIndexes[index] = state.leafIndexes[index] * 2 + (column.bins[index] > bin ? 1 : 0);
    }
  }
  return { inputIndexes, thresholds, leaves: computeLeaves(state) };
}

/** Gradient boosting of oblivious trees, with logistic loss, on `examples`, each `{ inputs, label, weight }`. */
export function trainTrees(examples, random) {
  const columns = examples[0].inputs.map((_, inputIndex) => createColumn(examples, inputIndex));
  const labels = Uint8Array.from(examples, ({ label }) => label);
  const weights = Float64Array.from(examples, ({ weight }) => weight);
  let scores = new Float64Array(examples.length);

  return Array.from({ length: TREE_COUNT }, () => {
    const probabilities = scores.map(getProbability);
    const state = {
      gradients: probabilities.map((probability, index) => (probability - labels[index]) * weights[index]),
      hessians: probabilities.map((probability, index) => probability * (1 - probability) * weights[index]),
      leafIndexes: new Uint8Array(examples.length),
    };
    const tree = growTree(random.shuffleItems(columns).slice(0, columns.length * INPUT_SAMPLING_RATE), state);
    scores = scores.map((score, index) => score + tree.leaves[state.leafIndexes[index]] / LEAF_SCALE);
    return tree;
  });
}
