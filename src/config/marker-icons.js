const ring = (x, y, radius) =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;
const dot = (x, y) => ring(x, y, 0.4);
const box = (x, y, width, height) => `M${x} ${y}h${width}v${height}h${-width}z`;

export const MARKER_ICON_GRID = { size: 24, strokeWidth: 1.8 };

/**
 * Outlines for the things that mappers survey, which Ionicons lacks. The map draws them from
 * `assets/markers/`: run `npm run brand` after a change.
 */
export const MARKER_ICONS = {
  flag: 'M6 21V4h12l-3 4.5 3 4.5H6',
  note: 'M5 4h14v11l-5 5H5zM14 20v-5h5M9 9h6M9 12.5h3',
  photo: `M3 8h4l2-3h6l2 3h4v11H3z${ring(12, 13, 3.2)}`,
  audio: 'M9 6a3 3 0 0 1 6 0v5a3 3 0 0 1-6 0zM5.5 11a6.5 6.5 0 0 0 13 0M12 17.5V21M9 21h6',
  house: 'M3 11l9-8 9 8M5.5 9.5V21h13V9.5M10.5 13l2-1.5v6',
  star: 'M12 3l2.7 6 6.3.6-4.8 4.3 1.4 6.4L12 17l-5.6 3.3 1.4-6.4L3 9.6 9.3 9z',

  gate: 'M3.5 4v16M20.5 4v16M3.5 7h17M3.5 17h17M3.5 12h17M3.5 17l17-10',
  bench: `${box(4, 6, 16, 4.5)}M2.5 14.5h19M6.5 10.5V19M17.5 10.5V19`,
  surfaceChange: `M8 3L3 21M16 3l5 18M5.5 12h13M12 4v4${dot(9, 16)}${dot(15, 16)}${dot(12, 19.5)}`,
  pathJunction: 'M12 21v-8L5 5M12 13l7-8M5 9.5V5h4.5M19 9.5V5h-4.5',
  crossing: 'M5.5 6H8L6 18H2zM10.8 6h2.4l.8 12h-4zM16 6h2.5L22 18h-4z',
  steps: 'M3 20h4.5v-5H12v-5h4.5V5H21',
  signpost: 'M12 2.5V5M12 15.5v6M6 5h11l3 2.5-3 2.5H6zM17 10v5.5H7L4 13l3-3',
  busStop: `M5 18V6a2 2 0 0 1 2-2h10a2 2 0 0 1 2 2v12zM5 11.5h14M7.5 18v2.5M16.5 18v2.5${dot(8.5, 14.8)}${dot(15.5, 14.8)}`,
  way: 'M8 3L4 21M16 3l4 18M12 4v2.5M12 10.5v3M12 17.5V21',
  bridge: 'M2 10h20v8h-4a6 5 0 0 0-12 0H2zM2 6h20M5 6v4M12 6v4M19 6v4',
  tunnel: 'M3 20v-7a9 9 0 0 1 18 0v7zM8 20v-6.5a4 4 0 0 1 8 0V20',
  ford: 'M3 10q2.25-2.5 4.5 0t4.5 0 4.5 0 4.5 0M3 14q2.25-2.5 4.5 0t4.5 0 4.5 0 4.5 0M9 3v3M15 3v3M9 18v3M15 18v3',
  deadEnd: 'M4 4h16v5h-5.5v12h-5V9H4zM9.5 9h5',
  oneWay: 'M3 10h10V5.5l8 6.5-8 6.5V14H3z',
  access: `${ring(12, 12, 9)}${box(7, 10.5, 10, 3)}`,
  speedLimit: `M5.5 19a9 9 0 1 1 13 0zM12 14l4-5M12 6.5v1M6 13h1${ring(12, 14, 1)}`,
  trafficLights: `${box(7.5, 2.5, 9, 19)}${ring(12, 6.8, 1)}${ring(12, 12, 1)}${ring(12, 17.2, 1)}M4.5 7h3M16.5 7h3M4.5 15h3M16.5 15h3`,
  stopSign: `M8.3 3h7.4L21 8.3v7.4L15.7 21H8.3L3 15.7V8.3zM12 7.5v5${dot(12, 16.2)}`,
  giveWay: 'M2.5 4.5h19L12 21zM9 8.5h6l-3 5z',
  trafficCalming: 'M2 18v-4h3c3 0 3-6 7-6s4 6 7 6h3v4z',
  kerb: 'M2 7h9v7h11v5H2zM6.5 7v12',
  bollard: 'M9 21V6a3 3 0 0 1 6 0v15M5 21h14M9 8.5h6M9 12h6',
  liftGate: `${box(3, 12, 6, 9)}M6 12l14-8 1.7 3L9 14.5M12 8.8l1.5 3M16 6.4l1.6 3M2 21h10`,
  stile: 'M9 3L6 21M15 3l3 18M8.3 7h7.4M7.5 12h9M6.7 17h10.6M2 10h5.5M16.5 10H22',
  cycleBarrier:
    'M3 21v-8a2 2 0 0 1 2-2h7a2 2 0 0 1 2 2v8M3 16h11M10 8V6a2 2 0 0 1 2-2h7a2 2 0 0 1 2 2v9',
  cattleGrid: `${box(3, 6, 18, 12)}M7.5 6v12M12 6v12M16.5 6v12`,
  entrance: `M6 21V3h12v18M3 21h18${dot(14.5, 12.5)}`,
  wasteBasket: 'M4 7h16M9.5 7V4h5v3M6 7l1 14h10l1-14M10 11v6M14 11v6',
  recycling: 'M4 11a8 8 0 0 1 14.5-3.7M19 3v4.5h-4.5M20 13a8 8 0 0 1-14.5 3.7M5 21v-4.5h4.5',
  streetLamp: 'M7 21V7a4.3 4.3 0 0 1 8.6 0M4 21h6M12 11l1.5-4h4.2l1.5 4zM15.6 14v2',
  postBox: `${box(3, 5.5, 18, 13)}M3 6.5l9 7 9-7`,
  drinkingWater:
    'M12 3c3 4 6.5 7.5 6.5 11.5a6.5 6.5 0 0 1-13 0C5.5 10.5 9 7 12 3zM9 14.5a3 3 0 0 0 3 3',
  toilets: 'M2 8l2.3 8.5L7 10l2.7 6.5L12 8M21.5 9a4.2 4.2 0 1 0 0 6.4',
  hydrant: `M8 21V8a4 4 0 0 1 8 0v13M5.5 21h13M6.5 8.5h11M12 2.5V4M8 12H5v3.5h3M16 12h3v3.5h-3${ring(12, 13.8, 0.8)}`,
  defibrillator:
    'M12 21C5 16 3 12.5 3 9a4.8 4.8 0 0 1 9-2.3A4.8 4.8 0 0 1 21 9c0 3.5-2 7-9 12zM12.5 10l-2 3h3l-2 3',
  powerPole: 'M12 3v18M4 7h16M5 4.5V7M19 4.5V7M7 7l5 5 5-5M9 21h6',
  mast: `M8 21l4-11 4 11M9.5 17.5h5M8 5a5 5 0 0 0 0 6M16 5a5 5 0 0 1 0 6M5 3a9 9 0 0 0 0 10M19 3a9 9 0 0 1 0 10${ring(12, 8, 1)}`,
  bicycleParking: `${ring(5.8, 15.5, 3.7)}${ring(18.2, 15.5, 3.7)}M5.8 15.5L9.5 9.5h6.7L12 15.5 8.5 7M7 7h3.5M18.2 15.5L15 5.5h2.5`,
  parking: `${box(3.5, 3.5, 17, 17)}M9.5 17V7.5H13a2.9 2.9 0 0 1 0 5.8H9.5`,
  charging: 'M13.5 2.5L5 13.5h6l-.5 8 8.5-11h-6z',
  fuel: 'M5 21V4h10v17M3 21h14M5 10.5h10M15 13h2.5v3a1.7 1.7 0 0 0 3.5 0V9l-3-3',
  shop: 'M5.5 8h13l1 13h-15zM9 11V6a3 3 0 0 1 6 0v5',
  cafe: 'M4.5 9h12v4.5a4 4 0 0 1-4 4h-4a4 4 0 0 1-4-4zM16.5 10H18a2.3 2.3 0 0 1 0 4.6h-1.7M3 21h16M8.5 3v3M12.5 3v3',
  restaurant: 'M5 3v5.5a3 3 0 0 0 6 0V3M8 3v18M19 21V3c-3 1.5-4 6-4 11h4',
  pub: 'M5 4h11v17H5zM5 8.5h11M16 9h4v8h-4M8.8 12v5.5M12.2 12v5.5',
  pharmacy: 'M9 3.5h6V9h5.5v6H15v5.5H9V15H3.5V9H9z',
  cashMachine: `${box(2.5, 6, 19, 12)}${ring(12, 12, 2.6)}${dot(6, 12)}${dot(18, 12)}`,
  hotel: `M3 5v14M3 16h18M21 19v-7a3 3 0 0 0-3-3h-7v7${ring(7, 12, 1.3)}`,
  school: 'M2 9.5l10-5 10 5-10 5zM6 12v5q6 4.5 12 0v-5M22 9.5V15',
  worship:
    'M5 21v-8h14v8zM6.5 13c0-4.5 3.5-5 5.5-7.5 2 2.5 5.5 3 5.5 7.5M12 2.5v3M10 21v-2.5a2 2 0 0 1 4 0V21',
  playground: 'M2.5 21L5 4h14l2.5 17M9.5 4v12M14.5 4v12M8 16h8',
  picnicTable: 'M6 6.5h12M2.5 13.5h19M10 6.5L5.5 19M14 6.5L18.5 19',
  shelter: 'M2.5 10.5L12 4l9.5 6.5zM5.5 10.5V20M18.5 10.5V20M9 16.5h6',
  infoBoard: `${ring(12, 12, 9)}M10.5 11H12v5.5M10 16.5h4${dot(12, 7.5)}`,
  viewpoint: `M2 12q4-6.5 10-6.5T22 12q-4 6.5-10 6.5T2 12z${ring(12, 12, 2.8)}`,
  campSite: 'M14 3L3.5 20h17L10 3M8.5 20l3.5-6 3.5 6',
  memorial: 'M9 17l1-11 2-3 2 3 1 11M6.5 21v-4h11v4M4 21h16',
  tree: 'M12 21v-9M9 21h6M8 16a4 4 0 0 1-1-7.8 5 5 0 1 1 10 0A4 4 0 0 1 16 16z',
  spring:
    'M12 15V8a3.5 3.5 0 0 0-7 0v1.5M12 8a3.5 3.5 0 0 1 7 0v1.5M3 19q2.25-2.5 4.5 0t4.5 0 4.5 0 4.5 0',
  peak: 'M2 20L10 5l4.5 8.5L17 10l5 10zM7 11l3 2 2.5-2.5',
};

/** The characters of a house number that the map has a picture of. */
export const PLATE_CHARACTERS = '0123456789ABCDEFGH-/';

/** In points. A number is drawn as a row of pictures: a left end, its characters, a right end. */
export const MARKER_IMAGE_SIZES = { badge: 28, plateHeight: 22, character: 10, plateEnd: 5 };
export const MARKER_IMAGE_SCALE = 3;

/** Android's resource names take only lower-case letters and digits. */
export const characterImageName = (character) => `character${character.charCodeAt(0)}`;

/** A preset made in a later version may name an icon that this one lacks. */
export const knownIcon = (name) => (Object.hasOwn(MARKER_ICONS, name) ? name : 'star');
