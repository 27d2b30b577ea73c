import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createChartLayout, framedBounds, outlinePath } from '../../src/rules/track/drawing.js';
import { withEndAt, withStartAt } from '../../src/rules/track/trim.js';

const BOX = { width: 120, height: 80, margin: 10 };

const profileOf = (heights) => heights.map((ele, seq) => ({ seq, distanceM: seq * 50, ele }));

test('an outline keeps its shape far from the equator, and is centred', () => {
  const corner = [
    [10, 59.9995],
    [10.001, 59.9995],
    [10.001, 60.0005],
  ];
  assert.equal(outlinePath([corner], 40), 'M10.0 40.0L30.0 40.0L30.0 0.0');
});

test('an outline does not join segments, and copes with a track that never moved', () => {
  const spot = [
    [10, 50],
    [10, 50],
  ];
  assert.equal(outlinePath([spot, spot], 40), 'M20.0 20.0L20.0 20.0M20.0 20.0L20.0 20.0');
});

test('a chart spans its box from valley to peak', () => {
  const profile = profileOf([100, 400, 250]);
  assert.equal(
    createChartLayout(profile, BOX).linePath(profile),
    'M10.0 70.0L60.0 10.0L110.0 40.0',
  );
});

test('noise on a flat walk is not drawn as hills', () => {
  const profile = profileOf([100, 103]);
  assert.equal(createChartLayout(profile, BOX).linePath(profile), 'M10.0 43.0L110.0 37.0');
});

test('a finger picks the nearest sample, also from beyond the edges', () => {
  const profile = profileOf([1, 2, 3]);
  const { nearestTo } = createChartLayout(profile, BOX);
  assert.deepEqual(
    [-50, 70, 500].map((x) => nearestTo(x, profile).seq),
    [0, 1, 2],
  );
});

test('only a tiny track’s frame is widened', () => {
  assert.deepEqual(framedBounds([179.9, 0, 180.1, 0.1]), [179.9, 0, 180.1, 0.1]);
  const [west, south, east, north] = framedBounds([10, 50, 10, 50]);
  assert.ok(east - west > 0.002 && north - south > 0.001);
});

test('a trim stays inside the trace and keeps two points', () => {
  const range = { fromSeq: 3, toSeq: 6 };
  assert.deepEqual(withStartAt(range, -4, 9), { fromSeq: 0, toSeq: 6 });
  assert.deepEqual(withStartAt(range, 12, 9), { fromSeq: 8, toSeq: 9 });
  assert.deepEqual(withEndAt(range, 12, 9), { fromSeq: 3, toSeq: 9 });
  assert.deepEqual(withEndAt(range, 0, 9), { fromSeq: 0, toSeq: 1 });
});
