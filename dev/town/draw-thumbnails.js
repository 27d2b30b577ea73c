// Draws assets/styles/<styleId>.png: one corner of the demo town in each look.
import { once } from 'node:events';
import path from 'node:path';
import express from 'express';
import { PATHS } from '../browser/paths.js';
import { launchChromium } from '../chromium.js';
import { fillPublicFolder, MAPLIBRE_FOLDER, PUBLIC_FOLDER } from '../public-folder.js';
import { bend, toPlace } from './landscape.js';
import { createTownStyles } from './map-styles.js';

const OUTPUT_FOLDER = path.join(import.meta.dirname, '../../assets/styles');
const SIZE = { width: 160, height: 120 };
const VIEW = { center: toPlace(bend([-110, -390])), zoom: 13.8 };

const drawMap = async ({ style, view }) => {
  const maplibre = await import(`${window.location.origin}/maplibre-gl.mjs`);
  const layers = style.layers.filter(({ type }) => type !== 'symbol');
  const map = new maplibre.Map({
    ...view,
    container: document.body,
    style: { ...style, layers },
    attributionControl: false,
  });
  const { error } = await Promise.race([map.once('idle'), map.once('error')]);
  if (error) throw error;
};

await fillPublicFolder();
const listener = express()
  .get('/', (request, response) => response.send('<body style="margin: 0; height: 100vh">'))
  .use(express.static(PUBLIC_FOLDER))
  .use(express.static(MAPLIBRE_FOLDER))
  .listen(0, '127.0.0.1');
await once(listener, 'listening');
const siteUrl = `http://127.0.0.1:${listener.address().port}`;

const browser = await launchChromium();
const page = await browser.newPage({ viewport: SIZE, deviceScaleFactor: 2 });
const styles = createTownStyles({ tilesUrl: siteUrl + PATHS.town });
for (const [id, { style }] of Object.entries(styles)) {
  await page.goto(siteUrl);
  await page.evaluate(drawMap, { style, view: VIEW });
  await page.screenshot({ path: path.join(OUTPUT_FOLDER, `${id}.png`) });
}
await browser.close();
listener.close();
