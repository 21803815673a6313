const LATIN_LETTER = /[a-z\u00df-\u024f\u1e00-\u1eff]/;

// Phonetic letters, small capitals, click letters, loose accents and punctuation that passes for "/" or "-".
// The schwa (U+0259) is left out because Azerbaijani spells with it.
const DECEPTIVE_CHARACTER =
  /[\u0138\u0185\u01bd\u01c0-\u01c3\u0237\u0250-\u0258\u025a-\u036f\u1d00-\u1dbf\u2010-\u205e\u2200-\u22ff\u2571\u29f8\ua720-\ua7ff\uab30-\uab6f]/;

/** Alphabets with letters that pass for Latin ones, and the endings under which each is expected. */
const SCRIPTS = [
  {
    letter: /[\u0400-\u052f]/,
    latinLookalikes: 'авгекморстухьѕіјѡѵүһӏԁԍԛԝҽп',
    endings: ['ru', 'su', 'ua', 'by', 'bg', 'kz', 'kg', 'mk', 'mn', 'rs', 'tj', 'uz'],
  },
  { letter: /[\u0370-\u03ff]/, latinLookalikes: 'αβγεηικνορτυχωϲϳ', endings: ['gr', 'cy'] },
  { letter: /[\u0530-\u058f]/, latinLookalikes: 'ագզհյոսցւօ', endings: ['am'] },
  { letter: /[\u10a0-\u10ff]/, latinLookalikes: '', endings: ['ge'] },
];

// Cherokee, Canadian syllabics, Coptic, Tifinagh and Lisu: full of Latin shapes, and almost absent from real names.
const RARE_SCRIPT_LETTER = /[\u13a0-\u167f\u2c80-\u2cff\u2d30-\u2d7f\ua4d0-\ua4ff\uab70-\uabbf]/;
// One letter of any other alphabet set inside a Latin word, such as a Hebrew samekh for "o".
const STRAY_LETTER = /[a-z][\u0590-\u109f]{1,2}[a-z]/;

function isForeignLetter(character) {
  return character > '~' && !LATIN_LETTER.test(character);
}

function isWholeScriptLookalike(label, script, ending) {
  const isExpected = script.endings.includes(ending) || script.letter.test(ending);
  const letters = [...label.replace(/[\d-]/g, '')];
  return !isExpected && letters.every((letter) => script.latinLookalikes.includes(letter));
}

/** How the Unicode `label` passes for another name, as `{ kind, isDeceiving(character) }`, or null. */
export function findScriptTrick(label, ending) {
  const scripts = SCRIPTS.filter(({ letter }) => letter.test(label));
  if (scripts.length + Number(LATIN_LETTER.test(label)) > 1 || STRAY_LETTER.test(label)) {
    return { kind: 'mixedScripts', isDeceiving: isForeignLetter };
  }
  if (scripts.length === 1 && isWholeScriptLookalike(label, scripts[0], ending)) {
    return { kind: 'wholeScript', isDeceiving: isForeignLetter };
  }
  const isDeceiving = (text) => DECEPTIVE_CHARACTER.test(text) || RARE_SCRIPT_LETTER.test(text);
  return isDeceiving(label) ? { kind: 'oddCharacters', isDeceiving } : null;
}
