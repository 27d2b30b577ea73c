import {
  getBackgroundPermissionsAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestBackgroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Platform } from 'react-native';

/**
 * Expo reports a dismissed Android dialog as a final refusal. A first answer cannot be that, since
 * Android takes two refusals to stop asking.
 */
const wasDismissed = (before, after) =>
  Platform.OS === 'android' && before.status === 'undetermined' && !after.canAskAgain;

export const createLocationAccess = () => {
  /** What the last question showed, if it granted nothing. */
  let lastAnswer = null;

  const readPermission = async (foreground) => {
    if (foreground.granted) {
      return (await getBackgroundPermissionsAsync()).granted ? 'always' : 'whileUsing';
    }
    // Android reports a lapsed "Only this time" as denied, though its user expects to be asked.
    return lastAnswer ?? (foreground.canAskAgain ? 'undetermined' : 'denied');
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

  const requestForeground = async () => {
    const before = await getForegroundPermissionsAsync();
    const after = before.granted ? before : await requestForegroundPermissionsAsync();
    if (after.granted) lastAnswer = null;
    else lastAnswer = wasDismissed(before, after) ? 'undetermined' : 'denied';
    return after.granted;
  };

  /** @param {'whileUsing' | 'always'} wanted */
  const requestAccess = async (wanted) => {
    if ((await requestForeground()) && wanted === 'always') {
      const { status } = await getBackgroundPermissionsAsync();
      if (status === 'undetermined') await requestBackgroundPermissionsAsync();
    }
    return getAccess();
  };

  return { getAccess, requestAccess };
};
