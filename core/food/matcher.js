import { isNegated, tokenizeIngredients } from './ingredientTokens.js';
import { SUBSTANCES } from './substances.js';

// Latin, Cyrillic and Greek E, and the Codex Alimentarius prefix in English and Spanish.
const NUMBER_PREFIXES = new Set(['e', '\u0435', '\u03b5', 'ins', 'sin']);
const UNITS = new Set('% g gr kg mg mcg \u03bcg ml cl l oz iu ui kcal kj'.split(' '));
const LIST_SEPARATORS = new Set([',', ':', '(', '[', 'and']);
const US_COLOR_NAME = /^(red|yellow|green)s?$/;
const COLOR_CLASS = /^(?:color(?:ing|ant|ante)?s?|farbstoffe?)$/;
const OTHER_ADDITIVE_CLASS =
  /^(?:preservative|sweetener|humectant|antioxidant|emulsifier|stabili[sz]er|thickener|improver|agent)s?$/;

// A grain and a packaging metal, unless they are declared as a colour.
const AMBIGUOUS_COLORS = new Map([
  ['amaranth', 'e123'],
  ['amarante', 'e123'],
  ['aluminum', 'e173'],
]);

// Other substances whose names contain a listed one.
const UNLISTED_NAMES = ['sodium aluminium silicate', 'potassium aluminium silicate', 'sulfites d’ammonium'];

let phrasesByFirstToken = null;

function buildPhraseIndex() {
  const phrases = [
    ...SUBSTANCES.flatMap(({ id, aliases }) => aliases.map((alias) => ({ id, alias }))),
    ...UNLISTED_NAMES.map((alias) => ({ id: null, alias })),
  ].map(({ id, alias }) => ({ id, tokens: tokenizeIngredients(alias) }));
  phrases.sort((first, second) => second.tokens.length - first.tokens.length);

  const index = new Map(phrases.map(({ tokens }) => [tokens[0], []]));
  for (const phrase of phrases) index.get(phrase.tokens[0]).push(phrase);
  return index;
}

/** Matches the longest alias at `index`. A word of the alias may be in the plural. */
function matchName(tokens, index) {
  phrasesByFirstToken ??= buildPhraseIndex();
  const candidates =
    phrasesByFirstToken.get(tokens[index]) ?? phrasesByFirstToken.get(tokens[index].replace(/s$/, ''));
  const phrase = candidates?.find((candidate) =>
    candidate.tokens.every((token, offset) => [token, `${token}s`].includes(tokens[index + offset])),
  );
  if (!phrase) return null;

  const endIndex = index + phrase.tokens.length;
  return isAmount(tokens, endIndex - 1) ? null : { ids: [phrase.id], endIndex };
}

function isNumber(token = '') {
  return /^\d/.test(token);
}

function isAmount(tokens, index) {
  return isNumber(tokens[index]) && UNITS.has(tokens[index + 1]);
}

/** A Roman suffix ("420ii") is a form of the same substance; a letter ("160f") names another one. */
function toSubstanceId(additiveNumber) {
  return `e${additiveNumber.replace(/[iv]{1,4}$/, '')}`;
}

/** Reads a list such as "(150a, 129)" or "5 and 6" from `startIndex` on. */
function readNumberList(tokens, startIndex) {
  const numbers = [];
  let endIndex = startIndex;
  for (let index = startIndex; !isAmount(tokens, index); index += 1) {
    if (isNumber(tokens[index])) {
      numbers.push(tokens[index]);
      endIndex = index + 1;
    } else if (!LIST_SEPARATORS.has(tokens[index])) break;
  }
  return { numbers, endIndex };
}

/** "E129", "E 129", "E-129", "INS 102, 129". */
function matchENumbers(tokens, index) {
  if (!NUMBER_PREFIXES.has(tokens[index]) || !isNumber(tokens[index + 1])) return null;
  if (tokens[index - 1]?.startsWith('vitamin')) return null;
  const { numbers, endIndex } = readNumberList(tokens, index + 1);
  return { ids: numbers.map(toSubstanceId), endIndex };
}

/** "Colours (150a, 129)", as in Australia and Asia, and "colour: amaranth". */
function matchAdditiveClass(tokens, index) {
  const isColor = COLOR_CLASS.test(tokens[index]);
  if (!isColor && !OTHER_ADDITIVE_CLASS.test(tokens[index])) return null;

  const [separator, name, nextToken = ''] = tokens.slice(index + 1, index + 4);
  if (isColor && [':', '('].includes(separator) && AMBIGUOUS_COLORS.has(name) && !/^[a-z]/.test(nextToken)) {
    return { ids: [AMBIGUOUS_COLORS.get(name)], endIndex: index + 3 };
  }
  const { numbers, endIndex } = readNumberList(tokens, index + 1);
  return { ids: numbers.map(toSubstanceId), endIndex };
}

/** "Red 40", "Yellows 5 & 6". */
function matchUsColors(tokens, index) {
  const colorName = US_COLOR_NAME.exec(tokens[index])?.[1];
  if (!colorName || !isNumber(tokens[index + 1])) return null;
  const { numbers, endIndex } = readNumberList(tokens, index + 1);
  return { ids: numbers.flatMap((number) => matchName([colorName, number], 0)?.ids ?? []), endIndex };
}

function findSubstanceIds(text) {
  const tokens = tokenizeIngredients(text);
  const matches = [];
  let startIndex = 0;
  while (startIndex < tokens.length) {
    const match =
      matchUsColors(tokens, startIndex) ??
      matchName(tokens, startIndex) ??
      matchENumbers(tokens, startIndex) ??
      matchAdditiveClass(tokens, startIndex);
    if (match) matches.push({ ...match, startIndex });
    startIndex = match?.endIndex ?? startIndex + 1;
  }
  return matches.filter((match) => !isNegated(tokens, match)).flatMap(({ ids }) => ids);
}

/**
 * Returns a SubstanceFlag for each listed substance in `ingredientsText` or `additiveTags`, most severe first.
 * A tag is an Open Food Facts tag ("en:e129"), an E-number or a name.
 */
export function findSubstanceFlags({ ingredientsText, additiveTags }) {
  const tagTexts = (additiveTags ?? []).map((tag) => (isNumber(tag) ? `E${tag}` : tag));
  const foundIds = new Set([ingredientsText ?? '', ...tagTexts].flatMap(findSubstanceIds));
  return SUBSTANCES.filter(({ id }) => foundIds.has(id)).map(({ id, name, euStatus, childAlert }) => ({
    substanceId: id,
    name,
    euStatus,
    childAlert,
  }));
}
