import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createRandom } from '../../dev/seeded-random.js';
import { MINUTE_S, startHike } from '../helpers/hike.js';
import { ORIGIN } from '../helpers/journey.js';

const HOME = { ...ORIGIN, radiusM: 200 };
const NO_SIGNAL = { accuracyM: null };
const PLATFORMS = {
  Android: { ticksInBackground: false, wakesKilledApp: true },
  iOS: { ticksInBackground: true, wakesKilledApp: false },
};

for (const [name, platform] of Object.entries(PLATFORMS)) {
  describe(`in a pocket on ${name}`, () => {
    const setOff = async (condition) => {
      const hike = await startHike({ ...platform, ...condition });
      await hike.pocket();
      await hike.walk(MINUTE_S);
      return hike;
    };

    test('a walk, a rest and the silence of a resting phone raise nothing', async () => {
      const hike = await setOff();
      await hike.walk(10 * MINUTE_S);
      await hike.stand(5 * MINUTE_S);
      await hike.stand(30 * MINUTE_S, NO_SIGNAL);
      await hike.walk(MINUTE_S);
      await hike.finish();
      await hike.stand(20 * MINUTE_S);
      assert.deepEqual(hike.alerts(), []);
    });

    test('a zone raises nothing, whatever its signal', async () => {
      const hike = await setOff({ zones: [HOME] });
      await hike.stand(10 * MINUTE_S, { accuracyM: 150 });
      await hike.stand(30 * MINUTE_S, NO_SIGNAL);
      assert.deepEqual(hike.alerts(), []);
    });

    test('a stop indoors, where every fix is poor, is neither a fault nor a loss', async () => {
      const hike = await setOff();
      const random = createRandom(1);
      await hike.stand(30 * MINUTE_S, { accuracyM: 50, errorM: () => (random() - 0.5) * 120 });
      await hike.walk(MINUTE_S);
      assert.deepEqual([hike.alerts(), hike.losses()], [[], []]);
    });

    test('a poor signal alerts once after two minutes, and again only as a new fault', async () => {
      const hike = await setOff();
      await hike.walk(6 * MINUTE_S, { accuracyM: 40 });
      await hike.walk(MINUTE_S, NO_SIGNAL);
      await hike.walk(3 * MINUTE_S, { accuracyM: 40 });
      await hike.walk(MINUTE_S);
      assert.deepEqual([hike.alerts(), hike.phone.alertsOnShow], [[['trouble', 3]], []]);
      await hike.walk(20 * MINUTE_S, NO_SIGNAL);
      await hike.takeOut();
      await hike.walk(5 * MINUTE_S, NO_SIGNAL);
      assert.equal(hike.alerts().length, 2);
    });

    test('a full disk alerts once, and nothing claims that the journey is saved', async () => {
      const hike = await setOff();
      hike.phone.beforeSql = () => Promise.reject(new Error('database or disk is full'));
      await hike.walk(10 * MINUTE_S);
      assert.deepEqual([hike.alerts(), hike.readLive().stall], [[['trouble', 3]], 'notSaving']);
      assert.match(hike.phone.soundedAlerts[0].body, /^Storage is full/);
      assert.doesNotMatch(Object.values(hike.phone.notification).join(), /recording|saved/i);
    });

    for (const [title, restS] of [
      ['on the move', 0],
      ['during a rest', 5 * MINUTE_S],
    ]) {
      test(`a kill ${title} alerts once, within three minutes`, async () => {
        const hike = await setOff();
        await hike.stand(restS);
        await hike.phone.kill();
        await hike.walk(3 * MINUTE_S);
        assert.equal(hike.phone.alertsOnShow[0].title, 'Recording has stopped');

        await hike.walk(20 * MINUTE_S);
        await hike.takeOut();
        await hike.phone.relaunch();
        assert.deepEqual([hike.alerts().length, hike.phone.alertsOnShow], [1, []]);
        assert.equal(hike.phone.notification, null);
      });
    }

    test('an app woken long after its kill does not alert a second time', async () => {
      const hike = await setOff();
      await hike.phone.kill();
      await hike.walk(10 * MINUTE_S, NO_SIGNAL);
      await hike.walk(MINUTE_S);
      assert.deepEqual(hike.alerts(), [['stopped', 4]]);
    });
  });
}

test('an app woken with no screens alerts in the language that the user chose', async () => {
  const hike = await startHike();
  await hike.phone.services.language.choose('es');
  await hike.pocket();
  await hike.phone.kill();
  await hike.walk(10);
  assert.equal(hike.phone.alertsOnShow[0].title, 'La grabación se ha detenido');
});

describe('a pause', () => {
  const pauseForLunch = async () => {
    const hike = await startHike();
    await hike.walk(MINUTE_S);
    await hike.phone.services.recorder.pause();
    await hike.stand(10 * MINUTE_S);
    return hike;
  };

  test('is called to mind once, after 15 minutes, even if the app is ended meanwhile', async () => {
    const hike = await pauseForLunch();
    await hike.phone.relaunch();
    await hike.phone.kill();
    await hike.walk(40 * MINUTE_S);
    assert.deepEqual(hike.alerts(), [['paused', 16]]);
  });

  for (const tap of ['resume', 'stop']) {
    test(`is not, after ${tap}`, async () => {
      const hike = await pauseForLunch();
      await hike.phone.services.recorder[tap]();
      await hike.walk(10 * MINUTE_S);
      assert.deepEqual(hike.alerts(), []);
    });
  }
});

test('a recording goes on when notifications fail', async () => {
  const hike = await startHike();
  hike.phone.services.adapters.alerts.schedule = () => Promise.reject(new Error('Refused'));
  await hike.walk(2 * MINUTE_S);
  assert.deepEqual([hike.state().trace.pointCount, hike.phone.errorReports[0].kind], [30, 'Error']);
});
