import { SandboxFrame } from './SandboxFrame';

/**
 * Stands in for expo/fetch, through the dev backend, because a browser's fetch hides redirects.
 * Like expo/fetch, it keeps and sends cookies unless it is told `credentials: 'omit'`.
 */
function createRelayFetch(backendUrl) {
  const cookieByHost = new Map();

  return async function fetchHop(url, { credentials, headers, signal }) {
    const { host } = new URL(url);
    const usesCookies = credentials !== 'omit';
    const cookie = usesCookies ? cookieByHost.get(host) : undefined;
    const relayResponse = await fetch(`${backendUrl}/dev/sites/relay`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ url, headers: { ...headers, cookie } }),
      signal,
    });
    if (!relayResponse.ok) throw new TypeError(`${url} is not served by a sample site`);

    const head = JSON.parse(relayResponse.headers.get('X-Site-Response'));
    if (usesCookies) cookieByHost.set(host, head.headers['set-cookie']?.[0].split(';')[0]);
    return { status: head.status, headers: new Headers(head.headers), body: relayResponse.body };
  };
}

export function createBrowserStandIns({ backendUrl }) {
  return { fetchHop: createRelayFetch(backendUrl), PageView: SandboxFrame };
}
