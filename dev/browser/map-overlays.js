import { Asset } from 'expo-asset';

/** Keeps the app's sources, layers and images on a map, sending only what has changed. */
export const createOverlays = (map) => {
  const sent = { updates: 0, bytes: 0 };
  let drawn = { sources: {}, layers: [] };
  let offeredImages = {};

  map.setMissingStyleImageResolver(async (name) => {
    if (!offeredImages[name]) return;
    const { data } = await map.loadImage(Asset.fromModule(offeredImages[name]).uri);
    if (map.style && !map.hasImage(name)) map.addImage(name, data);
  });

  const drawSource = (id, geoJson) => {
    const data = JSON.parse(geoJson);
    if (map.getSource(id)) map.getSource(id).setData(data);
    else map.addSource(id, { type: 'geojson', data });
    sent.updates += 1;
    sent.bytes += geoJson.length;
  };

  const draw = ({ sources, layers, images }) => {
    // This map would fall back on the browser's fonts, where a phone's draws nothing.
    if (layers.some(({ layout }) => layout?.['text-field'])) {
      throw new Error('An overlay cannot have text: raster styles have no glyphs.');
    }
    offeredImages = images ?? {};
    for (const [id, geoJson] of Object.entries(sources)) {
      if (geoJson !== drawn.sources[id]) drawSource(id, geoJson);
    }
    if (JSON.stringify(layers) !== JSON.stringify(drawn.layers)) {
      drawn.layers.forEach(({ id }) => map.removeLayer(id));
      layers.forEach(({ beforeId, ...layer }) => map.addLayer(layer, beforeId));
    }
    drawn = { sources, layers };
  };

  /** A new style starts with none of them. */
  const redraw = (wanted) => {
    drawn = { sources: {}, layers: [] };
    draw(wanted);
  };

  return { draw, redraw, read: () => ({ ...drawn, sent }) };
};
