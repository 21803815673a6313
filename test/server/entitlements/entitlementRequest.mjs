import express from 'express';

import { startHttpServer } from '../../../dev/listen.mjs';
import { createEntitlementRouter } from '../../../server/entitlements/router.js';
import { createErrorHandler } from '../../../server/errorHandler.js';
import { createLogger } from '../../../server/logger.js';
import { parseSettings } from '../../../server/settings.js';

export const FREE_REPLY = {
  status: 200,
  body: { isPro: false, plan: null, expiresAt: null, inTrial: false },
};

export function parseStoreSettings(environment) {
  return parseSettings({ DATABASE_URL: 'postgres://localhost/unused', ...environment });
}

/** Posts `body` to the route on a server of its own. A store that is not handed in has no address. */
export async function requestEntitlement(body, { environment, ...dependencies } = {}) {
  const settings = parseStoreSettings(environment);
  const router = createEntitlementRouter({ settings, appStore: {}, googlePlay: {}, ...dependencies });
  const server = await startHttpServer(
    express().use('/v1', router, createErrorHandler(createLogger('silent'))),
  );
  try {
    const response = await fetch(`${server.url}/v1/entitlement`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    return { status: response.status, body: await response.json() };
  } finally {
    await server.close();
  }
}
