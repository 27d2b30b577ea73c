import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NO_VALUE, createFormat } from '../../src/rules/format.js';
import { createTestApp } from '../helpers/test-app.js';

/** For an app in `language`, on a phone that is set to `tag`. */
const formatFor = (language, tag, { units = 'metric', uses24HourClock = null } = {}) => {
  const [phoneLanguage, regionCode] = tag.split('-');
  return createFormat({ units, language, region: { phoneLanguage, regionCode, uses24HourClock } });
};

const AFTERNOON_MS = new Date(2026, 0, 15, 14, 5).getTime();

// Which kind of space stands before "PM" differs between versions of the system.
const afternoonIn = (format) => format.dateTime(AFTERNOON_MS).replace(/\s/g, ' ');

const metric = formatFor('en', 'en-US');
const imperial = formatFor('en', 'en-US', { units: 'imperial' });
const spanish = formatFor('es', 'es-ES');

test('metric figures read in km, m and km/h', () => {
  assert.equal(metric.distance(100), '0.10 km');
  assert.equal(metric.distance(0), '0.00 km');
  assert.equal(metric.distance(1_234_567), '1,234.57 km');
  assert.equal(metric.length(512.4), '512 m');
  assert.equal(metric.speed(10), '36.0 km/h');
});

test('a kilometre is 0.621371 miles and a metre is 3.28084 feet', () => {
  assert.equal(imperial.distance(1e9), '621,371.00 mi');
  assert.equal(imperial.length(1e8), '328,084,000 ft');
  assert.equal(imperial.distance(100), '0.06 mi');
  assert.equal(imperial.speed(10), '22.4 mph');
});

test('a half rounds up even where binary fractions would round it down', () => {
  assert.equal(metric.distance(1005), '1.01 km');
});

test('a height just below sea level is not "-0"', () => {
  assert.equal(metric.length(-0.3), '0 m');
  assert.equal(metric.length(-28), '-28 m');
});

test('an unknown value is a dash, never a zero', () => {
  for (const name of ['distance', 'length', 'speed', 'count', 'duration', 'date']) {
    for (const unknown of [null, undefined, NaN]) assert.equal(metric[name](unknown), NO_VALUE);
  }
});

test('a duration in a list cannot be taken for a time of day', () => {
  assert.deepEqual([59, 398, 3590, 90_061].map(metric.roundDuration), [
    '59 s',
    '7 min',
    '1 h 0 min',
    '25 h 1 min',
  ]);
});

test('a duration reads like a stopwatch, past a day too', () => {
  assert.deepEqual([0, 59.9, 61, 3599, 3600, 90_061].map(metric.duration), [
    '00:00',
    '00:59',
    '01:01',
    '59:59',
    '1:00:00',
    '25:01:01',
  ]);
});

test('numbers follow the phone’s region, whichever language the app speaks', () => {
  const examples = [
    ['es', 'es-ES', '12.345,60 km'],
    ['es', 'es-MX', '12,345.60 km'],
    ['es', 'es-AR', '12.345,60 km'],
    ['es', 'es', '12.345,60 km'],
    ['es', 'en-GB', '12,345.60 km'],
    ['en', 'pt-BR', '12.345,60 km'],
    ['en', 'ar-EG', '12,345.60 km'],
  ];
  for (const [language, tag, text] of examples) {
    assert.equal(formatFor(language, tag).distance(12_345_600), text, `${language} on ${tag}`);
  }
});

test('a number inside a sentence follows the region too', async () => {
  const region = { regionCode: 'MX', uses24HourClock: false };
  const { services } = await createTestApp({ languages: ['es-MX'], region });
  assert.equal(services.language.i18n.t('library.traceCount', { count: 12_345 }), '12,345 trazas');
});

test('dates have the app’s words, the region’s order and the phone’s clock', () => {
  assert.equal(afternoonIn(metric), 'Jan 15, 2026, 2:05 PM');
  assert.equal(afternoonIn(formatFor('en', 'en-GB')), '15 Jan 2026, 14:05');
  assert.equal(
    afternoonIn(formatFor('en', 'en-US', { uses24HourClock: true })),
    'Jan 15, 2026, 14:05',
  );
  assert.match(
    afternoonIn(formatFor('es', 'es-MX', { uses24HourClock: false })),
    /^15 ene 2026, 0?2:05 p/,
  );
  assert.equal(spanish.dateTime(new Date(AFTERNOON_MS).toISOString()), '15 ene 2026, 14:05');
  assert.equal(spanish.month(AFTERNOON_MS), 'Enero de 2026');
  assert.deepEqual([60, 300].map(spanish.durationInWords), ['1 minuto', '5 minutos']);
});
