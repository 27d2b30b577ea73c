import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertNear } from '../helpers/assert-near.js';
import { placeAt, secondsOf, segmentSizes, startJourney, walk } from '../helpers/journey.js';
import { createTestApp, readAllPoints, storeTrace } from '../helpers/test-app.js';
import { allStoredPoints } from '../helpers/stored-points.js';

const ZONE = { ...placeAt(300), radiusM: 100 };

test('a new zone counts what it covers, names uploaded traces, and erases only that', async () => {
  const { services, phone } = await createTestApp();
  const { traces, zoneCleanup, markers } = services;
  const crossing = await storeTrace(services, walk(0, 100), {
    name: 'Crossing',
    remoteId: 7,
    trim: { fromSeq: 70, toSeq: 90 },
    markers: [placeAt(300), placeAt(500)],
  });
  await storeTrace(services, walk(40, 49), { name: 'Inside' });
  const clear = await storeTrace(services, walk(200, 210), { name: 'Clear' });

  const survey = await zoneCleanup.survey(ZONE);
  assert.deepEqual([survey.pointCount, survey.markerCount], [33 + 10, 1]);
  assert.deepEqual(
    survey.traces.map((trace) => trace.name),
    ['Inside', 'Crossing'],
  );
  assert.deepEqual(survey.uploadedTraces, [crossing]);

  await zoneCleanup.erase(ZONE);
  const [untouched, cut, ...others] = await traces.list();
  assert.deepEqual([untouched, others, cut.remoteId], [clear, [], 7]);
  assert.deepEqual(segmentSizes(await readAllPoints(services, cut)), [34, 34]);
  assert.deepEqual(
    secondsOf(await readAllPoints(services, cut, cut.trim)),
    secondsOf(walk(70, 90)),
  );
  assert.equal((await markers.list(cut.id)).length, 1);
  assert.equal((await allStoredPoints(phone.database)).length, 68 + 11);
  assert.equal((await zoneCleanup.survey(ZONE)).traces.length, 0);
});

test('the outline in the list loses the erased part too', async () => {
  const { services } = await createTestApp();
  const { id } = await storeTrace(services, walk(50, 100));
  await services.zoneCleanup.erase(ZONE);
  const [[[, firstLat]]] = (await services.traces.get(id)).outline;
  assertNear(firstLat, placeAt(402).lat, 1e-5);
});

test('the trace being recorded is erased too, and recording goes on', async () => {
  const journey = await startJourney();
  await journey.live(walk(0, 50));
  const zone = await journey.services.preferences.saveZone({ name: 'Home', ...ZONE });
  await journey.services.zoneCleanup.erase(zone);
  assert.equal(journey.state().tail[0].length, 34);
  await journey.live(walk(51, 70));
  const { trace, points } = await journey.finish();
  assert.deepEqual(segmentSizes(points), [34, 4]);
  assertNear(trace.distanceM, 6 * (33 + 3), 0.1);
});

test('a failure while erasing leaves the trace whole', async () => {
  const { services, phone } = await createTestApp();
  const trace = await storeTrace(services, walk(0, 100));
  phone.beforeSql = (text) =>
    text.startsWith('UPDATE traces') && Promise.reject(new Error('disk I/O error'));
  await assert.rejects(services.zoneCleanup.erase(ZONE), { code: 'storage.failed' });
  assert.deepEqual(await services.traces.list(), [trace]);
  assert.equal((await readAllPoints(services, trace)).length, 101);
});

test('erasing all that a trim kept does not publish the trimmed ends', async () => {
  const { services } = await createTestApp();
  const { id } = await storeTrace(services, walk(0, 100), { trim: { fromSeq: 40, toSeq: 60 } });
  await services.zoneCleanup.erase(ZONE);
  assert.equal((await services.publishing.plan(await services.traces.get(id))).pointCount, 0);
});

test("a zone neither counts nor erases another account's points and markers", async () => {
  const { services, phone } = await createTestApp();
  const { id } = await storeTrace(services, walk(0, 100), { markers: [placeAt(300)] });

  const { zoneCleanup } = await phone.signIn('bob');
  const { pointCount, markerCount, traces } = await zoneCleanup.survey(ZONE);
  assert.deepEqual([pointCount, markerCount, traces], [0, 0, []]);
  await zoneCleanup.erase(ZONE);

  const owner = await phone.signIn('alice');
  assert.equal((await owner.traces.get(id)).pointCount, 101);
  assert.equal((await owner.markers.list(id)).length, 1);
});

test('a zone left unsaved waits for its own account', async () => {
  const { services, phone } = await createTestApp();
  const unsaved = { original: null, draft: { name: 'Home', ...ZONE } };
  await services.zoneDraft.keep(unsaved);
  assert.equal(await (await phone.signIn('bob')).zoneDraft.take(), null);
  assert.deepEqual(await (await phone.signIn('alice')).zoneDraft.take(), unsaved);
});
