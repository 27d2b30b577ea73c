import { StyleSheet, View } from 'react-native';
import { space } from '../config/theme.js';

/** Takes the room that is left, and stacks its children in the middle of it. */
const Centred = ({ style, ...viewProps }) => (
  <View style={[styles.centred, style]} {...viewProps} />
);

const styles = StyleSheet.create({
  centred: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
});

export default Centred;
