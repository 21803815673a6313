// Scheme, then userinfo up to the last "@" of the authority, then the host.
const URL_START = /^\s*(?:https?:[/\\]*)?(?:[^/\\?#]*@)?[^/\\?#:\s]*/i;

/** Locates `domain` at the end of the host in `urlText`. Returns `{ start, end }`, or null when it is spelled otherwise. */
export function findDomainRange(urlText, domain) {
  const [urlStart] = URL_START.exec(urlText);
  const start = urlStart.length - domain.length;
  return urlStart.slice(start).toLowerCase() === domain ? { start, end: urlStart.length } : null;
}
