import { ScrollView, StyleSheet } from 'react-native';
import Chip from '../../components/Chip.js';
import { space } from '../../config/theme.js';

/** One scrolling line of values that were used lately. */
const Suggestions = ({ label, icon, values, onChoose }) =>
  values.length > 0 && (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.line}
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
  // Runs to the edges of its card, so that a cut-off chip shows that there are more.
  line: { flexGrow: 0, marginHorizontal: -space.md },
  chips: { alignItems: 'center', gap: 8, paddingHorizontal: space.md },
  chip: { maxWidth: 240 },
});

export default Suggestions;
