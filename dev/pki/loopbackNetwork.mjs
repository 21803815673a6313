import { once } from 'node:events';
import net from 'node:net';
import tls from 'node:tls';
import { callbackify } from 'node:util';

const LOOPBACK_ADDRESS = '127.0.0.1';

/** Addresses that pass the address guard. `connectSocket` maps each to loopback; none is ever dialled. */
export const SAMPLE_ADDRESSES = {
  healthy: '93.184.215.1',
  silent: '93.184.215.2',
  refusing: '93.184.215.3',
};

/** A stand-in for dns.Resolver that answers with `getAddresses(host)`. */
export function createResolver(getAddresses) {
  async function resolveFamily(host, isOfFamily) {
    const addresses = getAddresses(host).filter(isOfFamily);
    if (addresses.length === 0)
      throw Object.assign(new Error(`No record for ${host}`), { code: 'ENOTFOUND' });
    return addresses;
  }

  return {
    resolve4: (host) => resolveFamily(host, net.isIPv4),
    resolve6: (host) => resolveFamily(host, net.isIPv6),
  };
}

/** A stand-in for net.connect that reaches only the loopback ports in the Map `portsByAddress`. */
export function createConnector(portsByAddress) {
  return function connectSocket({ host }) {
    if (!portsByAddress.has(host)) throw new Error(`No loopback server stands in for address ${host}`);
    return net.connect({ host: LOOPBACK_ADDRESS, port: portsByAddress.get(host) });
  };
}

function createSecureContext(chain) {
  return tls.createSecureContext({
    key: chain[0].privateKey.export({ type: 'pkcs8', format: 'pem' }),
    cert: chain.map(({ pem }) => pem).join('\n'),
  });
}

/**
 * Starts a loopback server for each of SAMPLE_ADDRESSES. The healthy one presents the certificates that
 * `getChain(serverName)` resolves to, leaf first.
 */
export async function startLoopbackNetwork(getChain) {
  const SNICallback = callbackify(async (serverName) => createSecureContext(await getChain(serverName)));
  const servers = {
    healthy: tls.createServer({ SNICallback }, (socket) => socket.on('error', () => {}).resume()),
    silent: net.createServer((socket) => socket.resume()),
    refusing: net.createServer((socket) => socket.resetAndDestroy()),
  };
  const openSockets = new Set();
  const portsByAddress = new Map();

  function trackSocket(socket) {
    openSockets.add(socket);
    // The reader drops a connection as soon as it has the certificate, so resets are expected.
    socket.on('error', () => {}).on('close', () => openSockets.delete(socket));
  }

  for (const [name, server] of Object.entries(servers)) {
    await once(server.on('connection', trackSocket).listen(0, LOOPBACK_ADDRESS), 'listening');
    portsByAddress.set(SAMPLE_ADDRESSES[name], server.address().port);
  }

  async function closeNetwork() {
    openSockets.forEach((socket) => socket.destroy());
    await Promise.all(Object.values(servers).map((server) => once(server.close(), 'close')));
  }

  return { servers, openSockets, portsByAddress, close: closeNetwork };
}
