import { z } from 'zod';

import { requestJson } from './requestJson';

const schema = z.object({
  org: z.string().nullable(),
  country: z.string().nullable(),
  issuer: z.string(),
  validTo: z.string(),
  valid: z.boolean(),
});

export function createCertApi(apiUrl) {
  return {
    fetchCertificate: (host) =>
      requestJson(`${apiUrl}/v1/cert`, { body: { host }, schema, timeoutMs: 6000 }).catch(() => null),
  };
}
