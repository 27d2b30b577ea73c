import { Path, Svg } from 'react-native-svg';

import { MARK } from '../config/brand.js';
import { useColors } from '../context/ThemeContext.js';

const BrandMark = ({ size }) => {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${MARK.boxSize} ${MARK.boxSize}`} aria-hidden>
      <Path
        d={MARK.path}
        fill="none"
        stroke={colors.accent}
        strokeWidth={MARK.strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
};

export default BrandMark;
