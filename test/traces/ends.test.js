import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { ORIGIN, fixAt, placeAt, walk } from '../helpers/journey.js';
import { createTestApp, storeTrace } from '../helpers/test-app.js';

const HOME = { name: 'Home', ...ORIGIN, radiusM: 200 };
/** From home to a workplace 3 km north. */
const commute = (eastM = 0) => walk(0, 500, { eastM });

const appWith = async (journeys, zones = []) => {
  const app = await createTestApp();
  const ids = [];
  for (const points of journeys) ids.push((await storeTrace(app.services, points)).id);
  for (const zone of zones) await app.services.preferences.saveZone(zone);
  return Object.assign(app, { ids });
};

test('an end is exposed unless a zone covers it, whatever other zones there are', async () => {
  const fromZoneEdge = walk(34, 500);
  const { services, ids } = await appWith(
    [commute(), fromZoneEdge],
    [{ ...HOME, hasPublishingCircle: false }],
  );
  assert.deepEqual(
    (await services.ends.findExposed(ids)).map(({ side }) => side),
    ['end', 'end'],
  );
});

test('a trim hides an end only once the line stops 100 m from it', async () => {
  const { services, ids } = await appWith([commute()]);
  await services.traces.setTrim(ids[0], [{ fromSeq: 16, toSeq: 500 - 17 }]);
  assert.deepEqual(
    (await services.ends.findExposed(ids)).map(({ side }) => side),
    ['start'],
  );
});

describe('hiding the ends', () => {
  test('takes 200 to 400 m off each, differently each time, makes no zone and can be undone', async () => {
    const { services, ids } = await appWith(Array.from({ length: 8 }, () => commute()));
    const trims = await services.ends.planHiding(ids);
    assert.equal((await services.ends.findExposed(ids)).length, 16, 'a preview changes nothing');

    await services.ends.hide(trims);
    const lengthsM = (await services.traces.list()).flatMap(({ trim }) => [
      6 * trim.fromSeq,
      6 * (500 - trim.toSeq),
    ]);
    assert.ok(lengthsM.every((lengthM) => lengthM >= 200 && lengthM <= 406));
    assert.ok(new Set(lengthsM).size > 3);
    assert.deepEqual(
      [await services.ends.findExposed(ids), services.preferences.state.getState().zones],
      [[], []],
    );

    await services.ends.undoHiding(trims);
    assert.ok((await services.traces.list()).every(({ trim }) => trim === null));
  });

  test('leaves a covered end, a left-out stretch and a short trace as they are', async () => {
    const { services, ids } = await appWith([commute(), walk(300, 350)], [HOME]);
    await services.traces.setTrim(ids[0], [
      { fromSeq: 0, toSeq: 199 },
      { fromSeq: 250, toSeq: 500 },
    ]);
    await services.ends.hide(await services.ends.planHiding(ids));
    const [{ trim }, short] = await Promise.all(ids.map(services.traces.get));
    assert.deepEqual(
      [trim.fromSeq, trim.leftOut, trim.toSeq < 500, short.trim],
      [0, [{ fromSeq: 200, toSeq: 249 }], true, null],
    );
  });

  test('is refused once an erasure has numbered the points afresh', async () => {
    const { services, ids } = await appWith([commute()]);
    const trims = await services.ends.planHiding(ids);
    await services.zoneCleanup.erase(HOME);
    for (const change of [services.ends.hide, services.ends.undoHiding]) {
      await assert.rejects(change(trims), { code: 'storage.traceChanged' });
    }
  });

  test('does not count pacing about at the place', async () => {
    const pacing = Array.from({ length: 100 }, (_, step) => fixAt(step - 100, 10 * (step % 2)));
    const { services, ids } = await appWith([[...pacing, ...commute()]]);
    const [{ ranges }] = await services.ends.planHiding(ids);
    assert.equal(ranges[0].fromSeq, 117);
  });
});

describe('an uncovered place', () => {
  const THREE = [commute(), commute(60), commute(-60)];

  test('is asked about at the third trace that starts or ends there, and a round trip counts once', async () => {
    const roundTrip = [fixAt(0, 3000), fixAt(100, 3600), fixAt(200, 3000)];
    const { services, ids } = await appWith([commute(), roundTrip, commute(400)], [HOME]);
    assert.equal(await services.frequentPlaces.findUnanswered(ids), null);
    const { id } = await storeTrace(services, commute(100));
    const { traceId, side, traceCount } = await services.frequentPlaces.findUnanswered([id]);
    assert.deepEqual([traceId, side, traceCount], [id, 'end', 3]);
  });

  test('is asked about although its ends were trimmed, since they would ring it', async () => {
    const { services, ids } = await appWith(THREE, [HOME]);
    await services.ends.hide(await services.ends.planHiding(ids));
    assert.equal((await services.frequentPlaces.findUnanswered(ids)).traceCount, 3);
  });

  test('once published, is not asked about again, after a restart or a deletion', async () => {
    const app = await appWith([...THREE, commute(20)], [HOME]);
    const end = await app.services.frequentPlaces.findUnanswered(app.ids);
    await app.services.frequentPlaces.allowPublishing(end);
    const services = await app.relaunch();
    await services.traces.remove(end.traceId);
    const { id } = await storeTrace(services, commute(30));
    assert.equal(await services.frequentPlaces.findUnanswered([id]), null);
  });

  test('once hidden, is cut from every trace', async () => {
    const { services, ids } = await appWith(THREE, [HOME]);
    await services.frequentPlaces.hide(placeAt(3000));
    assert.equal(await services.frequentPlaces.findUnanswered(ids), null);
    for (const trace of await services.traces.list()) {
      assert.ok((await services.publishing.plan(trace)).ranges.at(-1).toSeq < 470);
    }
  });

  test("does not count another account's traces", async () => {
    const services = await (await appWith(THREE)).phone.signIn('bob');
    const { id } = await storeTrace(services, commute());
    assert.equal(await services.frequentPlaces.findUnanswered([id]), null);
  });
});
