import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import express from 'express';
import { CLIENT } from './accounts.js';
import { createFaults } from './faults.js';
import { createGrants } from './grants.js';
import { logoutRoutes } from './login-cookie.js';
import { createMapData } from './map-data.js';
import { sendRefusal } from './refusal.js';
import { createApiRoutes } from './routes/api.routes.js';
import { createControlRoutes } from './routes/control.routes.js';
import { createOauthRoutes } from './routes/oauth.routes.js';
import { createSiteRoutes } from './routes/site.routes.js';
import { createTraceStore } from './trace-store.js';
import { createTraffic } from './traffic.js';

const HOST = '127.0.0.1';
const PRIVACY_PAGE = new URL('../../doc/privacy.md', import.meta.url);
const API_PATH = '/api/0.6';

const createHandle = ({ faults, grants, mapData, traces, traffic }) => ({
  uploads: traces.uploads,
  finishImports: traces.finishImports,
  deleteTrace: traces.deleteTrace,
  addPublicTrace: traces.addPublicTrace,
  addWay: mapData.addWay,
  issueToken: (login, scopes = CLIENT.scopes) => grants.issueToken(login, scopes).value,
  revokeTokens: grants.revokeTokens,
  requests: traffic.requests,
  count: traffic.count,
  peakConcurrency: traffic.peakConcurrency,
  fault: (endpoint, kind, options) => faults.add({ endpoint, kind, ...options }),
  listFaults: faults.list,
  clearFaults: faults.clear,
  /** Forgets faults, uploads and traffic. Tokens and other mappers' traces stay. */
  reset: () => {
    faults.clear();
    traffic.clear();
    traces.uploads.length = 0;
  },
});

/**
 * Starts a stand-in for OpenStreetMap on loopback, holding everything in memory. Without an
 * `importDelayMs`, uploads stay pending until `finishImports()`.
 */
export const startOsm = async ({
  port = 0,
  importDelayMs,
  firstUploadId = 5001,
  clientSecret,
} = {}) => {
  const faults = createFaults();
  const grants = createGrants();
  const mapData = createMapData();
  const traces = createTraceStore({ importDelayMs, firstUploadId });
  const traffic = createTraffic();
  const osm = createHandle({ faults, grants, mapData, traces, traffic });
  const endpoint = (name) => [traffic.record(name), faults.inject(name)];

  const app = express()
    .disable('etag')
    .use('/oauth2', createOauthRoutes({ endpoint, grants, clientSecret }))
    .use(API_PATH, createApiRoutes({ endpoint, grants, mapData, traces }))
    .use('/control', createControlRoutes(osm))
    .use(logoutRoutes)
    // Stands for the policy that whoever publishes a build must provide.
    .get('/privacy', async (request, response) =>
      response.type('text').send(await readFile(PRIVACY_PAGE)),
    )
    .use(createSiteRoutes({ osm, traces }))
    .use(({ status = 500, message }, request, response, _next) =>
      sendRefusal(response, { status, message }),
    );

  const server = createServer(app).listen(port, HOST);
  await once(server, 'listening');
  const url = `http://${HOST}:${server.address().port}`;

  const close = async () => {
    const closed = new Promise((resolve) => server.close(resolve));
    server.closeAllConnections();
    await closed;
  };

  return { ...osm, url, apiUrl: url + API_PATH, close };
};
