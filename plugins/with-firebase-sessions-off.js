import configPlugins from 'expo/config-plugins.js';

import { withAndroidFlagOff } from './with-android-flag-off.js';

const { withInfoPlist } = configPlugins;

const onIos = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.FirebaseSessionsEnabled = false;
    return mod;
  });

/** Crashlytics would otherwise report every launch, and not only crashes. */
export const withFirebaseSessionsOff = (config) =>
  onIos(withAndroidFlagOff(config, 'firebase_sessions_enabled'));
