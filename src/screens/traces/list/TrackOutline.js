import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { colors, radii } from '../../../config/theme.js';
import { outlinePath } from '../../../rules/track/drawing.js';

const SIZE = 64;
const MARGIN = 9;

const TrackOutline = ({ lines }) => (
  <View aria-hidden style={styles.tile}>
    <Svg width={SIZE} height={SIZE} viewBox={`${-MARGIN} ${-MARGIN} ${SIZE} ${SIZE}`}>
      <Path
        d={outlinePath(lines, SIZE - 2 * MARGIN)}
        fill="none"
        stroke={colors.cream}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  </View>
);

const styles = StyleSheet.create({
  tile: { alignSelf: 'flex-start', borderRadius: radii.row, backgroundColor: colors.screen },
});

export default TrackOutline;
