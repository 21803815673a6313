import { hasHealthWord } from './context.js';
import { FULL_NAME_SOURCE, isPlausibleName } from './names.js';
import { findRanges } from './ranges.js';
import { DATE_SOURCE, isLongPast } from './values.js';

const SSN = /\d(?<![A-Za-z\d]\d|\d-\d)\d\d-\d\d-\d{4}(?![A-Za-z\d]|-\d)/g;

// In an EMV payment code, a field's tag and length (11) touch its value, and so does the next tag.
const EMV_SSN = /\d\d11(\d{3}-\d\d-\d{4})/g;
const EMV_PREFIX = '000201';

// A Medicare Beneficiary Identifier never uses S, L, O, I, B or Z.
const MBI_LETTER = '[AC-HJKMNP-RT-Y]';
const MBI_PAIR = `${MBI_LETTER}(?:${MBI_LETTER}|\\d)\\d`;
const MBI = new RegExp(
  `[1-9](?<![\\w-].)${MBI_PAIR}[ -]?${MBI_PAIR}[ -]?${MBI_LETTER}{2}\\d\\d(?![\\w-])`,
  'g',
);

const PATIENT_PATH = /\/patients?\/([a-z]{0,3}\d{5,20}|[\da-f]{8}-[\da-f-]{27})(?![\w-])/gi;

// Lot and drug numbers identify a product, and a nurse needs to read them.
const LONG_NUMBER = /\b(?<!(?:lot|batch|ndc|exp)\W{1,3})[a-z]{0,3}\d{6,12}(?:[a-z]{1,2}|-\d+)?\b/gi;
const ANY_DATE = new RegExp(`\\b${DATE_SOURCE}`, 'gi');

const compileField = (source, flags) =>
  new RegExp(`(?:^|[|^;,\\t\\r\\n]) ?(${source})(?= ?(?:$|[|^;,\\t\\r\\n]))`, flags);

const DATE_FIELD = compileField(DATE_SOURCE, 'gi');
const IDENTIFIER_FIELD = compileField('[A-Z]{0,3}\\d{6,12}|\\d{3}[ .]\\d{2,3}[ .]\\d{4}', 'g');
const NAME_FIELD = compileField(FULL_NAME_SOURCE, 'g');
const SEX_FIELD = compileField('[MF]|[Mm]ale|[Ff]emale|MALE|FEMALE');

/** Finds the values whose shape alone marks them as PHI. */
export function findSelfEvidentValues(text) {
  return findRanges(text, SSN, 'ssn').concat(
    text.startsWith(EMV_PREFIX) ? findRanges(text, EMV_SSN, 'ssn') : [],
    findRanges(text, MBI, 'insurance'),
    findRanges(text, PATIENT_PATH, 'patient-id'),
  );
}

/**
 * Finds names, dates and identifiers that fill a whole field of a delimited record, as on a wristband.
 * Unless `hasOtherPhi`, the record needs all three and a sex or a health word, which a ticket lacks.
 */
export function findRecordFields(text, hasOtherPhi) {
  if (!/[|^;,\t\r\n]/.test(text)) return [];
  const dates = findRanges(text, DATE_FIELD, 'dob');
  if (!hasOtherPhi && dates.length === 0) return [];

  const dateStarts = new Set(dates.map(({ start }) => start));
  const identifiers = findRanges(text, IDENTIFIER_FIELD, 'patient-id').filter(
    ({ start }) => !dateStarts.has(start),
  );
  const names = findRanges(text, NAME_FIELD, 'name').filter(({ start, end }) =>
    isPlausibleName(text.slice(start, end)),
  );
  const isPatientRecord =
    hasOtherPhi ||
    (identifiers.length > 0 && names.length > 0 && (SEX_FIELD.test(text) || hasHealthWord(text)));
  return isPatientRecord ? [...dates, ...identifiers, ...names] : [];
}

/** Finds long numbers and dates long past, which identify the patient in a text that holds other PHI. */
export function findIndirectIdentifiers(text) {
  const dates = findRanges(text, ANY_DATE, 'dob').filter(({ start, end }) =>
    isLongPast(text.slice(start, end)),
  );
  return dates.concat(findRanges(text, LONG_NUMBER, 'patient-id'));
}
