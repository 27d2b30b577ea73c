import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseTypedAmount, parseTypedNumber, stepFrom } from '../../src/rules/typed-number.js';

const RADIUS = { min: 50, max: 2000, step: 10, symbol: 'm' };

test('a number means the same however people type it', () => {
  const spellings = [
    [25, ['25', ' 25 ', '025', '+25', '25.', '25,', '25,0', '٢٥', '۲۵']],
    [0.5, ['0.5', '0,5', ',5', '0,500', '٠٫٥']],
    [1500, ['1500', '1 500', '1\u00a0500', '1,500.0', '1.500,00']],
    [1_000_000, ['1,000,000', '1.000.000']],
    [1234.567, ['1234,567']],
  ];
  for (const [number, texts] of spellings) {
    for (const text of texts) assert.equal(parseTypedNumber(text), number, text);
  }
});

test('a mark that could set off thousands or decimals is asked about', () => {
  for (const text of ['1,500', '1.500']) {
    assert.throws(() => parseTypedNumber(text), {
      code: 'common.number.ambiguous',
      details: { text, whole: '1500' },
    });
  }
});

test('what is not a number is refused', () => {
  for (const text of ['', ' ', ',', 'ten', '1e3', '0x10', 'Infinity', '1,2,3', '1..5', '1 5']) {
    assert.throws(() => parseTypedNumber(text), { code: 'common.number.invalid' }, text);
  }
});

test('an amount is whole and within its limits', () => {
  const read = (text) => parseTypedAmount(text, RADIUS);
  assert.deepEqual(['50', '123,6', '2000'].map(read), [50, 124, 2000]);
  for (const text of ['49', '2001', '-200']) {
    assert.throws(() => read(text), {
      code: 'common.number.outOfRange',
      details: { min: 50, max: 2000, unit: 'm' },
    });
  }
});

test('a step goes to the next round value, and stops at the limits', () => {
  const neighboursOf = (value) => [-1, 1].map((direction) => stepFrom(value, direction, RADIUS));
  assert.deepEqual(neighboursOf(200), [190, 210]);
  assert.deepEqual(neighboursOf(124), [120, 130]);
  assert.deepEqual(neighboursOf(50), [50, 60]);
  assert.deepEqual(neighboursOf(2000), [1990, 2000]);
});
