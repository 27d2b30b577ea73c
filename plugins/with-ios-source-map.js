import configPlugins from 'expo/config-plugins.js';

const { withXcodeProject } = configPlugins;

/**
 * A release writes a source map, as Android's does by default. It makes a crash report readable,
 * and Hermes then leaves its own tables of line numbers out of the app.
 */
export const withIosSourceMap = (config) =>
  withXcodeProject(config, (mod) => {
    mod.modResults.addBuildProperty('SOURCEMAP_FILE', '"$(SRCROOT)/main.jsbundle.map"', 'Release');
    return mod;
  });
