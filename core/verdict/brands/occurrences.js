import memoizeOne from 'memoize-one';

import { groupBy } from '../lists/groupBy.js';
import { KEYWORDS } from './catalog.js';
import { alignKeyword, getSkeleton } from './skeleton.js';

/** The three characters at `offset` as one number, which is a cheaper key than a substring. */
function getPrefixKey(text, offset) {
  return (text.charCodeAt(offset) << 16) | (text.charCodeAt(offset + 1) << 8) | text.charCodeAt(offset + 2);
}

const NO_ENTRIES = [];
const ENTRIES_BY_PREFIX = groupBy(
  KEYWORDS.map((keyword) => ({ keyword, skeleton: getSkeleton(keyword.text) })),
  ({ skeleton }) => getPrefixKey(skeleton, 0),
);

function listCharacterIndexes(text) {
  return text.split('').flatMap((character, index) => (character === '.' || character === '-' ? [] : index));
}

/**
 * Finds every brand keyword in `text`, also when it is disguised or broken up by hyphens and dots.
 * Each occurrence is `{ keyword, start, end, substitutions }`, the longest keywords first.
 * Memoized, because the model asks about the same name as check 4.
 */
export const findOccurrences = memoizeOne((text) => {
  const joinedText = text.replace(/[.-]/g, '');
  const skeleton = getSkeleton(joinedText);
  const occurrences = [];
  let indexes = null;
  let offset = 0;

  for (let start = 0; offset + 2 < skeleton.length; start += 1) {
    for (const entry of ENTRIES_BY_PREFIX.get(getPrefixKey(skeleton, offset)) ?? NO_ENTRIES) {
      if (!skeleton.startsWith(entry.skeleton, offset)) continue;
      const alignment = alignKeyword(joinedText, start, entry.keyword.text);
      if (!alignment) continue;
      indexes ??= listCharacterIndexes(text);
      occurrences.push({
        keyword: entry.keyword,
        start: indexes[start],
        end: indexes[alignment.end - 1] + 1,
        substitutions: alignment.substitutions.map((item) => ({ ...item, index: indexes[item.index] })),
      });
    }
    offset += getSkeleton(joinedText[start]).length;
  }
  return occurrences.sort((first, second) => second.keyword.text.length - first.keyword.text.length);
});

/** The length of the longest keyword of an often imitated brand in `text`, or 0. */
export function measureLongestKeyword(text) {
  return findOccurrences(text).find(({ keyword }) => keyword.brand.isImitated)?.keyword.text.length ?? 0;
}
