import { gpxOf } from '../helpers/gpx-files.js';
import { createOsmClient } from '../helpers/osm-client.js';
import { button, field, shown, tap } from './support/controls.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { townPoints } from './support/town-trace.js';
import { onlyUpload, traceRows } from './support/traces.js';

const POINTS = townPoints({ seed: 2 });
const METADATA =
  '<metadata><name>Mill lane</name><desc>From my house</desc><keywords>foot</keywords></metadata>';
const LOGGERS_FILE = gpxOf([{ ...POINTS[0], lat: 0, lon: 0 }, ...POINTS.slice(1)])
  .replace('<trk>', `${METADATA}<trk>`)
  .slice(0, -40);

/** In the browser, dropping files on the page stands for "Open with". */
const openWith = (page, textOfName) =>
  page.evaluate((entries) => {
    const dataTransfer = new DataTransfer();
    for (const [name, text] of entries) dataTransfer.items.add(new File([text], name));
    window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
  }, Object.entries(textOfName));

test('an opened file is mended, its words are shown first, and it is uploaded once', async ({
  phone,
  page,
  newPhone,
  servers,
}) => {
  await openWith(page, { 'log.gpx': LOGGERS_FILE, 'ride.fit': '.FIT', 'run.tcx': '<tcx/>' });
  await phone.signIn();
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText(/Points with no position\s*1/);
  await expect(dialog).toContainText(/log.gpx\s*It is cut off/);
  await expect(dialog).toContainText(/2 files were not imported\s*ride.fit, run.tcx/);
  await phone.screenshot('import-opened');
  await expectAccessible(phone);

  await tap(page, 'Show my traces');
  await traceRows(page).click();
  await tap(page, 'Upload');
  await expect(dialog).toContainText(/From my house.*foot/s);
  await phone.screenshot('import-words');
  await expectAccessible(phone);
  await tap(page, 'Change them first');
  await field(page, 'Description').fill('Stiles');
  await tap(page, 'Upload');
  expect(servers.osm.uploads).toEqual([]);
  await tap(page, 'Save and upload');
  expect(await onlyUpload(page, servers.osm)).toMatchObject({
    description: 'Stiles',
    tags: ['foot'],
  });

  const older = gpxOf(townPoints({ seed: 1 }), { name: 'Vega baja' });
  await createOsmClient(servers.osm).upload({ content: older, name: 'vega.gpx' });
  const second = await newPhone({ locale: 'es-ES', viewport: { width: 320, height: 568 } });
  await second.signIn();
  await openWith(second.page, { 'copia.gpx': LOGGERS_FILE, 'vega.gpx': older });
  await expect(second.page.getByRole('dialog')).toContainText('2 trazas ya están en OpenStreetMap');
  await second.screenshot('import-online-small-es');
  await tap(second.page, 'Ver mis trazas');
  await expect(traceRows(second.page)).toHaveText([/Subida/, /Ya en OpenStreetMap/]);
  await second.screenshot('list-small-es');
  await traceRows(second.page).last().click();
  await expect(button(second.page, 'Permitir subir')).toBeInViewport();
  await second.screenshot('import-held-small-es');
  await tap(second.page, 'Permitir subir');
  await expect(button(second.page, 'Subir')).toBeVisible();
  await tap(second.page, 'Atrás');
  await tap(second.page, 'Seleccionar');
  await tap(second.page, 'Marcar todas');
  await expect(shown(second.page, '2 marcadas')).toBeVisible();
  await second.screenshot('list-selection-small-es');
});

test('leaving during a backup says that none was made', async ({ phone, page }) => {
  await phone.signIn();
  await phone.seedTrace();
  await phone.run(({ adapters: { files } }) => {
    const { createTemporary } = files;
    const slowDisk = new Promise((resolve) => (window.freeDisk = resolve));
    files.createTemporary = (name) => slowDisk.then(() => createTemporary(name));
  });
  await tap(page, 'Settings');
  await tap(page, 'Export all');
  await tap(page.getByRole('dialog'), 'Export');
  await tap(page, 'Back');
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await page.evaluate(() => window.freeDisk());
  await expect(page.getByText('No backup was made, because you left')).toBeVisible();
});
