import { jest } from '@jest/globals';

import { SAMPLE_ADDRESSES, createResolver } from '../../../dev/pki/loopbackNetwork.mjs';
import { resolvePublicAddresses } from '../../../server/certificates/addresses.js';
import { createCertificateReader } from '../../../server/certificates/reader.js';

const HOST = 'example.com';
const PUBLIC_IPV4_ADDRESS = SAMPLE_ADDRESSES.healthy;
const PUBLIC_IPV6_ADDRESS = '2606:2800::1';

const rejectQuery = () => Promise.reject(Object.assign(new Error('Query failed'), { code: 'ESERVFAIL' }));

test.each([
  [['127.0.0.1']],
  [['10.1.2.3']],
  [['169.254.1.1']],
  [['100.64.0.1']],
  [['0.0.0.0']],
  [['::1']],
  [['fd00::1']],
  [['::ffff:10.1.2.3']],
  [['64:ff9b::a01:203']],
  [[PUBLIC_IPV4_ADDRESS, '192.168.1.1']],
  [[PUBLIC_IPV4_ADDRESS, 'fe80::1']],
  [[...Array(8).fill(PUBLIC_IPV4_ADDRESS), '10.1.2.3']],
])('no connection is opened for the answers %j', async (addresses) => {
  const connectSocket = jest.fn(() => {
    throw new Error('Unexpected connection');
  });
  const readCertificate = createCertificateReader({
    resolver: createResolver(() => addresses),
    connectSocket,
  });

  const lookup = readCertificate(HOST, new AbortController().signal);

  await expect(lookup).rejects.toMatchObject({ status: 404, code: 'host_not_found' });
  expect(connectSocket).not.toHaveBeenCalled();
});

test('four addresses at most are returned, with one of each family first', async () => {
  const ipv4Addresses = [1, 2, 3, 4, 5].map((octet) => `93.184.215.${octet}`);
  const resolver = createResolver(() => [...ipv4Addresses, PUBLIC_IPV6_ADDRESS]);

  const addresses = await resolvePublicAddresses(resolver, HOST);

  expect(addresses).toEqual([ipv4Addresses[0], PUBLIC_IPV6_ADDRESS, ipv4Addresses[1], ipv4Addresses[2]]);
});

test('a failed query for one family does not discard the other', async () => {
  const resolver = { resolve4: async () => [PUBLIC_IPV4_ADDRESS], resolve6: rejectQuery };

  await expect(resolvePublicAddresses(resolver, HOST)).resolves.toEqual([PUBLIC_IPV4_ADDRESS]);
});

test('an unanswered query for one family does not block the other', async () => {
  const resolver = { resolve4: async () => [PUBLIC_IPV4_ADDRESS], resolve6: () => new Promise(() => {}) };

  await expect(resolvePublicAddresses(resolver, HOST)).resolves.toEqual([PUBLIC_IPV4_ADDRESS]);
});

test('a DNS failure is not reported as a missing host', async () => {
  const resolver = { resolve4: rejectQuery, resolve6: rejectQuery };

  await expect(resolvePublicAddresses(resolver, HOST)).rejects.toMatchObject({ code: 'dns_failed' });
});
