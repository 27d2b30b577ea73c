import { SIGNAL_GAP } from '@treadline/contract/track.js';
import { distanceM } from '../geo.js';

/** GPS scatter: a step this long is never doubted. */
const TRUSTED_STEP_M = 50;
const MAX_SPEED_CHANGE_FACTOR = 2;
/** Below this speed a sudden step is a vehicle between two sparse fixes, not a jump. */
const MIN_JUMP_SPEED_MS = 25;
/** A spike is this many times longer than the direct way, and faster than the pace before it. */
const SPIKE_FACTOR = 3;
const STROLLING_SPEED_MS = 1;
/** So up to this many stray fixes in a row are dropped. */
const MAX_LATER_FIXES = 3;

export const speedBetweenMs = (from, to) =>
  (1000 * distanceM(from, to)) / Math.abs(to.timeMs - from.timeMs);

const isSignalGap = (from, to) =>
  to.timeMs - from.timeMs > SIGNAL_GAP.durationMs && distanceM(from, to) > SIGNAL_GAP.distanceM;

const isWithinReach = (from, to, speedMs) =>
  distanceM(from, to) <=
  TRUSTED_STEP_M + (MAX_SPEED_CHANGE_FACTOR * speedMs * (to.timeMs - from.timeMs)) / 1000;

const isJump = (from, to, speedMs) =>
  speedBetweenMs(from, to) > MIN_JUMP_SPEED_MS && !isWithinReach(from, to, speedMs);

/** A new speed counts only if every leg ahead has it, which stray fixes do not manage. */
const sustainedSpeedMs = (fix, later) => {
  const legs = later.flatMap((next, index) => [
    [fix, next],
    [later[index - 1] ?? fix, next],
  ]);
  return Math.min(...legs.map((leg) => speedBetweenMs(...leg)));
};

/**
 * Drops spikes, and finds the jumps and signal gaps that end a segment. No speed is too high in
 * itself: a first fix, or one out of reach at the recent speed, waits for the next few, which show
 * what it was.
 *
 * @param {(fix, isBreak: boolean) => void} pass is called with each sound fix, in order.
 */
export const createMotionFilter = (pass) => {
  const doubted = [];
  let last = null;
  let recentSpeedMs = 0;

  const isSpike = (fix, next) =>
    isWithinReach(last, next, recentSpeedMs) &&
    !isWithinReach(fix, next, recentSpeedMs) &&
    distanceM(last, fix) + distanceM(fix, next) > SPIKE_FACTOR * distanceM(last, next) &&
    Math.max(speedBetweenMs(last, fix), speedBetweenMs(fix, next)) >
      SPIKE_FACTOR * Math.max(recentSpeedMs, STROLLING_SPEED_MS);

  const judge = (fix, later, isFinal) => {
    const isAfterGap = !last || isSignalGap(last, fix);
    if (!isAfterGap && isWithinReach(last, fix, recentSpeedMs)) return { isBreak: false };
    if (last && later.some((next) => isSpike(fix, next))) return { isStray: true };

    const [next] = later;
    const isConfirmed =
      next &&
      (last
        ? !isJump(last, fix, 0) && !isJump(fix, next, 0)
        : isWithinReach(fix, next, recentSpeedMs));
    if (!isConfirmed && !isFinal && later.length < MAX_LATER_FIXES) return null;

    const hasEvidence = later.length > (last ? 1 : 0);
    const speedMs = Math.max(recentSpeedMs, hasEvidence ? sustainedSpeedMs(fix, later) : 0);
    const hasJumped = last !== null && isJump(last, fix, speedMs);
    const isLeftBehind = later.every((other) => !isWithinReach(fix, other, speedMs));
    return {
      isStray: next ? isLeftBehind && isJump(fix, next, speedMs) : hasJumped,
      isBreak: isAfterGap || hasJumped,
      speedMs,
    };
  };

  const settle = ({ isFinal, fixInZone }) => {
    while (doubted.length > 0) {
      const [fix, ...later] = doubted;
      const verdict = judge(fix, later, isFinal);
      if (verdict === null) return;
      doubted.shift();
      const isSpikeOutOfZone =
        later.length === 0 && fixInZone && isJump(fix, fixInZone, recentSpeedMs);
      if (verdict.isStray || isSpikeOutOfZone) continue;
      recentSpeedMs = verdict.isBreak ? verdict.speedMs : speedBetweenMs(last, fix);
      last = fix;
      pass(fix, verdict.isBreak);
    }
  };

  return {
    offer: (fix) => {
      doubted.push(fix);
      settle({ isFinal: false });
    },
    /** Ends the segment, and decides on the doubted fixes. */
    endSegment: (fixInZone) => {
      settle({ isFinal: true, fixInZone });
      last = null;
    },
    /** Decides on the doubted fixes at a Pause or Stop, after which late ones may yet follow on. */
    release: () => settle({ isFinal: true }),
  };
};
