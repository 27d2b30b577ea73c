import { sizes } from '../../config/theme.js';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, distanceM } from '../../rules/geo.js';

// MapLibre draws the whole world this many points wide at zoom 0.
const WORLD_WIDTH = 512;

/** The marker nearest to a tap on the map, if one lies under the thumb. */
export const markerAt = (markers, tap, zoom) => {
  const parallelM = 360 * METRES_PER_DEGREE * Math.cos(tap.lat * RADIANS_PER_DEGREE);
  const reachM = ((sizes.touch / 2) * parallelM) / (WORLD_WIDTH * 2 ** zoom);
  const [nearest] = markers
    .filter((marker) => distanceM(marker, tap) <= reachM)
    .sort((a, b) => distanceM(a, tap) - distanceM(b, tap));
  return nearest ?? null;
};
