import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { mapColors, sizes, space } from '../../config/theme.js';
import { useMapKit } from '../../context/MapContext.js';
import MapCredit from './MapCredit.js';
import StyleProblemBanner from './StyleProblemBanner.js';
import { useBaseStyle } from './use-base-style.js';

const ignore = () => {};

/**
 * Fills its parent with the user's map style under `overlays`, which are drawn in order.
 *
 * The credit sits bottom left, and the notice of a style that is not showing top left. `inset`
 * (`{ top, right, bottom, left }`) keeps both clear of a screen's cards; a screen that lays them
 * out itself passes `renderChrome({ notice, credit })`.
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

  const sources = Object.assign({}, ...overlays.map((overlay) => overlay.sources));
  // New data comes with equal layers, which must not be sent to the map again.
  const layersJson = JSON.stringify(overlays.flatMap((overlay) => overlay.layers));
  const layers = useMemo(() => JSON.parse(layersJson), [layersJson]);

  const notice = <StyleProblemBanner baseStyle={baseStyle} />;
  const credit = <MapCredit credits={baseStyle.credits} />;

  return (
    <View style={styles.map}>
      <View style={StyleSheet.absoluteFill}>
        <MapView
          accessibilityLabel={accessibilityLabel ?? t('map.label')}
          mapStyle={baseStyle.mapStyle}
          sources={sources}
          layers={layers}
          camera={camera}
          onViewChange={onViewChange}
          onUserPan={onUserPan}
          onPress={onPress}
          onLongPress={onLongPress}
          onStyleLoad={baseStyle.onLoad}
          onStyleError={baseStyle.onError}
        />
      </View>
      {renderChrome?.({ notice, credit }) ?? (
        <View style={[styles.chrome, inset]}>
          <View style={styles.notice}>{notice}</View>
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
  notice: { flexShrink: 1, width: '100%', maxWidth: sizes.dialog, overflow: 'hidden' },
});

export default BaseMap;
