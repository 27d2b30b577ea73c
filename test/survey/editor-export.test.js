import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, describe, test } from 'node:test';
import { gpx as toGeoJson } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import { strFromU8, unzipSync } from 'fflate';
import { runReplay } from '../../dev/replay/run-replay.js';
import { distanceM } from '../../src/rules/geo.js';
import { exifr, photoBytes, voiceBytes } from '../helpers/survey.js';
import { importContent } from '../helpers/gpx-files.js';
import { readMappedWays } from '../../src/rules/map-check/osm-ways.js';
import { assertNear } from '../helpers/assert-near.js';
import { ORIGIN, placeAt, walk } from '../helpers/journey.js';
import { elementsOf, pointsAlong } from '../helpers/map-data.js';
import { createTestApp, storeTrace } from '../helpers/test-app.js';

const NOTE = '"Ñandú" <b>&</b> ]]> 🚲\nsecond line';

const folder = mkdtempSync(join(tmpdir(), 'treadline-survey-'));
after(() => rmSync(folder, { recursive: true }));
writeFileSync(join(folder, 'my photo.jpg'), photoBytes());
writeFileSync(join(folder, 'voice.wav'), voiceBytes());

const fixes = (fromS, toS) =>
  walk(fromS, toS).map(({ timeMs, ...fix }) => ({ time: new Date(timeMs).toISOString(), ...fix }));

const replay = (lines, ...options) => {
  const path = join(mkdtempSync(join(folder, 'run-')), 'survey.jsonl');
  writeFileSync(path, lines.map((line) => JSON.stringify(line)).join('\n'));
  return runReplay([path, ...options]);
};

const parseXml = (bytes) => new DOMParser().parseFromString(strFromU8(bytes), 'text/xml');
const elements = (parent, name) => [...parent.getElementsByTagName(name)];
const placeOf = (element) => ({
  lat: +element.getAttribute('lat'),
  lon: +element.getAttribute('lon'),
});

const metresFromPhoto = async (photo, place) => {
  const { latitude: lat, longitude: lon } = await exifr.gps(photo);
  return distanceM({ lat, lon }, place);
};

describe('a replayed survey, exported for an editor', async () => {
  const zipPath = join(folder, 'survey.zip');
  const zone = ({ lat, lon }) => `${lat},${lon},50`;
  const result = await replay(
    [
      ...fixes(0, 10),
      { marker: { preset: 'surfaceChange', value: 'gravel' } },
      { marker: { houseNumber: 12, side: 'left' } },
      ...fixes(11, 20),
      { marker: { preset: 'gate', note: NOTE, photo: '../my photo.jpg', audio: '../voice.wav' } },
      ...fixes(21, 100),
      { marker: { photo: '../my photo.jpg' } },
    ],
    ...['--zone', zone(placeAt(600)), '--zone-after', zone(placeAt(60))],
    ...['--name', '../Río: <1>?', '--export', zipPath],
  );
  const files = unzipSync(readFileSync(zipPath));
  const gpx = parseXml(files['Río-1.gpx']);
  const waypoints = elements(gpx, 'wpt');
  const links = elements(gpx, 'link').map((link) => link.getAttribute('href'));

  test('refuses a marker in a zone, and says so', () => {
    assert.equal(result.markerCount, 3);
    assert.match(result.notes.join(), /^Line 105: .*exclusion zone\.$/);
  });

  test('is complete, whatever zones were added later', () => {
    assert.ok(result.publishedPointCount < result.pointCount);
    assert.equal(elements(gpx, 'trkpt').length, result.pointCount);
    assert.equal(elements(parseXml(files['Río-1.osm']), 'node').length, 3);
    assert.ok(distanceM(placeOf(waypoints[1]), placeAt(60, -10)) < 0.1);
  });

  test('has a waypoint for each attachment, whose plain link resolves', () => {
    assert.deepEqual(Object.keys(files), [...links, 'Río-1.gpx', 'Río-1.osm']);
    assert.match(links.join(), /^media\/[\d-]+\.jpg,media\/[\d-]+\.wav$/);
    assert.deepEqual(files[links[1]], voiceBytes());
    for (const waypoint of waypoints.slice(2)) {
      const inSchemaOrder = ['ele', 'time', 'name', 'cmt', 'desc', 'link', 'type'];
      assert.deepEqual(
        [...waypoint.childNodes].map((child) => child.nodeName),
        inSchemaOrder,
      );
    }
  });

  test('gives other libraries the photo’s position, and the note as text', async () => {
    assert.ok((await metresFromPhoto(files[links[0]], placeAt(120))) < 0.1);
    assert.equal((await exifr.parse(files[links[0]])).ImageDescription, NOTE);
    assert.equal(toGeoJson(gpx).features.at(-1).properties.desc, NOTE);
  });

  test('imports again with its presets, values and numbers', async () => {
    const { services } = await createTestApp({ languages: ['es'] });
    const { traces } = await importContent(services, files['Río-1.gpx']);
    const [surface, house, gate] = await services.markers.list(traces[0].id);
    assert.deepEqual(
      [surface.preset, surface.value, surface.note],
      ['surfaceChange', 'gravel', ''],
    );
    assert.deepEqual([house.houseNumber, house.note, gate.note], ['12', '', NOTE]);
  });
});

test('a replay names the line and the cause of a bad marker', async () => {
  const CASES = [
    [{ preset: 'castle' }, /Line 2: marker.preset: .*"bench"/],
    [{ side: 'up' }, /marker.side: .*"left"/],
    [{ preset: 'kerb', value: 'high' }, /takes flush, lowered, raised/],
    [{ fotto: 'a.jpg' }, /fotto/],
    [{ photo: 'absent.jpg' }, /no such file.*absent.jpg/],
    [{ photo: '../voice.wav' }, /not image\/jpeg/],
  ];
  for (const [marker, message] of CASES) {
    await assert.rejects(replay([...fixes(0, 0), { marker }]), message);
  }
});

test('a photo follows its moved marker, and a lost file gets no link', async () => {
  const { services, phone } = await createTestApp();
  const trace = await storeTrace(services, walk(0, 10));
  await services.markers.add(trace.id, ORIGIN, { audio: voiceBytes() });
  phone.attachments.clear();
  const id = await services.markers.add(trace.id, ORIGIN, { photo: photoBytes() });
  await services.markers.move(trace.id, id, placeAt(30, 30));
  await services.editorExport.share(trace);

  const [photo, gpx] = Object.values(unzipSync(phone.sharedFiles[0].bytes));
  const countIn = (name) => (parent) => elements(parent, name).length;
  assert.ok((await metresFromPhoto(photo, placeAt(30, 30))) < 0.1);
  assert.deepEqual(elements(parseXml(gpx), 'wpt').map(countIn('link')), [0, 1]);
  assert.deepEqual(elements(parseXml(gpx), 'trk').map(countIn('trkpt')), [11]);
});

test('the stretches that the map lacks are a track of their own', async () => {
  const { services, phone } = await createTestApp();
  const trace = await storeTrace(services, pointsAlong('0,0 500,0 500,200'));
  const ways = readMappedWays(elementsOf([[{ highway: 'service' }, '0,0 500,0']]));
  await services.mapCheck.compare(trace, (await services.publishing.plan(trace)).ranges, ways);
  await services.editorExport.share(trace);

  const [gpx] = Object.values(unzipSync(phone.sharedFiles[0].bytes));
  const [whole, missing] = elements(parseXml(gpx), 'trk');
  assert.equal(elements(whole, 'trkpt').length, 141);
  assert.equal(elements(missing, 'name')[0].textContent, 'Missing from the map');
  assertNear(elements(missing, 'trkpt').length, 47, 5);
});
