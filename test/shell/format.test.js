import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NO_VALUE, createFormat } from '../../src/rules/format.js';

const metric = createFormat({ units: 'metric', language: 'en' });
const imperial = createFormat({ units: 'imperial', language: 'en' });
const spanish = createFormat({ units: 'metric', language: 'es' });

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

test('numbers, dates and plurals follow the language', () => {
  const afternoonMs = new Date(2026, 0, 15, 14, 5).getTime();
  assert.equal(spanish.distance(100), '0,10 km');
  assert.equal(spanish.count(1_000_000), '1.000.000');
  assert.equal(metric.dateTime(afternoonMs), 'Jan 15, 2026, 2:05 PM');
  assert.equal(spanish.dateTime(new Date(afternoonMs).toISOString()), '15 ene 2026, 14:05');
  assert.deepEqual([60, 300].map(spanish.durationInWords), ['1 minuto', '5 minutos']);
});
