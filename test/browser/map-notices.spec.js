import { button, tap } from './support/controls.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { mapScreen } from './support/map-screen.js';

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
  await expect(page.getByText('Location access is denied')).toBeVisible();
  await expect(button(page, 'Record')).toBeDisabled();
  await expectAccessible(phone);

  await tap(page, 'Open settings');
  expect((await phone.read()).isInSettings).toBe(true);
  await phone.set({ permission: 'whileUsing', isBackground: false });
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

test('while nothing is being stored, the dashboard says why', async ({ phone }) => {
  const { dashboard, figure, recordFirstTrace } = mapScreen(phone);
  await recordFirstTrace();
  await expect(dashboard).toContainText('Waiting for GPS');
  await phone.walk(20);
  await expect(dashboard).not.toContainText('Waiting for GPS');
  await expect(figure('speed')).toContainText('km/h');

  await phone.loseSignal(30);
  await expect(dashboard).toContainText('Waiting for GPS');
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
    await expect(dashboard).toContainText(reason);
  }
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
    await expect(dashboard).toContainText(reason);
  }
});

test('a kill and a gap in the background are both explained', async ({ phone, page }) => {
  const { status, figure, recordFirstTrace } = mapScreen(phone);
  await recordFirstTrace();
  await phone.walk(50);
  await phone.kill();
  const killedNotice = page.getByText(/The app was closed on .*\d:\d\d/);
  await expect(killedNotice).toBeVisible();
  await expect(status).toHaveText('Paused');
  await expect(figure('distance')).toContainText('0.05 km');
  await expectAccessible(phone);

  await tap(page, 'Resume');
  await expect(killedNotice).toBeHidden();
  await phone.walk(50);
  await expect(figure('distance')).toContainText(/0\.(09|10) km/);

  await phone.set({ isBackground: true });
  await phone.loseSignal(300);
  await phone.set({ isBackground: false });
  // The first fixes wait a moment, in case the missing ones are only late.
  await phone.stand(1);
  await phone.stand(5);
  await expect(page.getByText('No GPS for 5 minutes in the background')).toBeVisible();
  await expect(page.getByText(/battery settings/)).toBeVisible();
  await tap(page, 'Dismiss');
  await expect(page.getByText(/battery settings/)).toBeHidden();
});
