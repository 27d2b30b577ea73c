/**
 * Builders of what BaseMap draws: each returns `{ sources, layers }`. With nothing to show they
 * return the same layers over empty data, because the phone's map needs its layers to stay.
 * They serialise their input, so call them inside useMemo.
 */
import { mapColors } from '../../config/theme.js';
import { circleRing } from '../../rules/circle-ring.js';

const ROUND = { 'line-cap': 'round', 'line-join': 'round' };

// The parts of one track differ in pattern as well as in colour.
const TRACK_PAINTS = {
  track: { 'line-color': mapColors.track, 'line-width': 4 },
  highlight: { 'line-color': mapColors.highlight, 'line-width': 4 },
  unmapped: { 'line-color': mapColors.unmapped, 'line-width': 6 },
  withheld: { 'line-color': mapColors.withheld, 'line-width': 4, 'line-dasharray': [0.1, 1.7] },
  trimmed: { 'line-color': mapColors.trimmed, 'line-width': 2, 'line-dasharray': [2, 2.5] },
};
const CASING_COLORS = { unmapped: mapColors.darkCasing };

export const feature = (type, coordinates, properties = {}) => ({
  type: 'Feature',
  properties,
  geometry: { type, coordinates },
});

export const pointFeature = ({ lat, lon }, properties) => feature('Point', [lon, lat], properties);

export const overlay = (id, features, layers) => ({
  sources: { [id]: JSON.stringify({ type: 'FeatureCollection', features }) },
  layers: Object.entries(layers).map(([part, layer]) => ({
    id: `${id}-${part}`,
    source: id,
    ...layer,
  })),
});

export const lineLayer = (paint) => ({ type: 'line', layout: ROUND, paint });

const casingLayer = (width, color = mapColors.casing) =>
  lineLayer({ 'line-color': color, 'line-width': width });

export const discLayer = (color, radius, strokeWidth = 0, strokeColor = mapColors.casing) => ({
  type: 'circle',
  paint: {
    'circle-color': color,
    'circle-radius': radius,
    'circle-stroke-width': strokeWidth,
    'circle-stroke-color': strokeColor,
  },
});

/** Lines of [lon, lat]. `variant` is a key of TRACK_PAINTS. */
export const trackOverlay = (lines, { variant = 'track', id = variant } = {}) => {
  const paint = TRACK_PAINTS[variant];
  const drawable = lines.filter((line) => line.length > 1);
  return overlay(id, drawable.length > 0 ? [feature('MultiLineString', drawable)] : [], {
    casing: casingLayer(paint['line-width'] + 3, CASING_COLORS[variant]),
    line: lineLayer(paint),
  });
};

/** Draws track overlays as one line, with no casing across the places where they meet. */
export const joinTracks = (...tracks) => ({
  sources: Object.assign({}, ...tracks.map(({ sources }) => sources)),
  layers: [...tracks.map(({ layers }) => layers[0]), ...tracks.map(({ layers }) => layers[1])],
});

/** A green dot at `start` and a dark ring at `end`; each is `{ lat, lon }` or missing. */
export const endsOverlay = (start, end) => {
  const only = (which, layer) => ({ ...layer, filter: ['==', ['get', 'which'], which] });
  const features = Object.entries({ start, end })
    .filter(([, place]) => place)
    .map(([which, place]) => pointFeature(place, { which }));
  return overlay('ends', features, {
    start: only('start', discLayer(mapColors.start, 7, 2.5)),
    end: only('end', discLayer(mapColors.end, 7, 2.5)),
    'end-centre': only('end', discLayer(mapColors.casing, 2.5)),
  });
};

/** Shaded circles of true size, each `{ lat, lon, radiusM }`. Faint ones have a dashed edge. */
export const zonesOverlay = (zones, { id = 'zones', isFaint = false } = {}) =>
  overlay(
    id,
    zones.map((zone) => feature('Polygon', [circleRing(zone)])),
    {
      fill: {
        type: 'fill',
        paint: { 'fill-color': mapColors.zone, 'fill-opacity': isFaint ? 0.1 : 0.22 },
      },
      casing: casingLayer(isFaint ? 2 : 4),
      edge: lineLayer({
        'line-color': mapColors.zone,
        'line-width': 2,
        ...(isFaint && { 'line-dasharray': [2, 2.5] }),
      }),
    },
  );

/** A dot with a halo at `place`, which is `{ lat, lon }` or missing. */
export const dotOverlay = (place, { id = 'position', color = mapColors.position } = {}) =>
  overlay(id, place ? [pointFeature(place)] : [], {
    halo: {
      type: 'circle',
      paint: { 'circle-color': color, 'circle-radius': 18, 'circle-opacity': 0.2 },
    },
    dot: discLayer(color, 7, 3),
  });
