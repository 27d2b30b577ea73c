import assert from 'node:assert/strict';
import { test } from 'node:test';
import { strFromU8, unzipSync } from 'fflate';
import { distanceM } from '../../src/rules/geo.js';
import { monthAround } from '../../src/rules/search-text.js';
import { KEEP_ON_PHONE } from '../../src/rules/upload-holds.js';
import { readGpx } from '../helpers/gpx-files.js';
import { ORIGIN, walk } from '../helpers/journey.js';
import { createReleasedPhone } from '../helpers/released-stores.js';
import { createTestApp, storeTrace } from '../helpers/test-app.js';

process.env.TZ = 'Pacific/Auckland';

const WALK = walk(0, 100);
const UPLOADED = { uploadState: 'uploaded', remoteId: 7 };
const ODD_NAME = 'O’Brien–Straße, Łódź';
const ODD_SEARCHES = ["O'Brien", 'obrien-STRASSE', 'lodz', 'ŁÓDŹ', 'straße'];

const libraryOf = async (...seeds) => {
  const { services, phone } = await createTestApp();
  const all = [];
  for (const { points = WALK, ...fields } of seeds)
    all.push(await storeTrace(services, points, fields));
  const names = async (query) => (await services.library.listAll(query)).map(({ name }) => name);
  return { ...services, phone, all, names };
};

test('search finds a name as a plain keyboard types it', async () => {
  const { names } = await libraryOf({ name: ODD_NAME }, { name: 'Other' });
  for (const search of ODD_SEARCHES) assert.deepEqual(await names({ search }), [ODD_NAME], search);
  assert.deepEqual(await names({ search: [...Array(2000).keys()].join(' ') }), []);
});

test('it does so for the traces of the first release too', async () => {
  const phone = await createReleasedPhone();
  await phone.database.execAsync("UPDATE traces SET search_text = 'o’brien–straße, łodz'");
  await phone.relaunch();
  const { traces } = phone.services;
  const { length } = await traces.list();
  assert.ok(length > 0);
  for (const search of ODD_SEARCHES) assert.equal((await traces.list({ search })).length, length);
});

test("search finds a year or a month, by the phone's time zone", async () => {
  const { names } = await libraryOf(
    { name: 'New Year', startedAt: Date.parse('2018-12-31T12:00Z') },
    { name: 'Canal', startedAt: Date.parse('2019-06-10T12:00Z') },
    { name: 'Route 2019', startedAt: Date.parse('2021-06-10T12:00Z') },
  );
  const expected = {
    2018: [],
    2019: ['Route 2019', 'Canal', 'New Year'],
    '2019-01': ['New Year'],
    June: ['Route 2019', 'Canal'],
    'jun 2021': ['Route 2019'],
    enero: ['New Year'],
    'canal june': ['Canal'],
  };
  for (const [search, found] of Object.entries(expected)) {
    assert.deepEqual(await names({ search }), found, search);
  }
});

test("a month's totals and Select all follow the search and filter, past the first page", async () => {
  const { library, traces, all, names } = await libraryOf(
    ...Array(120).fill({ name: 'Commute' }),
    { name: 'Commute', ...UPLOADED },
    { name: 'Commute', startedAt: Date.parse('2026-07-02T12:00Z') },
    { name: 'Hike' },
  );
  await library.setHold([all[0]], KEEP_ON_PHONE);
  await traces.setTrim(all[1].id, [{ fromSeq: 0, toSeq: 50 }]);
  const query = { search: 'commute', onlyNotUploaded: true };

  const totals = await library.totals({ ...query, period: monthAround(WALK[0].timeMs) });

  assert.deepEqual([totals.traceCount, Math.round(totals.distanceM / 100)], [119, 118.5 * 6]);
  assert.equal((await names(query)).length, 120);
});

test('tags and visibility change for a selection, but not for what was sent', async () => {
  const { library, traces, all } = await libraryOf(
    { tags: ['old', 'bike'] },
    { tags: ['old', 'new'] },
    { tags: ['old'], ...UPLOADED },
  );
  await library.changeTags(all, { added: ['new'], removed: ['old'] });
  assert.equal((await library.setVisibility(all, 'identifiable')).length, 2);
  const stored = await Promise.all(all.map(({ id }) => traces.get(id)));
  assert.deepEqual(
    stored.map(({ visibility, tags }) => [visibility, ...tags]),
    [
      ['identifiable', 'bike', 'new'],
      ['identifiable', 'new'],
      ['trackable', 'old'],
    ],
  );
  assert.equal((await traces.list({ search: 'new' })).length, 2);
});

test('deleting a selection passes over a trace whose upload has begun since', async () => {
  const { library, traces, all, names } = await libraryOf({}, { name: 'Busy' }, UPLOADED);
  await traces.claimForUpload(all[1].id);
  assert.equal(await library.removeEach(all), 2);
  assert.deepEqual(await names(), ['Busy']);
});

test('a shared selection is one zip, cut as each trace would be alone', async () => {
  const long = { name: 'Lane', points: walk(0, 300) };
  const { exporter, preferences, phone, all } = await libraryOf(long, { points: walk(0, 9) }, long);
  await preferences.saveZone({ name: 'Home', ...ORIGIN, radiusM: 100 });

  assert.deepEqual(await exporter.shareSeveral(all), { hiddenCount: 1 });

  await exporter.share(all[0]);
  const [zip, alone] = phone.sharedFiles.map(({ bytes }) => bytes);
  assert.deepEqual(
    Object.entries(unzipSync(zip)).map(([name, bytes]) => [name, strFromU8(bytes)]),
    ['1-Lane.gpx', '2-Lane.gpx'].map((name) => [name, alone.toString()]),
  );
  assert.ok(distanceM(ORIGIN, readGpx(alone.toString()).points[0]) > 100);
  await assert.rejects(exporter.shareSeveral([all[1], all[1]]), { code: /^files\.export\.allIn/ });
  assert.equal(phone.temporaryFiles.size, 0);
});

test('the name that came with a file is in no path of that zip, if points are hidden', async () => {
  const trim = { fromSeq: 50, toSeq: 100 };
  const { exporter, phone, all } = await libraryOf(
    {},
    { name: 'Home', importedName: 'Home', trim },
  );
  await exporter.shareSeveral(all);
  assert.doesNotMatch(Object.keys(unzipSync(phone.sharedFiles[0].bytes))[1], /Home/);
});
