import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertNear } from '../helpers/assert-near.js';
import { ORIGIN, secondsOf, walk } from '../helpers/journey.js';
import { createTestApp, readAllPoints, storeTrace } from '../helpers/test-app.js';

const namesOf = (traces) => traces.map((trace) => trace.name);

const countAllRows = async ({ database }) => {
  const counts = ['traces', 'tracks', 'packs', 'blocks', 'markers'].map(
    (table) => `(SELECT count(*) FROM ${table})`,
  );
  return (await database.getAllAsync(`SELECT ${counts.join('+')} AS count`))[0].count;
};

test('the list pages newest first, even through equal start times', async () => {
  const { services } = await createTestApp();
  for (const [index, fromS] of [0, 30, 10, 10, 10].entries()) {
    await storeTrace(services, walk(fromS, fromS + 2), { id: `id-${index}`, name: `${index}` });
  }
  const first = await services.traces.list({ limit: 3 });
  const second = await services.traces.list({ limit: 3, after: first.at(-1) });
  assert.deepEqual(
    [namesOf(first), namesOf(second)],
    [
      ['1', '4', '3'],
      ['2', '0'],
    ],
  );
});

test('search finds every word in a name, description or tag, whatever its case or accents', async () => {
  const { services } = await createTestApp();
  const { id } = await storeTrace(services, walk(0, 2), {
    name: 'ÁVILA walls',
    tags: ['Old Town'],
  });
  await storeTrace(services, walk(5, 7), {
    name: '100% gravel',
    uploadState: 'uploaded',
    remoteId: 7,
  });
  await services.traces.update(id, { description: 'Footpath survey' });
  const find = async (query) => namesOf(await services.traces.list(query));
  for (const search of ['avila', ' survey  ávila', 'old town'])
    assert.deepEqual(await find({ search }), ['ÁVILA walls']);
  assert.deepEqual(await find({ search: '%' }), ['100% gravel']);
  assert.deepEqual(await find({ search: "' OR 1=1 --" }), []);
  assert.deepEqual(await find({ onlyNotUploaded: true }), ['ÁVILA walls']);
  assert.deepEqual(await services.traces.recentDetails(), {
    descriptions: ['Footpath survey'],
    tags: ['Old Town'],
  });
});

test('suggestions lead with the default words, and leave out unseen imported ones', async () => {
  const { services } = await createTestApp();
  await storeTrace(services, walk(0, 2), { description: 'Stiles', tags: ['foot'] });
  await storeTrace(services, walk(5, 7), {
    description: 'From my house',
    tags: ['home', 'mud'],
    importedWords: ['From my house', 'home'],
  });
  await services.preferences.changeSettings({
    defaultDescription: 'Survey',
    defaultTags: ['foot'],
  });
  assert.deepEqual(await services.traces.recentDetails(), {
    descriptions: ['Survey', 'Stiles'],
    tags: ['foot', 'mud'],
  });
});

test('a trim changes the figures, leaves the points alone and can be undone', async () => {
  const { services } = await createTestApp();
  const trace = await storeTrace(services, walk(0, 600));
  const trimmed = await services.traces.setTrim(trace.id, [{ fromSeq: 100, toSeq: 550 }]);
  assert.deepEqual(
    [trimmed.pointCount, trimmed.durationS, trimmed.storedPointCount],
    [451, 450, 601],
  );
  assertNear(trimmed.distanceM, 2700, 0.1);
  assert.deepEqual(
    secondsOf(await readAllPoints(services, trimmed, trimmed.trim)),
    secondsOf(walk(100, 550)),
  );
  await assert.rejects(services.traces.setTrim(trace.id, [{ fromSeq: 5, toSeq: 5 }]), {
    code: 'storage.trimTooShort',
  });
  assert.deepEqual({ ...(await services.traces.setTrim(trace.id, null)), editedAtMs: null }, trace);
});

test('another account on the phone can neither see nor change a trace', async () => {
  const { services, phone } = await createTestApp();
  const trace = await storeTrace(services, walk(0, 2), { contentHash: 'abc', markers: [ORIGIN] });
  const { traces, markers } = await phone.signIn('bob');
  assert.deepEqual([await traces.list(), await markers.list(trace.id)], [[], []]);
  assert.deepEqual(
    [await traces.get(trace.id), await traces.findByContentHash('abc')],
    [null, null],
  );
  assert.equal(await traces.claimForUpload(trace.id), false);
  await traces.update(trace.id, { name: 'Taken' });
  await traces.remove(trace.id);
  await phone.signIn('alice');
  assert.deepEqual(await phone.services.traces.list(), [trace]);
});

test('deleting erases every row, then empties the log that still holds them', async () => {
  const { services, phone } = await createTestApp();
  const trace = await storeTrace(services, walk(0, 600), { markers: [ORIGIN] });
  const statements = [];
  phone.beforeSql = (text) => statements.push(text);
  await services.traces.remove(trace.id);
  assert.equal(await countAllRows(phone), 0);
  const afterCommit = statements.slice(statements.lastIndexOf('COMMIT'));
  assert.ok(afterCommit.includes('PRAGMA wal_checkpoint(TRUNCATE)'));
  await assert.rejects(readAllPoints(services, trace), { code: 'storage.traceChanged' });
});

test('an import cut short by a kill is never listed, and the next launch erases it', async () => {
  const app = await createTestApp();
  await app.services.traces.beginImport().append(walk(0, 600));
  assert.deepEqual(await app.services.traces.list(), []);
  await app.relaunch();
  await new Promise(setImmediate);
  assert.equal(await countAllRows(app.phone), 0);
});
