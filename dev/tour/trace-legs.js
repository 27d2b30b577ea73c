import { button, field, shown } from '../../test/browser/support/controls.js';
import { townPoints } from '../../test/browser/support/town-trace.js';
import { gpxOf } from '../../test/helpers/gpx-files.js';

const LIBRARY = [
  { seed: 1, name: 'Canal towpath', description: 'Towpath', uploadState: 'uploaded', remoteId: 7 },
  { seed: 2, name: 'Old Town alleys' },
  {
    seed: 3,
    name: 'Quarry',
    description: 'Tracks',
    uploadState: 'failed',
    lastError: 'No connection',
  },
  { seed: 34, name: 'Footpath through the woods, past the mill and back along the river' },
];

const openRow = (page) => page.getByTestId('trace-row').first().click();

const dropFile = (text) => {
  const dataTransfer = new DataTransfer();
  dataTransfer.items.add(new File([text], 'log.gpx'));
  dataTransfer.items.add(new File(['.FIT'], 'ride.fit'));
  window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
};

export const library = async ({ phone, page, look, taps }) => {
  await phone.signIn();
  await taps('Traces');
  await look('empty');
  for (const trace of LIBRARY) await phone.seedTrace(trace);
  await look('list');
  await taps('Select', 'Select all');
  await look('selection');
  await taps('Tags');
  await look('tags');
  await taps('Close', 'Delete');
  await look('delete');
  await taps('Cancel', /^Upload \d/);
  await look('describe');
  await field(page, 'Description').fill('Weekend survey');
  await taps('Save and upload');
  await button(page, 'Publish it').waitFor();
  await look('frequent-place');
  await taps('Cancel', 'Back');
  await page.evaluate(dropFile, gpxOf(townPoints({ seed: 9 })).slice(0, -40));
  await page.getByText('was not imported').waitFor();
  await look('import');
};

export const review = async ({ phone, page, look, taps }) => {
  await phone.signIn();
  await taps('Record', 'Continue', 'Got it');
  await phone.walk(500);
  await taps('Marker', 'Bench');
  await phone.walk(900);
  await taps('Stop', 'Stop and save');
  await button(page, 'Upload').waitFor();
  await look('top');
  await look('middle', { scrolled: 0.5 });
  await look('end', { scrolled: 1 });
  await taps('Hide the ends');
  await look('hide-ends');
  await taps('Close', 'Rename');
  await look('rename');
  await taps('Cancel', 'Share');
  await look('share');
  await taps('Close', 'Delete');
  await look('delete');
  await taps('Cancel', 'Trim');
  await look('trim');
  await taps('Back', /^Check against the map/);
  await page.getByText('follows no mapped way').last().waitFor();
  await look('map-check');
};

export const upload = async ({ phone, page, look, taps }) => {
  const points = townPoints({ seed: 9, lengthM: 3200 });
  await phone.signIn();
  await phone.seedTrace({ points });
  await phone.run(
    ({ preferences }, { lat, lon }) =>
      preferences.saveZone({ name: 'Home', lat, lon, radiusM: 150 }),
    points[0],
  );
  await taps('Traces');
  await openRow(page);
  await taps('Upload');
  await look('description-required');
  await field(page, 'Description').fill('Unmapped footpath');
  await phone.set({ isOffline: true });
  await taps('Upload');
  await button(page, 'Retry').waitFor();
  await look('failed');
  await phone.set({ isOffline: false });
  await taps('Retry');
  await shown(page, 'Uploaded').waitFor();
  await look('done', { scrolled: 0 });
  await look('receipt', { scrolled: 0.5 });
};
