import { distanceM } from '../geo.js';
import { reportsWalking } from './trail.js';

const SAME_SPOT = { accuracies: 0.75, minM: 3 };
const STOPPED_MS = 20_000;
const STAYED_MS = 60_000;

/** A low speed is no evidence: some receivers always say 0, and Android's 0 may mean unknown. */
export const isSameSpot = (place, fix) =>
  !reportsWalking(fix) &&
  distanceM(place, fix) < Math.max(SAME_SPOT.minM, SAME_SPOT.accuracies * fix.accuracyM);

/**
 * Gives a function that compares each fix with those before it. The user `hasStopped` if they are
 * where they were 20 s ago, and `hasStayed` if they are where they were a minute ago and halfway
 * since. The two legs of a hairpin bend meet only the first of those.
 */
export const createStillnessGauge = () => {
  const recent = [];

  const wasHere = (fix, agoMs) => {
    const earlier = recent.findLast(({ timeMs }) => fix.timeMs - timeMs >= agoMs);
    return earlier !== undefined && isSameSpot(earlier, fix);
  };

  return (fix) => {
    recent.push(fix);
    while (recent.length > 1 && fix.timeMs - recent[1].timeMs >= STAYED_MS) recent.shift();
    return {
      hasStopped: wasHere(fix, STOPPED_MS),
      hasStayed: wasHere(fix, STAYED_MS) && wasHere(fix, STAYED_MS / 2),
    };
  };
};
