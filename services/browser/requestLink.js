import { getRequestUrl } from '@wary/core/browser';

// Many sites refuse, or show a harmless decoy to, clients that do not look like a phone's browser.
const USER_AGENT =
  'Mozilla/5.0 (Linux; Android 10; K) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Mobile Safari/537.36';

/** The request ran past its timeout, or its caller aborted it. */
export class RequestAbortedError extends Error {
  constructor() {
    super('The request was aborted');
  }
}

/**
 * Sends one GET without cookies, does not follow redirects, and resolves to `readResponse(response)`.
 * `timeoutMs` covers the body too. Whatever `readResponse` leaves unread is never downloaded.
 */
export async function requestLink(link, { fetchHop, accept, signal, timeoutMs }, readResponse) {
  if (signal.aborted) throw new RequestAbortedError();
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal.addEventListener('abort', abortRequest);

  // expo/fetch ignores an abort after a native error, which would leave a body read pending forever.
  const abortPromise = new Promise((_resolve, reject) => {
    controller.signal.addEventListener('abort', () => reject(new RequestAbortedError()));
  });
  const responsePromise = fetchHop(getRequestUrl(link), {
    redirect: 'manual',
    credentials: 'omit',
    headers: { Accept: accept, 'Cache-Control': 'no-store', 'User-Agent': USER_AGENT },
    signal: controller.signal,
  });

  try {
    return await Promise.race([abortPromise, responsePromise.then(readResponse)]);
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abortRequest);
    abortRequest();
  }
}

/** Resolves to the body's bytes, or to null as soon as they exceed `maxBytes`. */
export async function readBody(response, maxBytes) {
  const reader = response.body.getReader();
  const chunks = [];
  let byteCount = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    chunks.push({ offset: byteCount, value: chunk.value });
    byteCount += chunk.value.length;
    if (byteCount > maxBytes) return null;
  }

  const bytes = new Uint8Array(byteCount);
  for (const { offset, value } of chunks) bytes.set(value, offset);
  return bytes;
}
