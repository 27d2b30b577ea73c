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
  // Android runs one rationed job for each background batch, so it gets fewer and larger ones.
  ...Platform.select({ android: { deferredUpdatesInterval: 5000 } }),
};

const DOT_OPTIONS = {
  accuracy: Accuracy.High,
  distanceInterval: 0,
  timeInterval: 2000,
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

const startTask = ({ notificationTitle, notificationBody }) =>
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

export const createLocation = () => {
  const { getAccess, requestAccess, requestNotifications } = createLocationAccess();

  const startUpdates = async (notification) => {
    await startTask(notification);
    // For a user who gave location access in the phone's settings. Recording does not wait for it.
    requestNotifications().catch(() => {});
  };

  const openSettings = () => Linking.openSettings();

  return { getAccess, requestAccess, startUpdates, stopUpdates, watchPosition, openSettings };
};
