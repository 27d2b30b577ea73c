import { useId } from 'react';
import { isStrayTap } from '../rules/double-tap.js';

// One finger serves every screen and window.
let lastTap = null;

/**
 * Gives a handler for a Pressable that ignores a stray second tap. A control whose `label` changes,
 * as from Record to Pause, counts as a new one.
 */
export const useTapGuard = (onPress, label) => {
  const control = `${useId()} ${label}`;
  return ({ nativeEvent = {}, currentTarget } = {}) => {
    const tap = {
      control,
      // The touch's own time: drawing what the first tap opened can hold the second up for long.
      atMs: nativeEvent.timestamp ?? nativeEvent.timeStamp,
      x: nativeEvent.pageX,
      y: nativeEvent.pageY,
      box: currentTarget?.getBoundingClientRect?.(),
    };
    if (isStrayTap(tap, lastTap)) return;
    lastTap = tap;
    onPress?.();
  };
};
