import { request as sendRequest } from 'node:http';
import { pipeline } from 'node:stream';
import express from 'express';

import { startHttpServer } from '../listen.mjs';

/**
 * Starts one loopback server for each origin in `handlerByOrigin`. Every response sets a cookie, and
 * every request is passed to `onRequest({ url, cookie })`. The returned `router` relays the app's requests
 * to these servers and to nothing else.
 */
export async function startSiteRelay(handlerByOrigin, onRequest) {
  const serverByOrigin = new Map();
  for (const [origin, handler] of Object.entries(handlerByOrigin)) {
    const site = express().use((request, response, next) => {
      onRequest?.({ url: origin + request.url, cookie: request.get('cookie') ?? null });
      response.cookie('visitor', 'returning');
      next();
    }, handler);
    serverByOrigin.set(origin, await startHttpServer(site));
  }

  function relayRequest(request, response) {
    const url = URL.parse(request.body.url);
    const server = serverByOrigin.get(url?.origin);
    if (!server) {
      response.sendStatus(502);
      return;
    }

    const options = { path: url.pathname + url.search, headers: { ...request.body.headers, host: url.host } };
    const siteRequest = sendRequest(server.url, options, (siteResponse) => {
      response.set({
        'X-Site-Response': JSON.stringify({ status: siteResponse.statusCode, headers: siteResponse.headers }),
        'Access-Control-Expose-Headers': 'X-Site-Response',
      });
      response.flushHeaders();
      // On an error, pipeline destroys the response, which the app sees as a failed request.
      pipeline(siteResponse, response, () => {});
    });
    siteRequest.on('error', () => response.destroy()).end();
    response.on('close', () => siteRequest.destroy());
  }

  return {
    router: express.Router().post('/sites/relay', express.json(), relayRequest),
    close: () => Promise.all([...serverByOrigin.values()].map((server) => server.close())),
  };
}
