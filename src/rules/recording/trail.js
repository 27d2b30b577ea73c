import { clamp } from '../clamp.js';
import { distanceM } from '../geo.js';

const DRIFT_RADIUS = { accuracies: 5, minM: 15, maxM: 100 };
/** For imported points, which have no accuracy. */
const ASSUMED_ACCURACY_M = 15;
/** A way that is mostly one leap may be a stray fix. */
const MAX_PART_OF_ONE_STEP = 0.35;
/** A leap is longer than the drift radius, and this many times as long as the steps before it. */
const LEAP_FACTOR = 5;
/** How many drift radii a walk must cover. The receiver's own speed is the stronger evidence. */
const REPORTED_WALK = { minRadii: 0.2 };
const STRAIGHT_WALK = { minRadii: 0.5, minMps: 0.8, minStraightness: 0.9, minMs: 8000 };
/** A walk round a bend gains little ground, but unlike drift it turns only a little at each step. */
const SMOOTH_WALK = { minRadii: 0.4, sureMps: 0.5, minStraightness: 0.85, minSteps: 8 };
/** Drift can glide smoothly too, the faster the poorer the accuracy. */
const DRIFT_MPS_PER_ACCURACY_M = 0.04;
/** A receiver reports its own drift as speed, with some noise on top. */
const REPORTED_SPEED = { noiseMps: 0.3, sureMps: 1 };
const MIN_STEP_M = 2;
const REMEMBERED_STEPS = 64;

/** How far the fixes of a receiver that lies still may wander. */
export const driftRadiusM = (accuracyM) => {
  const { accuracies, minM, maxM } = DRIFT_RADIUS;
  return clamp(accuracies * (accuracyM || ASSUMED_ACCURACY_M), minM, maxM);
};

const driftMps = ({ accuracyM }) => DRIFT_MPS_PER_ACCURACY_M * (accuracyM || ASSUMED_ACCURACY_M);

export const reportsWalking = (fix) =>
  fix.speedMs >= Math.min(REPORTED_SPEED.sureMps, REPORTED_SPEED.noiseMps + driftMps(fix));

const isWalkingPace = (lengthM, elapsedMs) => lengthM >= (STRAIGHT_WALK.minMps * elapsedMs) / 1000;

const isStraightWalk = ({ gainM, pathM, elapsedMs }) =>
  elapsedMs >= STRAIGHT_WALK.minMs &&
  gainM >= STRAIGHT_WALK.minStraightness * pathM &&
  isWalkingPace(gainM, elapsedMs);

/** The smooth walk that a step carries on, or else the one that it begins. */
const smoothWalkWith = (steps, { fix, lengthM }) => {
  const last = steps.at(-1);
  const before = steps.at(-2);
  const minMps = Math.min(SMOOTH_WALK.sureMps, driftMps(fix));
  const carriesOn =
    before &&
    lengthM >= (minMps * (fix.timeMs - last.fix.timeMs)) / 1000 &&
    lengthM <= LEAP_FACTOR * last.lengthM &&
    distanceM(before.fix, fix) >= SMOOTH_WALK.minStraightness * (last.lengthM + lengthM);
  if (!carriesOn) return { sinceMs: fix.timeMs, longestStepM: 0, pathM: 0, stepCount: 0 };
  const { sinceMs, longestStepM, pathM, stepCount } = last.walk;
  return {
    sinceMs,
    longestStepM: Math.max(longestStepM, lengthM),
    pathM: pathM + lengthM,
    stepCount: stepCount + 1,
  };
};

/**
 * @typedef {object} Travel
 * @property {number} sinceMs The time of the fix at which the evidence begins.
 * @property {number} longestStepM
 * @property {'distance' | 'pace' | 'curve'} shownBy The ground that it gained, a walking pace, or
 *   its smoothness.
 */

/**
 * Tells travel from drift and strays. Drift gets nowhere, and a stray gets far in one leap. Travel
 * gets beyond the drift radius step by step. It shows sooner in a smooth curve, or at a walking pace
 * that the receiver reports or that keeps to a straight line.
 *
 * @returns {(fix: object) => ?Travel} Takes each fix in turn, and gives the travel that ends at it.
 */
export const createTrail = () => {
  const steps = [];

  /** Looks back, a step at a time, until the way to `end` is long enough to judge. */
  const findTravel = (end, isUnderWay) => {
    let pathM = 0;
    let longestStepM = 0;
    let isReported = true;
    for (let index = steps.length - 1; index > 0; index -= 1) {
      const { fix, lengthM } = steps[index];
      const start = steps[index - 1].fix;
      const radiusM = driftRadiusM(Math.max(start.accuracyM, end.accuracyM));
      // The small steps before a leap say nothing of where it landed.
      if (longestStepM > Math.max(radiusM, LEAP_FACTOR * lengthM)) return null;
      pathM += lengthM;
      longestStepM = Math.max(longestStepM, lengthM);
      isReported &&= reportsWalking(fix);
      const gainM = distanceM(start, end);
      if (longestStepM > MAX_PART_OF_ONE_STEP * gainM) continue;

      const isBrisk = isReported
        ? gainM >= REPORTED_WALK.minRadii * radiusM
        : isUnderWay &&
          gainM >= STRAIGHT_WALK.minRadii * radiusM &&
          isStraightWalk({ gainM, pathM, elapsedMs: end.timeMs - start.timeMs });
      if (isBrisk || gainM > radiusM) {
        return { sinceMs: start.timeMs, longestStepM, shownBy: isBrisk ? 'pace' : 'distance' };
      }
    }
    return null;
  };

  return (fix) => {
    const previous = steps.at(-1)?.fix ?? fix;
    const lengthM = distanceM(previous, fix);
    if (steps.length > 0 && lengthM < MIN_STEP_M) return null;
    const walk = smoothWalkWith(steps, { fix, lengthM });
    if (steps.push({ fix, lengthM, walk }) > REMEMBERED_STEPS) steps.shift();
    const { sinceMs, longestStepM, pathM, stepCount } = walk;
    const isSmoothWalk =
      stepCount >= SMOOTH_WALK.minSteps &&
      pathM >= SMOOTH_WALK.minRadii * driftRadiusM(fix.accuracyM);
    if (isSmoothWalk) return { sinceMs, longestStepM, shownBy: 'curve' };
    return findTravel(fix, isWalkingPace(lengthM, fix.timeMs - previous.timeMs));
  };
};
