import { LRUCache } from 'lru-cache';

const MAX_ENTRY_COUNT = 10_000;
const VALID_TTL_MS = 60 * 60 * 1000;
// Short, so that a repaired site is soon seen as repaired.
const INVALID_TTL_MS = 60 * 1000;

/** An entry ends no later than the certificate's next start or expiry, where its validity changes. */
function getTtlMs({ valid, validFrom, validTo }) {
  const boundaryDelaysMs = [validFrom, validTo]
    .map((time) => Date.parse(time) - Date.now())
    .filter((delayMs) => delayMs > 0);
  if (valid && boundaryDelaysMs.length === 0) return 0;
  return Math.min(valid ? VALID_TTL_MS : INVALID_TTL_MS, ...boundaryDelaysMs);
}

/**
 * Returns `getCertificate(host)`, which caches `loadCertificate(host)` in memory. Simultaneous calls for one
 * host share one load. Failures are not cached.
 */
export function createCertificateCache(loadCertificate) {
  // Certificate dates are wall-clock times, and the default monotonic clock stops while a machine is suspended.
  const certificates = new LRUCache({ max: MAX_ENTRY_COUNT, perf: Date, ttlResolution: 0 });
  const pendingLoads = new Map();

  async function loadIntoCache(host) {
    const certificate = await loadCertificate(host);
    const ttl = getTtlMs(certificate);
    // lru-cache reads a ttl of 0 as "never expires".
    if (ttl > 0) certificates.set(host, certificate, { ttl });
    return certificate;
  }

  function startLoad(host) {
    const load = loadIntoCache(host).finally(() => pendingLoads.delete(host));
    pendingLoads.set(host, load);
    return load;
  }

  return async function getCertificate(host) {
    return certificates.get(host) ?? pendingLoads.get(host) ?? startLoad(host);
  };
}
