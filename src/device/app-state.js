import { AppState } from 'react-native';

let isUnderDialog = false;

// iOS is 'inactive' under a permission dialog or the app switcher, with the app still on screen.
const isOnScreen = (state) => state !== 'background' || isUnderDialog;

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

const nextChange = () =>
  new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', () => resolve(subscription.remove()));
  });

/**
 * Android reports the app as in the background under a permission dialog, and until just after the
 * answer. With "while using" access, that would break the trace.
 */
export const stayOnScreenDuring = async (ask) => {
  isUnderDialog = true;
  try {
    return await ask();
  } finally {
    if (AppState.currentState === 'background') await nextChange();
    isUnderDialog = false;
  }
};
