import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText.js';
import IconButton from '../../../components/IconButton.js';
import { useAnnouncement } from '../../../components/use-announcement.js';
import { radii, space, textScales } from '../../../config/theme.js';
import { themedStyles } from '../../../context/ThemeContext.js';

/** A line that says what has just been noted, with its `actions`, over the tool in use. */
const CapturePanel = ({
  label,
  message,
  variant = 'strong',
  actions,
  onClose,
  children,
  style,
  ...viewProps
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View role="group" aria-label={label} style={[styles.panel, style]} {...viewProps}>
      <View style={styles.header}>
        <AppText
          role="status"
          testID="capture-status"
          variant={variant}
          numberOfLines={2}
          maxFontSizeMultiplier={textScales.bar}
          style={styles.message}
        >
          {message}
        </AppText>
        {actions}
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      {children}
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.screen,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.md, padding: 2 },
  message: { flex: 1 },
}));

export default CapturePanel;
