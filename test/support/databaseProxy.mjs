import { once } from 'node:events';
import net from 'node:net';

function getConnectOptions(databaseUrl) {
  const { hostname, port, searchParams } = new URL(databaseUrl);
  const socketDirectory = searchParams.get('host');
  return socketDirectory ? { path: `${socketDirectory}/.s.PGSQL.${port}` } : { host: hostname, port };
}

/**
 * Starts a loopback TCP proxy to the test database at `databaseUrl`. `setMode` takes 'up', 'down' (every
 * connection is dropped) or 'silent' (connections stay open and nothing is forwarded).
 */
export async function startDatabaseProxy(databaseUrl) {
  const openSockets = new Set();
  let mode = 'up';

  function forwardData(source, destination) {
    openSockets.add(source);
    source.on('data', (chunk) => mode === 'up' && destination.write(chunk));
    source.on('error', () => {});
    source.on('close', () => {
      openSockets.delete(source);
      destination.destroy();
    });
  }

  const server = net.createServer((clientSocket) => {
    if (mode === 'down') {
      clientSocket.resetAndDestroy();
      return;
    }
    const databaseSocket = net.connect(getConnectOptions(databaseUrl));
    forwardData(clientSocket, databaseSocket);
    forwardData(databaseSocket, clientSocket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function setMode(newMode) {
    mode = newMode;
    if (mode === 'down') openSockets.forEach((socket) => socket.destroy());
  }

  async function closeProxy() {
    setMode('down');
    await once(server.close(), 'close');
  }

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${server.address().port}`;
  proxyUrl.search = '';
  return { url: proxyUrl.href, setMode, close: closeProxy };
}
