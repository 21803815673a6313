import { isPrivateHost } from '../../hosts/index.js';
import { createFailure, createPass } from '../findings.js';

export const ipHostCheck = {
  code: 'ip-host',
  // The URL parser has already turned decimal, octal and hexadecimal forms into dotted addresses.
  inspectLink({ isIp, host }) {
    if (!isIp) return createPass('named');
    return createFailure(isPrivateHost(host) ? 'private' : 'numeric');
  },
};
