import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_TRACE_POINTS } from '@treadline/contract/track.js';
import { createPointCounter } from '../../src/rules/gpx/point-counter.js';
import { createGpxReader } from '../../src/rules/gpx/reader.js';
import { readTime } from '../../src/rules/gpx/time.js';
import { readGpx, SAMPLE_GPX } from '../helpers/gpx-files.js';
import { START_MS } from '../helpers/journey.js';

process.env.TZ = 'Asia/Tehran';

const changed = (pattern, replacement) => SAMPLE_GPX.replace(pattern, replacement);

test('reads the points, segments, name and waypoints', () => {
  const { points, trackName, waypoints } = readGpx(SAMPLE_GPX);
  assert.deepEqual(
    points.map(({ segment, lat, lon, ele, timeMs }) => [segment, lat, lon, ele, timeMs - START_MS]),
    [
      [0, 48.0001, 11.5, 500.5, 0],
      [0, 48.0002, 11.5, 501, 10_250],
      [1, 48.01, 11.5, null, 1_800_000],
      [1, 48.0101, 11.5, null, 1_810_000],
    ],
  );
  assert.equal(trackName, 'Peña walk');
  assert.deepEqual(
    waypoints.map(({ lat, name, description }) => [lat, name, description]),
    [[48.0005, 'Stile', 'Broken step']],
  );
});

const SAME_RESULT = {
  CRLF: changed(/\n/g, '\r\n'),
  'no line breaks': changed(/\n\s*/g, ''),
  'a blank line first': `\n  ${SAMPLE_GPX}`,
  'no declaration': changed(/<\?xml.*/, ''),
  'GPX 1.0': changed('"1.1"', '"1.0"').replace('GPX/1/1', 'GPX/1/0'),
  'a namespace prefix': changed(/<(\/?)(\w)/g, '<$1g:$2').replace('xmlns=', 'xmlns:g='),
  'attributes in another order': changed(/(lat="\S+") (lon="[^"]+")/g, '$2\t$1'),
  'single quotes': changed(/"/g, "'"),
  CDATA: changed(/>([^<\n]+)</g, '><![CDATA[$1]]><'),
  'character references and comments': changed('ña', '&#241;<!-- <trkpt lat="1"> -->a'),
  'space around values': changed(/<(ele|time)>([^<]+)/g, '<$1>\n $2 \n'),
  exponents: changed(/"11\.5"/g, '"+1.15E1"'),
  'vendor extensions with the same names': changed(
    /<\/trkpt>/g,
    '<v:time>1</v:time><extensions><ele>9</ele><trkpt lat="x"/></extensions></trkpt>',
  ),
  'a route': changed('<trk>', '<rte><name>R</name><rtept lat="1" lon="1"/></rte><trk>'),
  'two tracks': changed(/<\/trkseg>\s*<trkseg>/, '</trkseg></trk><trk><name>B</name><trkseg>'),
  'elevations that stand for none': changed(
    /(48\.01" lon="11\.5">)/,
    '$1<ele/><ele>NaN</ele><ele>1e25</ele>',
  ),
};

for (const [difference, text] of Object.entries(SAME_RESULT)) {
  test(`gives the same result with ${difference}`, () => {
    assert.notEqual(text, SAMPLE_GPX);
    assert.deepEqual(readGpx(text), readGpx(SAMPLE_GPX));
    assert.deepEqual(readGpx(text, 1), readGpx(SAMPLE_GPX));
  });
}

test('reads each spelling of a time, and takes one with no offset as UTC', () => {
  const spellings = {
    '2026-06-01T09:00:00': 0,
    '2026-06-01 09:00:00 UTC': 0,
    '2026-06-01t09:00z': 0,
    '2026-06-01T14:30:00+05:30': 0,
    '2026-05-31T23:30:00-0930': 0,
    '2026-06-01T11:00:00.97+02': 970,
    '2026-06-01T09:00:00,1234567Z': 123,
    '2026-06-01T08:59:60Z': 0,
  };
  for (const [text, laterMs] of Object.entries(spellings)) {
    assert.equal(readTime(text), START_MS + laterMs, text);
  }
  assert.equal(readTime('2024-02-29T00:00:00Z'), Date.UTC(2024, 1, 29));
});

test('guesses at no time that is ambiguous or impossible', () => {
  const texts = ['01/06/2026 09:00', '2026-06-01', '1780304400', '2026-06-01T09:00:00 CEST'];
  const impossible = ['2026-02-29T09:00:00Z', '2026-13-01T09:00:00Z', '2026-06-01T25:00:00Z'];
  for (const text of [...texts, ...impossible]) assert.equal(readTime(text), NaN, text);
});

test('counts points with no time, and keeps the others in the order of the file', () => {
  const { points, untimedCount } = readGpx(
    changed('09:30:10', '08:00:00')
      .replace('2026-06-01T09:00:10.250Z', '0001-01-01T00:00:00')
      .replace('<time>2026-06-01T09:30:00Z</time>', ''),
  );
  assert.equal(untimedCount, 2);
  assert.deepEqual(
    points.map((point) => point.timeMs - START_MS),
    [0, -3_600_000],
  );
});

const REFUSALS = [
  ['only spaces', ' \n', 'empty'],
  ['JSON', '{ "type": "Feature" }', 'notGpx'],
  ['KML', '<?xml version="1.0"?><kml></kml>', 'notGpx'],
  ['a web page', '<!doctype html><html></html>', 'notGpx'],
  ['a wrong closing tag', changed('501</ele>', '501</time>'), 'malformed', { line: 9 }],
  ['a bare ampersand', changed('Peña', 'R&D'), 'malformed', { line: 6 }],
  ['two documents', SAMPLE_GPX + SAMPLE_GPX, 'malformed', { line: 17 }],
  ['its own entities', '<!DOCTYPE gpx [<!ENTITY a "b">]><gpx>&a;</gpx>', 'malformed', { line: 1 }],
  ['endless nesting', `<gpx>${'<a>'.repeat(200)}`, 'malformed', { line: 1 }],
  ['endless text', `<gpx><!--${'a'.repeat(2_100_000)}`, 'malformed', { line: 1 }],
  ['latitude 91', changed('48.0002', '91'), 'badPosition', { line: 9, value: '91 11.5' }],
  ['an empty latitude', changed('48.0002', ''), 'badPosition', { line: 9, value: ' 11.5' }],
  ['a comma in a height', changed('501', '1,234'), 'badElevation', { line: 9, value: '1,234' }],
  ['a bad time', changed('2026-06-01T09:30:00Z', 'noon'), 'badTime', { line: 12, value: 'noon' }],
  [
    'too many waypoints',
    `<gpx>${'<wpt lat="1" lon="1"/>'.repeat(10_001)}</gpx>`,
    'tooManyWaypoints',
    { limit: 10_000 },
  ],
];

for (const [fault, text, code, details = {}] of REFUSALS) {
  test(`refuses a file with ${fault}`, () => {
    assert.throws(() => readGpx(text), { code: `files.import.${code}`, details });
  });
}

test('notices a file that is cut off at any character', () => {
  for (let length = 1; length < SAMPLE_GPX.trimEnd().length; length += 1) {
    assert.throws(() => readGpx(SAMPLE_GPX.slice(0, length)), { code: 'files.import.cutOff' });
  }
});

test('takes exactly the limit of points and no more', () => {
  const reader = createGpxReader();
  reader.write('<gpx><trk><trkseg>');
  reader.found.pointCount = MAX_TRACE_POINTS - 1;
  const writePoint = () => reader.write('<trkpt lat="1" lon="1"/>');
  writePoint();
  assert.throws(writePoint, { code: 'files.import.tooManyPoints' });
});

test('the quick count is exact however the text is divided', () => {
  for (const text of [SAMPLE_GPX, SAME_RESULT['a namespace prefix']]) {
    for (const length of [1, 7, 64, 500]) {
      const pieces = text.match(new RegExp(`.{1,${length}}`, 'gs'));
      assert.equal(pieces.map(createPointCounter()).at(-1), 4);
    }
  }
});
