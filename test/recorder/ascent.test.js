import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertNear } from '../helpers/assert-near.js';
import { importContent } from '../helpers/gpx-files.js';
import { placeAt, startJourney, walk } from '../helpers/journey.js';
import { accept, go, noisyJourney, rest } from '../helpers/noisy-journey.js';
import { createTestApp } from '../helpers/test-app.js';

for (const gpsQuality of ['openSky', 'town']) {
  test(`with ${gpsQuality} altitudes, level ground has no ascent and hills have theirs`, () => {
    for (let seed = 1; seed <= 5; seed += 1) {
      const ascentOf = (risesM) => {
        const stages = risesM.map((riseM) => go(800, 1.4, { riseM }));
        return accept(noisyJourney(stages, { seed, gpsQuality })).summary.ascentM;
      };
      assertNear(ascentOf([0, 0, 0]), 0, 10);
      assertNear(ascentOf([100, 100, 100]), 300, 20);
      assertNear(ascentOf([80, -80, 80]), 160, 30);
    }
  });
}

test('an altitude that settles after a cold start is no climb', () => {
  const fixes = walk(0, 240, { speedMs: 1.4 }).map((fix, timeS) => {
    const errorM = 70 * Math.exp(-timeS / 60);
    return { ...fix, ele: 500 - errorM, eleAccuracyM: 3 + 0.7 * errorM };
  });
  assert.equal(accept(fixes).summary.ascentM, 0);
});

test('with no vertical accuracy, a spell of poor fixes is no hill, and a real one still is', () => {
  const ascentWith = (accuracyM, heightM) => {
    const fixes = walk(0, 300, { speedMs: 1.4 }).map((fix, timeS) =>
      timeS > 100 && timeS < 200 ? { ...fix, accuracyM, ele: 500 + heightM } : { ...fix, ele: 500 },
    );
    return accept(fixes).summary.ascentM;
  };
  assert.equal(ascentWith(20, 25), 0);
  assertNear(ascentWith(5, 25), 25, 8);
  assertNear(ascentWith(20, 100), 100, 20);
});

test('a climb counts in full although its accuracy keeps changing', () => {
  for (const everyS of [1, 7, 40]) {
    const fixes = walk(0, 1500, { speedMs: 1.4 }).map((fix, timeS) => ({
      ...fix,
      ele: timeS / 5,
      eleAccuracyM: [3, 12, 4, 8][Math.floor(timeS / everyS) % 4],
    }));
    assertNear(accept(fixes).summary.ascentM, 300, 15);
  }
});

test('ascent is the same live, saved and restored, also after a zone is erased', async () => {
  const climbOf = ({ ascentM, descentM }) => ({ ascentM, descentM });
  const journey = await startJourney();
  const restore = async () => {
    await journey.services.backup.exportAll();
    const other = await createTestApp();
    await importContent(other.services, journey.phone.sharedFiles.at(-1).bytes);
    return climbOf((await other.services.traces.list())[0]);
  };
  const stages = [go(600, 1.4, { riseM: 60 }), rest(300, { gpsQuality: 'indoors' }), go(1200, 1.4)];
  await journey.live(noisyJourney(stages, { gpsQuality: 'town', everyS: 2 }));
  const live = climbOf(journey.state().trace);
  assertNear(live.ascentM, 60, 25);
  assert.deepEqual(climbOf((await journey.finish()).trace), live);
  assert.deepEqual(await restore(), live);

  await journey.services.zoneCleanup.erase({ ...placeAt(400), radiusM: 80 });
  assert.deepEqual(await restore(), climbOf((await journey.services.traces.list())[0]));
});
