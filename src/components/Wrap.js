import { StyleSheet, View } from 'react-native';
import { space } from '../config/theme.js';

/** Lays tiles or chips out in a row that continues on the next line. */
const Wrap = ({ style, ...viewProps }) => <View style={[styles.wrap, style]} {...viewProps} />;

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});

export default Wrap;
