import { readFile } from 'node:fs/promises';
import { button, shown, tap } from './controls.js';
import { expect } from './fixtures.js';

export const traceRows = (page) => page.getByTestId('trace-row');

export const chart = (page) => page.getByRole('slider', { name: /^Elevation chart/ });

/** Signs in, stores the traces that `seeds` describe and opens their list. */
export const openList = async (phone, ...seeds) => {
  await phone.signIn();
  const traces = [];
  for (const seed of seeds) traces.push(await phone.seedTrace(seed));
  await tap(phone.page, 'Traces');
  return traces;
};

/** As `openList`, and then opens the first of those traces. */
export const openDetail = async (phone, seed = {}, ...otherSeeds) => {
  const [trace] = await openList(phone, seed, ...otherSeeds);
  await traceRows(phone.page).filter({ hasText: trace.name }).click();
  await expect(button(phone.page, 'Share')).toBeVisible();
  return trace;
};

/** Chooses an action from Trace Detail's menu. */
export const tapInMenu = async (page, name) => {
  await tap(page, 'More actions');
  await tap(page.getByRole('dialog', { name: 'More actions' }), name);
};

export const storedTrace = (phone, { id }) => phone.run(({ traces }, key) => traces.get(key), id);

/** Taps a button that opens the share sheet, and gives the file that it shares. */
export const receiveShared = async (page, buttonName) => {
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, buttonName)]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
};

export const sharedGpx = async (page) => {
  await tap(page, 'Share');
  return (await receiveShared(page, /^As published/)).bytes.toString();
};

/** Waits for the open trace to be uploaded, and gives the one trace that OpenStreetMap then holds. */
export const onlyUpload = async (page, osm) => {
  await expect(shown(page, 'Uploaded')).toBeVisible();
  expect(osm.uploads).toHaveLength(1);
  await osm.finishImports();
  return osm.uploads[0];
};

export const timesOf = (points) => points.map(({ timeMs }) => timeMs);
