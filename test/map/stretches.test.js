import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRandom } from '../../dev/seeded-random.js';
import { destination, distanceM } from '../../src/rules/geo.js';
import { readMappedWays } from '../../src/rules/map-check/osm-ways.js';
import { createStretchFinder } from '../../src/rules/map-check/stretches.js';
import { indexWays } from '../../src/rules/map-check/way-index.js';
import { assertNear } from '../helpers/assert-near.js';
import { placeAt } from '../helpers/journey.js';
import { elementsOf, pointsAlong } from '../helpers/map-data.js';
import { createTestApp, readAllPoints, storeTrace } from '../helpers/test-app.js';

const STREET = [{ highway: 'residential' }, '-500,0 1000,0'];
const DETOUR = '0,0 0,200 300,200 300,0';
const WALK = `-200,0 ${DETOUR} 500,0`;
const AROUND_DETOUR = '-90,-10 -90,290 390,290 390,-10 -90,-10';

const { services } = await createTestApp();

const findIn = async (elements, points) => {
  const finder = createStretchFinder(indexWays(readMappedWays(elements)));
  finder.add(await readAllPoints(services, await storeTrace(services, points)));
  return finder.finish();
};
const find = (points, ...ways) => findIn(elementsOf([STREET, ...ways]), points);

/** Half an hour of fixes up to 24 m around the point at `index`. */
const withRest = (points, index) => {
  const random = createRandom(4);
  const spot = points[index];
  const rest = Array.from({ length: 180 }, (_, count) => ({
    ...spot,
    ...destination(spot, random() * 2 * Math.PI, random() * 24),
    timeMs: spot.timeMs + count * 10_000,
  }));
  const later = (point) => ({ ...point, timeMs: point.timeMs + 1_800_000 });
  return [...points.slice(0, index), ...rest, ...points.slice(index).map(later)];
};

test('a detour from the street is one stretch, whose lead-in reaches the street', async () => {
  const points = pointsAlong(WALK);
  const [stretch, ...others] = await find(points);
  assert.deepEqual(others, []);
  assertNear(stretch.lengthM, 670, 25);
  assert.ok(distanceM(stretch.middle, placeAt(200, 150)) < 30);
  assertNear(distanceM(points[stretch.withLeadIn.fromSeq], placeAt(0, 0)), 35, 20);
  assertNear(distanceM(points[stretch.withLeadIn.toSeq], placeAt(0, 300)), 35, 20);
});

test('railways, ferries, lifts and piers count as mapped; other lines do not', async () => {
  const countWith = async (tags) => (await find(pointsAlong(WALK), [tags, DETOUR])).length;
  const mapped = { railway: 'rail', route: 'ferry', aerialway: 'gondola', man_made: 'pier' };
  const others = { barrier: 'fence', power: 'line', highway: 'proposed', railway: 'abandoned' };
  for (const [key, value] of Object.entries(mapped))
    assert.equal(await countWith({ [key]: value }), 0, key);
  for (const [key, value] of Object.entries(others))
    assert.equal(await countWith({ [key]: value }), 1, key);
  assert.deepEqual(await find(pointsAlong(WALK), [{ route: 'ferry' }, '0,0 300,0']), []);
});

test('car parks, squares and large buildings count as mapped; a meadow or a ring road does not', async () => {
  const countWithin = async (tags) => (await find(pointsAlong(WALK), [tags, AROUND_DETOUR])).length;
  assert.equal(await countWithin({ amenity: 'parking' }), 0);
  assert.equal(await countWithin({ highway: 'pedestrian', area: 'yes' }), 0);
  assert.equal(await countWithin({ building: 'retail' }), 0);
  assert.equal(await countWithin({ landuse: 'meadow' }), 1);
  assert.equal(await countWithin({ highway: 'residential' }), 1);
});

test('a square made of several ways counts, even if one of them was not sent', async () => {
  const sides = ['-90,-10 -90,290 390,290', '390,290 390,-10 -90,-10'].map((side) => [
    undefined,
    side,
  ]);
  const square = {
    type: 'relation',
    id: 1,
    tags: { type: 'multipolygon', highway: 'pedestrian' },
    members: [1, 2].map((ref) => ({ type: 'way', ref, role: 'outer' })),
  };
  for (const sent of [sides, sides.slice(0, 1)]) {
    assert.deepEqual(
      await findIn([...elementsOf([STREET, ...sent]), square], pointsAlong(WALK)),
      [],
    );
  }
});

test('a short wandering is ignored, and poor fixes may stray further', async () => {
  assert.deepEqual(await find(pointsAlong('0,0 100,0 110,40 120,0 300,0')), []);
  const beside = '0,0 40,40 400,40 440,0';
  assert.equal((await find(pointsAlong(beside, { accuracyM: 5 }))).length, 1);
  assert.equal((await find(pointsAlong(beside, { accuracyM: null }))).length, 1);
  assert.equal((await find(pointsAlong(beside, { accuracyM: 25 }))).length, 0);
});

test('a rest beside the street is no stretch, and a rest on a stretch adds little length', async () => {
  assert.deepEqual(await find(withRest(pointsAlong('0,0 100,0 100,45 100,0 300,0'), 29)), []);
  const [stretch] = await find(withRest(pointsAlong(WALK), 110));
  assertNear(stretch.lengthM, 670, 80);
});

test('sparse points on a winding road are not blamed for the corners that they cut', async () => {
  const road = [{ highway: 'tertiary' }, '0,0 0,300 300,300 300,600 600,600 600,900 900,900'];
  assert.deepEqual(await find(pointsAlong('0,0 900,900', { stepM: 425 }), road), []);
});

test('no stretch joins across a pause', async () => {
  const stretches = await find([
    ...pointsAlong('0,100 200,100'),
    ...pointsAlong('600,100 800,100', { segment: 1 }),
  ]);
  assert.equal(stretches.length, 2);
  for (const { lengthM } of stretches) assertNear(lengthM, 200, 15);
});
