import { distanceM } from '../geo.js';
import { createGapFinder } from './signal-gaps.js';

/** GPS scatter alone can make a step this long, so it is never doubted. */
const TRUSTED_STEP_M = 50;
const MAX_SPEED_CHANGE_FACTOR = 2;
/** A sudden step that is slower than this may be a vehicle setting off between two sparse fixes. */
const MIN_JUMP_SPEED_MPS = 25;
/** A spike is this many times longer than the direct way, and faster than the pace before it. */
const SPIKE_FACTOR = 3;
const STROLLING_SPEED_MPS = 1;
/** With this long between fixes, a train can set off and stop again within a few of them. */
const SHORT_RIDE = { minWaitS: 30, minStraightness: 0.9 };
/** A doubted fix waits for this many more, so a spike may be this many fixes long. */
const MAX_LATER_FIXES = 3;

/** Files often give times in whole seconds, so two points of the same time may be 1 s apart. */
const secondsBetween = (from, to) => Math.max(1, Math.abs(to.timeMs - from.timeMs) / 1000);

export const speedBetweenMps = (from, to) => distanceM(from, to) / secondsBetween(from, to);

const reachM = (speedMps, seconds) => TRUSTED_STEP_M + MAX_SPEED_CHANGE_FACTOR * speedMps * seconds;

const isWithinReach = (from, to, speedMps) =>
  distanceM(from, to) <= reachM(speedMps, secondsBetween(from, to));

const isJump = (from, to, speedMps) =>
  speedBetweenMps(from, to) > MIN_JUMP_SPEED_MPS && !isWithinReach(from, to, speedMps);

/** The lowest speed on the way ahead. Real travel keeps its speed up, and stray fixes do not. */
const sustainedSpeedMps = (fix, later) => {
  const legs = later.flatMap((next, index) => [
    [fix, next],
    [later[index - 1] ?? fix, next],
  ]);
  return Math.min(...legs.map((leg) => speedBetweenMps(...leg)));
};

/** In a sparse stream, the speed of a leg that carries straight on from the one before it. */
const onwardSpeedMps = (last, fix, next) => {
  if (!last || !next || secondsBetween(last, fix) < SHORT_RIDE.minWaitS) return 0;
  const pathM = distanceM(last, fix) + distanceM(fix, next);
  const isStraight = distanceM(last, next) >= SHORT_RIDE.minStraightness * pathM;
  return isStraight ? speedBetweenMps(fix, next) : 0;
};

const waitsAfterMs = (fix, later) =>
  later.map((next, index) => next.timeMs - (later[index - 1] ?? fix).timeMs);

/**
 * Drops spikes, and finds the jumps and signal gaps that end a segment. There is no speed limit.
 * A fix is doubted if it is the first, follows a long silence, or is out of reach at the recent
 * speed. It then waits for the next few: if they carry on from it, it is kept.
 *
 * @param {(fix: object, isBreak: boolean) => void} pass Is called with each kept fix, in order.
 */
export const createMotionFilter = (pass) => {
  const gaps = createGapFinder();
  const doubted = [];
  let last = null;
  let recentSpeedMps = 0;

  const keep = (fix, isBreak, speedMps) => {
    if (last !== null) gaps.noteLeg(fix.timeMs - last.timeMs);
    last = fix;
    recentSpeedMps = speedMps;
    pass(fix, isBreak);
  };

  /** Nearly every fix of a recording or an import ends here, at the cost of one distance. */
  const keepIfExpected = (fix) => {
    if (last === null) return false;
    const lengthM = distanceM(last, fix);
    const seconds = secondsBetween(last, fix);
    const isExpected =
      lengthM <= TRUSTED_STEP_M ||
      (lengthM <= reachM(recentSpeedMps, seconds) &&
        !gaps.mayBeGap(fix.timeMs - last.timeMs, lengthM));
    if (isExpected) keep(fix, false, lengthM / seconds);
    return isExpected;
  };

  const isSpike = (fix, next) =>
    isWithinReach(last, next, recentSpeedMps) &&
    !isWithinReach(fix, next, recentSpeedMps) &&
    distanceM(last, fix) + distanceM(fix, next) > SPIKE_FACTOR * distanceM(last, next) &&
    Math.max(speedBetweenMps(last, fix), speedBetweenMps(fix, next)) >
      SPIKE_FACTOR * Math.max(recentSpeedMps, STROLLING_SPEED_MPS);

  const isConfirmedBy = (fix, next) =>
    last
      ? !gaps.mayBeGap(fix.timeMs - last.timeMs, distanceM(last, fix)) &&
        !isJump(last, fix, 0) &&
        !isJump(fix, next, 0)
      : isWithinReach(fix, next, recentSpeedMps);

  /** Returns null if it takes more fixes to tell. */
  const judge = (fix, later, isFinal) => {
    if (last && later.some((next) => isSpike(fix, next))) return { isStray: true };
    const [next] = later;
    const canTell =
      isFinal || later.length >= MAX_LATER_FIXES || (next && isConfirmedBy(fix, next));
    if (!canTell) return null;

    const hasEvidence = later.length > (last ? 1 : 0);
    const speedMps = Math.max(
      recentSpeedMps,
      hasEvidence ? sustainedSpeedMps(fix, later) : 0,
      onwardSpeedMps(last, fix, next),
    );
    const hasJumped = last !== null && isJump(last, fix, speedMps);
    const isLeftBehind = later.every((other) => !isWithinReach(fix, other, speedMps));
    const isBreak =
      !last ||
      hasJumped ||
      gaps.isGap(fix.timeMs - last.timeMs, distanceM(last, fix), waitsAfterMs(fix, later));
    return {
      isStray: next ? isLeftBehind && isJump(fix, next, speedMps) : hasJumped,
      isBreak,
      speedMps: isBreak ? speedMps : speedBetweenMps(last, fix),
    };
  };

  const settle = (isFinal, fixInZone) => {
    for (; doubted.length > 0; doubted.shift()) {
      const [fix, ...later] = doubted;
      if (keepIfExpected(fix)) continue;
      const verdict = judge(fix, later, isFinal);
      if (verdict === null) return;
      const isSpikeOutOfZone =
        later.length === 0 && fixInZone && isJump(fix, fixInZone, recentSpeedMps);
      if (!verdict.isStray && !isSpikeOutOfZone) keep(fix, verdict.isBreak, verdict.speedMps);
    }
  };

  return {
    offer: (fix) => {
      if (doubted.length === 0 && keepIfExpected(fix)) return;
      doubted.push(fix);
      settle(false);
    },
    /** Decides on the doubted fixes, and makes the next fix start a segment. */
    endSegment: (fixInZone) => {
      settle(true, fixInZone);
      last = null;
    },
    /** Decides on the doubted fixes at a Pause or Stop. Late fixes can still join the segment. */
    release: () => settle(true),
  };
};
