import { hasHealthWord, hasOtherTradeWord, hasQualifier, isInsideLink } from './context.js';
import { findHealthRecords } from './healthRecords.js';
import { findLabelledValues } from './labelledValues.js';
import { findNameBefore } from './names.js';
import { mergeRanges } from './ranges.js';
import { findRecordFields, findSelfEvidentValues } from './unlabelledValues.js';

/** Whether the text supports one of `candidates`. labels.js describes the levels of evidence. */
function hasSupportedCandidate(text, candidates) {
  const levels = new Set(candidates.map(({ evidence }) => evidence));
  levels.delete('otherPhi');
  if (levels.size === 0) return false;
  if (levels.has('none') || hasHealthWord(text)) return true;
  if (hasOtherTradeWord(text)) return false;

  const isUnqualified = ({ evidence, labelStart }) =>
    evidence === 'unqualified' && !hasQualifier(text, labelStart) && !isInsideLink(text, labelStart);
  return levels.has('noOtherTrade') || candidates.some(isUnqualified);
}

/** Returns the sorted, disjoint `{ kind, start, end }` findings of decoded `text`. */
export function recognisePhi(text) {
  const certainFindings = findHealthRecords(text).concat(findSelfEvidentValues(text));
  const candidates = findLabelledValues(text);
  const hasPhi = certainFindings.length > 0 || hasSupportedCandidate(text, candidates);
  const recordFields = findRecordFields(text, hasPhi);
  if (!hasPhi && recordFields.length === 0) return [];

  // One finding makes the text a patient's record, so every other identifier in it counts too.
  const values = mergeRanges([...candidates, ...certainFindings]);
  const names = values.flatMap(({ labelStart, start }) =>
    findNameBefore(text, Math.min(labelStart ?? start, start)),
  );
  return mergeRanges([...values, ...recordFields, ...names]);
}
