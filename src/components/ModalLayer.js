import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../config/theme.js';
import { themedStyles } from '../context/ThemeContext.js';
import { WindowToastHost } from './ToastHost.js';
import { useTapGuard } from './use-tap-guard.js';

/** The dimmed window of a dialog or sheet. A tap outside, or Android's back button, closes it. */
const ModalLayer = ({ visible, label, onClose, style, children }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const handleClose = () => onClose?.();
  const handleBackdropPress = useTapGuard(onClose);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      visible={visible}
      onRequestClose={handleClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <View style={{ paddingTop: insets.top + space.lg }}>
          {visible && <WindowToastHost style={styles.toast} />}
        </View>
        <View onAccessibilityEscape={handleClose} style={[styles.stage, style]}>
          {children}
        </View>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={handleBackdropPress}
          style={StyleSheet.absoluteFill}
        />
      </KeyboardAvoidingView>
    </Modal>
  );
};

const useStyles = themedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  toast: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  stage: { flex: 1, zIndex: 1, pointerEvents: 'box-none' },
}));

export default ModalLayer;
