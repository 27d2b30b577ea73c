import Ionicons from '@expo/vector-icons/Ionicons.js';
import { iconSizes } from '../config/theme.js';
import { useColors } from '../context/ThemeContext.js';

/** An Ionicon. Screen readers skip it: the words or the control beside it carry the meaning. */
const Icon = ({ name, size = iconSizes.row, color, style }) => {
  const colors = useColors();
  return (
    <Ionicons aria-hidden name={name} size={size} color={color ?? colors.accent} style={style} />
  );
};

export default Icon;
