import { BigNumber } from 'bignumber.js';
import { distanceM, joinBounds } from '../geo.js';
import { unwrappedLon } from './stored-points.js';

const MIN_MOVING_SPEED_MPS = 0.3;
/** Over less time than this, rounding makes a leg's speed meaningless. */
const MIN_SPEED_LEG_MS = 900;
const PLAIN_SUMS = [
  'pointCount',
  'segmentCount',
  'ascentM',
  'descentM',
  'spanMs',
  'movingMs',
  'movingM',
];

/** The length of the line between consecutive points: there is none between segments. */
export const legLengthM = (from, to) => (from.segment === to.segment ? distanceM(from, to) : 0);

const addLeg = (sums, from, to) => {
  const lengthM = distanceM(from, to);
  sums.distanceM += lengthM;
  const riseM = from.levelM === null ? 0 : to.levelM - from.levelM;
  if (riseM > 0) sums.ascentM += riseM;
  else sums.descentM -= riseM;

  const elapsedMs = to.timeMs - from.timeMs;
  if (elapsedMs <= 0) return;
  sums.spanMs += elapsedMs;
  const speedMps = (1000 * lengthM) / elapsedMs;
  if (speedMps < MIN_MOVING_SPEED_MPS) return;
  sums.movingMs += elapsedMs;
  sums.movingM += lengthM;
  if (to.speedMs === null && elapsedMs >= MIN_SPEED_LEG_MS && speedMps > sums.topSpeedMps) {
    sums.topSpeedMps = speedMps;
  }
};

/** Sums and bounds of consecutive stored points. `alongM`, if given, gets the distance to each. */
export const summarize = (points, alongM = null) => {
  const bounds = [Infinity, Infinity, -Infinity, -Infinity];
  const summary = {
    first: points[0],
    last: points[points.length - 1],
    bounds,
    pointCount: points.length,
    segmentCount: 0,
    distanceM: 0,
    ascentM: 0,
    descentM: 0,
    spanMs: 0,
    movingMs: 0,
    movingM: 0,
    topSpeedMps: 0,
  };
  let previous = null;
  for (let index = 0; index < points.length; index += 1) {
    const point = points[index];
    const lon = unwrappedLon(point);
    if (lon < bounds[0]) bounds[0] = lon;
    if (point.lat < bounds[1]) bounds[1] = point.lat;
    if (lon > bounds[2]) bounds[2] = lon;
    if (point.lat > bounds[3]) bounds[3] = point.lat;
    if (point.speedMs > summary.topSpeedMps) summary.topSpeedMps = point.speedMs;
    if (previous?.segment === point.segment) addLeg(summary, previous, point);
    else summary.segmentCount += 1;
    if (alongM) alongM[index] = summary.distanceM;
    previous = point;
  }
  return summary;
};

/** The summary of two stretches in order, joined unless points lie between. `earlier` may be null. */
export const mergeSummaries = (earlier, later) => {
  if (earlier === null) return later;
  const merged = {
    first: earlier.first,
    last: later.last,
    bounds: joinBounds(earlier.bounds, later.bounds),
    distanceM: later.distanceM,
    topSpeedMps: Math.max(earlier.topSpeedMps, later.topSpeedMps),
  };
  for (const name of PLAIN_SUMS) merged[name] = earlier[name] + later[name];
  if (earlier.last.seq + 1 === later.first.seq && earlier.last.segment === later.first.segment) {
    merged.segmentCount -= 1;
    addLeg(merged, earlier.last, later.first);
  }
  merged.distanceM = new BigNumber(earlier.distanceM).plus(merged.distanceM).toNumber();
  return merged;
};

/**
 * What the screens show of a summary, which is null for a trace with no points. A whole trace
 * lasts as long as it was recorded; a trimmed one, as long as its points do.
 */
export const figuresOf = (summary, { recordedDurationS, isTrimmed }) => {
  const sums = summary ?? summarize([]);
  const averageSpeedMps = sums.movingMs > 0 ? (1000 * sums.movingM) / sums.movingMs : 0;
  return {
    pointCount: sums.pointCount,
    segmentCount: sums.segmentCount,
    distanceM: sums.distanceM,
    durationS: Math.min(recordedDurationS, isTrimmed ? Math.round(sums.spanMs / 1000) : Infinity),
    movingS: Math.round(sums.movingMs / 1000),
    ascentM: Math.round(sums.ascentM * 100) / 100,
    descentM: Math.round(sums.descentM * 100) / 100,
    averageSpeedMps,
    topSpeedMps: Math.max(sums.topSpeedMps, averageSpeedMps),
    bounds: summary?.bounds ?? null,
  };
};
