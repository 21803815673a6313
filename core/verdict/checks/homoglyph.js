import { createPass, createWarning } from '../findings.js';

export const homoglyphCheck = {
  code: 'homoglyph',
  inspectLink: (link) => (link.host.includes('xn--') ? createWarning('international') : createPass('ascii')),
};
