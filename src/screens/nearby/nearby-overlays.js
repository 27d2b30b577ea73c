import { trackOverlay } from '../../components/map/overlays.js';
import { mapColors } from '../../config/theme.js';

// Public points are there to be compared with the map's paths, which must show through them.
const OPACITY = 0.65;
const FAINT_OPACITY = 0.25;

/** Small from afar, so that many traces read as streets; larger close up, to be seen one by one. */
const RADIUS_BY_ZOOM = ['interpolate', ['linear'], ['zoom'], 11, 1.1, 15, 1.6, 18, 2.6];

/** The GeoJSON of all the points of some traces. */
export const toPointSource = (traces) => {
  const coordinates = traces.flatMap(({ lines }) => lines.flat());
  const feature = {
    type: 'Feature',
    properties: {},
    geometry: { type: 'MultiPoint', coordinates },
  };
  return JSON.stringify({
    type: 'FeatureCollection',
    features: traces.length > 0 ? [feature] : [],
  });
};

const dotsOverlay = (id, geoJsons, { color, opacity, metadata }) => {
  const sources = Object.fromEntries(geoJsons.map((json, index) => [`${id}-${index}`, json]));
  const layers = Object.keys(sources).map((source) => ({
    id: `${source}-dots`,
    source,
    type: 'circle',
    metadata,
    paint: { 'circle-color': color, 'circle-radius': RADIUS_BY_ZOOM, 'circle-opacity': opacity },
  }));
  return { sources, layers };
};

export const publicPointsOverlay = (pointSources, isFaint) =>
  dotsOverlay('nearby', pointSources, {
    color: mapColors.publicPoint,
    opacity: isFaint ? FAINT_OPACITY : OPACITY,
    metadata: { isBeneathLabels: true },
  });

/** A trace as a line, or anonymous points as dots: their order means nothing. */
export const highlightOverlays = (trace) => {
  const isAnonymous = trace?.kind === 'anonymous';
  return [
    trackOverlay(trace && !isAnonymous ? trace.lines : [], { variant: 'highlight' }),
    dotsOverlay('highlight-points', [toPointSource(isAnonymous ? [trace] : [])], {
      color: mapColors.highlight,
      opacity: 1,
    }),
  ];
};
