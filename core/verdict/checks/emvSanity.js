import { SUSPICIOUS_SCORE, createFailure, createPass, createWarning } from '../findings.js';

export const emvSanityCheck = {
  code: 'emv-sanity',
  inspectPayload({ payment }, { payee }) {
    if (!payment) return null;
    if (payment.defect) return createFailure(payment.defect);
    if (payee?.changedFrom) return createWarning('changedPayee', {}, SUSPICIOUS_SCORE);
    return createPass(payment.amount ? 'complete' : 'openAmount');
  },
};
