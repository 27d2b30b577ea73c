import { Camera, Images, Map as NativeMap } from '@maplibre/maplibre-react-native';
import { useEffect, useMemo, useRef, useState } from 'react';

import { wrapLon } from '../../rules/geo.js';
import { toCameraStop, toCameraTarget, toView } from './camera.js';
import MapOverlays from './MapOverlays.js';
import { useIsTileCacheReady } from './use-tile-cache.js';

const MAX_ZOOM = 19;

// A call to the native map rejects when its screen has just closed.
const ignoreClosedMap = () => {};

const toPlace = ({ nativeEvent: { lngLat } }) => ({ lat: lngLat[1], lon: wrapLon(lngLat[0]) });

const ReadyMapView = ({
  mapStyle,
  sources,
  layers,
  images,
  camera,
  onViewChange,
  onUserPan,
  onPress,
  onLongPress,
  onStyleLoad,
  onStyleError,
  accessibilityLabel,
}) => {
  const mapRef = useRef(null);
  const cameraRef = useRef(null);
  const [initialViewState] = useState(() => (camera ? toCameraTarget(camera) : undefined));
  const [loadedStyle, setLoadedStyle] = useState(null);
  const style = useMemo(
    () => (typeof mapStyle === 'string' ? mapStyle : JSON.stringify(mapStyle)),
    [mapStyle],
  );
  // Android drops camera moves until a style has loaded.
  const isReady = loadedStyle !== null;

  useEffect(() => {
    if (isReady && camera) cameraRef.current.setStop(toCameraStop(camera)).catch(ignoreClosedMap);
  }, [isReady, camera]);

  const reportView = (viewState) => {
    if (viewState.bounds) onViewChange?.(toView(viewState));
  };

  const handleStyleLoad = () => {
    setLoadedStyle(style);
    onStyleLoad?.();
    if (!isReady) mapRef.current.getViewState().then(reportView, ignoreClosedMap);
  };

  const handleMoveStart = ({ nativeEvent }) => {
    if (nativeEvent.userInteraction) onUserPan?.();
  };

  return (
    <NativeMap
      ref={mapRef}
      mapStyle={style}
      accessibilityLabel={accessibilityLabel}
      // A surface view ignores rounded corners and goes black while a screen slides.
      androidView="texture"
      // Only when this is stated does Android keep a drag from a scroll view around the map.
      dragPan
      touchRotate={false}
      touchPitch={false}
      attribution={false}
      logo={false}
      onDidFinishLoadingStyle={handleStyleLoad}
      onDidFailLoadingMap={() => onStyleError?.()}
      onRegionWillChange={handleMoveStart}
      onRegionDidChange={({ nativeEvent }) => reportView(nativeEvent)}
      onPress={(event) => onPress?.(toPlace(event))}
      onLongPress={(event) => onLongPress?.(toPlace(event))}
    >
      <Camera ref={cameraRef} initialViewState={initialViewState} maxZoom={MAX_ZOOM} />
      {/* Android loses layers that were waiting for a style when that style is replaced, and
          crashes when a layer's anchor is taken away. So both changes mount the overlays anew. */}
      {loadedStyle === style && images && <Images images={images} />}
      {loadedStyle === style && (
        <MapOverlays
          key={layers.map(({ id, beforeId }) => [id, beforeId]).join()}
          sources={sources}
          layers={layers}
        />
      )}
    </NativeMap>
  );
};

const MapView = (props) => useIsTileCacheReady() && <ReadyMapView {...props} />;

export default MapView;
