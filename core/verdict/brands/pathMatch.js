import { findAccountWords } from '../address/words.js';
import { parseSet } from '../lists/parseList.js';
import { KEYWORDS_BY_TEXT } from './catalog.js';

// A segment with more words is the title of an article.
const MAX_SEGMENT_WORDS = 4;

// Below these, honest sites offer "Sign in with …" or "Pay with …", or write about a brand.
const HONEST_PARENT_SEGMENTS = parseSet(`
auth oauth oauth2 login log-in signin sign-in connect social sso account accounts user users api integration
integrations pay payment payments checkout cart order donate blog news help docs tag tags category wiki
`);

function findKeyword(words) {
  return [words.join(''), ...words]
    .map((word) => KEYWORDS_BY_TEXT.get(word))
    .find((keyword) => keyword?.brand.isImitated);
}

/** The brand whose domain or sign-in page `path` mimics, or null. Naming a brand is not enough. */
export function matchBrandInPath(path) {
  const segments = path.split('/').filter(Boolean);
  for (const [index, segment] of segments.entries()) {
    const words = segment.split(/[^a-z0-9]+/);
    const keyword = findKeyword(words);
    if (!keyword) continue;
    if (keyword.brand.domains.some((domain) => `.${segment}.`.includes(`.${domain}.`))) return keyword.brand;

    const isSignInPage =
      !keyword.isAmbiguous &&
      words.length <= MAX_SEGMENT_WORDS &&
      !segments.slice(0, index).some((parent) => HONEST_PARENT_SEGMENTS.has(parent)) &&
      findAccountWords(segments.slice(index).join('/').replace(keyword.text, '/')).length > 0;
    if (isSignInPage) return keyword.brand;
  }
  return null;
}
