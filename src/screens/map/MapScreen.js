import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import BaseMap from '../../components/map/BaseMap.js';
import { markerAt } from '../../components/map/marker-at.js';
import { dotOverlay, zonesOverlay } from '../../components/map/overlays.js';
import MarkerSheet from '../../components/MarkerSheet.js';
import { useAppStore } from '../../context/ServicesContext.js';
import { useNearbyOverlay } from '../nearby/use-nearby-overlay.js';
import CentreButton from './CentreButton.js';
import Dashboard from './Dashboard.js';
import MapLayout from './MapLayout.js';
import MapNotices from './MapNotices.js';
import MapTools from './MapTools.js';
import NewMarkerBar from './NewMarkerBar.js';
import PlacesBar from './PlacesBar.js';
import RecordControls from './RecordControls.js';
import { useFollowCamera } from './use-follow-camera.js';
import { useHeadingOverlay } from './use-heading-overlay.js';
import { useOwnTraces } from './use-own-traces.js';
import { useRecordingOverlays } from './use-recording-overlays.js';
import { useStatusAnnouncements } from './use-status-announcements.js';

const MapScreen = ({ navigation }) => {
  const { status, trace } = useAppStore('recorder');
  const fix = useAppStore('position', (position) => position.fix);
  const zones = useAppStore('preferences', (preferences) => preferences.zones);
  const showNearby = useAppStore('preferences', ({ settings }) => settings.showNearby);
  const [view, setView] = useState(null);
  const [dockHeight, setDockHeight] = useState(0);
  const [newMarker, setNewMarker] = useState(null);
  const [editedMarker, setEditedMarker] = useState(null);

  const { camera, isFollowing, follow, release } = useFollowCamera({
    fix,
    coveredHeight: dockHeight,
  });
  const nearby = useNearbyOverlay(view, showNearby);
  const { markers, markerOverlay, lineOverlay } = useRecordingOverlays(view);
  const ownTraces = useOwnTraces(view);
  const headingOverlay = useHeadingOverlay(fix, view);
  const zoneOverlay = useMemo(() => zonesOverlay(zones), [zones]);
  const positionOverlay = useMemo(() => dotOverlay(fix), [fix]);
  useStatusAnnouncements(status);

  const handleFollow = () => follow(view?.zoom);

  const handleStarted = () => {
    setNewMarker(null);
    handleFollow();
  };

  const handleEditMarker = (marker) => {
    setNewMarker(null);
    setEditedMarker(marker);
  };

  const handlePress = (tap) => {
    const marker = view && markerAt(markers, tap, view.zoom);
    handleEditMarker(marker);
    const traceId = !marker && ownTraces.traceIdAt(tap);
    if (traceId) navigation.navigate('TraceDetail', { traceId });
  };

  const renderChrome = ({ notice, credit }) => (
    <MapLayout
      notices={<MapNotices nearbyNotice={nearby.notice}>{notice}</MapNotices>}
      tools={<MapTools />}
      credit={credit}
      centreButton={<CentreButton isFollowing={isFollowing} onFollow={handleFollow} />}
      prompt={
        trace &&
        newMarker && (
          <NewMarkerBar
            key={newMarker.id}
            traceId={trace.id}
            marker={newMarker}
            onEdit={handleEditMarker}
            onClose={() => setNewMarker(null)}
          />
        )
      }
      onDockHeight={setDockHeight}
    >
      {trace && <Dashboard status={status} trace={trace} />}
      <RecordControls onStarted={handleStarted} onMarkerDropped={setNewMarker} />
      <PlacesBar view={view} />
    </MapLayout>
  );

  return (
    <View role="main" style={styles.screen}>
      <BaseMap
        overlays={[
          zoneOverlay,
          nearby.overlay,
          ownTraces.overlay,
          lineOverlay,
          headingOverlay,
          positionOverlay,
          markerOverlay,
        ]}
        camera={camera}
        renderChrome={renderChrome}
        onViewChange={setView}
        onUserPan={release}
        onPress={handlePress}
        onLongPress={({ lat, lon }) => navigation.navigate('ZoneEditor', { lat, lon })}
      />
      <MarkerSheet
        traceId={trace?.id}
        marker={editedMarker}
        onClose={() => setEditedMarker(null)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
});

export default MapScreen;
