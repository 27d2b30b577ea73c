import { mapColors } from '../../config/theme.js';
import { RADIANS_PER_DEGREE, destination, wrapLon } from '../../rules/geo.js';
import { roundDegrees } from '../../rules/track/stored-points.js';
import { metresPerPixel } from '../../rules/track/view.js';
import { feature, overlay } from './overlays.js';

/** Translucent wedges lie on each other, so the cone fades outwards. */
const WEDGE_LENGTHS_PX = [28, 37, 46, 55];
const ARC_DEG = [-30, -15, 0, 15, 30];

/** A cone from the position dot, the way that the phone points. It is empty while any part is unknown. */
export const headingOverlay = ({ place, headingDeg, zoom }) => {
  const wedge = (lengthPx) => {
    const lengthM = lengthPx * metresPerPixel(place.lat, zoom);
    const arc = ARC_DEG.map((turnDeg) =>
      destination(place, (headingDeg + turnDeg) * RADIANS_PER_DEGREE, lengthM),
    );
    const ring = [place, ...arc, place].map(({ lat, lon }) =>
      [place.lon + wrapLon(lon - place.lon), lat].map(roundDegrees),
    );
    return feature('Polygon', [ring]);
  };
  const isKnown = place && headingDeg !== null && zoom !== undefined;
  return overlay('heading', isKnown ? WEDGE_LENGTHS_PX.map(wedge) : [], {
    cone: {
      type: 'fill',
      paint: { 'fill-color': mapColors.position, 'fill-opacity': 0.15, 'fill-antialias': false },
    },
  });
};
