import { hasHealthWord } from './context.js';
import { matchAt } from './ranges.js';

/** Letters of the scripts that names are written in; \p{L} compiles to a far larger pattern. */
export const LETTERS = 'A-Za-z\\u00c0-\\u1fff\\u3040-\\ud7ff';

const NAME_WORD = `(?!(?:DOB|MRN|SSN|NHS)\\b)[A-Z\\u00c0-\\u00de\\u0100-\\u042f][${LETTERS}'-]{0,30}\\.?`;
const PARTICLES = '(?:(?:van|von|der|den|del|de|da|di|la|bin|al) ){0,2}';

/** Two to four capitalised words, as in "Ana de Souza", "SOUZA, ANA M" or "SOUZA^ANA". */
export const FULL_NAME_SOURCE = `${NAME_WORD}(?:(?:, |[ ,^|;/])${PARTICLES}${NAME_WORD}){1,3}`;

const FULL_NAME = new RegExp(`${FULL_NAME_SOURCE}(?![${LETTERS}:=])`, 'y');
const TRAILING_FULL_NAME = new RegExp(`(?:^|[^${LETTERS}])(${FULL_NAME_SOURCE})([ ,(/-]{1,3})$`);
const NAME_GAP = / for |[ ,(-]{1,3}/y;
const MAX_NAME_LENGTH = 60;

// Capitalised words of signs, forms and cards, which no name contains.
const NON_NAME_WORD =
  /\b(?:please|your|my|the|this|check|wait|information|services?|portal|parking|room|bed|plan|card|name|number|id|ssn|insurance|social|security|member|begin|end|vcard)\b/i;

export const isPlausibleName = (text) => !NON_NAME_WORD.test(text) && !hasHealthWord(text);

/** Returns the capitalised full name that starts at `index`, or ''. */
export function readFullName(text, index) {
  const name = matchAt(text, FULL_NAME, index);
  const firstTwoWords = name.split(/[ ,^|;/]+/, 2).join(' ');
  return isPlausibleName(firstTwoWords) ? name : '';
}

/** Finds the name in "Ana Souza, DOB …", where the label starts at `labelStart`. Returns a list of 0 or 1 findings. */
export function findNameBefore(text, labelStart) {
  const match = TRAILING_FULL_NAME.exec(text.slice(Math.max(0, labelStart - MAX_NAME_LENGTH), labelStart));
  if (!match) return [];

  const name = match[1].replace(/^(?:(?:patient|pt\.?|name) ){1,2}/i, '');
  const end = labelStart - match[2].length;
  return isPlausibleName(name) ? [{ kind: 'name', start: end - name.length, end }] : [];
}

/** Finds the name in "MRN 4829173 Souza, Ana", where the value ends at `valueEnd`. Returns a list of 0 or 1 findings. */
export function findNameAfter(text, valueEnd) {
  const start = valueEnd + matchAt(text, NAME_GAP, valueEnd).length;
  const name = start > valueEnd ? readFullName(text, start) : '';
  return name ? [{ kind: 'name', start, end: start + name.length }] : [];
}
