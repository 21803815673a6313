import { CHARGE_WORDS, DEMAND_WORDS, ROAD_WORDS } from '../lists/lureWords.js';
import { createWordFinder, findAccountWords, findChargeWords, findPayingWords } from './words.js';

// Directories of a site's own software. Visitors are never sent there, but break-ins leave pages in them.
const SYSTEM_DIRECTORY =
  /\/(?:wp-includes|wp-content|wp-admin\/[^/]+|\.well-known\/[^/]+|\.(?!well-known)\w[^/]*)\//;
const PAGE_PATH = /(?:\/[^/.]*|\.(?:php|s?html?))$/;

const findRoadWords = createWordFinder(ROAD_WORDS);
const findDemandWords = createWordFinder(DEMAND_WORDS);

// Side by side, the two words count even where they overlap a third, as in "refinepay".
const JOINED_PAIR = new RegExp(
  `pay(?:ments?|ing)?(?:${CHARGE_WORDS.join('|')})|(?:${CHARGE_WORDS.join('|')})pay`,
);

function isBillWording(labels, name) {
  return (
    (labels.includes('pay') && JOINED_PAIR.test(labels)) ||
    (findPayingWords(labels).length > 0 && findChargeWords(labels).length > 0) ||
    (findRoadWords(name).length > 0 && findDemandWords(name).length > 0)
  );
}

/** The wording of a fake bill or a fake sign-in page in the name of `site`, as a reason of check 14, or null. */
export function findNameLure({ labels, name }) {
  if (isBillWording(labels, name)) return 'paymentLure';
  return new Set(findAccountWords(name)).size > 1 ? 'accountLure' : null;
}

export function isPlantedPage({ path, resource }) {
  // Plug-ins that show a PDF menu do serve a page from such a directory.
  return SYSTEM_DIRECTORY.test(path) && PAGE_PATH.test(path) && !/pdf/i.test(resource);
}
