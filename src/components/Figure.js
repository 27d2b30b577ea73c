import { textScales } from '../config/theme.js';
import { themedStyles } from '../context/ThemeContext.js';
import AppText from './AppText.js';

/** A formatted value, such as "0.10 km", with its number large and its unit small. */
const Figure = ({ value, isSmall = false }) => {
  const styles = useStyles();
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

const useStyles = themedStyles((colors) => ({
  small: { fontSize: 22 },
  unit: { color: colors.textSecondary },
}));

export default Figure;
