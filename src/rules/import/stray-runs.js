const MAX_STRAY_POINTS = 10;
/** A break within this time is a jump. In a longer one, the logger may really have been carried. */
const SUDDEN_MS = 30_000;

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
  let lastTimeMs = -Infinity;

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
      if (isBreak) endRun(point.timeMs - lastTimeMs <= SUDDEN_MS);
      lastTimeMs = point.timeMs;
      if (run === null) pass(point, false);
      else if (run.push(point) > MAX_STRAY_POINTS) {
        runBeforeJump = [];
        passRun(run);
        run = null;
      }
    },
    endSegment: () => {
      endRun(false);
      lastTimeMs = -Infinity;
    },
  };
};
