import memoizeOne from 'memoize-one';
import { findRequestWords, isInsideLongerWord, isLurePhrase, isOrdinaryWord } from '../address/words.js';
import { OPEN_COUNTRY_ENDINGS } from '../lists/suffixes.js';
import { findOccurrences } from './occurrences.js';
import { foldToAscii } from './skeleton.js';
import { findChangedRange, findMisspeltKeyword } from './typos.js';

// A shorter keyword turns up in unrelated names by chance.
const MIN_EMBEDDED_LENGTH = 6;
const MIN_DISGUISED_LENGTH = 5;
const MIN_TYPO_LENGTH = 4;

function listIndexes(start, end) {
  return Array.from({ length: end - start }, (_, offset) => start + offset);
}

/** What surrounds the brand. A request is a word about signing in or paying; a lure is any weaker hint too. */
function describeContext(text, start, end) {
  const wordsBefore = text
    .slice(0, start)
    .split('.')
    .pop()
    .split(/[^a-z]+/);
  const wordsAfter = text
    .slice(end)
    .split('.')[0]
    .split(/[^a-z]+/);
  const attachedWords = [wordsBefore[wordsBefore.length - 1], wordsAfter[0]];
  const hasRequest = findRequestWords(`${text.slice(0, start)}-${text.slice(end)}`).length > 0;
  return {
    standsAlone: attachedWords.every((word) => word === '' || word === 'my' || isLurePhrase(word)),
    hasOneExtraLetter: attachedWords.join('').length === 1,
    hasRequest,
    hasLure: hasRequest || wordsBefore.some(isLurePhrase) || wordsAfter.some(isLurePhrase),
    isWholeName: end === text.length && start === text.lastIndexOf('.') + 1,
  };
}

function isDeliberate({ keyword, start, end }, text, context) {
  const isUnbroken = !/[.-]/.test(text.slice(start, end));
  const isDistinctive = !keyword.isAmbiguous && keyword.text.length >= MIN_EMBEDDED_LENGTH;
  return (context.standsAlone || (isDistinctive && isUnbroken)) && !isInsideLongerWord(text, start, end);
}

/** Non-ASCII letters that stand for the keyword's, other than accents in the brand's own spelling. */
function findForeignSubstitutions({ keyword, start, end }, { text, site }) {
  const characters = [...site.displayLabels];
  const ownSpelling = keyword.brand.name.toLowerCase();
  return listIndexes(start, end)
    .filter((index) => characters[index] !== text[index] && !ownSpelling.includes(characters[index]))
    .map((index) => ({ index, found: characters[index], expected: text[index] }));
}

function classifyDisguise({ keyword, start, end }, { found }, { text }, context) {
  const { length } = keyword.text;
  const isConvincing = keyword.brand.isImitated
    ? length >= MIN_DISGUISED_LENGTH ||
      context.hasRequest ||
      (!keyword.isAmbiguous && (context.hasLure || (context.isWholeName && length > 3)))
    : length > MIN_EMBEDDED_LENGTH && (context.hasRequest || (context.isWholeName && found <= '~'));
  if (!isConvincing) return null;
  if (found > '~') return 'foreignLetters';
  if (/\d/.test(found)) return 'digitDisguise';
  return context.standsAlone && !isOrdinaryWord(text.slice(start, end)) ? 'letterDisguise' : null;
}

function spellsBrandDomain({ keyword, start }, text) {
  const remainingText = `${text.slice(start)}.`.replace(/-/g, '.');
  return keyword.brand.domains.some((domain) => remainingText.startsWith(`${domain.replace(/-/g, '.')}.`));
}

function classifyPlainName(occurrence, { text, site }, context) {
  const { isAmbiguous, brand } = occurrence.keyword;
  // That is a typo, which has a more exact reason.
  if (context.hasOneExtraLetter) return null;
  const isInSubdomain = text.includes('.', occurrence.end);
  if (isInSubdomain && spellsBrandDomain(occurrence, text)) return 'domainInSubdomain';
  if (context.isWholeName && site.abusedSuffix) return 'otherEnding';
  if (isAmbiguous && !(brand.isImitated ? context.hasLure : context.hasRequest)) return null;
  if (isInSubdomain) return 'subdomain';
  const isOwnSpelling =
    !site.name.includes('-') || brand.domains.some((domain) => domain.startsWith(site.name));
  if (!context.isWholeName || site.platform || !isOwnSpelling) return 'brandPlusWord';

  // Brands hold their name under most national endings, far more than any list records.
  const isNational = site.ending.length === 2 && !OPEN_COUNTRY_ENDINGS.has(site.ending);
  return isNational ? null : 'otherEnding';
}

function matchOccurrence(occurrence, host) {
  const { keyword, start, end } = occurrence;
  const context = describeContext(host.text, start, end);
  if (!isDeliberate(occurrence, host.text, context)) return null;

  const substitutions = [...findForeignSubstitutions(occurrence, host), ...occurrence.substitutions];
  const match = { keyword, start, end, hasRequest: context.hasRequest };
  if (substitutions.length === 0) {
    const kind = classifyPlainName(occurrence, host, context);
    return kind && { ...match, kind, markedIndexes: listIndexes(start, end) };
  }
  const kind = classifyDisguise(occurrence, substitutions[0], host, context);
  const indexes = substitutions.flatMap(({ index, found }) => listIndexes(index, index + [...found].length));
  return kind && { ...match, kind, markedIndexes: [...new Set(indexes)], substitution: substitutions[0] };
}

function matchKeyword(host) {
  for (const occurrence of findOccurrences(host.text)) {
    const match = matchOccurrence(occurrence, host);
    if (match) return match;
  }
  return null;
}

/** Each label, each word, and each word without a request word that is joined to it. */
function listTypoCandidates(text, requestWord) {
  const words = text.split(/[^a-z]+/);
  const stems = requestWord ? words.flatMap((word) => word.split(requestWord)) : [];
  return new Set(
    text
      .split('.')
      .concat(words, stems)
      .filter((word) => word.length >= MIN_TYPO_LENGTH && !isOrdinaryWord(word)),
  );
}

function matchTypo(text, site) {
  const [requestWord] = findRequestWords(text);
  for (const word of listTypoCandidates(text, requestWord)) {
    const hasRequest = Boolean(requestWord) && findRequestWords(text.replace(word, '-')).length > 0;
    const suffix = word === site.name ? site.suffix : null;
    const keyword = findMisspeltKeyword(word.replace(/-/g, ''), { hasRequest, suffix });
    if (!keyword) continue;

    const start = text.lastIndexOf(word);
    const range = findChangedRange(word, keyword.text);
    const markedIndexes = listIndexes(start + range.start, start + range.end);
    return { kind: 'typo', keyword, start, end: start + word.length, hasRequest, markedIndexes };
  }
  return null;
}

/**
 * The brand that the host of `site` imitates, or null: `{ kind, keyword, start, end, markedIndexes, hasRequest }`,
 * with the first `substitution` of a disguise. Indexes count code points of `site.displayHost`.
 */
export const matchBrandInHost = memoizeOne((site) => {
  if (site.isVetted) return null;

  const text = foldToAscii(site.displayLabels);
  const match = matchKeyword({ site, text });
  if (!site.isKnown) return match ?? matchTypo(text, site);

  // Known services give their customers subdomains, so a bare brand there is usually the brand itself.
  const isInSubdomain = match !== null && match.end <= site.subdomain.length;
  return isInSubdomain && (match.hasRequest || match.kind !== 'subdomain') ? match : null;
});
