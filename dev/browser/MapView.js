import 'maplibre-gl/dist/maplibre-gl.css';
import { useEffect, useEffectEvent, useRef } from 'react';
import { createMapController } from './map-controller.js';

const FILL_PARENT = { position: 'absolute', inset: 0 };

/** The browser's map view. It takes the same props as the phone's. */
const MapView = ({
  mapStyle,
  sources,
  layers,
  images,
  camera,
  accessibilityLabel,
  ...callbacks
}) => {
  const container = useRef(null);
  const controller = useRef(null);
  const emit = useEffectEvent((name, ...values) => callbacks[name]?.(...values));

  useEffect(() => {
    controller.current = createMapController(container.current, (...event) => emit(...event));
    return controller.current.remove;
  }, []);

  useEffect(() => controller.current.setStyle(mapStyle), [mapStyle]);
  useEffect(
    () => controller.current.setOverlays({ sources, layers, images }),
    [sources, layers, images],
  );
  useEffect(() => controller.current.setCamera(camera), [camera]);
  useEffect(() => controller.current.setLabel(accessibilityLabel), [accessibilityLabel]);

  return <div ref={container} style={FILL_PARENT} />;
};

export default MapView;
