import { createFailure, createPass } from '../findings.js';

export const credentialsCheck = {
  code: 'credentials',
  inspectLink: (link) => (link.username ? createFailure('userinfo') : createPass('none')),
};
