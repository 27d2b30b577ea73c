import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createRandom } from '../../dev/seeded-random.js';
import { assertNear } from '../helpers/assert-near.js';
import { HOUR_MS, fixAt, secondsOf, segmentSizes, startJourney, walk } from '../helpers/journey.js';
import { readAllPoints } from '../helpers/test-app.js';

const shiftedBy = (shiftMs) => (fix) => ({ ...fix, timeMs: fix.timeMs + shiftMs });

const assertWholeWalk = ({ trace, points }, lastS) => {
  assert.equal(points.length, lastS);
  assert.ok(points.every((point, index) => index === 0 || point.timeMs > points[index - 1].timeMs));
  assertNear(trace.durationS, lastS, 1);
  assertNear(trace.distanceM, 6 * (lastS - 1), 0.5);
};

describe('batches', () => {
  test('one that comes twice, shuffled or overlapping another gives no repeats', async () => {
    const journey = await startJourney();
    await journey.deliverAtS(5, walk(1, 5).reverse());
    await journey.deliverAtS(6, walk(1, 5));
    await journey.deliverAtS(10, walk(3, 10));
    assert.deepEqual(secondsOf((await journey.finish()).points), secondsOf(walk(1, 10)));
  });

  test('those overtaken by a later one never turn time back', async () => {
    const journey = await startJourney();
    await journey.deliverAtS(25, walk(21, 25));
    for (const fromS of [1, 6, 11, 16])
      await journey.deliverAtS(29 + fromS, walk(fromS, fromS + 4));
    await journey.deliverAtS(50, walk(26, 50));
    assert.deepEqual(secondsOf((await journey.finish()).points), secondsOf(walk(21, 50)));
  });

  test('a backlog that arrives minutes late, after the phone slept, is kept whole', async () => {
    const journey = await startJourney();
    await journey.live(walk(1, 10));
    journey.phone.nowMs += 290_000;
    for (const fix of walk(11, 300)) {
      journey.phone.passTime(2);
      await journey.services.recorder.receiveFixes([fix]);
    }
    assertWholeWalk(await journey.finish(), 300);
  });

  test('a backlog that the newest batch has just overtaken is kept whole', async () => {
    const journey = await startJourney();
    await journey.live(walk(1, 10));
    for (const batch of [walk(196, 200), walk(101, 195), walk(11, 100)])
      await journey.deliverAtS(200, batch);
    assert.equal(journey.state().trace.pointCount, 200);
    assertWholeWalk(await journey.finish(), 200);
  });

  test('so is one after a sleep deep enough to look like a change of clock', async () => {
    const journey = await startJourney();
    await journey.live(walk(1, 10));
    journey.phone.nowMs += 1_200_000;
    await journey.services.recorder.receiveFixes(walk(11, 1210));
    assertWholeWalk(await journey.finish(), 1210);
  });

  test('none loses its newest fixes to a clock that is a few seconds slow', async () => {
    const journey = await startJourney({ clockErrorMs: -4000 });
    for (let toS = 5; toS <= 60; toS += 5) await journey.deliverAtS(toS, walk(toS - 4, toS));
    assertWholeWalk(await journey.finish(), 60);
  });

  test('two positions with one time give one point', async () => {
    const journey = await startJourney();
    await journey.live([fixAt(1, 0), fixAt(2, 10), fixAt(2, 20), fixAt(3, 30)]);
    assert.deepEqual(secondsOf((await journey.finish()).points), [1, 2, 3]);
  });
});

describe('late fixes are judged by the state at their own time', () => {
  test('across Pause and Resume', async () => {
    const journey = await startJourney();
    await journey.live(walk(1, 3));
    journey.waitUntilS(5.5);
    await journey.services.recorder.pause();
    journey.waitUntilS(20.5);
    await journey.services.recorder.resume();
    for (const fix of walk(4, 23)) await journey.deliverAtS(secondsOf([fix])[0] + 17, [fix]);
    const { points } = await journey.finish();
    assert.deepEqual(secondsOf(points), [1, 2, 3, 4, 5, 21, 22, 23]);
    assert.deepEqual(segmentSizes(points), [5, 3]);
  });

  test('with a clock 20 s fast that a slow first fix did not reveal', async () => {
    const journey = await startJourney({ clockErrorMs: 20_000 });
    await journey.live(walk(25, 34));
    await journey.services.recorder.pause();
    journey.waitUntilS(90.5);
    await journey.services.recorder.resume();
    await journey.deliverAtS(95, walk(35, 95));
    assert.deepEqual(segmentSizes((await journey.finish()).points), [10, 5]);
  });

  test('after Stop, even once another recording has begun', async () => {
    const journey = await startJourney();
    await journey.live(walk(1, 3));
    journey.waitUntilS(6.5);
    const { trace } = await journey.finish();
    journey.waitUntilS(8.5);
    await journey.services.recorder.record();
    await journey.deliverAtS(10, walk(4, 10));
    const stopped = await journey.services.traces.get(trace.id);
    assert.deepEqual(secondsOf(await readAllPoints(journey.services, stopped)), [1, 2, 3, 4, 5, 6]);
    assertNear(stopped.distanceM, 30, 0.1);
    assert.deepEqual(secondsOf(await journey.storedPoints()), [9, 10]);
  });

  test('in time to save a trace from being discarded as too short', async () => {
    const journey = await startJourney();
    journey.waitUntilS(3.5);
    journey.phone.onSleep = () => journey.deliverAtS(4, walk(1, 4));
    assert.deepEqual(secondsOf((await journey.finish()).points), [1, 2, 3]);
  });

  test('but never once the trace is being uploaded', async () => {
    const journey = await startJourney();
    await journey.deliverAtS(6, walk(1, 3));
    const { trace } = await journey.finish();
    await journey.services.traces.claimForUpload(trace.id);
    await journey.deliverAtS(7, walk(4, 6));
    assert.equal((await journey.services.traces.get(trace.id)).pointCount, 3);
  });
});

describe('one wrongly dated fix', () => {
  for (const aheadS of [10, 3600, 86_400 * 365]) {
    for (const afterS of [0, 5, 10]) {
      test(`${aheadS} s in the future, after ${afterS} good ones, is dropped and blocks nothing`, async () => {
        const journey = await startJourney();
        await journey.live(walk(1, afterS));
        await journey.deliverAtS(afterS, [fixAt(afterS + aheadS, 6 * afterS + 6)]);
        await journey.live(walk(afterS + 1, 10));
        assertWholeWalk(await journey.finish(), 10);
      });
    }
  }

  for (const clockErrorMs of [0, HOUR_MS, -HOUR_MS]) {
    test(`cached 10 minutes ago and 2 km away is dropped, with the clock ${clockErrorMs} ms off`, async () => {
      const journey = await startJourney({ clockErrorMs });
      await journey.deliverAtS(0, [fixAt(-600, -2000)]);
      await journey.live(walk(1, 10));
      assertWholeWalk(await journey.finish(), 10);
    });
  }

  test('1,024 weeks back has its time repaired', async () => {
    const journey = await startJourney();
    await journey.live(walk(1, 3), shiftedBy(-1024 * 7 * 24 * HOUR_MS));
    await journey.live(walk(4, 5));
    assert.deepEqual(secondsOf((await journey.finish()).points), [1, 2, 3, 4, 5]);
  });
});

for (const errorMs of [HOUR_MS, -HOUR_MS, 300_000, -300_000, -20_000]) {
  describe(`a phone clock that is ${errorMs / 1000} s off`, () => {
    test('from the start loses nothing and keeps the receiver’s times', async () => {
      const journey = await startJourney({ clockErrorMs: errorMs });
      await journey.live(walk(1, 30));
      const result = await journey.finish();
      assertWholeWalk(result, 30);
      assert.deepEqual(secondsOf(result.points), secondsOf(walk(1, 30)));
    });

    test('loses nothing of a single batch', async () => {
      const journey = await startJourney({ clockErrorMs: errorMs });
      await journey.deliverAtS(10, walk(1, 10));
      assertWholeWalk(await journey.finish(), 10);
    });

    for (const [receiver, alter] of [['keeps true time'], ['follows it', shiftedBy(errorMs)]]) {
      test(`from mid-trace loses nothing when the receiver ${receiver}`, async () => {
        const journey = await startJourney();
        await journey.live(walk(1, 30));
        journey.phone.nowMs += errorMs;
        await journey.live(walk(31, 60), alter);
        const result = await journey.finish();
        // A short leap of both clocks at once is just what a sleep with no signal looks like.
        if (alter && errorMs === 300_000) result.trace.durationS -= 300;
        assertWholeWalk(result, 60);
      });
    }

    test('from a pause onward loses nothing', async () => {
      const journey = await startJourney();
      await journey.live(walk(1, 10));
      await journey.services.recorder.pause();
      const sleptMs = 600_000;
      journey.waitUntilS(7200);
      journey.phone.nowMs += errorMs + sleptMs;
      await journey.services.recorder.resume();
      await journey.live(walk(7201, 7210), shiftedBy(sleptMs));
      const { trace, points } = await journey.finish();
      assert.deepEqual(segmentSizes(points), [10, 10]);
      assert.equal(trace.durationS, 20);
    });

    test('from a relaunch onward loses nothing', async () => {
      const journey = await startJourney();
      await journey.live(walk(1, 30));
      journey.phone.nowMs += errorMs;
      await (await journey.relaunch()).recorder.resume();
      await journey.live(walk(31, 40), shiftedBy(errorMs));
      assert.deepEqual(segmentSizes((await journey.finish()).points), [30, 10]);
    });
  });
}

for (const clockErrorMs of [HOUR_MS, 120_000]) {
  test(`network fixes dated by a clock ${clockErrorMs} ms fast do not block the GPS fixes after them`, async () => {
    const journey = await startJourney({ clockErrorMs });
    await journey.live(walk(1, 5), shiftedBy(clockErrorMs));
    await journey.live(walk(6, 40));
    assertWholeWalk(await journey.finish(), 40);
  });
}

for (const stepS of [90, -90]) {
  test(`after Pause, fixes whose times step by ${stepS} s set no new clock offset`, async () => {
    const journey = await startJourney();
    await journey.live(walk(1, 100));
    await journey.services.recorder.pause();
    await journey.live(walk(101, 130));
    await journey.live(walk(131, 160), shiftedBy(1000 * stepS));
    assertWholeWalk(await journey.finish(), 100);
  });
}

test('time mode keeps every due point of fixes that jitter by 20 ms', async () => {
  const random = createRandom(4);
  const journey = await startJourney({ settings: { recordMode: 'time', intervalS: 2 } });
  await journey.live(walk(1, 200), (fix) => shiftedBy(40 * random() - 20)(fix));
  const keptS = secondsOf((await journey.finish()).points).map(Math.round);
  assert.deepEqual(keptS, secondsOf(walk(1, 200, { everyS: 2 })));
});
