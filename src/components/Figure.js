import { StyleSheet } from 'react-native';
import { colors, textScales } from '../config/theme.js';
import AppText from './AppText.js';

/** A formatted value, such as "0.10 km", with its number large and its unit small. */
const Figure = ({ value, isSmall = false }) => {
  const [number, ...unit] = String(value).split(' ');
  return (
    <AppText
      variant="figure"
      maxFontSizeMultiplier={textScales.figure}
      style={isSmall && styles.small}
    >
      {number}
      {unit.length > 0 && (
        <AppText variant="label" maxFontSizeMultiplier={textScales.figure} style={styles.unit}>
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
