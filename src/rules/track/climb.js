import { clamp } from '../clamp.js';

const SMOOTHING_SPAN_MS = 30_000;
const MIN_SMOOTHING_WEIGHT = 0.2;
/** A turn is a hill only if it is larger than the altitude's wandering, at best 3 m either way. */
const REVERSAL = { minM: 6.5, accuracies: 2.75 };
/** An altitude this far from the last waits for the next, which may show it to be a spike. */
const DOUBTED_STEP_M = 40;
/** A turn to an altitude that is this much more accurate is a correction, and no hill. */
const CORRECTION_FACTOR = 2;
/** What a phone claims under open sky. */
const GOOD_ACCURACY_M = 5;

export const NO_CLIMB = { levelM: null };

/** For a receiver that gives no vertical accuracy: whatever spoils a position spoils its altitude. */
export const assumedEleAccuracyM = (accuracyM) =>
  accuracyM > GOOD_ACCURACY_M ? accuracyM - GOOD_ACCURACY_M : 0;

const startAt = (ele, levelM, noiseM) => ({
  ele,
  levelM,
  shiftM: levelM - ele,
  onceM: ele,
  twiceM: ele,
  noiseM,
  extremeM: ele,
  extremeNoiseM: noiseM,
  trend: 0,
});

/**
 * Takes the next altitude of a segment. `levelM` rises and falls as the ground does, without the
 * noise: ascent and descent are the sums of its steps.
 *
 * The `trend` turns once a moving average has gone back from its extreme by more than the noise.
 * That average lags, which would shave every hilltop, so the level follows one with the lag taken
 * out (Brown's double exponential smoothing).
 */
export const nextClimb = (climb, ele, elapsedMs, eleAccuracyM) => {
  const ownNoiseM = Math.max(REVERSAL.minM, REVERSAL.accuracies * eleAccuracyM);
  // A climb that an earlier release stored has a level and no noise.
  if (climb.noiseM === undefined) return startAt(ele, climb.levelM ?? ele, ownNoiseM);
  const isFarBetter = CORRECTION_FACTOR * ownNoiseM < climb.extremeNoiseM;
  if (isFarBetter && (ele - climb.extremeM) * climb.trend <= 0) {
    return startAt(ele, climb.levelM, ownNoiseM);
  }
  if (
    !climb.isDoubting &&
    Math.abs(ele - climb.ele) > DOUBTED_STEP_M &&
    elapsedMs < SMOOTHING_SPAN_MS
  ) {
    return { ...climb, isDoubting: true };
  }
  const weight = clamp(elapsedMs / SMOOTHING_SPAN_MS, MIN_SMOOTHING_WEIGHT, 1);
  const onceM = climb.onceM + weight * (ele - climb.onceM);
  const twiceM = climb.twiceM + weight * (onceM - climb.twiceM);
  const noiseM = Math.max(ownNoiseM, climb.noiseM + weight * (ownNoiseM - climb.noiseM));

  // Going indoors at a hilltop must not carry the climb on, so a worse altitude needs a margin.
  const marginM = Math.max(0, noiseM - climb.extremeNoiseM);
  const stepM = onceM - climb.extremeM;
  const isNewExtreme =
    stepM * climb.trend > marginM || Math.abs(stepM) > Math.max(noiseM, climb.extremeNoiseM);
  const trend = isNewExtreme ? Math.sign(stepM) : climb.trend;
  const estimateM = 2 * onceM - twiceM + climb.shiftM;
  return {
    ele,
    levelM: (estimateM - climb.levelM) * trend > marginM ? estimateM : climb.levelM,
    shiftM: climb.shiftM,
    onceM,
    twiceM,
    noiseM,
    extremeM: isNewExtreme ? onceM : climb.extremeM,
    extremeNoiseM: isNewExtreme ? noiseM : climb.extremeNoiseM,
    trend,
  };
};
