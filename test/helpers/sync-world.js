import { syncChangesSchema } from '@treadline/contract/sync-schema.js';
import { EMPTY_SYNC_DOCUMENT, mergeChanges, toSyncReply } from '@treadline/contract/sync.js';
import { createNodePhone } from '../../dev/node/phone.js';
import { offline } from './launch-phone.js';

const answer = (status, body) => ({ status, text: async () => JSON.stringify(body) });

/** The real merge, as a backend that is newer than the phones: it takes any setting. */
const createServer = (world) => {
  const now = () => new Date(world.nowMs).toISOString();
  let document = EMPTY_SYNC_DOCUMENT;
  let storedSince = now();

  const merge = ({ settings, settingTimes, ...rest }) => {
    const changes = { ...syncChangesSchema.parse(rest), settings, settingTimes };
    document = mergeChanges(document, changes, world.nowMs);
  };
  const read = () => toSyncReply(document, 'secret');

  // A token is the `storedSince` of its sign-in, so an erasure ends every session.
  const serve = ({ method, headers, body }) => {
    if (method === 'POST') {
      const tokens = { accessToken: storedSince, osmToken: 'osm' };
      return answer(200, {
        userId: 1,
        displayName: 'a',
        ...tokens,
        storedSince,
        serverTime: now(),
      });
    }
    if (headers.Authorization !== `Bearer ${storedSince}`) return answer(401, { wasErased: true });
    if (method === 'DELETE') [document, storedSince] = [EMPTY_SYNC_DOCUMENT, now()];
    if (body) merge(JSON.parse(body));
    return answer(200, read());
  };

  return {
    serve,
    read,
    storedSince: () => storedSince,
    takeFromNewerPhone: (settings) => merge({ settings, updatedAt: now() }),
  };
};

/** Phones with the real services, each on its own clock. Only one acts at a time. */
export const createSyncWorld = async (timers, skewsMs) => {
  const world = { nowMs: Date.parse('2026-06-01T12:00:00Z'), delayed: [], phones: [] };
  world.server = createServer(world);
  const { serve } = world.server;

  const NETWORKS = {
    up: (url, init) => serve(init),
    down: offline,
    replyLost: (url, init) => offline(serve(init)),
    requestDelayed: (url, init) => offline(world.delayed.push(init)),
    refusingOneSetting: (url, init) =>
      init.body?.includes('intervalS') ? answer(400, { field: 'settings.intervalS' }) : serve(init),
  };

  /** Signs in if need be, runs `work`, and says whether the sync after it worked. */
  world.use = async (phone, network, work) => {
    const sync = async () => (await Promise.allSettled([phone.services.sync?.syncNow()]))[0];
    world.nowMs += 1000;
    timers.setTime(world.nowMs + phone.skewMs);
    phone.fetch = (url, init) => NETWORKS[init.method === 'POST' ? 'up' : network](url, init);
    if (!phone.services.auth.state.getState().account) {
      await phone.services.auth.signIn();
      await phone.runtime.start();
      await sync();
    }
    await work?.();
    return (await sync()).status === 'fulfilled';
  };

  world.close = async () => {
    for (const phone of world.phones) await phone.kill().then(phone.database.closeAsync);
  };

  for (const skewMs of skewsMs) {
    const phone = await createNodePhone({ authorize: () => ({ type: 'success' }), skewMs });
    await phone.relaunch();
    await world.use(phone, 'up');
    world.phones.push(phone);
  }
  return world;
};
