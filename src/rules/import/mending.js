import { isPossiblePosition } from '../recording/clean-fixes.js';
import { createMotionFilter } from '../recording/motion-filter.js';
import { createStrayRunFilter } from './stray-runs.js';
import { createStrayTimeFilter, directionOfTime, withPossibleTimes } from './stray-times.js';
import { createZeroHeightFilter } from './unknown-heights.js';

/** Pages are cut by count, so that the result is the same however the file's text arrives. */
const POINTS_PER_PAGE = 1024;

/**
 * Takes the faults of loggers out of a file's points: impossible positions and times, times out of
 * order, spikes, and zeros that stand for no height. It numbers the segments afresh, with a new one
 * at each signal gap. It thins nothing, and moves and retimes no point.
 *
 * `add` and `end` return the points that are ready. `counts` says what was taken out.
 */
export const createMender = ({ nowMs }) => {
  const counts = { noPositionCount: 0, wrongTimeCount: 0, spikeCount: 0, noHeightCount: 0 };
  const dropStrayTimes = createStrayTimeFilter((count) => (counts.wrongTimeCount += count));
  const clearZeroHeights = createZeroHeightFilter((count) => (counts.noHeightCount += count));
  let page = [];
  let passed = [];
  let lastSegmentInFile = null;
  let lastTimeMs = -Infinity;
  let segment = -1;

  const strayRuns = createStrayRunFilter((point, isBreak) => {
    if (isBreak) segment += 1;
    point.segment = segment;
    passed.push(point);
  });
  const motion = createMotionFilter(strayRuns.offer);

  const endSegment = () => {
    motion.endSegment();
    strayRuns.endSegment();
  };

  const checkMotion = (points) => {
    // Counted as spikes until they have passed.
    counts.spikeCount += points.length;
    for (let index = 0; index < points.length; index += 1) {
      const point = points[index];
      if (point.segment !== lastSegmentInFile || point.timeMs < lastTimeMs) endSegment();
      lastSegmentInFile = point.segment;
      lastTimeMs = point.timeMs;
      motion.offer(point);
    }
  };

  const mendPage = () => {
    const placed = page.filter(isPossiblePosition);
    const timed = withPossibleTimes(placed, nowMs);
    const direction = directionOfTime(timed);
    counts.noPositionCount += page.length - placed.length;
    counts.wrongTimeCount += placed.length - (direction === 'still' ? 0 : timed.length);
    page = [];
    if (direction === 'forward') checkMotion(dropStrayTimes(timed, false));
    if (direction === 'backward') {
      checkMotion(dropStrayTimes([], true));
      checkMotion(dropStrayTimes(timed.reverse(), true));
    }
  };

  const takePassed = (isLast) => {
    const ready = clearZeroHeights(passed, isLast);
    counts.spikeCount -= passed.length;
    passed = [];
    return ready;
  };

  const add = (points) => {
    for (let index = 0; index < points.length; index += 1) {
      const point = points[index];
      if (page.length > 0 && page[0].segment !== point.segment) mendPage();
      if (page.push(point) === POINTS_PER_PAGE) mendPage();
    }
    return passed.length > 0 ? takePassed(false) : [];
  };

  const end = () => {
    mendPage();
    checkMotion(dropStrayTimes([], true));
    endSegment();
    return takePassed(true);
  };

  return { add, end, counts };
};
