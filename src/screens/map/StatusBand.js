import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Icon from '../../components/Icon.js';
import { colors, iconSizes, radii, space } from '../../config/theme.js';

const LOOKS = {
  recording: { fill: colors.cream, icon: 'radio-button-on', iconColor: colors.record },
  paused: { fill: colors.warning, icon: 'pause', iconColor: colors.onCream },
  autoPaused: { fill: colors.warning, icon: 'shield-checkmark', iconColor: colors.onCream },
};

const StatusBand = ({ status }) => {
  const { t } = useTranslation();
  const { fill, icon, iconColor } = LOOKS[status];
  return (
    <View style={[styles.band, { backgroundColor: fill }]}>
      <Icon name={icon} size={iconSizes.inline} color={iconColor} />
      <AppText
        role="status"
        testID="recording-status"
        variant="strong"
        color={colors.onCream}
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
    minHeight: 30,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    margin: space.xs,
    marginBottom: 0,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radii.row,
  },
  words: { flexShrink: 1 },
});

export default StatusBand;
