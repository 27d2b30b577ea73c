import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import Chip from '../../components/Chip.js';
import IconButton from '../../components/IconButton.js';
import SlideIn from '../../components/SlideIn.js';
import { useBusyAction } from '../../components/use-busy-action.js';
import { radii, shadows, space } from '../../config/theme.js';
import { useServices, useToast } from '../../context/ServicesContext.js';
import { themedStyles } from '../../context/ThemeContext.js';
import { MARKER_PRESETS } from '../../rules/markers.js';

/** Any later, and a tap on a preset could be meant for the place where the user is by then. */
const OFFER_MS = 30_000;

/** Offers presets and a note for the marker just dropped. Ignoring it costs no tap. */
const NewMarkerBar = ({ traceId, marker, onEdit, onClose }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const { markers } = useServices();
  const toast = useToast();

  const handleTimeout = useEffectEvent(onClose);
  useEffect(() => {
    const timer = setTimeout(() => handleTimeout(), OFFER_MS);
    return () => clearTimeout(timer);
  }, []);

  const [handlePreset] = useBusyAction(async (preset) => {
    await markers.update(traceId, marker.id, { preset, note: marker.note });
    toast.show(t('markers.savedAs', { preset: t(`markers.presets.${preset}`) }));
    onClose();
  });

  return (
    <SlideIn role="group" aria-label={t('markers.kind')} fromY={space.lg} style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        <Chip icon="create-outline" label={t('markers.note')} onPress={() => onEdit(marker)} />
        {MARKER_PRESETS.map((preset) => (
          <Chip
            key={preset}
            label={t(`markers.presets.${preset}`)}
            onPress={() => handlePreset(preset)}
          />
        ))}
      </ScrollView>
      <IconButton icon="close" label={t('common.dismiss')} onPress={onClose} style={styles.close} />
    </SlideIn>
  );
};

const useStyles = themedStyles((colors) => ({
  bar: {
    ...shadows.floating,
    flexDirection: 'row',
    borderRadius: radii.card,
    backgroundColor: colors.screen,
    overflow: 'hidden',
  },
  chips: { gap: 6, padding: 6 },
  close: { borderRadius: 0, borderLeftWidth: 1, borderLeftColor: colors.controlBorder },
}));

export default NewMarkerBar;
