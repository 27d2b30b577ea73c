import { button, radio, tap } from './support/controls.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { mapScreen } from './support/map-screen.js';
import { answerLoginPopup } from './support/phone.js';

const NO_TRACES = 'No traces yet; tap Record on the map';

const signInButton = (page) => button(page, 'Sign in with map account');

test('acceptance check 1: Sign in', async ({ phone, page }) => {
  await expect(page.getByText(/drain the battery heavily/)).toBeVisible();
  await expect(button(page, 'Record')).toHaveCount(0);
  await expectAccessible(phone);

  await answerLoginPopup(signInButton(page), 'Continue as alice');
  await expect(button(page, 'Record')).toBeVisible();
  await tap(page, 'Traces');
  await expect(page.getByText(NO_TRACES)).toBeVisible();
});

test('each way that signing in fails leaves the user there with a toast', async ({
  phone,
  page,
}) => {
  const expectToast = async (text) => {
    await expect(page.getByTestId('toast')).toContainText(text);
    await expect(signInButton(page)).toHaveAttribute('aria-busy', 'false');
  };

  const [popup] = await Promise.all([page.waitForEvent('popup'), signInButton(page).click()]);
  await popup.close();
  await expectToast('cancelled');

  await answerLoginPopup(signInButton(page), 'Deny');
  await expectToast('denied');
  await expectAccessible(phone);

  const BACKENDS = {
    'did not accept': (route) => route.fulfill({ status: 401, json: { code: 'unauthorized' } }),
    'No connection': (route) => route.abort('connectionrefused'),
    'took too long': () => page.clock.fastForward(15_000),
  };
  await page.clock.install();
  for (const [text, answer] of Object.entries(BACKENDS)) {
    await page.route('**/auth/callback', answer, { times: 1 });
    await answerLoginPopup(signInButton(page), 'Continue as alice');
    await expectToast(text);
  }
});

test('privacy can be read first, and Sign out lets the next person choose an account', async ({
  phone,
  page,
}) => {
  await tap(page, 'Location and privacy');
  await expect(page.getByRole('dialog')).toContainText('even when the app is closed');
  await page.getByRole('link', { name: 'Privacy policy' }).click();
  expect((await phone.read()).events.at(-1).value).toMatch(/\/privacy$/);
  await tap(page, 'Close');

  await phone.signIn('alice');
  await phone.run(({ auth }) => auth.signOut());
  await phone.kill();
  await expect(page.getByText('first ask you to log out')).toBeVisible();
  await phone.screenshot('signed-out');
  expect(await page.context().cookies()).toMatchObject([{ value: 'alice' }]);
  const [popup] = await Promise.all([page.waitForEvent('popup'), signInButton(page).click()]);
  await button(popup, 'Log out').click();
  await Promise.all([popup.waitForEvent('close'), button(popup, 'Continue as bob').click()]);
  await expect(button(page, 'Record')).toBeVisible();
  expect(await phone.run(({ auth }) => auth.state.getState().account.displayName)).toBe('bob');
});

test("the language starts as the phone's, and a choice is remembered", async ({ newPhone }) => {
  const { page, kill } = await newPhone({ locale: 'es-MX' });
  await expect(page.getByRole('button', { name: /^Entrar con/ })).toBeVisible();
  await radio(page, 'English').click();
  await expect(signInButton(page)).toBeVisible();
  await kill();
  await expect(signInButton(page)).toBeVisible();
});

test('a rejected token leads to Sign-in while the recording goes on, for its owner only', async ({
  phone,
  page,
  servers,
}) => {
  await phone.signIn();
  await phone.run(({ recorder }) => recorder.record());
  await phone.walk(50);
  const headers = { Authorization: `Bearer ${await phone.run(({ auth }) => auth.getToken())}` };
  await fetch(`${servers.backendUrl}/auth/signout`, { method: 'POST', headers });
  await page.getByRole('switch', { name: 'Show nearby traces' }).click();

  await expect(page.getByText('Your session has ended', { exact: true })).toBeVisible();
  await phone.walk(150);
  const { status, figure } = mapScreen(phone);
  await expect(figure('distance')).toContainText(/0\.(19|20)/);
  await phone.set({ isBackground: true, hasScreens: false });
  await phone.walk(50);
  await phone.set({ isBackground: false });
  await expect(figure('distance')).toContainText(/0\.2[45]/);

  await phone.set({ isBackground: true, hasScreens: false });
  await phone.kill();
  await expect
    .poll(phone.read)
    .toMatchObject({ alertsOnShow: [{ title: 'Recording has stopped' }] });
  await phone.set({ isBackground: false });
  await expect(page.getByText('Recording was interrupted')).toBeVisible();
  await phone.set({ isEnabled: false });
  await expect(page.getByText('Location is switched off')).toBeVisible();
  await expect(button(page, 'Open settings')).toBeVisible();
  await tap(page, 'Resume');
  await expect(status).toHaveText('Not recording');
  await expectAccessible(phone);
  await phone.screenshot('session-ended');
  await tap(page, 'Stop');
  await expect(page.getByRole('dialog', { name: 'Stop recording?' })).toBeVisible();
  await expectAccessible(phone);
  await tap(page, 'Stop and save');
  await expect(page.getByTestId('toast')).toContainText('Trace saved');

  await phone.signIn('bob');
  expect(await phone.run(({ traces }) => traces.list())).toEqual([]);
  await phone.run(({ auth }) => auth.signOut());
  await phone.signIn('alice');
  const [trace] = await phone.run(({ traces }) => traces.list());
  expect(trace.distanceM).toBeGreaterThan(185);
});
