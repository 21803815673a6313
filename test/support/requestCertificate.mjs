/** Sends POST /v1/cert for `host` and resolves to `{ status, headers, body }`. */
export async function requestCertificate(serverUrl, host, headers = {}) {
  const response = await fetch(`${serverUrl}/v1/cert`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify({ host }),
  });
  return { status: response.status, headers: response.headers, body: await response.json() };
}
