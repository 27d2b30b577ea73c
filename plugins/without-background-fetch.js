import configPlugins from 'expo/config-plugins.js';

const { withInfoPlist } = configPlugins;

/** expo-task-manager declares this mode for every app, and App Review questions an unused one. */
export const withoutBackgroundFetch = (config) =>
  withInfoPlist(config, (mod) => {
    const modes = mod.modResults.UIBackgroundModes ?? [];
    mod.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return mod;
  });
