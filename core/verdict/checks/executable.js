import { createFailure, createPass } from '../findings.js';

export const executableCheck = {
  code: 'executable',
  inspectLink: (link) =>
    /\.(exe|apk)$/i.test(link.pathname) ? createFailure('program') : createPass('none'),
};
