import { createFailure, createPass } from '../findings.js';

export const lookalikeCheck = {
  code: 'lookalike',
  inspectLink: (link) => (/[a-z]{4}[01](\.|-)/.test(link.host) ? createFailure('digit') : createPass('none')),
};
