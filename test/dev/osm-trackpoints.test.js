import assert from 'node:assert/strict';
import { test } from 'node:test';
import { demoTraces } from '../../dev/osm/demo-traces.js';
import { TOWN_CENTER } from '../../dev/town/town.js';
import { circleBounds } from '../../src/rules/geo.js';
import { gpxOf, startOsmWithClient, timedPoint } from '../helpers/osm-client.js';

const { osm, upload } = await startOsmWithClient();

const ask = (query) => fetch(`${osm.apiUrl}/trackpoints?${query}`);
const readPage = async (bbox, page = 0) => (await ask(`bbox=${bbox}&page=${page}`)).text();

test('each visibility gives away what it does at OSM, newest trace first', async () => {
  const timeMs = Date.parse('2020-01-01T00:00:00.700Z');
  const at = (lat) => ({ lat, lon: 0, timeMs });
  osm.addPublicTrace({ visibility: 'private', points: [at(0.02), at(0.01)] });
  const { id } = osm.addPublicTrace({ description: 'A & B', points: [at(0), at(5), at(0.1)] });
  await upload({ content: gpxOf(timedPoint(0.03, 0), timedPoint(0.04, 0)) });
  await osm.finishImports();

  const point = (lat, time) =>
    `<trkpt lat="${lat}" lon="0.0000000">${time ? `<time>${time}</time>` : ''}</trkpt>`;
  assert.equal(
    (await readPage('0,0,0.1,0.1')).replace(/\n */g, ''),
    [
      '<?xml version="1.0" encoding="UTF-8"?>',
      '<gpx version="1.0" creator="OpenStreetMap.org" xmlns="http://www.topografix.com/GPX/1/0">',
      `<trk><trkseg>${point('0.0300000', '2026-05-01T10:00:00Z')}</trkseg>`,
      `<trkseg>${point('0.0400000', '2026-05-01T10:00:00Z')}</trkseg></trk>`,
      '<trk><name>survey.gpx</name><desc>A &amp; B</desc>',
      `<url>/user/demo_mapper_1/traces/${id}</url>`,
      `<trkseg>${point('0.0000000', '2020-01-01T00:00:00Z')}`,
      `${point('0.1000000', '2020-01-01T00:00:00Z')}</trkseg></trk>`,
      '</gpx>',
    ].join(''),
  );
});

test('the demo town fills two pages and part of a third, with no point lost or repeated', async () => {
  const traces = demoTraces().map(osm.addPublicTrace);
  const bbox = circleBounds({ ...TOWN_CENTER, radiusM: 8000 });
  const pages = await Promise.all([0, 1, 2, 3].map((page) => readPage(bbox, page)));
  const points = pages.map((gpx) => gpx.match(/<trkpt .*>/g) ?? []);
  const total = traces.flatMap((trace) => trace.points).length;
  assert.deepEqual(
    points.map((page) => page.length),
    [5000, 5000, total - 10_000, 0],
  );
  assert.equal(new Set(points.flat()).size, total);
});

test('a box may cover a quarter of a square degree, and may not cross 180°', async () => {
  const statuses = {
    'bbox=0,0,0.5,0.5': 200,
    'bbox=1,1,1,1': 200,
    'bbox=179.9,0,200,1': 200,
    'bbox=0,0,0.5,0.51': 400,
    'bbox=179.9,0,-179.9,0.1': 400,
    'bbox=0,0,1': 400,
    'bbox=0,0,0.1,0.1&page=-1': 400,
    'page=0': 400,
  };
  for (const [query, status] of Object.entries(statuses)) {
    assert.equal((await ask(query)).status, status, query);
  }
});
