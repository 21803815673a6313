import createError from 'http-errors';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import tls from 'node:tls';

const HTTPS_PORT = 443;
const CONNECT_DELAY_MS = 500;
const HANDSHAKE_DELAY_MS = 1500;

async function performHandshake(tcpSocket, { host, secureContext }, signal) {
  let tlsSocket;
  try {
    // TLS state costs far more memory and CPU than a TCP socket, so a dead address gets none.
    await once(tcpSocket, 'connect', { signal });
    // Verification still runs and sets `authorized`; an invalid certificate must be read to be explained.
    tlsSocket = tls.connect({
      socket: tcpSocket,
      servername: host,
      secureContext,
      rejectUnauthorized: false,
    });
    // An alert can follow the handshake, such as a demand for a client certificate. It must not go unhandled.
    tlsSocket.on('error', () => {});

    await once(tlsSocket, 'secureConnect', { signal });
    const { authorized, authorizationError } = tlsSocket;
    return { authorized, authorizationError, peerCertificate: tlsSocket.getPeerCertificate() };
  } finally {
    (tlsSocket ?? tcpSocket).destroy();
  }
}

/** Resolves when the next address is due. An address that accepted the connection gets longer. */
async function waitForNextAttempt(tcpSocket) {
  await sleep(CONNECT_DELAY_MS, null, { ref: false });
  if (tcpSocket.readyState === 'open') await sleep(HANDSHAKE_DELAY_MS, null, { ref: false });
}

/**
 * Resolves to the first handshake that completes. The next address is tried when the previous one fails or
 * stalls, and earlier attempts stay open, as in RFC 8305.
 */
export async function raceHandshakes(addresses, { connectSocket, ...tlsOptions }, signal) {
  const controller = new AbortController();
  const abortAttempts = () => controller.abort();
  signal.addEventListener('abort', abortAttempts);
  const attempts = [];

  try {
    for (const address of addresses) {
      signal.throwIfAborted();
      const tcpSocket = connectSocket({ host: address, port: HTTPS_PORT });
      const attempt = performHandshake(tcpSocket, tlsOptions, controller.signal);
      attempts.push(attempt);
      const outcomes = [Promise.any(attempts), attempt, waitForNextAttempt(tcpSocket)];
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
