// Both take the parts that `ownTraces.readTiles` gave.
import { mapColors, sizes } from '../../config/theme.js';
import { boundsOverlap, circleBounds, distanceToLegM, toPlace } from '../../rules/geo.js';
import { boundsOfLeg } from '../../rules/track/sketch.js';
import { metresPerPixel } from '../../rules/track/view.js';
import { feature, lineLayer, overlay } from './overlays.js';

const beneathLabels = (paint) => ({ ...lineLayer(paint), metadata: { isBeneathLabels: true } });

const EMPTY = overlay('own-traces', [], {
  casing: beneathLabels({ 'line-color': mapColors.casing, 'line-width': 4 }),
  line: beneathLabels({ 'line-color': mapColors.ownTrace, 'line-width': 2.5 }),
});

/** The stored text goes to the map as it is: parsing it would be nearly all the cost of a pan. */
export const ownTracesOverlay = (parts) => {
  if (parts.length === 0) return EMPTY;
  const lines = parts.map(({ linesJson }) => linesJson.slice(1, -1));
  const { sources } = overlay('own-traces', [feature('MultiLineString', [])], {});
  return {
    ...EMPTY,
    sources: { 'own-traces': sources['own-traces'].replace('[]', () => `[${lines}]`) },
  };
};

/** The trace nearest to a tap on the map, if one lies under the thumb; of equals, the newest. */
export const traceIdAt = (parts, tap, zoom) => {
  let nearestM = (sizes.touch / 2) * metresPerPixel(tap.lat, zoom);
  let nearestId = null;
  const underThumb = circleBounds({ ...tap, radiusM: nearestM });
  for (const { traceId, linesJson } of parts) {
    for (const line of JSON.parse(linesJson)) {
      for (let index = 1; index < line.length; index += 1) {
        if (!boundsOverlap(underThumb, boundsOfLeg(line[index - 1], line[index]))) continue;
        const awayM = distanceToLegM(tap, toPlace(line[index - 1]), toPlace(line[index]));
        if (awayM <= nearestM) [nearestM, nearestId] = [awayM, traceId];
      }
    }
  }
  return nearestId;
};
