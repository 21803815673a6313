import { SUSPICIOUS_SCORE, createPass, createWarning } from '../findings.js';

export const trustCheck = {
  code: 'trust',
  inspectLink: (link, { certificate, findings }) =>
    certificate?.valid && Object.values(findings).every((finding) => !finding || finding.status === 'pass')
      ? createPass('unknownVerified')
      : createWarning('unknown', {}, SUSPICIOUS_SCORE),
};
