import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createNodePhone } from '../../dev/node/phone.js';
import { createServerlessAccounts } from '../../dev/node/serverless-account.js';
import { isInside } from '../../src/rules/zones.js';
import { gpxOf, importContent } from '../helpers/gpx-files.js';
import { ORIGIN, fixAt, placeAt, walk } from '../helpers/journey.js';
import { offline } from '../helpers/launch-phone.js';
import { allStoredPoints } from '../helpers/stored-points.js';
import { photoBytes } from '../helpers/survey.js';
import { backUp, createTestApp, storeTrace } from '../helpers/test-app.js';

const HOME = { name: 'Home', ...ORIGIN, radiusM: 200, hasPublishingCircle: false };
const WALK = walk(0, 100);
const OUTSIDE = WALK.filter((point) => !isInside(HOME, point));

/** A new phone whose first sync failed. Its owner has a zone on another. */
const launchWithoutZones = async () => {
  const servers = createServerlessAccounts();
  const { services } = await createTestApp({ servers });
  await services.preferences.saveZone(HOME);
  await services.sync.syncNow();

  const phone = await createNodePhone({ servers });
  phone.fetch = (url, init) => (url.endsWith('/sync') ? offline() : servers.fetch(url, init));
  await phone.relaunch();
  await assert.rejects(phone.signIn());
  return Object.assign(phone, { fetch: servers.fetch });
};

/** Holds up one SQL statement until the zones are known. Resolves once that sync is over. */
const syncBefore = (phone, statement) =>
  new Promise((onSynced) => {
    phone.beforeSql = async (text) => {
      if (!text.startsWith(statement)) return;
      phone.beforeSql = null;
      onSynced(phone.services.sync.syncNow());
      await new Promise((resolve) =>
        phone.services.preferences.state.subscribe(({ zones }) => zones.length > 0 && resolve()),
      );
    };
  });

const FILES = {
  'a GPX file': () => gpxOf(WALK),
  'another account’s backup': async () => {
    const bob = await createTestApp({ login: 'bob' });
    await storeTrace(bob.services, WALK);
    return backUp(bob);
  },
};

for (const [name, makeFile] of Object.entries(FILES)) {
  test(`zones that first arrive while ${name} is being imported apply to it`, async () => {
    const content = await makeFile();
    const phone = await launchWithoutZones();
    const sync = syncBefore(phone, 'INSERT INTO tracks');
    await Promise.all([sync, importContent(phone.services, content)]);

    assert.equal((await allStoredPoints(phone.database)).length, OUTSIDE.length);

    await storeTrace(phone.services, WALK);
    await phone.services.sync.syncNow();
    const { pointCount } = await phone.services.zoneCleanup.survey(HOME);
    assert.equal(pointCount, WALK.length - OUTSIDE.length, 'later syncs erase nothing unasked');
  });
}

test('zones that arrive while a photo is being saved refuse its marker', async () => {
  const phone = await launchWithoutZones();
  const { markers } = phone.services;
  const { id } = await storeTrace(phone.services, OUTSIDE);
  const sync = syncBefore(phone, 'INSERT INTO loose_files');

  await assert.rejects(markers.add(id, ORIGIN, { photo: photoBytes() }), {
    code: 'markers.errors.inZone',
  });
  await sync;
  assert.deepEqual([await markers.list(id), phone.attachments.size], [[], 0]);
});

test('a sync that would uncover only strays stops Share, and names the zone that changed', async () => {
  const servers = createServerlessAccounts();
  const { services: other } = await createTestApp({ servers });
  await other.preferences.saveZone({ ...HOME, name: 'Work', ...placeAt(4200) });
  const home = await other.preferences.saveZone(HOME);
  await other.sync.syncNow();
  const { services } = await createTestApp({ servers });
  const stray = fixAt(0, -400, { segment: 0 });
  const trace = await storeTrace(services, [stray, ...walk(100, 700, { segment: 1 })]);

  await other.preferences.deleteZone(home.id);
  await other.sync.syncNow();
  await assert.rejects(services.exporter.share(trace), { details: { count: 1, name: 'Home' } });
});
