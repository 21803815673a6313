import { findBase64Tokens } from './base64Tokens.js';
import { decodeText } from './decode.js';
import { createOccurrenceFinder } from './occurrences.js';
import { mergeRanges } from './ranges.js';
import { recognizePhi } from './recognize.js';

// One length for every value, so that the mask reveals nothing.
const MASK = '••••••';

// Even "2 Nov 03" has three digits. Names, health records and encoded text have one of the markers.
const THREE_DIGITS = /^(?:[^\d\uff10-\uff19]*[\d\uff10-\uff19]){3}/;
const DIGITLESS_MARKERS = [
  'patient',
  'pt:',
  'name',
  'resourcetype',
  'fhir',
  'shlink',
  'hc1:',
  '|',
  'ahr0c',
  'eyj',
];

// Within a payload a short run of equal digits is chance; a derived string may be a truncated excerpt.
const REPEATED_DIGIT_COUNT = 6;
const EXCERPT_DIGIT_COUNT = 4;

function mayHoldPhi(text) {
  if (THREE_DIGITS.test(text)) return true;
  const lowerCaseText = text.toLowerCase();
  return DIGITLESS_MARKERS.some((marker) => lowerCaseText.includes(marker));
}

/** Returns the decoded text with its `findings` and their `values`, which include those inside Base64 tokens. */
function analyzeText(source) {
  const { text, toSourceIndex } = decodeText(source);
  const findings = recognizePhi(text);
  const values = findings.map(({ start, end }) => text.slice(start, end));
  for (const { start, end, content } of findBase64Tokens(text)) {
    const inner = analyzeText(content);
    if (inner.findings.length > 0) findings.push({ kind: inner.findings[0].kind, start, end });
    values.push(...inner.values);
  }
  return { source, text, toSourceIndex, findings: mergeRanges(findings), values };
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
  const { findings, toSourceIndex } = analyzeText(text);
  return findings.map(({ kind, start, end }) => ({
    kind,
    start: toSourceIndex(start),
    end: toSourceIndex(end),
  }));
}

/** Returns `text` with each finding hidden, and each repetition of one. */
export function maskPhi(text) {
  if (!mayHoldPhi(text)) return text;
  const analysis = analyzeText(text);
  if (analysis.findings.length === 0) return text;
  return applyMask(analysis, createOccurrenceFinder(analysis.values, REPEATED_DIGIT_COUNT));
}

/**
 * Returns `maskText(derivedText)`, which hides the findings of `payload` in a string derived from it,
 * such as a parsed field or a normalised URL, where the label may be gone and the encoding may differ.
 */
export function createPhiMasker(payload) {
  const values = mayHoldPhi(payload) ? analyzeText(payload).values : [];
  if (values.length === 0) return maskPhi;
  const findOccurrences = createOccurrenceFinder(values, EXCERPT_DIGIT_COUNT);
  return (derivedText) => applyMask(analyzeText(derivedText), findOccurrences);
}
