import { distanceM } from '../../src/rules/geo.js';
import { createRandom } from '../seeded-random.js';
import { findJunctions } from './junctions.js';
import { UNMAPPED_TRAIL } from './landmarks.js';
import { bend, elevationM, remoteness, toPlace } from './landscape.js';
import { layOutTown } from './layout.js';
import { angleRad, densify, gapM } from './plane.js';

export { TOWN_CENTER } from './landscape.js';

const STEP_M = 10;

/** Gives a function that finds the crossroads when first called, since that takes a while. */
const crossroadsWith = (extraWays) => {
  let found;
  return () =>
    (found ??= findJunctions([...layOutTown().ways, ...extraWays]).filter(
      ({ neighbours }) => neighbours.length > 2,
    ));
};
const mappedCrossroads = crossroadsWith([]);
const allCrossroads = crossroadsWith([{ line: UNMAPPED_TRAIL }]);

const isOnTrail = ({ at }) => UNMAPPED_TRAIL.some((corner) => gapM(corner, at) < 1);

const placeAt = (point) => ({ ...toPlace(bend(point)), ele: elevationM(point) });

/** Like a surveyor, prefers new streets, keeps to the town and turns back only at a dead end. */
const chooseTurn = ({ previous, current, visits, random }) => {
  const headingRad = angleRad(previous.at, current.at);
  const appeal = (next) =>
    random() * 2 +
    (isOnTrail(next) && !visits.has(next) ? 4 : 0) +
    Math.cos(angleRad(current.at, next.at) - headingRad) * 0.6 -
    (visits.get(next) ?? 0) * 2 -
    (next === previous || next.neighbours.length === 1 ? 20 : 0) -
    Math.max(0, remoteness(next.at) - 0.9) * 20;
  return current.neighbours
    .map((next) => ({ next, score: appeal(next) }))
    .reduce((best, option) => (option.score > best.score ? option : best)).next;
};

function* wander(start, random) {
  const visits = new Map();
  let [previous, current] = [start, start];
  yield placeAt(start.at);
  for (;;) {
    visits.set(current, (visits.get(current) ?? 0) + 1);
    [previous, current] = [current, chooseTurn({ previous, current, visits, random })];
    yield* densify([previous.at, current.at], STEP_M).slice(1).map(placeAt);
  }
}

/** An endless walk along the streets and the unmapped trail, from the crossroads nearest to a place. */
export const wanderFrom = (place, seed) => {
  const awayM = ({ at }) => distanceM(place, toPlace(bend(at)));
  const start = allCrossroads().reduce((best, next) => (awayM(next) < awayM(best) ? next : best));
  return wander(start, createRandom(seed));
};

/** A walk of at least `lengthM`, as `{ lat, lon, ele }` about every 10 m. The seed picks it. */
export const routeThroughTown = (seed, lengthM) => {
  const random = createRandom(seed);
  const central = mappedCrossroads().filter(({ at }) => remoteness(at) < 0.4);
  const places = wander(central[Math.floor(random() * central.length)], random);
  const route = [places.next().value];
  for (let walkedM = 0; walkedM < lengthM; walkedM += distanceM(route.at(-2), route.at(-1))) {
    route.push(places.next().value);
  }
  return route;
};
