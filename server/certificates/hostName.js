import { isPublicHostName, removeTrailingDot } from '@wary/core/hosts';
import { domainToASCII } from 'node:url';

// domainToASCII would drop a path, strip tabs or decode escapes instead of failing.
const URL_SYNTAX = /[\s/\\?#%]/;

/** Returns `text` as a lower-case ASCII host name, or null unless it is a public host name and nothing more. */
export function parseHostName(text) {
  if (typeof text !== 'string' || URL_SYNTAX.test(text.trim())) return null;
  const host = domainToASCII(text.trim());
  return isPublicHostName(host) ? removeTrailingDot(host) : null;
}
