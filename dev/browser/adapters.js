import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAuthorize } from '../../src/device/authorize.js';
import { openDatabase } from '../../src/device/database.js';
import { attachmentFiles } from './attachment-files.js';
import { camera } from './camera.js';
import { createFiles } from './files.js';
import { microphone } from './microphone.js';
import { PATHS } from './paths.js';
import { speaker } from './speaker.js';

const secretKey = (key) => `treadline.secret.${key}`;

const secrets = {
  get: async (key) => localStorage.getItem(secretKey(key)),
  set: async (key, value) => localStorage.setItem(secretKey(key), value),
  remove: async (key) => localStorage.removeItem(secretKey(key)),
};

/** The database, the key-value store and the sign-in are the ones that the phone uses. */
export const createBrowserAdapters = (simulator) => ({
  ...simulator.adapters,
  openDatabase,
  // A browser's quota is no disk that could be set aside.
  diskReserve: { hold: async () => {}, release: async () => {} },
  keyValue: AsyncStorage,
  authorize: createAuthorize({ redirectUri: window.location.origin + PATHS.authRedirect }),
  secrets,
  attachmentFiles,
  camera,
  microphone,
  speaker,
  files: createFiles({ simulatorState: simulator.state }),
  randomUUID: () => crypto.randomUUID(),
  deviceLanguages: () => [...navigator.languages],
  // A browser does not tell how the computer's clock is set.
  deviceRegion: () => ({
    regionCode: new Intl.Locale(navigator.language).region,
    uses24HourClock: null,
  }),
  systemUi: {
    showTheme: async ({ scheme, screen }) =>
      void Object.assign(document.documentElement.style, {
        colorScheme: scheme,
        background: screen,
      }),
  },
});
