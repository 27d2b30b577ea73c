// A phone's smoothing can spread a stray over several fixes. Such a glide looks like travel, and
// points straight back at where the phone lies.
import { distanceM } from '../geo.js';
import { reportsWalking } from './trail.js';
import { SATELLITE_ACCURACY_M } from './zone-exit.js';

const LONGEST_GLIDE = { strideCount: 12, durationMs: 120_000 };

/** An imported point has no accuracy, and gets the benefit of the doubt. */
export const mayBeGliding = (point) =>
  point.accuracyM > SATELLITE_ACCURACY_M && !reportsWalking(point);

/**
 * Gives a function that takes each point in turn, and says whether they have now moved for longer
 * than a glide does. A stride is a move beyond the accuracy, so scatter adds none.
 */
export const createGlideGauge = () => {
  let first = null;
  let last = null;
  let strideCount = 0;
  return (point) => {
    first ??= point;
    last ??= point;
    if (distanceM(last, point) > point.accuracyM) {
      last = point;
      strideCount += 1;
    }
    return (
      strideCount > LONGEST_GLIDE.strideCount &&
      last.timeMs - first.timeMs > LONGEST_GLIDE.durationMs
    );
  };
};
