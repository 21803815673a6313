import express from 'express';

import { startHttpServer } from '../../dev/listen.mjs';
import { SAMPLE_SITES } from '../../dev/sites/index.mjs';
import { startSiteRelay } from '../../dev/sites/relay.mjs';
import { test as appTest, expect } from './fixtures.mjs';

// Origins whose pages a test sets with `sites.servePage`. The relay maps each to a server on loopback.
const TEST_ORIGINS = [
  'https://example.org',
  'http://example.org',
  'https://www.example.org',
  'https://first.github.io',
  'https://second.github.io',
  'https://printer.internal',
  'https://127.0.0.1',
];

/**
 * Provides the sample and test sites. `requests` holds what they received. `beaconUrl` is a server that the
 * page's frame could reach without the relay, and `beaconRequests` holds what that received.
 */
async function provideSites({ app, page }, provide) {
  const requests = [];
  const beaconRequests = [];
  const handlerByUrl = new Map();
  const testSites = TEST_ORIGINS.map((origin) => [
    origin,
    (request, response, next) => (handlerByUrl.get(origin + request.url) ?? (() => next()))(response),
  ]);
  const relay = await startSiteRelay({ ...SAMPLE_SITES, ...Object.fromEntries(testSites) }, (request) =>
    requests.push(request),
  );
  const relayServer = await startHttpServer(
    express().use((_request, response, next) => {
      response.set('Access-Control-Allow-Origin', '*');
      next();
    }, relay.router),
  );
  const beaconServer = await startHttpServer((request, response) => {
    beaconRequests.push(request.url);
    response.end();
  });
  await page.route(`${app.backendUrl}/dev/sites/relay`, (route) =>
    route.continue({ url: `${relayServer.url}/sites/relay` }),
  );
  await page.route(`${beaconServer.url}/**`, (route) => route.continue());

  const serveResponse = (url, sendResponse) => handlerByUrl.set(url, sendResponse);
  await provide({
    requests,
    beaconRequests,
    beaconUrl: beaconServer.url,
    getRequestedUrls: () => requests.map(({ url }) => url),
    serveResponse,
    servePage: (url, html) => serveResponse(url, (response) => response.send(html)),
    serveRedirect: (url, target) => serveResponse(url, (response) => response.redirect(target)),
  });
  await Promise.all([relayServer.close(), relay.close(), beaconServer.close()]);
}

async function provideSafeBrowser({ app, page, sites: _sites }, provide) {
  async function checkLink(url) {
    await app.openRoute();
    await app.pasteCode(url);
    await expect(app.getVerdictBadge()).toBeVisible();
  }

  const openButton = app.getButton('Open in safe browser');
  await provide({
    checkLink,
    openButton,
    async openLink(url) {
      await checkLink(url);
      await openButton.click();
    },
    addressBar: page.getByTestId('address-bar'),
    host: page.getByTestId('browser-host'),
    chainHosts: page.getByTestId('hop-host'),
    javaScriptSwitch: page.getByRole('switch', { name: 'JavaScript' }),
    frame: page.frameLocator('iframe').frameLocator('iframe'),
    getMessage: (title) => page.getByRole('heading', { name: title }),
  });
}

export const test = appTest.extend({ sites: provideSites, safeBrowser: provideSafeBrowser });
