import { startBackend } from '../../backend/src/start.js';
import { backendEnv } from '../../dev/launcher/backend-env.js';
import { demoTraces } from '../../dev/osm/demo-traces.js';
import { startOsm } from '../../dev/osm/server.js';
import { authorizeAt } from './authorize.js';
import { createTestDatabase } from './test-database.js';

export { createTestDatabase };

const TEST_SETTINGS = {
  LOG_LEVEL: 'error',
  SHUTDOWN_GRACE_MS: '0',
  SIGN_INS_PER_MINUTE: '100000',
  REQUESTS_PER_MINUTE: '100000',
};

/**
 * The real backend on a throwaway database, and a stand-in OSM, both on free ports. `env` overrides
 * the backend's settings; any other option goes to `startOsm`.
 */
export const startServers = async ({ env: overrides = {}, ...osmOptions } = {}) => {
  const database = await createTestDatabase();
  const osm = await startOsm({ clientSecret: overrides.OSM_CLIENT_SECRET, ...osmOptions });
  demoTraces().forEach(osm.addPublicTrace);
  const env = {
    ...backendEnv({ port: 0, databaseUrl: database.url, osm }),
    ...TEST_SETTINGS,
    ...overrides,
  };
  const backend = await startBackend(env).catch(async (error) => {
    await Promise.all([osm.close(), database.drop()]);
    throw error;
  });

  const authorize = (login = 'alice') =>
    authorizeAt(osm.url, login, env.OAUTH_REDIRECT_URIS.split(',')[0]);

  const signIn = async (login) => {
    const { code, codeVerifier, redirectUri } = await authorize(login);
    const reply = await fetch(`${backend.url}/auth/callback`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ code, codeVerifier, redirectUri }),
    });
    if (!reply.ok) throw new Error(`Sign-in gave ${reply.status}: ${await reply.text()}`);
    return reply.json();
  };

  // OSM goes first, so that the backend does not wait for a request that a fault is holding.
  const close = async () => {
    await osm.close();
    await backend.close();
    await database.drop();
  };

  return {
    backendUrl: backend.url,
    osmUrl: osm.url,
    databaseUrl: database.url,
    osm,
    env,
    authorize,
    signIn,
    close,
  };
};
