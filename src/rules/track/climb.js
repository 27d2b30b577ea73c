const SMOOTHING_SPAN_MS = 30_000;
const MIN_SMOOTHING_WEIGHT = 0.2;
/** GPS altitude wanders by about 3 m either way, so a smaller turn is not a hill. */
const REVERSAL_M = 6.5;
/** An altitude this far from the last waits for the next, which may show it to be a spike. */
const DOUBTED_STEP_M = 40;

export const NO_CLIMB = { levelM: null };

/**
 * Takes the next altitude of a segment. `levelM` is the altitude without its noise: ascent and
 * descent are the sums of its steps.
 *
 * A moving average decides when the `trend` turns. It lags, which would shave every hilltop, so
 * the level follows an average with the lag taken out (Brown's double exponential smoothing).
 */
export const nextClimb = (climb, ele, elapsedMs) => {
  if (climb.levelM === null)
    return { ele, levelM: ele, onceM: ele, twiceM: ele, extremeM: ele, trend: 0 };
  if (
    !climb.isDoubting &&
    Math.abs(ele - climb.ele) > DOUBTED_STEP_M &&
    elapsedMs < SMOOTHING_SPAN_MS
  ) {
    return { ...climb, isDoubting: true };
  }
  const weight = Math.min(1, Math.max(MIN_SMOOTHING_WEIGHT, elapsedMs / SMOOTHING_SPAN_MS));
  const onceM = climb.onceM + weight * (ele - climb.onceM);
  const twiceM = climb.twiceM + weight * (onceM - climb.twiceM);

  const stepM = onceM - climb.extremeM;
  const isNewExtreme = stepM * climb.trend > 0 || Math.abs(stepM) > REVERSAL_M;
  const trend = isNewExtreme ? Math.sign(stepM) : climb.trend;
  const estimateM = 2 * onceM - twiceM;
  const levelM = (estimateM - climb.levelM) * trend > 0 ? estimateM : climb.levelM;
  return { ele, levelM, onceM, twiceM, extremeM: isNewExtreme ? onceM : climb.extremeM, trend };
};
