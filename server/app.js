import express from 'express';
import helmet from 'helmet';

import { createCertificateRouter } from './certificates/router.js';
import { createEntitlementRouter } from './entitlements/router.js';
import { createProductRouter } from './products/router.js';

/** `dependencies` holds `settings`, `sequelize` and whatever a router accepts in place of its default I/O. */
export function createApp(dependencies) {
  const app = express();
  app.use(helmet());
  app.get('/health', (_request, response) => response.json({ status: 'ok' }));
  app.use('/v1', createCertificateRouter(dependencies));
  app.use('/v1', createEntitlementRouter(dependencies));
  app.use('/v1', createProductRouter(dependencies));
  app.use((error, _request, response, _next) => {
    response.status(error.status ?? 500).json({ error: error.status ? error.code : 'internal_error' });
  });
  return app;
}
