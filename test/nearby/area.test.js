import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { wrapLon } from '../../src/rules/geo.js';
import { areaForView, boundsContain } from '../../src/rules/nearby/area.js';

const SLACK_DEG = 1e-8;

const viewAt = (lon, lat, width, height = width) => [
  lon - width / 2,
  Math.max(-90, lat - height / 2),
  lon + width / 2,
  Math.min(90, lat + height / 2),
];

test('a view loads only when both its width and its height are at most 0.25°', () => {
  assert.notEqual(areaForView([0.3, 0.3, 0.55, 0.55]), null);
  assert.equal(areaForView([0.3, 0.3, 0.5501, 0.31]), null);
  assert.equal(areaForView([0.3, 0.3, 0.31, 0.5501]), null);
  assert.equal(areaForView([-200, 0, 160.1, 0.1]), null);
  assert.equal(areaForView([NaN, NaN, NaN, NaN]), null);
});

test('every close-up within a 0.01° cell asks for the same box', () => {
  const offsets = [-0.0049, -0.002, -0.0001, 0, 0.0001, 0.003, 0.0049];
  const areas = offsets.flatMap((east) =>
    offsets.flatMap((north) =>
      [0.0002, 0.002, 0.009].map((size) => areaForView(viewAt(-0.12 + east, 51.5 + north, size))),
    ),
  );
  for (const { boxes } of areas) assert.deepEqual(boxes, [[-0.13, 51.49, -0.11, 51.51]]);
});

test('a view across 180° becomes a box on each side, on any copy of the world', () => {
  for (const lon of [180, -180, 540]) {
    assert.deepEqual(areaForView(viewAt(lon, -16.8, 0.008)).boxes, [
      [179.99, -16.81, 180, -16.79],
      [-180, -16.81, -179.99, -16.79],
    ]);
  }
});

test('any view is covered by one box on each side of 180°, on the grid and within the limit', () => {
  const within = (min, max) => fc.integer({ min: min * 1e6, max: max * 1e6 }).map((n) => n / 1e6);
  const lons = fc.oneof(within(-540, 540), within(179, 181), within(-181, -179));
  const views = fc.tuple(lons, within(-90, 90), within(0, 0.25), within(0, 0.25));

  const isCovered = (size, across, up) => {
    const [west, south, east, north] = viewAt(...size);
    const { boxes } = areaForView([west, south, east, north]);
    assert.ok(boxes.length === 1 || (boxes.length === 2 && boxes[0][2] === 180));
    for (const box of boxes) {
      const [left, bottom, right, top] = box;
      for (const edge of box) assert.match(String(edge), /^-?\d+(\.\d\d?)?$/);
      assert.ok(left >= -180 && left < right && right <= 180);
      assert.ok(bottom >= -90 && bottom < top && top <= 90);
      assert.ok(Math.max(right - left, top - bottom) <= 0.25 + SLACK_DEG);
    }
    const [lon, lat] = [wrapLon(west + (east - west) * across), south + (north - south) * up];
    const missedDeg = SLACK_DEG + Math.max(0, size[2] - 0.24, size[3] - 0.24) / 2;
    const isBetween = (value, from, to) => value >= from - missedDeg && value <= to + missedDeg;
    return boxes.some(
      (box) =>
        isBetween(box[0] + wrapLon(lon - box[0]), box[0], box[2]) && isBetween(lat, box[1], box[3]),
    );
  };
  fc.assert(fc.property(views, within(0, 1), within(0, 1), isCovered), { seed: 9, numRuns: 5000 });
});

test('bounds contain a view across 180°, however either is written', () => {
  const outer = [179.98, 0, 180.02, 1];
  assert.equal(boundsContain(outer, [179.99, 0.1, 180.01, 0.2]), true);
  assert.equal(boundsContain(outer, [-179.995, 0.1, -179.99, 0.2]), true);
  assert.equal(boundsContain(outer, [-179.995, 0.1, -179.97, 0.2]), false);
  assert.equal(boundsContain(outer, [179.97, 0.1, 179.99, 0.2]), false);
  assert.equal(boundsContain(outer, [179.99, 0.9, 180.01, 1.1]), false);
});
