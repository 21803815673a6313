// A letter table is a trigram language model: for each three symbols, one character that holds how
// surprising the third is after the first two. The symbols are a to z, any digit, any separator, and the edge.
export const SYMBOL_COUNT = 29;
export const ZERO_SURPRISE_CODE = 32;
export const LEVELS_PER_NAT = 7;

const DIGIT = 26;
const SEPARATOR = 27;
const EDGE = 28;

function getSymbol(character) {
  if (character === undefined) return EDGE;
  if (character >= 'a' && character <= 'z') return character.charCodeAt(0) - 97;
  return character >= '0' && character <= '9' ? DIGIT : SEPARATOR;
}

export function listTrigramIndexes(text) {
  const indexes = [];
  let trigramIndex = EDGE * SYMBOL_COUNT + EDGE;
  for (let position = 0; position <= text.length; position += 1) {
    trigramIndex = (trigramIndex % (SYMBOL_COUNT * SYMBOL_COUNT)) * SYMBOL_COUNT + getSymbol(text[position]);
    indexes.push(trigramIndex);
  }
  return indexes;
}

function sumSurprise(table, indexes) {
  return (
    indexes.reduce((sum, index) => sum + table.charCodeAt(index) - ZERO_SURPRISE_CODE, 0) / LEVELS_PER_NAT
  );
}

/** How hard `text` is to pronounce, and how much better phishing names predict it than legitimate ones. */
export function measureSurprise(text, { legitimate, phishing }) {
  const indexes = listTrigramIndexes(text);
  const surprise = sumSurprise(legitimate, indexes);
  const logRatio = surprise - sumSurprise(phishing, indexes);
  return [surprise / indexes.length, logRatio, logRatio / indexes.length];
}
