import { isInsideLink } from './context.js';
import { ID_WORDS, LABEL_RULES } from './labels.js';
import { LETTERS } from './names.js';
import { findRanges, matchAt } from './ranges.js';
import { isLongPast } from './values.js';

// Splits camelCase too: "patientDOB" is "patient" and "DOB".
const WORD = /[A-Z]?[a-z]+|[A-Z]+(?![a-z])|#/g;
const WORD_JOINER = /^[ ._/'-]{0,2}$/;

// "&" ends an empty query parameter, and "•" is a value that is already masked.
const PUNCTUATION = `[^\\d${LETTERS}&•]{0,24}`;
const FILLER_WORD =
  '(?:number|num|no|nr|identifier|id|code|value|is|was|of|for|on|the|this|file|patient|tin|sex|age|mm|dd|yyyy|yy)(?![a-z])';
const VALUE_GAP = new RegExp(`(?:${PUNCTUATION}${FILLER_WORD}){0,5}${PUNCTUATION}`, 'iy');
// A vCard property can have parameters before its colon.
const ASSIGNMENT_GAP = /(?:;[\w-]{1,20}=[\w-]{1,20}){0,3}["']? {0,3}[:=>][ \t]{0,24}\[?["']?(?![\s_])/y;

// Further from its label, only a date long past is a birth date: "DOB permit issued 06/15/2026" is none.
const NEARBY_GAP =
  /(?:(?!before|after)[^\d\n•]){1,40}?(?=\d|\b(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z.]{0,6} \d)/iy;

const POSTFIX_LABEL_END = /[)\]]|[.\s]{0,3}$/y;
const VALUE_BEFORE_LABEL = /(?:[A-Za-z]{3,9} \d\d?, |\d\d? [A-Za-z]{3,9} )?[\w./-]+(?= ?[([]$| (?:[=-] )?$)/;
const MAX_POSTFIX_VALUE_LENGTH = 40;

let labelIndex = null;

function listLabels({ labels, idLabels }) {
  const splitList = (list) => list?.split(/,\s*/) ?? [];
  const withIdWords = splitList(idLabels).flatMap((label) => ID_WORDS.map((word) => `${label} ${word}`));
  return [...splitList(labels), ...withIdWords];
}

/** Maps each label, without its spaces, to its rules, and each leading part of a label to an empty list. */
function buildLabelIndex() {
  const index = new Map();
  for (const rule of LABEL_RULES) {
    for (const label of listLabels(rule)) {
      let key = '';
      for (const word of label.split(' ')) {
        key += word;
        if (!index.has(key)) index.set(key, []);
      }
      index.get(key).push(rule);
    }
  }
  return index;
}

/** Whether the label is an accident of case changes inside a random token, such as "xMrN" in a video id. */
function isInsideRandomToken(text, { start, end }) {
  return /[A-Za-z\d]/.test(text.charAt(start - 1)) && /[A-Za-z\d]/.test(text.charAt(end));
}

/** Returns `{ rules, start, end }` for the longest label at each word. */
function findLabels(text) {
  labelIndex ??= buildLabelIndex();
  const words = findRanges(text, WORD);
  const labels = [];
  for (let firstIndex = 0; firstIndex < words.length; firstIndex += 1) {
    let key = '';
    let label = null;
    for (let index = firstIndex; index < words.length; index += 1) {
      const { start, end } = words[index];
      key += text.slice(start, end).toLowerCase();
      const rules = labelIndex.get(key);
      if (!rules) break;
      if (index > firstIndex && !WORD_JOINER.test(text.slice(words[index - 1].end, start))) break;
      if (rules.length > 0) label = { rules, start: words[firstIndex].start, end };
    }
    if (label && !isInsideRandomToken(text, label)) labels.push(label);
  }
  return labels;
}

function readRange(text, rule, start) {
  const value = rule.readValue(text, start);
  return value ? { start, end: start + value.length } : null;
}

function findValueAfter(text, { rule, start, end }) {
  const gap = matchAt(text, rule.syntax === 'assignment' ? ASSIGNMENT_GAP : VALUE_GAP, end);
  if (!gap && (rule.syntax === 'assignment' || rule.syntax === 'noun')) return null;

  const range = readRange(text, rule, end + gap.length);
  const isSlug = range && rule.syntax === 'noun' && !/[:= ]/.test(gap) && isInsideLink(text, start);
  return isSlug ? null : range;
}

function findValueNearby(text, { rule, end }) {
  if (rule.syntax !== 'nearby') return null;
  const range = readRange(text, rule, end + matchAt(text, NEARBY_GAP, end).length);
  return range && isLongPast(text.slice(range.start, range.end)) ? range : null;
}

/** Finds the value in "09/27/1990 (DOB)". */
function findValueBefore(text, { rule, start, end }) {
  POSTFIX_LABEL_END.lastIndex = end;
  const allowsPostfix = rule.evidence === 'none' && rule.syntax !== 'assignment' && rule.syntax !== 'noun';
  if (!allowsPostfix || !POSTFIX_LABEL_END.test(text)) return null;

  const windowStart = Math.max(0, start - MAX_POSTFIX_VALUE_LENGTH);
  const valueIndex = text.slice(windowStart, start).search(VALUE_BEFORE_LABEL);
  return valueIndex < 0 ? null : readRange(text, rule, windowStart + valueIndex);
}

function findCandidate(text, { rules, start, end }) {
  for (const rule of rules) {
    const label = { rule, start, end };
    const range = findValueAfter(text, label) ?? findValueBefore(text, label) ?? findValueNearby(text, label);
    if (range)
      return { kind: rule.kind, evidence: rule.evidence, labelStart: start, labelEnd: end, ...range };
  }
  return null;
}

/** Returns `{ kind, evidence, labelStart, labelEnd, start, end }` for each label that has a value. */
export function findLabelledValues(text) {
  const candidates = [];
  for (const label of findLabels(text)) {
    const previous = candidates[candidates.length - 1];
    if (previous && label.start < previous.labelEnd) continue;
    const candidate = findCandidate(text, label);
    if (!candidate) continue;

    // Free text ends where the next label starts, as in "Name: Ana Souza DOB 1/2/60".
    if (previous?.kind === 'name' && previous.start < label.start && label.start < previous.end) {
      previous.end = previous.start + text.slice(previous.start, label.start).trimEnd().length;
    }
    candidates.push(candidate);
  }
  return candidates;
}
