import { Path, Svg } from 'react-native-svg';

import { MARK } from '../config/brand.js';
import { colors } from '../config/theme.js';

const BrandMark = ({ size }) => (
  <Svg width={size} height={size} viewBox={`0 0 ${MARK.boxSize} ${MARK.boxSize}`} aria-hidden>
    <Path
      d={MARK.path}
      fill="none"
      stroke={colors.cream}
      strokeWidth={MARK.strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  </Svg>
);

export default BrandMark;
