import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';

import { MAP_STYLE_IDS } from '@treadline/contract/settings.js';

import { readBuildSettings } from '../../src/config/build-settings.js';
import { createMapStyles } from '../../src/config/map-styles.js';

const tileUrl = ({ style }) => style.sources.tiles.tiles[0];

const variablesIn = async (...paths) => {
  const texts = await Promise.all(
    paths.map((path) => readFile(new URL(`../../${path}`, import.meta.url), 'utf8')),
  );
  return new Set(texts.join().match(/EXPO_PUBLIC_\w+/g));
};

test('addresses may be typed with spaces or a last slash', () => {
  Object.assign(process.env, {
    EXPO_PUBLIC_BACKEND_URL: ' https://example.org/treadline/ ',
    EXPO_PUBLIC_OSM_URL: 'http://127.0.0.1:4601/',
    EXPO_PUBLIC_OSM_CLIENT_ID: 'id\r',
    EXPO_PUBLIC_PRIVACY_POLICY_URL: 'https://example.org/?page=privacy ',
  });
  assert.deepEqual(readBuildSettings(), {
    backendUrl: 'https://example.org/treadline',
    osmUrl: 'http://127.0.0.1:4601',
    clientId: 'id',
    privacyPolicyUrl: 'https://example.org/?page=privacy',
  });
});

test('.env.example lists exactly the variables that the app reads', async () => {
  assert.deepEqual(
    await variablesIn('.env.example'),
    await variablesIn('src/config/build-settings.js', 'src/config/map-styles.js'),
  );
});

test('each style that a user can choose has a provider, and credits OpenStreetMap', () => {
  const styles = createMapStyles({});
  assert.deepEqual(Object.keys(styles), [...MAP_STYLE_IDS]);
  for (const { credits } of Object.values(styles))
    assert.equal(credits[0].text, '© OpenStreetMap contributors');
});

test('a style that lacks its key is unavailable, never another map', () => {
  const styles = createMapStyles({ transport: { key: '', url: '' } });
  assert.deepEqual(
    MAP_STYLE_IDS.filter((id) => styles[id].style === null),
    ['topoVector', 'topoRaster', 'protomaps', 'transport'],
  );
  assert.equal(new URL(styles.cartoVector.style).host, 'vector.openstreetmap.org');
  assert.deepEqual(styles.cartoVector.credits, styles.osmRaster.credits);
  assert.equal(tileUrl(styles.osmRaster), 'https://tile.openstreetmap.org/{z}/{x}/{y}.png');
});

test('raster tiles lie on a plain background, for when they cannot load', () => {
  const { layers } = createMapStyles({}).osmRaster.style;
  assert.deepEqual(
    layers.map(({ type }) => type),
    ['background', 'raster'],
  );
});

test('a key goes to its own provider alone', () => {
  const styles = createMapStyles({ cartoVector: { key: 'a&b' }, topoRaster: { key: 'k2' } });
  assert.match(styles.cartoVector.style, /^https:\/\/basemaps\.cartocdn\.com\/.*\?key=a%26b$/);
  assert.match(tileUrl(styles.topoRaster), /^https:\/\/tile\.tracestrack\.com\/.*\?key=k2$/);
  assert.equal(styles.topoVector.style, null);
});

test('an override names tiles or a style, and may bring its own credit', () => {
  const styles = createMapStyles({
    transport: {
      url: 'https://tiles.example/{z}/{x}/{y}.png',
      credit: '© Example | https://example.org',
    },
    osmRaster: { url: 'https://tiles.example/style.json' },
    protomaps: { url: 'https://tiles.example/style.json?token={key}' },
  });
  assert.equal(tileUrl(styles.transport), 'https://tiles.example/{z}/{x}/{y}.png');
  assert.deepEqual(styles.transport.credits.slice(1), [
    { text: '© Example', url: 'https://example.org' },
  ]);
  assert.equal(styles.osmRaster.style, 'https://tiles.example/style.json');
  assert.equal(styles.protomaps.style, null);
});

test("a changed setting is not read from Metro's cache", async () => {
  const cacheVersionWith = async (key) => {
    process.env.EXPO_PUBLIC_CARTO_KEY = key;
    return (await import(`../../metro.config.js?${key}`)).default.cacheVersion;
  };
  assert.notEqual(await cacheVersionWith('old'), await cacheVersionWith('new'));
});
