import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import BaseMap from '../../components/map/BaseMap.js';
import { trackOverlay, zonesOverlay } from '../../components/map/overlays.js';
import { useTraceLine } from '../../components/map/use-trace-line.js';
import MarkerIcon from '../../components/markers/MarkerIcon.js';
import { useMarkers, useMarkersOverlay } from '../../components/markers/use-markers.js';
import Screen from '../../components/Screen.js';
import { useBusyAction } from '../../components/use-busy-action.js';
import { mapColors, radii, shadows } from '../../config/theme.js';
import { useAppStore, useServices } from '../../context/ServicesContext.js';
import { markerIcon } from '../../rules/survey/describe-marker.js';
import { wholeRange } from '../../rules/track/ranges.js';
import TraceGate from '../traces/TraceGate.js';

const CLOSE_ZOOM = 17.5;
const CENTRING_MS = 200;
const PIN = { head: 44, needle: 22 };

const Pin = ({ marker }) => (
  <View style={styles.pinStage}>
    <View style={styles.pinHead}>
      <MarkerIcon name={markerIcon(marker)} color={mapColors.marker} />
    </View>
    <View style={styles.pinNeedle} />
  </View>
);

/** The map moves under a pin, so that no thumb covers the spot being chosen. */
const MoveMarker = ({ trace, marker, navigation }) => {
  const { t } = useTranslation();
  const { markers } = useServices();
  const zones = useAppStore('preferences', (state) => state.zones);
  const [camera, setCamera] = useState({ center: [marker.lon, marker.lat], zoom: CLOSE_ZOOM });
  const [view, setView] = useState(null);
  const lines = useTraceLine(trace, [wholeRange(trace)], view);
  const overlays = [
    useMemo(() => zonesOverlay(zones), [zones]),
    useMemo(() => trackOverlay(lines), [lines]),
    useMarkersOverlay(useMarkers(trace).list, view),
  ];

  const [handleSave, isSaving] = useBusyAction(async () => {
    const [lon, lat] = (view ?? camera).center;
    await markers.move(trace.id, marker.id, { lat, lon });
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <Screen
      title={t('markers.move.title')}
      scrolls={false}
      footer={
        <>
          <AppText variant="secondary" isCentered>
            {t('markers.move.hint')}
          </AppText>
          <Button label={t('markers.move.confirm')} isBusy={isSaving} onPress={handleSave} />
        </>
      }
    >
      <BaseMap
        overlays={overlays}
        camera={camera}
        onViewChange={setView}
        onPress={({ lat, lon }) => setCamera({ center: [lon, lat], durationMs: CENTRING_MS })}
      />
      <Pin marker={marker} />
    </Screen>
  );
};

const MoveMarkerScreen = ({ route: { params }, navigation }) => (
  <TraceGate traceId={params.traceId}>
    {(trace) => <MoveMarker trace={trace} marker={params.marker} navigation={navigation} />}
  </TraceGate>
);

const styles = StyleSheet.create({
  pinStage: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: '50%',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  pinHead: {
    ...shadows.floating,
    width: PIN.head,
    height: PIN.head,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: mapColors.casing,
    backgroundColor: mapColors.darkCasing,
  },
  pinNeedle: { width: 3, height: PIN.needle, backgroundColor: mapColors.darkCasing },
});

export default MoveMarkerScreen;
