import { findNativeViews, layOutMaps } from './map.js';
import { nativeLocation } from './location.js';

const BACKEND_URL = 'https://backend.example';
const GRANT = { userId: 7, displayName: 'alice', accessToken: 'app-token', osmToken: 'osm-token' };
const SAFE_AREA = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};
const STEP_DEGREES = 0.00006;
const STEP_MS = 3000;

Object.assign(process.env, {
  EXPO_PUBLIC_BACKEND_URL: BACKEND_URL,
  EXPO_PUBLIC_OSM_URL: 'https://osm.example',
  EXPO_PUBLIC_OSM_CLIENT_ID: 'the-client',
  EXPO_PUBLIC_PRIVACY_POLICY_URL: 'https://treadline.example/privacy',
});

// The connection lasts just long enough to sign in. The browser tests cover the real backend.
const fetchSignInOnly = async (url) => {
  if (url !== `${BACKEND_URL}/auth/callback`) throw new Error('fetch failed: UnknownHostException');
  return { status: 200, text: async () => JSON.stringify(GRANT) };
};

/** Loads index.js in a new process, as the system does, and gives the component it registered. */
export const loadEntry = (phone, options) => {
  const nowMs = Date.now();
  phone.startProcess(options);
  // Forgetting the modules winds Jest's clock back, and so does loading this library.
  require('@testing-library/react-native/pure');
  jest.setSystemTime(nowMs);
  const register = jest.spyOn(require('react-native').AppRegistry, 'registerComponent');
  require('../../../index.js');
  globalThis.fetch = fetchSignInOnly;
  return register.mock.calls.findLast(([name]) => name === 'main')[1]();
};

/** Launches the app with its screens. Use it with Jest's fake timers. */
export const launchApp = async (phone) => {
  const Root = loadEntry(phone);
  const library = require('@testing-library/react-native/pure');
  const screen = library.render(require('react').createElement(Root));
  const root = screen.UNSAFE_root;
  const loadedMaps = new WeakMap();

  const waitMs = (ms) => library.act(() => jest.advanceTimersByTimeAsync(ms));

  const settle = async () => {
    await waitMs(500);
    // A map mounts a moment after its screen, once the tile cache has its size.
    await waitMs(1);
    await library.act(async () => layOutMaps(root));
    for (const map of findNativeViews(root, 'MapView')) {
      if (loadedMaps.get(map) === map.props.mapStyle) continue;
      loadedMaps.set(map, map.props.mapStyle);
      await library.act(async () => map.props.onDidFinishLoadingStyle());
    }
    await waitMs(500);
  };

  const tap = async (name, role = 'button') => {
    library.fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
    await settle();
  };

  const safeArea = root.findByType('RNCSafeAreaProvider');
  library.act(() => safeArea.props.onInsetsChange({ nativeEvent: SAFE_AREA }));
  await settle();
  return { ...library, screen, root, settle, tap };
};

/** Walks north, 6.7 m a step. Each call takes `count` steps and gives their locations. */
export const createWalker = () => {
  let steps = 0;
  return async (count) => {
    const locations = [];
    while (locations.length < count) {
      await jest.advanceTimersByTimeAsync(STEP_MS);
      locations.push(nativeLocation({ latitude: 51.5 + STEP_DEGREES * (steps += 1) }));
    }
    return locations;
  };
};
