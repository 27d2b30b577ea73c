import { isOnEarth } from '../geo.js';
import { roundDegrees } from '../track/stored-points.js';

/**
 * One reading of the receiver. What it does not know is null.
 *
 * @typedef {object} Fix
 * @property {number} timeMs When it was taken, by the receiver's clock.
 * @property {number} lat
 * @property {number} lon
 * @property {?number} ele Metres above sea level.
 * @property {?number} accuracyM The radius that holds the true position two times in three.
 * @property {?number} eleAccuracyM The same for `ele`.
 * @property {?number} speedMs Metres a second. Android's 0 may mean unknown, so it arrives as null.
 */

const DAY_MS = 86_400_000;
/** GPS counts weeks in ten bits, and older receivers miss the wrap. */
const GPS_ERA_MS = 1024 * 7 * DAY_MS;
const ROLLOVER_TOLERANCE_MS = 60 * DAY_MS;

export const repairWeekRollover = (timeMs, nowMs) => {
  const repairedMs = timeMs + GPS_ERA_MS * Math.max(0, Math.round((nowMs - timeMs) / GPS_ERA_MS));
  return Math.abs(repairedMs - nowMs) < ROLLOVER_TOLERANCE_MS ? repairedMs : timeMs;
};

/** Receivers and loggers that have no position often give exactly 0, 0. */
export const isPossiblePosition = (place) =>
  isOnEarth(place) && (place.lat !== 0 || place.lon !== 0);

const positiveOrNull = (value) => (Number.isFinite(value) && value > 0 ? value : null);

/** A delivery in time order, without fixes that are nowhere, and with every unknown as null. */
export const cleanFixes = (fixes, nowMs) =>
  fixes
    .filter((fix) => isPossiblePosition(fix) && Number.isFinite(fix.timeMs))
    .map(({ timeMs, lat, lon, ele, accuracyM, eleAccuracyM, speedMs }) => ({
      timeMs: repairWeekRollover(Math.round(timeMs), nowMs),
      // Rounded now, so that the zone check sees the very position that would be stored.
      lat: roundDegrees(lat),
      lon: roundDegrees(lon),
      ele: Number.isFinite(ele) ? ele : null,
      accuracyM: positiveOrNull(accuracyM),
      eleAccuracyM: positiveOrNull(eleAccuracyM),
      speedMs: Number.isFinite(speedMs) && speedMs >= 0 ? speedMs : null,
    }))
    .sort((a, b) => a.timeMs - b.timeMs);
