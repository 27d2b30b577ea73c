import { after, before, beforeEach } from 'node:test';
import { createFormat } from '../../src/rules/format.js';
import { describeUploadError } from '../../src/rules/upload-error.js';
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

/** Why a trace's upload failed, as the screens would word it now. */
export const reasonShown = ({ phone, services: { language } }, trace) => {
  const format = createFormat({ units: 'metric', ...language.state.getState() });
  return describeUploadError(trace, { t: language.i18n.t, format, nowMs: phone.nowMs });
};

/** Lets an upload reach the backend, and loses its reply. Returns its removal. */
export const loseReplies = (phone) =>
  intercept(phone, '/traces', async (send) => {
    await send();
    throw new TypeError('fetch failed');
  });

/** Puts `handle(send)` between a phone and one path, but for look-ups. Returns its removal. */
export const intercept = (phone, path, handle) => {
  phone.fetch = (url, init) => {
    const send = () => fetch(url, init);
    const isLookUp = path === '/traces' && init.method === 'GET';
    return url.endsWith(path) && !isLookUp ? handle(send) : send();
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
