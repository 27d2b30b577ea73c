import { button, field, shown } from '../../test/browser/support/controls.js';
import { townPoints } from '../../test/browser/support/town-trace.js';
import { gpxOf } from '../../test/helpers/gpx-files.js';

/** Three share a route, so that Upload asks about its ends. */
const LIBRARY = [
  {
    seed: 1,
    name: 'Canal towpath',
    description: 'Towpath',
    uploadState: 'uploaded',
    remoteId: 7,
    remoteStatus: 'published',
  },
  { seed: 2, name: 'Old Town alleys' },
  {
    seed: 2,
    startMs: Date.parse('2026-05-04T09:00:00Z'),
    name: 'Quarry',
    description: 'Tracks',
    uploadState: 'failed',
    lastError: 'No connection',
  },
  {
    seed: 2,
    startMs: Date.parse('2026-06-04T09:00:00Z'),
    name: 'Footpath through the woods, past the mill and back along the river',
  },
];

const WORDY_METADATA = `<metadata><name>2026-05-03_09-00-00_Footpath_through_the_woods_past_the_mill</name>
  <desc>From my house to the mill, and back along the river</desc><keywords>foot, stiles</keywords></metadata>`;

const addHome = ({ preferences }, { lat, lon, radiusM }) =>
  preferences.saveZone({ name: 'Home', lat, lon, radiusM });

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
  await taps('Close', 'Full-screen map');
  await look('full-screen-map');
  await taps('Back', 'More actions');
  await look('menu');
  await taps('Rename');
  await look('rename');
  await taps('Cancel', 'Share');
  await look('share');
  await taps('Close', 'More actions', 'Delete');
  await look('delete');
  await taps('Cancel', 'More actions', 'Trim');
  await look('trim');
  await taps('Back', /^Check against the map/);
  await page.getByText('follows no mapped way').last().waitFor();
  await look('map-check');
};

export const upload = async ({ phone, page, servers, look, taps }) => {
  const points = townPoints({ seed: 9, lengthM: 3200 });
  await phone.signIn();
  await phone.seedTrace({ points });
  for (const trace of LIBRARY.slice(0, 3)) await phone.seedTrace(trace);
  await phone.run(addHome, { ...points[0], radiusM: 150 });
  await taps('Traces');
  await openRow(page);
  await taps('Upload');
  await look('description-required');
  await field(page, 'Description').fill('Unmapped footpath');
  await field(page, 'Tags').fill('foot, St. Ives');
  await look('refused-tag');
  await field(page, 'Tags').fill('foot, woods');
  await taps('Hide the ends', 'Trim this trace');
  await look('hidden', { scrolled: 0.5 });
  await phone.set({ isOffline: true });
  await taps('Upload');
  await button(page, 'Retry').waitFor();
  await look('failed', { scrolled: 0 });
  await phone.set({ isOffline: false });
  await taps('Retry');
  await shown(page, 'Uploaded').waitFor();
  await look('done', { scrolled: 0 });
  await servers.osm.finishImports();
  await shown(page, 'View on OpenStreetMap').waitFor();
  await look('receipt', { scrolled: 0.4 });
};

export const setbacks = async ({ phone, page, servers, look, taps }) => {
  phone.allowConsole(/409/);
  const points = townPoints({ seed: 2, lengthM: 400 });
  await phone.signIn();
  await taps('Settings', /^Default description/);
  await field(page, 'Description').fill('Survey on foot');
  await look('default-words');
  await taps('Save', 'Back');
  await page.evaluate(dropFile, gpxOf(points).replace('<trk>', `${WORDY_METADATA}<trk>`));
  await taps('Show my traces');
  await openRow(page);
  await look('imported');
  await taps('More actions');
  await page.getByRole('switch', { name: /^Keep on phone/ }).click();
  await taps('Close');
  await look('kept');
  await taps('Allow upload', 'Upload');
  await look('imported-words');
  servers.osm.fault('upload', 'listLater');
  await taps('Save and upload');
  await button(page, 'Retry').waitFor();
  await look('may-be-online');
  await look('may-be-online-form', { scrolled: 0.5 });
  const block = townPoints({ seed: 3, lengthM: 300 });
  await phone.seedTrace({ points: block, description: 'Round the block' });
  await phone.run(addHome, { ...block[0], radiusM: 600 });
  await taps('Back', /^Town walk/, 'Upload');
  await button(page, 'Retry').waitFor();
  await look('all-hidden');
};
