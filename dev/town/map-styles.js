import { LOOKS } from './looks.js';
import { layersFor, TOWN_SOURCE } from './map-layers.js';

/** The app's style catalogue, with the town's GeoJSON at `dataUrl` in place of every provider. */
export const createTownStyles = ({ dataUrl, creditUrl }) => {
  const entryFor = (name, look) => ({
    style: {
      version: 8,
      name,
      sources: { [TOWN_SOURCE]: { type: 'geojson', data: dataUrl, maxzoom: 16 } },
      layers: layersFor(look),
    },
    credits: [{ text: 'Demo town, not a real place', url: creditUrl }],
  });
  return Object.fromEntries(Object.entries(LOOKS).map(([id, look]) => [id, entryFor(id, look)]));
};
