import { createPass, createWarning } from '../findings.js';

export const schemeCheck = {
  code: 'scheme',
  inspectLink: (link, { certificate }) =>
    link.protocol === 'https:' || certificate?.valid ? createPass('https') : createWarning('http'),
};
