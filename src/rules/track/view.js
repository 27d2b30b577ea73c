import { metresPerDegreeEast } from '../geo.js';

/** MapLibre's zoom levels are those of 512-pixel tiles. */
const TILE_SIZE_PX = 512;

export const tileWidthDeg = (zoom) => 360 / 2 ** zoom;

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

export const metresPerPixel = (lat, zoom) =>
  (tileWidthDeg(zoom) * metresPerDegreeEast(lat)) / TILE_SIZE_PX;
