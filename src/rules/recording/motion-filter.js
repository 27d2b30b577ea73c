import { distanceM } from '../geo.js';

const SIGNAL_GAP = { minMs: 60_000, minM: 100 };
/** A step within this distance, plus both fixes' accuracy, is never doubted. */
const TRUSTED_STEP_M = 50;
/** Nor is one that a runner could make. */
const TRUSTED_SPEED_MS = 4.5;
/** Below this speed a sudden step is a vehicle between two sparse fixes, not a jump. */
const MIN_JUMP_SPEED_MS = 25;
const MAX_SPEED_CHANGE_FACTOR = 2;
const MIN_SPIKE_DETOUR_FACTOR = 3;

export const speedBetweenMs = (from, to) =>
  (1000 * distanceM(from, to)) / (to.timeMs - from.timeMs);

const isSignalGap = (from, to) =>
  to.timeMs - from.timeMs > SIGNAL_GAP.minMs && distanceM(from, to) > SIGNAL_GAP.minM;

const isWithinReach = (from, to, speedMs) => {
  const fastestMs = Math.max(TRUSTED_SPEED_MS, MAX_SPEED_CHANGE_FACTOR * speedMs);
  const travelM = (fastestMs * (to.timeMs - from.timeMs)) / 1000;
  return distanceM(from, to) <= TRUSTED_STEP_M + from.accuracyM + to.accuracyM + travelM;
};

/**
 * Drops spikes, and finds the jumps and signal gaps that end a segment. No speed is too high in
 * itself: a fix out of reach at the recent speed waits for the next, which shows what it was.
 *
 * @param {(fix, isBreak: boolean) => void} pass is called with each sound fix, in order.
 */
export const createMotionFilter = (pass) => {
  let last = null;
  let recentSpeedMs = 0;
  let doubted = null;

  const accept = (fix, isBreak) => {
    if (last && !isBreak) recentSpeedMs = speedBetweenMs(last, fix);
    last = fix;
    pass(fix, isBreak);
  };

  const isJump = (fix, onwardSpeedMs) =>
    speedBetweenMs(last, fix) > MIN_JUMP_SPEED_MS &&
    !isWithinReach(last, fix, Math.max(recentSpeedMs, onwardSpeedMs));

  const isSpike = (fix, next) =>
    isWithinReach(last, next, recentSpeedMs) &&
    !isWithinReach(fix, next, recentSpeedMs) &&
    distanceM(last, fix) + distanceM(fix, next) > MIN_SPIKE_DETOUR_FACTOR * distanceM(last, next);

  return {
    offer: (fix) => {
      if (doubted && !isSpike(doubted, fix)) {
        accept(
          doubted,
          isSignalGap(last, doubted) || isJump(doubted, speedBetweenMs(doubted, fix)),
        );
      }
      doubted = null;
      if (last && (isSignalGap(last, fix) || !isWithinReach(last, fix, recentSpeedMs)))
        doubted = fix;
      else accept(fix, false);
    },
    /** Decides on a doubted fix when no other will follow it. */
    release: () => {
      if (doubted && !isJump(doubted, 0)) accept(doubted, isSignalGap(last, doubted));
      doubted = null;
    },
  };
};
