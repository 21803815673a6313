import { SUSPICIOUS_SCORE, createPass, createWarning } from '../findings.js';

export const shortenerCheck = {
  code: 'shortener',
  inspectLink: (link) =>
    ['bit.ly', 't.co'].includes(link.host)
      ? createWarning('shortener', {}, SUSPICIOUS_SCORE)
      : createPass('direct'),
};
