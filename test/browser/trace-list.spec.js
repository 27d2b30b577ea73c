import { button, field, shown, tap } from './support/controls.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { openList, traceRows } from './support/traces.js';

const CANAL = {
  seed: 1,
  name: 'Canal',
  description: 'Towpath',
  uploadState: 'uploaded',
  remoteId: 7,
};
const AVILA = { seed: 2, name: 'Ávila walls', tags: ['city wall'] };
const QUARRY = {
  seed: 3,
  name: 'Quarry',
  description: 'Tracks',
  uploadState: 'failed',
  lastError: 'No connection',
};

test('the empty list says what to do, and leads to the map', async ({ phone, page }) => {
  await openList(phone);
  await expect(shown(page, 'No traces yet; tap Record on the map')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Import/ })).toBeVisible();
  await expectAccessible(phone);

  await tap(page, 'Open the map');
  await expect(button(page, 'Record')).toBeVisible();
});

test('traces are listed newest first, and can be searched and filtered', async ({
  phone,
  page,
}) => {
  await openList(phone, AVILA, CANAL, QUARRY);
  await expect(traceRows(page)).toHaveText([
    /Quarry.*Failed.*No connection/,
    /Ávila walls.*May 3, 2026.*1\.5\d km · \d\d:\d\d.*Not uploaded/,
    /Canal.*Uploaded/,
  ]);
  await expect(traceRows(page).first().locator('path')).toHaveAttribute('d', /^M[\d. L-]{30,}$/);
  await expectAccessible(phone);

  const search = page.getByRole('searchbox');
  for (const [word, name] of [
    ['avila', /Ávila/],
    ['TOWPATH', /Canal/],
    ['city', /Ávila/],
  ]) {
    await search.fill(word);
    await expect(traceRows(page)).toHaveText([name]);
  }
  await search.fill('%');
  await expect(shown(page, 'No traces match')).toBeVisible();
  await expect(search).toBeFocused();

  await tap(page, 'Clear search');
  await page.getByRole('checkbox', { name: 'Not uploaded' }).click();
  await expect(traceRows(page)).toHaveText([/Quarry/, /Ávila/]);
});

test('a long list loads as it is scrolled', async ({ phone, page }) => {
  const walks = Array.from({ length: 45 }, (_, seed) => ({
    seed,
    name: `Walk ${seed}`,
    lengthM: 60,
  }));
  await openList(phone, ...walks);
  await expect(traceRows(page).first()).toContainText('Walk 44');
  await expect(shown(page, 'Walk 0')).toBeHidden();

  await traceRows(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(shown(page, 'Walk 0')).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [100] });
});

test('several traces upload at once, and one failure does not stop the rest', async ({
  phone,
  page,
  servers,
}) => {
  await openList(phone, CANAL, AVILA, QUARRY, { seed: 4, name: 'Orchard', visibility: 'private' });
  await tap(page, 'Select');
  await expect(traceRows(page)).toHaveText([/Orchard/, /Quarry/, /Ávila/]);
  await expect(button(page, 'Upload')).toBeDisabled();
  for (const row of await traceRows(page).all()) await row.check();
  await expect(shown(page, 'Each trace’s start and end will be published.')).toBeInViewport();
  await expect(button(page, 'Protect')).toBeVisible();
  await expectAccessible(phone);

  await tap(page, 'Upload 3 traces');
  await expect(page.getByRole('dialog')).toContainText('2 selected traces have no description');
  await expectAccessible(phone);
  await field(page, 'Description').fill('Weekend survey');
  await tap(page, 'Save and upload');

  await expect(shown(page, '1 trace was not uploaded')).toBeVisible();
  await expect(shown(page, /^Orchard: OpenStreetMap has retired this visibility/)).toBeVisible();
  await expect(traceRows(page)).toHaveText([/Not uploaded/, /Uploaded/, /Uploaded/, /Uploaded/]);
  expect(servers.osm.uploads.map(({ description }) => description)).toEqual([
    'Tracks',
    'Weekend survey',
  ]);
  await expectAccessible(phone);

  await traceRows(page).first().click();
  await tap(page, 'Delete');
  await tap(page.getByRole('dialog'), 'Delete');
  await expect(traceRows(page)).toHaveCount(3);
  await expect(shown(page, '1 trace was not uploaded')).toBeHidden();
});

test('going back ends a selection before it leaves the list', async ({ phone, page }) => {
  await openList(phone, CANAL);
  await tap(page, 'Select');
  await expect(shown(page, 'Every trace is uploaded')).toBeVisible();

  await tap(page, 'Back');
  await expect(traceRows(page)).toBeVisible();
  await tap(page, 'Back');
  await expect(button(page, 'Record')).toBeVisible();
});
