import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import markerImages from '../../../assets/markers/index.js';
import { mapColors, sizes, space } from '../../config/theme.js';
import { useMapKit } from '../../context/MapContext.js';
import MapCredit from './MapCredit.js';
import MapNote from './MapNote.js';
import MapServerNote from './MapServerNote.js';
import ScaleBar from './ScaleBar.js';
import { useBaseStyle } from './use-base-style.js';
import { useFirstLabelLayerId } from './use-map-server.js';

const ignore = () => {};

const imagesNamed = (names) =>
  Object.fromEntries(Object.entries(markerImages).filter(([name]) => names.includes(name)));

const isBeneathLabels = (layer) => layer.metadata?.isBeneathLabels;

const stack = (layers, firstLabelId) => [
  ...layers
    .filter(isBeneathLabels)
    .map(({ metadata, ...layer }) => ({ ...layer, beforeId: firstLabelId })),
  ...layers.filter((layer) => !isBeneathLabels(layer)),
];

/**
 * Fills its parent with the user's map style under `overlays`, which are drawn in order. A layer
 * with `metadata.isBeneathLabels` goes under the others and, where the style allows, its labels.
 *
 * The scale and credit sit bottom left, and a note on a style that is not showing top left. `inset`
 * (`{ top, right, bottom, left }`) keeps both clear of a screen's cards; a screen that lays them
 * out itself passes `renderChrome({ notice, credit })`, and gets it in full, as a Banner's props.
 */
const BaseMap = ({
  overlays,
  camera,
  inset,
  renderChrome,
  accessibilityLabel,
  onViewChange = ignore,
  onUserPan = ignore,
  onPress = ignore,
  onLongPress = ignore,
}) => {
  const { t } = useTranslation();
  const { MapView } = useMapKit();
  const baseStyle = useBaseStyle();
  const firstLabelId = useFirstLabelLayerId(baseStyle.mapStyle);
  const [view, setView] = useState(null);

  const sources = Object.assign({}, ...overlays.map((overlay) => overlay.sources));
  // New data comes with equal layers, which must not be sent to the map again.
  const layersJson = JSON.stringify(
    stack(
      overlays.flatMap((overlay) => overlay.layers),
      firstLabelId,
    ),
  );
  const layers = useMemo(() => JSON.parse(layersJson), [layersJson]);
  const imageNames = overlays
    .flatMap((overlay) => overlay.imageNames ?? [])
    .sort()
    .join();
  const images = useMemo(() => imagesNamed(imageNames.split(',')), [imageNames]);

  const { notice, briefNote } = baseStyle;
  const credit = (
    <View style={styles.credit}>
      <MapServerNote mapStyle={baseStyle.mapStyle} view={view} />
      <MapCredit credits={baseStyle.credits}>{view && <ScaleBar view={view} />}</MapCredit>
    </View>
  );

  const handleViewChange = (nextView) => {
    setView(nextView);
    onViewChange(nextView);
  };

  return (
    <View style={styles.map}>
      <View style={StyleSheet.absoluteFill}>
        <MapView
          accessibilityLabel={accessibilityLabel ?? t('map.label')}
          mapStyle={baseStyle.mapStyle}
          sources={sources}
          layers={layers}
          images={images}
          camera={camera}
          onViewChange={handleViewChange}
          onUserPan={onUserPan}
          onPress={onPress}
          onLongPress={onLongPress}
          onStyleLoad={baseStyle.onLoad}
          onStyleError={baseStyle.onError}
        />
      </View>
      {renderChrome?.({ notice, credit }) ?? (
        <View style={[styles.chrome, inset]}>
          <View style={styles.notice}>
            {briefNote && <MapNote icon="map-outline" text={briefNote} />}
          </View>
          {credit}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', backgroundColor: mapColors.plain },
  chrome: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    padding: space.xs,
    pointerEvents: 'box-none',
  },
  credit: { maxWidth: '100%', alignItems: 'flex-start', gap: 2, pointerEvents: 'box-none' },
  notice: { flexShrink: 1, width: '100%', maxWidth: sizes.dialog },
});

export default BaseMap;
