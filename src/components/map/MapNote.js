import { View } from 'react-native';
import { iconSizes, radii, space, textScales } from '../../config/theme.js';
import { themedStyles } from '../../context/ThemeContext.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';

/** Says why something is missing from the map. It is small, since it can stay for hours. */
const MapNote = ({ icon, text }) => {
  const styles = useStyles();
  return (
    <View role="status" style={styles.note}>
      <Icon name={icon} size={iconSizes.inline} />
      <AppText variant="caption" maxFontSizeMultiplier={textScales.bar} style={styles.words}>
        {text}
      </AppText>
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  note: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 8,
    paddingVertical: space.xs,
    borderRadius: radii.chip,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  words: { flexShrink: 1, color: colors.text },
}));

export default MapNote;
