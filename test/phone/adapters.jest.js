import { createPhone, startAdapters } from './native/phone.js';

test('tokens can be read while the phone is locked', async () => {
  const { phone, secrets } = await startAdapters();
  await secrets.set('treadline.token', 'secret');
  phone.storage.isLocked = true;
  expect(await secrets.get('treadline.token')).toBe('secret');

  phone.storage.isLocked = false;
  await secrets.remove('treadline.token');
  expect(await secrets.get('treadline.token')).toBeNull();
});

test('the database has its own connection, in the folder that is kept out of backups', async () => {
  const { phone, openDatabase } = await startAdapters();
  const database = await openDatabase();

  expect(await database.getAllAsync('SELECT ? + 1 AS sum', [2])).toEqual([{ sum: 3 }]);
  expect(phone.storage.openedDatabases).toEqual([
    { path: '/documents/SQLite/treadline.db', options: { useNewConnection: true } },
  ]);
});

test('room is set aside beside the database, whole or not at all', async () => {
  const { diskReserve } = await startAdapters();
  const { File, Paths } = require('expo-file-system');
  const file = new File(Paths.document, 'SQLite', 'reserve');
  await diskReserve.hold();
  expect(file.size).toBe(8 * 1024 * 1024);
  await diskReserve.release();
  expect(file.exists).toBe(false);

  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });
  await diskReserve.hold();
  expect(file.exists).toBe(false);
});

test('an inactive app is in the foreground, and only real changes are reported', async () => {
  const { phone, appState } = await startAdapters();
  const heard = [];
  const unsubscribe = appState.subscribe((isShown) =>
    heard.push([isShown, appState.isForeground()]),
  );

  ['inactive', 'active', 'inactive', 'background', 'inactive', 'active'].forEach(phone.setAppState);
  unsubscribe();
  phone.setAppState('background');

  expect(heard).toEqual([
    [false, false],
    [true, true],
  ]);
});

test('the screen lock and haptics reach the phone, and their failure reaches nobody', async () => {
  const { phone, keepAwake, haptics } = await startAdapters();
  const { ExpoKeepAwake, ExpoHaptics } = phone.modules;
  ExpoKeepAwake.deactivate.mockRejectedValue(new Error('The activity is no longer available'));
  ExpoHaptics.impactAsync.mockRejectedValue(new Error('No vibrator'));

  await keepAwake.set(true);
  await keepAwake.set(false);
  await haptics.tick();

  expect(ExpoKeepAwake.activate.mock.calls).toEqual([['recording']]);
  expect(ExpoKeepAwake.deactivate.mock.calls).toEqual([['recording']]);
  expect(ExpoHaptics.impactAsync).toHaveBeenCalledTimes(1);
});

test("languages come in the user's order, and the region is the phone's own setting", async () => {
  const { phone, deviceLanguages, deviceRegion } = await startAdapters();
  const locales = [{ languageTag: 'ca-ES', regionCode: 'MX' }, { languageTag: 'es-MX' }];
  phone.modules.ExpoLocalization.getLocales.mockReturnValue(locales);
  expect(deviceLanguages()).toEqual(['ca-ES', 'es-MX']);
  expect(deviceRegion()).toEqual({ regionCode: 'MX', uses24HourClock: true });
});

describe('crash reports', () => {
  const withConstants = (constants, methods) => ({ ...methods, getConstants: () => constants });

  test('a build without Firebase never asks for its native modules', async () => {
    (await createPhone()).startProcess();
    const lookUp = jest.spyOn(require('react-native').TurboModuleRegistry, 'get');

    await require('../../src/device/create-adapters.js').createAdapters().crashReports.setUserId(7);

    expect(lookUp.mock.calls.flat().filter((name) => name.includes('RNFB'))).toEqual([]);
  });

  test('with Firebase, crashes are caught from launch and carry the user id until sign-out', async () => {
    const { addTurboModule } = (await createPhone({ hasFirebase: true })).startProcess();
    const app = { appConfig: { name: '[DEFAULT]' }, options: {} };
    const setUserId = jest.fn(async () => null);
    addTurboModule(
      'NativeRNFBTurboApp',
      withConstants(
        { NATIVE_FIREBASE_APPS: [app], FIREBASE_RAW_JSON: '{}' },
        { addListener: () => {}, removeListeners: () => {} },
      ),
    );
    addTurboModule(
      'NativeRNFBTurboCrashlytics',
      withConstants({ isCrashlyticsCollectionEnabled: true }, { setUserId }),
    );
    const handlerBefore = ErrorUtils.getGlobalHandler();

    const { crashReports } = require('../../src/device/create-adapters.js').createAdapters();
    expect(ErrorUtils.getGlobalHandler()).not.toBe(handlerBefore);

    await crashReports.setUserId(7);
    await crashReports.setUserId(null);
    expect(setUserId.mock.calls).toEqual([['7'], ['']]);
  });
});
