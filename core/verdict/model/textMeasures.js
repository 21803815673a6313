import { hasHash } from '../lists/bloomFilter.js';
import { WORD_FILTER } from '../lists/words.generated.js';
import { EMPTY_HASH, extendHash } from './hash.js';

const MIN_WORD_LENGTH = 3;
const MAX_WORD_LENGTH = 12;
// Short words turn up in random letters, so each word explains fewer letters than it has.
const WORD_COST = 1.5;

export function countMatches(text, pattern) {
  return text.match(pattern)?.length ?? 0;
}

/** Splits a run of letters into the ordinary words that explain most of it. Adds their hashes to `wordHashes`. */
function countExplainedLetters(run, wordHashes) {
  const bestCounts = new Array(run.length + 1).fill(0);
  for (let start = 0; start < run.length; start += 1) {
    bestCounts[start + 1] = Math.max(bestCounts[start + 1], bestCounts[start]);
    let hash = EMPTY_HASH;
    for (let end = start + 1; end <= run.length && end - start <= MAX_WORD_LENGTH; end += 1) {
      hash = extendHash(hash, run.charCodeAt(end - 1));
      if (end - start < MIN_WORD_LENGTH || !hasHash(WORD_FILTER, hash)) continue;
      bestCounts[end] = Math.max(bestCounts[end], bestCounts[start] + end - start - WORD_COST);
      if (end - start > MIN_WORD_LENGTH) wordHashes.push(hash);
    }
  }
  return bestCounts[run.length];
}

/** How readable the lower-case `text` is, as `measures`, and the hashes of the ordinary words in it. */
export function measureText(text) {
  const runs = text.match(/[a-z]+/g) ?? [];
  const letterCount = runs.join('').length;
  const wordHashes = [];
  const explainedCount = runs.reduce((sum, run) => sum + countExplainedLetters(run, wordHashes), 0);
  const consonantRuns = text.match(/[b-df-hj-np-tv-xz]+/g) ?? [];

  const measures = [
    text.length,
    countMatches(text, /\d/g),
    countMatches(text, /\d+/g),
    countMatches(text, /-/g),
    countMatches(text, /[jqxz]/g),
    countMatches(text, /[aeiou]/g) / (letterCount || 1),
    Math.max(0, ...consonantRuns.map((run) => run.length)),
    explainedCount / (letterCount || 1),
    letterCount - explainedCount,
  ];
  return { measures, wordHashes };
}
