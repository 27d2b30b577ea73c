import CommunitySlider from '@react-native-community/slider';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { sizes } from '../config/theme.js';
import { useColors } from '../context/ThemeContext.js';

/** `onSlide` follows the thumb; `onChange` comes once, when it is let go. */
const Slider = ({
  label,
  valueText,
  value,
  min,
  max,
  step = 1,
  fillsFromEnd = false,
  onSlide,
  onChange,
  style,
}) => {
  const colors = useColors();
  const isHeld = useRef(false);

  const handleGrab = () => {
    isHeld.current = true;
  };

  // A screen reader moves the thumb without holding it, and no release follows.
  const handleMove = (next) => {
    onSlide?.(next);
    if (!isHeld.current) onChange?.(next);
  };

  const handleRelease = (next) => {
    isHeld.current = false;
    onChange?.(next);
  };

  return (
    <CommunitySlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={valueText}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      tapToSeek
      minimumTrackTintColor={fillsFromEnd ? colors.trough : colors.accent}
      maximumTrackTintColor={fillsFromEnd ? colors.accent : colors.trough}
      thumbTintColor={colors.accent}
      onSlidingStart={handleGrab}
      onValueChange={handleMove}
      onSlidingComplete={handleRelease}
      style={[styles.slider, style]}
    />
  );
};

const styles = StyleSheet.create({
  slider: { height: sizes.touch },
});

export default Slider;
