import { findAccountWords, findChargeWords, findPayingWords, isLurePhrase } from '../address/words.js';
import { measureLongestKeyword } from '../brands/occurrences.js';
import { foldToAscii } from '../brands/skeleton.js';
import { ORDINARY_SUBDOMAINS } from '../lists/subdomains.js';
import { hashText } from './hash.js';
import { measureSurprise } from './letterTables.js';
import { hashGrams } from './nGrams.js';
import { countMatches, measureText } from './textMeasures.js';

const YEAR = /^20\d\d$/;
const EMPTY_TEXT_MEASURES = measureText('');

/** `text` with each consonant as c, each vowel as v and each digit as 0. */
function getShape(text) {
  let shape = '';
  for (const character of text) {
    if (character >= 'a' && character <= 'z') shape += 'aeiou'.includes(character) ? 'v' : 'c';
    else shape += character >= '0' && character <= '9' ? '0' : character;
  }
  return shape;
}

function hashLabel(text, namespace, wordHashes) {
  if (text === '') return [];
  return hashGrams(text, namespace, 1, 5).concat(
    hashGrams(getShape(text), `${namespace} shape`, 2, 5),
    wordHashes,
  );
}

export function getModelledLabels({ displayLabels }) {
  // Punycode looks random, so accented names are read as plain letters and other alphabets are left out.
  const labels = foldToAscii(displayLabels.replace(/[^\0-\u024f\u1e00-\u1eff]/g, '')).split('.');
  const name = labels.pop();
  const subdomain = labels.filter((label) => !ORDINARY_SUBDOMAINS.has(label) && !YEAR.test(label)).join('.');
  return { name, subdomain };
}

export function extractHostFeatures(site, letterTables) {
  const { name, subdomain } = getModelledLabels(site);
  const text = subdomain ? `${subdomain}.${name}` : name;
  const nameText = measureText(name);
  const subdomainText = subdomain ? measureText(subdomain) : EMPTY_TEXT_MEASURES;

  return {
    hashGroups: [
      hashLabel(name, 'name', nameText.wordHashes),
      // Longer n-grams mean the same in a subdomain as in a name, so they also share the name's weights.
      hashLabel(subdomain, 'subdomain', subdomainText.wordHashes).concat(hashGrams(subdomain, 'name', 4, 5)),
      [
        `suffix ${site.suffix}`,
        `ending ${site.ending}`,
        `ending length ${Math.min(site.ending.length, 4)}`,
      ].map(hashText),
    ],
    measures: nameText.measures.concat(
      subdomainText.measures,
      measureSurprise(name, letterTables),
      measureSurprise(subdomain, letterTables),
      countMatches(subdomain, /[^.]+/g),
      Number(site.ending.length === 2),
      Number(site.suffix === 'com'),
      Number(site.platform !== null),
      findAccountWords(text).length,
      findChargeWords(name).length + findPayingWords(name).length,
      text.split(/[^a-z]+/).filter(isLurePhrase).length,
      measureLongestKeyword(text),
    ),
  };
}
