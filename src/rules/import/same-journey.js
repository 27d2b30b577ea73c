import { isUnsent } from '../receipts.js';

/** Other apps save a copy to the second, and to as few as five decimals. */
export const SAME_TIME_MS = 999;
const SAME_PLACE_DEG = 1.1e-5;

export const isSamePlace = (a, b) =>
  Math.abs(a.lat - b.lat) < SAME_PLACE_DEG && Math.abs(a.lon - b.lon) < SAME_PLACE_DEG;

const isSamePoint = (a, b) => Math.abs(a.timeMs - b.timeMs) <= SAME_TIME_MS && isSamePlace(a, b);

/**
 * Walks two lists of points in time order until one runs out, pairing those that are the same.
 * Gives the number of pairs, and the `rests` of the two lists.
 */
export const pairPoints = (points, others) => {
  let [index, otherIndex, pairCount] = [0, 0, 0];
  while (index < points.length && otherIndex < others.length) {
    if (isSamePoint(points[index], others[otherIndex])) {
      pairCount += 1;
      index += 1;
      otherIndex += 1;
    } else if (points[index].timeMs < others[otherIndex].timeMs) index += 1;
    else otherIndex += 1;
  }
  return { pairCount, rests: [points.slice(index), others.slice(otherIndex)] };
};

/** Two receivers carried side by side agree this closely on a few points, never on most. */
export const isSameJourney = (sharedCount, ...pointCounts) =>
  sharedCount > Math.min(...pointCounts) / 2;

/**
 * Whether a fuller copy may take the place of a trace's points. A recording holds more than any
 * file of it, and a trim or an upload refers to the points as they are.
 */
export const isReplaceable = (trace) =>
  trace.contentHash !== null && trace.trim === null && isUnsent(trace);
