import { button, field } from '../../test/browser/support/controls.js';
import { TOWN_CENTER } from '../town/town.js';

export const recording = async ({ phone, page, look, taps }) => {
  await phone.signIn();
  await look('first-launch');
  await taps('Map style');
  await look('styles');
  await taps('Close', 'Record');
  await look('disclosure');
  await taps('Continue');
  await button(page, 'Got it').waitFor();
  await look('battery-note');
  await taps('Got it');
  await phone.walk(420);
  await look('recording');
  await taps('Large figures');
  await look('large-figures');
  await taps('Large figures', 'Menu');
  await look('menu');
  await taps('Close', 'Pause');
  await look('paused');
  await taps('Stop');
  await look('stop');
  await taps('Cancel', 'Resume');
  await phone.run(
    ({ preferences }, { lat, lon }) =>
      preferences.saveZone({ name: 'Home', lat, lon, radiusM: 80 }),
    (await phone.read()).place,
  );
  await phone.stand(10);
  await look('in-zone');
  await taps('Stop', 'Stop and save', 'Back');
  await look('idle');
};

export const notices = async ({ phone, page, look, taps, toastBy }) => {
  await phone.signIn();
  await phone.set({ promptAnswer: 'denied' });
  await taps('Record', 'Continue');
  await look('denied');
  await phone.set({ permission: 'whileUsing', promptAnswer: 'whileUsing' });
  await taps('Record', 'Continue', 'Got it');
  await phone.walk(50);
  await phone.kill();
  await button(page, 'Resume').waitFor();
  await look('interrupted');
  await taps('Resume');
  await phone.set({ accuracyM: 48 });
  await phone.walk(50);
  await page.getByRole('switch', { name: 'Show nearby traces' }).click();
  await phone.map.panTo({ zoom: 7 });
  await look('crowded', { prepare: toastBy('markers.capture.marker') });
  await taps(/more notice/);
  await look('all');
};

export const survey = async ({ phone, page, look, taps }) => {
  const keepOpen = () => page.getByTestId('capture-status').click();
  await phone.signIn();
  await taps('Record', 'Continue', 'Got it');
  await phone.stand(3);
  await taps('Marker', 'Bench', 'Stop');
  await look('too-short');
  await taps('Keep recording');
  await phone.walk(40);
  await taps('Marker');
  await keepOpen();
  await look('presets');
  await taps('Search presets');
  await field(page, 'Search presets').fill('ba');
  await look('search');
  await taps('Shop: Bakery');
  await keepOpen();
  await look('saved');
  const { place } = await phone.read();
  await phone.walk(40);
  await taps('Number', '1', '2', 'Left 12');
  await look('house-numbers');
  await taps('Letters');
  await look('house-letters');
  await taps('Close', 'Photo');
  await button(page, 'Take photo').click({ trial: true });
  await look('camera');
  await taps('Take photo', 'Voice');
  await button(page, 'Save voice note').click({ trial: true });
  await look('voice');
  await taps('Discard');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });

  await phone.map.longPress(place);
  await look('long-press');
  await taps('Marker here');
  await field(page, 'Note').fill('Locked at night');
  await look('marker');
  await taps('Done');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await phone.map.press(place);
  await look('which-marker');
  await taps(/^Shop: Bakery/, 'Delete');
  await look('delete-marker');
  await taps('Cancel', 'Move');
  await look('move');
};

export const nearby = async ({ phone, page, servers, look, taps }) => {
  await phone.signIn();
  const { id } = await phone.seedTrace({ description: 'Old Town alleys' });
  await phone.run(({ uploader }, traceId) => uploader.upload(traceId), id);
  await servers.osm.finishImports();
  await phone.map.panTo({ center: [TOWN_CENTER.lon, TOWN_CENTER.lat], zoom: 13 });
  await taps('Nearby');
  await button(page, /in this view/)
    .first()
    .click();
  await look('traces');
  await phone.map.panTo({ zoom: 7 });
  await look('too-large');
  await phone.set({ isOffline: true });
  await phone.map.panTo({ center: [TOWN_CENTER.lon + 1, TOWN_CENTER.lat], zoom: 14 });
  // Each look changes the view's size, which loads it again.
  await look('offline', { prepare: () => page.getByRole('alert').waitFor() });
};
