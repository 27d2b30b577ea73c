import { AppState } from 'react-native';

// iOS is 'inactive' under a permission dialog or the app switcher, with the app still on screen.
const isOnScreen = (state) => state !== 'background';

const isForeground = () => isOnScreen(AppState.currentState);

const subscribe = (listener) => {
  let wasForeground = isForeground();
  const subscription = AppState.addEventListener('change', (state) => {
    if (isOnScreen(state) === wasForeground) return;
    wasForeground = !wasForeground;
    listener(wasForeground);
  });
  return () => subscription.remove();
};

export const appState = { isForeground, subscribe };
