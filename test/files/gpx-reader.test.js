import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_TRACE_POINTS } from '@treadline/contract/track.js';
import * as fc from 'fast-check';
import { createPointCounter } from '../../src/rules/gpx/point-counter.js';
import { createGpxReader } from '../../src/rules/gpx/reader.js';
import { createTimeReader, readTime } from '../../src/rules/gpx/time.js';
import { gpxOf, readGpx, SAMPLE_GPX } from '../helpers/gpx-files.js';
import { secondsOf, START_MS, walk } from '../helpers/journey.js';

process.env.TZ = 'Asia/Tehran';

const changed = (pattern, replacement) => SAMPLE_GPX.replace(pattern, replacement);

test('reads the points, segments, name and waypoints', () => {
  const { points, title, waypoints } = readGpx(SAMPLE_GPX);
  assert.deepEqual(
    points.map(({ segment, lat, lon, ele, timeMs }) => [segment, lat, lon, ele, timeMs - START_MS]),
    [
      [0, 48.0001, 11.5, 500.5, 0],
      [0, 48.0002, 11.5, 501, 10_250],
      [1, 48.01, 11.5, null, 1_800_000],
      [1, 48.0101, 11.5, null, 1_810_000],
    ],
  );
  assert.deepEqual([title, points[0].track.name], ['Export', 'Peña walk']);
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
  'a comment before the declaration': `<!-- From my logger -->\n${SAMPLE_GPX}`,
  'zeros after the end': SAMPLE_GPX + '\0'.repeat(600),
  'the remains of an older file after the end': `${SAMPLE_GPX}e></trkpt></trkseg></trk></gpx>\x1a`,
  'accents as separate characters': SAMPLE_GPX.normalize('NFD'),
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

test('the quick reader of times agrees with the full one', () => {
  const time = fc
    .tuple(
      fc.constantFrom('2026-06-01T09:00:', '2026-06-01 09:01:', ' 2026-06-01T09:00:'),
      fc.integer({ min: 100, max: 161 }).map((seconds) => String(seconds).slice(1)),
      fc.oneof(fc.constant(''), fc.stringMatching(/^[.,](\d{3}|\d{7})$/)),
      fc.constantFrom('Z', 'Z', '', '+02:00', '-0930'),
    )
    .map((parts) => parts.join(''));
  const agrees = (texts) =>
    assert.deepEqual(
      texts.map(createTimeReader()),
      texts.map((text) => readTime(text.trim())),
    );
  fc.assert(fc.property(fc.array(time, { minLength: 300 }), agrees), { seed: 16, numRuns: 20 });
});

const UNREADABLE = [
  ['latitude 91', changed('48.0002', '91'), 'position', { line: 9, value: '91 11.5' }, 3],
  ['an empty latitude', changed('48.0002', ''), 'position', { line: 9, value: '11.5' }, 3],
  ['no longitude', changed('"48.01" lon="11.5"', '"48"'), 'position', { line: 12, value: '48' }, 3],
  ['a bad time', changed('2026-06-01T09:30:00Z', 'noon'), 'time', { line: 12, value: 'noon' }, 3],
  ['a comma in a height', changed('501', '1,234'), 'elevation', { line: 9, value: '1,234' }, 4],
];

for (const [fault, text, field, first, keptCount] of UNREADABLE) {
  test(`${fault} is noted with its line, and costs only itself`, () => {
    const { points, unreadable, untimedCount } = readGpx(text);
    assert.deepEqual(unreadable, { [field]: { count: 1, ...first } });
    assert.deepEqual([points.length, untimedCount], [keptCount, 0]);
  });
}

/** Ten points, one to a line from line 5 on, so that second N is on line N + 5. */
const TEN_POINTS = gpxOf(walk(0, 9));
const withPoint = (second, change) =>
  TEN_POINTS.split('\n')
    .map((line, index) => (index === second + 4 ? change(line) : line))
    .join('\n');

const DAMAGE = [
  ['a wrong closing tag', withPoint(3, (line) => line.replace('</ele>', '</time>')), [3], 8],
  ['a lost quote', withPoint(3, (line) => line.replace('" lon', ' lon')), [3], 7],
  ['zeros in a point', withPoint(3, (line) => line.slice(0, 50) + '\0'.repeat(99)), [3], 8],
  ['a point that stops in its time', withPoint(3, (line) => line.slice(0, -20)), [3], 8],
  ['a point that stops in its tag', withPoint(3, (line) => line.slice(0, 15)), [3], 7],
  ['a garbled last point', withPoint(9, (line) => line.slice(0, -20)), [9], 14],
  ['a bare ampersand', TEN_POINTS.replace('Walk', 'R&D'), [], 3],
  ['an entity of HTML', TEN_POINTS.replace('Walk', 'Caf&eacute;'), [], 3],
  ['points outside a segment', TEN_POINTS.replace(/<\/?trkseg>/g, ''), [], 3],
];

for (const [fault, text, lostSeconds, line] of DAMAGE) {
  test(`reads on after ${fault}`, () => {
    for (const pieceLength of [1, 7, 8192]) {
      const { points, damagedLine, isCutOff } = readGpx(text, pieceLength);
      const expected = secondsOf(walk(0, 9)).filter((second) => !lostSeconds.includes(second));
      assert.deepEqual([secondsOf(points), damagedLine, isCutOff], [expected, line, false]);
      assert.equal(points[0].segment, points.at(-1).segment);
    }
  });
}

test('reads each of several documents in one file, and counts lines across them', () => {
  const { points, unreadable, damagedLine } = readGpx(SAMPLE_GPX + changed('48.0002', ''));
  assert.deepEqual([points.length, unreadable.position.line, damagedLine], [7, 25, null]);
  assert.equal(new Set(points.map((point) => point.segment)).size, 4);
});

test('no entity that a file declares is expanded', () => {
  const text = changed('<gpx', '<!DOCTYPE gpx [<!ENTITY a "b">]><gpx').replace('Export', '&a;');
  assert.equal(readGpx(text).title, '');
});

test('any damage costs only the points that it touches, and is noted', () => {
  const junk = fc.constantFrom('', '\0', '<', '>', '&', '"', '<a>', '</a>', '<!--', '<![CDATA[');
  const at = fc.integer({
    min: TEN_POINTS.indexOf('<trkpt'),
    max: TEN_POINTS.indexOf('</trkseg>') - 40,
  });
  const holds = (index, lostLength, text, pieceLength) => {
    const damaged = TEN_POINTS.slice(0, index) + text + TEN_POINTS.slice(index + lostLength);
    const { points, damagedLine, unreadable, untimedCount } = readGpx(damaged, pieceLength);
    assert.ok(points.length >= 8 && points.length <= 10);
    const isNoted = damagedLine || untimedCount || Object.keys(unreadable).length;
    // Two points that lose the tags between them are one, in well-formed XML.
    assert.ok(isNoted || points.length === damaged.split('</trkpt>').length - 1);
  };
  fc.assert(fc.property(at, fc.nat(40), junk, fc.constantFrom(3, 8192), holds), {
    seed: 16,
    numRuns: 1000,
  });
});

const HUGE_TAG = `<a b="${'c'.repeat(700_000)}"><d/>`;

const REFUSALS = [
  ['only spaces', ' \n', 'empty'],
  ['JSON', '{ "type": "Feature" }', 'notGpx'],
  ['KML', '<?xml version="1.0"?><kml></kml>', 'notGpx'],
  ['a web page', '<!doctype html><html></html>', 'notGpx'],
  ['a broken root', changed('version="1.1"', 'version=1.1'), 'malformed', { line: 1 }],
  ['endless nesting', `<gpx>${'<a>'.repeat(200)}`, 'tooDeep', { limit: 100 }],
  ['endless text', `<gpx><!--${'a'.repeat(2_100_000)}`, 'tooLong', { line: 1, limit: 2_000_000 }],
  ['huge nested tags', `<gpx>${HUGE_TAG.repeat(3)}`, 'tooLong', { line: 1, limit: 2_000_000 }],
  ['nothing but damage', `<gpx>${'<wpt <'.repeat(10_002)}`, 'malformed', { line: 1 }],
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

test('a file that is cut off at any character gives its whole points, and says so', () => {
  for (let length = SAMPLE_GPX.indexOf('<meta'); length < SAMPLE_GPX.length - 1; length += 1) {
    for (const padding of ['', '\0\0\0']) {
      const text = SAMPLE_GPX.slice(0, length);
      const { points, isCutOff, damagedLine } = readGpx(text + padding);
      assert.deepEqual(
        [points.length, isCutOff, damagedLine],
        [text.split('</trkpt>').length - 1, true, null],
      );
    }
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
