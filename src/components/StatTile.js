import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../config/theme.js';
import AppText from './AppText.js';
import Figure from './Figure.js';

/** A figure over its label. In a `Wrap`, tiles form two columns, or one when text is large. */
const StatTile = ({ label, value, style }) => (
  <View accessible role="group" aria-label={`${label}: ${value}`} style={[styles.tile, style]}>
    <Figure value={value} isSmall />
    <AppText variant="secondary">{label}</AppText>
  </View>
);

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '47%',
    maxWidth: '100%',
    padding: 12,
    borderRadius: radii.row,
    backgroundColor: colors.screen,
  },
});

export default StatTile;
