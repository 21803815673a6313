import cors from 'cors';
import express from 'express';

import { createApp } from '../../server/app.js';
import { connectDatabase, runMigrations } from '../../server/database.js';
import { parseSettings } from '../../server/settings.js';
import { startHttpServer } from '../listen.mjs';
import { startSamplePhotos } from './aiImage.mjs';
import { startSampleSites } from './browser.mjs';
import { startSampleCertificates } from './certificates.mjs';
import { startSampleProducts } from './food.mjs';
import { startSampleStore } from './pro.mjs';
import { startSampleCodes } from './sampleCodes.mjs';

// Each resolves to `{ environment, dependencies, router, seedDatabase, close }`; every member is optional.
const FIXTURE_STARTERS = [
  startSampleCertificates,
  startSampleCodes,
  startSamplePhotos,
  startSampleProducts,
  startSampleSites,
  startSampleStore,
];

/**
 * Starts the production server with sample data handed in, and dev-only routes under /dev.
 * Hosts other than the samples are resolved only when `allowsInternet` is true.
 */
export async function startDevBackend({ databaseUrl, port, host, allowsInternet = false }) {
  const fixtures = await Promise.all(
    FIXTURE_STARTERS.map((startFixture) => startFixture({ allowsInternet })),
  );
  const mergeMembers = (name) => Object.assign({}, ...fixtures.map((fixture) => fixture[name]));

  const settings = parseSettings({ DATABASE_URL: databaseUrl, ...mergeMembers('environment') });
  const sequelize = connectDatabase(databaseUrl);
  await runMigrations(sequelize);

  const app = express().use(cors());
  for (const { router, seedDatabase } of fixtures) {
    await seedDatabase?.(sequelize);
    if (router) app.use('/dev', router);
  }
  app.use(createApp({ settings, sequelize, ...mergeMembers('dependencies') }));
  const server = await startHttpServer(app, { port, host });

  async function closeBackend() {
    await server.close();
    await Promise.all([sequelize.close(), ...fixtures.map((fixture) => fixture.close?.())]);
  }

  return { url: server.url, sequelize, close: closeBackend };
}
