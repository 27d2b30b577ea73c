import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { isInside } from '../../src/rules/zones.js';
import { startHike } from '../helpers/hike.js';
import { placeAt } from '../helpers/journey.js';

const LONGEST_UNTOLD_MS = 2 * 60_000;
const STEP_MS = 5000;
const ZONE = { ...placeAt(900), radiusM: 200 };

const action = (kind, fields) => fc.record({ kind: fc.constant(kind), ...fields });

const move = action('move', {
  stepCount: fc.constantFrom(2, 10, 20, 26, 40, 90),
  paceMps: fc.constantFrom(1.4, 1.4, 1.1, 5, 0),
  accuracyM: fc.constantFrom(5, 5, 25, 40, 65, 300, null),
});
const changeAccess = action('changeAccess', {
  access: fc.constantFrom(
    { permission: 'always', isEnabled: true, isPrecise: true },
    { permission: 'whileUsing', isEnabled: true, isPrecise: true },
    { permission: 'denied' },
    { isEnabled: false },
    { isPrecise: false },
  ),
});
const other = fc.constantFrom('pocket', 'pocket', 'takeOut', 'kill', 'pause', 'resume', 'resume');

const scenario = fc.record({
  platform: fc.record({ ticksInBackground: fc.boolean(), wakesKilledApp: fc.boolean() }),
  actions: fc.array(
    fc.oneof(
      { arbitrary: move, weight: 4 },
      { arbitrary: changeAccess, weight: 2 },
      { arbitrary: other.chain((kind) => action(kind)), weight: 3 },
    ),
    { minLength: 8, maxLength: 20 },
  ),
});

/** Plays the actions. Gives the steps walked in the belief of recording, and what the user saw. */
const play = async ({ platform, actions }) => {
  const hike = await startHike({ ...platform, zones: [ZONE] });
  const { phone } = hike;
  const walkedAtMs = [];
  const told = [];
  let believesRecording = true;

  const look = async () => {
    await hike.takeOut();
    await (phone.isAlive() ? phone.runtime.start() : phone.relaunch());
    const { notice, losses } = hike.state();
    told.push(...losses.map(({ fromMs, lengthS }) => [fromMs, fromMs + lengthS * 1000]));
    if (!notice) return;
    told.push([notice.stoppedAtMs, phone.nowMs]);
    believesRecording = false;
  };

  const tap = async (name) => {
    await look();
    phone.permissionAnswer = phone.access.permission;
    await phone.services.recorder[name]().catch((error) =>
      assert.equal(error.code, 'recorder.permissionDenied'),
    );
    believesRecording = hike.state().status !== 'paused';
  };

  const perform = {
    pocket: hike.pocket,
    takeOut: look,
    changeAccess: ({ access }) => hike.setAccess(access),
    kill: () => phone.kill().then(hike.pocket),
    pause: () => tap('pause'),
    resume: () => tap('resume'),
    move: async ({ stepCount, ...conditions }) => {
      for (let count = 0; count < stepCount; count += 1) {
        const place = await hike.step(conditions);
        const counts = believesRecording && conditions.paceMps > 0 && !isInside(ZONE, place);
        if (counts) walkedAtMs.push(phone.nowMs);
      }
    },
  };

  for (const { kind, ...details } of actions) await perform[kind](details);
  await tap('pause');
  await look();
  assert.deepEqual(phone.errorReports, []);
  return { walkedAtMs, told, points: await hike.storedPoints() };
};

test('every stretch of over two minutes walked while recording is stored or reported', () =>
  fc.assert(
    fc.asyncProperty(scenario, async (given) => {
      const { walkedAtMs, told, points } = await play(given);
      const storedSteps = new Set(
        points.map(({ timeMs }) => Math.ceil(timeMs / STEP_MS) * STEP_MS),
      );
      const untold = walkedAtMs.filter(
        (atMs) =>
          !storedSteps.has(atMs) && !told.some(([fromMs, toMs]) => atMs > fromMs && atMs <= toMs),
      );
      let runMs = 0;
      for (const [index, atMs] of untold.entries()) {
        runMs = atMs - untold[index - 1] === STEP_MS ? runMs + STEP_MS : STEP_MS;
        assert.ok(runMs <= LONGEST_UNTOLD_MS, `untold until ${new Date(atMs).toISOString()}`);
      }
    }),
    { seed: 13, numRuns: 60 },
  ));
