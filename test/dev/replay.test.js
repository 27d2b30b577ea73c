import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { runReplay } from '../../dev/replay/run-replay.js';
import { destination } from '../../src/rules/geo.js';
import { gpxOf, readGpx, zipOf } from '../helpers/gpx-files.js';
import { EAST_RAD, HOUR_MS, START_MS, fixAt, placeAt, walk } from '../helpers/journey.js';
import { elementsOf } from '../helpers/map-data.js';

const folder = mkdtempSync(join(tmpdir(), 'treadline-replay-'));
after(() => rmSync(folder, { recursive: true }));

const iso = (timeMs) => new Date(timeMs).toISOString();
const toEntry = ({ timeMs, ...fix }) => ({ time: iso(timeMs), ...fix });
const shifted = (fixes, shiftMs) => fixes.map((fix) => ({ ...fix, timeMs: fix.timeMs + shiftMs }));
const startAt = (errorMs) => ['--start', iso(START_MS + errorMs)];
const zoneText = ({ lat, lon }) => `${lat},${lon},50`;

const saved = (text) => {
  const path = join(folder, `${randomUUID()}.jsonl`);
  writeFileSync(path, text);
  return path;
};
const jsonLines = (lines) =>
  saved(
    lines
      .map((line) => JSON.stringify(Array.isArray(line) ? line.map(toEntry) : toEntry(line)))
      .join('\n'),
  );

const WALK = walk(0, 40);
const WHOLE = { pointCount: 41, segmentCount: 1, distanceM: 240, durationS: 40, ascentM: 0 };
const OVER_180 = WALK.map((fix, index) => ({
  ...fix,
  ...destination({ lat: -17, lon: 179.999 }, EAST_RAD, 6 * index),
}));

const CASES = {
  'repeated, shuffled and overlapping batches': [
    [walk(0, 20).reverse(), walk(0, 20), walk(15, 40)],
    WHOLE,
  ],
  'a fix dated in the future': [WALK.toSpliced(20, 0, fixAt(86_400, 118)), WHOLE],
  'a first fix dated in the future': [[fixAt(86_400, 0), ...WALK], WHOLE],
  'a cached first fix': [[fixAt(-600, 2000), ...WALK], WHOLE, ...startAt(0)],
  'a clock an hour fast': [WALK, WHOLE, ...startAt(HOUR_MS)],
  'a clock an hour slow': [WALK, WHOLE, ...startAt(-HOUR_MS)],
  'a clock set back in mid-trace': [[...walk(0, 20), ...shifted(walk(21, 40), -HOUR_MS)], WHOLE],
  'a week rollover in mid-trace': [
    [...walk(0, 20), ...shifted(walk(21, 40), -1024 * 168 * HOUR_MS)],
    WHOLE,
  ],
  'a spike': [WALK.with(20, fixAt(20, 120, { eastM: 300 })), { ...WHOLE, pointCount: 40 }],
  'a flight': [walk(0, 40, { speedMs: 250 }), { ...WHOLE, distanceM: 10_000 }],
  'a jump': [
    [...walk(0, 20), ...walk(21, 40, { eastM: 5000 })],
    { ...WHOLE, segmentCount: 2, distanceM: 234 },
  ],
  'a signal gap': [
    [...walk(0, 20), ...walk(100, 120)],
    { segmentCount: 2, distanceM: 240, durationS: 120 },
  ],
  'jitter in time mode': [
    WALK.map((fix, index) => shifted([fix], index % 2 ? -20 : 20)[0]),
    WHOLE,
    '--interval',
    '1',
  ],
  'unusable values': [
    WALK.with(5, fixAt(5, 30, { accuracyM: null }))
      .with(6, fixAt(6, 0, { lat: 'NaN' }))
      .with(7, fixAt(7, 0, { lon: 181 })),
    { ...WHOLE, pointCount: 38 },
  ],
  'a southern zone on 180°': [
    OVER_180,
    { pointCount: 24, segmentCount: 2, distanceM: 132 },
    '--zone',
    zoneText(OVER_180[20]),
  ],
  'a zone made afterwards': [
    walk(0, 5),
    { pointCount: 6, publishedPointCount: 0 },
    '--zone-after',
    zoneText(placeAt(0)),
  ],
  'a single fix': [
    [fixAt(0, 0)],
    { pointCount: 0, segmentCount: 0, distanceM: 0, durationS: 0, ascentM: 0 },
  ],
};

for (const [title, [lines, expected, ...args]] of Object.entries(CASES)) {
  test(`replays ${title}`, async () => {
    const result = await runReplay([jsonLines(lines), ...args]);
    assert.deepEqual(
      Object.fromEntries(Object.keys(expected).map((name) => [name, Math.round(result[name])])),
      expected,
    );
  });
}

test('bad input is named', async () => {
  await assert.rejects(runReplay([saved('\n{"time":"noon","lat":1,"lon":2}')]), /Line 2: "time"/);
  await assert.rejects(runReplay([jsonLines(WALK), '--distance', '0']), /--distance .* 1 to 100/);
  await assert.rejects(runReplay([jsonLines(WALK), '--zone', '48,,200']), /--zone takes/);
});

test('the command prints JSON and writes GPX with ASCII numbers in any locale, or exits with 1', () => {
  const run = (...args) =>
    spawnSync(process.execPath, ['dev/replay/replay.js', ...args], {
      encoding: 'utf8',
      env: { ...process.env, LC_ALL: 'fa_IR.UTF-8' },
    });
  const outPath = join(folder, 'out.gpx');
  assert.equal(
    JSON.parse(run(jsonLines(WALK), '--name', 'A & <b> 🥾', '--out', outPath).stdout).pointCount,
    41,
  );
  assert.match(
    readFileSync(outPath, 'utf8'),
    /<name>A &amp; &lt;b&gt; 🥾<\/name>[^]*lat="48\.0000540"/,
  );

  const refused = run(saved('not JSON'));
  assert.deepEqual(
    [refused.status, refused.stdout, refused.stderr],
    [1, '', 'Line 1: this is not JSON.\n'],
  );
});

test('--map prints the length that follows no way in that file', async () => {
  const replayOn = (mapText) => runReplay([jsonLines(WALK), '--map', saved(mapText)]);
  const pathTo = (northM) =>
    JSON.stringify({ elements: elementsOf([[{ highway: 'path' }, `0,0 0,${northM}`]]) });
  assert.equal((await replayOn(pathTo(240))).unmappedM, 0);
  assert.equal((await replayOn(`\ufeff${pathTo(60)}`)).unmappedM, 168);
  await assert.rejects(replayOn('<osm/>'), /--map takes the JSON/);
});

test('an import describes its first trace, writes each, and names the files that it skips', async () => {
  const metadata = '<metadata><desc>Lanes</desc><keywords>foot</keywords></metadata><trk>';
  const text = gpxOf([...shifted(walk(0, 30), 48 * HOUR_MS), ...walk(0, 40)]);
  const zip = zipOf({ 'a.gpx': text.replace('<trk>', metadata), 'b.fit': '' });
  const result = await runReplay([saved(zip), '--import', '--out', join(folder, 'x.gpx')]);

  const expected = { pointCount: 41, description: 'Lanes', tags: ['foot'], skippedFileCount: 1 };
  assert.deepEqual(result, { ...result, ...expected, traceCount: 2 });
  assert.deepEqual(
    ['x.gpx', 'x-2.gpx'].map(
      (name) => readGpx(readFileSync(join(folder, name), 'utf8')).pointCount,
    ),
    [41, 31],
  );
  await assert.rejects(runReplay([saved(zipOf({ 'a.gpx': '', 'b.fit': '' })), '--import']), {
    message: /^a.gpx: This file is empty.\nb.fit: This is not a GPX/,
  });
});
