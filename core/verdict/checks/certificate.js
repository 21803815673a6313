import { SUSPICIOUS_SCORE, createFailure, createPass, createWarning } from '../findings.js';

const REASON_BY_FAULT = new Map([
  ['expired', 'expired'],
  ['not-yet-valid', 'notYetValid'],
  ['wrong-name', 'wrongName'],
  ['self-signed', 'selfSigned'],
  ['untrusted', 'untrusted'],
]);

export const certificateCheck = {
  code: 'certificate',
  inspectLink(_link, { certificate, skipReason }) {
    if (!certificate) return createWarning(skipReason ?? 'notVerified', {}, SUSPICIOUS_SCORE);
    if (!certificate.valid) return createFailure(REASON_BY_FAULT.get(certificate.reason) ?? 'invalid');
    return certificate.org
      ? createPass('valid', { organization: certificate.org })
      : createPass('validUnnamed');
  },
};
