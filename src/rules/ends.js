// Where a trace starts and ends is where its owner lives, works or visits.
import { METRES_PER_DEGREE, distanceM } from './geo.js';
import { groupBy } from './group-by.js';
import { publishingCircle } from './publishing-circle.js';
import { createZoneFinder } from './zones.js';

/**
 * @typedef {object} TraceEnd
 * @property {string} traceId
 * @property {'start' | 'end'} side
 * @property {{ lat: number, lon: number }} place Where the journey began or ended.
 * @property {{ lat: number, lon: number }} keptPlace Where its trim does.
 */

/** A trim hides an end once the line stops this far from it, as the crow flies. */
export const HIDDEN_BEYOND_M = 100;

const HIDDEN_LENGTH_M = { min: 200, max: 400 };
/** A recording that leaves a zone has its first point just outside it. */
const ZONE_EDGE_M = 30;
const SAME_PLACE_M = 150;
const FREQUENT_TRACE_COUNT = 3;
/** Several trims of a few hundred metres make a ring, with the place at its centre. */
const RING_RADIUS_M = 500;

export const randomHiddenLengthM = (random) =>
  HIDDEN_LENGTH_M.min + random() * (HIDDEN_LENGTH_M.max - HIDDEN_LENGTH_M.min);

const trimmedM = (end) => distanceM(end.place, end.keptPlace);

const outsideZones = (ends, { zones, publishingSecret }) => {
  const { zoneAt } = createZoneFinder(
    zones.flatMap((zone) => [
      { ...zone, radiusM: zone.radiusM + ZONE_EDGE_M },
      publishingCircle(zone, publishingSecret),
    ]),
  );
  return ends.filter((end) => !zoneAt(end.place));
};

/** The ends that neither a zone nor a trim hides. */
export const exposedEnds = (ends, preferences) =>
  outsideZones(ends, preferences).filter((end) => trimmedM(end) < HIDDEN_BEYOND_M);

export const isSamePlace = (end, other) => distanceM(end.place, other.place) <= SAME_PLACE_M;

/** Ends at one place lie in the same band of latitude, or in neighbouring ones. */
const bandOf = ({ place }) => Math.floor((place.lat * METRES_PER_DEGREE) / SAME_PLACE_M);

/** Gives a function that yields those of `ends` at an end's place, without looking at them all. */
const indexEnds = (ends) => {
  const bands = groupBy(ends, bandOf);
  return function* (end) {
    for (const step of [0, -1, 1]) {
      const band = bands.get(bandOf(end) + step) ?? [];
      for (const other of band) if (isSamePlace(end, other)) yield other;
    }
  };
};

export const endsAwayFrom = (ends, others) => {
  const othersAt = indexEnds(others);
  return ends.filter((end) => othersAt(end).next().done);
};

/** The first of `ends` that no zone covers and that several traces share, with their `traceCount`. */
export const findFrequentEnd = (ends, allEnds, preferences) => {
  const endsAt = indexEnds(allEnds);
  const countTraces = (end) => new Set([...endsAt(end)].map(({ traceId }) => traceId)).size;
  const found = outsideZones(ends, preferences).find(
    (end) => trimmedM(end) < RING_RADIUS_M && countTraces(end) >= FREQUENT_TRACE_COUNT,
  );
  return found ? { ...found, traceCount: countTraces(found) } : null;
};
