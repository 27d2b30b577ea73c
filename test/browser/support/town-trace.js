import { routeThroughTown } from '../../../dev/town/town.js';
import { distanceM } from '../../../src/rules/geo.js';

const FIRST_START_MS = Date.parse('2026-05-01T09:00:00Z');
const DAY_MS = 86_400_000;
const PACE_MPS = 1.4;

/** The points of a walk through the demo town. A higher seed is another route, on a later day. */
export const townPoints = ({
  seed = 1,
  lengthM = 1500,
  startMs = FIRST_START_MS + seed * DAY_MS,
}) => {
  let timeMs = startMs;
  return routeThroughTown(seed, lengthM).map((place, index, route) => {
    if (index > 0) timeMs += Math.ceil(distanceM(route[index - 1], place) / PACE_MPS) * 1000;
    return { ...place, timeMs, accuracyM: 5, speedMs: PACE_MPS, segment: 0 };
  });
};
