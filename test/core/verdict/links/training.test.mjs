import { parseLink } from '@wary/core/verdict';

import { scoreFeatures } from '../../../../core/verdict/model/classifier.js';
import { hashGrams } from '../../../../core/verdict/model/nGrams.js';
import { FOLD_COUNT, createRow } from '../../../../scripts/model/labelledLinks.mjs';
import { createRandom } from '../../../../scripts/model/random.mjs';
import { trainClassifier } from '../../../../scripts/model/trainClassifier.mjs';

const extractFeatures = (text) => ({ hashGroups: [hashGrams(text, 'test', 2, 3)], measures: [text.length] });

function trainSmallClassifier() {
  const examples = Array.from({ length: 100 }, (_, index) => ({
    features: extractFeatures(`${index % 2 ? 'scam' : 'cafe'}${index >> 1}`),
    label: index % 2,
    weight: 1,
    fold: index % FOLD_COUNT,
  }));
  return trainClassifier(examples, 1021, createRandom(1)).classifier;
}

test('a stored classifier separates unseen examples', () => {
  const classifier = trainSmallClassifier();
  expect(scoreFeatures(classifier, extractFeatures('scam77'))).toBeGreaterThan(0);
  expect(scoreFeatures(classifier, extractFeatures('cafe77'))).toBeLessThan(0);
});

test('training gives the same classifier on every run', () => {
  expect(trainSmallClassifier()).toEqual(trainSmallClassifier());
});

test('all addresses of a site fall on one side of the split', () => {
  const getPlacement = (url) => {
    const { isHeldOut, fold } = createRow(parseLink(url), 'test', false);
    return { isHeldOut, fold };
  };
  const names = Array.from({ length: 20 }, (_, index) => `bistro${index}`);
  expect(names.map((name) => getPlacement(`http://menu.${name}.de/a?b=1`))).toEqual(
    names.map((name) => getPlacement(`https://www.${name}.com/`)),
  );
});
