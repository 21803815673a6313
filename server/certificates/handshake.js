import createError from 'http-errors';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import tls from 'node:tls';

const HTTPS_PORT = 443;
const NEXT_ADDRESS_DELAY_MS = 500;

async function performHandshake(address, { host, connectSocket, secureContext }, signal) {
  const socket = tls.connect({
    socket: connectSocket({ host: address, port: HTTPS_PORT }),
    servername: host,
    secureContext,
    // Verification still runs and sets `authorized`; an invalid certificate must be read to be explained.
    rejectUnauthorized: false,
  });
  // An alert can follow the handshake, such as a demand for a client certificate. It must not go unhandled.
  socket.on('error', () => {});

  try {
    await once(socket, 'secureConnect', { signal });
    const { authorized, authorizationError } = socket;
    return { authorized, authorizationError, peerCertificate: socket.getPeerCertificate() };
  } finally {
    socket.destroy();
  }
}

/**
 * Resolves to the first handshake that completes. The next address is tried when the previous one fails or
 * after NEXT_ADDRESS_DELAY_MS, and earlier attempts stay open, as in RFC 8305.
 */
export async function raceHandshakes(addresses, options, signal) {
  const controller = new AbortController();
  const abortAttempts = () => controller.abort();
  signal.addEventListener('abort', abortAttempts);
  const attempts = [];

  try {
    for (const address of addresses) {
      signal.throwIfAborted();
      const attempt = performHandshake(address, options, controller.signal);
      attempts.push(attempt);
      const outcomes = [Promise.any(attempts), attempt, sleep(NEXT_ADDRESS_DELAY_MS, null, { ref: false })];
      const handshake = await Promise.race(outcomes).catch(() => null);
      if (handshake) return handshake;
    }
    return await Promise.any(attempts);
  } catch {
    throw createError(502, { code: 'handshake_failed' });
  } finally {
    abortAttempts();
  }
}
