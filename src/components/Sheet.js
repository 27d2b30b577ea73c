import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, radii, space } from '../config/theme.js';
import { themedStyles } from '../context/ThemeContext.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';
import KeyboardScroll from './KeyboardScroll.js';
import ModalLayer from './ModalLayer.js';
import SlideIn from './SlideIn.js';

/** Rises from the bottom, as tall as its content, which scrolls between the title and `footer`. */
const Sheet = ({ visible, onClose, title, footer, children }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer visible={visible} label={title} onClose={onClose} style={styles.stage}>
      <SlideIn fromY={80} style={[styles.sheet, { paddingBottom: insets.bottom }]}>
        <View style={styles.header}>
          <AppText role="heading" aria-level={2} variant="section" style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        <KeyboardScroll alwaysBounceVertical={false} contentStyle={styles.content}>
          {children}
        </KeyboardScroll>
        {footer && <View style={styles.footer}>{footer}</View>}
      </SlideIn>
    </ModalLayer>
  );
};

const useStyles = themedStyles((colors) => ({
  stage: { justifyContent: 'flex-end' },
  sheet: {
    ...column,
    flexShrink: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.screen,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    paddingLeft: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.cardBorder,
  },
  title: { flex: 1 },
  content: { padding: space.md, gap: space.md },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
}));

export default Sheet;
