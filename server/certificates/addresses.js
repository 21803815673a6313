import { isPublicIpAddress } from '@wary/core/hosts';
import createError from 'http-errors';
import { NODATA, NOTFOUND } from 'node:dns';
import { setTimeout as sleep } from 'node:timers/promises';

const MAX_ADDRESS_COUNT = 4;
const SECOND_FAMILY_TIMEOUT_MS = 500;
const NO_RECORD_CODES = new Set([NODATA, NOTFOUND]);

// Some name servers never answer AAAA queries, so the wait for the second family is limited.
function queryBothFamilies(resolver, host) {
  const queries = [resolver.resolve4(host), resolver.resolve6(host)];
  const emptyAnswer = Promise.any(queries).then(() => sleep(SECOND_FAMILY_TIMEOUT_MS, [], { ref: false }));
  return Promise.allSettled(queries.map((query) => Promise.race([query, emptyAnswer])));
}

/** Resolves `host` once, and returns the addresses to try in order. Rejects unless every answer is public. */
export async function resolvePublicAddresses(resolver, host) {
  const queries = await queryBothFamilies(resolver, host);
  const [ipv4Addresses, ipv6Addresses] = queries.map((query) => query.value ?? []);
  // One address of each family comes first, because this server may have a route for only one family.
  const addresses = [
    ...ipv4Addresses.slice(0, 1),
    ...ipv6Addresses.slice(0, 1),
    ...ipv4Addresses.slice(1),
    ...ipv6Addresses.slice(1),
  ];

  const hasFailedQuery = queries.some(({ reason }) => reason && !NO_RECORD_CODES.has(reason.code));
  if (addresses.length === 0 && hasFailedQuery) throw createError(502, { code: 'dns_failed' });
  // Both cases get one reply, so that clients cannot enumerate the names of this server's private network.
  if (addresses.length === 0 || !addresses.every(isPublicIpAddress)) {
    throw createError(404, { code: 'host_not_found' });
  }
  return addresses.slice(0, MAX_ADDRESS_COUNT);
}
