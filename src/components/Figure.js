import { View } from 'react-native';
import { textScales } from '../config/theme.js';
import { themedStyles } from '../context/ThemeContext.js';
import AppText from './AppText.js';

const LINE_SPACING = 1.15;
const MIN_UNIT_SIZE = 13;
const UNIT_SHARE = 0.35;

/** A formatted value, such as "0.10 km", with its number large and its unit small. */
const Figure = ({ value, size }) => {
  const styles = useStyles();
  const [number, ...unit] = String(value).split(' ');
  return (
    <View style={styles.figure}>
      <AppText
        variant="figure"
        maxFontSizeMultiplier={textScales.figure}
        style={{ fontSize: size, lineHeight: Math.round(size * LINE_SPACING) }}
      >
        {number}
      </AppText>
      {unit.length > 0 && (
        <AppText
          variant="label"
          maxFontSizeMultiplier={textScales.figure}
          style={[styles.unit, { fontSize: Math.max(MIN_UNIT_SIZE, size * UNIT_SHARE) }]}
        >
          {` ${unit.join(' ')}`}
        </AppText>
      )}
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
  unit: { color: colors.textSecondary },
}));

export default Figure;
