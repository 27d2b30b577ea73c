/** Keeps the app's sources and layers on a map, sending only what has changed. */
export const createOverlays = (map) => {
  const sent = { updates: 0, bytes: 0 };
  let drawn = { sources: {}, layers: [] };

  const drawSource = (id, geoJson) => {
    const data = JSON.parse(geoJson);
    if (map.getSource(id)) map.getSource(id).setData(data);
    else map.addSource(id, { type: 'geojson', data });
    sent.updates += 1;
    sent.bytes += geoJson.length;
  };

  const draw = ({ sources, layers }) => {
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
