import { describeSite } from '../address/site.js';
import { createPass, createWarning } from '../findings.js';

const MAX_SUBDOMAIN_COUNT = 3;
const MAX_HOST_LENGTH = 60;
// Signed tickets and receipts make honest addresses of several hundred characters.
const MAX_RESOURCE_LENGTH = 1000;

export const lengthCheck = {
  code: 'length',
  inspectLink(link) {
    const { host, subdomain, resource } = describeSite(link);
    if (subdomain.split('.').length > MAX_SUBDOMAIN_COUNT)
      return createWarning('manyParts', { domain: link.domain });
    if (host.length > MAX_HOST_LENGTH) return createWarning('longName');
    return resource.length > MAX_RESOURCE_LENGTH ? createWarning('longAddress') : createPass('ordinary');
  },
};
