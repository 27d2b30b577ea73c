import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

const SLIDE = {
  toValue: 0,
  duration: 250,
  easing: Easing.out(Easing.cubic),
  useNativeDriver: false,
};

/** A view that glides into place from `fromY` points below it. */
const SlideIn = ({ fromY, style, ...viewProps }) => {
  const [translateY] = useState(() => new Animated.Value(fromY));

  useEffect(() => {
    const slide = Animated.timing(translateY, SLIDE);
    slide.start();
    return () => slide.stop();
  }, [translateY]);

  return <Animated.View style={[style, { transform: [{ translateY }] }]} {...viewProps} />;
};

export default SlideIn;
