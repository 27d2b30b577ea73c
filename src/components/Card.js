import { View } from 'react-native';
import { radii, space } from '../config/theme.js';
import { themedStyles } from '../context/ThemeContext.js';
import AppText from './AppText.js';

const Card = ({ title, children, contentStyle }) => {
  const styles = useStyles();
  return (
    <View style={styles.card}>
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
  content: { padding: space.md, gap: space.sm },
}));

export default Card;
