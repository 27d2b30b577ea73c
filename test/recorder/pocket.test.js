import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { assertNear } from '../helpers/assert-near.js';
import { MINUTE_S, PACE_MPS, startHike } from '../helpers/hike.js';
import { ORIGIN, START_MS, segmentSizes } from '../helpers/journey.js';

const NO_SIGNAL = { accuracyM: null };
const POOR = { accuracyM: 40 };

describe('when the GPS cannot be used', () => {
  test('location switched on behind the app: no claim, no clock, and a call to come back', async () => {
    const hike = await startHike({ access: { isEnabled: false } });
    await hike.pocket();
    hike.setAccess({ isEnabled: true });
    await hike.walk(12 * MINUTE_S);

    const { stall, durationS } = hike.readLive();
    assert.deepEqual([stall, durationS, hike.phone.notification], ['notRecording', 0, null]);
    assert.deepEqual(hike.alerts(), [['trouble', 2]]);
    assert.match(hike.phone.soundedAlerts[0].body, /come back/);

    await hike.takeOut();
    assert.deepEqual(hike.losses(), [['locationOff', 0, 12]]);
    await hike.walk(MINUTE_S);
    assert.deepEqual([hike.readLive().stall, hike.readLive().durationS], [null, MINUTE_S]);
    assert.deepEqual(hike.phone.alertsOnShow, []);
    assertNear(hike.state().trace.distanceM, MINUTE_S * PACE_MPS, 7);
  });

  test('"always" chosen in the settings takes effect without a return to the app', async () => {
    const hike = await startHike({ access: { permission: 'whileUsing' } });
    await hike.pocket();
    await hike.stand(40);
    hike.setAccess({ permission: 'always' });
    await hike.walk(12 * MINUTE_S);

    await hike.takeOut();
    assertNear(hike.state().trace.distanceM, 12 * MINUTE_S * PACE_MPS, 7);
    assert.equal(hike.readLive().durationS, 12 * MINUTE_S);
    assert.deepEqual([hike.losses(), hike.alerts()], [[], []]);
  });

  test('"while using" stores nothing off screen, lets the GPS go, and says so', async () => {
    const hike = await startHike({ access: { permission: 'whileUsing' } });
    assert.equal(hike.phone.isKeptAwake, true);
    await hike.walk(MINUTE_S);
    await hike.pocket();
    await hike.walk(2 * MINUTE_S + 5);
    assert.deepEqual([hike.phone.notification, hike.alerts()], [null, [['trouble', 3]]]);

    await hike.takeOut();
    await hike.walk(MINUTE_S);
    assert.deepEqual(hike.losses(), [['whileUsingOnly', 1, 2]]);
    const { trace, points } = await hike.finish();
    assert.deepEqual([segmentSizes(points), trace.durationS], [[15, 15], 2 * MINUTE_S]);
    await hike.stand(5);
    assert.equal(hike.phone.isKeptAwake, false);
  });

  for (const ticksInBackground of [false, true]) {
    test(`location off for a while in the background, timers running: ${ticksInBackground}`, async () => {
      const hike = await startHike({ ticksInBackground });
      await hike.pocket();
      await hike.walk(MINUTE_S);
      hike.setAccess({ isEnabled: false });
      await hike.walk(5 * MINUTE_S);
      hike.setAccess({ isEnabled: true });
      await hike.walk(MINUTE_S);

      assert.deepEqual(hike.losses(), [[ticksInBackground ? 'locationOff' : 'noSignal', 1, 5]]);
      assert.deepEqual([hike.alerts().length, hike.phone.alertsOnShow], [1, []]);
      assert.deepEqual(segmentSizes(await hike.storedPoints()), [15, 15]);
    });
  }
});

describe('lost stretches', () => {
  test('each is reported with its time and cause, until dismissed, also after a kill', async () => {
    const hike = await startHike();
    await hike.pocket();
    await hike.walk(MINUTE_S);
    await hike.walk(12 * MINUTE_S, POOR);
    await hike.walk(MINUTE_S);
    await hike.walk(MINUTE_S, NO_SIGNAL);
    await hike.walk(MINUTE_S);
    await hike.walk(4 * MINUTE_S, NO_SIGNAL);
    await hike.takeOut();

    const expected = [
      ['lowAccuracy', 1, 12],
      ['noSignal', 16, 4],
    ];
    assert.deepEqual(hike.losses(), expected);
    await hike.phone.relaunch();
    assert.deepEqual(hike.losses(), expected);
    await hike.phone.services.recorder.dismissLosses();
    await hike.phone.relaunch();
    assert.deepEqual(hike.losses(), []);
  });

  test('a short walk between two rests is reported, although its fixes are vague', async () => {
    const hike = await startHike();
    await hike.stand(3 * MINUTE_S);
    await hike.walk(130, { accuracyM: 65 });
    await hike.stand(10 * MINUTE_S, POOR);
    assert.deepEqual(hike.losses(), [['lowAccuracy', 3, 3]]);
  });

  test('one that a kill cut short is reported too', async () => {
    const hike = await startHike();
    await hike.pocket();
    await hike.walk(10 * MINUTE_S, POOR);
    await hike.phone.relaunch();
    assert.deepEqual(hike.losses(), [['lowAccuracy', 0, 10]]);
  });

  test('one that is dismissed before the signal is back does not return', async () => {
    const hike = await startHike();
    await hike.pocket();
    await hike.walk(5 * MINUTE_S, NO_SIGNAL);
    await hike.takeOut();
    await hike.phone.services.recorder.dismissLosses();
    await hike.walk(20, NO_SIGNAL);
    await hike.walk(20);
    assert.deepEqual(hike.losses(), []);
  });
});

test('killed after 30 minutes in a zone, the notice has the last time that the app ran', async () => {
  const hike = await startHike({ zones: [{ ...ORIGIN, radiusM: 200 }] });
  await hike.pocket();
  await hike.stand(30 * MINUTE_S);
  await hike.phone.kill();
  hike.phone.passTime(20 * 60_000);
  await hike.phone.relaunch();
  assertNear(hike.state().notice.stoppedAtMs, START_MS + 30 * 60_000, 60_000);
});

for (const [title, walkedS] of [
  ['a trace', MINUTE_S],
  ['one too short to keep', 0],
]) {
  test(`stopping ${title} and locking the screen at once turns the GPS off`, async () => {
    const hike = await startHike();
    await hike.walk(walkedS);
    hike.phone.onSleep = () => new Promise(() => {});
    const stopping = hike.phone.services.recorder.stop();
    await new Promise(setImmediate);
    assert.notEqual(hike.phone.notification, null);

    await hike.pocket();
    await stopping;
    await new Promise(setImmediate);
    assert.deepEqual([hike.state().status, hike.phone.notification], ['idle', null]);
  });
}

describe('asking for access', () => {
  const startUnasked = async () => {
    const { phone, finish } = await startHike();
    await finish();
    Object.assign(phone.access, { permission: 'undetermined' });
    return phone;
  };

  test('Centre on me asks for "while using", and Record then for "always"', async () => {
    const phone = await startUnasked();
    const { position, recorder } = phone.services;
    position.show({ ...ORIGIN });
    await position.locate();
    assert.deepEqual(
      [phone.access.permission, await position.willAskForAlways()],
      ['whileUsing', true],
    );
    await recorder.record();
    assert.equal(phone.access.permission, 'always');
  });

  test('a user who declined "always" is not asked again', async () => {
    const phone = await startUnasked();
    phone.permissionAnswer = 'whileUsing';
    await phone.services.recorder.record();
    assert.equal(await (await phone.relaunch()).position.willAskForAlways(), false);
  });
});
