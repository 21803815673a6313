import { once } from 'node:events';
import { createServer } from 'node:http';

/** Serves `requestHandler` over HTTP, by default on an ephemeral loopback port. */
export async function startHttpServer(requestHandler, { port = 0, host = '127.0.0.1' } = {}) {
  const server = createServer(requestHandler).listen(port, host);
  await once(server, 'listening');

  async function closeServer() {
    server.close();
    server.closeAllConnections();
    await once(server, 'close');
  }

  return {
    port: server.address().port,
    url: `http://127.0.0.1:${server.address().port}`,
    close: closeServer,
  };
}
