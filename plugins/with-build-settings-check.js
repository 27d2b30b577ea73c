import configPlugins from 'expo/config-plugins.js';

import { readBuildSettings } from '../src/config/build-settings.js';

const { withDangerousMod } = configPlugins;

const check = (mod) => {
  readBuildSettings();
  return mod;
};

/** Refuses to write native projects for an app that could not start. Other Expo commands work. */
export const withBuildSettingsCheck = (config) =>
  withDangerousMod(withDangerousMod(config, ['android', check]), ['ios', check]);
