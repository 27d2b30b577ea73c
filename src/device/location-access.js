import {
  getBackgroundPermissionsAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestBackgroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { PermissionsAndroid, Platform } from 'react-native';

const ANDROID_13 = 33;

export const createLocationAccess = () => {
  let wasRefused = false;
  let mayAskForNotifications = Platform.OS === 'android' && Platform.Version >= ANDROID_13;

  // Android 13 hides the recording notification without this, and expo-location never asks.
  const requestNotifications = async () => {
    if (!mayAskForNotifications) return;
    mayAskForNotifications = false;
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
  };

  const readPermission = async (foreground) => {
    if (foreground.granted) {
      return (await getBackgroundPermissionsAsync()).granted ? 'always' : 'whileUsing';
    }
    // Android reports a lapsed "Only this time" as denied, though its user expects to be asked.
    return foreground.canAskAgain && !wasRefused ? 'undetermined' : 'denied';
  };

  const getAccess = async () => {
    const foreground = await getForegroundPermissionsAsync();
    return {
      permission: await readPermission(foreground),
      isPrecise:
        foreground.ios?.accuracy !== 'reduced' && foreground.android?.accuracy !== 'coarse',
      isEnabled: await hasServicesEnabledAsync(),
    };
  };

  const requestAccess = async () => {
    let foreground = await getForegroundPermissionsAsync();
    if (!foreground.granted) foreground = await requestForegroundPermissionsAsync();
    wasRefused = !foreground.granted;
    if (wasRefused) return getAccess();

    const background = await getBackgroundPermissionsAsync();
    if (background.status === 'undetermined') await requestBackgroundPermissionsAsync();
    await requestNotifications();
    return getAccess();
  };

  return { getAccess, requestAccess, requestNotifications };
};
