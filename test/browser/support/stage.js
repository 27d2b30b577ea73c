import { once } from 'node:events';
import express from 'express';
import { PATHS } from '../../../dev/browser/paths.js';
import { startServers } from '../../helpers/servers.js';

/**
 * Serves an export of the app, with a backend, a database and a stand-in OSM of its own. With
 * `hasBlankMaps`, the town's tiles are empty.
 * @returns what `startServers` returns, and `appUrl`.
 */
export const startStage = async (exportFolder, { env, hasBlankMaps, ...osmOptions } = {}) => {
  const site = express();
  const listener = site.listen(0, '127.0.0.1').unref();
  await once(listener, 'listening');
  const appUrl = `http://127.0.0.1:${listener.address().port}`;

  const servers = await startServers({
    ...osmOptions,
    env: { CORS_ORIGINS: appUrl, OAUTH_REDIRECT_URIS: appUrl + PATHS.authRedirect, ...env },
  });
  const { backendUrl, osmUrl } = servers;
  site.get(PATHS.servers, (request, response) => response.json({ backendUrl, osmUrl }));
  site.get([PATHS.phone, PATHS.authRedirect], (request, response) =>
    response.sendFile('index.html', { root: exportFolder }),
  );
  if (hasBlankMaps) site.use(PATHS.town, (request, response) => response.end());
  site.use(express.static(exportFolder));

  const close = async () => {
    listener.close().closeAllConnections();
    await servers.close();
  };

  return { ...servers, appUrl, close };
};
