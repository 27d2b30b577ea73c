import { field, radio, shown, tap } from './support/controls.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { openDetail, tapInMenu, traceRows } from './support/traces.js';

test('after a lost reply and edits, the screens show what went', async ({
  phone,
  page,
  servers,
}) => {
  const { osm } = servers;
  phone.allowConsole(/409/);
  const trace = await openDetail(phone, {
    description: 'From my house',
    visibility: 'identifiable',
  });
  await expect.poll(() => phone.map.drawn('track')).not.toEqual([]);
  await phone.map.settle();
  const wholeLine = await phone.map.drawn('track');
  const slowOsm = osm.fault('upload', 'listLater');
  await tap(page, 'Upload');
  await expect(shown(page, 'May already be online')).toBeVisible();

  await field(page, 'Description').fill('A lane');
  await tap(page, /Identifiable/);
  await radio(page, /^Trackable/).click();
  await phone.run(
    ({ traces }, { id, storedPointCount }) =>
      traces.setTrim(id, [{ fromSeq: 133, toSeq: storedPointCount - 1 }]),
    trace,
  );
  await expect(shown(page, /^Your trim and zones now hide 133 of them/)).toBeVisible();
  await tapInMenu(page, 'Delete');
  await expect(page.getByRole('dialog')).toContainText('It may already be online');
  await tap(page, 'Cancel');

  slowOsm.release();
  await phone.kill();
  await tap(page, 'Traces');
  await expect(traceRows(page)).toContainText(/From my house.*Earlier version online/);
  await traceRows(page).click();
  await expect(
    shown(page, `An earlier version is online, as trace ${osm.uploads[0].id}`),
  ).toBeInViewport();
  for (const sent of ['From my house', 'Identifiable'])
    await expect(shown(page, sent)).toBeVisible();
  await expect(shown(page, /trimmed off/)).toBeHidden();
  await expect(page.getByText(`Points sent: ${trace.pointCount}. These figures`)).toBeInViewport();
  const startOf = (line) => JSON.stringify(line).match(/\[-?[\d.]+,-?[\d.]+\]/)?.[0];
  await expect.poll(async () => startOf(await phone.map.drawn('track'))).toBe(startOf(wholeLine));
  await expectAccessible(phone);

  await tap(page, 'Remove it on OpenStreetMap');
  expect((await phone.read()).events.at(-1).value).toContain(`/traces/${osm.uploads[0].id}`);
  expect(osm.count('upload')).toBe(1);
});
