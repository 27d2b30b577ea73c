import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText.js';
import IconButton from '../../components/IconButton.js';
import BaseMap from '../../components/map/BaseMap.js';
import { dotOverlay, zonesOverlay } from '../../components/map/overlays.js';
import { mapColors, radii, shadows, space } from '../../config/theme.js';
import { useAppStore } from '../../context/ServicesContext.js';
import { themedStyles } from '../../context/ThemeContext.js';
import { publishingCircle } from '../../rules/publishing-circle.js';
import { isPlaced } from './use-zone-draft.js';

const BUTTONS_WIDTH = 60;

// A dot's halo is as large as a small zone, and would be mistaken for one.
const withoutHalo = ({ sources, layers }) => ({
  sources,
  layers: layers.filter(({ id }) => !id.endsWith('halo')),
});

const useOverlays = (draft) => {
  const { zones, publishingSecret } = useAppStore('preferences');
  const fix = useAppStore('position', (position) => position.fix);

  const others = useMemo(
    () => zonesOverlay(zones.filter(({ id }) => id !== draft.id)),
    [zones, draft.id],
  );
  const user = useMemo(() => dotOverlay(fix), [fix]);
  const [outer, inner, centre] = useMemo(() => {
    const circles = isPlaced(draft) ? [draft] : [];
    const wider = circles
      .filter((zone) => zone.hasPublishingCircle)
      .map((zone) => publishingCircle(zone, publishingSecret));
    return [
      zonesOverlay(wider, { id: 'publishing-circle', isFaint: true }),
      zonesOverlay(circles, { id: 'draft' }),
      dotOverlay(circles[0], { id: 'draft-centre', color: mapColors.darkCasing }),
    ];
  }, [draft, publishingSecret]);

  return [others, outer, inner, withoutHalo(user), withoutHalo(centre)];
};

const ZoneMap = ({ draft, camera, isLocating, onMove, onMoveToUser, style }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const overlays = useOverlays(draft);
  const viewCentre = useRef(null);
  const [hintHeight, setHintHeight] = useState(0);
  const unplacedHint = isLocating ? t('zones.editor.locating') : t('zones.editor.placeHint');

  const handleViewChange = ({ center: [lon, lat] }) => {
    viewCentre.current = { lat, lon };
  };

  return (
    <View style={[styles.frame, style]}>
      <BaseMap
        accessibilityLabel={t('zones.editor.map')}
        overlays={overlays}
        camera={camera}
        inset={{ top: hintHeight, right: BUTTONS_WIDTH }}
        onViewChange={handleViewChange}
        onPress={onMove}
        onLongPress={onMove}
      />
      <View
        onLayout={({ nativeEvent }) => setHintHeight(nativeEvent.layout.height)}
        style={styles.hintArea}
      >
        <View style={styles.hint}>
          <AppText variant="label" isCentered maxFontSizeMultiplier={1.3}>
            {isPlaced(draft) ? t('zones.editor.moveHint') : unplacedHint}
          </AppText>
        </View>
      </View>
      <View style={styles.buttons}>
        <IconButton
          variant="floating"
          icon="location-outline"
          label={t('zones.editor.useCentre')}
          onPress={() => viewCentre.current && onMove(viewCentre.current)}
        />
        <IconButton
          variant="floating"
          icon="locate-outline"
          label={t('zones.editor.useLocation')}
          isBusy={isLocating}
          onPress={onMoveToUser}
        />
      </View>
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  frame: { overflow: 'hidden' },
  hintArea: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    alignItems: 'center',
    paddingTop: space.sm,
    paddingHorizontal: space.sm,
    pointerEvents: 'none',
  },
  hint: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  buttons: { position: 'absolute', right: space.sm, bottom: space.sm, gap: space.sm },
}));

export default ZoneMap;
