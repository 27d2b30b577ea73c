// Turns a look into layers of the MapLibre style specification, over the features of features.js.

export const TOWN_SOURCE = 'town';

const WHITE = '#ffffff';
const ROAD_WIDTHS = { residential: 7, tertiary: 9, secondary: 11, primary: 13 };
const ROAD_KINDS = Object.keys(ROAD_WIDTHS);
const PATH_WIDTH = 3;

const is = (property, ...values) => ['in', ['get', property], ['literal', values]];
const byKind = (values, fallback) => [
  'match',
  ['get', 'kind'],
  ...Object.entries(values).flat(),
  fallback,
];
const byZoom = (...stops) => ['interpolate', ['exponential', 1.6], ['zoom'], ...stops];

const IS_ROAD = ['all', is('layer', 'way'), is('kind', ...ROAD_KINDS)];
const IS_INDEX_CONTOUR = ['==', ['%', ['get', 'level'], 25], 0];

const layer = (type, id, filter, paint, rest) => ({
  id: `${TOWN_SOURCE}-${id}`,
  type,
  source: TOWN_SOURCE,
  'source-layer': TOWN_SOURCE,
  filter,
  paint,
  ...rest,
});

const fill = (name, color, paint) =>
  layer('fill', name, is('layer', name), { 'fill-color': color, ...paint });

const line = (id, filter, color, width, paint, layout = {}) =>
  layer('line', id, filter, { 'line-color': color, 'line-width': width, ...paint }, { layout });

const dot = (kind, radius, color, rimColor) =>
  layer('circle', kind, is('kind', kind), {
    'circle-radius': byZoom(12, radius / 2, 16, radius),
    'circle-color': color,
    'circle-stroke-color': rimColor,
    'circle-stroke-width': byZoom(12, 1, 16, 2),
  });

const groundLayers = ({ ground, heightTints, land, relief, water, building }) => [
  { id: 'ground', type: 'background', paint: { 'background-color': ground } },
  heightTints && fill('height', ['interpolate', ['linear'], ['get', 'level'], ...heightTints]),
  fill('land', byKind(land, 'transparent'), { 'fill-antialias': false }),
  relief &&
    fill('shade', relief.shade, { 'fill-opacity': relief.shadeOpacity, 'fill-antialias': false }),
  relief &&
    line('contour', is('layer', 'height'), relief.contour, ['case', IS_INDEX_CONTOUR, 1.3, 0.6], {
      'line-opacity': byZoom(11, 0, 13.5, relief.contourOpacity),
    }),
  fill('water', water),
  { ...fill('building', building[0], { 'fill-outline-color': building[1] }), minzoom: 13 },
];

const wayLayers = ({ roads, roadScale, path, railway }) => {
  const colors = (part) =>
    byKind(Object.fromEntries(ROAD_KINDS.map((kind) => [kind, roads[kind][part]])), WHITE);
  const width = (edge) => {
    const scaled = (scale, edgeShare = 1) => [
      '+',
      ['*', byKind(ROAD_WIDTHS, PATH_WIDTH), roadScale * scale],
      edge * edgeShare,
    ];
    return byZoom(11, scaled(0.06, 0.3), 14, scaled(0.4, 0.8), 16, scaled(1), 20, scaled(9));
  };
  const rounded = {
    'line-cap': 'round',
    'line-join': 'round',
    'line-sort-key': byKind(ROAD_WIDTHS, 0),
  };
  const isPath = ['all', is('layer', 'way'), is('kind', 'path')];
  return [
    line('parapet', is('layer', 'bridge'), railway, width(5)),
    line('bridge', is('layer', 'bridge'), WHITE, width(2.5)),
    line('path', isPath, path, byZoom(12, 0.5, 16, 1.5, 20, 4), { 'line-dasharray': [2.5, 1.5] }),
    line('casing', IS_ROAD, colors(1), width(1.6), {}, rounded),
    line('road', IS_ROAD, colors(0), width(0), {}, rounded),
    line('railway', is('layer', 'railway'), railway, byZoom(11, 1.5, 16, 5)),
    line('sleepers', is('layer', 'railway'), WHITE, byZoom(11, 0.5, 16, 2.6), {
      'line-dasharray': [4, 4],
    }),
  ];
};

const spotLayers = ({ bus, railway, relief }) => [
  bus && line('bus', ['has', 'bus'], bus, byZoom(11, 1, 16, 3.5)),
  bus && dot('busStop', 4, WHITE, bus),
  dot('station', 6, WHITE, railway),
  relief && dot('peak', 3, relief.contour, WHITE),
];

const labelLayers = ({ text, relief, bus }) => {
  // With no glyph address in the style, maplibre-gl draws text in the computer's own fonts.
  const label = (id, filter, color, [minzoom, maxzoom = 24], layout) =>
    layer(
      'symbol',
      `${id}-label`,
      filter,
      { 'text-color': color, 'text-halo-color': '#ffffffcc', 'text-halo-width': 1.2 },
      {
        minzoom,
        maxzoom,
        layout: {
          'text-field': ['get', 'name'],
          'text-font': text.font,
          'text-size': 12,
          ...layout,
        },
      },
    );
  const along = { 'symbol-placement': 'line', 'symbol-spacing': 320 };
  const below = { 'text-anchor': 'top', 'text-offset': [0, 0.8] };
  return [
    relief &&
      label('contour', ['all', is('layer', 'height'), IS_INDEX_CONTOUR], relief.contour, [13], {
        ...along,
        'text-field': ['to-string', ['get', 'level']],
        'text-size': 10,
      }),
    label('street', IS_ROAD, text.street, [14.5], {
      ...along,
      'text-size': byZoom(14, 10, 18, 13),
    }),
    label('river', is('layer', 'river'), text.water, [13], {
      ...along,
      'text-letter-spacing': 0.1,
    }),
    label('green', is('kind', 'green'), text.green, [13.5], { 'text-max-width': 6 }),
    bus &&
      label('bus', ['has', 'bus'], bus, [13], {
        ...along,
        'text-field': ['get', 'bus'],
        'text-size': 15,
        'text-offset': [0.8, -0.8],
        'text-rotation-alignment': 'viewport',
      }),
    relief && label('peak', is('kind', 'peak'), text.place, [12], { ...below, 'text-size': 11 }),
    label('station', is('kind', 'station'), text.place, [13], below),
    label('district', is('kind', 'district'), text.place, [13, 15.5], {
      'text-transform': 'uppercase',
      'text-letter-spacing': 0.12,
    }),
    label('town', is('kind', 'town'), text.place, [0, 13], { 'text-size': 17 }),
  ];
};

export const layersFor = (look) =>
  [groundLayers, wayLayers, spotLayers, labelLayers].flatMap((draw) => draw(look)).filter(Boolean);
