import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import * as fc from 'fast-check';
import { distanceM } from '../../src/rules/geo.js';
import { createRestHold } from '../../src/rules/recording/rest-hold.js';
import { assertNear } from '../helpers/assert-near.js';
import { fixAt, placeAt, segmentSizes, startJourney } from '../helpers/journey.js';
import { accept, go, noisyJourney, rest } from '../helpers/noisy-journey.js';

const SPEED_STYLES = ['android', 'ios', 'unknown', 'alwaysZero'];
const EVERY_TWO_SECONDS = { recordMode: 'time', intervalS: 2 };
const PROPERTY_RUNS = { seed: 2027, numRuns: 60 };

const receivers = fc.record({ seed: fc.nat(), speedStyle: fc.constantFrom(...SPEED_STYLES) });
const pacesMps = fc.integer({ min: 3, max: 60 }).map((tenths) => tenths / 10);

/** How far the true way gets from the nearest point. */
const worstMissM = (fixes, points) =>
  Math.max(...fixes.map(({ truth }) => Math.min(...points.map((to) => distanceM(truth, to)))));

test('a rest of any length, in any noise and between any paces, adds next to nothing', () => {
  const rests = fc.record({
    seconds: fc.integer({ min: 30, max: 5400 }),
    gpsQuality: fc.constantFrom('exact', 'openSky', 'town', 'indoors'),
    everyS: fc.constantFrom(1, 5, 30),
  });
  const allowedM = { exact: 20, openSky: 25, town: 70, indoors: 160 };
  fc.assert(
    fc.property(receivers, pacesMps, rests, (receiver, paceMps, { seconds, ...conditions }) => {
      const stages = [go(200, paceMps), rest(seconds, conditions), go(200, paceMps)];
      const { summary } = accept(noisyJourney(stages, receiver));
      assertNear(summary.distanceM, 400, allowedM[conditions.gpsQuality]);
      assertNear(summary.ascentM, 0, 12);
    }),
    PROPERTY_RUNS,
  );
});

test('a winding way with stops stays whole at any pace, and each point is a fix as it came', () => {
  const stopsS = fc.array(fc.integer({ min: 5, max: 300 }), { minLength: 1, maxLength: 4 });
  fc.assert(
    fc.property(receivers, pacesMps, stopsS, (receiver, paceMps, stops) => {
      const stages = stops.flatMap((seconds) => [rest(seconds), go(60, paceMps, { turnRad: 1 })]);
      const fixes = noisyJourney(stages, receiver);
      const { points } = accept(fixes);
      assertNear(worstMissM(fixes, points), 0, 12);
      for (const point of points) {
        assertNear(
          distanceM(
            point,
            fixes.find(({ timeMs }) => timeMs === point.timeMs),
          ),
          0,
          0.02,
        );
      }
    }),
    PROPERTY_RUNS,
  );
});

for (const speedStyle of SPEED_STYLES) {
  describe(`with speeds reported as ${speedStyle}`, () => {
    const journeyOf = (stages) => noisyJourney(stages, { speedStyle });

    test('a loop 24 m across between two rests stays whole', () => {
      const fixes = journeyOf([rest(180), go(75, 1.2, { turnRad: 2 * Math.PI }), rest(180)]);
      assertNear(accept(fixes).summary.distanceM, 75, 12);
    });

    test('so does one in town, where it lies within the drift radius', () => {
      const stages = [rest(180), go(75, 1.2, { turnRad: 2 * Math.PI }), rest(180)];
      for (let seed = 1; seed <= 5; seed += 1) {
        const fixes = noisyJourney(stages, { seed, speedStyle, gpsQuality: 'town' });
        assertNear(accept(fixes).summary.distanceM, 80, 20);
      }
    });

    test('so does a stroll round one of any size, at any pace', () => {
      for (const acrossM of [12, 16, 24, 40]) {
        for (const paceMps of [0.3, 0.5, 0.8]) {
          const loop = go(Math.PI * acrossM, paceMps, { turnRad: 2 * Math.PI });
          const fixes = journeyOf([rest(120), loop, rest(120)]);
          assertNear(worstMissM(fixes, accept(fixes).points), 0, 9);
        }
      }
    });

    test('a slow climb keeps every leg of its hairpin bends', () => {
      for (const paceMps of [0.3, 0.5, 0.8]) {
        const bend = [1.4, -1.4].map((headingRad) => go(25, paceMps, { headingRad }));
        const fixes = journeyOf(Array(6).fill(bend).flat());
        assertNear(worstMissM(fixes, accept(fixes).points), 0, 9);
      }
    });

    test('a survey from door to door keeps each garden path', () => {
      const house = [
        go(15, 1.2, { headingRad: 0 }),
        go(12, 1.2, { headingRad: Math.PI / 2 }),
        rest(45),
        go(12, 1.2, { headingRad: -Math.PI / 2 }),
      ];
      const fixes = journeyOf(Array(10).fill(house).flat());
      assertNear(worstMissM(fixes, accept(fixes).points), 0, 9);
    });

    test('100 m at a spacing of 10 m is about 10 points, stored without a Stop', async () => {
      const journey = await startJourney({ settings: { distanceM: 10 } });
      await journey.live(journeyOf([rest(60), go(100, 1.4)]));
      assertNear(journey.state().trace.pointCount, 10, 1);
      assertNear(journey.state().trace.distanceM, 100, 10);
    });

    test('five minutes of walking in the background are stored on return', async () => {
      const journey = await startJourney();
      const fixes = journeyOf([rest(60), go(420, 1.4)]);
      await journey.phone.setForeground(false);
      for (let timeS = 5; timeS <= fixes.length; timeS += 5) {
        await journey.deliverAtS(timeS, fixes.slice(timeS - 5, timeS));
      }
      assertNear(worstMissM(fixes, await journey.storedPoints()), 0, 9);
    });
  });
}

test('time mode stores every due point of a rest, all at one place', () => {
  const fixes = noisyJourney([go(70, 1.4), rest(1200, { gpsQuality: 'town' }), go(70, 1.4)]);
  const { points } = accept(fixes, { settings: EVERY_TWO_SECONDS });
  assertNear(points.length, fixes.length / 2, 3);
  const resting = points.slice(60, -60).map(({ lat, lon, ele }) => [lat, lon, ele].join());
  assert.equal(new Set(resting).size, 1);
});

test('a run of strays during a rest adds no point and no segment', () => {
  const fixes = Array.from({ length: 40 }, (_, index) =>
    fixAt(20 * index, 0, { eastM: index >= 20 && index < 26 ? 900 + index : 0 }),
  );
  assert.deepEqual(segmentSizes(accept(fixes).points), [1]);
});

test('a rest on the far side of a signal gap is kept, as one place', () => {
  const elsewhere = noisyJourney([rest(3600)], { origin: placeAt(5000) }).slice(600);
  const { points } = accept([...noisyJourney([rest(120)]), ...elsewhere]);
  assert.deepEqual(segmentSizes(points), [1, 1]);
});

test('the zone check sees the true fix during a rest', async () => {
  const journey = await startJourney({ zones: [{ ...placeAt(55), radiusM: 50 }] });
  await journey.live([fixAt(0, 0), fixAt(30, 0), fixAt(31, 6)]);
  assert.equal(journey.state().status, 'autoPaused');
});

test('a kill soon after setting off costs only the first few steps', async () => {
  const journey = await startJourney();
  const fixes = noisyJourney([rest(60), go(20, 1.4)], { speedStyle: 'unknown' });
  await journey.live(fixes);
  await journey.relaunch();
  assertNear(worstMissM(fixes, await journey.storedPoints()), 0, 7);
});

test('no fix is held for over five minutes, however the position wanders', () => {
  for (const radiusM of [10, 20, 300]) {
    let heldCount = 0;
    const rests = createRestHold(() => (heldCount -= 1));
    for (let timeS = 0; timeS < 2000; timeS += 1) {
      const [northM, eastM] = [Math.cos, Math.sin].map((part) => radiusM * part(2.3 * timeS));
      heldCount += 1;
      rests.offer(timeS < 30 ? fixAt(timeS, 0) : fixAt(timeS, northM, { eastM }), false);
      assert.ok(heldCount <= 301, `${heldCount} are held at ${radiusM} m`);
    }
  }
});
