import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';
import { headingOverlay } from '../../src/components/map/heading-overlay.js';
import { createMapStyles } from '../../src/config/map-styles.js';
import { firstLabelLayerId, middleTileUrl } from '../../src/rules/map-style.js';
import { fitScaleBar } from '../../src/rules/scale-bar.js';
import { metresPerPixel } from '../../src/rules/track/view.js';
import { createHeading } from '../../src/services/map/heading.js';
import { assertNear } from '../helpers/assert-near.js';
import { ORIGIN } from '../helpers/journey.js';
import { createTestApp } from '../helpers/test-app.js';

test('the scale bar is a round distance of true width, in the user’s units', () => {
  assertNear(metresPerPixel(60, 0), 39_092, 1);
  const barAt = (pixelM, units) => {
    const { amount, symbol, widthPx } = fitScaleBar({ pixelM, maxWidthPx: 100, units });
    return `${amount} ${symbol}: ${Math.round(widthPx)}`;
  };
  assert.deepEqual(
    [0.09, 3, 10, 190].map((pixelM) => barAt(pixelM, 'metric')),
    ['5 m: 56', '200 m: 67', '1 km: 100', '10 km: 53'],
  );
  assert.deepEqual(
    [3, 16, 17].map((pixelM) => barAt(pixelM, 'imperial')),
    ['500 ft: 51', '5000 ft: 95', '1 mi: 95'],
  );
});

test('the server is asked about the tile in the middle of the view', () => {
  const { osmRaster, openTopo } = createMapStyles({});
  const center = [-0.12, 51.5];
  assert.equal(
    middleTileUrl(osmRaster.style, { center, zoom: 10.7 }),
    'https://tile.openstreetmap.org/10/511/340.png',
  );
  assert.match(middleTileUrl(openTopo.style, { center, zoom: 19 }), /org\/17\/65492\//);
});

test('lines go beneath the labels on top of a style, but never beneath its roads', () => {
  const layers = ['fill', 'symbol', 'line', 'symbol', 'symbol'].map((type, id) => ({ type, id }));
  assert.equal(firstLabelLayerId({ layers }), 3);
  assert.equal(firstLabelLayerId(createMapStyles({}).osmRaster.style), undefined);
});

test('the cone points the way of the heading, and is empty without one', () => {
  const cornersAt = (headingDeg) =>
    JSON.parse(
      headingOverlay({ place: ORIGIN, headingDeg, zoom: 16 }).sources.heading,
    ).features.flatMap(({ geometry }) => geometry.coordinates[0].slice(1, -1));
  assert.ok(cornersAt(0).length > 0 && cornersAt(0).every(([, lat]) => lat > ORIGIN.lat));
  assert.ok(cornersAt(-90).every(([lon]) => lon < ORIGIN.lon));
  assert.deepEqual(cornersAt(null), []);
});

test('the heading ignores tremors, and the compass is off in a pocket', async (context) => {
  const { services, phone } = await createTestApp();
  let report = null;
  const watch = async (onHeading) => {
    report = onHeading;
    return () => (report = null);
  };
  const shown = [];
  const { position, adapters } = services;
  const heading = createHeading({ compass: { watch }, appState: adapters.appState, position });
  const stop = heading.watch((degrees) => shown.push(degrees));
  await settle();

  context.mock.timers.enable({ apis: ['setTimeout'] });
  for (const readings of [[358], [1, 356], [20, 60, 90]]) {
    readings.forEach((degrees) => report(degrees));
    context.mock.timers.tick(1000);
  }
  await phone.setForeground(false);
  assert.deepEqual([shown, report], [[358, 90, null], null]);

  await phone.setForeground(true);
  assert.notEqual(report, null);
  stop();
  await settle();
  assert.equal(report, null);
});
