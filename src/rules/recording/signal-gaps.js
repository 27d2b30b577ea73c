import { SIGNAL_GAP } from '@treadline/contract/track.js';

const REMEMBERED_WAITS = 8;
/** A sparse stream may miss two fixes in a row and still be unbroken. */
const MAX_WAIT_FACTOR = 3;
/** One other long wait is a second tunnel. Two make a rhythm. */
const WAITS_IN_A_RHYTHM = 2;

/**
 * Tells a lost signal from a stream that is merely sparse, such as a fix a minute on a train: a
 * long leg is a gap only if the legs around it are much quicker.
 */
export const createGapFinder = () => {
  const recentWaitsMs = [];
  let legCount = 0;

  const countSimilar = (waitsMs, waitMs) =>
    waitsMs.filter((otherMs) => otherMs * MAX_WAIT_FACTOR >= waitMs).length;

  const mayBeGap = (waitMs, lengthM) =>
    waitMs > SIGNAL_GAP.durationMs &&
    lengthM > SIGNAL_GAP.distanceM &&
    countSimilar(recentWaitsMs, waitMs) < WAITS_IN_A_RHYTHM;

  return {
    /** Judges by the earlier legs alone. If it says no, there is no need to wait for later ones. */
    mayBeGap,
    isGap: (waitMs, lengthM, laterWaitsMs) => {
      const aroundMs = [...recentWaitsMs, ...laterWaitsMs];
      return (
        mayBeGap(waitMs, lengthM) &&
        countSimilar(aroundMs, waitMs) < Math.min(WAITS_IN_A_RHYTHM, aroundMs.length)
      );
    },
    noteLeg: (waitMs) => {
      recentWaitsMs[legCount % REMEMBERED_WAITS] = waitMs;
      legCount += 1;
    },
  };
};
