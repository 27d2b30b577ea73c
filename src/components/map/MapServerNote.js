import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { iconSizes, radii, space, textScales } from '../../config/theme.js';
import { themedStyles } from '../../context/ThemeContext.js';
import { describeError } from '../../rules/app-error.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';
import { useMapServerError } from './use-map-server.js';

/** Says why parts of the map are blank. It is small, since a walk with no signal shows it for hours. */
const MapServerNote = ({ mapStyle, view }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const error = useMapServerError(mapStyle, view);
  if (!error) return null;
  return (
    <View aria-live="polite" style={styles.note}>
      <Icon name="cloud-offline-outline" size={iconSizes.inline} />
      <AppText variant="caption" maxFontSizeMultiplier={textScales.bar} style={styles.words}>
        {describeError(t, error)}
      </AppText>
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  note: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 8,
    paddingVertical: space.xs,
    borderRadius: radii.chip,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  words: { flexShrink: 1, color: colors.text },
}));

export default MapServerNote;
