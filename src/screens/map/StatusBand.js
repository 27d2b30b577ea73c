import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Icon from '../../components/Icon.js';
import { iconSizes, radii, space, textScales } from '../../config/theme.js';
import { useAppStore } from '../../context/ServicesContext.js';
import { useColors } from '../../context/ThemeContext.js';
import { useLiveReading } from './use-live-reading.js';

const PAUSED = { fill: 'paused', color: 'onPaused', iconColor: 'onPaused' };
const RECORDING = { fill: 'screen', color: 'accent', iconColor: 'stop', icon: 'radio-button-on' };
const STALLED = { ...PAUSED, icon: 'alert-circle' };
const LOOKS = {
  recording: RECORDING,
  resting: RECORDING,
  paused: { ...PAUSED, icon: 'pause' },
  autoPaused: { ...PAUSED, icon: 'shield-checkmark' },
  notRecording: STALLED,
  notSaving: STALLED,
};

const useShownStatus = () => {
  const status = useAppStore('recorder', (recorder) => recorder.status);
  return useLiveReading(
    ({ stall, isResting }) => stall ?? (status === 'recording' && isResting ? 'resting' : status),
  );
};

const StatusBand = () => {
  const status = useShownStatus();
  const colors = useColors();
  const { t } = useTranslation();
  const { fill, color, icon, iconColor } = LOOKS[status];
  return (
    <View style={[styles.band, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} size={iconSizes.inline} color={colors[iconColor]} />
      <AppText
        role="status"
        testID="recording-status"
        variant="label"
        maxFontSizeMultiplier={textScales.figure}
        color={colors[color]}
        isCentered
        style={styles.words}
      >
        {t(`map.status.${status}`)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  band: {
    minHeight: 21,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.sm,
    borderRadius: radii.row,
  },
  words: { flexShrink: 1 },
});

export default StatusBand;
