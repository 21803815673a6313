import { parseLink } from '@wary/core/verdict';

/** The server address that Metro inlined at build time, without a trailing slash; null unless it is https. */
export function getApiUrl() {
  const link = parseLink(process.env.EXPO_PUBLIC_API_URL ?? '');
  return link?.protocol === 'https:' ? link.href.replace(/\/$/, '') : null;
}
