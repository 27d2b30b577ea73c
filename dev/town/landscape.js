// The town is laid out with straight lines on a "plan", where cutting and joining are exact.
// `bend` then curves the whole plan at once, so streets wander and still meet.
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '../../src/rules/geo.js';
import { gapM, subtract } from './plane.js';

export const TOWN_CENTER = { lat: 52.4236, lon: -2.7144 };

/** The plan reaches this far each way: the town, and the fields around it. */
export const PLAN_REACH_M = 2600;
export const VALLEY = { middleY: -250, halfWidthM: 85 };
export const HILLS = [
  { name: 'Beacon Hill', at: [1050, 1250], heightM: 135, spreadM: 720 },
  { name: 'Castle Mound', at: [-260, 230], heightM: 34, spreadM: 300 },
  { name: 'Raven Knoll', at: [-1550, 1050], heightM: 110, spreadM: 640 },
  { name: 'Long Down', at: [-700, -1500], heightM: 120, spreadM: 760 },
  { name: 'Windmill Bank', at: [1350, -1150], heightM: 75, spreadM: 520 },
];

const VALLEY_FLOOR_M = 82;
const METRES_PER_DEGREE_EAST = METRES_PER_DEGREE * Math.cos(TOWN_CENTER.lat * RADIANS_PER_DEGREE);

const wave = (positionM, heightM, lengthM, phase) =>
  heightM * Math.sin((2 * Math.PI * positionM) / lengthM + phase);

// One shear after another never folds the plan over itself.
const shear = ([x, y]) => {
  const north = y + wave(x, 130, 3100, 0.9) + wave(x + y / 2, 26, 940, 2.2);
  const east = x + wave(north, 90, 2700, 4.1) + wave(north - x / 3, 17, 690, 0.4);
  return [east, north];
};

const SHEARED_CENTER = shear([0, 0]);

/** From the plan to the ground. */
export const bend = (point) => subtract(shear(point), SHEARED_CENTER);

/** From the ground to the globe. */
export const toPlace = ([east, north]) => ({
  lat: TOWN_CENTER.lat + north / METRES_PER_DEGREE,
  lon: TOWN_CENTER.lon + east / METRES_PER_DEGREE_EAST,
});

export const riverY = (x) => VALLEY.middleY + wave(x, 26, 610, 0.6) + wave(x, 8, 270, 2);
export const riverHalfWidthM = (x) => 20 + wave(x, 5, 430, 1);

export const elevationM = ([x, y]) => {
  const hillsM = HILLS.reduce(
    (sum, { at, heightM, spreadM }) =>
      sum + heightM * Math.exp(-((gapM([x, y], at) / spreadM) ** 2)),
    0,
  );
  const folds = 1 + wave(x + y, 0.1, 930, 1) + wave(x - 2 * y, 0.06, 1130, 3);
  const outOfValley = 1 - Math.exp(-(((y - VALLEY.middleY) / 330) ** 2));
  return VALLEY_FLOOR_M + outOfValley * (14 + hillsM) * folds;
};

/** 0 at the market place, 1 where the houses end, and more in the fields. */
export const remoteness = ([x, y]) => {
  const aroundRad = Math.atan2(y, x);
  return (
    Math.hypot(x, y) / (1400 + 170 * Math.sin(3 * aroundRad + 2) + 90 * Math.sin(5 * aroundRad))
  );
};
