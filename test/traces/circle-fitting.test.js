import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDiskReserve } from '../../dev/node/disk-reserve.js';
import { createMemoryDatabase } from '../../dev/node/sqlite.js';
import { createRandom } from '../../dev/seeded-random.js';
import { destination } from '../../src/rules/geo.js';
import { createTraceStorage } from '../../src/services/storage/trace-storage.js';
import { createPublishing } from '../../src/services/traces/publishing.js';
import { FOUND_WITHIN_M, fittingErrorM } from '../helpers/circle-fit.js';

const USER_COUNT = 500;
const TRACKS_PER_USER = 20;
const STEP_M = 20;
const TRACK_LENGTH_M = 480;

/** From just inside the zone's edge, outward. */
const walksFrom = (home, random) =>
  Array.from({ length: TRACKS_PER_USER }, (_, segment) => {
    const [headingRad, firstM] = [random() * 2 * Math.PI, home.radiusM - random() * STEP_M];
    return Array.from({ length: TRACK_LENGTH_M / STEP_M }, (_unused, step) => ({
      ...destination(home, headingRad, firstM + step * STEP_M),
      timeMs: step * 7000,
      segment,
    }));
  }).flat();

test('fitting a circle to published track ends finds few homes; a centred circle gives all away', async (context) => {
  const random = createRandom(2018);
  const storage = createTraceStorage({
    openDatabase: createMemoryDatabase,
    diskReserve: createDiskReserve(),
  });
  const foundCount = { offset: 0, centred: 0 };

  for (let user = 0; user < USER_COUNT; user += 1) {
    const home = { lat: random() * 120 - 60, lon: random() * 360 - 180, radiusM: 200 };
    const points = walksFrom(home, random);
    const track = storage.beginTrack();
    await track.append(points);
    const trace = {
      ownerId: user,
      id: 'walks',
      trackKey: await track.key(),
      storedPointCount: points.length,
    };

    for (const kind of Object.keys(foundCount)) {
      const zones = [{ ...home, hasPublishingCircle: kind === 'offset' }];
      const preferences = { load: async () => ({ zones, publishingSecret: `secret-${user}` }) };
      const { ranges } = await createPublishing({ storage, preferences }).plan(trace);
      assert.equal(ranges.length, TRACKS_PER_USER);
      const ends = ranges.map(({ fromSeq }) => points[fromSeq]);
      if (fittingErrorM(home, ends) <= FOUND_WITHIN_M) foundCount[kind] += 1;
    }
  }

  context.diagnostic(`homes found, of ${USER_COUNT}: ${JSON.stringify(foundCount)}`);
  assert.equal(foundCount.centred, USER_COUNT);
  assert.ok(foundCount.offset <= 0.1 * USER_COUNT);
});
