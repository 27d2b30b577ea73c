import { Text } from 'react-native';
import { textScales, typeStyles } from '../config/theme.js';
import { themedStyles } from '../context/ThemeContext.js';

/** All text. `variant` is a key of the theme's `typeStyles`. */
const AppText = ({
  variant = 'body',
  color,
  isCentered = false,
  maxFontSizeMultiplier = textScales.full,
  style,
  ...textProps
}) => {
  const styles = useStyles();
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[styles[variant], color && { color }, isCentered && styles.centered, style]}
      {...textProps}
    />
  );
};

const useStyles = themedStyles((colors) => ({
  ...typeStyles(colors),
  centered: { textAlign: 'center' },
}));

export default AppText;
