// One file may hold years of outings, in any order. Its points are first cut into stretches, within
// which time runs forward, and the stretches are then sorted and joined into outings.
import { AppError } from '../app-error.js';
import { clamp } from '../clamp.js';
import { distanceM, joinBounds } from '../geo.js';
import { MAX_OUTINGS } from '../gpx/limits.js';
import { MAX_STRAY_TIMES } from './stray-times.js';

/**
 * @typedef {object} Stretch
 * @property {object} first Its first point, as `last` is its last.
 * @property {object} last
 * @property {number} pointCount
 * @property {number[]} bounds West, south, east and north.
 * @property {boolean} followsOn Whether it goes on with the outing of the stretch before it.
 * @property {number} leapM The shorter of the steps by which the file leaps in time to it and from it.
 */

/** @typedef {Omit<Stretch, 'followsOn' | 'leapM'> & { stretches: Stretch[] }} Outing */

const HOUR_MS = 3_600_000;
const NEW_PLACE = { pauseMs: 6 * HOUR_MS, distanceM: 1000 };
const LONGEST_PAUSE_MS = 24 * HOUR_MS;
/** Outings overlap where a file holds a track twice, or the tracks of several people. */
const MAX_OVERLAPPING_OUTINGS = 8;
/** Each segment is a stretch, since a later one may belong before it, up to this many. */
const MAX_SORTED_SEGMENTS = 5_000;
const LONGEST_SCRAP_MS = 120_000;
const OWN_WAY = { minLengthM: 20, minLeapM: 100 };
/** A receiver may need this long to learn the date, and until then it is out by years. */
const COLD_START = { longestMs: HOUR_MS / 4, errorMs: 360 * 24 * HOUR_MS };
/** No logger takes more than 50 points a second. */
const SHORTEST_INTERVAL_MS = 20;
/** A marker may be set a little before the first fix, or after the last. */
const MARKER_MARGIN_MS = HOUR_MS;

const isSameOuting = (from, to) => {
  const pauseMs = to.timeMs - from.timeMs;
  if (pauseMs <= NEW_PLACE.pauseMs) return pauseMs >= 0;
  return pauseMs <= LONGEST_PAUSE_MS && distanceM(from, to) <= NEW_PLACE.distanceM;
};

const extend = (stretch, points) => {
  let [west, south, east, north] = stretch.bounds;
  for (let index = 0; index < points.length; index += 1) {
    const { lat, lon } = points[index];
    if (lon < west) west = lon;
    if (lat < south) south = lat;
    if (lon > east) east = lon;
    if (lat > north) north = lat;
  }
  stretch.bounds = [west, south, east, north];
  stretch.pointCount += points.length;
  stretch.last = points.at(-1);
};

/** `split` takes each page of a file's mended points, and gives it as `[{ stretch, points }]`. */
export const createStretchFinder = () => {
  /** @type {Stretch[]} */
  const stretches = [];
  let previous = null;
  let leapCount = 0;

  const begin = (first, followsOn) => {
    const bounds = [first.lon, first.lat, first.lon, first.lat];
    const leapM = previous && !followsOn ? distanceM(previous, first) : Infinity;
    if (previous) stretches.at(-1).leapM = Math.min(stretches.at(-1).leapM, leapM);
    stretches.push({ first, last: first, pointCount: 0, bounds, followsOn, leapM });
    if (!followsOn) leapCount += 1;
    if (leapCount > MAX_OUTINGS) {
      throw new AppError('files.import.tooManyOutings', { limit: MAX_OUTINGS });
    }
  };

  const split = (page) => {
    const parts = [];
    let partStart = 0;
    const endPart = (partEnd) => {
      if (partEnd === partStart) return;
      const part = { stretch: stretches.at(-1), points: page.slice(partStart, partEnd) };
      extend(part.stretch, part.points);
      parts.push(part);
      partStart = partEnd;
    };
    for (let index = 0; index < page.length; index += 1) {
      const point = page[index];
      const followsOn = previous !== null && isSameOuting(previous, point);
      if (
        !followsOn ||
        (point.segment !== previous.segment && stretches.length < MAX_SORTED_SEGMENTS)
      ) {
        endPart(index);
        begin(point, followsOn);
      }
      previous = point;
    }
    endPart(page.length);
    return parts;
  };

  return { stretches, split };
};

const joinStretches = (stretches) => {
  const outings = [];
  for (const stretch of [...stretches].sort((a, b) => a.first.timeMs - b.first.timeMs)) {
    const { first, last, pointCount, bounds } = stretch;
    const outing = outings
      .slice(-MAX_OVERLAPPING_OUTINGS)
      .find((earlier) => isSameOuting(earlier.last, first));
    if (outing) {
      outing.stretches.push(stretch);
      outing.last = last;
      outing.pointCount += pointCount;
      outing.bounds = joinBounds(outing.bounds, bounds);
    } else outings.push({ stretches: [stretch], first, last, pointCount, bounds });
  }
  return outings;
};

/** Points with a wrong date still lie on the way of those around them, and stale ones go nowhere. */
const goesItsOwnWay = ({ first, last, stretches }) => {
  const lengthM = distanceM(first, last);
  return (
    lengthM >= OWN_WAY.minLengthM &&
    stretches.every(({ leapM }) => leapM > lengthM + OWN_WAY.minLeapM)
  );
};

/**
 * The outings in a file, earliest first. It leaves out those whose times cannot be true: made-up
 * ones, and a few moments far from the rest of their track, as before a receiver has the date.
 *
 * @returns {Outing[]}
 */
export const findOutings = (stretches) => {
  const outings = joinStretches(stretches);
  const largestCountIn = new Map();
  for (const { first, pointCount } of outings) {
    largestCountIn.set(first.track, Math.max(pointCount, largestCountIn.get(first.track) ?? 0));
  }
  return outings.filter((outing, index) => {
    const { first, last, pointCount } = outing;
    const spanMs = last.timeMs - first.timeMs;
    const isScrap =
      spanMs <= LONGEST_SCRAP_MS && pointCount <= MAX_STRAY_TIMES && !goesItsOwnWay(outing);
    const isColdStart =
      spanMs <= COLD_START.longestMs &&
      [outings[index - 1], outings[index + 1]].every(
        (other) => !other || Math.abs(other.first.timeMs - first.timeMs) > COLD_START.errorMs,
      );
    const isMisdated =
      (isScrap || isColdStart) && pointCount <= largestCountIn.get(first.track) / 2;
    return spanMs >= pointCount * SHORTEST_INTERVAL_MS && !isMisdated;
  });
};

const leastBy = (items, measure) => {
  const measures = items.map(measure);
  return items[measures.indexOf(Math.min(...measures))];
};

/** The outing that a marker belongs to: the one under way at its time, else the nearest. */
export const outingOfMarker = (outings, marker) => {
  const { timeMs, lat, lon } = marker;
  const msOutside = ({ first, last }) => Math.max(0, first.timeMs - timeMs, timeMs - last.timeMs);
  const nearestInTime = leastBy(outings, msOutside);
  if (timeMs !== null && msOutside(nearestInTime) <= MARKER_MARGIN_MS) return nearestInTime;
  return leastBy(outings, ({ bounds: [west, south, east, north] }) =>
    distanceM(marker, { lat: clamp(lat, south, north), lon: clamp(lon, west, east) }),
  );
};
