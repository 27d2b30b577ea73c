import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRandom } from '../../dev/seeded-random.js';
import { distanceM } from '../../src/rules/geo.js';
import { assertNear } from '../helpers/assert-near.js';
import { START_MS, placeAt, walk } from '../helpers/journey.js';
import { addMarkerHere, photoBytes } from '../helpers/survey.js';
import { createTestApp, readAllPoints } from '../helpers/test-app.js';
import { allStoredPoints } from '../helpers/stored-points.js';

// Between them, these scripts hold every action, and a batch that fills a block.
const EVERY_STEP_SEEDS = [1, 6, 19];
const RANDOM_STEP_SCRIPT_COUNT = 1000;
const ACTIONS_PER_SCRIPT = 9;
const ACTIONS = [
  'fixes',
  'fixes',
  'fixes',
  'fixes',
  'pause',
  'resume',
  'zone',
  'photo',
  'stop',
  'record',
];

const randomScript = (seed) => {
  const random = createRandom(seed);
  const names = Array.from(
    { length: ACTIONS_PER_SCRIPT },
    () => ACTIONS[Math.floor(random() * ACTIONS.length)],
  );
  // Some batches are long enough to fill a block, so that its summary is written under fault too.
  const fixCount = () => (random() < 0.15 ? 260 : 1 + Math.floor(random() * 15));
  return ['record', ...names].map((name) => ({ name, fixCount: fixCount() }));
};

const perform = ({ services, phone }, { name, fixCount }, zones) => {
  const nowS = phone.uptimeMs / 1000;
  phone.passTime(1000);
  if (name === 'zone') {
    zones.push({ name: 'Home', ...placeAt(6 * nowS + 70), radiusM: 50, sinceMs: phone.nowMs });
    return services.preferences.saveZone(zones.at(-1));
  }
  if (name === 'photo') return addMarkerHere(services, { photo: photoBytes() });
  if (name !== 'fixes') return services.recorder[name]();
  phone.passTime(1000 * fixCount);
  return services.recorder.receiveFixes(walk(nowS + 1, nowS + fixCount));
};

const storedTimes = async ({ database }) =>
  (await allStoredPoints(database, 'key IN (SELECT track_key FROM traces)')).map(
    ({ timeMs }) => timeMs,
  );

/** A lone point may go when its trace is discarded as too short; any other must stay. */
const promisedTimes = async ({ database }) =>
  (await allStoredPoints(database, "summary ->> 'pointCount' > 1")).map(({ timeMs }) => timeMs);

const assertConsistent = async ({ services, phone }, zones) => {
  const traces = await services.traces.list({ withActive: true });
  assert.ok(traces.filter((trace) => trace.state !== 'finished').length <= 1);
  assert.ok(traces.every((trace) => trace.state === 'paused' || trace.pointCount >= 2));
  assert.equal(
    traces.reduce((count, trace) => count + trace.pointCount, 0),
    (await storedTimes(phone)).length,
  );
  for (const trace of traces) {
    const points = await readAllPoints(services, trace);
    const legs = points.slice(1).map((point, index) => [points[index], point]);
    const joined = legs.filter(([from, to]) => from.segment === to.segment);
    assert.ok(legs.every(([from, to]) => to.timeMs > from.timeMs));
    assert.equal(trace.segmentCount, points.length - joined.length);
    assertNear(
      trace.distanceM,
      joined.reduce((sumM, leg) => sumM + distanceM(...leg), 0),
      1e-6,
    );
    const fromBlocks = await services.review.readFigures(trace, {
      fromSeq: 0,
      toSeq: points.length - 1,
    });
    assertNear(fromBlocks.distanceM, trace.distanceM, 1e-6);
    for (const zone of zones) {
      assert.ok(
        points.every(
          (point) => point.timeMs < zone.sinceMs || distanceM(zone, point) > zone.radiusM,
        ),
      );
    }
  }
};

/** Plays a script with a fault at one SQL statement, relaunches, and checks what is stored. */
const play = async (script, { faultStep, kind } = {}) => {
  const app = await createTestApp({ nowMs: START_MS });
  const { phone } = app;
  const [zones, committed] = [[], new Set()];
  let stepCount = 0;
  let onKill;
  phone.beforeSql = async () => {
    stepCount += 1;
    if (stepCount !== faultStep) return;
    if (kind === 'failure') throw new Error('disk I/O error');
    await phone.kill();
    onKill('killed');
  };

  for (const action of script) {
    const killed = new Promise((resolve) => (onKill = resolve));
    const done = perform(app, action, zones).catch((error) =>
      assert.equal(error.name, 'AppError', error),
    );
    const outcome = await Promise.race([done, killed]);
    const shownCount = app.services.recorder.state.getState().trace?.pointCount ?? 0;
    assert.ok(shownCount < 2 || shownCount <= (await storedTimes(phone)).length);
    (await promisedTimes(phone)).forEach((timeMs) => committed.add(timeMs));
    if (outcome === 'killed') await app.relaunch();
  }

  phone.beforeSql = null;
  await app.services.recorder.receiveFixes([]);
  await app.relaunch();
  await assertConsistent(app, zones);
  const times = await storedTimes(phone);
  const stored = new Set(times);
  assert.ok(
    [...committed].every((timeMs) => stored.has(timeMs)),
    'a committed point was lost',
  );
  await phone.kill();
  await phone.database.closeAsync();
  return { stepCount };
};

test('a kill or a failed write at every storage step loses no committed point', async (context) => {
  let runCount = 0;
  for (const seed of EVERY_STEP_SEEDS) {
    const script = randomScript(seed);
    const { stepCount } = await play(script);
    for (let faultStep = 1; faultStep <= stepCount; faultStep += 1) {
      for (const kind of ['kill', 'failure']) {
        await assert.doesNotReject(
          play(script, { faultStep, kind }),
          `seed ${seed}: ${kind} at step ${faultStep}`,
        );
        runCount += 1;
      }
    }
  }
  context.diagnostic(`${runCount} runs`);
});

test(`nor does one at a random step of ${RANDOM_STEP_SCRIPT_COUNT} different scripts`, async () => {
  const random = createRandom(7);
  for (let seed = 1001; seed <= 1000 + RANDOM_STEP_SCRIPT_COUNT; seed += 1) {
    const fault = { faultStep: 1 + Math.floor(random() * 45), kind: seed % 2 ? 'kill' : 'failure' };
    await assert.doesNotReject(
      play(randomScript(seed), fault),
      `seed ${seed}: ${JSON.stringify(fault)}`,
    );
  }
});
