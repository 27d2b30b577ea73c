import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEFAULT_SETTINGS } from '@treadline/contract/settings.js';
import * as fc from 'fast-check';
import { AppError } from '../../src/rules/app-error.js';
import { createSyncWorld } from '../helpers/sync-world.js';

const HOUR_MS = 3_600_000;
const NUMERIC_SETTINGS = ['distanceM', 'intervalS', 'maxAccuracyM'];
const NEW_ZONE = { name: 'Home', lat: 1, lon: 2, radiusM: 2000, hasPublishingCircle: true };

/** Each edit has a value of its own, made from the number of its step. */
const ZONE_EDITS = {
  rename: (index) => ({ name: `Zone ${index}` }),
  move: (index) => ({ lat: 10 + index, lon: 20 + index }),
  resize: (index) => ({ radiusM: 50 + index }),
  switchCircle: (index, zone) => ({ hasPublishingCircle: !zone.hasPublishingCircle }),
};
const ACTIONS = ['set', 'add', 'remove', 'relaunch', 'sync', 'setUnknown', 'rename', 'resize'];

const skewMs = fc.constantFrom(0, 900, -HOUR_MS, HOUR_MS, -9000 * HOUR_MS, 9000 * HOUR_MS);
const steps = (...actions) =>
  fc.array(
    fc.record({
      phone: fc.nat(2),
      action: fc.constantFrom(...ACTIONS, ...Object.keys(ZONE_EDITS), ...actions),
      network: fc.constantFrom('up', 'down', 'replyLost', 'requestDelayed', 'refusingOneSetting'),
      isDiskFull: fc.nat(9).map((roll) => roll === 9),
      pick: fc.nat(50),
      skewMs,
    }),
    { minLength: 10, maxLength: 50, size: 'max' },
  );

const shownOn = (phone) => phone.services.preferences.state.getState();

/** Returns the `{ key, values }` that the step saved, if any. A deleted zone has no values. */
const act = async (world, phone, { action, pick }, index) => {
  const { preferences, sync } = phone.services;
  const { zones } = shownOn(phone);
  const zone = zones[pick % zones.length];
  if (action === 'set') {
    const values = { [NUMERIC_SETTINGS[pick % NUMERIC_SETTINGS.length]]: 6 + index };
    await preferences.changeSettings(values);
    return { key: 'settings', values };
  }
  if (action === 'add') return { key: (await preferences.saveZone(NEW_ZONE)).id, values: NEW_ZONE };
  if (zone && ZONE_EDITS[action]) {
    const values = ZONE_EDITS[action](index, zone);
    await preferences.saveZone({ ...zone, ...values });
    return { key: zone.id, values };
  }
  if (zone && action === 'remove') {
    await preferences.deleteZone(zone.id);
    return { key: zone.id, values: null };
  }
  if (action === 'erase') await sync.deleteServerData();
  if (action === 'resend') await sync.resendLocalOnly();
  if (action === 'relaunch') await phone.relaunch();
  if (action === 'deliverDelayed') world.delayed.splice(0).reverse().forEach(world.server.serve);
  return null;
};

/** The first try may only find out that the session has ended. */
const catchUp = async (world, phone) => {
  await world.use(phone, 'up');
  assert.ok(await world.use(phone, 'up'));
};

/** A newer phone syncs what these do not know, and one of them hears of it. */
const setUnknown = async (world, phone, index) => {
  const values = { mapStyle: `style ${index}`, chimes: [{ everyKm: index }] };
  await catchUp(world, phone);
  world.server.takeFromNewerPhone(values);
  await catchUp(world, phone);
  return { key: 'settings', values };
};

const converge = async (world) => {
  for (const phone of [...world.phones, ...world.phones]) {
    await catchUp(world, phone);
    const { sync } = phone.services;
    if (sync.state.getState().hasLocalOnly) await sync.resendLocalOnly();
  }
  for (const phone of world.phones) {
    await catchUp(world, phone);
    const { hasLocalOnly, pendingCount } = phone.services.sync.state.getState();
    assert.deepEqual([hasLocalOnly, pendingCount, phone.errorReports], [false, 0, []]);
    assert.deepEqual(shownOn(phone), shownOn(world.phones[0]));
  }
};

/** Plays the steps, checking each, then lets the phones converge. Returns the edits in order. */
const play = async (world, script) => {
  const edits = [];
  const resentSince = new Set();
  const assertKeepsZones = (phone, ids) => {
    for (const id of ids) {
      const wasDeleted = edits.some(({ key, values }) => key === id && !values);
      assert.ok(wasDeleted || shownOn(phone).zones.some((zone) => zone.id === id));
    }
  };
  const assertNothingWentUnasked = () => {
    const since = world.server.storedSince();
    for (const { id } of resentSince.has(since) ? [] : world.server.read().zones) {
      assert.ok(edits.some((edit) => edit.key === id && edit.storedSince === since));
    }
  };

  for (const [index, step] of script.entries()) {
    const phone = world.phones[step.phone];
    if (step.action === 'setClock') phone.skewMs = step.skewMs;
    if (step.action === 'setUnknown') edits.push(await setUnknown(world, phone, index));
    let zoneIds;
    await world.use(phone, step.network, async () => {
      const { storedSince } = phone.services.auth.state.getState().account;
      zoneIds = shownOn(phone).zones.map(({ id }) => id);
      if (step.isDiskFull) phone.broken.add('writing');
      if (step.action === 'resend') resentSince.add(storedSince);
      const edit = await act(world, phone, step, index).catch((error) => {
        if (!(error instanceof AppError)) throw error;
      });
      if (edit) edits.push({ ...edit, storedSince });
    });
    phone.broken.clear();
    if (phone.services.preferences) assertKeepsZones(phone, zoneIds);
    assertNothingWentUnasked();
  }

  await converge(world);
  const zoneEdits = edits.filter(({ key }) => key !== 'settings');
  assertKeepsZones(
    world.phones[0],
    zoneEdits.map(({ key }) => key),
  );
  return edits;
};

const forAnyScript = (context, scripts, check) => {
  context.mock.timers.enable({ apis: ['Date'] });
  const property = fc.asyncProperty(
    fc.tuple(skewMs, skewMs, skewMs),
    scripts,
    async (skewsMs, script) => {
      const world = await createSyncWorld(context.mock.timers, skewsMs);
      await play(world, script)
        .then((edits) => check(world, edits))
        .finally(world.close);
    },
  );
  return fc.assert(property, { seed: 20260601, numRuns: 80 });
};

const assertLastEditsWon = ({ phones, server }, edits) => {
  // A zone that an edit brings back after its deletion owes nothing to the edits before that.
  const expected = new Map();
  for (const { key, values } of edits)
    expected.set(key, values && { ...expected.get(key), ...values });

  const { settings, zones } = shownOn(phones[0]);
  for (const [key, values] of expected) {
    const final = key === 'settings' ? server.read().settings : zones.find(({ id }) => id === key);
    assert.deepEqual(final, values ? { ...final, ...values } : undefined);
  }
  const { chimes: _unknown, ...known } = server.read().settings;
  assert.deepEqual(settings, { ...known, mapStyle: DEFAULT_SETTINGS.mapStyle });
};

test('with clocks that are steadily wrong, the last edit of each field wins', (context) =>
  forAnyScript(context, steps(), assertLastEditsWon));

test('it also wins across deletions of the server’s data, after which nothing goes unasked', (context) =>
  forAnyScript(context, steps('erase', 'resend'), assertLastEditsWon));

test('with clocks that jump and requests that arrive late, they converge and lose no zone', (context) =>
  forAnyScript(context, steps('setClock', 'deliverDelayed', 'erase', 'resend'), async (world) => {
    // However tangled the times are by now, a further edit beats the value that it replaces.
    const [phone] = world.phones;
    await world.use(phone, 'down', () =>
      phone.services.preferences.changeSettings({ distanceM: 100 }),
    );
    phone.skewMs += 9000 * HOUR_MS;
    assert.ok(await world.use(phone, 'up'));
    assert.equal(shownOn(phone).settings.distanceM, 100);
  }));

test('a clock that was set forward since sign-in dates nothing ahead at an erasure', async (context) => {
  context.mock.timers.enable({ apis: ['Date'] });
  const world = await createSyncWorld(context.mock.timers, [0]);
  const edits = await play(world, [
    { phone: 0, action: 'setClock', network: 'up', skewMs: HOUR_MS },
    { phone: 0, action: 'set', network: 'down', pick: 1 },
    { phone: 0, action: 'erase', network: 'refusingOneSetting' },
  ]);
  assertLastEditsWon(world, edits);
});
