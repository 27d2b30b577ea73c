import { iconSizes, radii, space } from '../config/theme.js';
import { themedStyles, useColors } from '../context/ThemeContext.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** A pill to tap: a suggestion or, given `isSelected`, a choice that shows a tick while chosen. */
const Chip = ({ label, icon, isSelected, style, ...touchableProps }) => {
  const colors = useColors();
  const styles = useStyles();
  const color = isSelected ? colors.onAccent : colors.accent;
  const shownIcon = isSelected ? 'checkmark' : icon;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      {shownIcon && <Icon name={shownIcon} size={iconSizes.inline} color={color} />}
      <AppText variant="label" color={color} numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const useStyles = themedStyles((colors) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}));

export default Chip;
