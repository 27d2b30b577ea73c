import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseTypedAmount, parseTypedNumber } from '../../src/rules/typed-number.js';
import { unitOf } from '../../src/rules/units.js';

const RADIUS_IN_FEET = { min: 50, max: 2000, unit: unitOf('imperial', 'length') };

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

test('limits are stated and applied in the unit that the user types', () => {
  assert.equal(parseTypedAmount('164', RADIUS_IN_FEET), 50);
  assert.equal(parseTypedAmount('6562', RADIUS_IN_FEET), 2000);
  for (const text of ['163', '6563', '-200']) {
    assert.throws(() => parseTypedAmount(text, RADIUS_IN_FEET), {
      code: 'common.number.outOfRange',
      details: { min: 164, max: 6562, unit: 'ft' },
    });
  }
});

test('typing back the feet on show never changes the stored metres', () => {
  const limits = { ...RADIUS_IN_FEET, min: 1 };
  for (let metres = limits.min; metres <= limits.max; metres += 1) {
    assert.equal(parseTypedAmount(String(limits.unit.toShown(metres)), limits), metres);
  }
});
