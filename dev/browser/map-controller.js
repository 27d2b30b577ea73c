import { Map as LibreMap, setWorkerUrl } from 'maplibre-gl';
import { wrapLon } from '../../src/rules/geo.js';
import { TOWN_CENTER } from '../town/town.js';
import { watchGestures } from './map-gestures.js';
import { createOverlays } from './map-overlays.js';
import { PATHS } from './paths.js';

const FIRST_ZOOM = 14;
const MAX_ZOOM = 19;
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

/** Every mounted map, oldest first, as `{ map, hasLoaded, read() }`. */
export const openMaps = new Set();

const viewOf = (map) => {
  const [[west, south], [east, north]] = map.getBounds().toArray();
  return {
    bounds: [wrapLon(west), south, wrapLon(west) + east - west, north],
    center: map.getCenter().wrap().toArray(),
    zoom: map.getZoom(),
  };
};

const moveCamera = (map, { bounds, center, zoom, padding, durationMs = 0 }) => {
  const motion = { padding: { ...NO_PADDING, ...padding }, duration: durationMs };
  // fitBounds adds its padding to whatever an earlier move left behind.
  if (bounds) map.setPadding(NO_PADDING).fitBounds(bounds, { ...motion, linear: true });
  else map.easeTo({ ...motion, center, zoom: zoom ?? map.getZoom(), easing: (share) => share });
};

const createMap = (container) => {
  setWorkerUrl(PATHS.mapWorker);
  const map = new LibreMap({
    container,
    center: TOWN_CENTER,
    zoom: FIRST_ZOOM,
    maxZoom: MAX_ZOOM,
    maxPitch: 0,
    // Fading labels would redraw the map many times for each fix.
    fadeDuration: 0,
    dragRotate: false,
    attributionControl: false,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  return map;
};

/** Drives one maplibre-gl map. `emit(name, value)` calls the map view's callback of that name. */
export const createMapController = (container, emit) => {
  const map = createMap(container);
  const overlays = createOverlays(map);
  const handle = { map, hasLoaded: false, read: () => ({ ...overlays.read(), view: viewOf(map) }) };
  let wanted = { sources: {}, layers: [] };
  let isStyleReady = false;
  let heldCamera = null;

  // A camera move cancels a drag that is about to start, so it waits while the map is held.
  const setCamera = (camera) => {
    heldCamera = gestures.isHeld() ? camera : null;
    if (camera && !heldCamera) moveCamera(map, camera);
  };
  const gestures = watchGestures(map, { emit, onRelease: () => setCamera(heldCamera) });

  map.once('load', () => (handle.hasLoaded = true));
  map.on('dragstart', () => setCamera(null));
  map.on('moveend', () => emit('onViewChange', viewOf(map)));
  map.once('style.load', () => emit('onViewChange', viewOf(map)));
  map.on('style.load', () => {
    isStyleReady = true;
    overlays.redraw(wanted);
    emit('onStyleLoad');
  });
  map.on('error', ({ error, sourceId }) => {
    const isMissingTile = sourceId && !(sourceId in wanted.sources);
    if (!isStyleReady) emit('onStyleError');
    else if (!isMissingTile) console.error(error);
  });
  openMaps.add(handle);

  return {
    setCamera,
    setStyle: (style) => {
      isStyleReady = false;
      map.setStyle(style, { diff: false });
    },
    setOverlays: (next) => {
      wanted = next;
      if (isStyleReady) overlays.draw(wanted);
    },
    setLabel: (label) => map.getCanvas().setAttribute('aria-label', label),
    remove: () => {
      openMaps.delete(handle);
      map.remove();
    },
  };
};
