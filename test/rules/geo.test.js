import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRandom } from '../../dev/seeded-random.js';
import {
  boundsOverlap,
  circleBounds,
  destination,
  distanceM,
  distanceToLegM,
} from '../../src/rules/geo.js';
import { assertNear } from '../helpers/assert-near.js';
import { placeAt } from '../helpers/journey.js';

test('distance is the haversine with R = 6,371,000 m', () => {
  assertNear(distanceM({ lat: 0, lon: 0 }, { lat: 1, lon: 0 }), 111_194.9266, 0.001);
  assertNear(distanceM({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 }), 111_194.9266, 0.001);
  assertNear(distanceM({ lat: 60, lon: 0 }, { lat: 60, lon: 180 }), 6_671_695.599, 0.001);
  assertNear(distanceM({ lat: -33, lon: 20 }, { lat: 33, lon: -160 }), 20_015_086.8, 0.5);
  assert.equal(distanceM(placeAt(0), placeAt(0)), 0);
});

test('the distance to a leg is measured to its side or to its nearer end', () => {
  const leg = [placeAt(0), placeAt(100)];
  assertNear(distanceToLegM(placeAt(50, 30), ...leg), 30, 0.01);
  assertNear(distanceToLegM(placeAt(-40, 30), ...leg), 50, 0.01);
  assertNear(distanceToLegM(placeAt(140, -30), ...leg), 50, 0.01);
  assertNear(distanceToLegM(placeAt(40), placeAt(0), placeAt(0)), 40, 0.01);
});

test('a circle’s bounds hold all of it, on 180° and at the poles too', () => {
  const random = createRandom(1);
  for (const lat of [0, 51, -78, 89.99, 90, -89.999]) {
    for (let draw = 0; draw < 200; draw += 1) {
      const circle = { lat, lon: [179.999, -180, 3][draw % 3], radiusM: 2000 };
      const place = destination(circle, random() * 2 * Math.PI, 1999.9);
      assertNear(distanceM(circle, place), 1999.9, 0.01);
      assert.ok(boundsOverlap(circleBounds(circle), [place.lon, place.lat, place.lon, place.lat]));
    }
  }
});
