import { StyleSheet } from 'react-native';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';
import { space, textScales } from '../config/theme.js';
import { useColors } from '../context/ThemeContext.js';

/**
 * An icon over its name. As in a system tab bar, the name grows only as far as the bar has room,
 * and iOS shows it enlarged on a long press.
 */
const DockButton = ({
  icon,
  iconSize = 22,
  label,
  color,
  iconColor = color,
  style,
  ...touchableProps
}) => {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      style={[styles.button, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={iconSize} color={iconColor} />
      <AppText
        variant="caption"
        color={color ?? colors.accent}
        numberOfLines={1}
        maxFontSizeMultiplier={textScales.bar}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', gap: 2, padding: space.xs },
  label: { maxWidth: '100%', fontWeight: '600' },
});

export default DockButton;
