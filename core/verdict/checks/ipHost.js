import { createFailure, createPass } from '../findings.js';

export const ipHostCheck = {
  code: 'ip-host',
  inspectLink: (link) => (link.isIp ? createFailure('numeric') : createPass('named')),
};
