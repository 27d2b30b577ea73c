import { NO_CLIMB, assumedEleAccuracyM, nextClimb } from './climb.js';

/**
 * @typedef {object} Point A point as it is stored.
 * @property {number} seq Its place in its track, from 0.
 * @property {number} segment From 0. No line joins two segments.
 * @property {number} timeMs
 * @property {number} lat
 * @property {number} lon
 * @property {number | null} ele Metres above sea level.
 * @property {number | null} accuracyM
 * @property {number | null} eleAccuracyM
 * @property {number | null} speedMs Metres a second, as the receiver gave it.
 * @property {number} wrapCount Crossings of 180°, so that `lon + 360 * wrapCount` never leaps.
 * @property {number | null} levelM The altitude without its noise. See climb.js.
 */

/** OpenStreetMap keeps seven decimals of a degree, which is about a centimetre. */
export const UNITS_PER_DEGREE = 1e7;
/** Values are stored as differences, so one beyond this would spoil its neighbours' last digits. */
const MAX_METRES = 1e12;

const { round } = Math;

export const roundDegrees = (degrees) => round(degrees * UNITS_PER_DEGREE) / UNITS_PER_DEGREE;

export const roundMetres = (metres, stepsPerMetre = 100) =>
  typeof metres === 'number' && metres < MAX_METRES && metres > -MAX_METRES
    ? round(metres * stepsPerMetre) / stepsPerMetre
    : null;

/**
 * Numbers and rounds the points that follow `last`. A backup gives each change of level as
 * `restoredLevelM`, because a level may rest on points that have since been erased.
 */
export const toStoredPoints = (points, { last, climb: startClimb, startsSegment }) => {
  let previous = last;
  let climb = startClimb;
  const stored = [];
  for (let index = 0; index < points.length; index += 1) {
    const point = points[index];
    const isJoined = !startsSegment(point) && previous !== null;
    const ele = roundMetres(point.ele);
    const eleAccuracyM = roundMetres(point.eleAccuracyM, 10);
    if (!isJoined) climb = NO_CLIMB;
    if (point.restoredLevelM !== undefined) {
      climb = { levelM: point.restoredLevelM, isRestored: true };
    } else if (ele !== null && !climb.isRestored) {
      const errorM = eleAccuracyM ?? assumedEleAccuracyM(point.accuracyM);
      climb = nextClimb(climb, ele, isJoined ? point.timeMs - previous.timeMs : 0, errorM);
    }
    previous = {
      seq: previous ? previous.seq + 1 : 0,
      segment: previous ? previous.segment + (isJoined ? 0 : 1) : 0,
      timeMs: round(point.timeMs),
      lat: roundDegrees(point.lat),
      lon: roundDegrees(point.lon),
      ele,
      accuracyM: roundMetres(point.accuracyM),
      eleAccuracyM,
      speedMs: roundMetres(point.speedMs),
      wrapCount: previous ? previous.wrapCount + round((previous.lon - point.lon) / 360) : 0,
      levelM: roundMetres(climb.levelM),
    };
    stored[index] = previous;
  }
  return { stored, climb };
};

export const unwrappedLon = ({ lon, wrapCount }) =>
  wrapCount === 0 ? lon : roundDegrees(lon + 360 * wrapCount);
