import { View } from 'react-native';
import { radii, space } from '../config/theme.js';
import { themedStyles, useColors } from '../context/ThemeContext.js';
import AppText from './AppText.js';
import Touchable from './Touchable.js';

/** One of a few short `options`, each `{ value, label }`. */
const SegmentedChoice = ({ label, options, value, onChange }) => {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <View role="radiogroup" aria-label={label} style={styles.segments}>
        {options.map((option) => {
          const isChosen = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isChosen}
              onPress={() => onChange(option.value)}
              style={[
                styles.segment,
                { minWidth: `${96 / options.length}%` },
                isChosen && styles.chosen,
              ]}
            >
              <AppText
                variant="label"
                color={isChosen ? colors.onAccent : colors.accent}
                isCentered
              >
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  field: { gap: 6 },
  segments: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.fieldFill,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.field,
  },
  chosen: { backgroundColor: colors.accent },
}));

export default SegmentedChoice;
