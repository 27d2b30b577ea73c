import { circleBounds } from '../../src/rules/geo.js';
import { PLAN_REACH_M, TOWN_CENTER } from './landscape.js';
import { LOOKS } from './looks.js';
import { layersFor, TOWN_SOURCE } from './map-layers.js';

export const DEEPEST_TILE_ZOOM = 15;
export const tileName = (z, x, y) => `${z}-${x}-${y}.pbf`;

// Inside the plan's wavy edge, so that every tile that a map asks for exists.
const BOUNDS = circleBounds({ ...TOWN_CENTER, radiusM: PLAN_REACH_M - 300 });

/** The app's style catalogue, with the tiles under `tilesUrl` in place of every provider's. */
export const createTownStyles = ({ tilesUrl, creditUrl }) => {
  const tiles = [`${tilesUrl}/${tileName('{z}', '{x}', '{y}')}`];
  const source = { type: 'vector', tiles, bounds: BOUNDS, maxzoom: DEEPEST_TILE_ZOOM };
  const entryFor = (name, look) => ({
    style: {
      version: 8,
      name,
      transition: { duration: 0 },
      sources: { [TOWN_SOURCE]: source },
      layers: layersFor(look),
    },
    credits: [{ text: 'Demo town, not a real place', url: creditUrl }],
  });
  return Object.fromEntries(Object.entries(LOOKS).map(([id, look]) => [id, entryFor(id, look)]));
};
