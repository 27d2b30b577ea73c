import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

/** Less than the drift at which a scroll view takes a touch for itself. */
const DRAG_SLOP = 4;

/**
 * Calls `onScrub(x)` for a tap or a sideways drag. Such a drag holds the screen still however far
 * it then strays, while one that sets off up or down scrolls as usual.
 */
const Scrubber = ({ onScrub, children }) => {
  const touchStart = useRef(null);

  const handleTouch = ({ nativeEvent: { pageX, pageY, locationX } }) => {
    touchStart.current = { pageX, pageY, leftEdgeX: pageX - locationX };
    return true;
  };

  const isSideways = ({ nativeEvent }) => {
    const moved = (axis) => Math.abs(nativeEvent[axis] - touchStart.current[axis]);
    return touchStart.current !== null && moved('pageX') > Math.max(DRAG_SLOP, moved('pageY'));
  };

  // Once the finger has left, Android gives locationX within whatever view lies under it.
  const scrub = ({ nativeEvent }) => onScrub(nativeEvent.pageX - touchStart.current.leftEdgeX);

  return (
    <View
      onMoveShouldSetResponder={isSideways}
      // Returning true is what keeps Android's native scroll view from cutting in.
      onResponderGrant={() => true}
      onResponderTerminationRequest={() => false}
      onResponderMove={scrub}
    >
      <View onStartShouldSetResponder={handleTouch} onResponderRelease={scrub} style={styles.pad}>
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  pad: { pointerEvents: 'box-only', userSelect: 'none' },
});

export default Scrubber;
