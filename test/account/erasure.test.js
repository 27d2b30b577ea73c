import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { launchPhone, offline } from '../helpers/launch-phone.js';
import { intercept, setUpUploadRig } from '../helpers/upload-rig.js';

const HOME = { name: 'Home', lat: 51.5007, lon: -0.1246, radiusM: 200 };

const rig = setUpUploadRig();
const alice = () => launchPhone(rig.servers, 'alice');
const shown = (phone) => phone.services.preferences.state.getState();
const zonesOn = (phone) => shown(phone).zones.map(({ name, radiusM }) => `${name} ${radiusM}`);
const hasLocalOnly = (phone) => phone.services.sync.state.getState().hasLocalOnly;

describe('after the server’s copy is deleted', () => {
  /** `behind` has missed a wider Home, a deleted Work and a setting. */
  const eraseWithOneBehind = async () => {
    const ahead = await alice();
    const { preferences, sync } = ahead.services;
    const home = await preferences.saveZone(HOME);
    const work = await preferences.saveZone({ ...HOME, name: 'Work' });
    await preferences.changeSettings({ distanceM: 10 });
    await sync.syncNow();
    const behind = await alice();
    await preferences.saveZone({ ...home, radiusM: 800 });
    await preferences.deleteZone(work.id);
    await preferences.changeSettings({ distanceM: 20 });
    await sync.syncNow();
    await sync.deleteServerData();
    for (const phone of [ahead, behind]) await phone.signIn();
    return { ahead, behind, home };
  };

  for (const order of [
    ['ahead', 'behind'],
    ['behind', 'ahead'],
  ]) {
    test(`values keep their times, when the phone that is ${order[0]} sends them first`, async () => {
      const phones = await eraseWithOneBehind();
      assert.deepEqual(zonesOn(await alice()), []);
      for (const phone of [...order, ...order].map((name) => phones[name])) {
        await phone.services.sync.syncNow();
        if (hasLocalOnly(phone)) await phone.services.sync.resendLocalOnly();
        assert.deepEqual(zonesOn(phones.ahead), ['Home 800']);
      }
      for (const phone of [phones.ahead, phones.behind, await alice()]) {
        const state = [zonesOn(phone), shown(phone).settings.distanceM, hasLocalOnly(phone)];
        assert.deepEqual(state, [['Home 800'], 20, false]);
      }
    });
  }

  test('a rename on the phone that is behind shrinks nothing', async () => {
    const { ahead, behind, home } = await eraseWithOneBehind();
    await behind.services.preferences.saveZone({ ...home, name: 'Flat' });
    for (const phone of [behind, ahead]) await phone.services.sync.syncNow();
    assert.deepEqual([zonesOn(ahead), hasLocalOnly(ahead)], [['Flat 800'], true]);
  });

  const OTHER_PHONES = {
    'is signed in': async (addZone) => addZone(await alice()),
    'had signed out': async (addZone) => (await addZone(await alice())).services.auth.signOut(),
    'has never synced': async (addZone) => {
      const phone = await launchPhone(rig.servers);
      intercept(phone, '/sync', offline);
      await phone.services.auth.signIn();
      await addZone(phone);
    },
  };
  for (const [name, prepare] of Object.entries(OTHER_PHONES)) {
    test(`an unsent zone on a phone that ${name} waits for the user`, async () => {
      const first = await alice();
      let second;
      await prepare(async (phone) => {
        second = Object.assign(phone, { fetch: offline });
        await phone.services.preferences.saveZone(HOME);
        await assert.rejects(phone.services.sync.syncNow());
        return phone;
      });
      await first.services.sync.deleteServerData();

      const sent = [];
      second.fetch = (url, init) => sent.push(init.body) && fetch(url, init);
      await second.relaunch();
      await second.services.sync?.syncInBackground();
      sent.length = 0;
      await second.signIn();
      await second.services.preferences.changeSettings({ units: 'imperial' });
      await second.services.sync.syncNow();
      assert.ok(sent.join().includes('imperial') && !sent.join().includes(HOME.lat));
      assert.deepEqual([zonesOn(second), hasLocalOnly(second)], [['Home 200'], true]);

      await second.services.sync.resendLocalOnly();
      assert.deepEqual(zonesOn(await alice()), ['Home 200']);
    });
  }
});

describe('when the deletion gets no answer', () => {
  const toldOn = (phone) => {
    const { status, erasure } = phone.services.auth.state.getState();
    return [status, erasure];
  };

  /** The connection fails from the deletion on, until the app has been restarted. */
  const eraseIntoSilence = async (phone, doesRequestArrive) => {
    intercept(phone, '/account', async (send) => {
      phone.fetch = offline;
      return offline(doesRequestArrive && (await send()));
    });
    await assert.rejects(phone.services.sync.deleteServerData(), { code: 'sync.erasure.unknown' });
    await (await phone.relaunch()).sync.syncInBackground();
    assert.deepEqual(toldOn(phone), ['signedIn', 'unknown']);
    phone.fetch = fetch;
  };

  test('a phone with no connection has not asked, and says just that', async () => {
    const phone = Object.assign(await alice(), { isOffline: true });
    await assert.rejects(phone.services.sync.deleteServerData(), { code: 'network.offline' });
    assert.deepEqual(toldOn(phone), ['signedIn', null]);
  });

  test('the app finds out at once, if it can', async () => {
    const phone = await alice();
    intercept(phone, '/account', offline);
    await assert.rejects(phone.services.sync.deleteServerData(), { code: 'sync.erasure.notDone' });
    intercept(phone, '/account', (send) => send().then(offline));
    await phone.services.sync.deleteServerData();
    assert.deepEqual(toldOn(phone), ['signedOut', 'done']);
  });

  for (const told of [
    ['signedOut', 'done'],
    ['signedIn', 'notDone'],
  ]) {
    test(`or else at the next sync: ${told[1]}`, async () => {
      const phone = await alice();
      await eraseIntoSilence(phone, told[1] === 'done');
      await phone.services.sync.syncInBackground();
      assert.deepEqual(toldOn(phone), told);
    });
  }

  test('a session that ended for another reason does not pass for a deletion', async () => {
    const phone = await alice();
    await eraseIntoSilence(phone, false);
    await phone.services.backend.request('POST', '/auth/signout');
    await phone.services.sync.syncInBackground();
    assert.deepEqual(toldOn(phone), ['signedOut', 'notDone']);
  });
});
