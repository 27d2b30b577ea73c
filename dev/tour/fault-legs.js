import { button, shown } from '../../test/browser/support/controls.js';
import { lockStorage } from '../../test/browser/support/locked-storage.js';

export const mapFaults = async ({ phone, page, look, taps }) => {
  await phone.signIn();
  await phone.set({ hasRealMaps: true });
  await phone.kill();
  await page.context().clearPermissions();
  await taps('Record', 'Continue', 'Got it');
  await phone.walk(200);
  await taps('Photo');
  await button(page, 'Open settings').waitFor();
  await look('camera-denied');
  await taps('Cancel');
  const chooseStyle = (id) =>
    phone.run(({ preferences }, mapStyle) => preferences.changeSettings({ mapStyle }), id);
  await chooseStyle('openTopo');
  await page.getByText('out of reach').waitFor();
  await look('no-tiles');
  await page.getByRole('link', { name: /SRTM/ }).click();
  await look('credits');
  await taps('Close');
  await chooseStyle('topoRaster');
  await look('no-key');
  await taps('Stop', 'Stop and save');
  await button(page, 'Upload').waitFor();
  await look('no-key-on-trace');
};

export const dataFaults = async ({ phone, page, look, taps }) => {
  await page.route('**/sync', (route) => route.abort());
  await phone.signIn();
  await shown(page, 'Your zones have not arrived').waitFor();
  await look('zones-due');
  await taps('Zones');
  await look('zones-due-list');
  await taps('Back', 'Settings');
  await look('not-synced', { scrolled: 1 });

  await phone.run(({ ownerId, adapters }) =>
    adapters.keyValue.setItem(`treadline.preferences.${ownerId}`, '{'),
  );
  await phone.kill();
  await taps('Settings');
  await look('unreadable-settings');

  await page.addInitScript(lockStorage);
  await phone.kill();
  await button(page, 'Retry').waitFor();
  await look('failed-start');
};
