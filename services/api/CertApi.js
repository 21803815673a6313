import { z } from 'zod';

import { requestJson } from './requestJson';

const TIMEOUT_MS = 6000;
const INVALID_REASONS = ['expired', 'not-yet-valid', 'wrong-name', 'self-signed', 'untrusted'];

// Anyone can write any organization into an invalid certificate, so such a claim is neither shown nor stored.
function normalizeCertificate(certificate) {
  if (certificate.valid) return { ...certificate, reason: null };
  return { ...certificate, org: null, country: null };
}

const certificateSchema = z
  .object({
    org: z.string().nullable(),
    country: z.string().nullable(),
    issuer: z.string(),
    validFrom: z.iso.datetime({ offset: true }).nullable().default(null),
    validTo: z.iso.datetime({ offset: true }),
    valid: z.boolean(),
    // A reason from a newer server must still fail the certificate, not turn it into "not verified".
    reason: z.enum(INVALID_REASONS).catch('untrusted'),
  })
  .transform(normalizeCertificate);

export function createCertApi(apiUrl) {
  /** Resolves to the certificate of `host`, or to null, "not verified", after any failure. */
  function fetchCertificate(host) {
    const options = { body: { host }, schema: certificateSchema, timeoutMs: TIMEOUT_MS };
    return requestJson(`${apiUrl}/v1/cert`, options).catch(() => null);
  }

  return { fetchCertificate };
}
