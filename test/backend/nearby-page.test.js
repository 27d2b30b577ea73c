import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describePage } from '../../backend/src/services/nearby/describe-page.js';
import { findRuns, findUsualSpeedMps } from '../../backend/src/services/nearby/find-runs.js';

const DEGREES_PER_M = 1 / 111_195;
const SIDE_M = 2_000;
const BBOX = [0, 0, SIDE_M * DEGREES_PER_M, SIDE_M * DEGREES_PER_M];

const describe = (tracks, hasNextLink = false) =>
  describePage({
    gpx: `<gpx version="1.0" xmlns="http://www.topografix.com/GPX/1/0">${tracks}</gpx>`,
    hasNextLink,
    bbox: BBOX,
    osmUrl: 'https://osm.test',
  });

const timed = (second) =>
  `<trkpt lat="0.0100000" lon="0.0100000">\n<time>2026-05-01T08:00:0${second}Z</time>\n</trkpt>`;

/** Follows legs of `[steps, eastM, northM, seconds]`, and counts the runs inside the box. */
const runLengths = ([eastM, northM], legs) => {
  const points = [];
  let timeMs = 0;
  for (const [steps, stepEastM, stepNorthM, stepS = 1] of legs) {
    for (let step = 0; step < steps; step += 1) {
      eastM += stepEastM;
      northM += stepNorthM;
      timeMs += stepS * 1000;
      const isInside = [eastM, northM].every((metres) => metres >= 0 && metres <= SIDE_M);
      if (isInside)
        points.push({ lon: eastM * DEGREES_PER_M, lat: northM * DEGREES_PER_M, timeMs });
    }
  }
  return findRuns(points, BBOX).map(({ count }) => count);
};

const leg = (steps, eastM, northM, seconds) => [steps, eastM, northM, seconds];

test('identifiable, trackable and anonymous points are told apart', () => {
  const { points, traces } = describe(`
    <trk>
      <name>lanes.gpx</name><desc>Lanes &amp; <![CDATA[<alleys>]]></desc>
      <url>/user/caf%C3%A9%20crew/traces/42</url>
      <trkseg>${timed(1)}${timed(2)}</trkseg><trkseg/><trkseg>${timed(3)}</trkseg>
    </trk>
    <trk><trkseg>${timed(4)}</trkseg></trk>
    <trk><trkseg/></trk>
    <trk><trkseg><trkpt lat="0.001" lon="0.002"/><trkpt lat="0.015" lon="0"/></trkseg></trk>`);

  assert.deepEqual(points[4], { lat: 0.001, lon: 0.002 });
  assert.deepEqual(
    traces.map(
      ({ kind, segments }) => `${kind} ${segments.map((it) => `${it.start}+${it.count}`)}`,
    ),
    ['identifiable 0+2,2+1', 'trackable 3+1', 'anonymous 4+2'],
  );
  const { id, user, description, endedAt } = traces[0];
  assert.deepEqual(
    [id, user, description, endedAt],
    [42, 'café crew', 'Lanes & <alleys>', '2026-05-01T08:00:03.000Z'],
  );
});

test('an old trace with a name and no times keeps its name and its line', () => {
  const { traces } = describe(`<trk><name>old.gpx</name><url>/user/a/traces/7</url>
    <trkseg><trkpt lat="0.01" lon="0.01"/><trkpt lat="0.0101" lon="0.01"/></trkseg></trk>`);
  const [{ kind, id, startedAt, segments }] = traces;
  assert.deepEqual([kind, id, startedAt, segments.length], ['identifiable', 7, undefined, 1]);
});

test("a long rest does not lower a ride's usual speed", () => {
  const at = (northM, second) => ({ lon: 0, lat: northM * DEGREES_PER_M, timeMs: second * 1000 });
  const ride = Array.from({ length: 300 }, (_, second) => at(5 * Math.min(second, 60), second));
  assert.equal(findUsualSpeedMps([ride], BBOX), 5);
});

test('a link only ever leads to the configured OSM', () => {
  const linkFor = (url) =>
    describe(`<trk><url>${url}</url><trkseg>${timed(1)}</trkseg></trk>`).traces[0].url;
  assert.equal(linkFor('https://api.osm.test/user/a/traces/1'), 'https://osm.test/user/a/traces/1');
  assert.equal(linkFor('mailto:someone'), undefined);
});

test('a short page has more when OSM links to a next one', () => {
  assert.deepEqual(describe('', true), { points: [], hasMore: true, traces: [] });
});

test('a malformed reply is an error, not an empty area', () => {
  for (const tracks of ['<trk>', '<trkseg/>', '<trk><trkseg><trkpt lat="1"/></trkseg></trk>']) {
    assert.throws(() => describe(tracks), { code: 'osm_unreachable' });
  }
});

test('a trace that leaves the box and returns is not joined across it', () => {
  const quickDrive = [leg(10, -20, 0), leg(15, 0, 20), leg(10, 20, 0)];
  assert.deepEqual(runLengths([110, 500], quickDrive), [5, 6]);

  const shortStroll = [leg(10, -2, 0), leg(20, 0, 2), leg(10, 2, 0)];
  assert.deepEqual(runLengths([11, 500], shortStroll), [5, 6]);

  const roundTheCorner = [leg(10, -20, 0), leg(10, 0, -20), leg(10, 20, 0), leg(10, 0, 20)];
  assert.deepEqual(runLengths([110, 110], roundTheCorner), [5, 6]);
});

test('a lost signal in the middle of the box also ends a run', () => {
  const legs = [leg(5, 2, 0), leg(1, 300, 0, 200), leg(4, 2, 0)];
  assert.deepEqual(runLengths([800, 1000], legs), [5, 5]);
});

test('a rest, a change of pace, sparse logging and a road along the edge stay whole', () => {
  assert.deepEqual(runLengths([5, 500], [leg(5, 0, 2), leg(1, 0, 3, 900), leg(4, 0, 2)]), [10]);
  assert.deepEqual(runLengths([800, 1000], [leg(5, 2, 0), leg(5, 80, 0, 3)]), [10]);
  assert.deepEqual(runLengths([-300, 1000], [leg(5, 400, 0, 20)]), [5]);
  assert.deepEqual(runLengths([5, 100], [leg(30, 0, 30)]), [30]);
});
