import { button, field, radio, tap } from '../../test/browser/support/controls.js';
import { answerLoginPopup } from '../../test/browser/support/phone.js';

export const signIn = async ({ phone, page, servers, look, taps }) => {
  await button(page, 'Sign in with map account').waitFor();
  await look('welcome');
  await taps('Location and privacy');
  await look('privacy');
  await taps('Close');
  await look('denied', {
    prepare: async () => {
      await answerLoginPopup(page.getByRole('button').last(), 'Deny');
      await page.getByTestId('toast').waitFor();
    },
  });

  await phone.signIn();
  await phone.run(({ recorder }) => recorder.record());
  await phone.walk(150);
  phone.allowConsole(/Cannot read properties of null|^Unexpected TypeError/);
  await phone.run(({ preferences }) => preferences.state.setState({ zones: null }));
  await look('crash');
  await phone.run(({ preferences }) => preferences.state.setState({ zones: [] }));
  await taps('Back to the map');

  const headers = { Authorization: `Bearer ${await phone.run(({ auth }) => auth.getToken())}` };
  await fetch(`${servers.backendUrl}/auth/signout`, { method: 'POST', headers });
  await page.getByRole('switch', { name: 'Show nearby traces' }).click();
  await button(page, 'Sign in with map account').waitFor();
  await look('session-ended');
};

export const settings = async ({ phone, page, look, taps }) => {
  await phone.signIn();
  await phone.set({ areAlertsRefused: true });
  await taps('Settings');
  await look('top');
  await radio(page, /Imperial/).click();
  await look('middle', { scrolled: 0.4 });
  await look('end', { scrolled: 1 });
  await taps(/^Default visibility/);
  await look('visibility');
  await taps('Close', 'Export all');
  await look('export');
  await taps('Cancel', 'Sign out');
  await look('sign-out');
  await taps('Cancel', 'Delete my server data');
  await look('erase');
  await taps('Cancel', /^About/);
  await look('about');

  await taps('Back', /^Your presets/);
  await look('no-presets');
  await taps('Add preset');
  await field(page, 'Name').fill('Bookcase');
  await field(page, 'OpenStreetMap tags').fill('amenity=public_bookcase');
  await look('preset-editor');
  await taps('Save');
  await look('presets');
};

export const zones = async ({ phone, page, look, taps, toastBy }) => {
  await phone.set({ permission: 'always' });
  await phone.signIn();
  await phone.seedTrace({ name: 'From home', uploadState: 'uploaded', remoteId: 7 });
  await taps('Zones');
  await look('empty');
  await taps('Add zone at my location');
  await field(page, 'Name').fill('Home');
  await look('editor');
  await field(page, 'Radius').fill('20');
  await look('bad-radius', { prepare: toastBy('common.save') });
  await field(page, 'Radius').fill('200');
  await taps('Back');
  await look('discard');
  await taps('Keep editing', 'Save');
  await button(page, 'Erase').waitFor();
  await look('erase');
  await taps('Keep');
  await look('list');
  await taps('Delete Home');
  await look('delete');
  await tap(page.getByRole('dialog'), 'Cancel');
  await taps(/^Home/);
  await button(page, 'Erase').waitFor();
  await look('contents', { scrolled: 1 });
};
