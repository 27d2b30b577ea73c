import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEFAULT_SETTINGS, FIRST_SETTINGS } from '@treadline/contract/settings.js';
import { describeListEdit, mergeLists } from '@treadline/contract/sync-list.js';
import { launchPhone, offline } from '../helpers/launch-phone.js';
import { intercept, setUpUploadRig } from '../helpers/upload-rig.js';

const HOME = { name: 'Home', lat: 51.5007, lon: -0.1246, radiusM: 200 };

const rig = setUpUploadRig();
const alice = () => launchPhone(rig.servers, 'alice');
const shown = (phone) => phone.services.preferences.state.getState();
const zoneNames = (phone) => shown(phone).zones.map(({ name }) => name);
const storageKey = (phone) => `treadline.preferences.${phone.services.ownerId}`;
const stored = (phone) => JSON.parse(phone.values.get(storageKey(phone)));

const addZoneElsewhere = async (zone) => {
  const { preferences, sync } = (await alice()).services;
  await preferences.saveZone(zone);
  await sync.syncNow();
};

/** A phone that has synced with a newer backend, to which a newer phone has written. */
const phoneBesideNewerOne = async () => {
  const phone = await alice();
  await addZoneElsewhere(HOME);
  intercept(phone, '/sync', async (send) => {
    const reply = await (await send()).json();
    const newer = { mapStyle: 'aerial', chime: null, units: 'imperial' };
    for (const name of Object.keys(newer)) reply.settingTimes[name] = reply.updatedAt;
    Object.assign(reply.settings, newer);
    reply.zones[0].colour = 'teal';
    return Response.json(reply);
  });
  await phone.services.sync.syncNow();
  phone.fetch = offline;
  await phone.relaunch();
  return phone;
};

test('a setting that this version cannot read takes its default alone, and zones arrive', async () => {
  const phone = await phoneBesideNewerOne();
  const { updatedAt: _time, ...settings } = shown(phone).settings;
  assert.deepEqual(settings, { ...DEFAULT_SETTINGS, units: 'imperial' });
  assert.deepEqual(zoneNames(phone), ['Home']);
});

test('what this version does not know outlasts its edits, where release 1.0.0 does not look', async () => {
  const phone = await phoneBesideNewerOne();
  phone.values.set(storageKey(phone), JSON.stringify({ ...stored(phone), newerField: 7 }));
  const { preferences } = await phone.relaunch();
  const { id, colour } = await preferences.saveZone({ ...shown(phone).zones[0], name: 'Flat' });

  const { confirmed, newerSettings, newerField } = stored(phone);
  assert.deepEqual([colour, newerField], ['teal', 7]);
  assert.deepEqual(Object.keys(confirmed), ['units', id]);
  assert.deepEqual(Object.keys(newerSettings.confirmed), ['mapStyle', 'chime']);
});

test('the first settings take exactly the values that release 1.0.0 can read', () => {
  const valuesOf = ({ schema }) =>
    schema.options?.join() ?? [schema.minValue, schema.maxValue].join('-');
  assert.deepEqual(Object.values(FIRST_SETTINGS).map(valuesOf), [
    'metric,imperial',
    'distance,time',
    '1-100',
    '1-60',
    '5-100',
    'cartoVector,topoVector,topoRaster,osmRaster,openTopo,protomaps,transport',
    'private,public,trackable,identifiable',
    '-',
  ]);
});

test('a change that the backend refuses holds nothing up, and is sent once it is taken', async () => {
  const phone = await alice();
  const { preferences, sync } = phone.services;
  await addZoneElsewhere(HOME);
  // To the real backend, this is a value from a newer app.
  phone.fetch = (url, init) =>
    fetch(url, { ...init, body: init.body?.replace('imperial', 'nautical') });
  await preferences.changeSettings({ units: 'imperial' });
  await preferences.saveZone({ ...HOME, name: 'Work' });
  await preferences.changeSettings({ distanceM: 20 });
  await sync.syncNow();

  const stateOn = (it) => [zoneNames(it), shown(it).settings.distanceM, shown(it).settings.units];
  assert.deepEqual(stateOn(phone), [['Home', 'Work'], 20, 'imperial']);
  assert.deepEqual(stateOn(await alice()), [['Home', 'Work'], 20, 'metric']);
  assert.equal(sync.state.getState().refusedCount, 1);

  phone.fetch = fetch;
  await sync.syncNow();
  assert.equal(shown(await alice()).settings.units, 'imperial');
  assert.equal(sync.state.getState().refusedCount, 0);
});

test('zones still arrive when a refusal names no change', async () => {
  const phone = await alice();
  await addZoneElsewhere(HOME);
  phone.fetch = (url, init) => (init.body ? new Response('', { status: 413 }) : fetch(url, init));
  await phone.services.preferences.saveZone({ ...HOME, name: 'Work' });
  await phone.services.sync.syncNow();
  const { pendingCount, refusedCount } = phone.services.sync.state.getState();
  assert.deepEqual([zoneNames(phone), pendingCount, refusedCount], [['Home', 'Work'], 1, 1]);
});

test('a list keeps what another phone added, and drops what either removed', () => {
  const list = (ids) => [...ids].map((id) => ({ id }));
  const earlier = describeListEdit(list('bcde'), list('abc'));
  const change = { value: list('dcb'), ...describeListEdit(list('dcb'), list('bcde'), earlier) };
  assert.deepEqual(mergeLists(list('acex'), change, true), list('dcx'));
  assert.deepEqual(mergeLists(list('acex'), change, false), list('cxd'));
});

test('two phones that each add a preset end with both', async () => {
  const [first, second] = [await alice(), await alice()];
  for (const [name, phone] of Object.entries({ Stile: first, Ford: second })) {
    const preset = { id: crypto.randomUUID(), name, icon: 'star', tags: {} };
    await phone.services.preferences.changeSettings({ ownPresets: [preset] });
    await phone.services.sync.syncNow();
  }
  await (await first.relaunch()).sync.syncNow();
  for (const { settings } of [first, second].map(shown)) {
    assert.deepEqual(
      settings.ownPresets.map(({ name }) => name),
      ['Ford', 'Stile'],
    );
  }
});
