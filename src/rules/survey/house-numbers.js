import { destination } from '../geo.js';

export const SIDES = ['left', 'right'];
export const MAX_HOUSE_NUMBER_LENGTH = 16;

/** About the distance from the middle of a residential street to a front door. */
const SET_BACK_M = 10;
/** Odd numbers on one side and even on the other, until the street shows otherwise. */
const USUAL_STEP = 2;
/** A larger step is a new street or a new block, and says nothing of the next house. */
const MAX_STEP = 20;

/** Where a house on that side stands. Until the way's direction is known, it is the spot itself. */
export const besideTheWay = (spot, side) =>
  spot.headingRad === null
    ? spot
    : {
        ...spot,
        ...destination(
          spot,
          spot.headingRad + (side === 'left' ? -0.5 : 0.5) * Math.PI,
          SET_BACK_M,
        ),
      };

/** The first and last number of an address: 12 and 16 for "12-16", 12 and 12 for "12A" or "12/3". */
const readSpan = (houseNumber) => {
  const [, first, last = first] = /^(\d+)(?:-(\d+))?/.exec(houseNumber) ?? [];
  return first && { low: Number(first), high: Math.max(first, last) };
};

const stepBetween = (earlier, later) => {
  const step = later.low > earlier.high ? later.low - earlier.high : later.high - earlier.low;
  return Math.abs(step) <= MAX_STEP ? step : 0;
};

/**
 * The number to expect next on each side, or null. A side goes on by its own last step. With one
 * number so far, it goes by two, in the direction that the other side takes.
 */
export const suggestHouseNumbers = (markers) => {
  const sides = {};
  for (const { houseNumber, side } of markers) {
    const span = side && readSpan(houseNumber);
    const earlier = sides[side];
    if (!span || (span.low === earlier?.low && span.high === earlier.high)) continue;
    const step = earlier ? stepBetween(earlier, span) : 0;
    // A house that was skipped makes one long step, after which the street goes on as before.
    const hasSkipped = Boolean(earlier?.step) && step / earlier.step > 1 && !earlier.hasSkipped;
    sides[side] = { ...span, hasSkipped, step: hasSkipped ? earlier.step : step };
  }

  const suggest = (own, other) => {
    if (!own) return null;
    const step = own.step || Math.sign(other?.step || 1) * USUAL_STEP;
    const next = (step > 0 ? own.high : own.low) + step;
    return next > 0 ? String(next) : null;
  };
  return { left: suggest(sides.left, sides.right), right: suggest(sides.right, sides.left) };
};
