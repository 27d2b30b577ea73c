import { createHash, randomFillSync, randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

import { createLocationSystem } from './location.js';
import { createLoginPage } from './login-page.js';
import { createMapModules } from './map.js';
import { createMediaModules } from './media.js';
import { createNotificationSystem } from './notifications.js';
import { createStorage } from './storage.js';

const CRYPTO = {
  randomUUID,
  getRandomValues: randomFillSync,
  digestStringAsync: async (_algorithm, text, { encoding }) =>
    createHash('sha256').update(text).digest(encoding),
};

/** Lets fakes stand where the libraries look for their native halves. The rest are jest-expo's. */
const openNativeBoundary = () => {
  const core = require('expo-modules-core');
  const { NativeModules } = require('react-native');
  const modules = { ExpoGo: null };
  for (const lookUp of ['requireNativeModule', 'requireOptionalNativeModule']) {
    const lookUpDefault = core[lookUp];
    core[lookUp] = (name) => {
      if (!(name in modules)) modules[name] = lookUpDefault(name);
      return modules[name];
    };
  }
  return {
    addExpoModule: (name, members) => {
      modules[name] = Object.assign(new core.NativeModule(), members, {
        __expo_module_name__: name,
      });
      return modules[name];
    },
    addTurboModule: (name, value) =>
      Object.defineProperty(NativeModules, name, { configurable: true, value }),
  };
};

/** Finding Node's Buffer, which no phone has, this library would take Expo's TextDecoder for Node's. */
const loadTextEncodings = () => {
  const nodeBuffer = globalThis.Buffer;
  globalThis.Buffer = undefined;
  require('@exodus/bytes/encoding.js');
  globalThis.Buffer = nodeBuffer;
};

/**
 * A phone made of fakes for native code alone: the app and the JavaScript half of every library
 * are real. `startProcess()` forgets all JavaScript state, as a kill does; `require` after it.
 */
export const createPhone = async ({ hasFirebase = false, androidVersion = 35 } = {}) => {
  const events = new EventEmitter().setMaxListeners(0);
  let appState;

  const setAppState = (state) => {
    appState = state;
    events.emit('change', state);
  };

  const addEventListener = (type, listener) => {
    events.on(type, listener);
    return { remove: () => events.off(type, listener) };
  };

  const openLink = (url) => events.emit('url', { url });

  const gps = createLocationSystem({ isForeground: () => appState === 'active' });
  const parts = {
    gps,
    loginPage: createLoginPage({ setAppState, openLink }),
    map: createMapModules(),
    media: createMediaModules({ setAppState }),
    notifications: createNotificationSystem({ dialogs: gps.dialogs }),
    storage: await createStorage(),
  };

  const modules = {
    ExponentConstants: {
      manifest: JSON.stringify({ scheme: 'treadline', version: '1.2.3', extra: { hasFirebase } }),
    },
    ExpoCrypto: CRYPTO,
    ExpoDocumentPicker: { getDocumentAsync: jest.fn(async () => ({ canceled: true })) },
    ExpoHaptics: { impactAsync: jest.fn(async () => {}) },
    ExpoKeepAwake: { activate: jest.fn(async () => {}), deactivate: jest.fn(async () => {}) },
    ExpoLocalization: {
      getLocales: jest.fn(() => [{ languageTag: 'en-GB', regionCode: 'GB' }]),
      getCalendars: jest.fn(() => [{ uses24hourClock: true }]),
    },
    ExpoSharing: { shareAsync: jest.fn(async () => {}) },
    ExpoSplashScreen: { preventAutoHideAsync: jest.fn(async () => true), hide: jest.fn() },
    ExpoSystemUI: { setBackgroundColorAsync: jest.fn(async () => {}) },
  };

  const startProcess = ({ state = 'active' } = {}) => {
    jest.resetModules();
    loadTextEncodings();
    events.removeAllListeners();
    appState = state;
    const boundary = openNativeBoundary();
    // React Native's scheduler runs these, with no timer.
    globalThis.requestIdleCallback = (work) => Promise.resolve().then(work);
    for (const part of Object.values(parts)) part.install(boundary);
    for (const [name, members] of Object.entries(modules)) boundary.addExpoModule(name, members);

    const { AppState, Linking, Platform } = require('react-native');
    Object.defineProperty(AppState, 'currentState', { get: () => appState });
    Object.assign(AppState, { addEventListener });
    Object.assign(Linking, { addEventListener, getInitialURL: async () => phone.launchUrl });
    if (Platform.OS === 'android')
      Object.defineProperty(Platform, 'Version', { value: androidVersion });
    return boundary;
  };

  const phone = { ...parts, modules, launchUrl: null, openLink, setAppState, startProcess };
  return phone;
};

export const startAdapters = async (options) => {
  const phone = await createPhone(options);
  phone.startProcess();
  return { phone, ...require('../../../src/device/create-adapters.js').createAdapters() };
};
