import { button, tap } from './support/controls.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { mapScreen } from './support/map-screen.js';

const BATTERY_SETTINGS = 'Exempt Treadline from battery saving';

test.use({ phoneOptions: { viewport: { width: 320, height: 568 } } });
test.beforeEach(({ phone }) => phone.signIn());

test('denied access disables Record, and "while using" is warned about', async ({
  phone,
  page,
}) => {
  const { status, recordFirstTrace } = mapScreen(phone);
  await expect(button(page, 'Record')).toBeEnabled();
  expect((await phone.read()).permission).toBe('undetermined');
  await phone.set({ promptAnswer: 'denied' });
  await tap(page, 'Record');
  await tap(page, 'Continue');
  await expect(page.getByText('Location access is denied')).toBeVisible();
  await expect(button(page, 'Record')).toBeDisabled();
  await expectAccessible(phone);

  await tap(page, 'Open settings');
  expect((await phone.read()).isInSettings).toBe(true);
  await phone.set({ permission: 'whileUsing', promptAnswer: 'whileUsing', isBackground: false });
  const warning = page.getByText('Background recording will stop');
  await expect(warning).toBeVisible();
  await tap(page, 'Dismiss');
  await expect(warning).toBeHidden();

  await recordFirstTrace();
  await expect(status).toHaveText('Recording');
  await expect(warning).toBeVisible();
  await expect(button(page, 'Stop')).toBeInViewport({ ratio: 1 });
  await expectAccessible(phone);
});

test('while nothing is being stored, the Map says why', async ({ phone, page }) => {
  const { status, figure, recordFirstTrace } = mapScreen(phone);
  const screen = page.getByRole('main');
  await recordFirstTrace();
  await expect(screen).toContainText('Waiting for GPS');
  await phone.walk(20);
  await expect(screen).not.toContainText('Waiting for GPS');
  await expect(figure('speed')).toContainText('km/h');

  await phone.loseSignal(30);
  await expect(screen).toContainText('Waiting for GPS');
  for (const name of ['speed', 'elevation', 'accuracy']) {
    await expect(figure(name)).toHaveAccessibleName(/no reading/);
  }

  const reasons = [
    [{ accuracyM: 48 }, '48 m now; points need 30 m or better.'],
    [{ isPrecise: false }, 'Approximate location only'],
    [{ isEnabled: false }, 'Location is switched off'],
    [{ isEnabled: true, permission: 'denied' }, 'Location permission withdrawn'],
  ];
  for (const [condition, reason] of reasons) {
    await phone.set(condition);
    await phone.stand(2);
    await expect(screen).toContainText(reason);
  }
  await expect(status).toHaveText('Not recording');
  await expectAccessible(phone);

  // A browser's disk cannot be filled on demand; the recorder's own tests cause these for real.
  const faults = {
    storageFull: 'Storage is full',
    storageFailed: 'Points cannot be saved',
    zonesUnreadable: 'Your zones cannot be read',
  };
  for (const [fault, reason] of Object.entries(faults)) {
    await phone.run(({ recorder }, problem) => {
      const reading = { ...recorder.readLive(), problem };
      recorder.readLive = () => reading;
    }, fault);
    await expect(screen).toContainText(reason);
  }
});

test('a kill and each stretch lost in the background are explained', async ({ phone, page }) => {
  const { status, figure, recordFirstTrace } = mapScreen(phone);
  await recordFirstTrace();
  await phone.walk(50);
  await phone.kill();
  const killedNotice = page.getByText(/The app was closed on .*\d:\d\d/);
  await expect(killedNotice).toBeVisible();
  await expect(status).toHaveText('Paused');
  await expect(button(page, BATTERY_SETTINGS)).toBeVisible();
  await expect(figure('distance')).toContainText('0.05 km');
  await expectAccessible(phone);

  await tap(page, 'Resume');
  await expect(killedNotice).toBeHidden();
  await phone.walk(50);
  await expect(figure('distance')).toContainText(/0\.(09|10) km/);

  await phone.set({ isBackground: true });
  await phone.set({ accuracyM: 40 });
  await phone.walk(1000);
  expect((await phone.read()).alertsOnShow).toMatchObject([{ title: 'Nothing is being saved' }]);
  await phone.set({ accuracyM: 5 });
  await phone.walk(100);
  await phone.loseSignal(300);
  await phone.set({ isBackground: false });
  await expect(page.getByText(/^12 minutes from .*: accuracy was too low/)).toBeVisible();
  await expect(page.getByText(/^5 minutes from .*: the phone gave no GPS/)).toBeVisible();
  await expect(status).toHaveText('Not saving points');
  await phone.walk(50);
  await expect(status).toHaveText('Recording');
  await expectAccessible(phone);
  await phone.screenshot('losses');
  await tap(page, 'Dismiss');
  await expect(button(page, BATTERY_SETTINGS)).toBeHidden();
});
