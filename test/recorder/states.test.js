import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { assertNear } from '../helpers/assert-near.js';
import {
  START_MS,
  fixAt,
  secondsOf,
  segmentSizes,
  startJourney,
  walk,
} from '../helpers/journey.js';
import { createTestApp } from '../helpers/test-app.js';

const countRows = async (phone, table) =>
  (await phone.database.getAllAsync(`SELECT count(*) AS count FROM ${table}`))[0].count;

describe('acceptance', () => {
  test('distance mode keeps a fix at least distanceM from the last kept point', async () => {
    const journey = await startJourney({ settings: { distanceM: 10 } });
    await journey.live([0, 9.9, 10.1, 15, 20, 20.2].map((northM, index) => fixAt(index, northM)));
    assert.deepEqual(secondsOf(await journey.storedPoints()), [0, 2, 5]);
  });

  test('time mode keeps a fix at least intervalS after the last kept point, moving or not', async () => {
    const journey = await startJourney({ settings: { recordMode: 'time', intervalS: 3 } });
    await journey.live([0, 2.9, 3, 5, 7].map((timeS) => fixAt(timeS, 0)));
    assert.deepEqual(secondsOf(await journey.storedPoints()), [0, 3, 7]);
  });

  test('a fix worse than maxAccuracyM is dropped, from the next fix after a change', async () => {
    const journey = await startJourney();
    await journey.live([fixAt(0, 0, { accuracyM: 30 }), fixAt(1, 10, { accuracyM: 30.1 })]);
    await journey.services.preferences.changeSettings({ maxAccuracyM: 10 });
    await journey.live([fixAt(2, 20, { accuracyM: 11 }), fixAt(3, 30, { accuracyM: 10 })]);
    assert.deepEqual(secondsOf(await journey.storedPoints()), [0, 3]);
  });
});

describe('states', () => {
  test('Record, Pause, Resume and Stop move through them, and the GPS follows', async () => {
    const journey = await startJourney();
    const { recorder } = journey.services;
    const seen = () => [
      journey.state().status,
      journey.state().trace?.state,
      journey.phone.notification !== null,
    ];
    assert.deepEqual(seen(), ['recording', 'recording', true]);
    await journey.live(walk(1, 10));
    await recorder.pause();
    await new Promise(setImmediate);
    assert.deepEqual(seen(), ['paused', 'paused', false]);
    journey.waitUntilS(20);
    await recorder.resume();
    assert.deepEqual(seen(), ['recording', 'recording', true]);
    await journey.live(walk(21, 25));
    const { trace, points } = await journey.finish();
    await new Promise(setImmediate);
    assert.deepEqual(seen(), ['idle', undefined, false]);

    assert.deepEqual(segmentSizes(points), [10, 5]);
    assertNear(trace.distanceM, 6 * (9 + 4), 0.1);
    assert.deepEqual(
      [trace.state, trace.durationS, trace.startedAt, trace.endedAt],
      ['finished', 15, START_MS, START_MS + 25_000],
    );
  });

  test('a new trace has the date for a name, no description and the default visibility', async () => {
    const { trace } = (
      await startJourney({ settings: { defaultVisibility: 'identifiable' } })
    ).state();
    assert.match(trace.name, /^Trace 2026-0[56]-\d\d$/);
    assert.deepEqual(
      [trace.description, trace.visibility, trace.uploadState],
      ['', 'identifiable', 'local'],
    );
  });

  test('Pause, Resume and Stop do nothing when idle', async () => {
    const { services, phone } = await createTestApp();
    await services.recorder.pause();
    await services.recorder.resume();
    assert.deepEqual(await services.recorder.stop(), { trace: null, isDiscarded: false });
    assert.equal(await countRows(phone, 'traces'), 0);
  });

  test('double taps make one trace and finish it once', async () => {
    const { services, phone } = await createTestApp({ nowMs: START_MS });
    await Promise.all([services.recorder.record(), services.recorder.record()]);
    phone.passTime(3000);
    await services.recorder.receiveFixes(walk(1, 3));
    const stops = await Promise.all([services.recorder.stop(), services.recorder.stop()]);
    assert.deepEqual(
      stops.map(({ trace }) => trace.pointCount),
      [3, 3],
    );
    assert.equal(await countRows(phone, 'traces'), 1);
  });

  test('the location task outlives Stop by a moment, to hand over its last fixes', async () => {
    const journey = await startJourney();
    let wake;
    journey.phone.onSleep = () => new Promise((resolve) => (wake = resolve));
    await journey.deliverAtS(5, walk(1, 3));
    const { trace } = await journey.finish();
    await journey.deliverAtS(5.5, walk(4, 5));
    assert.notEqual(journey.phone.notification, null);
    wake();
    await new Promise(setImmediate);
    assert.equal(journey.phone.notification, null);
    assert.equal((await journey.services.traces.get(trace.id)).pointCount, 5);
  });

  test('Stop racing batches keeps them all', async () => {
    const journey = await startJourney();
    const { recorder, traces } = journey.services;
    journey.waitUntilS(10);
    await Promise.all([
      recorder.receiveFixes(walk(1, 5)),
      recorder.stop(),
      recorder.receiveFixes(walk(6, 10)),
    ]);
    assert.deepEqual(
      (await traces.list()).map((trace) => trace.pointCount),
      [10],
    );
  });

  for (const pointCount of [0, 1]) {
    test(`a trace of ${pointCount} points is discarded`, async () => {
      const journey = await startJourney();
      await journey.live(walk(1, pointCount));
      assert.deepEqual(await journey.services.recorder.stop(), { trace: null, isDiscarded: true });
      for (const table of ['traces', 'tracks', 'packs'])
        assert.equal(await countRows(journey.phone, table), 0);
    });
  }

  test('sign-out finishes and keeps the recording, and nobody records until signed in', async () => {
    const journey = await startJourney();
    await journey.live(walk(1, 3));
    await journey.services.auth.signOut();
    assert.deepEqual([journey.services.recorder, journey.phone.notification], [undefined, null]);
    const { traces } = await journey.phone.signIn();
    assert.deepEqual(
      (await traces.list()).map((trace) => trace.pointCount),
      [3],
    );
  });
});

describe('after a kill', () => {
  test('the trace reopens as paused, says when it stopped, and resumes in a new segment', async () => {
    const journey = await startJourney();
    await journey.live(walk(1, 10));
    journey.waitUntilS(12);
    await journey.relaunch();
    const { status, notice, tail } = journey.state();
    assert.deepEqual([status, tail[0].length, journey.phone.notification], ['paused', 10, null]);
    assert.deepEqual(notice, { kind: 'killed', stoppedAtMs: START_MS + 10_000 });

    await journey.services.recorder.resume();
    assert.equal(journey.state().notice, null);
    await journey.live(walk(13, 15));
    const { trace, points } = await journey.finish();
    assert.deepEqual([segmentSizes(points), trace.durationS], [[10, 3], 13]);
  });

  test('a task restored with no screens stores nothing, and the user is told later, once', async () => {
    const journey = await startJourney();
    await journey.live(walk(1, 3));
    await journey.phone.launch();
    await journey.live(walk(4, 9));
    assert.equal(journey.phone.notification, null);
    await journey.relaunch();
    assert.deepEqual(
      [journey.state().trace.pointCount, journey.state().notice.kind],
      [3, 'killed'],
    );
    await journey.services.recorder.dismissNotice();
    await journey.relaunch();
    assert.deepEqual([journey.state().status, journey.state().notice], ['paused', null]);
  });

  test('a draft with no points can be stopped', async () => {
    const journey = await startJourney();
    assert.equal((await (await journey.relaunch()).recorder.stop()).isDiscarded, true);
  });
});
