import { combineScores, scoreFeatures } from './classifier.js';
import { extractHostFeatures } from './hostFeatures.js';
import { extractPathFeatures, hasPlainPath } from './pathFeatures.js';
import { HOST_CLASSIFIER, LETTER_TABLES, PATH_CLASSIFIER, THRESHOLD } from './weights.generated.js';

/** Which part of the address makes it resemble phishing: 'host', 'path' or null. */
export function findScamLikePart(site) {
  const hostScore = scoreFeatures(HOST_CLASSIFIER, extractHostFeatures(site, LETTER_TABLES));
  if (hostScore > THRESHOLD) return 'host';
  if (combineScores(hostScore, Infinity) <= THRESHOLD || hasPlainPath(site)) return null;

  const pathScore = scoreFeatures(PATH_CLASSIFIER, extractPathFeatures(site));
  return combineScores(hostScore, pathScore) > THRESHOLD ? 'path' : null;
}
