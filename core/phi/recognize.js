import { hasHealthWord, hasOtherTradeWord, hasPayerWord, hasQualifier, isInsideLink } from './context.js';
import { findHealthRecords } from './healthRecords.js';
import { findLabelledValues } from './labelledValues.js';
import { findNameAfter, findNameBefore } from './names.js';
import { mergeRanges } from './ranges.js';
import { findIndirectIdentifiers, findRecordFields, findSelfEvidentValues } from './unlabelledValues.js';

/** Whether the text supports one of `candidates`. labels.js describes the levels of evidence. */
function hasSupportedCandidate(text, candidates) {
  const hasLevel = (level) => candidates.some(({ evidence }) => evidence === level);
  const hasStandaloneLabel = (level) =>
    candidates.some(
      ({ evidence, labelStart }) =>
        evidence === level && !isInsideLink(text, labelStart) && !hasQualifier(text, labelStart),
    );

  if (hasLevel('none')) return true;
  if (['noOtherTrade', 'unqualified', 'healthWord'].some(hasLevel) && hasHealthWord(text)) return true;
  const isLikely =
    hasLevel('noOtherTrade') ||
    hasStandaloneLabel('unqualified') ||
    (hasStandaloneLabel('payerWord') && hasPayerWord(text));
  return isLikely && !hasOtherTradeWord(text);
}

function findAdjacentNames(text, { labelStart = Infinity, start, end }) {
  return findNameBefore(text, Math.min(labelStart, start)).concat(findNameAfter(text, end));
}

/** Returns the sorted, disjoint `{ kind, start, end }` findings of decoded `text`. */
export function recognizePhi(text) {
  const certainFindings = findHealthRecords(text).concat(findSelfEvidentValues(text));
  const candidates = findLabelledValues(text);
  const hasPhi =
    certainFindings.length > 0 || (candidates.length > 0 && hasSupportedCandidate(text, candidates));
  const recordFields = findRecordFields(text, hasPhi);
  if (!hasPhi && recordFields.length === 0) return [];

  // One finding makes the text a patient's record, so every other identifier in it counts too.
  const values = mergeRanges([...candidates, ...certainFindings, ...findIndirectIdentifiers(text)]);
  const names = values.flatMap((value) => findAdjacentNames(text, value));
  return mergeRanges([...values, ...recordFields, ...names]);
}
