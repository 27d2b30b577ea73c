import { boundsOverlap, circleBounds, distanceM, distanceToLegM } from './geo.js';

const NEIGHBOURHOOD_DEG = 0.003;

const isAround = (centre, place) =>
  Math.abs(place.lat - centre.lat) < NEIGHBOURHOOD_DEG &&
  Math.abs(place.lon - centre.lon) < NEIGHBOURHOOD_DEG;

export const isInside = (circle, place) => distanceM(circle, place) <= circle.radiusM;

/** One haversine settles nearly every leg, where the exact answer takes five. */
const isCrossed = (circle, from, to, lengthM) => {
  const clearanceM = distanceM(circle, to) - circle.radiusM;
  return (
    clearanceM <= 0 || (clearanceM <= lengthM && distanceToLegM(circle, from, to) <= circle.radiusM)
  );
};

export const circlesWithin = (circles, bounds) =>
  circles.filter((circle) => boundsOverlap(circleBounds(circle), bounds));

/**
 * Finds the zone, if any, that holds a place or lies on the way between two. It remembers which
 * zones are near the last place, so a journey costs the same with 100 zones as with one.
 */
export const createZoneFinder = (zones) => {
  const boundsOfZones = zones.map(circleBounds);
  let centre = null;
  let neighbours = [];

  const zonesAround = (place) => {
    if (centre === null || !isAround(centre, place)) {
      const { lat, lon } = place;
      const reach = 2 * NEIGHBOURHOOD_DEG;
      centre = place;
      const bounds = [lon - reach, lat - reach, lon + reach, lat + reach];
      neighbours = zones.filter((_, index) => boundsOverlap(boundsOfZones[index], bounds));
    }
    return neighbours;
  };

  return {
    zoneAt: (place) => zonesAround(place).find((zone) => isInside(zone, place)),
    zoneBetween: (from, to) => {
      const nearEnd = zonesAround(to);
      const candidates = isAround(centre, from) ? nearEnd : zones;
      if (candidates.length === 0) return undefined;
      const lengthM = distanceM(from, to);
      return candidates.find((zone) => isCrossed(zone, from, to, lengthM));
    },
  };
};

/**
 * Gives a function to call on each page of one track, in order. It returns the points outside the
 * zones, with `segment` renumbered from 0 so that no line joins across a zone.
 */
export const createZoneGate = (zones) => {
  const { zoneAt, zoneBetween } = createZoneFinder(zones);
  let previous = null;
  let segment = -1;

  return (points) => {
    const outside = [];
    for (const point of points) {
      if (zoneAt(point)) {
        previous = null;
        continue;
      }
      if (!previous || previous.segment !== point.segment || zoneBetween(previous, point)) {
        segment += 1;
      }
      outside.push(point.segment === segment ? point : { ...point, segment });
      previous = point;
    }
    return outside;
  };
};
