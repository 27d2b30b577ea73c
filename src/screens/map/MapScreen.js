import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import BaseMap from '../../components/map/BaseMap.js';
import MapNote from '../../components/map/MapNote.js';
import { dotOverlay, zonesOverlay } from '../../components/map/overlays.js';
import { useMarkers, useMarkersOverlay } from '../../components/markers/use-markers.js';
import { useAppStore } from '../../context/ServicesContext.js';
import { useNearbyOverlay } from '../nearby/use-nearby-overlay.js';
import { useCapture } from './capture/use-capture.js';
import CentreButton from './CentreButton.js';
import Dock from './Dock.js';
import MapLayout from './MapLayout.js';
import MapNotices from './MapNotices.js';
import MapTools from './MapTools.js';
import PlacesMenu from './PlacesMenu.js';
import { useFollowCamera } from './use-follow-camera.js';
import { useHeadingOverlay } from './use-heading-overlay.js';
import { useOwnTraces } from './use-own-traces.js';
import { useRecordingLine } from './use-recording-line.js';
import { useStatusAnnouncements } from './use-status-announcements.js';

const MapScreen = ({ navigation }) => {
  const { status, trace } = useAppStore('recorder');
  const fix = useAppStore('position', (position) => position.fix);
  const zones = useAppStore('preferences', (preferences) => preferences.zones);
  const showNearby = useAppStore('preferences', ({ settings }) => settings.showNearby);
  const [view, setView] = useState(null);
  const [dockHeight, setDockHeight] = useState(0);
  const markers = useMarkers(trace);
  const capture = useCapture(trace?.id, markers);

  const { camera, isFollowing, follow, release } = useFollowCamera({
    fix,
    coveredHeight: dockHeight,
  });
  const nearby = useNearbyOverlay(view, showNearby);
  const lineOverlay = useRecordingLine(view);
  const markerOverlay = useMarkersOverlay(markers.list, view);
  const ownTraces = useOwnTraces(view);
  const headingOverlay = useHeadingOverlay(fix, view);
  const zoneOverlay = useMemo(() => zonesOverlay(zones), [zones]);
  const positionOverlay = useMemo(() => dotOverlay(fix), [fix]);
  useStatusAnnouncements(status);

  const handleFollow = () => follow(view?.zoom);

  const handlePress = (tap) => {
    const traceId = !markers.handlePress(tap, view) && ownTraces.traceIdAt(tap);
    if (traceId) navigation.navigate('TraceDetail', { traceId });
  };

  const renderChrome = ({ notice, credit }) => (
    <MapLayout
      notices={<MapNotices others={[nearby.notice, notice]} />}
      note={nearby.note && <MapNote icon="people-outline" text={nearby.note} />}
      menu={trace && !capture.panel && <PlacesMenu view={view} />}
      tools={<MapTools />}
      credit={credit}
      centreButton={<CentreButton isFollowing={isFollowing} onFollow={handleFollow} />}
      prompt={capture.confirmation}
      onDockHeight={setDockHeight}
    >
      <Dock capture={capture} view={view} onStarted={handleFollow} />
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
          markerOverlay,
          headingOverlay,
          positionOverlay,
        ]}
        camera={camera}
        renderChrome={renderChrome}
        onViewChange={setView}
        onUserPan={release}
        onPress={handlePress}
        onLongPress={markers.handleLongPress}
      />
      {markers.sheet}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
});

export default MapScreen;
