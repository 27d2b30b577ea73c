import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../components/IconButton.js';
import BaseMap from '../../components/map/BaseMap.js';
import { dotOverlay } from '../../components/map/overlays.js';
import Screen from '../../components/Screen.js';
import { useBusyAction } from '../../components/use-busy-action.js';
import { sizes, space } from '../../config/theme.js';
import { useAppStore, useServices } from '../../context/ServicesContext.js';
import { tracesInView } from '../../rules/nearby/in-view.js';
import { highlightOverlays } from './nearby-overlays.js';
import NearbyList from './NearbyList.js';
import { useNearby } from './use-nearby.js';
import { usePublicPoints } from './use-public-points.js';

const NEIGHBOURHOOD_ZOOM = 14;
const FLIGHT_MS = 1000;
const WHOLE_WORLD = { center: [0, 20], zoom: 1, durationMs: 0 };
const CLEAR_OF_BUTTON = { right: sizes.button + space.sm };

/** Where the Map was, but from far enough out to show more than a street's worth of traces. */
const openingCamera = ({ center, zoom = NEIGHBOURHOOD_ZOOM } = {}, fix) => {
  const start = center ?? (fix && [fix.lon, fix.lat]);
  if (!start) return WHOLE_WORLD;
  return { center: start, zoom: Math.min(zoom, NEIGHBOURHOOD_ZOOM), durationMs: 0 };
};

const flightTo = (center) => ({ center, zoom: NEIGHBOURHOOD_ZOOM, durationMs: FLIGHT_MS });

const NearbyScreen = ({ route }) => {
  const { t } = useTranslation();
  const { position } = useServices();
  const fix = useAppStore('position', (state) => state.fix);
  const [camera, setCamera] = useState(() => openingCamera(route.params, fix));
  const [view, setView] = useState(null);
  const [selectedKey, setSelectedKey] = useState(null);
  const progress = useNearby(view);
  const { loaded } = progress;

  const traces = useMemo(
    () => (view ? tracesInView(loaded.traces, view.bounds) : []),
    [loaded, view],
  );
  const selected = traces.find(({ key }) => key === selectedKey);
  const points = usePublicPoints(loaded, selected !== undefined);
  const highlights = useMemo(() => highlightOverlays(selected), [selected]);
  const dot = useMemo(() => dotOverlay(fix), [fix]);

  const handleZoomIn = useCallback(() => setCamera(flightTo(view.center)), [view]);
  const [handleCentre, isLocating] = useBusyAction(async () => {
    const { lat, lon } = await position.locate();
    setCamera(flightTo([lon, lat]));
  });

  return (
    <Screen title={t('nearby.title')} scrolls={false}>
      <View style={styles.map}>
        <BaseMap
          accessibilityLabel={t('nearby.mapLabel')}
          overlays={[points, ...highlights, dot]}
          camera={camera}
          inset={CLEAR_OF_BUTTON}
          onViewChange={setView}
        />
        <IconButton
          variant="floating"
          icon="navigate-outline"
          label={t('map.tools.centre')}
          isBusy={isLocating}
          onPress={handleCentre}
          style={styles.centre}
        />
      </View>
      <NearbyList
        progress={progress}
        viewBounds={view?.bounds}
        traces={traces}
        selectedKey={selectedKey}
        onSelect={setSelectedKey}
        onZoomIn={handleZoomIn}
        style={styles.list}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  map: { flex: 1 },
  centre: { position: 'absolute', right: space.sm, bottom: space.sm },
  list: { flex: 1, maxHeight: 420 },
});

export default NearbyScreen;
