import { NO_CLIMB, nextClimb } from './climb.js';

/** OpenStreetMap keeps seven decimals of a degree, which is about a centimetre. */
export const UNITS_PER_DEGREE = 1e7;

export const roundDegrees = (degrees) => Math.round(degrees * UNITS_PER_DEGREE) / UNITS_PER_DEGREE;

const roundMetres = (metres) => (Number.isFinite(metres) ? Math.round(metres * 100) / 100 : null);

/**
 * Numbers and rounds the points that follow `last`. A point's `lap` counts crossings of 180°, so
 * that `lon + 360 * lap` never leaps.
 */
export const toStoredPoints = (points, { last, climb: startClimb, startsSegment }) => {
  let previous = last;
  let climb = startClimb;
  const stored = points.map((point) => {
    const isJoined = !startsSegment(point) && previous !== null;
    const ele = roundMetres(point.ele);
    if (!isJoined) climb = NO_CLIMB;
    const elapsedMs = isJoined ? point.timeMs - previous.timeMs : 0;
    if (ele !== null) climb = nextClimb(climb, ele, elapsedMs, point.eleAccuracyM);
    previous = {
      seq: previous ? previous.seq + 1 : 0,
      segment: previous ? previous.segment + (isJoined ? 0 : 1) : 0,
      timeMs: Math.round(point.timeMs),
      lat: roundDegrees(point.lat),
      lon: roundDegrees(point.lon),
      ele,
      accuracyM: roundMetres(point.accuracyM),
      speedMs: roundMetres(point.speedMs),
      lap: previous ? previous.lap + Math.round((previous.lon - point.lon) / 360) : 0,
      levelM: roundMetres(climb.levelM),
    };
    return previous;
  });
  return { stored, climb };
};

export const unwrappedLon = ({ lon, lap }) => (lap === 0 ? lon : roundDegrees(lon + 360 * lap));
