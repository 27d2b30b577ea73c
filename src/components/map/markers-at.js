import { sizes } from '../../config/theme.js';
import { distanceM } from '../../rules/geo.js';
import { metresPerPixel } from '../../rules/track/view.js';

/** From far out, a whole survey lies under one thumb. */
const MAX_CANDIDATES = 20;

/** The markers under the thumb at a tap on the map, nearest first. */
export const markersAt = (markers, tap, zoom) => {
  const reachM = (sizes.touch / 2) * metresPerPixel(tap.lat, zoom);
  return markers
    .filter((marker) => distanceM(marker, tap) <= reachM)
    .sort((a, b) => distanceM(a, tap) - distanceM(b, tap))
    .slice(0, MAX_CANDIDATES);
};
