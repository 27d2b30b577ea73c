import { GeoJSONSource, Layer } from '@maplibre/maplibre-react-native';

/** Layers are mounted source by source, so each names the one below it to keep the given order. */
const MapOverlays = ({ sources, layers }) =>
  Object.entries(sources).map(([id, data]) => (
    <GeoJSONSource key={id} id={id} data={data}>
      {layers.map(
        (layer, index) =>
          layer.source === id && (
            <Layer key={layer.id} {...layer} afterId={layers[index - 1]?.id} />
          ),
      )}
    </GeoJSONSource>
  ));

export default MapOverlays;
