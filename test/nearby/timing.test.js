/** The order and timing of calls, against a backend whose replies the test gives by hand. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';
import { AppError } from '../../src/rules/app-error.js';
import { describeFailure } from '../../src/screens/nearby/describe-failure.js';
import { createNearby } from '../../src/services/nearby/nearby.js';

const MINUTE_MS = 60_000;
const OFFLINE = new AppError('network.offline');

const viewAt = (lon, size = 0.004) => [lon - size / 2, -size / 2, lon + size / 2, size / 2];

const replyOf = (count, hasMore = false, lon = 1) => ({
  points: Array(count).fill({ lat: 0, lon }),
  hasMore,
  traces: [{ kind: 'anonymous', segments: [{ start: 0, count }] }],
});

const setUp = (t) => {
  t.mock.timers.enable({ apis: ['setTimeout', 'Date'] });
  const calls = [];
  const account = new AbortController();
  const request = (method, path, { signal }) =>
    new Promise((resolve, reject) => calls.push({ path, signal, resolve, reject }));
  const nearby = createNearby({
    signal: account.signal,
    backend: { request },
    lastArea: { save: async () => {}, find: async () => null },
    reportError: (error) => assert.ok(error instanceof AppError, error),
  });

  const pass = (elapsedMs = 1000) => t.mock.timers.tick(elapsedMs);
  const look = (bounds) => {
    nearby.show('map', bounds);
    pass();
  };
  const answer = async (...replies) => {
    for (const reply of replies) {
      calls.at(-1)[reply instanceof Error ? 'reject' : 'resolve'](reply);
      await settle();
    }
  };
  const shown = () => [nearby.state.getState().status, nearby.state.getState().loaded.pointCount];
  return { nearby, account, calls, pass, look, answer, shown };
};

test('a run of pans makes one call, for where it ends', (t) => {
  const { nearby, calls, pass } = setUp(t);
  for (const lon of [1, 2, 3]) {
    nearby.show('map', viewAt(lon));
    pass(300);
  }
  pass();
  assert.deepEqual(
    calls.map(({ path }) => path),
    ['/nearby?bbox=2.99,-0.01,3.01,0.01&page=0'],
  );
});

test('a camera that never rests still loads, once, and then causes no more renders', async (t) => {
  const { nearby, calls, pass, answer } = setUp(t);
  const follow = () => {
    for (let step = 0; step < 20; step += 1) {
      nearby.show('map', viewAt(1 + step / 10_000));
      pass(100);
    }
  };
  follow();
  await answer(replyOf(4));
  const loaded = nearby.state.getState();
  follow();
  assert.equal(calls.length, 1);
  assert.equal(nearby.state.getState(), loaded);
});

test('a view over the limit makes no call and shows no points', async (t) => {
  const { calls, look, answer, shown } = setUp(t);
  look(viewAt(1));
  await answer(replyOf(4));
  look(viewAt(1, 0.26));
  assert.deepEqual(shown(), ['tooLarge', 0]);
  assert.equal(calls.length, 1);
});

test('panning away clears the points, and coming back is free for ten minutes', async (t) => {
  const { calls, pass, look, answer, shown } = setUp(t);
  look(viewAt(1));
  await answer(replyOf(4));
  look(viewAt(2));
  assert.deepEqual(shown(), ['loading', 0]);

  pass(10 * MINUTE_MS - 3000);
  look(viewAt(1));
  assert.deepEqual([shown(), calls.length], [['ready', 4], 2]);
  look(viewAt(1));
  assert.deepEqual([shown(), calls.length], [['loading', 4], 3]);
  await answer(replyOf(5));
  assert.deepEqual(shown(), ['ready', 5]);
});

test('zooming in makes a call only if the wider area was partial', async (t) => {
  const { calls, look, answer, shown } = setUp(t);
  look(viewAt(1, 0.1));
  await answer(replyOf(4));
  look(viewAt(1.03));
  assert.deepEqual([shown(), calls.length], [['ready', 4], 1]);

  look(viewAt(2, 0.1));
  await answer(...Array(3).fill(replyOf(2, true)));
  look(viewAt(2.001, 0.1));
  assert.deepEqual([shown(), calls.length], [['ready', 6], 4]);
  look(viewAt(2.03));
  assert.deepEqual([shown(), calls.length], [['loading', 6], 5]);
});

test('a late reply or failure never overwrites a newer view', async (t) => {
  const { calls, look, answer, shown } = setUp(t);
  for (const lon of [1, 2, 3]) look(viewAt(lon));
  await answer(replyOf(3));
  calls[0].resolve(replyOf(1, true));
  calls[1].reject(OFFLINE);
  await settle();
  assert.deepEqual(shown(), ['ready', 3]);
  assert.deepEqual(
    calls.map(({ signal }) => signal.aborted),
    [true, true, false],
  );
});

test('three pages load at a time, up to 50,000 points, and a double tap loads no more', async (t) => {
  const { nearby, calls, pass, look, answer, shown } = setUp(t);
  look(viewAt(1));
  for (const pointCount of [15_000, 30_000, 45_000, 50_000, 50_000]) {
    await answer(...Array(3).fill(replyOf(5000, true)));
    assert.deepEqual(shown(), ['ready', pointCount]);
    nearby.loadMore();
    nearby.loadMore();
    pass();
  }
  assert.equal(calls.map(({ path }) => path.split('page=')[1]).join(''), '0123456789');
});

const loadBusyPlace = async ({ nearby, pass, look, answer }, loadMoreCount, lons) => {
  look(viewAt(1, 0.1));
  for (let count = 0; count <= loadMoreCount; count += 1) {
    nearby.loadMore();
    pass();
    await answer(...lons.map((lon) => replyOf(5000, true, lon)));
  }
};

test('what Load more brought stays when the user zooms in', async (t) => {
  const rig = setUp(t);
  await loadBusyPlace(rig, 2, [1, 1, 1.03]);
  rig.look(viewAt(1));
  assert.deepEqual([rig.shown(), rig.calls.length], [['ready', 45_000], 9]);
});

test('a closer view keeps a full area’s points until its own have overtaken them', async (t) => {
  const { nearby, ...rig } = setUp(t);
  await loadBusyPlace({ nearby, ...rig }, 3, [1, 1.03, 1.03]);
  assert.equal(nearby.state.getState().wayToMore, 'zoomIn');

  rig.look(viewAt(1));
  nearby.loadMore();
  rig.pass();
  await rig.answer(...Array(3).fill(replyOf(5000, true)));
  assert.deepEqual(rig.shown(), ['loading', 50_000]);
  await rig.answer(...Array(4).fill(replyOf(5000, true)));
  assert.deepEqual(rig.shown(), ['ready', 35_000]);
});

test('a closer view is not advised where it could find nothing more', async (t) => {
  const rig = setUp(t);
  await loadBusyPlace(rig, 3, [1, 1, 1]);
  for (const size of [0.1, 0.004]) {
    rig.look(viewAt(1, size));
    assert.deepEqual(
      [rig.shown(), rig.nearby.state.getState().wayToMore],
      [['ready', 50_000], null],
    );
  }
});

test('a failure shows cached points of any age, and is not retried at every move', async (t) => {
  const { nearby, calls, pass, look, answer, shown } = setUp(t);
  look(viewAt(1));
  await answer(replyOf(4));
  pass(60 * MINUTE_MS);
  look(viewAt(1));
  await answer(OFFLINE);
  look(viewAt(1.001));
  assert.deepEqual([shown(), calls.length], [['failed', 4], 2]);
  assert.equal(nearby.state.getState().error, OFFLINE);

  pass(MINUTE_MS);
  look(viewAt(1.002));
  assert.equal(calls.length, 3);
});

test('when page 2 fails, part is missing and nothing is old; Retry carries on from there', async (t) => {
  const { nearby, calls, pass, look, answer, shown } = setUp(t);
  look(viewAt(1));
  await answer(replyOf(4, true), OFFLINE);
  assert.deepEqual(shown(), ['failed', 4]);
  assert.equal(describeFailure(String, nearby.state.getState()).title, 'nearby.errors.partMissing');
  nearby.retry();
  pass();
  await answer(replyOf(1));
  assert.match(calls[2].path, /page=1$/);
  assert.deepEqual(shown(), ['ready', 5]);
});

test('a screen that hides stops its own load, and not that of the next screen', async (t) => {
  const { nearby, calls, pass, answer, shown } = setUp(t);
  nearby.show('map', viewAt(1));
  nearby.hide('map');
  pass();
  assert.deepEqual([shown(), calls.length], [['idle', 0], 0]);

  nearby.show('list', viewAt(1));
  nearby.hide('map');
  pass();
  await answer(replyOf(4));
  assert.deepEqual(shown(), ['ready', 4]);
});

test('closing the account ends its load', async (t) => {
  const { account, calls, look, answer, shown } = setUp(t);
  look(viewAt(1));
  await answer(replyOf(4, true));
  account.abort();
  await answer(replyOf(4));
  assert.deepEqual(shown(), ['idle', 0]);
  assert.ok(calls.at(-1).signal.aborted);
});
