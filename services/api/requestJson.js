/** The server replied with a status outside 200-299. */
export class HttpStatusError extends Error {
  constructor(status) {
    super(`Request failed with HTTP status ${status}`);
    this.status = status;
  }
}

/**
 * GETs `url`, or POSTs `body` to it, and returns the reply as parsed by the zod `schema`.
 * Rejects on a network error, after `timeoutMs`, on a non-2xx status and on a malformed reply.
 */
export async function requestJson(url, { body, schema, timeoutMs }) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  const postOptions = body && {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  };

  try {
    const response = await fetch(url, { credentials: 'omit', signal: controller.signal, ...postOptions });
    if (!response.ok) throw new HttpStatusError(response.status);
    return schema.parse(await response.json());
  } finally {
    clearTimeout(timer);
  }
}
