import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DOMParser } from '@xmldom/xmldom';
import * as fc from 'fast-check';
import piexif from 'piexifjs';
import { MARKER_ICONS } from '../../src/config/marker-icons.js';
import { distanceM } from '../../src/rules/geo.js';
import { geotagJpeg } from '../../src/rules/survey/geotag.js';
import { besideTheWay, suggestHouseNumbers } from '../../src/rules/survey/house-numbers.js';
import { writeOsmLayer } from '../../src/rules/survey/osm-layer.js';
import { orderChoices, searchChoices } from '../../src/rules/survey/preset-choices.js';
import { PRESET_IDS } from '../../src/rules/survey/presets.js';
import { readTags } from '../../src/rules/survey/tags.js';
import { loudnessOf, writeWav } from '../../src/rules/survey/wav.js';
import { exifr, photoBytes, toneBuffer } from '../helpers/survey.js';
import { EAST_RAD, ORIGIN, START_MS, placeAt } from '../helpers/journey.js';
import { createTestApp } from '../helpers/test-app.js';

const AWKWARD_TEXT = 'Café "El Río" <b>&amp;</b> 🚲\n\tsecond line';

test('a search leads with the names that begin as typed, and then finds by tag', async () => {
  const { t } = (await createTestApp()).services.language.i18n;
  const choices = orderChoices(['steps'], []);
  const find = (query) => searchChoices(t, choices, query).map((it) => it.value ?? it.preset);
  assert.deepEqual(find('ba').slice(0, 3), ['cycleBarrier', 'bakery', 'gate']);
  assert.deepEqual(searchChoices(t, choices, ''), choices);
});

test('every preset has an icon', () => {
  assert.deepEqual(
    PRESET_IDS.filter((id) => !MARKER_ICONS[id]),
    [],
  );
});

describe('house numbers', () => {
  const SIDE_LETTERS = { L: 'left', R: 'right' };
  const CASES = [
    ['', null, null],
    ['L12', '14', null],
    ['L12 R7 L14', '16', '9'],
    ['L20 L18 R31', '16', '29'],
    ['L1 L2 L3', '4', null],
    ['L100 L104', '108', null],
    ['L2 L4 L8', '10', null],
    ['L2 L4 L8 L12', '16', null],
    ['L14 L12 L12A L12B', '10', null],
    ['L10 L12-16', '18', null],
    ['L20 L14-18', '12', null],
    ['L90 L88 L3', '5', null],
    ['L4 L2', null, null],
    ['L6 LA', '8', null],
  ];
  for (const [noted, left, right] of CASES) {
    test(`after "${noted}" come ${left} and ${right}`, () => {
      const markers = (noted.match(/\S+/g) ?? []).map((word) => ({
        side: SIDE_LETTERS[word[0]],
        houseNumber: word.slice(1),
      }));
      assert.deepEqual(suggestHouseNumbers(markers), { left, right });
    });
  }

  test('going east, left is north and right is south', () => {
    const spot = { ...ORIGIN, headingRad: EAST_RAD };
    assert.ok(distanceM(besideTheWay(spot, 'left'), placeAt(10)) < 0.01);
    assert.ok(distanceM(besideTheWay(spot, 'right'), placeAt(-10)) < 0.01);
  });
});

test('tags are read as people type them, and a line that is none is named', () => {
  assert.deepEqual(readTags(' amenity = bench \r\n\nnote=a=b\n'), {
    tags: { amenity: 'bench', note: 'a=b' },
    badLine: null,
  });
  for (const line of ['bench', 'amenity=', '=bench', 'shop=florist']) {
    assert.equal(readTags(`shop=bakery\n${line}`).badLine, line);
  }
});

test('a WAV file states its format and holds every sample', () => {
  const buffers = [toneBuffer(100), toneBuffer(30_000)];
  const wav = Buffer.from(writeWav(buffers));
  assert.equal(
    wav.toString('hex', 0, 44),
    '524946462419000057415645666d74201000000001000100803e0000007d0000020010006461746100190000',
  );
  assert.equal(wav.length, 44 + 6400);
  assert.equal(wav.readInt16LE(44 + 3200 + 14), buffers[1].samples[7]);
  assert.equal(loudnessOf(toneBuffer(0)), 0);
  assert.ok(loudnessOf(buffers[0]) < 0.2 && loudnessOf(buffers[1]) > 0.95);
});

describe('a geotagged photo, as another library reads it', () => {
  const marker = { ...ORIGIN, ele: -12.5, timeMs: START_MS, note: AWKWARD_TEXT };

  test('lies within a centimetre of its marker, anywhere on Earth', async () => {
    const degrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
    const anywhere = fc.record({ lat: degrees(90), lon: degrees(180) });
    const isFound = async (place) => {
      const found = await exifr.gps(geotagJpeg(photoBytes(), { ...marker, ...place }));
      return distanceM(place, { lat: found.latitude, lon: found.longitude }) < 0.01;
    };
    const examples = [[{ lat: -33.99999999999, lon: 151.2345678 }]];
    await fc.assert(fc.asyncProperty(anywhere, isFound), { seed: 17, examples });
  });

  test('has the time, height and note, and the same picture', async () => {
    const photo = photoBytes(9, 400_000);
    const tagged = geotagJpeg(photo, marker);
    const exif = await exifr.parse(tagged);
    assert.equal(exif.ImageDescription, AWKWARD_TEXT);
    assert.equal(exif.DateTimeOriginal.getTime(), START_MS);
    assert.deepEqual([exif.GPSDateStamp, exif.GPSTimeStamp], ['2026:06:01', '9:0:0']);
    assert.deepEqual([exif.GPSAltitude, exif.GPSAltitudeRef[0]], [12.5, 1]);
    assert.deepEqual(tagged.subarray(2 - photo.length), photo.subarray(2));
  });

  test('keeps its rotation, and needs no time or height', async () => {
    const sideways = piexif.insert(
      piexif.dump({ '0th': { [piexif.ImageIFD.Orientation]: 6 } }),
      Buffer.from(photoBytes()).toString('latin1'),
    );
    const placed = { ...ORIGIN, ele: null, timeMs: null, note: '' };
    const tagged = geotagJpeg(Buffer.from(sideways, 'latin1'), placed);
    assert.equal(await exifr.orientation(tagged), 6);
    assert.deepEqual(await exifr.gps(tagged), { latitude: 48, longitude: 11 });
  });
});

test('the OSM layer holds tagged nodes, keeps text as text, and forbids uploading', () => {
  const ownPreset = { tags: { amenity: 'public_bookcase', 'a"<b': '&' } };
  const markers = [
    { preset: 'crossing', value: 'unmarked' },
    {},
    { ownPreset, houseNumber: '12A', note: AWKWARD_TEXT },
    { note: 'x'.repeat(300) },
  ].map((fields) => ({ ...ORIGIN, note: '', ...fields }));
  const osm = new DOMParser().parseFromString(writeOsmLayer(markers), 'text/xml').documentElement;
  const children = (parent, name) => [...parent.getElementsByTagName(name)];
  const tagsOf = (node) =>
    children(node, 'tag').map((tag) => [tag.getAttribute('k'), tag.getAttribute('v')]);

  assert.equal(osm.getAttribute('upload'), 'never');
  assert.deepEqual(
    children(osm, 'node').map((node) => [
      node.getAttribute('id'),
      Object.fromEntries(tagsOf(node)),
    ]),
    [
      ['-1', { highway: 'crossing', crossing: 'unmarked' }],
      ['-2', { ...ownPreset.tags, 'addr:housenumber': '12A', note: AWKWARD_TEXT }],
      ['-3', { note: 'x'.repeat(255) }],
    ],
  );
});
