import express from 'express';
import { rateLimit } from 'express-rate-limit';
import helmet from 'helmet';
import createError from 'http-errors';

import { createCertificateRouter } from './certificates/router.js';
import { createEntitlementRouter } from './entitlements/router.js';
import { createErrorHandler } from './errorHandler.js';
import { createLogger } from './logger.js';
import { createProductRouter } from './products/router.js';

// No reply is a web page: none may load anything or be framed, and headers that govern only pages are left out.
const SECURITY_HEADER_OPTIONS = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
  },
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
};

function createRateLimiter(limit) {
  return rateLimit({
    windowMs: 60_000,
    limit,
    legacyHeaders: false,
    handler(request, response, next) {
      response.set('Retry-After', Math.max(1, Math.ceil((request.rateLimit.resetTime - Date.now()) / 1000)));
      next(createError(429, { code: 'rate_limited' }));
    },
  });
}

/**
 * `dependencies` holds `settings`, `sequelize`, optionally `logger`, and whatever a router accepts in place
 * of its default I/O.
 */
export function createApp(dependencies) {
  const { settings, logger = createLogger(settings.LOG_LEVEL) } = dependencies;
  const app = express();
  app.set('trust proxy', settings.TRUSTED_PROXY_COUNT);
  // No client revalidates a JSON reply, so hashing each one is wasted work.
  app.disable('etag');

  app.use(helmet(SECURITY_HEADER_OPTIONS));
  app.get('/health', (_request, response) => response.json({ status: 'ok' }));
  app.use('/v1', createRateLimiter(settings.RATE_LIMIT_PER_MINUTE));
  app.use('/v1', createCertificateRouter(dependencies));
  app.use('/v1', createEntitlementRouter(dependencies));
  app.use('/v1', createProductRouter(dependencies));
  app.use((_request, _response, next) => next(createError(404, { code: 'route_not_found' })));
  app.use(createErrorHandler(logger));
  return app;
}
