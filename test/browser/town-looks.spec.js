import { MAP_STYLE_IDS } from '@treadline/contract/settings.js';
import { LOOKS } from '../../dev/town/looks.js';
import english from '../../src/locales/en/map.js';
import { radio, tap } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

const MAP_AREA = { x: 0, y: 150, width: 320, height: 420 };
const NOTICEABLE_DIFFERENCE = 15;

/** Every 16th pixel of the map, as [red, green, blue]. */
const sampleMap = async (page) => {
  const png = await page.screenshot({ clip: MAP_AREA });
  const channels = await page.evaluate(async (base64) => {
    const file = await fetch(`data:image/png;base64,${base64}`);
    const image = await createImageBitmap(await file.blob());
    const canvas = new OffscreenCanvas(image.width / 4, image.height / 4);
    const context = Object.assign(canvas.getContext('2d'), { imageSmoothingEnabled: false });
    context.drawImage(image, 0, 0, canvas.width, canvas.height);
    return context.getImageData(0, 0, canvas.width, canvas.height).data;
  }, png.toString('base64'));
  return Array.from({ length: channels.length / 4 }, (_, at) => channels.slice(4 * at, 4 * at + 3));
};

const toHex = (pixel) => `#${Buffer.from(pixel).toString('hex')}`;
const difference = (a, b) => a.reduce((sum, value, index) => sum + Math.abs(value - b[index]), 0);
const shareOf = (pixels, matches) => pixels.filter(matches).length / pixels.length;

test.use({ hasBlankMaps: false });

test('the seven looks draw the town offline, and differ', async ({ phone, page }) => {
  await phone.signIn();
  await phone.set({ isOffline: true });
  const drawn = [];

  for (const id of MAP_STYLE_IDS) {
    await tap(page, 'Map style');
    await radio(page, english.styles.names[id]).click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect.poll(phone.map.styleId).toBe(id);
    await phone.map.settle();
    const pixels = await sampleMap(page);

    const riverShare = shareOf(pixels, (pixel) => toHex(pixel) === LOOKS[id].water);
    expect(riverShare, `the river in ${id}`).toBeGreaterThan(0.01);
    for (const other of drawn) {
      const differs = (pixel, at) => difference(pixel, other.pixels[at]) > NOTICEABLE_DIFFERENCE;
      expect(shareOf(pixels, differs), `${id} against ${other.id}`).toBeGreaterThan(0.5);
    }
    drawn.push({ id, pixels });
  }
  expect(drawn).toHaveLength(7);
});
