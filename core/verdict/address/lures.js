import { findAccountWords, findChargeWords, findPayingWords } from './words.js';

// Directories of a site's own software. Visitors are never sent there, but break-ins leave pages in them.
const SYSTEM_DIRECTORY =
  /\/(?:wp-includes|wp-content|wp-admin\/[^/]+|\.well-known\/[^/]+|\.(?!well-known)\w[^/]*)\//;
const PAGE_PATH = /(?:\/[^/.]*|\.(?:php|s?html?))$/;

/** The wording of a fake bill or a fake sign-in page in the name of `site`, as a reason of check 14, or null. */
export function findNameLure({ labels, name }) {
  const payingWords = findPayingWords(labels);
  if (payingWords.length > 0 && findChargeWords(labels).length > 0) return 'paymentLure';
  return new Set(findAccountWords(name)).size > 1 ? 'accountLure' : null;
}

export function isPlantedPage({ path, resource }) {
  // Plug-ins that show a PDF menu do serve a page from such a directory.
  return SYSTEM_DIRECTORY.test(path) && PAGE_PATH.test(path) && !/pdf/i.test(resource);
}
