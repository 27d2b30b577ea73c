import { wrapLon } from '../../rules/geo.js';

/** The place that a camera request names. iOS ignores a centre past 180°. */
export const toCameraTarget = ({ center, zoom, bounds, padding }) => ({
  ...(bounds ? { bounds } : { center: [wrapLon(center[0]), center[1]] }),
  ...(zoom !== undefined && { zoom }),
  ...(padding && { padding }),
});

export const toCameraStop = (camera) => ({
  ...toCameraTarget(camera),
  ...(camera.durationMs > 0 ? { duration: camera.durationMs, easing: 'ease' } : { duration: 0 }),
});

/** The platforms differ across 180°. In our bounds west is in range, and east may pass 180. */
export const toView = ({ bounds: [west, south, east, north], center, zoom }) => {
  const shift = wrapLon(west) - west;
  return {
    bounds: [west + shift, south, east + shift + (east < west ? 360 : 0), north],
    center: [wrapLon(center[0]), center[1]],
    zoom,
  };
};
