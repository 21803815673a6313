import { decodeText } from './decode.js';
import { createOccurrenceFinder } from './occurrences.js';
import { mergeRanges } from './ranges.js';
import { recognisePhi } from './recognise.js';

// One length for every value, so that the mask reveals nothing.
const MASK = '••••••';

// Every identifier and date has four digits or an escape; only names and health records can have neither.
const FOUR_DIGITS = /^(?:[^\d\uff10-\uff19]*[\d\uff10-\uff19]){4}/;
const DIGITLESS_MARKERS = ['patient', 'pt:', 'name', 'resourcetype', 'fhir', 'shlink', 'hc1:', '|', '%'];

// Within a payload a short run of equal digits is chance; a derived string may be a truncated excerpt.
const REPEATED_DIGIT_COUNT = 6;
const EXCERPT_DIGIT_COUNT = 4;

function mayHoldPhi(text) {
  if (FOUR_DIGITS.test(text)) return true;
  const lowerCaseText = text.toLowerCase();
  return DIGITLESS_MARKERS.some((marker) => lowerCaseText.includes(marker));
}

function analyseText(source) {
  const { text, toSourceIndex } = decodeText(source);
  return { source, text, toSourceIndex, findings: mayHoldPhi(source) ? recognisePhi(text) : [] };
}

function getValues({ text, findings }) {
  return findings.map(({ start, end }) => text.slice(start, end));
}

function applyMask({ source, text, toSourceIndex, findings }, findOccurrences) {
  let maskedText = '';
  let sourceIndex = 0;
  for (const { start, end } of mergeRanges([...findings, ...findOccurrences(text)])) {
    maskedText += source.slice(sourceIndex, toSourceIndex(start)) + MASK;
    sourceIndex = toSourceIndex(end);
  }
  return maskedText + source.slice(sourceIndex);
}

/**
 * Returns the protected health information in `text` as sorted, disjoint `{ kind, start, end }` ranges.
 * `kind` is ssn, mrn, dob, insurance, patient-id, name, contact, health-record or health-card.
 */
export function findPhi(text) {
  if (!mayHoldPhi(text)) return [];
  const { findings, toSourceIndex } = analyseText(text);
  return findings.map(({ kind, start, end }) => ({
    kind,
    start: toSourceIndex(start),
    end: toSourceIndex(end),
  }));
}

/** Returns `text` with each finding hidden, and each repetition of one. */
export function maskPhi(text) {
  const analysis = analyseText(text);
  if (analysis.findings.length === 0) return text;
  return applyMask(analysis, createOccurrenceFinder(getValues(analysis), REPEATED_DIGIT_COUNT));
}

/**
 * Returns `maskText(derivedText)`, which hides the findings of `payload` in a string derived from it,
 * such as a parsed field or a normalised URL, where the label may be gone and the encoding may differ.
 */
export function createPhiMasker(payload) {
  const findOccurrences = createOccurrenceFinder(getValues(analyseText(payload)), EXCERPT_DIGIT_COUNT);
  return (derivedText) => applyMask(analyseText(derivedText), findOccurrences);
}
