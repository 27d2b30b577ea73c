import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSimulator } from '../../dev/simulator/simulator.js';
import { legsOf } from '../../dev/town/plane.js';
import { TOWN_CENTER } from '../../dev/town/town.js';
import { distanceM } from '../../src/rules/geo.js';
import { FIX_LIFETIME_MS } from '../../src/rules/recording/live-reading.js';
import { assertNear } from '../helpers/assert-near.js';

const NOTIFICATION = { notificationTitle: 'Recording', notificationBody: 'Under way' };
const TICK_MS = 250;

const launch = (controls, saved = new Map()) => {
  const batches = [];
  const simulator = createSimulator({
    storage: {
      getItem: (key) => saved.get(key) ?? null,
      setItem: (key, text) => saved.set(key, text),
    },
    onFixes: async (fixes) => batches.push(fixes),
  });
  simulator.set(controls);
  return { simulator, ...simulator.adapters, batches, relaunch: () => launch({}, saved) };
};

const launchRecording = async (controls) => {
  const phone = launch({ speedUp: 0, permission: 'always', ...controls });
  await phone.location.startUpdates(NOTIFICATION);
  return phone;
};

/** Takes over real time. @returns a function that lets some of it pass. */
const controlTime = ({ mock }) => {
  mock.timers.enable({ apis: ['setTimeout', 'Date'] });
  mock.method(performance, 'now', () => Date.now());
  return async (seconds) => {
    for (let passedMs = 0; passedMs < seconds * 1000; passedMs += TICK_MS) {
      mock.timers.tick(TICK_MS);
      await new Promise(setImmediate);
    }
  };
};

test('the walker and the speed-up both wait for recording to start', async (t) => {
  const pass = controlTime(t);
  const { simulator, location, clock, batches } = launch({ permission: 'always' });
  simulator.start();
  await pass(5);
  assert.ok(distanceM(simulator.read().place, TOWN_CENTER) < 0.01);
  assert.equal(Math.round(clock.uptimeMs() / 1000), 5);
  assert.deepEqual(batches, []);

  await location.startUpdates(NOTIFICATION);
  await pass(5);
  assert.equal(Math.round(clock.uptimeMs() / 1000), 55);
  assert.equal(batches.flat().length, 50);
  assert.ok(legsOf(batches.flat()).every(([from, to]) => to.timeMs - from.timeMs === 1000));
  assert.equal(Math.round(distanceM(simulator.read().place, TOWN_CENTER)), 70);
});

test('fixes come one by one in the foreground, and in batches in the background', async (t) => {
  const pass = controlTime(t);
  const { simulator, batches } = await launchRecording({ speedUp: 1 });
  simulator.start();
  await pass(2);
  simulator.set({ isBackground: true });
  await pass(12);
  simulator.set({ isBackground: false });
  await pass(1);
  assert.deepEqual(
    batches.map(({ length }) => length),
    [1, 1, 5, 5, 2, 1],
  );
});

test('a computer that stalls does not make the last fix look stale', async (t) => {
  const pass = controlTime(t);
  const { simulator, clock, batches } = await launchRecording({ speedUp: 60 });
  simulator.start();
  await pass(1);
  t.mock.timers.setTime(Date.now() + 3000);
  assert.ok(clock.nowMs() - batches.flat().at(-1).timeMs < FIX_LIFETIME_MS / 2);
});

test('a relaunch keeps the place and the controls, and its clock has not gone back', async () => {
  const before = await launchRecording({ accuracyM: 15 });
  await before.simulator.walk(5000);
  const after = before.relaunch();
  assert.ok(after.clock.nowMs() > before.clock.nowMs());
  assert.ok(after.clock.uptimeMs() > before.clock.uptimeMs());
  assert.deepEqual(after.simulator.read().place, before.simulator.read().place);
  assert.equal(after.simulator.read().accuracyM, 15);
  assert.equal(after.simulator.read().notification, null);
});

test('fixes follow the access that the app has', async () => {
  const { simulator, location, batches } = await launchRecording({ isEnabled: false });
  await simulator.walk(20);
  assert.deepEqual(batches, []);

  simulator.set({ isEnabled: true, isPrecise: false });
  await simulator.stand(1);
  assert.equal(batches.pop()[0].accuracyM, 2000);

  simulator.set({ permission: 'denied' });
  await simulator.walk(20);
  assert.deepEqual(batches, []);
  await assert.rejects(location.startUpdates(NOTIFICATION), /Not authorized/);
});

test('each GPS quality errs about as much as it claims, and the worse ones have strays', async () => {
  for (const [gpsQuality, hasStrays] of Object.entries({
    openSky: false,
    town: true,
    indoors: true,
  })) {
    const { simulator, batches } = await launchRecording({ gpsQuality });
    await simulator.stand(7200);
    const { place } = simulator.read();
    const fixes = batches.flat();
    for (const isWithinClaim of [
      (fix) => distanceM(place, fix) <= fix.accuracyM,
      (fix) => Math.abs(fix.ele - place.ele) <= fix.eleAccuracyM,
    ]) {
      assertNear(fixes.filter(isWithinClaim).length / fixes.length, 0.8, 0.15);
    }
    assert.equal(
      fixes.some((fix) => distanceM(place, fix) > 100),
      hasStrays,
    );
  }
});

test('at a rest, iOS reports a speed of 0 and Android none', async () => {
  for (const [speedStyle, speedMps] of Object.entries({ ios: 0, android: null })) {
    const { simulator, batches } = await launchRecording({ gpsQuality: 'exact', speedStyle });
    await simulator.walk(1.4);
    assert.deepEqual(
      batches.flat().map(({ speedMs }) => speedMs),
      [speedMps, 1.4],
    );
  }
});

test('a GPX file plays at its own pace, on the phone’s clock', async () => {
  const { simulator, clock, batches } = await launchRecording();
  const point = (lat, second) =>
    `<trkpt lat="${lat}" lon="2"><time>2020-01-01T00:00:0${second}Z</time></trkpt>`;
  const startMs = clock.nowMs();
  const points = point(1, 0) + point(1.0001, 3) + point(1.0002, 8);
  simulator.playGpx('walk.gpx', `<gpx><trk><trkseg>${points}</trkseg></trk></gpx>`);
  await simulator.walk(12);
  assert.deepEqual(
    batches.at(-1).map(({ lat, timeMs }) => [lat, timeMs - startMs]),
    [
      [1, 2000],
      [1.0001, 5000],
      [1.0002, 10_000],
    ],
  );
});
