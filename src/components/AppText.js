import { StyleSheet, Text } from 'react-native';
import { type } from '../config/theme.js';

const LARGEST_TEXT_SCALE = 2;

/** All text. `variant` is a key of the theme's `type`. */
const AppText = ({ variant = 'body', color, isCentered = false, style, ...textProps }) => (
  <Text
    maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
    style={[styles[variant], color && { color }, isCentered && styles.centered, style]}
    {...textProps}
  />
);

const styles = StyleSheet.create({
  ...type,
  centered: { textAlign: 'center' },
});

export default AppText;
