import { View, useWindowDimensions } from 'react-native';
import { radii, sizes } from '../../config/theme.js';
import { themedStyles } from '../../context/ThemeContext.js';
import AppText from '../AppText.js';
import Touchable from '../Touchable.js';
import MarkerIcon from './MarkerIcon.js';

/** Room for the longest word of a preset's name. */
const MIN_TILE_WIDTH = 96;
const GAP = 6;

/** Large targets in columns. Each tile is `{ key, label, icon?, onPress }`. */
const TileGrid = ({ tiles }) => {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const fittingCount = Math.floor(Math.min(width, sizes.column) / (MIN_TILE_WIDTH * fontScale));
  const cellWidth = `${Math.floor(1000 / Math.max(2, fittingCount)) / 10}%`;
  return (
    <View style={styles.grid}>
      {tiles.map(({ key, label, icon, onPress }) => (
        <View key={key} style={[styles.cell, { width: cellWidth }]}>
          <Touchable aria-label={label} onPress={onPress} style={styles.tile}>
            {icon && <MarkerIcon name={icon} size={26} />}
            <AppText variant="caption" isCentered numberOfLines={2} style={styles.label}>
              {label}
            </AppText>
          </Touchable>
        </View>
      ))}
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2 },
  cell: { padding: GAP / 2 },
  tile: {
    flexGrow: 1,
    minHeight: 66,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: 2,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  label: { maxWidth: '100%', fontSize: 12, fontWeight: '600', color: colors.accent },
}));

export default TileGrid;
