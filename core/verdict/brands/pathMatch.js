import { findAccountWords } from '../address/words.js';
import { KEYWORDS } from './catalog.js';

// Kits keep the brand near the front, and the limit bounds the work on a very long path.
const MAX_SEGMENT_COUNT = 12;
// A segment with more words is the title of an article.
const MAX_SEGMENT_WORDS = 4;
// Sites name these when they offer "Sign in with …" or link to their own profile.
const INTEGRATION_SEGMENT =
  /^(?:o?auth\d?|log-?in|sign-?in|connect|social|sso|accounts?|users?|api|integrations?|blog|news|help|docs|tags?|category|reviews?|wiki)$/;

const KEYWORDS_BY_TEXT = new Map(
  KEYWORDS.filter(({ brand }) => brand.isImitated).map((keyword) => [keyword.text, keyword]),
);

function findSegmentBrand(segment, remainingPath) {
  const words = segment.split(/[^a-z0-9]+/);
  const keyword = KEYWORDS_BY_TEXT.get(words.find((word) => KEYWORDS_BY_TEXT.has(word)));
  if (!keyword) return null;

  const { brand, isAmbiguous } = keyword;
  if (brand.domains.some((domain) => `.${segment}.`.includes(`.${domain}.`))) return brand;
  const isDirectoryName = words.length <= (isAmbiguous ? 1 : MAX_SEGMENT_WORDS);
  return isDirectoryName && !isAmbiguous && findAccountWords(remainingPath).length > 0 ? brand : null;
}

/** The brand whose domain or sign-in page `path` mimics, or null. Naming a brand is not enough. */
export function matchBrandInPath(path) {
  const segments = path.split('/', MAX_SEGMENT_COUNT).filter(Boolean);
  for (const [index, segment] of segments.entries()) {
    if (INTEGRATION_SEGMENT.test(segment)) return null;
    const brand = findSegmentBrand(segment, segments.slice(index).join('/'));
    if (brand) return brand;
  }
  return null;
}
