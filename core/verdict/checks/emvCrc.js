import { DANGEROUS_SCORE, createFailure, createPass } from '../findings.js';
import { hasBadChecksum } from '../payloads/payments/payment.js';

export const emvCrcCheck = {
  code: 'emv-crc',
  inspectPayload(content) {
    const { checksum } = content;
    if (!checksum) return null;
    return hasBadChecksum(content) ? createFailure(checksum, {}, DANGEROUS_SCORE) : createPass(checksum);
  },
};
