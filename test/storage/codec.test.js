import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { blockOfPoints } from '../../src/rules/track/blocks.js';
import { NO_CLIMB } from '../../src/rules/track/climb.js';
import { toStoredPoints } from '../../src/rules/track/stored-points.js';
import {
  decodeBlockPart,
  decodePoints,
  encodeBlockPart,
  encodePoints,
} from '../../src/services/storage/track-codec.js';

const asStored = (points) =>
  toStoredPoints(points, { last: null, climb: NO_CLIMB, startsSegment: (point) => point.isFirst })
    .stored;
const groupOf = (points) => ({ fromSeq: 0, toSeq: points.length - 1, segmentShift: 3 });
const withoutMinusZero = (value) => JSON.parse(JSON.stringify(value));

const degrees = (limit) => fc.integer({ min: -limit * 1e7, max: limit * 1e7 }).map((n) => n / 1e7);
const metres = fc.oneof(
  fc.constant(null),
  fc.integer({ min: -300, max: 300 }).map((n) => n / 100),
  fc.maxSafeInteger().map((n) => n / 1e4),
  fc.double(),
);
const anyPoint = fc.record({
  isFirst: fc.boolean(),
  timeMs: fc.integer({ min: -6e13, max: 2.5e14 }),
  lat: degrees(90),
  lon: degrees(180),
  ele: metres,
  accuracyM: metres,
  eleAccuracyM: metres,
  speedMs: metres,
});

test('any points, and every field of their block, come back exactly', () => {
  const comesBack = (points) => {
    const group = groupOf(points);
    assert.deepEqual(decodePoints(encodePoints(points, group), group), withoutMinusZero(points));
    for (const [part, value] of Object.entries(blockOfPoints(points))) {
      const decoded = decodeBlockPart(part, encodeBlockPart(part, value, group), group);
      assert.deepEqual(withoutMinusZero(decoded), withoutMinusZero(value));
    }
  };
  const anyPoints = fc.array(anyPoint, { minLength: 1, maxLength: 80 }).map(asStored);
  fc.assert(fc.property(anyPoints, comesBack), { seed: 20, numRuns: 300 });
});

test('the bytes of a pack are those that phones already hold', () => {
  const fix = { timeMs: 1_780_000_000_000, lat: 48, lon: -11, ele: 500.25, accuracyM: 4 };
  const points = asStored([fix, { ...fix, lat: 48.0001, eleAccuracyM: 6.5, speedMs: 0 }]);
  const bytes = Buffer.from(
    'EgEFGgaCoKSEzmciB4Lg4ckD0A8qBP/d82gyA9SNBjoCogZCAwCEAUoCAAJSAQJaA9SNBggC',
    'base64',
  );
  assert.deepEqual(decodePoints(bytes, groupOf(points)), points);
});
