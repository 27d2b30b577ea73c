// Lays out the town by cutting land in two, again and again. In town each cut becomes a street.
import { polygonArea, polygonCentroid, polygonContains } from 'd3-polygon';
import { createRandom } from '../seeded-random.js';
import { GREENS, inventStreetName, MAIN_ROADS, RAILWAY, RIVERSIDE_WAYS } from './landmarks.js';
import { elevationM, PLAN_REACH_M, remoteness, VALLEY } from './landscape.js';
import {
  angleRad,
  between,
  closed,
  gapM,
  keepLeft,
  meetingShare,
  shiftLeft,
  sidesOf,
  split,
  step,
} from './plane.js';

const LAYOUT_SEED = 11;
const RAILWAY_MARGIN_M = 22;
const FIELD_M2 = 95_000;
const THROUGH_ROAD_M2 = 260_000;
const TREE_LINE_M = 185;

const areaM2 = (polygon) => Math.abs(polygonArea(polygon));
const reversed = (line) => [...line].reverse();

/** What the valley, the railway and the main roads leave of the plan. */
const firstParcels = () => {
  const plan = [1, 3, 5, 7].map((eighth) =>
    step([0, 0], (eighth * Math.PI) / 4, PLAN_REACH_M * Math.SQRT2),
  );
  const valley = [0, 1].map((x) => [x, VALLEY.middleY]);
  const eitherSide = (land, line, marginM) =>
    [line, reversed(line)].map((side) => keepLeft(land, shiftLeft(side, marginM)));
  const [north, south] = eitherSide(plan, valley, VALLEY.halfWidthM);
  return MAIN_ROADS.reduce(
    (parcels, { line }) => parcels.flatMap((parcel) => split(parcel, line)),
    [south, ...eitherSide(north, RAILWAY, RAILWAY_MARGIN_M)],
  );
};

/** A cut from edge to edge, near the middle and about square to the longest side. */
const chooseCut = (parcel, random) => {
  const sides = sidesOf(parcel);
  const longest = sides.reduce((best, side) => (gapM(...side) > gapM(...best) ? side : best));
  const alongRad = angleRad(...longest);
  const through = step(
    polygonCentroid(parcel),
    alongRad,
    (random() - 0.5) * 0.24 * gapM(...longest),
  );
  const slantRad = (random() - 0.5) * (areaM2(parcel) > 60_000 ? 0.5 : 0.12);
  const reach = 4 * PLAN_REACH_M;
  const line = [-reach, reach].map((byM) => step(through, alongRad + Math.PI / 2 + slantRad, byM));
  return sides
    .map((side) => meetingShare(line, side))
    .filter((share) => share !== null)
    .map((share) => between(...line, share));
};

const wayAlong = (line, parcel, random) => {
  const isThroughRoad = areaM2(parcel) > THROUGH_ROAD_M2;
  if (Math.min(...[...line, between(...line, 0.5)].map(remoteness)) < 0.95) {
    return {
      kind: isThroughRoad ? 'tertiary' : 'residential',
      name: inventStreetName(random),
      line,
    };
  }
  return isThroughRoad ? { kind: 'path', line } : null;
};

const roundCorners = (polygon) =>
  sidesOf(polygon).flatMap((side) => [between(...side, 0.25), between(...side, 0.75)]);

/** A soft, uneven ring at about `share` of the way from a block's middle to its edge. */
const ringWithin = (outline, share, random) => {
  const middle = polygonCentroid(outline);
  const rough = sidesOf(outline)
    .flatMap((side) => [side[0], between(...side, 0.5)])
    .map((point) => between(middle, point, share * (0.75 + random() * 0.45)));
  return roundCorners(roundCorners(rough));
};

const pathsThrough = (outline, random) => {
  const loop = ringWithin(outline, 0.66, random);
  const entrances = sidesOf(outline).map((side) => {
    const gate = between(...side, 0.3 + random() * 0.4);
    return [gate, loop.reduce((best, at) => (gapM(at, gate) < gapM(best, gate) ? at : best))];
  });
  return [closed(loop), ...entrances].map((line) => ({ kind: 'path', line }));
};

/** What a parcel is used for, or null while it is still too large. */
const chooseUse = (parcel, random) => {
  const green = GREENS.find(({ at }) => polygonContains(parcel, at));
  if (green) return areaM2(parcel) <= green.areaM2 ? green : null;
  const middle = polygonCentroid(parcel);
  const outward = remoteness(middle);
  if (areaM2(parcel) > (outward < 1 ? 10_000 + 16_000 * outward : FIELD_M2)) return null;
  if (outward < 0.24) return { kind: 'centre' };
  if (outward < 1) return { kind: random() < 0.05 ? 'meadow' : 'housing' };
  if (elevationM(middle) > TREE_LINE_M || random() < 0.1) return { kind: 'wood' };
  return { kind: random() < 0.4 ? 'meadow' : 'field' };
};

/** @returns `ways` ({ kind, name?, bus?, line }) and `blocks` ({ kind, name?, outline }). */
export const layOutTown = () => {
  const random = createRandom(LAYOUT_SEED);
  const ways = [...MAIN_ROADS, ...RIVERSIDE_WAYS];
  const blocks = [];

  const develop = (parcel) => {
    const use = chooseUse(parcel, random);
    if (!use) {
      const cut = chooseCut(parcel, random);
      ways.push(wayAlong(cut, parcel, random));
      split(parcel, cut).forEach(develop);
      return;
    }
    blocks.push({ kind: use.kind, name: use.name, outline: parcel });
    if (use.name) ways.push(...pathsThrough(parcel, random));
    if (use.hasPond) blocks.push({ kind: 'water', outline: ringWithin(parcel, 0.34, random) });
  };

  firstParcels().forEach(develop);
  return { ways: ways.filter(Boolean), blocks };
};
