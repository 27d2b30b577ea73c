import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDiskReserve } from '../../dev/node/disk-reserve.js';
import { createMemoryDatabase } from '../../dev/node/sqlite.js';
import { createRandom } from '../../dev/seeded-random.js';
import { summaryOfPieces } from '../../src/rules/track/blocks.js';
import { summarize } from '../../src/rules/track/summary.js';
import { createZoneGate } from '../../src/rules/zones.js';
import { createDatabase } from '../../src/services/storage/database.js';
import { eraseFromTrack } from '../../src/services/storage/track-erasure.js';
import { readPieces, readPoints } from '../../src/services/storage/track-reader.js';
import { appendToTrack, insertTrack, selectTrack } from '../../src/services/storage/track-table.js';
import { assertNear } from '../helpers/assert-near.js';
import { ORIGIN, START_MS, placeAt, segmentSizes, startJourney, walk } from '../helpers/journey.js';
import { seededPoints } from '../helpers/seeded-points.js';
import { createTestApp, readAllPoints, storeTrace } from '../helpers/test-app.js';

/** Lengths on and beside the edges of packs and blocks. */
const LENGTHS = [0, 1, 2, 30, 63, 64, 65, 128, 255, 256, 257, 700, 4096];

const withoutGaps = (points, gaps) => {
  let segment = -1;
  return points
    .filter(({ seq }) => !gaps.some((gap) => seq >= gap.fromSeq && seq <= gap.toSeq))
    .map((point, seq, left) => {
      const followsGap = gaps.some((gap) => gap.toSeq + 1 === point.seq);
      if (followsGap || left[seq - 1]?.segment !== point.segment) segment += 1;
      return { ...point, seq, segment };
    });
};

const assertPiecesMatch = (pieces, points) => {
  const [actual, expected] = [summaryOfPieces(pieces), summarize(points)];
  for (const [name, value] of Object.entries(expected)) {
    if (typeof value === 'number') assertNear(actual[name], value, 1e-6);
    else assert.deepEqual(actual[name], value);
  }
  const vertices = new Set(points.map(({ lon, lat, segment }) => `${[lon, lat, segment]}`));
  for (const { line, profile } of pieces) {
    assert.ok(line.vertices.every((vertex) => vertices.has(`${vertex}`)));
    assert.ok(profile.every(([, ele, seq]) => points[seq - points[0].seq].ele === ele));
  }
};

test('after any erasures and appends, points and blocks read as if stored afresh', async () => {
  const diskReserve = createDiskReserve();
  const database = createDatabase({ openDatabase: createMemoryDatabase, diskReserve });
  const play = async (sql, seed) => {
    const random = createRandom(seed);
    const below = (limit) => Math.floor(random() * limit);
    const anyLength = () => LENGTHS[below(LENGTHS.length)];
    const journey = seededPoints(Infinity, seed);
    let [key, points] = [await insertTrack(sql), []];
    for (let round = 0; round < 4; round += 1) {
      const added = Array.from({ length: anyLength() + anyLength() }, () => journey.next().value);
      points.push(...(await appendToTrack(sql, key, added, () => random() < 0.01)));
      const gaps = [];
      for (let fromSeq = anyLength(); fromSeq < points.length && gaps.length < 4;) {
        gaps.push({ fromSeq, toSeq: Math.min(fromSeq + anyLength(), points.length) - 1 });
        fromSeq = gaps.at(-1).toSeq + 2 + anyLength();
      }
      if (gaps.length > 0) ({ key } = await eraseFromTrack(sql, await selectTrack(sql, key), gaps));
      points = withoutGaps(points, gaps);

      const track = await selectTrack(sql, key);
      const whole = { fromSeq: 0, toSeq: points.length - 1 };
      assert.equal(JSON.stringify(await readPoints(sql, track, whole)), JSON.stringify(points));
      assert.equal(track.summary?.pointCount ?? 0, points.length);
      for (const fromSeq of points.length > 0 ? [0, below(points.length)] : []) {
        const pieces = await readPieces(sql, track, { ...whole, fromSeq }, ['line', 'profile']);
        assertPiecesMatch(pieces, points.slice(fromSeq));
      }
    }
  };
  for (let seed = 1; seed <= 15; seed += 1) {
    await assert.doesNotReject(
      database.write((sql) => play(sql, seed)),
      `seed ${seed}`,
    );
  }
});

test('a kill between the steps of a long erasure leaves a whole trace, and the rest can be erased', async () => {
  const app = await createTestApp();
  const zone = { ...placeAt(3500), radiusM: 2000 };
  const trace = await storeTrace(app.services, walk(0, 70_000, { speedMs: 0.1, segment: 0 }));
  const expected = createZoneGate([zone])(await readAllPoints(app.services, trace));
  await new Promise((resolve) => {
    let stepCount = 0;
    app.phone.beforeSql = (text) =>
      text.startsWith('DELETE FROM tracks') && ++stepCount === 2 && app.phone.kill().then(resolve);
    app.services.zoneCleanup.erase(zone);
  });
  const { traces, zoneCleanup } = await app.relaunch();
  const readTrace = async () => readAllPoints(app.services, await traces.get(trace.id));
  const { length } = await readTrace();
  assert.ok(length > expected.length && length < trace.pointCount);
  await zoneCleanup.erase(zone);
  assert.deepEqual(
    await readTrace(),
    expected.map((point, seq) => ({ ...point, seq })),
  );
});

test('with most of a 25-minute trace erased, its times are those of what is left', async () => {
  const journey = await startJourney();
  await journey.deliverAtS(1503, walk(0, 1503));
  const { trace } = await journey.finish();
  await journey.services.zoneCleanup.erase({ ...ORIGIN, radiusM: 6 * 1439.5 });
  const { durationS, distanceM, startedAt, endedAt } = await journey.services.traces.get(trace.id);
  assertNear(distanceM, 378, 0.1);
  assert.deepEqual([durationS, startedAt, endedAt], [63, START_MS + 1_440_000, trace.endedAt]);
});

test('a recording goes on from the time of what is left of it', async () => {
  const journey = await startJourney();
  await journey.live(walk(0, 100));
  await journey.services.zoneCleanup.erase({ ...ORIGIN, radiusM: 6 * 79.5 });
  assert.equal(journey.services.recorder.readLive().durationS, 20);
  await journey.live(walk(101, 110));
  assert.equal((await journey.finish()).trace.durationS, 30);
});

test('no line joins the next fix across the erased end of a recording', async () => {
  const journey = await startJourney();
  await journey.live(walk(0, 100));
  await journey.services.zoneCleanup.erase({ ...placeAt(600), radiusM: 57 });
  await journey.live(walk(101, 110));
  assert.deepEqual(segmentSizes((await journey.finish()).points), [91, 10]);
});

test('whoever still reads by the numbers from before an erasure is stopped', async () => {
  const { services } = await createTestApp();
  const trace = await storeTrace(services, walk(0, 600));
  await Promise.all(
    [0, 3000].map((northM) => services.zoneCleanup.erase({ ...placeAt(northM), radiusM: 99 })),
  );
  await assert.rejects(readAllPoints(services, trace, { fromSeq: 0, toSeq: 9 }), {
    code: 'storage.traceChanged',
  });
  assert.equal((await services.traces.get(trace.id)).pointCount, 601 - 17 - 33);
});

test('a damaged trace is named once the others have been erased from', async () => {
  const { services, phone } = await createTestApp();
  await storeTrace(services, walk(1, 600), { name: 'Damaged' });
  await phone.database.execAsync('DELETE FROM packs WHERE position = 0');
  const { id } = await storeTrace(services, walk(0, 600));
  const zone = { ...ORIGIN, radiusM: 99 };
  assert.equal((await services.zoneCleanup.survey(zone)).pointCount, 17);
  await assert.rejects(services.zoneCleanup.erase(zone), { details: { name: 'Damaged' } });
  assert.equal((await services.traces.get(id)).pointCount, 601 - 17);
});

test('a recording that is erased whole starts again from nothing', async () => {
  const journey = await startJourney();
  await journey.live(walk(0, 300));
  await journey.services.zoneCleanup.erase({ ...ORIGIN, radiusM: 1803 });
  await journey.live(walk(301, 900));
  const { trace, points } = await journey.finish();
  assert.deepEqual([segmentSizes(points), trace.durationS], [[600], 600]);
});
