import configPlugins from 'expo/config-plugins.js';

import { withAndroidFlagOff } from './with-android-flag-off.js';

const { withEntitlementsPlist } = configPlugins;

const onIos = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/**
 * Alerts are local, but expo-notifications prepares every app to register for pushes. List this
 * before that library's plugin: the last one listed runs first.
 */
export const withoutPush = (config) =>
  onIos(withAndroidFlagOff(config, 'firebase_messaging_auto_init_enabled'));
