// The few things that are placed by choice, on the plan. The rest of the town grows around them.
import { RADIANS_PER_DEGREE } from '../../src/rules/geo.js';
import { PLAN_REACH_M, VALLEY } from './landscape.js';
import { step } from './plane.js';

export const TOWN_NAME = 'Wendlemere';
export const RIVER_NAME = 'River Wendle';

const across = (through, degrees) =>
  [-PLAN_REACH_M, PLAN_REACH_M].map((byM) => step(through, degrees * RADIANS_PER_DEGREE, byM));

export const RAILWAY = across([0, 560], 7);
export const STATIONS = [
  { name: TOWN_NAME, share: 0.535 },
  { name: 'Westfield Halt', share: 0.3 },
];

const BRIDGE_ROAD_DEG = 82;

export const MAIN_ROADS = [
  { kind: 'primary', name: 'High Street', bus: '1', line: across([0, 0], 0) },
  { kind: 'primary', name: 'Bridge Road', bus: '4', line: across([0, 0], BRIDGE_ROAD_DEG) },
  { kind: 'secondary', name: 'Beacon Road', bus: '7', line: across([620, 0], 62) },
  { kind: 'secondary', name: 'Drovers Way', line: across([-600, 0], 116) },
  { kind: 'secondary', name: 'Downs Road', bus: '12', line: across([0, -850], 5) },
  { kind: 'secondary', name: 'Ridge Road', line: across([0, 1080], 2) },
];

const NORTH_BANK_Y = VALLEY.middleY + VALLEY.halfWidthM;
const SOUTH_BANK_Y = VALLEY.middleY - VALLEY.halfWidthM;
const QUAY_REACH_M = 1300;

const alongBank = (y, fromX, toX) => [fromX, toX].map((x) => [x, y]);
const bankWays = (name, y) => [
  { kind: 'residential', name, line: alongBank(y, -QUAY_REACH_M, QUAY_REACH_M) },
  { kind: 'path', line: alongBank(y, -PLAN_REACH_M, -QUAY_REACH_M) },
  { kind: 'path', line: alongBank(y, QUAY_REACH_M, PLAN_REACH_M) },
];
const footbridge = (x) => ({ kind: 'path', line: [NORTH_BANK_Y, SOUTH_BANK_Y].map((y) => [x, y]) });

export const RIVERSIDE_WAYS = [
  ...bankWays('North Quay', NORTH_BANK_Y),
  ...bankWays('Waterside', SOUTH_BANK_Y),
  ...[-1050, -260, 230, 1010].map(footbridge),
];

/** Worn by feet between a footbridge and Bridge Road. No map has it, so a check can find it. */
export const UNMAPPED_TRAIL = [
  [230, -284],
  [170, -272],
  [100, -266],
  [30, -270],
  step([0, 0], BRIDGE_ROAD_DEG * RADIANS_PER_DEGREE, -285),
];

/** Each takes the first block around its spot that is no larger than `areaM2`. */
export const GREENS = [
  { kind: 'park', name: 'Castle Gardens', at: [-230, 210], areaM2: 70_000 },
  { kind: 'park', name: 'Market Green', at: [70, 60], areaM2: 24_000 },
  { kind: 'park', name: 'Jubilee Park', at: [480, 330], areaM2: 130_000, hasPond: true },
  { kind: 'park', name: 'Abbey Fields', at: [-260, -520], areaM2: 140_000, hasPond: true },
  { kind: 'park', name: 'Westfield Common', at: [-980, 140], areaM2: 110_000 },
  { kind: 'park', name: 'Millpond Park', at: [720, -540], areaM2: 100_000, hasPond: true },
  { kind: 'park', name: 'Northgate Park', at: [-330, 820], areaM2: 90_000 },
  { kind: 'wood', name: 'Beacon Wood', at: [900, 1300], areaM2: 520_000 },
  { kind: 'wood', name: 'Raven Wood', at: [-1450, 760], areaM2: 480_000 },
  { kind: 'wood', name: 'Hanger Wood', at: [-620, -1250], areaM2: 520_000 },
];

export const DISTRICTS = [
  { name: 'Old Town', at: [230, -80] },
  { name: 'Northgate', at: [330, 850] },
  { name: 'Westfield', at: [-900, -70] },
  { name: 'Southbank', at: [150, -620] },
  { name: 'Eastbrook', at: [1050, 220] },
];

const words = (text) => text.trim().split(/\s+/);
const NAME_STARTS = words(`
  Mill Church Orchard Chapel Market Castle Abbey Tanners Coopers Weavers Malthouse Forge Kiln
  Alder Ash Beech Birch Cedar Elm Hawthorn Hazel Holly Linden Maple Rowan Willow Yew Bramble Clover
  Heron Lark Linnet Swift Wren Kestrel Meadow Spring Quarry School Granary Saddlers Bell Silver`);
const NAME_ENDS = words('Street Lane Road Row Avenue Walk Terrace Way Grove Crescent Place');

export const inventStreetName = (random) =>
  [NAME_STARTS, NAME_ENDS].map((parts) => parts[Math.floor(random() * parts.length)]).join(' ');
