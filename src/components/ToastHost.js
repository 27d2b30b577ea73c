import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { radii, sizes, textScales } from '../config/theme.js';
import { useToastStore } from '../context/ServicesContext.js';
import { useColors } from '../context/ThemeContext.js';
import { hostOfToast } from '../stores/toast-store.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

/** A place for the toast. It takes room in the layout, so it covers nothing. */
const Host = ({ isWindow, style }) => {
  const colors = useColors();
  const { state, addHost } = useToastStore();
  const host = useMemo(() => ({ isWindow }), [isWindow]);
  const toast = useStore(state, (now) => (hostOfToast(now) === host ? now.toast : null));

  useEffect(() => addHost(host), [addHost, host]);

  if (!toast) return null;
  const { text: accent, fill } = toast.error ? colors.tones.error : colors.tones.neutral;
  return (
    <View style={[styles.host, style]}>
      <View style={[styles.toast, { backgroundColor: fill, borderColor: accent }]}>
        <Icon name={toast.error ? 'alert-circle' : 'information-circle'} color={accent} />
        <AppText
          role="alert"
          testID="toast"
          variant="secondary"
          color={colors.text}
          maxFontSizeMultiplier={textScales.figure}
          style={styles.words}
        >
          {toast.text}
        </AppText>
      </View>
    </View>
  );
};

export const WindowToastHost = ({ style }) => <Host isWindow style={style} />;

export const ScreenToastHost = ({ style }) =>
  useIsFocused() && <Host isWindow={false} style={style} />;

const styles = StyleSheet.create({
  host: { alignSelf: 'stretch', alignItems: 'center', pointerEvents: 'none' },
  toast: {
    width: '100%',
    maxWidth: sizes.dialog,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 11,
    borderRadius: radii.row,
    borderWidth: 1,
  },
  words: { flex: 1 },
});
