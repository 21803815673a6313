// A decimal amount, a number with its suffix ("160f"), a Latin, Greek or Cyrillic word, or punctuation.
const TOKEN =
  /\d{1,2}[.,]\d{1,3}(?= ?(?:%|m?g\b))|\d+[a-z]*|[a-z\u00df-\u024f\u0370-\u052f]+|[%,;.:()[\]{}]/g;

const NEGATIONS = new Set('no not without zero sans ohne kein keine sin senza sem zonder'.split(' '));
const NEGATION_FILLERS = new Set('added any artificial synthetic contain containing fd c :'.split(' '));
const DISJUNCTIONS = new Set(['or', 'nor', 'ni', 'oder']);
const CLAUSE_BOUNDARIES = ['.', ';', '(', ')', '['];
const MAX_NEGATION_DISTANCE = 8;

/** Splits an ingredient list into lower-case tokens with no accents and in US spelling. */
export function tokenizeIngredients(text) {
  const normalizedText = text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\u00ad]/g, '')
    .toLowerCase()
    .replace(/sulph/g, 'sulf')
    .replace(/(col|flav)our/g, '$1or')
    .replace(/aluminium/g, 'aluminum')
    .replace(/\b(?:no|nr|n°|number)\.? ?(?=\d)/g, ' ')
    .replace(/\bdye[ #]{1,3}(?=\d)/g, ' ');
  return normalizedText.match(TOKEN) ?? [];
}

/** True when tokens `startIndex` up to `endIndex` are said to be absent: "no aspartame", "caffeine-free". */
export function isNegated(tokens, { startIndex, endIndex }) {
  if (tokens[endIndex] === 'free' || tokens[endIndex] === 'frei') return true;

  const precedingTokens = tokens.slice(Math.max(0, startIndex - MAX_NEGATION_DISTANCE), startIndex);
  const clause = precedingTokens
    .slice(Math.max(...CLAUSE_BOUNDARIES.map((boundary) => precedingTokens.lastIndexOf(boundary))) + 1)
    .filter((token) => !NEGATION_FILLERS.has(token));
  const isNegationAt = (index) =>
    NEGATIONS.has(clause[index]) || (clause[index - 1] === 'free' && ['from', 'of'].includes(clause[index]));

  const lastIndex = clause.length - 1;
  if (DISJUNCTIONS.has(clause[lastIndex])) return clause.some((_token, index) => isNegationAt(index));
  return isNegationAt(lastIndex);
}
