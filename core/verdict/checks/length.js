import { createPass, createWarning } from '../findings.js';

export const lengthCheck = {
  code: 'length',
  inspectLink: (link) => (link.host.length > 60 ? createWarning('long') : createPass('ordinary')),
};
