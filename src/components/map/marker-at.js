import { sizes } from '../../config/theme.js';
import { distanceM } from '../../rules/geo.js';
import { metresPerPixel } from '../../rules/track/view.js';

/** The marker nearest to a tap on the map, if one lies under the thumb. */
export const markerAt = (markers, tap, zoom) => {
  const reachM = (sizes.touch / 2) * metresPerPixel(tap.lat, zoom);
  const [nearest] = markers
    .filter((marker) => distanceM(marker, tap) <= reachM)
    .sort((a, b) => distanceM(a, tap) - distanceM(b, tap));
  return nearest ?? null;
};
