import express, { Router } from 'express';
import createError from 'http-errors';
import { z } from 'zod';

import { createAppStoreVerifier } from './appStore.js';
import { createGooglePlayVerifier } from './googlePlay.js';
import { createStoreOutageError } from './storeErrors.js';

// Shorter than the app's own timeout, so that the app receives the 503.
const STORE_TIMEOUT_MS = 8000;

const requestSchema = z.object({
  platform: z.enum(['ios', 'android']),
  // Printable ASCII with no leading dot, so that a receipt is never a relative segment of a URL path.
  receipt: z
    .string()
    .trim()
    .regex(/^(?!\.)[!-~]+$/),
});

/** `dependencies` may replace `appStore` and `googlePlay`, the stores' addresses and Apple's pinned root. */
export function createEntitlementRouter({ storeTimeoutMs = STORE_TIMEOUT_MS, ...dependencies }) {
  const verifiers = {
    ios: createAppStoreVerifier(dependencies),
    android: createGooglePlayVerifier(dependencies),
  };

  return Router().post('/entitlement', express.json({ limit: '16kb' }), async (request, response) => {
    const { data: body } = requestSchema.safeParse(request.body);
    if (!body) throw createError(400, { code: 'invalid_request' });

    const time = Date.now();
    const verifyReceipt = verifiers[body.platform];
    try {
      const entitlement = await verifyReceipt(body.receipt, {
        time,
        signal: AbortSignal.timeout(storeTimeoutMs),
      });
      response.json({ ...entitlement, verifiedAt: new Date(time).toISOString() });
    } catch (error) {
      throw createError.isHttpError(error) ? error : createStoreOutageError();
    }
  });
}
