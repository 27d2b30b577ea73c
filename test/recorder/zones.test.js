import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isInside } from '../../src/rules/zones.js';
import { assertNear } from '../helpers/assert-near.js';
import { fixAt, placeAt, secondsOf, segmentSizes, startJourney, walk } from '../helpers/journey.js';

const zoneAt = (northM, eastM, radiusM = 50) => ({
  name: 'Home',
  ...placeAt(northM, eastM),
  radiusM,
});

test('a zone pauses recording, stores nothing, and counts no time or distance', async () => {
  const journey = await startJourney({ zones: [zoneAt(120, 0)] });
  await journey.live(walk(0, 20));
  assert.deepEqual(
    [journey.state().status, journey.state().trace.state],
    ['autoPaused', 'autoPaused'],
  );
  assert.notEqual(journey.phone.notification, null);
  await assert.rejects(journey.services.spot.here(), { code: 'markers.errors.inZone' });
  await journey.live(walk(21, 40));
  assert.equal(journey.state().status, 'recording');

  const { trace, points } = await journey.finish();
  assert.deepEqual(secondsOf(points), secondsOf([...walk(0, 11), ...walk(29, 40)]));
  assert.deepEqual(segmentSizes(points), [12, 12]);
  assert.equal(trace.durationS, 12 + 11);
  assertNear(trace.distanceM, 132, 0.1);
});

for (const accuracyM of [500, null]) {
  test(`a fix inside a zone with accuracy ${accuracyM} still pauses and ends the segment`, async () => {
    const journey = await startJourney({ zones: [zoneAt(20, 80)] });
    await journey.live([...walk(0, 2), fixAt(3, 18, { eastM: 60, accuracyM })]);
    assert.equal(journey.state().status, 'autoPaused');
    await journey.live(walk(4, 6));
    assert.deepEqual(segmentSizes(await journey.storedPoints()), [3, 3]);
  });
}

test('a fix inside a zone that is dropped for its time still ends the segment', async () => {
  const journey = await startJourney({ zones: [zoneAt(20, 80)] });
  await journey.live([...walk(0, 2), fixAt(1.5, 18, { eastM: 60 }), ...walk(3, 4)]);
  assert.deepEqual(segmentSizes(await journey.storedPoints()), [3, 2]);
});

test('two fixes on either side of a zone are never joined', async () => {
  const journey = await startJourney({ zones: [zoneAt(450, 30)] });
  await journey.live(walk(0, 40, { speedMs: 30, everyS: 10 }));
  assert.deepEqual(segmentSizes(await journey.storedPoints()), [2, 3]);
});

test('a zone made or deleted in mid-recording applies to the next fix', async () => {
  const journey = await startJourney();
  const { preferences } = journey.services;
  await journey.live(walk(0, 2));
  const zone = await preferences.saveZone(zoneAt(60, 0));
  await journey.live(walk(3, 4));
  await preferences.deleteZone(zone.id);
  await journey.live(walk(5, 6));
  assert.deepEqual(secondsOf(await journey.storedPoints()), [0, 1, 2, 5, 6]);
});

test('while the zones cannot be read nothing is stored, and nothing is lost', async () => {
  const journey = await startJourney({ zones: [zoneAt(0, 0)] });
  await journey.services.sync.syncNow();
  const [key, text] = [...journey.phone.values].find(([, value]) => value.includes('Home'));
  journey.phone.values.set(key, text.slice(0, 20));
  const { recorder } = await journey.relaunch();
  await recorder.resume();
  await journey.live(walk(1, 12));
  assert.deepEqual(
    [journey.state().trace.pointCount, recorder.readLive().problem],
    [0, 'zonesUnreadable'],
  );

  journey.phone.values.set(key, text);
  await journey.live(walk(13, 13));
  assert.deepEqual(secondsOf(await journey.storedPoints()), [9, 10, 11, 12, 13]);
  assert.equal(recorder.readLive().problem, null);
});

test('points that waited for a full disk obey a zone made meanwhile', async () => {
  const journey = await startJourney();
  journey.phone.beforeSql = () => Promise.reject(new Error('database or disk is full'));
  await journey.live(walk(0, 39));
  await journey.services.preferences.saveZone(zoneAt(120, 0));
  journey.phone.beforeSql = null;
  await journey.live(walk(40, 40));
  assert.deepEqual(segmentSizes(await journey.storedPoints()), [12, 12]);
});

test('a spike out of a zone that the user is sitting in is not stored', async () => {
  const journey = await startJourney({ zones: [zoneAt(0, 0, 200)] });
  await journey.live([fixAt(0, 0), fixAt(1, 300), fixAt(2, 0), fixAt(3, -300), fixAt(4, 0)]);
  assert.equal(journey.state().trace.pointCount, 0);
});

test('poor fixes end the pause once they are clearly outside the zone', async () => {
  const journey = await startJourney({ zones: [zoneAt(0, 0)] });
  await journey.live(walk(0, 15, { accuracyM: 45 }));
  assert.equal(journey.state().status, 'autoPaused');
  await journey.live(walk(16, 16, { accuracyM: 45 }));
  assert.equal(journey.state().status, 'recording');
});

test('a fix that was held back obeys a zone made meanwhile', async () => {
  const journey = await startJourney();
  await journey.live([...walk(0, 20), fixAt(21, 126, { eastM: 300 })]);
  const zone = await journey.services.preferences.saveZone(zoneAt(79, 300));
  await journey.live(walk(22, 80, { eastM: 300 }));
  const { points } = await journey.finish();
  assert.deepEqual(
    points.filter((point) => isInside(zone, point)),
    [],
  );
  assert.ok(secondsOf(points).includes(22));
});
