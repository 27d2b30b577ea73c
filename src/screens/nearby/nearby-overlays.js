import { trackOverlay } from '../../components/map/overlays.js';
import { mapColors } from '../../config/theme.js';
import { listPositions } from '../../rules/nearby/picture.js';

const FAINT_OPACITY = 0.35;

/** Small from afar, so that many traces read as streets; larger close up, to be seen one by one. */
const radiusByZoom = (extra) => [
  'interpolate',
  ['linear'],
  ['zoom'],
  11,
  1.4 + extra,
  15,
  2.2 + extra,
  18,
  4 + extra,
];

const dotLayer = (source, part, { color, extraRadius = 0, opacity = 1 }) => ({
  id: `${source}-${part}`,
  source,
  type: 'circle',
  paint: {
    'circle-color': color,
    'circle-radius': radiusByZoom(extraRadius),
    'circle-opacity': opacity,
  },
});

const multiPointSource = (positionList) => {
  const geometry = `{"type":"MultiPoint","coordinates":[${positionList}]}`;
  const feature = positionList && `{"type":"Feature","properties":{},"geometry":${geometry}}`;
  return `{"type":"FeatureCollection","features":[${feature}]}`;
};

/** Dots with one casing under them all, so that neighbours do not cut into each other. */
const dotsOverlay = (id, positionLists, { color, opacity }) => {
  const sources = Object.fromEntries(
    positionLists.map((list, index) => [`${id}-${index}`, multiPointSource(list)]),
  );
  const layersOf = (part, look) => Object.keys(sources).map((it) => dotLayer(it, part, look));
  const casings = layersOf('casing', { color: mapColors.casing, extraRadius: 1, opacity });
  return { sources, layers: [...casings, ...layersOf('dots', { color, opacity })] };
};

export const publicPointsOverlay = (picture, { isFaint = false } = {}) =>
  dotsOverlay('nearby', picture.positionLists, {
    color: mapColors.publicPoint,
    opacity: isFaint ? FAINT_OPACITY : 1,
  });

/** A trace as a line, or anonymous points as dots: their order means nothing. */
export const highlightOverlays = (trace) => {
  const isAnonymous = trace?.kind === 'anonymous';
  return [
    trackOverlay(trace && !isAnonymous ? trace.lines : [], { variant: 'highlight' }),
    dotsOverlay('highlight-points', [isAnonymous ? listPositions([trace]) : ''], {
      color: mapColors.highlight,
    }),
  ];
};
