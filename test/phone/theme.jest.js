import { palettes } from '../../src/config/theme.js';
import { launchApp } from './native/app.js';
import { createPhone } from './native/phone.js';

test('Daylight reaches what the system draws, and a launch goes from the splash straight to it', async () => {
  const phone = await createPhone();
  const { ExpoSplashScreen, ExpoSystemUI } = phone.modules;
  jest.useFakeTimers();
  const first = await launchApp(phone);
  const { Appearance, StatusBar, processColor } = require('react-native');
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  const barStyle = () => first.root.findByType(StatusBar).props.barStyle;
  expect(barStyle()).toBe('light-content');

  await first.tap('Sign in with map account');
  await first.tap('Settings');
  await first.tap('Daylight', 'radio');
  expect(barStyle()).toBe('dark-content');
  expect(setColorScheme).toHaveBeenLastCalledWith('light');
  first.screen.unmount();

  jest.clearAllMocks();
  const second = await launchApp(phone);
  const { calls, invocationCallOrder } = ExpoSystemUI.setBackgroundColorAsync.mock;
  expect(new Set(calls.flat())).toEqual(new Set([processColor(palettes.daylight.screen)]));
  expect(ExpoSplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(ExpoSplashScreen.hide.mock.invocationCallOrder[0]).toBeGreaterThan(invocationCallOrder[0]);
  second.screen.unmount();
});
