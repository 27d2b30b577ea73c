import { Platform } from 'react-native';

export const clock = {
  nowMs: () => Date.now(),
  // On both platforms this stands still while the phone sleeps.
  uptimeMs: () => performance.now(),
  /** Off screen, Android fires no timer, even of 0 ms. iOS does for as long as the GPS is on. */
  ticksInBackground: Platform.OS === 'ios',
  sleep: (ms) => new Promise((resolve) => setTimeout(resolve, ms)),
  every: (intervalMs, onTick) => {
    const timer = setInterval(onTick, intervalMs);
    return () => clearInterval(timer);
  },
  /** Lets whatever is waiting run. It uses no timer, so it works off screen too. */
  nextTurn: () => new Promise((resolve) => requestIdleCallback(resolve)),
};
