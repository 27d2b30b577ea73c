import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRandom } from '../../dev/seeded-random.js';
import { destination, distanceToLegM } from '../../src/rules/geo.js';
import { measureToLine } from '../../src/rules/track/nearest-leg.js';
import { seededPoints } from '../helpers/seeded-points.js';

const REACH_M = 200;

test('the distance to a line with gaps is that to the nearest of all its legs', () => {
  const random = createRandom(7);
  const points = [...seededPoints(600, 7)]
    .filter(({ seq }) => seq % 150 < 100)
    .map((point) => ({ ...point, segment: Math.floor(point.seq / 150) }));
  const legs = points.map((to, index) => [to.seq % 150 === 0 ? to : points[index - 1], to]);
  const distanceToLineM = measureToLine(points);

  for (const point of points) {
    const place = destination(point, random() * 2 * Math.PI, 2 * REACH_M * random() ** 2);
    const expectedM = Math.min(REACH_M, ...legs.map((leg) => distanceToLegM(place, ...leg)));
    assert.ok(Math.abs(distanceToLineM(place, REACH_M) - expectedM) < 1e-6);
  }
});
