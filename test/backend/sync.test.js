import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { DEFAULT_SETTINGS } from '@treadline/contract/settings.js';
import { syncReplySchema } from '@treadline/contract/sync-schema.js';
import { EMPTY_SYNC_DOCUMENT } from '@treadline/contract/sync.js';
import { MAX_ZONES } from '@treadline/contract/zone.js';
import { createVault } from '../../backend/src/services/vault.js';
import { assertRefused, newZone, setUpBackend } from '../helpers/backend-fixture.js';

const { addBackend, addProcess, alice, bob, env, signIn, sql } = await setUpBackend();

const read = async (client) => syncReplySchema.parse((await client.get('/sync')).body);
const idsOf = (zones) => zones.map(({ id }) => id).sort();
const newZones = (count) => Array.from({ length: count }, () => newZone());

beforeEach(() => sql('UPDATE users SET sync_document = NULL'));

test('a change is stored for its user alone, and PUT answers like GET', async () => {
  const zone = newZone({ name: `Robert'); <b>&"🏠` });
  const { body } = await alice.putSync({ settings: { units: 'imperial' }, zones: [zone] });

  assert.deepEqual((await alice.get('/sync')).body, body);
  assert.deepEqual([body.settings.units, body.zones[0].name], ['imperial', zone.name]);
  const bobs = await read(bob);
  assert.deepEqual([bobs.settings, bobs.zones], [DEFAULT_SETTINGS, []]);
  assert.notEqual(bobs.publishingSecret, body.publishingSecret);
});

test('the newest change wins, and only a deletion removes a zone', async () => {
  const [kept, deleted] = newZones(2);
  await alice.putSync({ settings: { distanceM: 20 }, zones: [kept, deleted] });
  await alice.putSync({ settings: { distanceM: 9 }, zones: [], updatedAt: new Date(1000) });
  await alice.putSync({ deletedZones: [{ id: deleted.id }] });

  const { settings, zones, deletedZones } = await read(alice);
  assert.equal(settings.distanceM, 20);
  assert.deepEqual([idsOf(zones), idsOf(deletedZones)], [[kept.id], [deleted.id]]);
});

test('concurrent changes through two backends are all kept', async () => {
  const clients = [alice, alice.at(await addBackend())];
  const zones = newZones(40);
  await Promise.all(zones.map((zone, index) => clients[index % 2].putSync({ zones: [zone] })));
  assert.deepEqual(idsOf((await read(alice)).zones), idsOf(zones));
});

test('bad input names its field and changes nothing', async () => {
  const before = await read(alice);
  const cases = {
    'settings.distanceM': { settings: { units: 'imperial', distanceM: 101 } },
    'settings.unit': { settings: { unit: 'imperial' } },
    'zones.1.radiusM': { zones: [newZone(), newZone({ radiusM: 49 })] },
    'zones.0.lat': { zones: [newZone({ lat: '47' })] },
    'deletedZones.0.id': { deletedZones: [{ id: 'units' }] },
    zones: { zones: null },
    updatedAt: { updatedAt: 'yesterday' },
  };
  for (const [field, changes] of Object.entries(cases)) {
    assertRefused(await alice.putSync(changes), 400, 'invalid_field', field);
  }
  for (const type of ['application/json', 'application/json; charset=ebcdic', 'text/plain']) {
    const init = { body: '{"zones": [', headers: { 'Content-Type': type } };
    assertRefused(await alice.send('PUT', '/sync', init), 400, 'invalid_field', 'body');
  }
  assert.deepEqual(await read(alice), before);
});

test('a zone past the limit is refused, with the rest of its request', async () => {
  assert.equal((await alice.putSync({ zones: newZones(MAX_ZONES) })).status, 200);
  const before = await read(alice);

  const oneMore = await alice.putSync({ settings: { units: 'imperial' }, zones: newZones(1) });
  assertRefused(oneMore, 413, 'too_many_zones', 'zones');
  assert.equal(oneMore.body.excessCount, 1);
  const flood = Array(50_000).fill(0);
  assertRefused(await alice.putSync({ zones: flood }), 413, 'too_large', 'zones');
  const origin = { edits: { ...flood } };
  assertRefused(await alice.putSync({ origin }), 413, 'too_large', 'origin.edits');
  assert.deepEqual(await read(alice), before);
});

test('settings that a newer backend stored are kept, and served as settings', async () => {
  const vault = createVault({ config: env });
  const { userId } = alice.account;
  const updatedAt = new Date().toISOString();
  const items = { mapStyle: { value: 'aerial', updatedAt }, hum: { value: null, updatedAt } };
  const sealed = vault.seal(userId, JSON.stringify({ ...EMPTY_SYNC_DOCUMENT, items }));
  await sql('UPDATE users SET sync_document = $2 WHERE id = $1', [userId, sealed]);

  await alice.putSync({ settings: { units: 'imperial' } });
  const { settings, zones, deletedZones } = await read(alice);
  assert.deepEqual(
    [settings.mapStyle, settings.hum, zones, deletedZones],
    ['aerial', null, [], []],
  );

  // A backend of release 1.0.0 would serve anything else in `items` as a zone.
  const [row] = await sql('SELECT sync_document FROM users WHERE id = $1', [userId]);
  const stored = JSON.parse(vault.open(userId, row.sync_document));
  assert.deepEqual(Object.keys(stored.items), ['units']);
});

test('nothing of a zone, nor the publishing secret, can be read in PostgreSQL', async () => {
  const zone = newZone({ name: 'The allotment' });
  const { publishingSecret } = (await alice.putSync({ zones: [zone] })).body;

  const [row] = await sql('SELECT * FROM users WHERE sync_document IS NOT NULL');
  const stored = Object.values(row).join();
  for (const secret of [zone.id, zone.name, zone.lat, zone.lon, publishingSecret]) {
    assert.ok(!stored.includes(secret), secret);
  }
});

test('zones that will not decrypt are an error, never "no zones", and are kept', async () => {
  const client = bob.at(await addProcess());
  await alice.putSync({ zones: [newZone()] });
  const [{ sealed }] = await sql('SELECT sync_document AS sealed FROM users WHERE id = 1001');
  await sql('UPDATE users SET sync_document = $1', [sealed]);

  assertRefused(await client.get('/sync'), 500, 'internal');
  assertRefused(await client.putSync({ zones: [newZone()] }), 500, 'internal');
  assert.deepEqual(await sql('SELECT DISTINCT sync_document AS sealed FROM users'), [{ sealed }]);
});

test("deleting the account erases that user's rows and sessions, and nobody else's", async () => {
  const tablet = await signIn('bob');
  const { publishingSecret } = (await bob.putSync({ zones: [newZone()] })).body;
  await alice.putSync({ zones: [newZone()] });
  await Promise.all([alice.upload(), bob.upload()]);

  assert.equal((await bob.send('DELETE', '/account')).status, 200);

  for (const owners of ['id FROM users', 'user_id id FROM sessions', 'user_id id FROM uploads']) {
    assert.deepEqual(await sql(`SELECT DISTINCT ${owners}`), [{ id: '1001' }]);
  }
  assertRefused(await tablet.get('/sync'), 401, 'unauthorized');
  assert.equal((await read(alice)).zones.length, 1);
  const afterReturn = await read(await signIn('bob'));
  assert.deepEqual([afterReturn.zones, afterReturn.publishingSecret], [[], publishingSecret]);
});

test('a 401 and the next sign-in tell an erasure from a session that merely ended', async () => {
  const [phone, tablet, signedOut] = [
    await signIn('bob'),
    await signIn('bob'),
    await signIn('bob'),
  ];
  assert.equal(tablet.account.storedSince, phone.account.storedSince);
  await signedOut.send('POST', '/auth/signout');
  await phone.send('DELETE', '/account');

  const toldOfErasure = async (client) => (await client.send('DELETE', '/account')).body.wasErased;
  const { storedSince } = (await signIn('bob')).account;
  assert.ok(storedSince > phone.account.storedSince);
  assert.deepEqual(await Promise.all([phone, tablet, signedOut].map(toldOfErasure)), [
    true,
    true,
    false,
  ]);
});
