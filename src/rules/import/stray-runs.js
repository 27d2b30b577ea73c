import { distanceM } from '../geo.js';

const MAX_STRAY_POINTS = 10;
/** In a longer time the logger may have been carried, and a shorter step is a receiver catching up. */
const JUMP = { maxMs: 30_000, minM: 500 };

const isJumpBetween = (from, to) =>
  to.timeMs - from.timeMs <= JUMP.maxMs && distanceM(from, to) >= JUMP.minM;

/**
 * Drops a few points in a row that only a jump connects to a longer run, as when a logger starts
 * with the position at which it was switched off. The motion filter lets these by, because a
 * recording cannot wait for as many points as it takes to tell.
 *
 * @param {(point: object, isBreak: boolean) => void} pass Is called with each kept point, in order.
 */
export const createStrayRunFilter = (pass) => {
  /** The points since the last break, or null once they are too many to be strays. */
  let run = [];
  let runBeforeJump = [];
  let hasJumpedFromLongRun = false;
  let last = null;

  const passRun = (points) => points.forEach((point, index) => pass(point, index === 0));

  const endRun = (isJump) => {
    const isLong = run === null;
    passRun(runBeforeJump);
    runBeforeJump = isLong || hasJumpedFromLongRun ? [] : run;
    if (!isJump) passRun(runBeforeJump.splice(0));
    hasJumpedFromLongRun = isJump && isLong;
    run = [];
  };

  return {
    offer: (point, isBreak) => {
      if (isBreak) endRun(last !== null && isJumpBetween(last, point));
      last = point;
      if (run === null) pass(point, false);
      else if (run.push(point) > MAX_STRAY_POINTS) {
        runBeforeJump = [];
        passRun(run);
        run = null;
      }
    },
    endSegment: () => {
      endRun(false);
      last = null;
    },
  };
};
