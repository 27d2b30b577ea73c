import { isOnEarth } from '../geo.js';
import { roundDegrees } from '../track/stored-points.js';

const DAY_MS = 86_400_000;
/** GPS counts weeks in ten bits, and older receivers miss the wrap. */
const GPS_ERA_MS = 1024 * 7 * DAY_MS;
const ROLLOVER_TOLERANCE_MS = 60 * DAY_MS;

export const repairWeekRollover = (timeMs, nowMs) => {
  const repairedMs = timeMs + GPS_ERA_MS * Math.max(0, Math.round((nowMs - timeMs) / GPS_ERA_MS));
  return Math.abs(repairedMs - nowMs) < ROLLOVER_TOLERANCE_MS ? repairedMs : timeMs;
};

/** A delivery in time order, without fixes that are nowhere, and with every unknown as null. */
export const cleanFixes = (fixes, nowMs) =>
  fixes
    .filter((fix) => isOnEarth(fix) && Number.isFinite(fix.timeMs))
    .map(({ timeMs, lat, lon, ele, accuracyM, speedMs }) => ({
      timeMs: repairWeekRollover(Math.round(timeMs), nowMs),
      // Rounded now, so that the zone check sees the very position that would be stored.
      lat: roundDegrees(lat),
      lon: roundDegrees(lon),
      ele: Number.isFinite(ele) ? ele : null,
      accuracyM: Number.isFinite(accuracyM) && accuracyM > 0 ? accuracyM : null,
      speedMs: Number.isFinite(speedMs) && speedMs >= 0 ? speedMs : null,
    }))
    .sort((a, b) => a.timeMs - b.timeMs);
