import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { radii } from '../config/theme.js';
import { themedStyles, useColors } from '../context/ThemeContext.js';
import { outlinePath } from '../rules/track/drawing.js';

const SIZE = 64;
const MARGIN = 9;

const TrackOutline = ({ lines }) => {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.tile}>
      <Svg width={SIZE} height={SIZE} viewBox={`${-MARGIN} ${-MARGIN} ${SIZE} ${SIZE}`}>
        <Path
          d={outlinePath(lines, SIZE - 2 * MARGIN)}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  tile: { alignSelf: 'flex-start', borderRadius: radii.row, backgroundColor: colors.screen },
}));

export default TrackOutline;
