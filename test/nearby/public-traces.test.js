import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lengthInViewM, tracesInView } from '../../src/rules/nearby/in-view.js';
import { mergeTraces, readTraces } from '../../src/rules/nearby/public-traces.js';

const STEP_M = 111.195;

const timeAt = (step) => new Date(step * 30_000).toISOString();

/** A page of traces that each run north along a meridian, in runs of steps of 0.001° and 30 s. */
const page = (...traces) => {
  const points = [];
  const described = traces.map(({ runs, lon = 0, kind = 'trackable', id }) => ({
    kind,
    id,
    ...(kind !== 'anonymous' && {
      startedAt: timeAt(runs[0][0]),
      endedAt: timeAt(runs.flat().at(-1)),
    }),
    segments: runs.map((run) => ({
      count: run.length,
      start: points.push(...run.map((step) => ({ lat: step / 1000, lon }))) - run.length,
    })),
  }));
  return readTraces({ points, traces: described });
};

const merge = (...pages) => pages.reduce((known, next) => mergeTraces(known, next), []);

const outline = (trace) => [
  trace.lines.map((line) => line.length),
  Math.round(lengthInViewM(trace, [-1, -1, 1, 1]) / STEP_M),
];

test('no line or length crosses the gap between two runs', () => {
  const traces = merge(
    page({
      runs: [
        [0, 1, 2],
        [50, 51],
      ],
    }),
  );
  assert.deepEqual(traces.map(outline), [[[3, 2], 3]]);
});

test('a trace that a page break cuts in two is one row and one line', () => {
  for (const identity of [{ kind: 'trackable' }, { kind: 'identifiable', id: 7 }]) {
    const traces = merge(
      page({ ...identity, runs: [[0, 1]] }),
      page({ ...identity, runs: [[2, 3]] }),
    );
    assert.deepEqual(traces.map(outline), [[[4], 3]]);
    assert.deepEqual([traces[0].startedAt, traces[0].endedAt], [timeAt(0), timeAt(3)]);
  }
});

test('far-apart parts are one row only if an id says so, and are never joined', () => {
  const parts = (identity) =>
    merge(page({ ...identity, runs: [[0, 1]] }), page({ ...identity, runs: [[80, 81]] }));
  assert.deepEqual(parts({ kind: 'identifiable', id: 7 }).map(outline), [[[2, 2], 2]]);
  assert.equal(parts({ kind: 'trackable' }).length, 2);
});

test('a journey that was uploaded twice is two rows with keys of their own', () => {
  const [first, second] = merge(page({ runs: [[0, 1]] }, { runs: [[0, 1]] }));
  assert.notEqual(first.key, second.key);
});

test('anonymous points from every page are one row', () => {
  const anonymous = { kind: 'anonymous', runs: [[0, 1, 2]] };
  const traces = merge(page(anonymous), page(anonymous));
  assert.deepEqual(
    traces.map(({ pointCount }) => pointCount),
    [6],
  );
});

test('the list holds the traces in view, on both sides of 180°, with the anonymous last', () => {
  const named = (id, lon, run) => ({ kind: 'identifiable', id, lon, runs: [run] });
  const traces = merge(
    page(named(3, 179.999, [1, 2]), { kind: 'anonymous', lon: 179.999, runs: [[1]] }),
    page(named(2, -179.999, [1, 2]), named(1, -179.999, [20, 21]), named(0, -179.9, [1, 2])),
  );
  const keys = tracesInView(traces, [179.99, 0, 180.01, 0.01]).map(({ key }) => key);
  assert.deepEqual(keys, ['3', '2', 'anonymous']);
});
