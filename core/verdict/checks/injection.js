import { DANGEROUS_SCORE, createFailure, createPass } from '../findings.js';

export const injectionCheck = {
  code: 'injection',
  inspectPayload: ({ text }) =>
    /<script/i.test(text) ? createFailure('script', {}, DANGEROUS_SCORE) : createPass('none'),
};
