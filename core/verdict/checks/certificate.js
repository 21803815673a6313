import { SUSPICIOUS_SCORE, createFailure, createPass, createWarning } from '../findings.js';

export const certificateCheck = {
  code: 'certificate',
  inspectLink(link, { certificate }) {
    if (!certificate) return createWarning('notVerified', {}, SUSPICIOUS_SCORE);
    return certificate.valid ? createPass('valid') : createFailure('untrusted');
  },
};
