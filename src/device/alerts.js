import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { askPermission } from './ask-permission.js';

const CHANNEL_ID = 'alerts';
// Waits and pulses in turn, long enough to be felt in a pocket.
const VIBRATION_MS = [0, 500, 250, 500, 250, 500];

// With "while using" access the screen stays on, so a pocketed phone can have the app in front.
const showAlsoOnScreen = async () => ({
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
});

/** Replaces any alert that is waiting under this id. */
const schedule = (identifier, { title, body }, delayMs) =>
  scheduleNotificationAsync({
    identifier,
    // iOS vibrates only for a notification that has a sound.
    content: { title, body, sound: 'default', vibrate: VIBRATION_MS },
    trigger: {
      type: SchedulableTriggerInputTypes.TIME_INTERVAL,
      // Both systems refuse a time that has already come.
      seconds: Math.max(1, Math.round(delayMs / 1000)),
      channelId: CHANNEL_ID,
    },
  });

const withdraw = (id) =>
  Promise.all([cancelScheduledNotificationAsync(id), dismissNotificationAsync(id)]);

const isWaiting = async (id) =>
  (await getAllScheduledNotificationsAsync()).some(({ identifier }) => identifier === id);

const areRefused = async () => (await getPermissionsAsync()).status === 'denied';

/** Local notifications. The system shows them at their time, whether or not the app still runs. */
export const createAlerts = () => {
  let hasAsked = false;
  setNotificationHandler({ handleNotification: showAlsoOnScreen });

  const prepare = async ({ channelName }) => {
    if (Platform.OS === 'android') {
      await setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: AndroidImportance.HIGH,
        vibrationPattern: VIBRATION_MS,
      });
    }
    if (hasAsked) return;
    hasAsked = true;
    // Android 13 also hides the location task's notification without this.
    await askPermission(getPermissionsAsync, () =>
      requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
    );
  };

  return { prepare, schedule, withdraw, isWaiting, areRefused };
};
