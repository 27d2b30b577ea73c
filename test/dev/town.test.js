import assert from 'node:assert/strict';
import { test } from 'node:test';
import { drawTown } from '../../dev/town/features.js';
import { legsOf } from '../../dev/town/plane.js';
import { routeThroughTown, TOWN_CENTER } from '../../dev/town/town.js';
import { distanceM, distanceToLegM, toPlace } from '../../src/rules/geo.js';

test('a seed always gives the same route, of the length asked for', () => {
  const route = routeThroughTown(7, 2000);
  const lengthM = legsOf(route).reduce((sum, leg) => sum + distanceM(...leg), 0);
  assert.ok(lengthM >= 2000 && lengthM < 2020, `${lengthM} m`);
  assert.deepEqual(routeThroughTown(7, 2000), route);
  assert.notDeepEqual(routeThroughTown(8, 2000), route);
});

test('routes keep to the streets that the map draws', () => {
  const streets = drawTown()
    .features.filter(({ properties }) => properties.layer === 'way')
    .flatMap(({ geometry }) => legsOf(geometry.coordinates.map(toPlace)));
  for (const place of [1, 2, 3].flatMap((seed) => routeThroughTown(seed, 1000))) {
    const nearby = streets.filter(([from]) => Math.abs(from.lat - place.lat) < 0.001);
    assert.ok(nearby.some((leg) => distanceToLegM(place, ...leg) < 1));
  }
});

test('a long walk stays near the town, covers new ground and climbs its hills', () => {
  const route = routeThroughTown(1, 30_000);
  const heightsM = route.map(({ ele }) => ele);
  const spots = new Set(route.map(({ lat, lon }) => `${lat.toFixed(5)} ${lon.toFixed(5)}`));
  assert.ok(route.every((place) => distanceM(place, TOWN_CENTER) < 2500));
  assert.ok(spots.size > 0.8 * route.length);
  assert.ok(Math.max(...heightsM) - Math.min(...heightsM) > 30);
});
