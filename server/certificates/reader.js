import { Resolver } from 'node:dns/promises';
import net from 'node:net';
import { createSecureContext } from 'node:tls';

import { resolvePublicAddresses } from './addresses.js';
import { describeCertificate } from './description.js';
import { raceHandshakes } from './handshake.js';

/** Returns `readCertificate(host, signal)`. `trustedRoots` are PEM strings and default to Node's roots. */
export function createCertificateReader({
  // Unlike dns.lookup, a Resolver holds no thread of the libuv pool while a name server is silent.
  resolver = new Resolver({ timeout: 1000, tries: 2 }),
  connectSocket = net.connect,
  trustedRoots,
} = {}) {
  const secureContext = createSecureContext({ ca: trustedRoots });

  return async function readCertificate(host, signal) {
    const addresses = await resolvePublicAddresses(resolver, host);
    const handshake = await raceHandshakes(addresses, { host, connectSocket, secureContext }, signal);
    return describeCertificate(host, handshake);
  };
}
