// Both take the parts that `ownTraces.readTiles` gave.
import { mapColors, sizes } from '../../config/theme.js';
import { boundsOverlap, circleBounds, distanceToLegM } from '../../rules/geo.js';
import { boundsOfLeg } from '../../rules/track/sketch.js';
import { metresPerPixel } from '../../rules/track/view.js';
import { feature, lineLayer, overlay } from './overlays.js';

const beneathLabels = (paint) => ({ ...lineLayer(paint), metadata: { isBeneathLabels: true } });

export const ownTracesOverlay = (parts) =>
  overlay(
    'own-traces',
    parts.length > 0
      ? [
          feature(
            'MultiLineString',
            parts.flatMap(({ lines }) => lines),
          ),
        ]
      : [],
    {
      casing: beneathLabels({ 'line-color': mapColors.casing, 'line-width': 4 }),
      line: beneathLabels({ 'line-color': mapColors.ownTrace, 'line-width': 2.5 }),
    },
  );

const toPlace = ([lon, lat]) => ({ lat, lon });

/** The trace nearest to a tap on the map, if one lies under the thumb; of equals, the newest. */
export const traceIdAt = (parts, tap, zoom) => {
  let nearestM = (sizes.touch / 2) * metresPerPixel(tap.lat, zoom);
  let nearestId = null;
  const underThumb = circleBounds({ ...tap, radiusM: nearestM });
  for (const { traceId, lines } of parts) {
    for (const line of lines) {
      for (let index = 1; index < line.length; index += 1) {
        if (!boundsOverlap(underThumb, boundsOfLeg(line[index - 1], line[index]))) continue;
        const awayM = distanceToLegM(tap, toPlace(line[index - 1]), toPlace(line[index]));
        if (awayM <= nearestM) [nearestM, nearestId] = [awayM, traceId];
      }
    }
  }
  return nearestId;
};
