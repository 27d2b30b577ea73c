import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../config/theme.js';

/** Buttons side by side, or one above another when their labels need the room. */
const ButtonRow = ({ children }) => (
  <View style={styles.row}>
    {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cell: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});

export default ButtonRow;
