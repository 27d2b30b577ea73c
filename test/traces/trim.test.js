import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import * as fc from 'fast-check';
import { mergeRanges } from '../../src/rules/track/range-sets.js';
import { keptRanges } from '../../src/rules/track/ranges.js';
import { trimAfterErasure, trimKeeping } from '../../src/rules/track/trim.js';
import { assertNear } from '../helpers/assert-near.js';
import { importContent } from '../helpers/gpx-files.js';
import { START_MS, fixAt, placeAt, walk } from '../helpers/journey.js';
import { createTestApp, storeTrace } from '../helpers/test-app.js';

const rangesOf = (...pairs) => pairs.map(([fromSeq, toSeq]) => ({ fromSeq, toSeq }));

const trimmed = async (points, pairs, fields) => {
  const { services, phone } = await createTestApp();
  const { id } = await storeTrace(services, points, fields);
  return { services, phone, trace: await services.traces.setTrim(id, rangesOf(...pairs)) };
};

const AROUND_A_VISIT = [
  [0, 299],
  [400, 999],
];

test('a stretch that is left out is in no figure, outline or published file', async () => {
  const { services, phone, trace } = await trimmed(walk(0, 999), AROUND_A_VISIT);
  assert.deepEqual(
    [trace.pointCount, trace.segmentCount, trace.durationS, trace.outline.length],
    [900, 2, 898, 2],
  );
  assertNear(trace.distanceM, 898 * 6, 0.5);

  await services.exporter.share(trace);
  const segments = phone.sharedFiles[0].bytes.toString().split('<trkseg>').slice(1);
  assert.deepEqual(
    segments.map((text) => text.match(/<trkpt/g).length),
    [300, 600],
  );
});

test('it is still left out once a backup is restored', async () => {
  const { services, phone } = await trimmed(walk(0, 999), AROUND_A_VISIT);
  await services.backup.exportAll();
  const newPhone = await createTestApp();
  const { traces } = await importContent(newPhone.services, phone.sharedFiles[0].bytes);
  assert.deepEqual(
    (await newPhone.services.publishing.plan(traces[0])).ranges,
    rangesOf(...AROUND_A_VISIT),
  );
});

test('the start time and the counts follow the trim, as the published file does', async () => {
  const points = [...walk(0, 9, { segment: 0 }), ...walk(20, 29, { segment: 1 })];
  const { services, trace } = await trimmed(points, [[9, 19]]);
  assert.deepEqual(
    [trace.keptStartedAt, trace.pointCount, trace.segmentCount],
    [START_MS + 20_000, 10, 1],
  );
  assert.equal((await services.publishing.plan(trace)).pointCount, 10);
  assert.equal((await services.traces.setTrim(trace.id, null)).keptStartedAt, START_MS);
});

test("the chart has the kept part's own lowest and highest points", async () => {
  const slope = walk(0, 4999).map((fix, seq) => ({ ...fix, ele: seq }));
  const { services, trace } = await trimmed(slope, [[1507, 3011]]);
  const kept = (await services.review.readProfile(trace)).filter(
    ({ seq }) => seq >= 1507 && seq <= 3011,
  );
  assert.deepEqual([kept[0].ele, kept.at(-1).ele], [1507, 3011]);
});

describe('with the first 40% trimmed off, a marker', () => {
  const LAST_YEAR_MS = START_MS - 365 * 86_400_000;
  const MARKERS = {
    'dropped on the kept part': [fixAt(500, 3000), true],
    'placed far off during the kept part': [fixAt(500, 3000, { eastM: 900 }), true],
    'with no time, beside the kept part': [placeAt(3000, 120), true],
    'from another year, on the kept part': [{ ...placeAt(5000), timeMs: LAST_YEAR_MS }, true],
    'at the first point that is kept': [placeAt(2400, 15), true],
    'with no time, at the start': [placeAt(0), false],
    'with no time, nearer to the trimmed part': [placeAt(2300, 20), false],
    'with no time, far from the whole trace': [placeAt(-900), false],
    'placed at the start during the kept part': [fixAt(500, 0), false],
    'on the kept part, with a trimmed time': [fixAt(10, 3000), false],
  };
  for (const [name, [marker, isShared]] of Object.entries(MARKERS)) {
    test(`${name} is ${isShared ? 'shared' : 'left out and counted'}`, async () => {
      const { lat, lon, timeMs } = marker;
      const { services, trace } = await trimmed(walk(0, 999), [[400, 999]], {
        markers: [{ lat, lon, timeMs }],
      });
      const { markers, leftOutMarkerCount } = await services.publishing.planShare(trace);
      assert.deepEqual([markers.length, leftOutMarkerCount], isShared ? [1, 0] : [0, 1]);
    });
  }
});

test('after any erasure a trim keeps the same points, of those that are left', () => {
  const rangesWhere = (points, field) =>
    mergeRanges(points.flatMap((point, seq) => (point[field] ? rangesOf([seq, seq]) : [])));
  const point = fc.record({ isKept: fc.boolean(), survives: fc.boolean() });
  const property = fc.property(fc.array(point, { minLength: 12, maxLength: 40 }), (points) => {
    const survivors = points.filter(({ survives }) => survives);
    fc.pre(survivors.filter(({ isKept }) => isKept).length >= 2);
    const before = trimKeeping(rangesWhere(points, 'isKept'), points.length);
    const trim = trimAfterErasure(before, rangesWhere(points, 'survives'));
    assert.deepEqual(
      keptRanges({ trim, storedPointCount: survivors.length }),
      rangesWhere(survivors, 'isKept'),
    );
  });
  fc.assert(property, { seed: 20270109 });
});
