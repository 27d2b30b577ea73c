import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { gpxFileName } from '../../src/rules/gpx/file-name.js';
import { createTimeWriter, readTime } from '../../src/rules/gpx/time.js';
import { gpxOf, readGpx } from '../helpers/gpx-files.js';
import { START_MS } from '../helpers/journey.js';

const anyText = fc.string({ unit: fc.nat(0xffff).map((code) => String.fromCharCode(code)) });

test('writes a whole document, within what the schema allows', () => {
  const points = [
    { lat: 1e-7, lon: 180, ele: -12.345, timeMs: START_MS },
    { lat: -90, lon: 179.99999996, ele: null, timeMs: START_MS + 59_005 },
    { lat: 90, lon: 179.9999999, ele: 1e25, timeMs: START_MS + 60_250, segment: 1 },
    { lat: 0, lon: -5e-7, ele: 0, timeMs: START_MS - 1, segment: 1 },
  ];
  const waypoints = [
    { lat: 1, lon: 2, ele: 3, timeMs: START_MS, name: 'Gate', description: 'a<b', type: 'gate' },
    { lat: 1, lon: 180, ele: null, timeMs: null, name: '' },
  ];
  assert.equal(
    gpxOf(points, { name: 'R&D <]]> \u0000\u001b\ud83d\uffff🥾\udc00 ۱۲', waypoints }),
    `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Treadline" xmlns="http://www.topografix.com/GPX/1/1">
<wpt lat="1.0000000" lon="2.0000000"><ele>3.00</ele><time>2026-06-01T09:00:00Z</time><name>Gate</name><desc>a&lt;b</desc><type>gate</type></wpt>
<wpt lat="1.0000000" lon="-180.0000000"></wpt>
<trk><name>R&amp;D &lt;]]&gt; 🥾 ۱۲</name>
<trkseg>
<trkpt lat="0.0000001" lon="-180.0000000"><ele>-12.35</ele><time>2026-06-01T09:00:00Z</time></trkpt>
<trkpt lat="-90.0000000" lon="-180.0000000"><time>2026-06-01T09:00:59.005Z</time></trkpt>
</trkseg>
<trkseg>
<trkpt lat="90.0000000" lon="179.9999999"><time>2026-06-01T09:01:00.250Z</time></trkpt>
<trkpt lat="0.0000000" lon="-0.0000005"><ele>0.00</ele><time>2026-06-01T08:59:59.999Z</time></trkpt>
</trkseg>
</trk>
</gpx>
`,
  );
});

test('any name gives well-formed XML that can be encoded as UTF-8', () => {
  const isSound = (name) => {
    const text = gpxOf([{ lat: 1, lon: 2, ele: null, timeMs: START_MS }], { name });
    return text.isWellFormed() && readGpx(text).points.length === 1;
  };
  fc.assert(fc.property(fc.oneof(anyText, fc.string()), isSound), { seed: 1, numRuns: 500 });
});

test('times in any order are written as Date would write them, and read back', () => {
  const times = fc.array(fc.integer({ min: -3e12, max: 5e12 }));
  const check = (timesMs) => {
    const writeTime = createTimeWriter();
    for (const timeMs of timesMs.flatMap((ms) => [ms, ms + 999, ms - 30_000])) {
      assert.equal(writeTime(timeMs), new Date(timeMs).toISOString().replace('.000', ''));
      assert.equal(readTime(writeTime(timeMs)), timeMs);
    }
  };
  fc.assert(fc.property(times, check), { seed: 2 });
});

test('a file name keeps the words of a name and nothing else', () => {
  assert.equal(gpxFileName('Trace 2026-06-01'), 'Trace-2026-06-01.gpx');
  assert.equal(gpxFileName('../a/b\\c:*?"<>|\u0000\n\u202e.exe'), 'a-b-c-exe.gpx');
  assert.equal(gpxFileName('Pen\u0303a مسیر 散歩'), 'Peña-مسیر-散歩.gpx');
  assert.equal(gpxFileName('🥾 ⛰️'), 'trace.gpx');
  assert.equal(gpxFileName('CON'), 'CON-trace.gpx');
  assert.ok(Buffer.byteLength(gpxFileName('𠮷'.repeat(500))) <= 255);
});
