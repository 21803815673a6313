import { createFailure } from '../findings.js';

export const emvSanityCheck = {
  code: 'emv-sanity',
  inspectPayload: ({ text }) => (text.startsWith('00020') ? createFailure('unread') : null),
};
