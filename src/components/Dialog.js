import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, sizes, space } from '../config/theme.js';
import { themedStyles } from '../context/ThemeContext.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import KeyboardScroll from './KeyboardScroll.js';
import ModalLayer from './ModalLayer.js';

/** Its words scroll and its `footer` of buttons stays. Without `onClose` it cannot be dismissed. */
const Dialog = ({ visible, onClose, icon, title, message, footer, children }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer
      visible={visible}
      label={title}
      onClose={onClose}
      style={[styles.stage, { paddingBottom: insets.bottom + space.lg }]}
    >
      <View style={styles.dialog}>
        <KeyboardScroll alwaysBounceVertical={false} contentStyle={styles.content}>
          {icon && <Icon name={icon} size={32} />}
          <AppText role="heading" aria-level={2} variant="title">
            {title}
          </AppText>
          {message && <AppText>{message}</AppText>}
          {children}
        </KeyboardScroll>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </ModalLayer>
  );
};

const useStyles = themedStyles((colors) => ({
  stage: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.lg },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.dialog,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.screen,
    overflow: 'hidden',
  },
  content: { padding: space.lg, paddingBottom: space.sm, gap: 12 },
  footer: { padding: space.lg, paddingTop: space.sm, gap: space.sm },
}));

export default Dialog;
