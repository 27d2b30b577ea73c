import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createRandom } from '../../dev/seeded-random.js';
import { destination } from '../../src/rules/geo.js';
import { wholeRange } from '../../src/rules/track/ranges.js';
import { assertNear } from '../helpers/assert-near.js';
import {
  EAST_RAD,
  fixAt,
  secondsOf,
  segmentSizes,
  startJourney,
  walk,
} from '../helpers/journey.js';

const EVERY_SECOND = { recordMode: 'time', intervalS: 1 };

const record = async (fixes, options) => {
  const journey = await startJourney(options);
  await journey.live(fixes);
  return { journey, ...(await journey.finish()) };
};

describe('spikes', () => {
  for (const eastM of [300, 5000]) {
    for (const everyS of [1, 5, 30]) {
      test(`one ${eastM} m off a walk with a fix every ${everyS} s is dropped`, async () => {
        const fixes = walk(0, 20 * everyS, { speedMs: 1.4, everyS });
        const spiked = fixes.with(10, fixAt(10 * everyS, 14 * everyS, { eastM }));
        const { trace, points } = await record(spiked, { settings: EVERY_SECOND });
        assert.deepEqual(secondsOf(points), secondsOf(fixes.toSpliced(10, 1)));
        assertNear(trace.distanceM, 28 * everyS, 0.1);
      });
    }
  }

  for (const everyS of [1, 5]) {
    for (const offsetsM of [
      { 0: 300 },
      { 0: 5000 },
      { 1: 300 },
      { 9: 5000, 10: 300 },
      { 8: 300, 9: -900, 10: 300 },
    ]) {
      test(`${JSON.stringify(offsetsM)} (fix: metres off), with a fix every ${everyS} s, are dropped`, async () => {
        const fixes = walk(0, 20 * everyS, { speedMs: 1.4, everyS });
        const spiked = fixes.map((fix, index) => ({
          ...fix,
          ...destination(fix, EAST_RAD, offsetsM[index] ?? 0),
        }));
        const { trace, points } = await record(spiked, { settings: EVERY_SECOND });
        assert.deepEqual(
          secondsOf(points),
          secondsOf(fixes.filter((_, index) => !offsetsM[index])),
        );
        assert.equal(trace.segmentCount, 1);
      });
    }
  }

  test('one just before a jump, or just after a dropout, is dropped', async () => {
    const beforeJump = [
      ...walk(0, 9),
      fixAt(10, 60, { eastM: -5000 }),
      ...walk(11, 19, { eastM: 2000 }),
    ];
    assert.deepEqual(segmentSizes((await record(beforeJump)).points), [10, 9]);
    const afterDropout = [fixAt(0, 0), fixAt(5, 7), fixAt(63, 88, { eastM: 300 }), fixAt(64, 90)];
    assert.deepEqual(secondsOf((await record(afterDropout)).points), [0, 5, 64]);
  });

  test('one off a train’s line is dropped', async () => {
    const { points } = await record(
      walk(0, 20, { speedMs: 83 }).with(10, fixAt(10, 830, { eastM: 300 })),
    );
    assert.deepEqual(segmentSizes(points), [20]);
  });

  test('one just before Stop is dropped', async () => {
    const { points } = await record([...walk(0, 5), fixAt(6, 36, { eastM: 300 })]);
    assert.deepEqual(segmentSizes(points), [6]);
  });
});

describe('fast travel is kept whole', () => {
  for (const speedKmh of [300, 900]) {
    for (const everyS of [1, 10]) {
      test(`${speedKmh} km/h with a fix every ${everyS} s`, async () => {
        const { trace, points } = await record(
          walk(0, 60 * everyS, { speedMs: speedKmh / 3.6, everyS }),
        );
        assert.deepEqual(segmentSizes(points), [61]);
        assertNear(trace.distanceM, (60 * everyS * speedKmh) / 3.6, 1);
      });
    }
  }

  test('from a standstill to take-off', async () => {
    const { points } = await record(
      Array.from({ length: 80 }, (_, timeS) => fixAt(timeS, 1.5 * timeS ** 2)),
      {
        settings: EVERY_SECOND,
      },
    );
    assert.deepEqual(segmentSizes(points), [80]);
  });
});

describe('segments', () => {
  for (const eastM of [300, 5000]) {
    test(`a position that jumps ${eastM} m and stays starts one, and loses no point`, async () => {
      const { trace, points } = await record([...walk(0, 9), ...walk(10, 19, { eastM })]);
      assert.deepEqual(segmentSizes(points), [10, 10]);
      assertNear(trace.distanceM, 108, 0.1);
    });
  }

  test('so does a jump between sparse fixes', async () => {
    const pace = { speedMs: 1.4, everyS: 10 };
    const { points } = await record([
      ...walk(0, 40, pace),
      ...walk(50, 90, { ...pace, eastM: 300 }),
    ]);
    assert.deepEqual(segmentSizes(points), [5, 5]);
  });

  test('over 60 s with no usable fix, and over 100 m, starts one with no distance across', async () => {
    const fixes = [
      ...walk(0, 4),
      ...walk(5, 64, { accuracyM: 80 }),
      fixAt(65, 125),
      fixAt(66, 131),
    ];
    const { trace, points } = await record(fixes);
    assert.deepEqual(segmentSizes(points), [5, 2]);
    assertNear(trace.distanceM, 30, 0.1);
  });

  test('a gap of only 60 s, or of under 100 m, starts none', async () => {
    const { points } = await record([
      fixAt(0, 0),
      fixAt(60, 400),
      fixAt(600, 499),
      fixAt(601, 505),
    ]);
    assert.deepEqual(segmentSizes(points), [4]);
  });

  test('a long rest with good fixes starts none, and is not moving time', async () => {
    const rest = Array.from({ length: 120 }, (_, index) => fixAt(10 + 5 * index, 24));
    const { trace, points } = await record([
      ...walk(0, 4),
      ...rest,
      fixAt(610, 130),
      fixAt(611, 150),
    ]);
    assert.deepEqual(segmentSizes(points), [7]);
    assert.equal(trace.movingS, 5);
  });
});

describe('unknown values', () => {
  test('unknown accuracy and impossible coordinates are dropped', async () => {
    const faults = [
      ...[null, undefined, NaN, 0, -1].map((accuracyM) => ({ accuracyM })),
      ...[NaN, null, '48', 90.1].map((lat) => ({ lat })),
      ...[Infinity, -180.1].map((lon) => ({ lon })),
    ];
    const bad = faults.map((fault, index) => fixAt(1 + index, 6 + 6 * index, fault));
    assert.deepEqual(
      secondsOf((await record([fixAt(0, 0), ...bad, fixAt(20, 90)])).points),
      [0, 20],
    );
  });

  test('unknown speed and altitude are stored as null', async () => {
    const { points } = await record([
      fixAt(0, 0, { speedMs: -1, ele: NaN }),
      fixAt(1, 6, { speedMs: undefined, ele: undefined }),
      fixAt(2, 12, { speedMs: 0, ele: 0 }),
    ]);
    assert.deepEqual(
      points.map(({ speedMs, ele }) => [speedMs, ele]),
      [
        [null, null],
        [null, null],
        [0, 0],
      ],
    );
  });
});

describe('the ends of the map', () => {
  const along = (start, headingRad) =>
    Array.from({ length: 101 }, (_, timeS) =>
      fixAt(timeS, 0, destination(start, headingRad, 10 * timeS)),
    );
  const ACROSS_180 = along({ lat: -16.8, lon: 179.995 }, EAST_RAD);
  const ACROSS_POLE = along({ lat: 89.9955, lon: 20 }, 0);

  test('crossing 180° gives the right distance, a continuous line and narrow bounds', async () => {
    const { journey, trace } = await record(ACROSS_180);
    assertNear(trace.distanceM, 1000, 0.1);
    assertNear(trace.bounds[2] - trace.bounds[0], 0.0094, 0.0001);
    const [line] = await journey.services.review.readLine(trace, [wholeRange(trace)], null);
    assert.ok(line.every(([lon]) => lon > 179.99 && lon < 180.01));
  });

  test('crossing the pole gives the right distance', async () => {
    assertNear((await record(ACROSS_POLE)).trace.distanceM, 1000, 0.1);
  });

  for (const [where, fixes] of Object.entries({
    'on 180°': ACROSS_180,
    'on the pole': ACROSS_POLE,
  })) {
    test(`a zone ${where} covers both sides`, async () => {
      const { lat, lon } = fixes[50];
      const { points } = await record(fixes, { zones: [{ lat, lon, radiusM: 205 }] });
      assert.deepEqual(segmentSizes(points), [30, 30]);
    });
  }
});

describe('ascent', () => {
  const noisyWalk = (heightAt, { seed, everyS }) => {
    const random = createRandom(seed);
    return walk(0, 900 * everyS, { speedMs: 1.4, everyS }).map((fix, index) => ({
      ...fix,
      ele: heightAt(index / 900) + 6 * random() - 3,
    }));
  };

  test('of twenty 15 m hills is 300 m, and one wild altitude adds nothing', async () => {
    const hills = walk(0, 1200).map((fix, index) => ({
      ...fix,
      ele: 15 - Math.abs((index % 60) - 30) / 2,
    }));
    hills[500].ele = 200;
    assertNear((await record(hills)).trace.ascentM, 300, 15);
  });

  for (const everyS of [1, 4, 30]) {
    test(`of a flat walk with ±3 m of noise every ${everyS} s is near 0`, async () => {
      const { trace } = await record(
        noisyWalk(() => 100, { seed: everyS, everyS }),
        { settings: EVERY_SECOND },
      );
      assertNear(trace.ascentM + trace.descentM, 0, 1);
    });

    test(`of a noisy 300 m climb, fixed every ${everyS} s, is within 5%, live and saved`, async () => {
      const journey = await startJourney();
      await journey.live(noisyWalk((share) => 300 * share, { seed: everyS, everyS }));
      const liveAscentM = journey.state().trace.ascentM;
      const { trace } = await journey.finish();
      assertNear(trace.ascentM, 300, 15);
      assert.equal(trace.ascentM, liveAscentM);
      assert.equal(
        (await journey.services.review.readFigures(trace, wholeRange(trace))).ascentM,
        liveAscentM,
      );
    });
  }
});
