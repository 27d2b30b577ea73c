import { after, before, beforeEach } from 'node:test';
import { walk } from './journey.js';
import { startServers } from './servers.js';
import { createTestApp, storeTrace } from './test-app.js';

/** 1,800 m due north. */
export const WALK = walk(0, 300);

/** Gives a test file the real backend and a stand-in OSM, with no uploads or zones at each start. */
export const setUpUploadRig = (serverOptions) => {
  const rig = {
    /** A signed-in phone that holds one described trace. */
    phoneWithTrace: async (fields, condition) => {
      const app = await createTestApp({ servers: rig.servers, ...condition });
      const addTrace = (more) => storeTrace(app.services, WALK, { description: 'Lane', ...more });
      const trace = await addTrace(fields);
      return Object.assign(app, {
        trace,
        addTrace,
        upload: () => app.services.uploader.upload(trace.id),
        stored: () => app.services.traces.get(trace.id),
      });
    },
  };

  before(async () => {
    rig.servers = await startServers(serverOptions);
    rig.osm = rig.servers.osm;
  });
  beforeEach(async () => {
    const { accessToken } = await rig.servers.signIn('alice');
    const headers = { Authorization: `Bearer ${accessToken}` };
    await fetch(`${rig.servers.backendUrl}/account`, { method: 'DELETE', headers });
    rig.osm.reset();
  });
  after(() => rig.servers.close());
  return rig;
};

/** Puts `handle(send)` between a phone and one path of the backend. Returns its removal. */
export const intercept = (phone, path, handle) => {
  phone.fetch = (url, init) => {
    const send = () => fetch(url, init);
    return url.endsWith(path) ? handle(send) : send();
  };
  return () => {
    phone.fetch = fetch;
  };
};

/** Resolves when a trace's upload reaches a step. */
export const reachesStep = ({ services, trace }, step) =>
  new Promise((resolve) => {
    services.uploader.state.subscribe(({ progress }) => {
      if (progress[trace.id]?.step === step) resolve();
    });
  });
