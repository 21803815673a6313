import { DANGEROUS_SCORE, SUSPICIOUS_SCORE, createFailure, createPass, createWarning } from '../findings.js';
import { findScript } from '../scriptPatterns.js';

export const injectionCheck = {
  code: 'injection',
  inspectPayload({ text, linkableText }) {
    if (!text) return null;

    // A format's own escapes (folded lines, quoted-printable, backslashes) are undone only in `linkableText`.
    const results = [...new Set([text, linkableText])].filter(Boolean).map(findScript);
    const match = results.find(({ rule }) => rule);
    if (match) return createFailure(match.isEncoded ? 'encoded' : match.rule.reason, {}, DANGEROUS_SCORE);
    if (results.some(({ isTruncated }) => isTruncated)) return createWarning('tooDeep', {}, SUSPICIOUS_SCORE);
    return createPass('none');
  },
};
