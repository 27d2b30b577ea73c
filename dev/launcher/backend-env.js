import { createHash } from 'node:crypto';
import { CLIENT } from '../osm/accounts.js';

/** The same on every run, so that sessions and encrypted zones outlive a restart. Not secret. */
const devKey = (purpose) => createHash('sha256').update(`treadline dev ${purpose}`).digest('hex');

/** The settings of a backend on loopback that talks to a stand-in OSM. */
export const backendEnv = ({ port, appPort = 8081, databaseUrl, osm }) => ({
  HOST: '127.0.0.1',
  PORT: String(port),
  DATABASE_URL: databaseUrl,
  JWT_SECRET: devKey('sessions'),
  DATA_KEY: devKey('data'),
  OSM_URL: osm.url,
  OSM_API_URL: osm.apiUrl,
  OSM_CLIENT_ID: CLIENT.id,
  OAUTH_REDIRECT_URIS: `http://127.0.0.1:${appPort}/auth,treadline://auth`,
  CORS_ORIGINS: `http://127.0.0.1:${appPort}`,
});
