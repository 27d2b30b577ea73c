import { once } from 'node:events';
import { connect } from 'node:net';
import { SetupProblem } from './setup-problem.js';

const PORTS = {
  app: { setting: 'APP_PORT', usual: 8081, user: 'the app' },
  backend: { setting: 'BACKEND_PORT', usual: 4600, user: 'the backend' },
  osm: { setting: 'OSM_PORT', usual: 4601, user: 'the stand-in OSM' },
};

/** Asks by connecting: macOS lets a second server bind 127.0.0.1 under one on all interfaces. */
export const isListening = async (port) => {
  const socket = connect(port, '127.0.0.1');
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
};

/** The port of `app`, `backend` or `osm`. */
export const readPort = (name, env = process.env) => {
  const { setting, usual } = PORTS[name];
  const port = Number(env[setting] || usual);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new SetupProblem(`Set ${setting} to a port from 1 to 65535, or leave it unset.`);
  }
  return port;
};

/** The same, once the port is known to be free. */
export const claimPort = async (name) => {
  const { setting, user } = PORTS[name];
  const port = readPort(name);
  if (await isListening(port)) {
    throw new SetupProblem(
      `Port ${port}, which ${user} needs, is taken. Stop what uses it (see "lsof -i :${port}"), or set ${setting} to another.`,
    );
  }
  return port;
};
