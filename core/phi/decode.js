const CONTINUATION_BYTE = '%(?:25){0,2}[89ab][\\da-f]';

const COMMON_ESCAPES = [
  // Percent-encoded UTF-8, up to three layers deep, as in a link inside a link.
  '%(?:25){0,2}(?:[2-7][\\da-f]|0[9ad]|1d)',
  `%(?:25){0,2}(?:[cd][\\da-f]|e[\\da-f]${CONTINUATION_BYTE})${CONTINUATION_BYTE}`,
  // JSON, vCard and Wi-Fi escapes.
  '\\\\(?:u[\\da-f]{4}|[nrt/,;:"])',
  // Numeric character references of HTML and XML.
  '&#(?:\\d{2,4}|x[\\da-f]{2,4});',
  // A form-encoded space, then typographic, invisible and full-width characters.
  '[+\\u00a0\\u00ad\\u2000-\\u2019\\u202a-\\u202f\\u2060-\\u2069\\u2212\\u3000\\ufeff-\\uff5e]',
].join('|');

const ESCAPE = new RegExp(COMMON_ESCAPES, 'gi');
const CARD_ESCAPE = new RegExp(`\\r?\\n[ \\t]|${COMMON_ESCAPES}`, 'gi');
const QUOTED_PRINTABLE_ESCAPE = new RegExp(
  `=\\r?\\n|=[0-7c-e][\\da-f](?:=[89ab][\\da-f]){0,2}|${CARD_ESCAPE.source}`,
  'gi',
);

const CONTROL_BY_LETTER = new Map(Object.entries({ n: '\n', r: '\r', t: '\t' }));

function selectEscapePattern(text) {
  if (!/^\s*BEGIN:V/i.test(text)) return ESCAPE;
  return /QUOTED-PRINTABLE/i.test(text) ? QUOTED_PRINTABLE_ESCAPE : CARD_ESCAPE;
}

function decodeEscape(escape) {
  if (escape.length === 1) return escape;
  if (escape.includes('\n')) return '';
  if (escape[0] === '&') return String.fromCharCode(Number(`0${escape.slice(2, -1)}`));
  if (escape[0] === '\\') {
    if (escape.length > 2) return String.fromCharCode(parseInt(escape.slice(2), 16));
    return CONTROL_BY_LETTER.get(escape[1].toLowerCase()) ?? escape[1];
  }
  try {
    return decodeURIComponent(escape.replace(/=|%(?:25)+(?=[\da-f]{2})/gi, '%'));
  } catch {
    return '\ufffd';
  }
}

function foldCharacter(character) {
  if (character < '\u0080') return character === '+' ? ' ' : character;
  return character
    .normalize('NFKC')
    .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/, '')
    .replace(/[\u2010-\u2015\u2212]/, '-')
    .replace(/[\u2018\u2019]/, "'");
}

/**
 * Resolves escapes and folds typographic variants to ASCII.
 * Returns `{ text, toSourceIndex }`, where `toSourceIndex` maps an index of `text` to one of `source`.
 */
export function decodeText(source) {
  const pattern = selectEscapePattern(source);
  if (source.search(pattern) < 0) return { text: source, toSourceIndex: (index) => index };

  const sourceIndexes = [];
  let sourceIndex = 0;
  const text = source.replace(pattern, (escape, escapeIndex) => {
    const decoded = foldCharacter(decodeEscape(escape));
    while (sourceIndex < escapeIndex) sourceIndexes.push(sourceIndex++);
    for (let count = 0; count < decoded.length; count += 1) sourceIndexes.push(escapeIndex);
    sourceIndex += escape.length;
    return decoded;
  });
  while (sourceIndex <= source.length) sourceIndexes.push(sourceIndex++);
  return { text, toSourceIndex: (index) => sourceIndexes[index] };
}
