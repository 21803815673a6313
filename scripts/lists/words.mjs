import {
  BITS_PER_CHARACTER,
  PROBE_COUNT,
  ZERO_CHARACTER_CODE,
  getBitIndex,
} from '../../core/verdict/lists/bloomFilter.js';
import { hashText } from '../../core/verdict/model/hash.js';
import { readEnglishWords } from './packages.mjs';

// About one false match in 4,000 look-ups.
const BITS_PER_WORD = 18;

/** The words of `text` as they would be spelt in a host name. */
export function splitIntoWords(text) {
  const plainText = text
    .normalize('NFD')
    .replace(/[\p{M}'’]/gu, '')
    .toLowerCase();
  return plainText.split(/[^\p{L}\d]+/u).filter((word) => /^[a-z\d]+$/.test(word));
}

/** Words that several organisations share: places and trade words in many languages. */
function listSharedNameWords(organisations) {
  const countByWord = new Map();
  for (const word of organisations.flatMap(({ name }) => [...new Set(splitIntoWords(name))])) {
    countByWord.set(word, (countByWord.get(word) ?? 0) + 1);
  }
  return [...countByWord.keys()].filter((word) => word.length > 3 && countByWord.get(word) > 1);
}

export function collectOrdinaryWords(organisations) {
  const words = [...readEnglishWords().flatMap(splitIntoWords), ...listSharedNameWords(organisations)];
  return new Set(words.filter((word) => /^[a-z]{3,14}$/.test(word)));
}

export function buildBloomFilter(words) {
  const cells = new Uint8Array(Math.ceil((words.size * BITS_PER_WORD) / BITS_PER_CHARACTER));
  for (const word of words) {
    for (let probe = 0; probe < PROBE_COUNT; probe += 1) {
      const bitIndex = getBitIndex(hashText(word), probe, cells.length * BITS_PER_CHARACTER);
      cells[Math.floor(bitIndex / BITS_PER_CHARACTER)] |= 1 << (bitIndex % BITS_PER_CHARACTER);
    }
  }
  return Buffer.from(cells.map((bits) => bits + ZERO_CHARACTER_CODE)).toString('ascii');
}
