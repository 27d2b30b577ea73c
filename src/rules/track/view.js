import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '../geo.js';

/** MapLibre's zoom levels are those of 512-pixel tiles. */
const TILE_SIZE_PX = 512;

const tileWidthDeg = (zoom) => 360 / 2 ** zoom;

/**
 * Widens a map view to a coarse grid. Its `key` stays the same through small moves, so a camera
 * that follows the user does not make the line load again at each fix.
 */
export const snapView = (view) => {
  const zoom = Math.ceil(view.zoom);
  const cellDeg = tileWidthDeg(zoom - 1);
  const bounds = view.bounds.map((edge, side) =>
    side < 2
      ? Math.floor(edge / cellDeg - 0.25) * cellDeg
      : Math.ceil(edge / cellDeg + 0.25) * cellDeg,
  );
  return { bounds, zoom, key: [zoom, ...bounds].join() };
};

export const metresPerPixel = ({ bounds, zoom }) => {
  const lat = (bounds[1] + bounds[3]) / 2;
  return (
    (tileWidthDeg(zoom) * METRES_PER_DEGREE * Math.abs(Math.cos(lat * RADIANS_PER_DEGREE))) /
    TILE_SIZE_PX
  );
};
