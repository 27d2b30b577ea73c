import configPlugins from 'expo/config-plugins.js';

const { AndroidConfig, withAndroidManifest } = configPlugins;

/** Switches off something that a library reads from the manifest's meta-data. */
export const withAndroidFlagOff = (config, name) =>
  withAndroidManifest(config, (mod) => {
    const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;
    addMetaDataItemToMainApplication(getMainApplicationOrThrow(mod.modResults), name, 'false');
    return mod;
  });
