import CommunitySlider from '@react-native-community/slider';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../config/theme.js';
import { useColors } from '../context/ThemeContext.js';
import { DOUBLE_TAP_MS } from '../rules/double-tap.js';

/** The system's slider takes its own touches, so it cannot turn a stray tap away once it has come. */
const useIsNew = () => {
  const [isNew, setIsNew] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsNew(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return isNew;
};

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
  const isNew = useIsNew();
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
    <View style={[style, isNew && styles.untouchable]}>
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
        style={styles.slider}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  slider: { height: sizes.touch },
  untouchable: { pointerEvents: 'none' },
});

export default Slider;
