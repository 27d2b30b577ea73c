import { tap } from './support/controls.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { receiveShared } from './support/traces.js';

test.use({ phoneOptions: { locale: 'es-ES', viewport: { width: 320, height: 568 } } });

test('Export all names a trace that it cannot read, and shares the rest', async ({
  phone,
  page,
}) => {
  await phone.signIn();
  await phone.seedTrace({ seed: 1 });
  await phone.seedTrace({ seed: 2, name: 'Camino del molino' });
  await phone.run(async ({ adapters, traces }) => {
    const [{ trackKey }] = await traces.list({ search: 'molino' });
    const database = await adapters.openDatabase();
    await database.runAsync('DELETE FROM packs WHERE contents_key = ?', [trackKey]);
  });
  await phone.kill();
  await tap(page, 'Ajustes');
  await tap(page, 'Exportar todo');
  await receiveShared(page, 'Exportar');
  await expect(page.getByText('1 traza no se pudo leer').first()).toBeVisible();
  await page.getByText(/Camino del molino.*La copia contiene 1 traza/s).scrollIntoViewIfNeeded();
  await phone.screenshot('backup-unreadable-small-es');
  await expectAccessible(phone);
});
