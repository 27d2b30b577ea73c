import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { MARKER_ICONS, MARKER_ICON_GRID, knownIcon } from '../../config/marker-icons.js';
import { iconSizes } from '../../config/theme.js';
import { useColors } from '../../context/ThemeContext.js';

const VIEW_BOX = `0 0 ${MARKER_ICON_GRID.size} ${MARKER_ICON_GRID.size}`;

/** Screen readers skip it: the words beside it carry the meaning. */
const MarkerIcon = ({ name, size = iconSizes.bar, color }) => {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <Path
          d={MARKER_ICONS[knownIcon(name)]}
          fill="none"
          stroke={color ?? colors.accent}
          strokeWidth={MARKER_ICON_GRID.strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
};

export default MarkerIcon;
