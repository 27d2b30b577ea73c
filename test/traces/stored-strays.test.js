import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDiskReserve } from '../../dev/node/disk-reserve.js';
import { createMemoryDatabase } from '../../dev/node/sqlite.js';
import { createRandom } from '../../dev/seeded-random.js';
import { destination, distanceM } from '../../src/rules/geo.js';
import { createZoneGate } from '../../src/rules/zones.js';
import { createTraceStorage } from '../../src/services/storage/trace-storage.js';
import { createPublishing } from '../../src/services/traces/publishing.js';
import { FOUND_WITHIN_M, fittingErrorM } from '../helpers/circle-fit.js';
import { ORIGIN, START_MS, fixAt, placeAt, walk } from '../helpers/journey.js';
import { accept } from '../helpers/noisy-journey.js';
import { createTestApp, storeTrace } from '../helpers/test-app.js';

const USER_COUNT = 150;
const STRAY_OFFSET_M = 460;
const FIX_INTERVAL_S = 20;
const NIGHT_FIX_COUNT = 24;
const WALK_FIX_COUNT = 24;

/** Fixes at home, with two runs of one to five strays, and then a walk straight away. */
const nightThenWalk = (home, random) => {
  const anyHeading = () => 2 * Math.PI * random();
  const spell = () => {
    const stray = destination(home, anyHeading(), STRAY_OFFSET_M);
    return Array(NIGHT_FIX_COUNT / 2)
      .fill(home)
      .fill(stray, 3, 4 + 5 * random());
  };
  const headingRad = anyHeading();
  const way = Array.from({ length: WALK_FIX_COUNT }, (_, step) =>
    destination(home, headingRad, 28 * step),
  );
  return [...spell(), ...spell(), ...way].map((place, index) =>
    fixAt(FIX_INTERVAL_S * index, 0, {
      ...destination(place, anyHeading(), 12 * random()),
      accuracyM: 20,
    }),
  );
};

const recordedInZone = (fixes, home) => accept(fixes, { zones: [home] }).points;
const storedWithStrays = (fixes, home) => createZoneGate([home])(fixes);
const storedBeforeZone = (fixes) => fixes;
const NIGHTS = [
  recordedInZone,
  recordedInZone,
  storedWithStrays,
  storedWithStrays,
  storedBeforeZone,
];

const pointsOf = ({ ranges }, points) =>
  ranges.flatMap(({ fromSeq, toSeq }) => points.slice(fromSeq, toSeq + 1));

/** What someone who looks for the home would fit a circle to. */
const startsOf = (points) =>
  points.filter((point, index) => index === 0 || distanceM(points[index - 1], point) > 100);

const isFound = (home, points) => fittingErrorM(home, startsOf(points)) <= FOUND_WITHIN_M;

test('a circle fitted to nights at home finds few homes; one fitted to their strays finds all', async (context) => {
  const random = createRandom(460);
  const storage = createTraceStorage({
    openDatabase: createMemoryDatabase,
    diskReserve: createDiskReserve(),
  });
  const foundCount = { published: 0, strays: 0 };

  for (let user = 0; user < USER_COUNT; user += 1) {
    const home = { lat: random() * 120 - 60, lon: random() * 340 - 170, radiusM: 50 };
    const preferences = {
      load: async () => ({ zones: [home], publishingSecret: `secret-${user}` }),
    };
    const publishing = createPublishing({ storage, preferences });
    const nights = NIGHTS.map(() => nightThenWalk(home, random));
    const published = [];
    for (const [index, store] of NIGHTS.entries()) {
      const points = store(nights[index], home);
      const track = storage.beginTrack();
      await track.append(points);
      const trace = {
        id: 'night',
        ownerId: user,
        trackKey: await track.key(),
        storedPointCount: points.length,
      };
      published.push(...pointsOf(await publishing.plan(trace), points));
    }

    assert.ok(published.length > 5 * NIGHTS.length, 'the walks are published');
    assert.deepEqual(
      published.filter(({ timeMs }) => timeMs < START_MS + 1000 * FIX_INTERVAL_S * NIGHT_FIX_COUNT),
      [],
    );
    const strays = nights
      .flatMap((fixes) => fixes.slice(0, NIGHT_FIX_COUNT))
      .filter((fix) => distanceM(fix, home) > home.radiusM);
    foundCount.published += Number(isFound(home, published));
    foundCount.strays += Number(isFound(home, strays));
  }

  context.diagnostic(`homes found, of ${USER_COUNT}: ${JSON.stringify(foundCount)}`);
  assert.equal(foundCount.strays, USER_COUNT);
  assert.ok(foundCount.published <= 0.1 * USER_COUNT);
});

test('a trace that never enters a zone loses its strays there, and keeps a lone point far away', async () => {
  const { services } = await createTestApp();
  await services.preferences.saveZone({ name: 'Home', ...placeAt(0, 900), radiusM: 50 });
  const points = [
    fixAt(0, 700, { segment: 0 }),
    ...walk(10, 30, { segment: 1 }),
    fixAt(900, 20_000, { segment: 2 }),
  ];
  const { ranges, withheld } = await services.publishing.plan(await storeTrace(services, points));
  assert.deepEqual(ranges, [{ fromSeq: 1, toSeq: 22 }]);
  assert.deepEqual([withheld.pointCount, withheld.zones[0].name], [1, 'Home']);
});

/** Of fixes at home that move north in even steps, stay a while and then fall back. */
const publishedCountOf = async ({ stepCount, everyS, stepM = 900 / stepCount, ...fields }) => {
  const { services } = await createTestApp();
  const zone = await services.preferences.saveZone({ name: 'Home', ...ORIGIN, radiusM: 50 });
  const way = Array.from({ length: stepCount + 5 }, (_, step) => Math.min(step, stepCount) * stepM);
  const fixes = [0, 0, ...way, 0, 0].map((northM, index) =>
    fixAt(everyS * index, northM, { eastM: 9 * Math.sin(2 * index), accuracyM: 25, ...fields }),
  );
  const trace = await storeTrace(services, recordedInZone(fixes, zone));
  return (await services.publishing.plan(trace)).pointCount;
};

test('a stray that glides out of a zone is not published', async () => {
  for (const [stepCount, everyS] of [
    [3, 1],
    [30, 1],
    [4, 20],
    [10, 20],
  ]) {
    assert.equal(await publishedCountOf({ stepCount, everyS }), 0, `${stepCount}, ${everyS} s`);
  }
});

test('the same way is published if it has a speed, good fixes, a walk’s pace or no end nearby', async () => {
  const drive = { stepCount: 4, everyS: 20 };
  for (const sign of [{ speedMs: 11 }, { accuracyM: 8 }, { stepCount: 30 }, { stepM: 1000 }]) {
    assert.ok((await publishedCountOf({ ...drive, ...sign })) >= 3, JSON.stringify(sign));
  }
});

test('the last steps of a walk out of a zone, and the first of one into it, are no strays', async () => {
  const { services } = await createTestApp();
  const zone = { name: 'Home', ...ORIGIN, radiusM: 100, hasPublishingCircle: false };
  await services.preferences.saveZone(zone);
  const trace = await storeTrace(services, walk(-18, 18));
  assert.equal((await services.publishing.plan(trace)).pointCount, 4);
});
