import configPlugins from 'expo/config-plugins.js';

const { AndroidConfig, withAndroidManifest, withInfoPlist } = configPlugins;

const onAndroid = (config) =>
  withAndroidManifest(config, (mod) => {
    const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;
    const application = getMainApplicationOrThrow(mod.modResults);
    addMetaDataItemToMainApplication(application, 'firebase_sessions_enabled', 'false');
    return mod;
  });

const onIos = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.FirebaseSessionsEnabled = false;
    return mod;
  });

/** Crashlytics would otherwise report every launch, and not only crashes. */
export const withFirebaseSessionsOff = (config) => onIos(onAndroid(config));
