import { createFailure } from '../findings.js';

export const emvCrcCheck = {
  code: 'emv-crc',
  inspectPayload: ({ text }) => (text.startsWith('00020') ? createFailure('unread') : null),
};
