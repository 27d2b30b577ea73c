import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { distanceM } from '../../src/rules/geo.js';
import { MAX_WAYPOINTS } from '../../src/rules/gpx/limits.js';
import { HOUR_MS, ORIGIN, fixAt, placeAt, startJourney, walk } from '../helpers/journey.js';
import { addMarkerHere } from '../helpers/survey.js';
import { createTestApp, storeTrace } from '../helpers/test-app.js';

const assertAt = (marker, place) =>
  assert.ok(distanceM(marker, place) < 0.1, `${distanceM(marker, place)} m off`);
const refusal = (name) => ({ code: `markers.errors.${name}` });

describe('the place of a tap', () => {
  test('is the newest fix, whether or not a point is due there', async () => {
    const journey = await startJourney({ settings: { distanceM: 100 } });
    await journey.live(walk(0, 9));
    const marker = await addMarkerHere(journey.services, { preset: 'gate' });
    assertAt(marker, placeAt(54));
    assert.deepEqual([marker.timeMs, marker.ele], [fixAt(9, 0).timeMs, 500]);
    assert.equal(journey.phone.tickCount, 1);
  });

  test('is never a fix over 3 s old: the next one serves, or the tap is refused', async () => {
    const journey = await startJourney();
    const { spot } = journey.services;
    await journey.live(walk(0, 9));
    journey.waitUntilS(12);
    assertAt(await spot.here(), placeAt(54));
    journey.waitUntilS(12.1);
    await assert.rejects(spot.here(), refusal('noFreshFix'));
    journey.phone.onSleep = () => journey.live(walk(13, 13));
    assertAt(await spot.here(), placeAt(78));
  });

  test('is not a fix that arrived late, a poor one or a spike', async () => {
    const journey = await startJourney();
    const { spot } = journey.services;
    await journey.live([...walk(0, 5), fixAt(6, 36, { eastM: 400 })]);
    assertAt(await spot.here(), placeAt(30));
    await journey.live(walk(7, 7));
    assertAt(await spot.here(), placeAt(42));
    await journey.deliverAtS(16, walk(8, 9));
    await assert.rejects(spot.here(), refusal('noFreshFix'));
    await journey.live(walk(17, 20, { accuracyM: 60 }));
    await assert.rejects(spot.here(), refusal('lowAccuracy'));
    journey.phone.access.isEnabled = false;
    await assert.rejects(spot.here(), { code: 'recorder.locationOff' });
  });

  for (const clockErrorMs of [HOUR_MS, 8000, -8000, -HOUR_MS]) {
    test(`is found on a phone whose clock is ${clockErrorMs} ms off`, async () => {
      const journey = await startJourney({ clockErrorMs });
      await journey.live(walk(0, 30));
      assertAt(await journey.services.spot.here(), placeAt(180));
      journey.waitUntilS(34);
      await assert.rejects(journey.services.spot.here(), refusal('noFreshFix'));
    });
  }

  test('is found at the first fix after walking on from a stop with no signal', async () => {
    const journey = await startJourney();
    await journey.live([...walk(0, 5, { speedMs: 0 }), fixAt(125, 160)]);
    assertAt(await journey.services.spot.here(), placeAt(160));
  });

  test('is found while paused', async () => {
    const journey = await startJourney();
    await journey.live(walk(0, 5));
    await journey.services.recorder.pause();
    await new Promise(setImmediate);
    journey.waitUntilS(60);
    journey.phone.onWatchedFix(fixAt(60, 100));
    assertAt(await addMarkerHere(journey.services), placeAt(100));
    assert.equal(journey.state().status, 'paused');
  });
});

test('a house number is set off to its side, also after a turn and a stop', async () => {
  const journey = await startJourney();
  const addHouse = (side) => addMarkerHere(journey.services, { houseNumber: ' 12A ', side });
  await journey.live(walk(0, 40, { speedMs: 1.5 }));
  const first = await addHouse('left');
  assertAt(first, placeAt(60, -10));
  assert.equal(first.houseNumber, '12A');

  const eastward = (timeS) => fixAt(timeS, 60, { eastM: Math.min(15, 1.5 * (timeS - 40)) });
  await journey.live(Array.from({ length: 100 }, (_, index) => eastward(41 + index)));
  assertAt(await addHouse('right'), placeAt(50, 15));
});

test('neither drift nor where the phone was last seen decides a house’s side', async () => {
  const journey = await startJourney();
  const addHouse = () => addMarkerHere(journey.services, { houseNumber: '1', side: 'left' });
  await journey.live(walk(0, 30, { speedMs: 0.1 }));
  assertAt(await addHouse(), placeAt(3));

  await journey.live([900, 901, 902, 903].map((timeS) => fixAt(timeS, 1000)));
  assertAt(await addHouse(), placeAt(1000));
});

test('no marker is put, set off or moved into a zone', async () => {
  const journey = await startJourney({ zones: [{ ...placeAt(60, 55), radiusM: 50 }] });
  const { services } = journey;
  const traceId = journey.state().trace.id;
  await journey.live(walk(0, 10));
  const { id } = await addMarkerHere(services, { houseNumber: '1', side: 'left' });
  await assert.rejects(
    addMarkerHere(services, { houseNumber: '2', side: 'right' }),
    refusal('inZone'),
  );
  await assert.rejects(services.markers.add(traceId, placeAt(60, 20)), refusal('inZone'));
  await assert.rejects(
    services.markers.move(traceId, id, placeAt(60, 20)),
    refusal('moveIntoZone'),
  );

  await services.markers.move(traceId, id, placeAt(0, -30));
  const markers = await services.markers.list(traceId);
  assert.equal(markers.length, 1);
  assertAt(markers[0], placeAt(0, -30));
});

test('an erased marker, a discarded trace and a full one all refuse a save', async () => {
  const { services } = await createTestApp();
  const markers = Array.from({ length: MAX_WAYPOINTS - 1 }, () => ORIGIN);
  const trace = await storeTrace(services, walk(0, 5), { markers });
  const id = await services.markers.add(trace.id, ORIGIN);
  await assert.rejects(services.markers.add(trace.id, ORIGIN), refusal('tooMany'));
  await services.markers.remove(trace.id, id);
  await assert.rejects(services.markers.update(trace.id, id, { preset: 'gate' }), refusal('gone'));
  await services.traces.remove(trace.id);
  await assert.rejects(services.markers.add(trace.id, ORIGIN), refusal('traceGone'));
});

test('recent presets come newest first, and only from the account in use', async () => {
  const { services, phone } = await createTestApp();
  const markers = [
    { preset: 'tree' },
    { ownPreset: { id: 'own' } },
    {},
    { preset: 'ford' },
    { preset: 'tree' },
  ];
  await storeTrace(services, walk(0, 5), {
    markers: markers.map((one) => ({ ...ORIGIN, ...one })),
  });
  assert.deepEqual(await services.markers.listRecentPresets(), ['tree', 'ford', 'own']);
  await services.auth.signOut();
  await phone.signIn('bob');
  assert.deepEqual(await phone.services.markers.listRecentPresets(), []);
});
