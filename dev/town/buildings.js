import { polygonCentroid, polygonContains } from 'd3-polygon';
import { createRandom } from '../seeded-random.js';
import { bend, remoteness } from './landscape.js';
import { angleRad, between, closed, densify, gapM, inset, sidesOf, step } from './plane.js';

const BUILDING_SEED = 5;

/** Sizes are ranges in metres. Houses thin out from the market place to the edge of town. */
const HOUSE_TYPES = [
  { upTo: 0.24, setbackM: 8, width: [10, 24], depth: [13, 21], gap: [0.4, 1] },
  { upTo: 0.55, setbackM: 10, width: [12, 28], depth: [9, 13], gap: [1, 6] },
  { upTo: Infinity, setbackM: 13, width: [10, 16], depth: [8, 12], gap: [6, 14] },
];

const touches = (house, other) =>
  [...house, polygonCentroid(house)].some((point) => polygonContains(other, point));

/** Houses are squared up on the ground, after bending, so that they keep their right angles. */
const rowAlong = ([from, to], type, random) => {
  const pick = ([least, most]) => least + random() * (most - least);
  const lengthM = gapM(from, to);
  const row = [];
  for (let startM = 1; startM + type.width[0] < lengthM;) {
    const endM = Math.min(lengthM - 1, startM + pick(type.width));
    const [left, right] = [startM, endM].map((atM) => bend(between(from, to, atM / lengthM)));
    const depthM = pick(type.depth);
    const behind = (corner) => step(corner, angleRad(left, right) + Math.PI / 2, depthM);
    row.push([left, right, behind(right), behind(left)]);
    startM = endM + pick(type.gap);
  }
  return row;
};

const buildBlock = (outline, random) => {
  const type = HOUSE_TYPES.find(({ upTo }) => remoteness(polygonCentroid(outline)) < upTo);
  const frontage = inset(outline, type.setbackM);
  if (frontage.length === 0) return [];
  const plot = densify(closed(inset(outline, type.setbackM - 3)), 20).map(bend);
  const houses = [];
  for (const house of sidesOf(frontage).flatMap((side) => rowAlong(side, type, random))) {
    const fits =
      house.every((corner) => polygonContains(plot, corner)) &&
      !houses.some((other) => touches(house, other) || touches(other, house));
    if (fits) houses.push(house);
  }
  return houses;
};

/** Lines every built-up block with houses. @returns their outlines on the ground. */
export const raiseBuildings = (blocks) => {
  const random = createRandom(BUILDING_SEED);
  return blocks
    .filter(({ kind }) => kind === 'centre' || kind === 'housing')
    .flatMap(({ outline }) => buildBlock(outline, random));
};
