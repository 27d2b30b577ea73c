import { once } from 'node:events';
import { createServer } from 'node:http';
import { isIPv6 } from 'node:net';
import { createApp } from './app.js';
import { migrate } from './config/database.js';
import { readConfig } from './config/environment.js';
import { CLIENT_SILENCE_MS, MAX_REQUEST_MS } from './config/limits.js';
import { createServices } from './services/create-services.js';

/** Outlasts a load balancer's usual 60 s, so that it never reuses a connection as it closes. */
const KEEP_ALIVE_MS = 65_000;
const IDLE_SWEEP_MS = 50;

/** Lets the work under way finish, and cuts off whatever outlasts the grace period. */
const shutDown = async (server, { config, database, housekeeping, osmTransport, queues }) => {
  const sweep = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_MS);
  const deadline = setTimeout(() => {
    queues.close();
    osmTransport.close();
    server.closeAllConnections();
  }, config.SHUTDOWN_GRACE_MS);

  await new Promise((resolve) => server.close(resolve));
  // An upload goes on after its client has left.
  await Promise.all([queues.whenIdle(), housekeeping.stop()]);
  clearInterval(sweep);
  clearTimeout(deadline);
  await database.close();
};

/**
 * Checks the settings, migrates the database and listens.
 * @param env Settings by name, as in `process.env`.
 * @returns {Promise<{ url: string, close: () => Promise<void> }>}
 */
export const startBackend = async (env) => {
  const config = readConfig(env);
  await migrate(config);

  const services = createServices(config);
  const timeouts = { requestTimeout: MAX_REQUEST_MS, keepAliveTimeout: KEEP_ALIVE_MS };
  const server = createServer(timeouts, createApp(services)).setTimeout(CLIENT_SILENCE_MS);
  try {
    await services.syncModel.checkDataKey();
    await once(server.listen(config.PORT, config.HOST), 'listening');
  } catch (error) {
    await services.database.close();
    throw error;
  }

  services.housekeeping.start();

  const host = isIPv6(config.HOST) ? `[${config.HOST}]` : config.HOST;
  const url = `http://${host}:${server.address().port}`;
  services.log.info(`Listening on ${url}`);

  let closing;
  return { url, close: () => (closing ??= shutDown(server, services)) };
};
