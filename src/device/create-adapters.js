import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales } from 'expo-localization';
import { hide as hideSplash } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Linking } from 'react-native';

import { createAlerts } from './alerts.js';
import { appState } from './app-state.js';
import { attachmentFiles } from './attachment-files.js';
import { createAuthorize } from './authorize.js';
import { camera } from './camera.js';
import { clock } from './clock.js';
import { compass } from './compass.js';
import { createCrashReports } from './crash-reports.js';
import { openDatabase } from './database.js';
import { diskReserve } from './disk-reserve.js';
import { createFiles } from './files.js';
import { createLocation } from './location.js';
import { microphone } from './microphone.js';
import { secrets } from './secrets.js';
import { speaker } from './speaker.js';

const KEEP_AWAKE_TAG = 'recording';

// Comforts must not fail a recording: Android has no window to keep awake once the app is swiped
// away, and not every device can vibrate.
const ignoreFailure = (promise) => promise.catch(() => {});

const keepAwake = {
  set: (isOn) =>
    ignoreFailure(
      isOn ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
    ),
};

const haptics = { tick: () => ignoreFailure(impactAsync(ImpactFeedbackStyle.Medium)) };

const systemUi = {
  showTheme: ({ scheme, screen }) => {
    // iOS's keyboard, scroll indicators and the system's own dialogs follow the scheme.
    Appearance.setColorScheme(scheme);
    return ignoreFailure(setBackgroundColorAsync(screen)).then(hideSplash);
  },
};

const deviceRegion = () => ({
  regionCode: getLocales()[0].regionCode,
  uses24HourClock: getCalendars()[0].uses24hourClock,
});

/** Everything that the services need from a phone. */
export const createAdapters = () => {
  const { scheme, extra } = Constants.expoConfig;
  return {
    crashReports: createCrashReports(extra),
    alerts: createAlerts(),
    appState,
    attachmentFiles,
    authorize: createAuthorize({ redirectUri: `${scheme}://auth` }),
    camera,
    clock,
    compass,
    deviceLanguages: () => getLocales().map((locale) => locale.languageTag),
    deviceRegion,
    diskReserve,
    fetch: (url, init) => fetch(url, init),
    files: createFiles({ appState }),
    haptics,
    keepAwake,
    keyValue: AsyncStorage,
    location: createLocation(),
    microphone,
    openDatabase,
    openUrl: (url) => Linking.openURL(url),
    randomUUID,
    secrets,
    speaker,
    systemUi,
  };
};
