import { GeoJSONSource, Layer } from '@maplibre/maplibre-react-native';

/**
 * Layers are mounted source by source, so each names the one below it to keep the given order.
 * Those with a `beforeId` go beneath that layer of the style, and the rest on top.
 */
const anchored = ({ beforeId, ...layer }, below) =>
  below && below.beforeId === beforeId ? { ...layer, afterId: below.id } : { ...layer, beforeId };

const MapOverlays = ({ sources, layers }) =>
  Object.entries(sources).map(([id, data]) => (
    <GeoJSONSource key={id} id={id} data={data}>
      {layers.map(
        (layer, index) =>
          layer.source === id && <Layer key={layer.id} {...anchored(layer, layers[index - 1])} />,
      )}
    </GeoJSONSource>
  ));

export default MapOverlays;
