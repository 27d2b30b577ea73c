import { nativeLocation } from './native/location.js';
import { startAdapters } from './native/phone.js';
import { isAndroid, onAndroid, onIos } from './native/platform.js';

const NOTIFICATION = { notificationTitle: 'Recording', notificationBody: 'Tap to open' };

describe('access', () => {
  test('asks for foreground, for background only if that is wanted, and each once', async () => {
    const { phone, location } = await startAdapters();
    expect((await location.getAccess()).permission).toBe('undetermined');

    expect((await location.requestAccess('whileUsing')).permission).toBe('whileUsing');
    await location.requestAccess('always');

    expect(await location.requestAccess('always')).toEqual({
      permission: 'always',
      isPrecise: true,
      isEnabled: true,
    });
    expect(phone.gps.dialogs).toEqual(['foreground', 'background']);
  });

  test('a refusal is reported, and nothing more is asked', async () => {
    const { phone, location } = await startAdapters();
    phone.gps.answers.foreground = 'denied';

    expect((await location.requestAccess('always')).permission).toBe('denied');
    expect((await location.getAccess()).permission).toBe('denied');
    expect(phone.gps.dialogs).toEqual(['foreground']);
  });

  test('tells while-using, approximate and switched-off location apart', async () => {
    const { phone, location } = await startAdapters();
    phone.gps.answers.background = 'denied';
    await location.requestAccess('always');
    Object.assign(phone.gps, { isPrecise: false, isEnabled: false });

    expect(await location.getAccess()).toEqual({
      permission: 'whileUsing',
      isPrecise: false,
      isEnabled: false,
    });
  });

  onAndroid('a lapsed "Only this time" may be asked again, unlike a final refusal', async () => {
    const { phone, location } = await startAdapters();
    phone.gps.foreground = 'denied';
    expect((await location.getAccess()).permission).toBe('undetermined');
    phone.gps.canAskAgain = false;
    expect((await location.getAccess()).permission).toBe('denied');
  });

  onAndroid('a dismissed first dialog is no refusal', async () => {
    const { phone, location } = await startAdapters();
    phone.gps.answers.foreground = 'dismissed';
    expect((await location.requestAccess('always')).permission).toBe('undetermined');
    phone.gps.answers.foreground = 'granted';
    expect((await location.requestAccess('always')).permission).toBe('always');
  });

  onAndroid(
    'Open settings asks again first, since a refusal may have been a dismissal',
    async () => {
      const { phone, ...adapters } = await startAdapters();
      Object.assign(phone.gps, { foreground: 'denied', canAskAgain: false });
      const position = require('../../src/services/recorder/position.js').createPosition(adapters);
      expect((await position.refreshAccess()).permission).toBe('denied');

      await position.openSettings();

      expect(position.state.getState().access.permission).toBe('whileUsing');
      expect(require('react-native').Linking.openSettings).not.toHaveBeenCalled();
    },
  );

  test('only Android has pages of its own for the location switch and the battery', async () => {
    const { location } = await startAdapters();
    const { sendIntent, openSettings } = require('react-native').Linking;
    sendIntent.mockResolvedValue(null);
    for (const page of ['app', 'location', 'battery']) await location.openSettings(page);
    expect(location.hasBatterySettings).toBe(isAndroid);
    expect(openSettings).toHaveBeenCalledTimes(isAndroid ? 1 : 3);
    expect(/LOCATION_SOURCE.*BATTERY_OPTIMIZATION/.test(sendIntent.mock.calls)).toBe(isAndroid);
  });
});

describe('updates', () => {
  test('asks for every fix, unpaused, with a notification that survives a swipe', async () => {
    const { phone, location } = await startAdapters();
    await location.requestAccess('always');
    await location.startUpdates(NOTIFICATION);

    const { Accuracy, ActivityType } = require('expo-location');
    expect(phone.gps.tasks.get('treadline-recording')).toEqual({
      accuracy: Accuracy.Highest,
      activityType: ActivityType.Other,
      distanceInterval: 0,
      timeInterval: 1000,
      deferredUpdatesInterval: isAndroid ? 5000 : undefined,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { ...NOTIFICATION, killServiceOnDestroy: false },
    });
  });

  test('stopping twice is harmless', async () => {
    const { phone, location } = await startAdapters();
    await location.requestAccess('always');
    await location.startUpdates(NOTIFICATION);
    await location.stopUpdates();
    await location.stopUpdates();
    expect(phone.gps.tasks.size).toBe(0);
  });

  test('the dot is watched without the task, until it is stopped', async () => {
    const { phone, location } = await startAdapters();
    const onFix = jest.fn();
    const stop = await location.watchPosition(onFix);
    phone.gps.moveDot(nativeLocation({}, 1000));
    stop();

    expect(onFix.mock.calls).toEqual([
      [
        {
          timeMs: 1000,
          lat: 51.5,
          lon: -0.12,
          ele: null,
          accuracyM: 5,
          eleAccuracyM: null,
          speedMs: 1.4,
        },
      ],
    ]);
    expect([phone.gps.watches.size, phone.gps.tasks.size]).toEqual([0, 0]);
  });
});

describe('fixes from the task', () => {
  let gps;
  const received = jest.fn();

  const convert = async (coords, timestamp) => {
    received.mockClear();
    await gps.deliver([nativeLocation(coords, timestamp)]);
    return received.mock.lastCall[0][0];
  };

  beforeAll(async () => {
    const { phone, location } = await startAdapters();
    ({ gps } = phone);
    require('../../src/device/location.js').defineRecordingTask(received);
    await location.requestAccess('always');
    await location.startUpdates(NOTIFICATION);
  });

  // The geoid lies above the ellipsoid in London, and furthest below it south of Sri Lanka.
  test.each([
    [51.5, -0.12, 54],
    [4.75, 78.75, 207],
    [0, 180, 79],
    [0, -180, 79],
    [-90, 0, 129.5],
  ])(
    '100 m above the ellipsoid at %d, %d is %d m above the sea',
    async (latitude, longitude, ele) => {
      expect((await convert({ latitude, longitude, altitude: 100 })).ele).toBeCloseTo(ele, 0);
    },
  );

  test('an altitude comes with its accuracy', async () => {
    expect((await convert({ altitudeAccuracy: 7.5 })).eleAccuracyM).toBe(7.5);
  });

  test('times are whole milliseconds', async () => {
    expect((await convert({}, 1_800_000_000_000.6)).timeMs).toBe(1_800_000_000_001);
  });

  test('unknown values become null', async () => {
    const unknown = isAndroid ? 0 : -1;
    const coords = { altitude: 0, altitudeAccuracy: unknown, accuracy: unknown, speed: unknown };
    expect(await convert(coords)).toMatchObject({ ele: null, accuracyM: null, speedMs: null });
  });

  onIos('standing still is a speed, and an altitude with no accuracy is not one', async () => {
    expect(await convert({ speed: 0, altitudeAccuracy: -1 })).toMatchObject({
      speedMs: 0,
      ele: null,
    });
  });

  onAndroid('an altitude with no accuracy is kept', async () => {
    expect(await convert({ altitudeAccuracy: 0 })).toMatchObject({
      ele: expect.closeTo(20, 0),
      eleAccuracyM: null,
    });
  });

  test('an impossible position costs the rest of its batch nothing', async () => {
    await gps.deliver([{ latitude: 120 }, { latitude: NaN }, {}].map((at) => nativeLocation(at)));
    expect(received.mock.lastCall[0].map(({ ele }) => ele)).toEqual([
      null,
      null,
      expect.closeTo(20, 0),
    ]);
  });

  test('an error event is an empty batch', async () => {
    await gps.deliverError();
    expect(received).toHaveBeenLastCalledWith([]);
  });
});
