import { jest } from '@jest/globals';
import { once } from 'node:events';
import net from 'node:net';

import { startHttpServer } from '../../../dev/listen.mjs';
import { SAMPLE_ADDRESSES, createConnector, createResolver } from '../../../dev/pki/loopbackNetwork.mjs';
import { startSampleHosts } from '../../../dev/pki/sampleHosts.mjs';
import { createCertificateReader } from '../../../server/certificates/reader.js';

const HOST = 'www.paypal.com';
const PLAIN_HTTP_ADDRESS = '93.184.215.80';
const { healthy, refusing, silent } = SAMPLE_ADDRESSES;

let network;
let httpServer;
let connectSocket;

beforeEach(async () => {
  network = await startSampleHosts();
  httpServer = await startHttpServer((_request, response) => response.end());
  network.portsByAddress.set(PLAIN_HTTP_ADDRESS, httpServer.port);
  connectSocket = jest.fn(createConnector(network.portsByAddress));
});

afterEach(() => Promise.all([network.close(), httpServer.close()]));

function readCertificate(getAddresses, signal = new AbortController().signal) {
  const resolver = createResolver(getAddresses);
  return createCertificateReader({ resolver, connectSocket, trustedRoots: network.trustedRoots })(
    HOST,
    signal,
  );
}

function waitForSocketsToClose() {
  const sockets = connectSocket.mock.results.map(({ value }) => value);
  return Promise.all(sockets.map((socket) => socket.destroyed || once(socket, 'close')));
}

test('the connection goes to the vetted address on port 443, whatever DNS would answer next', async () => {
  // One call for the A query and one for the AAAA query.
  const getAddresses = jest.fn(() => ['10.0.0.1']);
  getAddresses.mockReturnValueOnce([healthy]).mockReturnValueOnce([healthy]);

  await readCertificate(getAddresses);

  expect(connectSocket.mock.calls).toEqual([[{ host: healthy, port: 443 }]]);
  expect(getAddresses).toHaveBeenCalledTimes(2);
});

test('the site receives the host name as SNI and no application data', async () => {
  const onData = jest.fn();
  network.servers.healthy.on('secureConnection', (socket) => socket.on('data', onData));
  const connectionClosed = new Promise((resolve) => {
    network.servers.healthy.on('connection', (socket) => socket.on('close', resolve));
  });

  const certificate = await readCertificate(() => [healthy]);
  await connectionClosed;

  // The sample server chooses its certificate by SNI.
  expect(certificate.org).toBe('PayPal, Inc.');
  expect(onData).not.toHaveBeenCalled();
});

test.each([
  ['resets the connection', refusing],
  ['never answers', silent],
  ['does not speak TLS', PLAIN_HTTP_ADDRESS],
])('the next address is tried when the first %s', async (_description, deadAddress) => {
  await expect(readCertificate(() => [deadAddress, healthy])).resolves.toMatchObject({ valid: true });
});

test('the next address is tried when the first never accepts the connection', async () => {
  // A lookup that never calls back keeps the socket connecting, as dropped packets would.
  connectSocket.mockReturnValueOnce(
    net.connect({ host: 'localhost', port: httpServer.port, lookup: () => {} }),
  );

  await expect(readCertificate(() => [silent, healthy])).resolves.toMatchObject({ valid: true });
});

test('a site that demands a client certificate is still read', async () => {
  network.servers.healthy.requestCert = true;

  await expect(readCertificate(() => [healthy])).resolves.toMatchObject({ valid: true });
});

test('the lookup fails when every address fails', async () => {
  const lookup = readCertificate(() => [refusing, PLAIN_HTTP_ADDRESS]);

  await expect(lookup).rejects.toMatchObject({ status: 502, code: 'handshake_failed' });
});

test('every socket is closed once one handshake completes', async () => {
  await readCertificate(() => [silent, healthy]);

  await expect(waitForSocketsToClose()).resolves.toHaveLength(2);
});

test('an abort closes the open socket', async () => {
  const controller = new AbortController();
  const lookup = readCertificate(() => [silent], controller.signal);
  await once(network.servers.silent, 'connection');

  controller.abort();

  await expect(lookup).rejects.toMatchObject({ code: 'handshake_failed' });
  await expect(waitForSocketsToClose()).resolves.toHaveLength(1);
});

test('no connection is opened when DNS answers after an abort', async () => {
  const lookup = readCertificate(() => [healthy], AbortSignal.abort());

  await expect(lookup).rejects.toMatchObject({ code: 'handshake_failed' });
  expect(connectSocket).not.toHaveBeenCalled();
});
