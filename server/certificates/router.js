import express, { Router } from 'express';
import createError from 'http-errors';

import { createCertificateCache } from './cache.js';
import { parseHostName } from './hostName.js';
import { createLookupLimiter } from './limiter.js';
import { createCertificateReader } from './reader.js';

// Holds a 253-character name even when every character is written as a JSON escape.
const BODY_LIMIT = '4kb';

export function createCertificateRouter({ settings, readCertificate = createCertificateReader() }) {
  const runLookup = createLookupLimiter(settings.MAX_CERTIFICATE_LOOKUPS);
  const getCertificate = createCertificateCache((host) =>
    runLookup((signal) => readCertificate(host, signal)),
  );

  return Router().post('/cert', express.json({ limit: BODY_LIMIT }), async (request, response) => {
    const host = parseHostName(request.body?.host);
    if (!host) throw createError(400, { code: 'invalid_host' });
    response.json(await getCertificate(host));
  });
}
