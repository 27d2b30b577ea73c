import { routeThroughTown } from '../../dev/town/town.js';

const STEP_M = 10;
const STEP_MS = 7000;
const HOUR_MS = 3_600_000;
const FIRST_START_MS = Date.parse('2026-01-01T09:00:00Z');

/** Gives the demo town more public traces at the stand-in OSM, newer than its own. */
export const addSurveys = (osm, { traceCount, pointsEach, seed = 1 }) => {
  for (let number = 1; number <= traceCount; number += 1) {
    const startMs = FIRST_START_MS + number * 24 * HOUR_MS;
    osm.addPublicTrace({
      description: `Survey ${number}`,
      points: routeThroughTown(seed * 1000 + number, pointsEach * STEP_M)
        .slice(0, pointsEach)
        .map(({ lat, lon }, index) => ({ lat, lon, timeMs: startMs + index * STEP_MS })),
    });
  }
};
