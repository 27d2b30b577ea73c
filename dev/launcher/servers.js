import { startBackend } from '../../backend/src/start.js';
import { LOGINS } from '../osm/accounts.js';
import { demoTraces } from '../osm/demo-traces.js';
import { startOsm } from '../osm/server.js';
import { backendEnv } from './backend-env.js';
import { SetupProblem } from './setup-problem.js';

/** Long enough to see an upload "processing" in the app. */
const IMPORT_DELAY_MS = 5000;

export const startDevOsm = async (port) => {
  // The app outlives a restart: its tokens must still work, and its ids must not be reused.
  const firstUploadId = Math.floor(Date.now() / 1000);
  const osm = await startOsm({ port, importDelayMs: IMPORT_DELAY_MS, firstUploadId });
  for (const login of LOGINS) osm.issueToken(login);
  demoTraces().forEach(osm.addPublicTrace);
  return osm;
};

export const startDevBackend = (parts) =>
  startBackend({ ...backendEnv(parts), LOG_LEVEL: 'warn', SHUTDOWN_GRACE_MS: '1000' }).catch(
    (error) => {
      throw new SetupProblem(`The backend cannot start. ${error.message}`);
    },
  );
