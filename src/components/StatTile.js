import { View } from 'react-native';
import { radii } from '../config/theme.js';
import { themedStyles } from '../context/ThemeContext.js';
import AppText from './AppText.js';
import Figure from './Figure.js';

/** A figure over its label. In a `Wrap`, tiles form two columns, or one when text is large. */
const StatTile = ({ label, value, style }) => {
  const styles = useStyles();
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={[styles.tile, style]}>
      <Figure value={value} size={22} />
      <AppText variant="secondary">{label}</AppText>
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    minWidth: '47%',
    maxWidth: '100%',
    padding: 12,
    borderRadius: radii.row,
    backgroundColor: colors.screen,
  },
}));

export default StatTile;
