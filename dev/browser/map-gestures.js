const LONG_PRESS_MS = 500;

/** Reports a map's gestures as a phone's map does. A right click counts as a long press. */
export const watchGestures = (map, { emit, onRelease }) => {
  let press = null;
  let wasLongPress = false;

  const placeOf = ({ lngLat }) => ({ lat: lngLat.lat, lon: lngLat.wrap().lng });

  const pressLong = (event) => {
    if (wasLongPress) return;
    wasLongPress = true;
    release();
    emit('onLongPress', placeOf(event));
  };

  const release = () => {
    clearTimeout(press);
    press = null;
    onRelease();
  };

  const hold = (event) => {
    clearTimeout(press);
    wasLongPress = false;
    press = setTimeout(() => pressLong(event), LONG_PRESS_MS);
  };

  const pan = () => {
    clearTimeout(press);
    press = null;
    emit('onUserPan');
  };

  ['mousedown', 'touchstart'].forEach((type) => map.on(type, hold));
  ['mouseup', 'touchend', 'touchcancel'].forEach((type) => map.on(type, release));
  map.on('remove', () => clearTimeout(press));
  map.on('contextmenu', pressLong);
  map.on('click', (event) => wasLongPress || emit('onPress', placeOf(event)));
  map.on('movestart', ({ originalEvent }) => originalEvent && pan());
  // A wheel's zoom starts a moment later, and a camera that is still following would cancel it.
  map.on('wheel', pan);

  return { isHeld: () => press !== null };
};
