import { isImitatedBrandDomain } from '../brands/catalog.js';
import { DANGEROUS_SCORE, createFailure, createPass } from '../findings.js';
import { findUrls } from '../payloads/textLinks.js';
import { decodePercentEscapes } from '../percentEncoding.js';

// For names that only start like a site, such as "bank.com-login".
const SITE_MARKER = /\bwww\.|\.(?:com|net|org|gov|edu)\b/i;

export const credentialsCheck = {
  code: 'credentials',
  inspectLink({ username, password, domain }) {
    if (!username && !password) return createPass('none');

    const userinfo = decodePercentEscapes(`${username} ${password}`).replace(/@/g, ' ').replace(/。/g, '.');
    const posesAsSite =
      SITE_MARKER.test(userinfo) ||
      isImitatedBrandDomain(`${username.toLowerCase()}.com`) ||
      findUrls(userinfo).length > 0;
    return posesAsSite
      ? createFailure('posesAsSite', { domain }, DANGEROUS_SCORE)
      : createFailure('userinfo', { domain });
  },
};
