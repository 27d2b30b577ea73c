import { distanceM } from '../geo.js';
import { createTrail, driftRadiusM } from './trail.js';

/** Fixes that stay outside for this long are believed although they go nowhere. */
const MAX_HOLD_MS = 10 * 60_000;
/** A poor fix in a zone does not outweigh a good one outside that is this recent. */
const RECENT_MS = 60_000;

/**
 * Lets fixes out of a zone only by a plausible way. Indoors, a phone now and then places itself
 * hundreds of metres off, and such strays would form a ring with the home at its centre. So after a
 * fix in a zone, those outside are held until they show travel, and dropped if they fall back in.
 *
 * @param {(fix: object) => void} pass Is called with each believed fix outside, in order.
 */
export const createZoneExit = (pass) => {
  /** Set from a fix in a zone until the user has left. Nothing in it is ever stored. */
  let stay = null;
  let passedAtMs = -Infinity;

  const letOut = (fix) => {
    passedAtMs = fix.timeMs;
    pass(fix);
  };

  const leave = (fixes) => {
    stay = null;
    fixes.forEach(letOut);
  };

  /** The travel and what led up to it. Held fixes from before a leap were strays. */
  const wayOut = (held, { sinceMs, longestStepM }) => {
    const followsLeap = (fix, index) =>
      index > 0 &&
      fix.timeMs <= sinceMs &&
      distanceM(held[index - 1], fix) > longestStepM + driftRadiusM(fix.accuracyM);
    return held.slice(Math.max(0, held.findLastIndex(followsLeap)));
  };

  return {
    /** `isUsable` says that the fix's time and accuracy would have let it be stored. */
    noteInside: (fix, isUsable) => {
      if (!stay && !isUsable && fix.timeMs - passedAtMs < RECENT_MS) return;
      stay = { follow: stay?.follow ?? createTrail(), lastInside: fix, held: [] };
      if (isUsable) stay.follow(fix);
    },
    offer: (fix) => {
      if (!stay) return letOut(fix);
      const { follow, held } = stay;
      const travel = follow(fix);
      held.push(fix);
      if (travel) leave(wayOut(held, travel));
      else if (fix.timeMs - held[0].timeMs > MAX_HOLD_MS) leave(held);
    },
    /** Ends a stay whose zone has been deleted or moved. */
    applyZones: ({ zoneAt }) => stay && !zoneAt(stay.lastInside) && leave(stay.held),
    /** After a pause the user may be anywhere. */
    reset: () => leave([]),
  };
};
