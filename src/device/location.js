import {
  Accuracy,
  ActivityType,
  hasStartedLocationUpdatesAsync,
  startLocationUpdatesAsync,
  stopLocationUpdatesAsync,
  watchPositionAsync,
} from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

import { toPlainFix, toRecordedFix } from './fixes.js';
import { createLocationAccess } from './location-access.js';

// The system stores this name with a running recording, so it must outlast app updates.
const RECORDING_TASK = 'treadline-recording';

const RECORDING_OPTIONS = {
  accuracy: Accuracy.Highest,
  // Every fix is wanted: the recorder applies the user's distance or interval, after the zones.
  distanceInterval: 0,
  timeInterval: 1000,
  // A journey may be by any means, and iOS does not resume updates that it has paused.
  activityType: ActivityType.Other,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  // Each batch costs Android a headless task, so in the background it gets fewer and larger ones.
  ...Platform.select({ android: { deferredUpdatesInterval: 5000 } }),
};

const DOT_OPTIONS = {
  accuracy: Accuracy.Highest,
  distanceInterval: 0,
  timeInterval: 1000,
  mayShowUserSettingsDialog: false,
};

/**
 * Call it while the entry loads: an event for an undefined task unregisters the task. The system
 * keeps the app awake until `receiveFixes` settles. An error event brings no fixes.
 */
export const defineRecordingTask = (receiveFixes) =>
  defineTask(RECORDING_TASK, async ({ data }) => {
    await receiveFixes((data?.locations ?? []).map(toRecordedFix));
  });

const startUpdates = ({ notificationTitle, notificationBody }) =>
  startLocationUpdatesAsync(RECORDING_TASK, {
    ...RECORDING_OPTIONS,
    foregroundService: { notificationTitle, notificationBody, killServiceOnDestroy: false },
  });

const stopUpdates = async () => {
  if (await hasStartedLocationUpdatesAsync(RECORDING_TASK)) {
    await stopLocationUpdatesAsync(RECORDING_TASK);
  }
};

const watchPosition = async (onFix) => {
  const watch = await watchPositionAsync(DOT_OPTIONS, (location) => onFix(toPlainFix(location)));
  return () => watch.remove();
};

const ANDROID_SETTINGS = {
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
  battery: 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
};

/** iOS lets an app open only its own page, and some Android phones lack the others. */
const openSettings = (page) =>
  Platform.OS === 'android' && page in ANDROID_SETTINGS
    ? Linking.sendIntent(ANDROID_SETTINGS[page]).catch(() => Linking.openSettings())
    : Linking.openSettings();

export const createLocation = () => ({
  ...createLocationAccess(),
  startUpdates,
  stopUpdates,
  watchPosition,
  openSettings,
  hasBatterySettings: Platform.OS === 'android',
});
