import { describeSite } from '../address/site.js';
import { createPass, createWarning } from '../findings.js';

// These endings make an address read as the name of a file.
const FILE_NAME_ENDINGS = ['zip', 'mov'];

export const tldCheck = {
  code: 'tld',
  inspectLink(link) {
    if (link.isIp) return null;

    const { abusedSuffix, isKnown, isVetted } = describeSite(link);
    if (!abusedSuffix) return createPass('ordinary');
    const params = { ending: abusedSuffix };
    if (isKnown || isVetted) return createPass('knownSite', params);
    return createWarning(FILE_NAME_ENDINGS.includes(abusedSuffix) ? 'fileName' : 'abused', params);
  },
};
