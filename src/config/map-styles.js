import { mapColors } from './theme.js';

const OSM_CREDIT = {
  text: '© OpenStreetMap contributors',
  url: 'https://www.openstreetmap.org/copyright',
};

/**
 * An address with `{z}` names raster tiles; any other names a MapLibre style. `{key}` stands for
 * the provider's key, and the `keyless` provider serves when there is none.
 */
const PROVIDERS = {
  cartoVector: {
    url: 'https://basemaps.cartocdn.com/gl/voyager-gl-style/style.json?key={key}',
    credits: [{ text: '© CARTO', url: 'https://carto.com/attributions' }],
    keyless: { url: 'https://vector.openstreetmap.org/styles/svwd/svwd03style.json', credits: [] },
  },
  topoVector: {
    url: 'https://api.maptiler.com/maps/topo-v4/style.json?key={key}',
    credits: [{ text: '© MapTiler', url: 'https://www.maptiler.com/copyright/' }],
  },
  topoRaster: {
    url: 'https://tile.tracestrack.com/topo__/{z}/{x}/{y}.webp?key={key}',
    credits: [
      {
        text: "Maps © Tracestrack, SRTM, GEBCO, SONNY's LiDAR DTM, NASADEM, ESA WorldCover",
        url: 'https://www.tracestrack.com/',
      },
    ],
  },
  osmRaster: { url: 'https://tile.openstreetmap.org/{z}/{x}/{y}.png', credits: [] },
  openTopo: {
    url: 'https://tile.opentopomap.org/{z}/{x}/{y}.png',
    maxZoom: 17,
    credits: [{ text: 'SRTM, © OpenTopoMap (CC-BY-SA)', url: 'https://opentopomap.org/about' }],
  },
  protomaps: {
    url: 'https://api.protomaps.com/styles/v5/light/en.json?key={key}',
    credits: [{ text: 'Protomaps', url: 'https://protomaps.com/' }],
  },
  transport: {
    url: 'https://api.thunderforest.com/styles/transport/style.json?apikey={key}',
    credits: [{ text: 'Maps © Thunderforest', url: 'https://www.thunderforest.com/' }],
  },
};

// Expo fills in only the variables that are spelled out in full.
const BUILD_SETTINGS = {
  cartoVector: {
    key: process.env.EXPO_PUBLIC_CARTO_KEY,
    url: process.env.EXPO_PUBLIC_CARTO_VECTOR_URL,
    credit: process.env.EXPO_PUBLIC_CARTO_VECTOR_CREDIT,
  },
  topoVector: {
    key: process.env.EXPO_PUBLIC_MAPTILER_KEY,
    url: process.env.EXPO_PUBLIC_TOPO_VECTOR_URL,
    credit: process.env.EXPO_PUBLIC_TOPO_VECTOR_CREDIT,
  },
  topoRaster: {
    key: process.env.EXPO_PUBLIC_TRACESTRACK_KEY,
    url: process.env.EXPO_PUBLIC_TOPO_RASTER_URL,
    credit: process.env.EXPO_PUBLIC_TOPO_RASTER_CREDIT,
  },
  osmRaster: {
    url: process.env.EXPO_PUBLIC_OSM_RASTER_URL,
    credit: process.env.EXPO_PUBLIC_OSM_RASTER_CREDIT,
  },
  openTopo: {
    url: process.env.EXPO_PUBLIC_OPEN_TOPO_URL,
    credit: process.env.EXPO_PUBLIC_OPEN_TOPO_CREDIT,
  },
  protomaps: {
    key: process.env.EXPO_PUBLIC_PROTOMAPS_KEY,
    url: process.env.EXPO_PUBLIC_PROTOMAPS_URL,
    credit: process.env.EXPO_PUBLIC_PROTOMAPS_CREDIT,
  },
  transport: {
    key: process.env.EXPO_PUBLIC_THUNDERFOREST_KEY,
    url: process.env.EXPO_PUBLIC_TRANSPORT_URL,
    credit: process.env.EXPO_PUBLIC_TRANSPORT_CREDIT,
  },
};

// In points, not pixels: a 512-pixel tile of the same grid is simply drawn sharper.
const TILE_SIZE = 256;
const DEFAULT_MAX_ZOOM = 19;

const rasterStyle = (tileUrl, maxzoom = DEFAULT_MAX_ZOOM) => ({
  version: 8,
  sources: { tiles: { type: 'raster', tiles: [tileUrl], tileSize: TILE_SIZE, maxzoom } },
  layers: [
    // Shows wherever a tile cannot load.
    { id: 'plain', type: 'background', paint: { 'background-color': mapColors.plain } },
    { id: 'tiles', type: 'raster', source: 'tiles' },
  ],
});

const resolveStyle = (provider, { key, url }) => {
  const template = url || provider.url;
  if (!key && template.includes('{key}')) return null;
  const address = template.replace('{key}', encodeURIComponent(key));
  return address.includes('{z}') ? rasterStyle(address, provider.maxZoom) : address;
};

const resolveCredits = (provider, { credit }) => {
  if (!credit) return [OSM_CREDIT, ...provider.credits];
  const [text, url = OSM_CREDIT.url] = credit.split('|').map((part) => part.trim());
  return [OSM_CREDIT, { text, url }];
};

/** Gives `{ style, credits }` for each style id. `style` is null where a needed key is missing. */
export const createMapStyles = (settings) =>
  Object.fromEntries(
    Object.entries(PROVIDERS).map(([id, usual]) => {
      const own = settings[id] ?? {};
      const provider = (!own.key && !own.url && usual.keyless) || usual;
      return [id, { style: resolveStyle(provider, own), credits: resolveCredits(provider, own) }];
    }),
  );

export const mapStyles = createMapStyles(BUILD_SETTINGS);
