import { createPass, createWarning } from '../findings.js';

export const tldCheck = {
  code: 'tld',
  inspectLink: (link) =>
    /\.(top|xyz|cfd|icu)$/.test(link.host) ? createWarning('abused') : createPass('ordinary'),
};
