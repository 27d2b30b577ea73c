import {
  MARKER_IMAGE_SCALE,
  MARKER_IMAGE_SIZES,
  PLATE_CHARACTERS,
  characterImageName,
  knownIcon,
} from '../../config/marker-icons.js';
import { mapColors } from '../../config/theme.js';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '../../rules/geo.js';
import { markerIcon } from '../../rules/survey/describe-marker.js';
import { MAX_HOUSE_NUMBER_LENGTH } from '../../rules/survey/house-numbers.js';
import { metresPerPixel } from '../../rules/track/view.js';
import { discLayer, overlay, pointFeature } from './overlays.js';

const { badge, plateEnd, character: characterWidth } = MARKER_IMAGE_SIZES;
const WIDEST_LABEL = MAX_HOUSE_NUMBER_LENGTH * characterWidth + 2 * plateEnd;
const LABEL_HEIGHT = MARKER_IMAGE_SIZES.plateHeight;

const DOT_LAYER = discLayer(mapColors.marker, 3.5, 1.5, mapColors.darkCasing);

// No layer has text: raster styles name no glyphs, and the others fetch theirs from the network.
const PICTURE_LAYER = {
  type: 'symbol',
  layout: {
    'icon-image': ['get', 'image'],
    'icon-size': 1 / MARKER_IMAGE_SCALE,
    'icon-anchor': 'left',
    // An expression cannot build a pair from a number, but it can blend two pairs.
    'icon-offset': [
      ...['interpolate', ['linear'], ['get', 'left']],
      ...[-WIDEST_LABEL, ['literal', [-WIDEST_LABEL * MARKER_IMAGE_SCALE, 0]]],
      ...[WIDEST_LABEL, ['literal', [WIDEST_LABEL * MARKER_IMAGE_SCALE, 0]]],
    ],
    // Left to the map, a collision would hide one digit of a number and show the others.
    'icon-allow-overlap': true,
    'symbol-z-order': 'source',
  },
};

/** A marker's pictures from left to right, each as `[name, width]`. */
const picturesOf = (marker) => {
  const characters = [...(marker.houseNumber ?? '').toUpperCase().replaceAll(' ', '')];
  if (characters.length === 0 || !characters.every((one) => PLATE_CHARACTERS.includes(one))) {
    return [[knownIcon(markerIcon(marker)), badge]];
  }
  return [
    ['plateLeft', plateEnd],
    ...characters.map((one) => [characterImageName(one), characterWidth]),
    ['plateRight', plateEnd],
  ];
};

/** Web Mercator, in points at that zoom. */
const toScreen = ({ lat, lon }, zoom) => {
  const pointsPerRadian = METRES_PER_DEGREE / RADIANS_PER_DEGREE / metresPerPixel(0, zoom);
  return {
    x: pointsPerRadian * lon * RADIANS_PER_DEGREE,
    y: pointsPerRadian * Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)),
  };
};

/** Gives a function that takes room for a label, or returns false if another is in the way. */
const createRoom = () => {
  const cells = new Map();
  const cellKey = (column, row) => column * 2 ** 26 + row;
  return ({ x, y }, width) => {
    const [column, row] = [Math.floor(x / WIDEST_LABEL), Math.floor(y / LABEL_HEIGHT)];
    const isInTheWay = (other) =>
      Math.abs(other.y - y) < LABEL_HEIGHT &&
      Math.abs(other.x - x) < (other.width + width) / 2 - plateEnd;
    for (const rowStep of [0, -1, 1]) {
      for (const columnStep of [0, -1, 1]) {
        if (cells.get(cellKey(column + columnStep, row + rowStep))?.some(isInTheWay)) return false;
      }
    }
    const key = cellKey(column, row);
    cells.set(key, [...(cells.get(key) ?? []), { x, y, width }]);
    return true;
  };
};

/**
 * A dot for every marker, under its icon or number where there is room at `zoom`. The newest get
 * the room first.
 */
export const markersOverlay = (markers, zoom) => {
  const takeRoom = createRoom();
  const pictures = [];
  for (const marker of [...markers].reverse()) {
    const parts = picturesOf(marker);
    const width = parts.reduce((total, [, partWidth]) => total + partWidth, 0);
    if (!takeRoom(toScreen(marker, zoom), width)) continue;
    let left = -width / 2;
    for (const [image, partWidth] of parts) {
      pictures.push(pointFeature(marker, { image, left }));
      left += partWidth;
    }
  }
  const dots = overlay(
    'markers',
    markers.map((marker) => pointFeature(marker)),
    { dot: DOT_LAYER },
  );
  const labels = overlay('marker-labels', pictures, { picture: PICTURE_LAYER });
  return {
    sources: { ...dots.sources, ...labels.sources },
    layers: [...dots.layers, ...labels.layers],
    imageNames: [...new Set(pictures.map(({ properties }) => properties.image))],
  };
};
