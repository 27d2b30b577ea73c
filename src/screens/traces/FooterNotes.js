import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { space } from '../../config/theme.js';

export const NOTES_SHARE_OF_WINDOW = 0.3;

/** Notes above a pinned button. With large text they scroll, and leave the screen its room. */
const FooterNotes = ({ children }) => {
  const { height } = useWindowDimensions();
  return (
    <ScrollView
      tabIndex={0}
      alwaysBounceVertical={false}
      persistentScrollbar
      keyboardShouldPersistTaps="handled"
      style={{ maxHeight: height * NOTES_SHARE_OF_WINDOW }}
      contentContainerStyle={styles.notes}
    >
      {children}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  notes: { gap: space.sm },
});

export default FooterNotes;
