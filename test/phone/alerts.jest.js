import { startAdapters } from './native/phone.js';
import { isAndroid } from './native/platform.js';

const TEXTS = { title: 'Recording has stopped', body: 'Open Treadline.' };

afterEach(() => jest.useRealTimers());

test('a refusal of notifications is not asked about again', async () => {
  const { phone, alerts } = await startAdapters();
  phone.notifications.answer = 'denied';
  expect(await alerts.areRefused()).toBe(false);
  await alerts.prepare({ channelName: 'Alerts' });
  await alerts.prepare({ channelName: 'Alerts' });
  expect(phone.gps.dialogs).toEqual(['notifications']);
  expect(await alerts.areRefused()).toBe(true);
});

test('an alert can be pushed back, comes once with a vibration, and can be withdrawn', async () => {
  const { phone, alerts } = await startAdapters();
  const { shown, channels } = phone.notifications;
  jest.useFakeTimers();
  await alerts.prepare({ channelName: 'Alerts' });

  await alerts.schedule('stopped', TEXTS, 60_000);
  jest.advanceTimersByTime(50_000);
  await alerts.schedule('stopped', TEXTS, 60_000);
  jest.advanceTimersByTime(50_000);
  expect([shown(), await alerts.isWaiting('stopped')]).toEqual([[], true]);

  await alerts.schedule('stopped', TEXTS, 0);
  jest.advanceTimersByTime(1000);
  expect(await alerts.isWaiting('stopped')).toBe(false);
  expect(shown()).toMatchObject([{ content: { ...TEXTS, sound: 'default' } }]);
  const channel = channels.get(shown()[0].trigger.channelId);
  expect(channel?.vibrationPattern.length).toBe(isAndroid ? 6 : undefined);

  await alerts.withdraw('stopped');
  expect(shown()).toEqual([]);
});
