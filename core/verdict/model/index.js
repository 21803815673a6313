import { combineScores, scoreFeatures } from './classifier.js';
import { extractHostFeatures } from './hostFeatures.js';
import { extractPathFeatures } from './pathFeatures.js';
import { HOST_CLASSIFIER, LETTER_TABLES, PATH_CLASSIFIER, THRESHOLD } from './weights.generated.js';

/** Which part of the address makes it resemble phishing: 'host', 'path' or null. */
export function findScamLikePart(site) {
  const hostScore = scoreFeatures(HOST_CLASSIFIER, extractHostFeatures(site, LETTER_TABLES));
  if (hostScore > THRESHOLD) return 'host';

  const pathFeatures = extractPathFeatures(site);
  if (!pathFeatures) return null;
  return combineScores(hostScore, scoreFeatures(PATH_CLASSIFIER, pathFeatures)) > THRESHOLD ? 'path' : null;
}
