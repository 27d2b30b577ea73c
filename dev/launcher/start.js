// `npm run dev`, and with --servers-only `npm run dev:servers`.
import { parseArgs } from 'node:util';
import { prepareExpoStart } from '../expo-command.js';
import { LOGINS } from '../osm/accounts.js';
import { startMetro } from './metro.js';
import { claimPort, readPort } from './ports.js';
import { prepareDevDatabase } from './postgres.js';
import { startDevBackend, startDevOsm } from './servers.js';
import { SetupProblem } from './setup-problem.js';
import { whenAskedToStop } from './stop-request.js';

const { values } = parseArgs({ options: { 'servers-only': { type: 'boolean' } } });
const hasApp = !values['servers-only'];
const running = [];

const track = (part) => {
  running.push(part);
  return part;
};

const announce = (headline, { backend, osm }) =>
  console.log(`
  ${headline}

  Backend        ${backend.url}
  Stand-in OSM   ${osm.url}  (uploads and fault switches)

  Sign in as ${LOGINS.join(' or ')}. Ctrl-C stops everything.
`);

const serveApp = async (port, { backend, osm }) => {
  console.log('Building the app. The first time can take a minute or two.');
  const command = await prepareExpoStart({ port, backendUrl: backend.url, osmUrl: osm.url });
  const metro = track(startMetro(command, port));
  await metro.whenReady();
  announce(`Treadline is ready. Open ${metro.url}`, { backend, osm });
  const [exitCode] = await metro.exited;
  // Ctrl-C reaches Metro too, and it may be the first to go.
  if (exitCode !== 0) throw new SetupProblem('Metro has stopped. Run "npm run dev" again.');
};

const serve = async (stopRequest) => {
  const appPort = hasApp ? await claimPort('app') : readPort('app');
  const [backendPort, osmPort] = [await claimPort('backend'), await claimPort('osm')];
  const databaseUrl = await prepareDevDatabase();
  const osm = track(await startDevOsm(osmPort));
  const backend = track(await startDevBackend({ port: backendPort, appPort, databaseUrl, osm }));
  if (hasApp) return serveApp(appPort, { backend, osm });
  announce('The servers are ready.', { backend, osm });
  return stopRequest;
};

try {
  const stopRequest = whenAskedToStop();
  await Promise.race([stopRequest, serve(stopRequest)]);
} catch (error) {
  console.error(error instanceof SetupProblem ? error.message : error);
  process.exitCode = 1;
}
await Promise.allSettled(running.map((part) => part.close()));
// A stop in mid-start leaves work pending, which would otherwise keep the process alive.
process.exit();
