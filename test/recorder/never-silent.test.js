import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertNear } from '../helpers/assert-near.js';
import { fixAt, startJourney, walk } from '../helpers/journey.js';
import { createTestApp } from '../helpers/test-app.js';
import { allStoredPoints } from '../helpers/stored-points.js';

const accessWith = (changes) => ({
  permission: 'always',
  isPrecise: true,
  isEnabled: true,
  ...changes,
});

test('the dashboard says why nothing is stored, and stale figures go blank', async () => {
  const journey = await startJourney();
  const { readLive } = journey.services.recorder;
  assert.equal(readLive().problem, 'waitingForGps');
  await journey.live([fixAt(1, 0, { accuracyM: 48 })]);
  assert.deepEqual([readLive().problem, readLive().accuracyM], ['lowAccuracy', 48]);
  await journey.live([fixAt(1.5, 0), fixAt(2, 0, { speedMs: 1.5 })]);
  assert.deepEqual(readLive(), {
    durationS: 2,
    speedMps: 1.5,
    isResting: false,
    ele: 500,
    accuracyM: 5,
    problem: null,
    stall: null,
  });
  journey.waitUntilS(20);
  assert.deepEqual(readLive(), {
    durationS: 20,
    speedMps: null,
    isResting: false,
    ele: null,
    accuracyM: null,
    problem: 'waitingForGps',
    stall: null,
  });
});

test('with no speed in the fix, it is that between the last two points, until the user stops', async () => {
  const journey = await startJourney();
  await journey.live([fixAt(0, 0), fixAt(4, 6), fixAt(5, 7)]);
  assertNear(journey.services.recorder.readLive().speedMps, 1.5, 0.01);
  await journey.live([fixAt(44, 7)]);
  assertNear(journey.services.recorder.readLive().speedMps, 0, 0.03);
});

for (const [kind, fault] of Object.entries({
  'an approximate fix': { eastM: 900, accuracyM: 2000 },
  'a poor fix with a speed of its own': { accuracyM: 80, speedMs: 32 },
  'a spike': { eastM: 900, speedMs: 32 },
})) {
  test(`the speed never comes from ${kind}`, async () => {
    const journey = await startJourney();
    const { readLive } = journey.services.recorder;
    await journey.live([...walk(0, 20, { speedMs: 1.4 }), fixAt(22, 31, fault)]);
    assertNear(readLive().speedMps, 1.4, 0.01);
    await journey.live([fixAt(40, 56, fault)]);
    assert.equal(readLive().speedMps, null);
  });
}

test('a rest is no problem, strays in it have no speed, and a lost signal is no rest', async () => {
  const journey = await startJourney({ settings: { recordMode: 'time' } });
  const read = () => {
    const { isResting, speedMps, problem } = journey.services.recorder.readLive();
    return [isResting, speedMps, problem];
  };
  await journey.live(walk(0, 30, { speedMs: 0 }));
  assert.deepEqual(read(), [true, 0, null]);
  await journey.live(walk(31, 40, { speedMs: 0, eastM: 460 }));
  assert.deepEqual(read(), [false, null, null]);
  await journey.live(walk(41, 50, { speedMs: 0 }));
  journey.waitUntilS(70);
  assert.deepEqual(read(), [false, null, 'waitingForGps']);
});

for (const [problem, change] of Object.entries({
  locationOff: { isEnabled: false },
  permissionWithdrawn: { permission: 'denied' },
  approximateOnly: { isPrecise: false },
})) {
  test(`${problem} shows after the task reports an error`, async () => {
    const journey = await startJourney();
    journey.phone.access = accessWith(change);
    await journey.deliverAtS(1, []);
    assert.equal(journey.services.recorder.readLive().problem, problem);
  });
}

test('the GPS starts once location is switched on', async () => {
  const journey = await startJourney({ access: accessWith({ isEnabled: false }) });
  assert.equal(journey.phone.notification, null);
  journey.phone.access = accessWith({});
  journey.services.recorder.readLive();
  await new Promise(setImmediate);
  assert.notEqual(journey.phone.notification, null);
});

test('the first Record asks for access, and a refusal starts nothing', async () => {
  const access = accessWith({ permission: 'undetermined' });
  const { services } = await createTestApp({ access, permissionAnswer: 'denied' });
  await assert.rejects(services.recorder.record(), { code: 'recorder.permissionDenied' });
  assert.equal(services.position.state.getState().access.permission, 'denied');
  assert.equal(services.recorder.state.getState().status, 'idle');
});

test('a GPS that will not start leaves the trace paused, and says so', async () => {
  const { services } = await createTestApp();
  services.adapters.location.startUpdates = () => Promise.reject(new Error('not allowed'));
  await assert.rejects(services.recorder.record(), { code: 'recorder.cannotStart' });
  assert.equal(services.recorder.state.getState().trace.state, 'paused');
});

test('the dot follows the user while idle, and none of it is stored', async () => {
  const { services, phone } = await createTestApp();
  const located = services.position.locate();
  await new Promise(setImmediate);
  phone.onWatchedFix(fixAt(0, 0));
  assert.deepEqual(await located, fixAt(0, 0));
  assert.deepEqual(await allStoredPoints(phone.database), []);
  await phone.setForeground(false);
  assert.equal(phone.onWatchedFix, null);
});

test('a batch that arrives minutes late is stored, but neither poses as live nor places a marker', async () => {
  const journey = await startJourney();
  const { recorder } = journey.services;
  await journey.deliverAtS(200, walk(1, 10, { speedMs: 6 }));
  assert.deepEqual([journey.state().trace.pointCount, recorder.readLive().ele], [10, null]);
  await assert.rejects(journey.services.spot.here(), { code: 'markers.errors.noFreshFix' });
});
