import assert from 'node:assert/strict';
import { test } from 'node:test';
import { syncChangesSchema } from '@treadline/contract/sync-schema.js';
import { EMPTY_SYNC_DOCUMENT, mergeChanges, toSyncReply } from '@treadline/contract/sync.js';
import * as fc from 'fast-check';
import { createNodePhone } from '../../dev/node/phone.js';
import { offline } from '../helpers/launch-phone.js';

const HOUR_MS = 3_600_000;
const GRANT = { userId: 1, displayName: 'alice', accessToken: 'app', osmToken: 'osm' };
const NUMERIC_SETTINGS = ['distanceM', 'intervalS', 'maxAccuracyM'];

const skewMs = fc.constantFrom(0, 900, -HOUR_MS, HOUR_MS, -9000 * HOUR_MS, 9000 * HOUR_MS);
const steps = (...actions) =>
  fc.array(
    fc.record({
      phone: fc.nat(2),
      action: fc.constantFrom('set', 'add', 'resize', 'remove', 'relaunch', 'sync', ...actions),
      network: fc.constantFrom('up', 'up', 'down', 'replyLost', 'requestDelayed'),
      isDiskFull: fc.nat(9).map((roll) => roll === 9),
      pick: fc.nat(50),
      skewMs,
    }),
    { minLength: 10, maxLength: 50, size: 'max' },
  );

/** Three phones with the real services, around the real merge. Only one acts at a time. */
const createWorld = async (timers, skewsMs) => {
  const world = { nowMs: Date.parse('2026-06-01T12:00:00Z'), delayed: [] };
  let document = EMPTY_SYNC_DOCUMENT;

  world.serve = ({ method, body }) => {
    if (method === 'POST') return GRANT;
    if (body) {
      document = mergeChanges(document, syncChangesSchema.parse(JSON.parse(body)), world.nowMs);
    }
    return toSyncReply(document, 'secret');
  };

  const NETWORKS = {
    up: async (url, init) => ({ status: 200, text: async () => JSON.stringify(world.serve(init)) }),
    down: offline,
    replyLost: (url, init) => offline(world.serve(init)),
    requestDelayed: (url, init) => offline(world.delayed.push(init)),
  };

  /** Runs `work` on a phone's clock, and says whether the sync after it worked. */
  world.use = async (phone, network, work) => {
    world.nowMs += 1000;
    timers.setTime(world.nowMs + phone.skewMs);
    phone.fetch = NETWORKS[network];
    await work?.();
    const [{ status }] = await Promise.allSettled([phone.services.sync.syncNow()]);
    return status === 'fulfilled';
  };

  world.phones = [];
  for (const skew of skewsMs) {
    const authorize = () => ({ type: 'success' });
    const phone = await createNodePhone({ authorize, skewMs: skew });
    await phone.relaunch();
    await world.use(phone, 'up', phone.signIn);
    world.phones.push(phone);
  }
  return world;
};

const valuesOn = (phone) => {
  const { settings, zones } = phone.services.preferences.state.getState();
  return new Map([
    ...NUMERIC_SETTINGS.map((name) => [name, settings[name]]),
    ...zones.map((zone) => [zone.id, zone.radiusM]),
  ]);
};

/** Returns the `[key, value]` that the step saved, if any. Each edit has a value of its own. */
const act = async (world, phone, { action, pick }, index) => {
  const { preferences } = phone.services;
  const { zones } = preferences.state.getState();
  const zone = action === 'add' ? { name: 'Home', lat: 1, lon: 2 } : zones[pick % zones.length];
  if (action === 'set') {
    const name = NUMERIC_SETTINGS[pick % NUMERIC_SETTINGS.length];
    await preferences.changeSettings({ [name]: 6 + index });
    return [name, 6 + index];
  }
  if (zone && (action === 'add' || action === 'resize')) {
    return [(await preferences.saveZone({ ...zone, radiusM: 50 + index })).id, 50 + index];
  }
  if (zone && action === 'remove') {
    await preferences.deleteZone(zone.id);
    return [zone.id, undefined];
  }
  if (action === 'relaunch') await phone.relaunch();
  if (action === 'deliverDelayed') world.delayed.splice(0).reverse().forEach(world.serve);
  return null;
};

/** Plays the steps, checking each, then lets the phones converge. Returns the edits in order. */
const play = async (world, script) => {
  const edits = [];
  const wasDeleted = (id) => edits.some(([key, value]) => key === id && value === undefined);

  for (const [index, step] of script.entries()) {
    const phone = world.phones[step.phone];
    const before = valuesOn(phone);
    if (step.action === 'setClock') phone.skewMs = step.skewMs;
    if (step.isDiskFull) phone.broken.add('writing');
    await world.use(phone, step.network, async () => {
      const edit = await act(world, phone, step, index).catch((error) => {
        assert.equal(error.code, 'settings.saveFailed');
      });
      if (edit) edits.push(edit);
    });
    phone.broken.clear();
    for (const key of before.keys()) assert.ok(valuesOn(phone).has(key) || wasDeleted(key));
  }

  for (const phone of [...world.phones, ...world.phones]) assert.ok(await world.use(phone, 'up'));
  const [first, ...others] = world.phones.map((phone) =>
    phone.services.preferences.state.getState(),
  );
  for (const other of others) assert.deepEqual(other, first);
  for (const [key] of edits) assert.ok(valuesOn(world.phones[0]).has(key) || wasDeleted(key));
  return edits;
};

const forAnyScript = (context, scripts, check) => {
  context.mock.timers.enable({ apis: ['Date'] });
  const property = fc.asyncProperty(
    fc.tuple(skewMs, skewMs, skewMs),
    scripts,
    async (skewsMs, script) => {
      const world = await createWorld(context.mock.timers, skewsMs);
      await check(world, await play(world, script));
    },
  );
  return fc.assert(property, { seed: 20260601, numRuns: 150 });
};

test('with clocks that are steadily wrong, three phones agree on the edits made last', (context) =>
  forAnyScript(context, steps(), (world, edits) => {
    const final = valuesOn(world.phones[0]);
    for (const [key, value] of new Map(edits)) assert.equal(final.get(key), value);
  }));

test('with clocks that jump and requests that arrive late, they converge and lose no zone', (context) =>
  forAnyScript(context, steps('setClock', 'deliverDelayed'), async (world) => {
    // However tangled the times are by now, a further edit beats the value that it replaces.
    const [phone] = world.phones;
    await world.use(phone, 'down', () =>
      phone.services.preferences.changeSettings({ distanceM: 100 }),
    );
    phone.skewMs += 9000 * HOUR_MS;
    assert.ok(await world.use(phone, 'up'));
    assert.equal(valuesOn(phone).get('distanceM'), 100);
  }));
