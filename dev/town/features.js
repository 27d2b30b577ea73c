// The town as GeoJSON. Each feature's `layer` and `kind` say how map-layers.js draws it.
import { polygonCentroid } from 'd3-polygon';
import { raiseBuildings } from './buildings.js';
import { DISTRICTS, RAILWAY, RIVER_NAME, STATIONS, TOWN_NAME } from './landmarks.js';
import {
  bend,
  elevationM,
  HILLS,
  PLAN_REACH_M,
  remoteness,
  riverHalfWidthM,
  riverY,
  toPlace,
  VALLEY,
} from './landscape.js';
import { layOutTown } from './layout.js';
import { between, closed, densify } from './plane.js';
import { heightBands, shadeBands } from './relief.js';

const CURVE_STEP_M = 25;
const BUS_STOP_SPACING_M = 270;
const BRIDGE_OVERHANG_M = 9;

const fromGround = (point) => {
  const { lat, lon } = toPlace(point);
  return [lon, lat].map((degrees) => Number(degrees.toFixed(6)));
};
const fromPlan = (point) => fromGround(bend(point));
const curve = (line) => densify(line, CURVE_STEP_M).map(fromPlan);

const feature = (type, coordinates, properties) => ({
  type: 'Feature',
  properties,
  geometry: { type, coordinates },
});
const spot = (at, properties) => feature('Point', fromPlan(at), { layer: 'spot', ...properties });
const stroke = (line, properties) => feature('LineString', curve(line), properties);
const area = (outline, kind) =>
  feature('Polygon', [curve(closed(outline))], { layer: kind === 'water' ? kind : 'land', kind });

const alongValley = (yAt) =>
  densify(
    [-PLAN_REACH_M, PLAN_REACH_M].map((x) => [x, 0]),
    CURVE_STEP_M / 2,
  ).map(([x]) => [x, yAt(x)]);

const ribbon = (middleAt, halfWidthAt) => [
  ...alongValley((x) => middleAt(x) - halfWidthAt(x)),
  ...alongValley((x) => middleAt(x) + halfWidthAt(x)).reverse(),
];

const valleyFeatures = () => {
  const floodplain = ribbon(
    () => VALLEY.middleY,
    () => VALLEY.halfWidthM,
  );
  return [
    area(floodplain, 'meadow'),
    area(ribbon(riverY, riverHalfWidthM), 'water'),
    stroke(alongValley(riverY), { layer: 'river', name: RIVER_NAME }),
  ];
};

const isOverRiver = ([x, y]) => Math.abs(y - riverY(x)) < riverHalfWidthM(x) + BRIDGE_OVERHANG_M;

const wayFeatures = ({ line, ...way }) => {
  const { kind, bus } = way;
  const span = densify(line, 2).filter(isOverRiver);
  const stops = bus ? densify(line, BUS_STOP_SPACING_M).filter((at) => remoteness(at) < 1) : [];
  return [
    stroke(line, { layer: 'way', ...way }),
    ...(span.length > 1 ? [stroke([span[0], span.at(-1)], { layer: 'bridge', kind })] : []),
    ...stops.map((at) => spot(at, { kind: 'busStop' })),
  ];
};

const blockFeatures = ({ outline, kind, name }) => [
  area(outline, kind),
  ...(name ? [spot(polygonCentroid(outline), { kind: 'green', name })] : []),
];

const band = (layer, { level, polygons }) =>
  feature(
    'MultiPolygon',
    polygons.map((rings) => rings.map((ring) => ring.map(fromPlan))),
    { layer, level },
  );

const namedSpots = () => [
  spot([0, 0], { kind: 'town', name: TOWN_NAME }),
  ...DISTRICTS.map(({ at, name }) => spot(at, { kind: 'district', name })),
  ...STATIONS.map(({ share, name }) => spot(between(...RAILWAY, share), { kind: 'station', name })),
  ...HILLS.map(({ at, name }) =>
    spot(at, { kind: 'peak', name: `${name}\n${Math.round(elevationM(at))} m` }),
  ),
];

/** What mappers would have drawn of the town: all but its relief. */
export const surveyTown = () => {
  const { ways, blocks } = layOutTown();
  return [
    ...valleyFeatures(),
    ...blocks.flatMap(blockFeatures),
    ...raiseBuildings(blocks).map((outline) =>
      feature('Polygon', [closed(outline).map(fromGround)], { layer: 'building' }),
    ),
    ...ways.flatMap(wayFeatures),
    stroke(RAILWAY, { layer: 'railway' }),
    ...namedSpots(),
  ];
};

export const drawTown = () => ({
  type: 'FeatureCollection',
  features: [
    ...surveyTown(),
    ...heightBands().map((heights) => band('height', heights)),
    ...shadeBands().map((slopes) => band('shade', slopes)),
  ],
});
