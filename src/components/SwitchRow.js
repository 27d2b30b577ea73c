import { View } from 'react-native';
import { radii } from '../config/theme.js';
import { themedStyles } from '../context/ThemeContext.js';
import Row from './Row.js';

/** The whole row is the switch, so its label and hint can be tapped too. */
const SwitchRow = ({ label, hint, value, onChange, ...rowProps }) => {
  const styles = useStyles();
  return (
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
};

const useStyles = themedStyles((colors) => ({
  trough: { width: 50, padding: 4, borderRadius: radii.round, backgroundColor: colors.trough },
  troughOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  knob: { width: 20, height: 20, borderRadius: radii.round, backgroundColor: colors.accent },
  knobOn: { backgroundColor: colors.onAccent },
}));

export default SwitchRow;
