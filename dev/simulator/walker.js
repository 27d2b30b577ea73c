import { bearingRad, destination, distanceM } from '../../src/rules/geo.js';
import { TOWN_CENTER, wanderFrom } from '../town/town.js';

const WALK_SEED = 3;
const TOWN_REACH_M = 3000;
const OPEN_COUNTRY = { ele: 100, headingRad: Math.PI / 4, strideM: 1000 };

/** In town, the way leads to the nearest crossroads and along the streets. Elsewhere it is straight. */
function* wayFrom(origin) {
  if (distanceM(origin, TOWN_CENTER) < TOWN_REACH_M) {
    const streets = wanderFrom(origin, WALK_SEED);
    const crossroads = streets.next().value;
    yield { ele: crossroads.ele, ...origin };
    yield crossroads;
    yield* streets;
  }
  const { ele, headingRad, strideM } = OPEN_COUNTRY;
  for (let place = origin; ; place = destination(place, headingRad, strideM)) {
    yield { ...place, ele: origin.ele ?? ele };
  }
}

/** Whoever carries the phone. The way is fixed by its origin, so two values save it. */
export const createWalker = ({ origin = TOWN_CENTER, walkedM = 0 } = {}) => {
  const way = wayFrom(origin);
  let [from, to] = [way.next().value, way.next().value];
  let legStartM = 0;
  let totalM = walkedM;

  const place = () => {
    while (totalM >= legStartM + distanceM(from, to)) {
      legStartM += distanceM(from, to);
      [from, to] = [to, way.next().value];
    }
    const alongM = totalM - legStartM;
    return {
      ...destination(from, bearingRad(from, to), alongM),
      ele: from.ele + ((to.ele - from.ele) * alongM) / distanceM(from, to),
    };
  };

  const passSecond = (speedMps) => {
    totalM += speedMps;
    return { ...place(), speedMs: speedMps };
  };

  return { place, passSecond, save: () => ({ origin, walkedM: totalM }) };
};
