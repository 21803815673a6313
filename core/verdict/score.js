import { DANGEROUS_SCORE, SUSPICIOUS_SCORE } from './findings.js';

const MAX_SCORE = 100;
const POINTS_BY_STATUS = { pass: 0, warn: 8, fail: 20 };

// In this module `findings` maps each check's code to its finding, or to null when it does not apply.

/** A sort comparator that puts the worse finding first. */
export function compareFindings(first, second) {
  return second.floor - first.floor || POINTS_BY_STATUS[second.status] - POINTS_BY_STATUS[first.status];
}

/** The worse finding of each check. A tie keeps the one in `findings`. */
export function mergeFindings(findings, otherFindings) {
  const mergedFindings = { ...otherFindings };
  for (const [code, finding] of Object.entries(findings)) {
    const other = otherFindings[code];
    if (finding && (!other || compareFindings(finding, other) <= 0)) mergedFindings[code] = finding;
  }
  return mergedFindings;
}

/** Returns `points`, the plain sum; `riskScore`, that sum lifted to the highest floor; and its `verdict`. */
export function scoreFindings(findings) {
  const isImpersonation = findings.lookalike?.status === 'fail' && findings.trust?.status === 'fail';
  let floor = isImpersonation ? DANGEROUS_SCORE : 0;
  let points = 0;
  for (const finding of Object.values(findings)) {
    if (!finding) continue;
    points += POINTS_BY_STATUS[finding.status];
    floor = Math.max(floor, finding.floor);
  }

  const riskScore = Math.min(MAX_SCORE, Math.max(points, floor));
  if (riskScore >= DANGEROUS_SCORE) return { points, riskScore, verdict: 'dangerous' };
  return { points, riskScore, verdict: riskScore >= SUSPICIOUS_SCORE ? 'suspicious' : 'safe' };
}
