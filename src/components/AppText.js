import { StyleSheet, Text } from 'react-native';
import { textScales, type } from '../config/theme.js';

/** All text. `variant` is a key of the theme's `type`. */
const AppText = ({
  variant = 'body',
  color,
  isCentered = false,
  maxFontSizeMultiplier = textScales.full,
  style,
  ...textProps
}) => (
  <Text
    maxFontSizeMultiplier={maxFontSizeMultiplier}
    style={[styles[variant], color && { color }, isCentered && styles.centered, style]}
    {...textProps}
  />
);

const styles = StyleSheet.create({
  ...type,
  centered: { textAlign: 'center' },
});

export default AppText;
