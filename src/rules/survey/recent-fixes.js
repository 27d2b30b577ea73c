import { bearingRad, distanceM } from '../geo.js';

/** A cyclist covers 20 m in this time, which is the next house. */
export const MAX_FIX_AGE_MS = 3000;

/** Two fixes in a row that seem equally late, to within this, show that the phone's clock is off. */
const DELAY_JITTER_MS = 1500;
/** A fix is a spike if it is this much further from both fixes before it than their speed explains. */
const SPIKE_M = 50;
/** Whoever was standing still may have walked on since. */
const BRISK_WALK_MPS = 2;
/** Over a shorter distance, scatter decides the direction. */
const MIN_HEADING_BASE_M = 8;
const TRAIL_SPACING_M = 2;
const TRAIL_LENGTH = 30;
/** Whoever has gone this long and this far unseen may have turned any number of corners. */
const [UNSEEN_MS, UNSEEN_M] = [60_000, 100];

/**
 * @typedef {object} Spot Where the user was at a tap.
 * @property {number} timeMs
 * @property {number} lat
 * @property {number} lon
 * @property {number | null} ele
 * @property {number | null} headingRad The direction of travel, clockwise from north.
 */

const isSpike = (fix, [older, newer]) => {
  if (!newer) return false;
  const lastSpeedMps = (1000 * distanceM(older, newer)) / Math.abs(newer.timeMs - older.timeMs);
  const speedMps = Math.max(lastSpeedMps, BRISK_WALK_MPS);
  const isOutOfReach = (from) =>
    distanceM(from, fix) > SPIKE_M + (speedMps * Math.abs(fix.timeMs - from.timeMs)) / 1000;
  return isOutOfReach(older) && isOutOfReach(newer);
};

/**
 * Follows the fixes as they arrive, to say where the user is at a tap. The track's own filters
 * cannot: they hold a doubtful fix back until later ones have shown what it was.
 */
export const createRecentFixes = () => {
  let lastTwo = [];
  let lastDelayMs = 0;
  let newest = null;
  const trail = [];

  const headingAt = (fix) => {
    const baseM = Math.max(MIN_HEADING_BASE_M, fix.accuracyM);
    const from = trail.findLast((earlier) => distanceM(earlier, fix) >= baseM) ?? trail[0];
    const mayBeDrift = distanceM(from, fix) < Math.max(TRAIL_SPACING_M, fix.accuracyM);
    return mayBeDrift ? null : bearingRad(from, fix);
  };

  const hasGoneUnseen = (fix) =>
    fix.timeMs - newest?.fix.timeMs > UNSEEN_MS && distanceM(newest.fix, fix) > UNSEEN_M;

  return {
    /** Takes a fix that is accurate enough, with the time of its arrival by the phone's clock. */
    add: (fix, arrivedAtMs) => {
      if (fix.timeMs === lastTwo.at(-1)?.timeMs) return;
      const delayMs = arrivedAtMs - fix.timeMs;
      const isClockOff =
        delayMs < 0 ||
        (delayMs > MAX_FIX_AGE_MS && Math.abs(delayMs - lastDelayMs) < DELAY_JITTER_MS);
      if (!isSpike(fix, lastTwo)) {
        if (hasGoneUnseen(fix)) trail.length = 0;
        newest = { fix, takenAtMs: isClockOff ? arrivedAtMs : fix.timeMs };
        const hasMoved = trail.length === 0 || distanceM(trail.at(-1), fix) >= TRAIL_SPACING_M;
        if (hasMoved && trail.push(fix) > TRAIL_LENGTH) trail.shift();
      }
      lastTwo = [...lastTwo.slice(-1), fix];
      lastDelayMs = delayMs;
    },
    /** @returns {Spot | null} */
    spotAt: (nowMs) => {
      if (!newest || Math.abs(nowMs - newest.takenAtMs) > MAX_FIX_AGE_MS) return null;
      const { timeMs, lat, lon, ele } = newest.fix;
      return { timeMs, lat, lon, ele, headingRad: headingAt(newest.fix) };
    },
  };
};
