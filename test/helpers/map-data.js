import { densify } from '../../dev/town/plane.js';
import { indexWays } from '../../src/rules/map-check/way-index.js';
import { START_MS, placeAt } from './journey.js';

const WALKING_MPS = 1.25;

const cornersOf = (route) => route.split(' ').map((pair) => pair.split(',').map(Number));
const toPlace = ([eastM, northM]) => placeAt(northM, eastM);

/** A route is text such as '0,0 100,50': corners in metres east and north of ORIGIN. */
export const placesOn = (route) => cornersOf(route).map(toPlace);

/** A walk along a route, with a point every `stepM`. */
export const pointsAlong = (route, { stepM = 5, ...fields } = {}) =>
  densify(cornersOf(route), stepM).map((corner, index) => ({
    ...toPlace(corner),
    segment: 0,
    timeMs: START_MS + (index * stepM * 1000) / WALKING_MPS,
    accuracyM: 5,
    ...fields,
  }));

/** The `elements` of a /map.json reply, from ways given as [tags, route] and numbered from 0. */
export const elementsOf = (ways) =>
  ways.flatMap(([tags, route], id) => [
    ...cornersOf(route).map((corner) => ({ type: 'node', id: String(corner), ...toPlace(corner) })),
    { type: 'way', id, tags, nodes: route.split(' ') },
  ]);

/** The greatest distance from any of the places to lines of [lon, lat], up to 100 km. */
export const furthestFromLinesM = (places, lines) => {
  const toWay = (line, id) => ({
    id,
    halfWidthM: 0,
    nodes: line.map(([lon, lat]) => ({ lat, lon })),
  });
  const awayM = indexWays(lines.map(toWay));
  const widen = (place, reachM) =>
    awayM(place, reachM) < reachM || reachM >= 100_000
      ? awayM(place, reachM)
      : widen(place, 10 * reachM);
  return places.reduce((worstM, place) => Math.max(worstM, widen(place, 10)), 0);
};
