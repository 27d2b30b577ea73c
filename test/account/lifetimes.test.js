import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { HOUR_MS, ORIGIN, fixAt, placeAt, startJourney, walk } from '../helpers/journey.js';
import { addMarkerHere, photoBytes } from '../helpers/survey.js';
import { createTestApp, readAllPoints, storeTrace } from '../helpers/test-app.js';

test('starting again at any step of an erasure loses nothing', async () => {
  const zone = { ...ORIGIN, radiusM: 597 };
  for (let startAtStep = 1, stepCount = Infinity; startAtStep <= stepCount; startAtStep += 1) {
    const { services, phone } = await createTestApp();
    const { id } = await storeTrace(services, walk(0, 1499));
    stepCount = 0;
    phone.beforeSql = () => void (++stepCount === startAtStep && phone.runtime.start());
    await services.zoneCleanup.erase(zone);
    phone.beforeSql = null;
    assert.equal((await readAllPoints(services, await services.traces.get(id))).length, 1400);
  }
});

test('starting again leaves an upload under way', async () => {
  const { services, phone } = await createTestApp();
  const { id } = await storeTrace(services, walk(0, 9));
  await services.traces.claimForUpload(id);
  await phone.runtime.start();
  assert.equal((await services.traces.get(id)).uploadState, 'uploading');
});

for (const nextLogin of ['bob', 'alice']) {
  test(`a stopped trace gains no fix when ${nextLogin} records and fix times step forward`, async () => {
    const journey = await startJourney();
    const { phone } = journey;
    await journey.live(walk(0, 300));
    journey.waitUntilS(330);
    const { trace } = await journey.finish();

    const { preferences, recorder } = await phone.signIn(nextLogin);
    if (nextLogin === 'bob')
      await preferences.saveZone({ name: 'Home', ...placeAt(2000), radiusM: 2000 });
    journey.waitUntilS(335);
    await recorder.record();
    await journey.live(walk(336, 420));
    await journey.live(walk(421, 440), (fix) => ({ ...fix, timeMs: fix.timeMs + 90_000 }));

    const { traces } = await phone.signIn('alice');
    assert.equal((await traces.get(trace.id)).pointCount, 301);
  });
}

test("the last account's handover does not switch off the next one's GPS", async () => {
  const sleeps = [];
  const journey = await startJourney({ onSleep: () => new Promise((wake) => sleeps.push(wake)) });
  await journey.live(walk(0, 9));
  await (await journey.phone.signIn('bob')).recorder.record();
  sleeps.forEach((wake) => wake());
  await new Promise(setImmediate);
  assert.notEqual(journey.phone.notification, null);
});

test('a trace left paused by a lost account record waits for its owner, and blocks nobody', async () => {
  const journey = await startJourney();
  await journey.live(walk(0, 9));
  journey.phone.values.delete('treadline.account');
  await journey.relaunch();
  await journey.deliverAtS(10, [fixAt(10, 60)]);
  assert.equal(journey.phone.notification, null);

  await (await journey.phone.signIn('bob')).recorder.record();
  assert.equal(journey.state().trace.pointCount, 0);
  await journey.phone.signIn('alice');
  assert.deepEqual([journey.state().status, journey.state().trace.pointCount], ['paused', 10]);
});

for (const [event, leave] of Object.entries({
  'another account’s sign-in': (phone) => phone.signIn('bob'),
  'Sign out': (phone) => phone.services.auth.signOut(),
})) {
  test(`at ${event}, a trace too short to save waits in silence with its markers`, async () => {
    const journey = await startJourney({ settings: { distanceM: 100 } });
    const { phone } = journey;
    await journey.live(walk(0, 5));
    const marker = await addMarkerHere(journey.services, { photo: photoBytes() });
    await journey.services.recorder.pause();
    await leave(phone);
    await phone.wait(HOUR_MS);
    assert.deepEqual([phone.notification, phone.soundedAlerts], [null, []]);

    const { markers } = await phone.signIn('alice');
    assert.equal(journey.state().status, 'paused');
    assert.deepEqual(await markers.list(journey.state().trace.id), [marker]);
    assert.deepEqual([...phone.attachments.keys()], [marker.photo]);
  });
}

describe('a bug', () => {
  test('is reported once, with its kind and stack and none of its words', async () => {
    const { services, phone } = await createTestApp();
    const error = new RangeError('No zone\n    at 51.5007,-0.1246');
    [error, error].forEach(services.reportError);
    const [{ kind, stack, ...rest }, ...others] = phone.errorReports;
    assert.deepEqual([kind, rest, others], ['RangeError', {}, []]);
    assert.match(stack, /^ +at .*lifetimes\.test\.js/);
    assert.doesNotMatch(stack, /51\.5|No zone/);
  });

  test('in the recorder is not blamed on the zones or the storage', async (t) => {
    const journey = await startJourney();
    t.mock.method(journey.services.preferences, 'load', async () => ({ settings: null }));
    await journey.live(walk(0, 9));
    assert.equal(journey.services.recorder.readLive().problem, 'appFault');
    assert.equal(journey.phone.errorReports[0].kind, 'TypeError');
  });

  test('in the sync before an upload is not blamed on the zones', async (t) => {
    const { services, phone } = await createTestApp();
    const { id } = await storeTrace(services, walk(0, 9), { description: 'Lane' });
    t.mock.method(services.sync, 'syncNow', () => Promise.reject(new TypeError('A bug')));
    assert.equal((await services.uploader.upload(id)).lastError, 'storage.unexpected');
    assert.equal(phone.errorReports[0].kind, 'TypeError');
  });

  test('that names an unknown field throws, and is not blamed on the storage', async () => {
    const { services } = await createTestApp();
    const { id } = await storeTrace(services, walk(0, 9));
    await assert.rejects(services.traces.update(id, { descripton: 'Lane' }), TypeError);
    await assert.rejects(services.markers.update(id, 'any', { notes: 'Gate' }), TypeError);
  });

  test('is not what a full disk is', async () => {
    const journey = await startJourney();
    journey.phone.beforeSql = () => assert.fail('database or disk is full');
    await journey.live(walk(0, 9));
    assert.deepEqual(journey.phone.errorReports, []);
  });
});
