import { StyleSheet } from 'react-native';
import { colors } from '../config/theme.js';
import AppText from './AppText.js';

// Figures start out large, so they need less enlarging than text does.
const LARGEST_FIGURE_SCALE = 1.5;

/** A formatted value, such as "0.10 km", with its number large and its unit small. */
const Figure = ({ value, isSmall = false }) => {
  const [number, ...unit] = String(value).split(' ');
  return (
    <AppText
      variant="figure"
      maxFontSizeMultiplier={LARGEST_FIGURE_SCALE}
      style={isSmall && styles.small}
    >
      {number}
      {unit.length > 0 && (
        <AppText variant="label" maxFontSizeMultiplier={LARGEST_FIGURE_SCALE} style={styles.unit}>
          {` ${unit.join(' ')}`}
        </AppText>
      )}
    </AppText>
  );
};

const styles = StyleSheet.create({
  small: { fontSize: 22 },
  unit: { color: colors.textSecondary },
});

export default Figure;
