import { View } from 'react-native';
import { iconSizes, opacities, radii, space } from '../config/theme.js';
import { themedStyles, useColors } from '../context/ThemeContext.js';
import AppText from './AppText.js';
import FieldNote from './FieldNote.js';
import Icon from './Icon.js';
import StatusChip from './StatusChip.js';
import Touchable from './Touchable.js';

/** A disabled option dims all but its detail, which may say why. */
const Option = ({ option, isChosen, disabled, onPress }) => {
  const colors = useColors();
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      disabled={disabled}
      onPress={onPress}
      style={[styles.option, isChosen && styles.chosen]}
    >
      {option.leading && <View style={disabled && styles.dimmed}>{option.leading}</View>}
      <View style={styles.words}>
        <View style={styles.heading}>
          <AppText variant="strong" style={[styles.name, disabled && styles.dimmed]}>
            {option.label}
          </AppText>
          {option.badge && <StatusChip label={option.badge} tone="warning" />}
        </View>
        {option.detail && <AppText variant="secondary">{option.detail}</AppText>}
      </View>
      <Icon
        name={isChosen ? 'checkmark-circle' : 'ellipse-outline'}
        size={iconSizes.bar}
        color={isChosen ? colors.accent : colors.textFaint}
        style={disabled && styles.dimmed}
      />
    </Touchable>
  );
};

/** One of several `options`, each `{ value, label, detail?, badge?, leading?, disabled? }`. */
const RadioList = ({ label, isLabelHidden, hint, error, options, value, onChange }) => {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      <FieldNote hint={hint} error={error} />
      <View role="radiogroup" aria-label={label} style={styles.list}>
        {options.map((option) => (
          <Option
            key={option.value}
            option={option}
            isChosen={option.value === value}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  list: { gap: 6 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: space.sm,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
    opacity: 1,
  },
  dimmed: { opacity: opacities.disabled },
  chosen: { borderColor: colors.accent },
  words: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  name: { maxWidth: '100%' },
}));

export default RadioList;
