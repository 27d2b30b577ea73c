import { densify } from '../../dev/town/plane.js';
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
