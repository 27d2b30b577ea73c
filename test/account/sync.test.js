import assert from 'node:assert/strict';
import { after, afterEach, before, describe, mock, test } from 'node:test';
import { holdNextReply, launchPhone, offline } from '../helpers/launch-phone.js';
import { startServers } from '../helpers/servers.js';

const HOME = { name: 'Home', lat: 51.5007, lon: -0.1246, radiusM: 200 };

let servers;
const alice = () => launchPhone(servers, 'alice');
const shown = (device) => device.services.preferences.state.getState();
const zoneNames = (device) => shown(device).zones.map(({ name }) => name);
const ownerOf = (device) => device.services.auth.state.getState().ownerId;

const launchWithNoScreen = async (device) => {
  await device.launch();
  await device.services.auth.start();
  return device.services;
};

before(async () => {
  servers = await startServers();
});
afterEach(async () => (await alice()).services.sync.deleteServerData());
after(() => servers.close());

describe('between devices', () => {
  test('a change is sent at once, and arrives at launch or on coming back to the app', async () => {
    const [first, second, third] = [await alice(), await alice(), await alice()];
    const held = holdNextReply(first);
    await first.services.preferences.changeSettings({ mapStyle: 'openTopo' });
    (await held)();

    await second.relaunch();
    third.setForeground(true);
    const arrival = (device) =>
      new Promise((resolve) => device.services.preferences.state.subscribe(resolve));
    for (const state of await Promise.all([second, third].map(arrival))) {
      assert.equal(state.settings.mapStyle, 'openTopo');
      assert.equal(state.publishingSecret, shown(first).publishingSecret);
    }
  });

  test("offline edits survive a restart, and do not undo another device's", async () => {
    const [first, second] = [await alice(), await alice()];
    first.fetch = offline;
    await first.services.preferences.changeSettings({ units: 'imperial' });
    await first.services.preferences.saveZone(HOME);
    await second.services.preferences.changeSettings({ mapStyle: 'transport' });
    await second.services.preferences.saveZone({ ...HOME, name: 'Work' });
    await second.services.sync.syncNow();

    await first.relaunch();
    await assert.rejects(first.services.sync.syncNow());
    const { error, pendingCount, lastSyncedAt } = first.services.sync.state.getState();
    assert.deepEqual([error.code, pendingCount, lastSyncedAt > 0], ['network.offline', 2, true]);

    first.fetch = fetch;
    await first.services.sync.syncNow();
    await second.services.sync.syncNow();
    assert.deepEqual(shown(first), shown(second));
    const { units, mapStyle } = shown(first).settings;
    assert.deepEqual([units, mapStyle], ['imperial', 'transport']);
    assert.deepEqual(zoneNames(first).sort(), ['Home', 'Work']);
    assert.equal(first.services.sync.state.getState().error, null);
  });

  test('a reply that was under way neither undoes an edit nor satisfies a later call', async () => {
    const [first, second] = [await alice(), await alice()];
    const held = holdNextReply(first);
    await first.services.preferences.changeSettings({ distanceM: 10 });
    const release = await held;
    first.fetch = mock.fn(fetch);
    await first.services.preferences.changeSettings({ distanceM: 20 });
    await second.services.preferences.saveZone(HOME);
    await second.services.sync.syncNow();

    const calls = [first.services.sync.syncNow(), first.services.sync.syncNow()];
    release();
    await Promise.all(calls);
    assert.deepEqual([shown(first).settings.distanceM, zoneNames(first)], [20, ['Home']]);
    assert.equal(first.fetch.mock.callCount(), 1);
  });

  test('a sync that brings nothing new leaves the same objects', async () => {
    const device = await alice();
    await device.services.preferences.saveZone(HOME);
    await device.services.sync.syncNow();
    const { settings, zones } = shown(device);
    await device.services.sync.syncNow();
    assert.ok(shown(device).settings === settings && shown(device).zones === zones);
  });
});

describe('on one phone', () => {
  test("another account neither sees nor syncs the first one's zones", async () => {
    const device = await alice();
    const held = holdNextReply(device);
    await device.services.preferences.saveZone(HOME);
    const release = await held;
    await device.services.preferences.changeSettings({ units: 'imperial' });
    const queued = assert.rejects(device.services.sync.syncNow());
    await device.services.auth.signOut();
    assert.equal(device.services.preferences, undefined);

    await device.signIn('bob');
    release();
    await queued;
    await device.services.sync.syncNow();
    assert.deepEqual([zoneNames(device), shown(device).settings.units], [[], 'metric']);

    await device.signIn('alice');
    assert.deepEqual([zoneNames(device), shown(device).settings.units], [['Home'], 'imperial']);
  });

  test('a late reply from an earlier session is not taken for the server’s state', async () => {
    const device = await alice();
    const held = holdNextReply(device);
    const stale = assert.rejects(device.services.sync.syncNow(), { code: 'network.cancelled' });
    const release = await held;
    await device.services.auth.signOut();
    await device.signIn('alice');
    await device.services.preferences.saveZone(HOME);
    await device.services.sync.syncNow();
    release();
    await stale;
    const { hasLocalOnly, error } = device.services.sync.state.getState();
    assert.deepEqual([hasLocalOnly, error], [false, null]);
  });

  test('the background task gets the zones without starting anything', async () => {
    const device = await alice();
    device.fetch = offline;
    const zone = await device.services.preferences.saveZone(HOME);
    const { preferences } = await launchWithNoScreen(device);
    assert.deepEqual((await preferences.load()).zones, [zone]);
  });

  test('a bad value or a failed save is reported, and changes nothing', async () => {
    const device = await alice();
    const before = shown(device);
    const { changeSettings, saveZone } = device.services.preferences;
    await assert.rejects(changeSettings({ intervalS: 61 }), { details: { field: 'intervalS' } });
    await assert.rejects(saveZone({ ...HOME, radiusM: 49 }), { details: { field: 'radiusM' } });
    device.broken.add('writing');
    await assert.rejects(saveZone(HOME), { code: 'settings.saveFailed' });
    device.broken.clear();
    await device.services.sync.syncNow();
    assert.deepEqual(shown(device), before);
  });

  const DAMAGE = {
    'cut off': (text) => text.slice(0, -20),
    'from a newer app': (text) => text.replace('"version":1', '"version":2'),
    'without a radius': (text) => text.replace('"radiusM"', '"radius"'),
  };
  for (const [name, damage] of Object.entries(DAMAGE)) {
    test(`stored zones ${name} are reported and kept, until the user restores them`, async () => {
      const device = await alice();
      await device.services.preferences.saveZone(HOME);
      await device.services.sync.syncNow();
      const key = `treadline.preferences.${ownerOf(device)}`;
      const damaged = damage(device.values.get(key));
      device.values.set(key, damaged);

      await device.relaunch();
      const unreadable = { code: 'zones.unreadable' };
      assert.deepEqual(
        [shown(device).isLoaded, shown(device).error.code],
        [false, unreadable.code],
      );
      await assert.rejects(device.services.preferences.load(), unreadable);
      await assert.rejects(device.services.preferences.saveZone(HOME), unreadable);
      await assert.rejects(device.services.sync.syncNow(), unreadable);
      assert.equal(device.values.get(key), damaged);

      await device.services.sync.restoreFromServer();
      assert.deepEqual(zoneNames(device), ['Home']);
      assert.equal(device.values.get(`${key}.unreadable`), damaged);
    });
  }

  test('a read that failed once is tried again', async () => {
    const device = await alice();
    await device.services.preferences.saveZone(HOME);
    await device.services.sync.syncNow();
    const { preferences } = await launchWithNoScreen(device);
    device.broken.add('reading');
    await assert.rejects(preferences.load(), { code: 'zones.unreadable' });
    device.broken.clear();
    assert.equal((await preferences.load()).zones.length, 1);
  });
});
