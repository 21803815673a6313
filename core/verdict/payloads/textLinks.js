import { isTopLevelDomain } from '../../hosts/index.js';

const URL_END = '\\s<>"“”«»、，「」（）【】';
// Latin, Greek, Cyrillic and Armenian letters, full-width forms, and the invisible characters that hosts ignore.
// Scripts written without spaces are left out, since their words would run into the host.
const HOST_CHARACTERS =
  '\\w.\\-\\u00ad\\u00c0-\\u058f\\u1e00-\\u1eff\\u200b-\\u200d\\u2060\\uff0d\\uff0e\\uff10-\\uff19\\uff21-\\uff3a\\uff41-\\uff5a';

const EXPLICIT_URL = new RegExp(`https?:[^${URL_END}]+`, 'gi');
const HOST_WORD = new RegExp(`[@${HOST_CHARACTERS}]{4,}`, 'g');
const URL_TAIL = new RegExp(`(?::\\d{1,5}\\b)?(?:[/?#][^${URL_END}]*)?`, 'y');
// Punctuation that ends one address and starts the next address or sentence without a space.
const UNSPACED_BOUNDARY = /[,;|([](?=https?:)|。(?![a-z\d])/gi;

// Far more than are judged, so a text that reaches this is never Safe.
const MAX_SCHEMELESS_URLS = 400;
const MAX_PUNCTUATION_LENGTH = 10;
const IPV4_ADDRESS = /^\d{1,3}(?:\.\d{1,3}){3}$/;
const UNMISTAKABLE_HOST = /^www\.|\.(?:com|net|org)$/i;
// A sentence with a missing space ("the end.It was") or an abbreviation ("B.Sc", "CO.LTD").
const PROSE_WITH_DOT = /\.[A-Z][a-z]+$|^[A-Z][A-Za-z]?\.[A-Za-z]+$/;
const OPENING_BRACKETS = new Map([
  [')', '('],
  [']', '['],
  ['}', '{'],
]);

function isTrailingPunctuation(character, url) {
  const openingBracket = OPENING_BRACKETS.get(character);
  return openingBracket ? !url.includes(openingBracket) : ".,;:!?'’*…".includes(character);
}

function trimTrailingPunctuation(url) {
  let endIndex = url.length;
  const minimumIndex = Math.max(0, endIndex - MAX_PUNCTUATION_LENGTH);
  while (endIndex > minimumIndex && isTrailingPunctuation(url[endIndex - 1], url)) endIndex -= 1;
  return url.slice(0, endIndex);
}

/** Whether `host`, written without a scheme, is an address and not two words or a version number. */
export function isLikelyHost(host, hasTail) {
  if (IPV4_ADDRESS.test(host)) return hasTail;
  const ending = host.slice(host.lastIndexOf('.') + 1);
  if (ending === host || host.includes('..') || !isTopLevelDomain(ending.toLowerCase())) return false;
  return hasTail || UNMISTAKABLE_HOST.test(host) || !PROSE_WITH_DOT.test(host);
}

function findSchemelessUrls(text) {
  const urls = new Set();
  HOST_WORD.lastIndex = 0;
  for (let match = HOST_WORD.exec(text); match; match = HOST_WORD.exec(text)) {
    const word = /[\uff00-\uffef]/.test(match[0]) ? match[0].normalize('NFKC') : match[0];
    if (!word.includes('.')) continue;

    URL_TAIL.lastIndex = HOST_WORD.lastIndex;
    const tail = trimTrailingPunctuation(URL_TAIL.exec(text)[0]);
    // An ellipsis can run into the host: "see...example.com".
    const authority = trimTrailingPunctuation(word)
      .split('..')
      .pop()
      .replace(/^[._-]+/, '');
    // "name@host" is an e-mail address unless a path follows it.
    if (authority.includes('@') && !tail.startsWith('/')) continue;
    if (!isLikelyHost(authority.split('@').pop(), tail !== '')) continue;

    urls.add(authority + tail);
    if (urls.size === MAX_SCHEMELESS_URLS) break;
    HOST_WORD.lastIndex += tail.length;
  }
  return urls;
}

/** The distinct web addresses in `text`, as written: first those with a scheme, then those without. */
export function findUrls(text) {
  const spacedText = text.replace(UNSPACED_BOUNDARY, ' ');
  const explicitUrls = (spacedText.match(EXPLICIT_URL) ?? [])
    .map(trimTrailingPunctuation)
    .filter((url) => !/^https?:?\/*$/i.test(url));
  return [...new Set([...explicitUrls, ...findSchemelessUrls(spacedText.replace(EXPLICIT_URL, ' '))])];
}
