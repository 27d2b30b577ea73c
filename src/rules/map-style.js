import { clamp } from './clamp.js';
import { RADIANS_PER_DEGREE, boundsOverlap } from './geo.js';

/** The first of the labels that lie on top of a style. A raster style has none. */
export const firstLabelLayerId = ({ layers = [] }) =>
  layers[layers.findLastIndex(({ type }) => type !== 'symbol' && type !== 'circle') + 1]?.id;

/**
 * The address of the style's tile in the middle of a view, if it has one there.
 * https://wiki.openstreetmap.org/wiki/Slippy_map_tilenames
 */
export const middleTileUrl = ({ sources }, { center: [lon, lat], zoom }) => {
  const source = Object.values(sources).find(({ tiles }) => tiles);
  if (!source || (source.bounds && !boundsOverlap(source.bounds, [lon, lat, lon, lat])))
    return null;
  const z = clamp(Math.floor(zoom), 0, source.maxzoom);
  const toIndex = (turns) => clamp(Math.floor((0.5 + turns) * 2 ** z), 0, 2 ** z - 1);
  const x = toIndex(lon / 360);
  const y = toIndex(-Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI));
  return source.tiles[0].replace(/\{([zxy])\}/g, (_, name) => ({ z, x, y })[name]);
};
