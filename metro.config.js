import expoMetro from 'expo/metro-config.js';

const buildSettings = Object.entries(process.env).filter(([name]) =>
  name.startsWith('EXPO_PUBLIC_'),
);

export default {
  ...expoMetro.getDefaultConfig(import.meta.dirname),
  // The settings are written into cached files. Without this, a bundle can carry the addresses
  // and keys of the build before it.
  cacheVersion: JSON.stringify(buildSettings.sort()),
};
