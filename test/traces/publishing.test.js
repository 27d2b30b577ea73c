import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRandom } from '../../dev/seeded-random.js';
import { destination, distanceM, distanceToLegM } from '../../src/rules/geo.js';
import { publishingCircle } from '../../src/rules/publishing-circle.js';
import { assertNear } from '../helpers/assert-near.js';
import { fixAt, placeAt, walk } from '../helpers/journey.js';
import { seededPoints } from '../helpers/seeded-points.js';
import { createTestApp, storeTrace } from '../helpers/test-app.js';

const plainZone = ({ lat, lon }, radiusM) => ({
  name: 'Home',
  lat,
  lon,
  radiusM,
  hasPublishingCircle: false,
});

const planWith = async (points, zones, fields) => {
  const { services } = await createTestApp();
  const trace = await storeTrace(services, points, fields);
  for (const zone of zones) await services.preferences.saveZone(zone);
  return services.publishing.planShare(trace);
};

test('with no zones all is published, a segment of one point too', async () => {
  const plan = await planWith([fixAt(0, 0, { segment: 7 }), ...walk(1, 5)], []);
  assert.deepEqual(plan.ranges, [{ fromSeq: 0, toSeq: 5 }]);
  assert.deepEqual(plan.withheld, { ranges: [], pointCount: 0, distanceM: 0, zones: [] });
});

test('a zone made later cuts an older trace, and the plan says how much and why', async () => {
  const { ranges, withheld } = await planWith(walk(0, 100), [plainZone(placeAt(300), 100)]);
  assert.deepEqual(ranges, [
    { fromSeq: 0, toSeq: 33 },
    { fromSeq: 67, toSeq: 100 },
  ]);
  assert.deepEqual([withheld.ranges, withheld.pointCount], [[{ fromSeq: 33, toSeq: 67 }], 33]);
  assertNear(withheld.distanceM, 204, 0.1);
  assert.deepEqual(
    withheld.zones.map((zone) => zone.name),
    ['Home'],
  );
});

test('a leg that passes through a zone is cut, and a lone point beside a cut is dropped', async () => {
  const plan = await planWith(walk(0, 3, { speedMs: 300 }), [plainZone(placeAt(150), 50)]);
  assert.deepEqual(plan.ranges, [{ fromSeq: 1, toSeq: 3 }]);
});

test('markers under a zone or on a trimmed end are withheld', async () => {
  const markers = [5, 20, 50, 95].map((timeS) => ({
    ...fixAt(timeS, 6 * timeS),
    note: `${timeS}`,
  }));
  const trim = { fromSeq: 10, toSeq: 90 };
  const plan = await planWith(walk(0, 100), [plainZone(placeAt(300), 100)], { markers, trim });
  assert.deepEqual(
    plan.markers.map((marker) => marker.note),
    ['20'],
  );
  assert.deepEqual(plan.ranges, [
    { fromSeq: 10, toSeq: 33 },
    { fromSeq: 67, toSeq: 90 },
  ]);
});

test('so is a marker in the extra margin', async () => {
  const { services } = await createTestApp();
  const zone = await services.preferences.saveZone({ name: 'Home', ...placeAt(0), radiusM: 100 });
  const circle = publishingCircle(zone, (await services.preferences.load()).publishingSecret);
  const markers = [0, Math.PI].map((bearingRad) => destination(circle, bearingRad, 290));
  const trace = await storeTrace(services, walk(0, 200), { markers });
  assert.equal((await services.publishing.planShare(trace)).leftOutMarkerCount, 2);
});

test('the cut made from block summaries equals one made point by point', async () => {
  for (let seed = 1; seed <= 6; seed += 1) {
    const random = createRandom(seed);
    const points = [...seededPoints(9000, seed)];
    const zones = [1, 2, 3].map(() =>
      plainZone(points[Math.floor(random() * 9000)], 50 + Math.floor(random() ** 2 * 1500)),
    );
    const isClearLeg = (from, to) =>
      from?.segment === to?.segment &&
      zones.every((zone) => distanceToLegM(zone, from, to) > zone.radiusM);
    const expected = points.filter(
      (point, seq) => isClearLeg(points[seq - 1], point) || isClearLeg(point, points[seq + 1]),
    );
    const { ranges } = await planWith(points, zones);
    assert.deepEqual(
      ranges.flatMap(({ fromSeq, toSeq }) => points.slice(fromSeq, toSeq + 1)),
      expected,
    );
  }
});

test('the publishing circle holds its zone, and an edit within the cell keeps its offset', () => {
  const zone = { lat: 48.1234, lon: 11.5678, radiusM: 150, hasPublishingCircle: true };
  const edited = { ...zone, id: 'other', lat: 48.1236, radiusM: 400 };
  for (let user = 0; user < 100; user += 1) {
    const [circle, editedCircle] = [zone, edited].map((one) =>
      publishingCircle(one, `secret-${user}`),
    );
    assert.equal(circle.radiusM, 350);
    assert.ok(distanceM(circle, zone) <= 200);
    assertNear(distanceM(circle, editedCircle), distanceM(zone, edited), 0.01);
  }
  assert.deepEqual(publishingCircle(zone, null), {
    zone,
    lat: zone.lat,
    lon: zone.lon,
    radiusM: 550,
  });
});

test("where a trace is cut hangs on its owner's secret, so nobody else can work the offset out", async () => {
  const home = { name: 'Home', ...placeAt(0), radiusM: 100 };
  const firstSeqs = new Set();
  for (let ownerCount = 0; ownerCount < 8; ownerCount += 1) {
    firstSeqs.add((await planWith(walk(0, 200), [home])).ranges[0].fromSeq);
  }
  assert.ok(firstSeqs.size > 1);
});
