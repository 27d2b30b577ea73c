import { View } from 'react-native';
import { radii, space } from '../config/theme.js';
import { themedStyles, useColors } from '../context/ThemeContext.js';
import AppText from './AppText.js';

/** `title` heads the card from inside; `band` puts its heading on a cream strip across the top. */
const Card = ({ title, band, children, contentStyle }) => {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {band && (
        <View style={styles.band}>
          <AppText
            role="heading"
            aria-level={2}
            variant="strong"
            color={colors.onAccent}
            isCentered
          >
            {band}
          </AppText>
        </View>
      )}
      <View style={[styles.content, contentStyle]}>
        {title && (
          <AppText role="heading" aria-level={2} variant="section">
            {title}
          </AppText>
        )}
        {children}
      </View>
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    overflow: 'hidden',
  },
  band: {
    minHeight: 30,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    backgroundColor: colors.accent,
  },
  content: { padding: space.md, gap: space.sm },
}));

export default Card;
