import { StyleSheet, View } from 'react-native';
import { iconSizes, space } from '../config/theme.js';
import { useColors } from '../context/ThemeContext.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import { useAnnouncement } from './use-announcement.js';

/** The line under a field: its error if it has one, else its hint. */
const FieldNote = ({ hint, error }) => {
  const colors = useColors();
  useAnnouncement(error);

  if (!error) return hint ? <AppText variant="caption">{hint}</AppText> : null;
  return (
    <View style={styles.error}>
      <Icon name="alert-circle" size={iconSizes.inline} color={colors.error} style={styles.icon} />
      <AppText role="alert" variant="secondary" color={colors.error} style={styles.words}>
        {error}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: space.xs },
  icon: { marginTop: 1 },
  words: { flex: 1 },
});

export default FieldNote;
