import { boundsOverlap, circleBounds, distanceM, distanceToLegM } from './geo.js';

const NEIGHBOURHOOD_DEG = 0.01;

const isAround = (centre, place) =>
  Math.abs(place.lat - centre.lat) < NEIGHBOURHOOD_DEG &&
  Math.abs(place.lon - centre.lon) < NEIGHBOURHOOD_DEG;

export const isInside = (circle, place) => distanceM(circle, place) <= circle.radiusM;

export const circlesWithin = (circles, bounds) =>
  circles.filter((circle) => boundsOverlap(circleBounds(circle), bounds));

/**
 * Finds the zone, if any, that holds a place or lies on the way between two. It remembers which
 * zones are near the last place, so a journey costs the same with 100 zones as with one.
 */
export const createZoneFinder = (zones) => {
  let centre = null;
  let neighbours = [];

  const zonesAround = (place) => {
    if (centre === null || !isAround(centre, place)) {
      const { lat, lon } = place;
      const reach = 2 * NEIGHBOURHOOD_DEG;
      centre = place;
      neighbours = circlesWithin(zones, [lon - reach, lat - reach, lon + reach, lat + reach]);
    }
    return neighbours;
  };

  return {
    zoneAt: (place) => zonesAround(place).find((zone) => isInside(zone, place)),
    zoneBetween: (from, to) => {
      const nearEnd = zonesAround(to);
      const candidates = isAround(centre, from) ? nearEnd : zones;
      return candidates.find((zone) => distanceToLegM(zone, from, to) <= zone.radiusM);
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
