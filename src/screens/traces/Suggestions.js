import { ScrollView, StyleSheet } from 'react-native';
import Chip from '../../components/Chip.js';
import { space } from '../../config/theme.js';

/** One scrolling line of values that were used lately. */
const Suggestions = ({ label, icon, values, onChoose, style }) =>
  values.length > 0 && (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.line, style]}
      contentContainerStyle={styles.chips}
    >
      {values.map((value) => (
        <Chip
          key={value}
          icon={icon}
          label={value}
          onPress={() => onChoose(value)}
          style={styles.chip}
        />
      ))}
    </ScrollView>
  );

const styles = StyleSheet.create({
  // Runs to the edge of its card, so that a cut-off chip shows that there are more.
  line: { flexGrow: 0, marginRight: -space.md },
  chips: { alignItems: 'center', gap: 8, paddingRight: space.md },
  chip: { maxWidth: 240 },
});

export default Suggestions;
