import Ionicons from '@expo/vector-icons/Ionicons.js';
import { colors, iconSizes } from '../config/theme.js';

/** An Ionicon. Screen readers skip it: the words or the control beside it carry the meaning. */
const Icon = ({ name, size = iconSizes.row, color = colors.cream, style }) => (
  <Ionicons aria-hidden name={name} size={size} color={color} style={style} />
);

export default Icon;
