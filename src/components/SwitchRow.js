import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../config/theme.js';
import Row from './Row.js';

/** The whole row is the switch, so its label and hint can be tapped too. */
const SwitchRow = ({ label, hint, value, onChange, ...rowProps }) => (
  <Row
    isPlain
    role="switch"
    aria-checked={value}
    title={label}
    detail={hint}
    onPress={() => onChange(!value)}
    trailing={
      <View style={[styles.trough, value && styles.troughOn]}>
        <View style={[styles.knob, value && styles.knobOn]} />
      </View>
    }
    {...rowProps}
  />
);

const styles = StyleSheet.create({
  trough: { width: 50, padding: 4, borderRadius: radii.round, backgroundColor: colors.trough },
  troughOn: { alignItems: 'flex-end', backgroundColor: colors.cream },
  knob: { width: 20, height: 20, borderRadius: radii.round, backgroundColor: colors.cream },
  knobOn: { backgroundColor: colors.onCream },
});

export default SwitchRow;
