import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import * as fc from 'fast-check';
import { createMender } from '../../src/rules/import/mending.js';
import { gpxOf, importContent } from '../helpers/gpx-files.js';
import { fixAt, placeAt, secondsOf, segmentSizes, START_MS, walk } from '../helpers/journey.js';
import { createTestApp, readAllPoints } from '../helpers/test-app.js';

const HOUR_S = 3600;
const DAY_S = 24 * HOUR_S;
const COUNTS = ['noPositionCount', 'wrongTimeCount', 'spikeCount', 'noHeightCount'];

/** A point every 5 s and 7 m, from `northM` on. */
const stroll = (startS, count, northM = 0, fields = {}) =>
  Array.from({ length: count }, (_, index) =>
    fixAt(startS + 5 * index, northM + 7 * index, fields),
  );

const STROLL = stroll(0, 80);

const changedAt = (indexes, change, points = STROLL) =>
  points.map((point, index) => (indexes.includes(index) ? { ...point, ...change(point) } : point));
const laterBy = (seconds) => (point) => ({ timeMs: point.timeMs + seconds * 1000 });
const firstIndexes = (count) => [...Array(count).keys()];

/** A file with one track for each entry. */
const tracksOf = (pointsOfName, head = '') =>
  `<gpx>${head}${Object.entries(pointsOfName)
    .map(([name, points]) => /<trk>.*<\/trk>/s.exec(gpxOf(points, { name }))[0])
    .join('')}</gpx>`;

const importAfresh = async (content) => {
  const { services, phone } = await createTestApp();
  const result = await importContent(services, Array.isArray(content) ? gpxOf(content) : content);
  const tracks = await phone.database.getAllAsync('SELECT 1 FROM tracks');
  assert.equal(tracks.length, result.traces.length, 'no scratch track is left');
  return {
    ...result,
    services,
    pointsOfTraces: await Promise.all(result.traces.map((trace) => readAllPoints(services, trace))),
    counts: Object.fromEntries(
      COUNTS.filter((name) => result[name]).map((name) => [name, result[name]]),
    ),
  };
};

const FAULTY_POINTS = [
  ['at 0,0', [0, 1, 30, 31, 32, 33, 34, 79], () => ({ lat: 0, lon: 0 }), 'noPositionCount'],
  ['3 km off', [0, 20, 40, 41, 79], () => placeAt(0, 3000), 'spikeCount'],
  ['3 km off for a while at each end', [0, 1, 2, 3, 78, 79], () => placeAt(0, 3000), 'spikeCount'],
  ['with a longitude of 0', [12], () => ({ lon: 0 }), 'spikeCount'],
  ['dated 1970', firstIndexes(30), laterBy(-START_MS / 1000), 'wrongTimeCount'],
  ['dated 2106', [79], () => ({ timeMs: 2 ** 32 * 1000 }), 'wrongTimeCount'],
  ['dated ten years ago at the start', [0, 1, 2], laterBy(-3650 * DAY_S), 'wrongTimeCount'],
  ['dated 20 years ago for minutes', firstIndexes(26), laterBy(-7168 * DAY_S), 'wrongTimeCount'],
  ['a week ahead at the end', [78, 79], laterBy(7 * DAY_S), 'wrongTimeCount'],
  ['an hour ahead at the start', [0, 1], laterBy(HOUR_S), 'wrongTimeCount'],
  ['a day behind, as at midnight', [40, 41, 42], laterBy(-DAY_S), 'wrongTimeCount'],
  ['a day ahead', [10, 78], laterBy(DAY_S), 'wrongTimeCount'],
  ['half a minute ahead', [40], laterBy(31), 'wrongTimeCount'],
];

for (const [fault, indexes, change, countName] of FAULTY_POINTS) {
  test(`points ${fault} are left out and counted`, async () => {
    const { pointsOfTraces, counts } = await importAfresh(changedAt(indexes, change));
    const others = STROLL.filter((_, index) => !indexes.includes(index));
    assert.deepEqual(pointsOfTraces.map(secondsOf), [secondsOf(others)]);
    assert.deepEqual(segmentSizes(pointsOfTraces[0]), [others.length]);
    assert.deepEqual(counts, { [countName]: indexes.length });
  });
}

const TRUE_TRACKS = {
  'a long rest': walk(0, 600).map((point, index) => ({ ...point, ...placeAt(index % 3) })),
  'five points in each second': STROLL.map((point, index) => ({
    ...point,
    timeMs: START_MS + Math.floor(index / 5) * 1000,
  })),
  'ten minutes between points': firstIndexes(30).map((index) => fixAt(600 * index, 800 * index)),
  'a flight': firstIndexes(30).map((index) => fixAt(10 * index, 2500 * index)),
  'heights of 0 throughout': stroll(0, 5000, 0, { ele: 0 }),
  'a beach': STROLL.map((point, index) => ({ ...point, ele: Math.max(0, (index % 9) - 4) })),
};

for (const [kind, points] of Object.entries(TRUE_TRACKS)) {
  test(`a track with ${kind} comes in as it is`, async () => {
    const { pointsOfTraces, counts } = await importAfresh(points);
    const shown = ({ timeMs, ele, segment = 0 }) => [timeMs, ele, segment];
    assert.deepEqual([pointsOfTraces[0].map(shown), counts], [points.map(shown), {}]);
  });
}

test('zeros among mountain heights are no heights, even for a long start', async () => {
  const zeros = [...firstIndexes(1500), 1700, 1701, 1999];
  const points = changedAt(zeros, () => ({ ele: 0 }), stroll(0, 2000));
  const { traces, pointsOfTraces, counts } = await importAfresh(points);
  assert.deepEqual(
    pointsOfTraces[0].map(({ ele }) => ele),
    points.map(({ ele }) => ele || null),
  );
  assert.deepEqual([traces[0].ascentM, counts], [0, { noHeightCount: zeros.length }]);
});

test('a run of strays in mid-walk is left out, and a few points beyond a gap are not', async () => {
  const strayed = changedAt([30, 31, 32, 33, 34, 35], () => placeAt(0, 3000));
  const { pointsOfTraces, counts } = await importAfresh([...strayed, ...stroll(900, 3, 20_000)]);
  assert.deepEqual([pointsOfTraces.map(segmentSizes), counts], [[[30, 44, 3]], { spikeCount: 6 }]);
});

test('a few points between two small leaps along the way stay', async () => {
  const points = [...stroll(0, 20), ...stroll(100, 8, 290), ...stroll(140, 20, 500)];
  assert.equal((await importAfresh(points)).traces[0].pointCount, points.length);
});

test('where few points lie on either side of a jump, all stay', async () => {
  const { pointsOfTraces } = await importAfresh([...stroll(0, 6), ...stroll(30, 6, 3000)]);
  assert.deepEqual(pointsOfTraces.map(segmentSizes), [[6, 6]]);
});

test('no line joins across the stretch where a logger was off', async () => {
  const { traces } = await importAfresh([...STROLL, ...stroll(HOUR_S, 80, 40_000)]);
  assert.deepEqual([traces[0].segmentCount, Math.round(traces[0].distanceM)], [2, 2 * 79 * 7]);
});

for (const [time, timeMs] of [
  ['of 1970', 1000],
  ['of today', START_MS],
]) {
  for (const count of [5, 1030]) {
    test(`a drawn route of ${count} points with one time ${time} is refused`, async () => {
      const route = firstIndexes(count).map((index) => ({ ...fixAt(0, 90 * index), timeMs }));
      await assert.rejects(importAfresh(route), { code: 'files.import.madeUpTimes' });
    });
  }
}

const PAUSES = [
  ['5 hours and 50 km', 5 * HOUR_S, 50_000, 1],
  ['a night in a hut', 14 * HOUR_S, 900, 1],
  ['7 hours and 2 km', 7 * HOUR_S, 2000, 2],
  ['25 hours in one place', 25 * HOUR_S, 0, 2],
];

for (const [pause, pauseS, apartM, traceCount] of PAUSES) {
  test(`a pause of ${pause} gives ${traceCount} traces`, async () => {
    const { traces } = await importAfresh([...STROLL, ...stroll(395 + pauseS, 80, 553 + apartM)]);
    assert.deepEqual(
      traces.map((trace) => trace.pointCount),
      Array(traceCount).fill(160 / traceCount),
    );
  });
}

test('a minute’s walk elsewhere, on another day, is an outing of its own', async () => {
  for (const days of [-3, 3]) {
    const outings = [STROLL, stroll(days * DAY_S, 12, 5000)];
    const { traces, counts } = await importAfresh((days < 0 ? outings.reverse() : outings).flat());
    assert.deepEqual(
      [traces.map(({ pointCount }) => pointCount), counts],
      [outings.map(({ length }) => length), {}],
    );
  }
});

test('outings come in time order, each with its own name and markers', async () => {
  const markers = [
    { ...fixAt(31 * DAY_S + 60, 0), name: 'Timed in July' },
    { ...fixAt(0, 90_100), timeMs: null, name: 'By the lake' },
  ];
  const head = `<metadata><name>2026</name></metadata>${gpxOf([], { waypoints: markers })
    .match(/<wpt.*/g)
    .join('')}`;
  const file = tracksOf(
    { July: stroll(31 * DAY_S, 10), Lake: stroll(62 * DAY_S, 80, 90_000), June: STROLL },
    head,
  );
  const { services, traces } = await importAfresh(file);
  const notesOf = async ({ id, name }) => [
    name,
    ...(await services.markers.list(id)).map(({ note }) => note),
  ];
  assert.deepEqual(await Promise.all(traces.map(notesOf)), [
    ['June'],
    ['July', 'Timed in July'],
    ['Lake', 'By the lake'],
  ]);
});

const LEGS = [stroll(0, 1500), stroll(8000, 3, 11_000), stroll(9000, 80, 12_000)];
const ORDERS = {
  'tracks, newest first': tracksOf({ c: LEGS[2], b: LEGS[1], a: LEGS[0] }),
  'tracks, with the middle one last': tracksOf({ a: LEGS[0], c: LEGS[2], b: LEGS[1] }),
  'points, newest first': gpxOf(LEGS.flat().reverse()),
};

for (const [order, text] of Object.entries(ORDERS)) {
  test(`one outing's ${order}, become one trace that runs forward`, async () => {
    const { traces, pointsOfTraces } = await importAfresh(text);
    assert.deepEqual(pointsOfTraces.map(secondsOf), [secondsOf(LEGS.flat())]);
    assert.deepEqual([traces[0].startedAt, traces[0].endedAt], [START_MS, LEGS[2].at(-1).timeMs]);
  });
}

test('a segment that starts with a stale fix stays in its outing', async () => {
  const resumed = [STROLL[70], ...stroll(600, 80, 560)].map((point) => ({ ...point, segment: 1 }));
  const { pointsOfTraces } = await importAfresh([...STROLL, ...resumed]);
  assert.deepEqual(pointsOfTraces.map(segmentSizes), [[80, 80]]);
});

test('a clock that goes back an hour loses no point', async () => {
  const { traces } = await importAfresh([...stroll(0, 900), ...stroll(900, 900, 6300)]);
  assert.deepEqual(
    traces.map(({ pointCount, durationS }) => [pointCount, durationS]),
    Array(2).fill([900, 899 * 5]),
  );
});

const LONG_TEXT = gpxOf(stroll(0, 3000));
const CUT_TEXT = LONG_TEXT.slice(0, LONG_TEXT.lastIndexOf('<time>') + 12);
const FLAWED_FILES = [
  ['cut off', CUT_TEXT, 'cutOff'],
  ['cut off and padded', Buffer.concat([Buffer.from(CUT_TEXT), Buffer.alloc(99, 0xff)]), 'cutOff'],
  ['gzipped and cut off', gzipSync(LONG_TEXT).subarray(0, -30), 'cutOff'],
  ['garbled in one point', LONG_TEXT.replace('</ele>', '\0'), 'damaged'],
  ['wrong in one year', LONG_TEXT.replace('2026', '0000'), 'time'],
];

for (const [flaw, content, code] of FLAWED_FILES) {
  test(`a file that is ${flaw} gives its whole points, and is named`, async () => {
    const { traces, flaws } = await importAfresh(content);
    assert.ok(traces[0].pointCount >= 2997 && traces[0].pointCount < 3000);
    assert.deepEqual(
      flaws.map(({ name, kind }) => [name, kind]),
      [['walk.gpx', code]],
    );
  });
}

test('scattered faults of every kind cost only their own points, however the file arrives', () => {
  const points = stroll(0, 2200, 0, { segment: 0 });
  const changes = FAULTY_POINTS.map(([, , change]) => change).slice(0, -1);
  const faults = fc.uniqueArray(
    fc.tuple(fc.integer({ min: 1, max: 270 }), fc.constantFrom(...changes)),
    {
      selector: ([place]) => place,
      maxLength: 60,
      size: 'max',
    },
  );
  const holds = (chosen, shift, pieceLength) => {
    const changeAt = new Map(chosen.map(([place, change]) => [8 * place + shift, change]));
    const faulty = points.map((point, index) => ({ ...point, ...changeAt.get(index)?.(point) }));
    const mender = createMender({ nowMs: START_MS });
    const mended = [];
    while (faulty.length > 0) mended.push(...mender.add(faulty.splice(0, pieceLength)));
    assert.deepEqual(
      secondsOf(mended.concat(mender.end())),
      secondsOf(points.filter((_, index) => !changeAt.has(index))),
    );
  };
  fc.assert(fc.property(faults, fc.nat(7), fc.integer({ min: 1, max: 3000 }), holds), {
    seed: 16,
    numRuns: 100,
  });
});
