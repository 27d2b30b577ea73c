import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, space } from '../config/theme.js';
import { themedStyles } from '../context/ThemeContext.js';
import Header from './Header.js';
import KeyboardScroll from './KeyboardScroll.js';
import { ScreenToastHost } from './ToastHost.js';

/**
 * The frame of a screen: a header if it has a `title`, its content, and a `footer` pinned above
 * the keyboard. Content scrolls in a padded column; with `scrolls={false}`, for a list or a map,
 * it gets the bare space.
 */
const Screen = ({ title, actions, footer, scrolls = true, contentStyle, children }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      // The keyboard covers the home bar, so the room kept for that is not needed twice.
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      {title === undefined ? (
        <View style={{ height: insets.top }} />
      ) : (
        <Header title={title} actions={actions} />
      )}
      {scrolls ? (
        <KeyboardScroll contentStyle={[styles.content, contentStyle]}>{children}</KeyboardScroll>
      ) : (
        <View style={[styles.bare, contentStyle]}>{children}</View>
      )}
      <ScreenToastHost style={styles.toast} />
      <View style={[footer && styles.footerBar, { paddingBottom: insets.bottom }]}>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
};

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.screen },
  content: { ...column, padding: space.md, gap: space.md },
  bare: { flex: 1 },
  toast: { paddingHorizontal: space.md, paddingVertical: space.sm },
  footerBar: {
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.controlBorder,
  },
  footer: { ...column, paddingHorizontal: space.md, paddingVertical: space.sm, gap: space.sm },
}));

export default Screen;
