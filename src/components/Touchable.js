import { Pressable, StyleSheet } from 'react-native';
import { opacities, sizes } from '../config/theme.js';
import { useTapGuard } from './use-tap-guard.js';

/** The base of every control: large enough for a thumb, and dimmed when pressed or disabled. */
const Touchable = ({ role = 'button', disabled = false, onPress, style, ...pressableProps }) => {
  const handlePress = useTapGuard(onPress, pressableProps['aria-label']);
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
      {...pressableProps}
    />
  );
};

const styles = StyleSheet.create({
  target: { minWidth: sizes.touch, minHeight: sizes.touch },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});

export default Touchable;
