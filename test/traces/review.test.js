import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRandom } from '../../dev/seeded-random.js';
import { circleBounds, distanceM, distanceToLegM, toPlace } from '../../src/rules/geo.js';
import { wholeRange } from '../../src/rules/track/ranges.js';
import { figuresOf, summarize } from '../../src/rules/track/summary.js';
import { metresPerPixel, snapView } from '../../src/rules/track/view.js';
import { assertNear } from '../helpers/assert-near.js';
import { furthestFromLinesM } from '../helpers/map-data.js';
import { seededPoints } from '../helpers/seeded-points.js';
import { createTestApp, readAllPoints, storeTrace } from '../helpers/test-app.js';
import { townLaps } from '../helpers/town-laps.js';

// Long enough for a block of every size.
const POINTS = [...seededPoints(70_000, 5)];
Object.assign(POINTS[31_234], { ele: 2000 });
Object.assign(POINTS[66_001], { ele: -50 });

const { services } = await createTestApp();
const trace = await storeTrace(services, POINTS);
const stored = await readAllPoints(services, trace);
const { review } = services;

test('points come back exactly as they went in', () => {
  assert.deepEqual(
    stored.map(({ wrapCount, levelM, eleAccuracyM, ...point }) => point),
    POINTS,
  );
});

test('the figures of any range, read from blocks, equal those of its points', async () => {
  const random = createRandom(2);
  for (let draw = 0; draw < 25; draw += 1) {
    const [fromSeq, toSeq] = [random(), random()]
      .map((share) => Math.floor(share * 70_000))
      .sort((a, b) => a - b);
    const range = draw === 0 ? { fromSeq: 0, toSeq: 69_998 } : { fromSeq, toSeq };
    const { bounds, ends, ...figures } = await review.readFigures(trace, range);
    const points = stored.slice(range.fromSeq, range.toSeq + 1);
    const expected = figuresOf(summarize(points), { ...trace, isTrimmed: true });
    assert.deepEqual([bounds, ends], [expected.bounds, [points[0], points.at(-1)]]);
    for (const [name, value] of Object.entries(figures)) assertNear(value, expected[name], 1e-6);
  }
});

test('the overview is short, and has a line for each segment', async () => {
  const lines = await review.readLine(trace, [wholeRange(trace)], null);
  assert.equal(lines.length, trace.segmentCount);
  assert.ok(lines.flat().length < 1000);
  assert.ok(trace.outline.flat().length <= 48);
});

test('zoomed in, the line passes through every point in view', async () => {
  const centre = POINTS[12_345];
  const view = snapView({ bounds: circleBounds({ ...centre, radiusM: 60 }), zoom: 19 });
  const vertices = (await review.readLine(trace, [wholeRange(trace)], view)).flat().map(toPlace);
  const inView = POINTS.filter((point) => distanceM(centre, point) < 60);
  assert.ok(inView.length > 10 && vertices.length < 4000);
  for (const point of inView) {
    assert.ok(
      vertices.slice(1).some((to, index) => distanceToLegM(point, vertices[index], to) < 0.3),
    );
  }
});

test('the chart is short, keeps one-point peaks and ends at the trace’s length', async () => {
  const profile = await review.readProfile(trace);
  assert.ok(profile.length > 100 && profile.length < 400);
  assert.ok(profile.some(({ seq, ele }) => seq === 66_001 && ele === -50));
  const peak = profile.find(({ ele }) => ele === 2000);
  assertNear(peak.distanceM, summarize(stored.slice(0, 31_235)).distanceM, 1);
  assertNear(profile.at(-1).distanceM, trace.distanceM, 1);
});

/** How far the drawn line is, at worst, from one in ten of the points within `radiusM` of the first. */
const drawAround = async (drawnTrace, points, { radiusM, zoom }) => {
  const view = snapView({ bounds: circleBounds({ ...points[0], radiusM }), zoom });
  const lines = await review.readLine(drawnTrace, [wholeRange(drawnTrace)], view);
  const inView = points.filter(
    (point, seq) => seq % 10 === 0 && distanceM(points[0], point) < radiusM,
  );
  return { lines, worstM: furthestFromLinesM(inView, lines) };
};

test('lap after lap of one town is all drawn on its streets, in few lines', async () => {
  const points = [...townLaps(150_000)];
  const laps = await storeTrace(services, points);
  for (const view of [
    { radiusM: 3000, zoom: 14 },
    { radiusM: 200, zoom: 17 },
  ]) {
    const { lines, worstM } = await drawAround(laps, points, view);
    assert.ok(worstM < 15, `${worstM} m`);
    assert.ok(lines.flat().length < 20_000);
  }
});

test('each of many short segments is drawn, and they stay apart wherever a gap can show', async () => {
  const points = POINTS.slice(0, 40_000).map((point) => ({ ...point, segment: point.seq >> 1 }));
  const dashed = await storeTrace(services, points);
  for (const zoom of [3, 8, 12]) {
    const { worstM } = await drawAround(dashed, points, { radiusM: 200_000, zoom });
    assert.ok(worstM < 4 * metresPerPixel(points[0].lat, zoom), `${worstM} m at zoom ${zoom}`);
  }
  const { lines } = await drawAround(dashed, points, { radiusM: 50, zoom: 19 });
  assert.ok(lines.length > 100 && lines.every((line) => line.length === 2));
  assert.ok(dashed.outline.flat().length <= 48);
});
