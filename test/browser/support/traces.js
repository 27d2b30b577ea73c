import { readFile } from 'node:fs/promises';
import { expect } from './fixtures.js';

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

export const field = (page, name) => page.getByRole('textbox', { name, exact: true });

/** Text on the screen in front. Those under it stay in the page, hidden. */
export const shown = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export const traceRows = (page) => page.getByTestId('trace-row');

export const chart = (page) => page.getByRole('slider', { name: /^Elevation chart/ });

/** Signs in, stores the traces that `seeds` describe and opens their list. */
export const openList = async (phone, ...seeds) => {
  await phone.signIn();
  const traces = [];
  for (const seed of seeds) traces.push(await phone.seedTrace(seed));
  await button(phone.page, 'Traces').click();
  return traces;
};

/** As `openList`, and then opens the first of those traces. */
export const openDetail = async (phone, seed = {}, ...otherSeeds) => {
  const [trace] = await openList(phone, seed, ...otherSeeds);
  await traceRows(phone.page).filter({ hasText: trace.name }).click();
  await expect(button(phone.page, 'Share')).toBeVisible();
  return trace;
};

export const storedTrace = (phone, { id }) => phone.run(({ traces }, key) => traces.get(key), id);

/** The positions in one of the map's sources, as [lon, lat]. */
export const drawn = async (phone, sourceId) =>
  ((await phone.map.sources())[sourceId]?.features ?? []).flatMap(({ geometry }) =>
    geometry.type === 'Point' ? [geometry.coordinates] : geometry.coordinates.flat(),
  );

export const sharedGpx = async (page) => {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Share').click(),
  ]);
  return readFile(await download.path(), 'utf8');
};

/** Waits for the open trace to be uploaded, and gives the one trace that OpenStreetMap then holds. */
export const onlyUpload = async (page, osm) => {
  await expect(shown(page, 'Uploaded')).toBeVisible();
  expect(osm.uploads).toHaveLength(1);
  await osm.finishImports();
  return osm.uploads[0];
};

export const timesOf = (points) => points.map(({ timeMs }) => timeMs);

export const expectAccessible = async (phone) =>
  expect(await phone.accessibilityFaults()).toEqual([]);
