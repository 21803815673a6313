import { AxeBuilder } from '@axe-core/playwright';
import { test as baseTest, expect } from '@playwright/test';

import { startDevBackend } from '../../dev/backend/index.mjs';
import { AppDriver } from '../support/AppDriver.mjs';
import { createTestDatabase } from '../support/testDatabase.mjs';
import { serveWebBuild } from '../support/webBuild.mjs';

// Playwright reads a fixture's dependencies from its first parameter, so that must be an object pattern.
async function provideBackend({ browserName: _browserName }, provide) {
  const database = await createTestDatabase();
  const backend = await startDevBackend({ databaseUrl: database.url });
  await provide({ ...backend, databaseUrl: database.url });
  await backend.close();
  await database.drop();
}

async function provideWebServer({ browserName: _browserName }, provide) {
  const server = await serveWebBuild(process.env.WEB_BUILD_DIRECTORY);
  await provide(server);
  await server.close();
}

/** Provides an AppDriver on a fresh install, and fails the test on a page error or a foreign request. */
async function provideApp({ page, backend, webServer }, provide) {
  const foreignUrls = [];
  const pageErrors = [];
  page.on('pageerror', (error) => pageErrors.push(error.message));
  await page.context().route(
    (url) => url.protocol.startsWith('http') && ![backend.url, webServer.url].includes(url.origin),
    (route) => {
      foreignUrls.push(route.request().url());
      return route.abort();
    },
  );

  const app = new AppDriver(page, { appUrl: webServer.url, backendUrl: backend.url });
  await app.installStandIns();
  await provide(app);

  expect(foreignUrls).toEqual([]);
  expect(pageErrors).toEqual([]);
}

export const test = baseTest.extend({
  backend: [provideBackend, { scope: 'worker' }],
  webServer: [provideWebServer, { scope: 'worker' }],
  app: provideApp,
});

export async function expectNoSeriousAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ iframes: false })
    .exclude('iframe')
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => ({ id, elements: nodes.map((node) => node.html) }));
  expect(seriousViolations).toEqual([]);
}

export { expect };
