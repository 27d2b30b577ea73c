import { ActivityIndicator } from 'react-native';
import { iconSizes, radii, shadows } from '../config/theme.js';
import { themedStyles, useColors } from '../context/ThemeContext.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/**
 * `variant` is plain (bars and rows), outlined, or floating (over a map). Given `isOn`, it is a
 * switch, filled with cream while on.
 */
const IconButton = ({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  isOn,
  isBusy = false,
  style,
  ...touchableProps
}) => {
  const colors = useColors();
  const styles = useStyles();
  const iconColor = isOn ? colors.onAccent : (color ?? colors.accent);
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        variant !== 'plain' && styles.outlined,
        variant === 'floating' && styles.floating,
        isOn && styles.on,
        style,
      ]}
      {...touchableProps}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={iconColor} />
      ) : (
        <Icon name={icon} size={iconSizes.bar} color={iconColor} />
      )}
    </Touchable>
  );
};

const useStyles = themedStyles((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.card },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.controlBorder },
  floating: { minWidth: 48, minHeight: 48, ...shadows.floating },
  on: { backgroundColor: colors.accent, borderWidth: 2, borderColor: colors.card },
}));

export default IconButton;
