import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cleanFixes } from '../../src/rules/recording/clean-fixes.js';
import { createMotionFilter } from '../../src/rules/recording/motion-filter.js';
import { START_MS, fixAt } from '../helpers/journey.js';

const repeat = (count, value) => Array(count).fill(value);

const sizesOfSegments = (fixes) => {
  const sizes = [];
  const motion = createMotionFilter((_, isBreak) => sizes.push(isBreak ? 1 : sizes.pop() + 1));
  fixes.forEach(motion.offer);
  motion.endSegment();
  return sizes;
};

const ride = (waitsS, speedMps) => {
  let timeS = 0;
  return [0, ...waitsS].map((waitS) => fixAt((timeS += waitS), timeS * speedMps));
};

for (const [title, waitsS, sizes] of [
  ['a fix every 70 s is one line', repeat(9, 70), [10]],
  ['so are uneven minutes', [300, 120, 420, 200, 90, 600, 240, 300], [9]],
  ['so is a stream that turns sparse', [...repeat(9, 1), ...repeat(4, 90), ...repeat(9, 1)], [23]],
  ['a sparse stream may miss a fix', [70, 70, 70, 140, 70, 70], [7]],
  ['a long silence breaks a sparse stream', [70, 70, 70, 900, 70, 70], [4, 3]],
  ['a silence after the first fix is a gap', [300, 1, 1, 1], [1, 4]],
  ['two tunnels with one fix between are gaps', [1, 1, 1, 120, 120, 1, 1, 1], [4, 1, 4]],
]) {
  test(title, () => {
    for (const speedMps of [2, 40, 80]) {
      assert.deepEqual(sizesOfSegments(ride(waitsS, speedMps)), sizes, `at ${speedMps} m/s`);
    }
  });
}

test('a sparse train is one line although its stations are only two or three fixes apart', () => {
  const legsDone = [0, 0, 0, 1, 2, 2, 2, 3, 4, 5, 5, 5];
  const fixes = legsDone.map((count, index) => fixAt(70 * index, 2800 * count));
  assert.deepEqual(sizesOfSegments(fixes), [12]);
});

test('points that share a second are kept, and a spike among them is not', () => {
  const fixes = Array.from({ length: 20 }, (_, index) => fixAt(index >> 1, 15 * index));
  assert.deepEqual(sizesOfSegments(fixes), [20]);
  assert.deepEqual(sizesOfSegments(fixes.with(10, fixAt(5, 150, { eastM: 900 }))), [19]);
});

test('0, 0 is no position, but the equator and the prime meridian are', () => {
  const places = [
    { lat: 0, lon: 0 },
    { lat: 0, lon: 32 },
    { lat: 51, lon: 0 },
  ];
  const fixes = places.map((place, timeS) => fixAt(timeS, 0, place));
  assert.deepEqual(
    cleanFixes(fixes, START_MS).map(({ lat, lon }) => ({ lat, lon })),
    places.slice(1),
  );
});
