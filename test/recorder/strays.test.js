import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRandom } from '../../dev/seeded-random.js';
import { assertNear } from '../helpers/assert-near.js';
import {
  ORIGIN,
  fixAt,
  placeAt,
  secondsOf,
  segmentSizes,
  startJourney,
  walk,
} from '../helpers/journey.js';
import { accept, go, noisyJourney, rest } from '../helpers/noisy-journey.js';

const zones = [{ ...ORIGIN, radiusM: 50 }];

/** Fixes in one place, give or take some scatter. */
const stayAt = (eastM, fromS, count, everyS) =>
  Array.from({ length: count }, (_, index) =>
    fixAt(fromS + index * everyS, 15 * Math.sin(2 * index), { eastM, accuracyM: 20 }),
  );

for (const everyS of [1, 20, 120]) {
  for (const count of [1, 2, 5]) {
    test(`${count} strays in a row out of a zone, ${everyS} s apart, are not stored`, () => {
      for (const eastM of [70, 460, 4000]) {
        const fixes = [
          ...stayAt(0, 0, 5, everyS),
          ...stayAt(eastM, 5 * everyS, count, everyS),
          ...stayAt(0, 10 * everyS, 5, everyS),
          ...stayAt(-eastM, 15 * everyS, count, everyS),
        ];
        assert.deepEqual(accept(fixes, { zones }).points, []);
      }
    });
  }
}

test('nor are they when every fix at home is too poor to store', () => {
  const home = stayAt(0, 0, 5, 20).map((fix) => ({ ...fix, accuracyM: 65 }));
  assert.deepEqual(accept([...home, ...stayAt(460, 100, 5, 20)], { zones }).points, []);
});

test('nor is a run of strays that lasts for hours', () => {
  const outside = walk(9000, 9100).map((fix, index) => ({ ...fix, ...placeAt(60 + 6 * index) }));
  const fixes = [...stayAt(0, 0, 5, 20), ...stayAt(460, 100, 4000, 2), ...outside];
  assert.deepEqual(secondsOf(accept(fixes, { zones }).points), secondsOf(outside));
});

test('nor are widely scattered strays that line up by chance', () => {
  const random = createRandom(2027);
  const scatterM = () => 55 * (random() + random() + random() - 1.5);
  const night = Array.from({ length: 8000 }, (_, index) => {
    const isHome = index % 40 < 10;
    const [northM, eastM] = isHome ? [0, 0] : [scatterM(), 460 + scatterM()];
    return fixAt(5 * index, northM, { eastM, accuracyM: 25 });
  });
  assert.deepEqual(accept(night, { zones }).points, []);
});

test('a short walk out with poor fixes is kept when the trace stops', () => {
  const outside = walk(60, 180, { speedMs: 1, accuracyM: 25 });
  assertNear(accept([...stayAt(0, 0, 3, 20), ...outside], { zones }).summary.distanceM, 120, 10);
});

test('nor are strays that come straight after Record or Resume', async () => {
  const journey = await startJourney({ zones });
  await journey.live([...stayAt(460, 0, 5, 20), ...stayAt(0, 100, 5, 20)]);
  await journey.services.recorder.pause();
  journey.waitUntilS(300);
  await journey.services.recorder.resume();
  await journey.live([...stayAt(-460, 320, 5, 20), ...stayAt(0, 420, 5, 20)]);
  assert.equal(journey.state().trace.pointCount, 0);
});

test('poor first fixes near a zone are all kept if none falls into it', async () => {
  const settings = { recordMode: 'time', intervalS: 1 };
  assert.equal(accept(stayAt(460, 0, 5, 20), { zones, settings }).points.length, 5);

  const journey = await startJourney({ zones });
  const fixes = walk(0, 20, { eastM: 460, accuracyM: 20 });
  await journey.live(fixes);
  assert.deepEqual(secondsOf(await journey.storedPoints()), secondsOf(fixes));
});

test('strays leave the recording paused, and add no time', async () => {
  const journey = await startJourney({ zones });
  await journey.live([...stayAt(0, 0, 5, 20), ...stayAt(460, 100, 5, 20)]);
  assert.equal(journey.state().status, 'autoPaused');
  assert.equal(journey.services.recorder.readLive().durationS, 0);
});

test('of hours indoors and then a walk, only the walk is stored', () => {
  for (let seed = 1; seed <= 5; seed += 1) {
    const fixes = noisyJourney([rest(7200, { gpsQuality: 'indoors' }), go(500, 1.4)], { seed });
    const { summary } = accept(fixes, { zones });
    assert.equal(summary.segmentCount, 1);
    assertNear(summary.distanceM, 450, 15);
  }
});

for (const pace of [{ speedMs: 6 }, { speedMs: 1.4, everyS: 10 }, { speedMs: 40, everyS: 70 }]) {
  test(`a real exit after a signal gap is kept whole, at ${pace.speedMs} m/s`, () => {
    const outside = walk(700, 1200, pace);
    const { points } = accept([...stayAt(0, 0, 5, 20), ...outside], { zones });
    assert.deepEqual(segmentSizes(points), [outside.length]);
  });
}

test('strays just before a real exit are dropped from it', () => {
  const outside = walk(200, 230);
  const fixes = [...stayAt(0, 0, 5, 20), ...stayAt(460, 100, 5, 20), ...outside];
  assert.deepEqual(secondsOf(accept(fixes, { zones }).points), secondsOf(outside));
});

test('a long stay elsewhere after a signal gap ends the pause, from when it began', async () => {
  const journey = await startJourney({ zones });
  await journey.live([...stayAt(0, 0, 5, 20), ...stayAt(5000, 1000, 40, 20)]);
  assert.equal(journey.state().status, 'recording');
  assert.equal(journey.services.recorder.readLive().durationS, 39 * 20);
});
