import { StyleSheet, View } from 'react-native';
import { iconSizes, radii, space } from '../config/theme.js';
import { useColors } from '../context/ThemeContext.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

/** A status as a word and an icon. `tone` is a key of the theme's `tones`. */
const StatusChip = ({ label, icon, tone = 'neutral', style }) => {
  const colors = useColors();
  const { text, fill } = colors.tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: fill }, style]}>
      {icon && <Icon name={icon} size={iconSizes.inline} color={text} />}
      <AppText variant="label" color={text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: radii.chip,
  },
  label: { flexShrink: 1, fontSize: 13 },
});

export default StatusChip;
