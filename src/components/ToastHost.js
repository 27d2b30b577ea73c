import { useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { radii, shadows, sizes, space } from '../config/theme.js';
import { useToastStore } from '../context/ServicesContext.js';
import { useColors } from '../context/ThemeContext.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import SlideIn from './SlideIn.js';

const HEADER_CLEARANCE = 64;

/** Draws the toast near the top, away from main buttons and the keyboard. Taps pass through it. */
const ToastHost = () => {
  const colors = useColors();
  const id = useId();
  const insets = useSafeAreaInsets();
  const { state, addHost } = useToastStore();
  const toast = useStore(state, (now) => (now.hostIds.at(-1) === id ? now.toast : null));

  useEffect(() => addHost(id), [addHost, id]);

  if (!toast) return null;
  const { text: accent, fill } = toast.isError ? colors.tones.error : colors.tones.neutral;
  return (
    <View style={[styles.host, { top: insets.top + HEADER_CLEARANCE }]}>
      <SlideIn
        key={toast.text}
        fromY={-space.md}
        style={[styles.toast, { backgroundColor: fill, borderColor: accent }]}
      >
        <Icon name={toast.isError ? 'alert-circle' : 'information-circle'} color={accent} />
        <AppText role="alert" testID="toast" style={styles.words}>
          {toast.text}
        </AppText>
      </SlideIn>
    </View>
  );
};

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: sizes.dialog,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 12,
    borderRadius: radii.card,
    borderWidth: 1,
    ...shadows.floating,
  },
  words: { flex: 1 },
});

export default ToastHost;
