import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isStrayTap } from '../../src/rules/double-tap.js';

const SAVE = { control: 'save', atMs: 1000, x: 290, y: 800 };
const UPLOAD = {
  control: 'upload',
  atMs: 1200,
  x: 292,
  y: 803,
  box: { left: 15, right: 375, top: 780, bottom: 830 },
};

const CASES = [
  ['a control that has taken the place of the first', {}, true],
  ['the far end of that control', { x: 30 }, true],
  ['a control whose edge the finger has drifted onto', { box: { ...UPLOAD.box, top: 802 } }, true],
  ['the same control, as on a stepper', { control: 'save' }, false],
  ['the next key of a keypad', { x: 195, box: { ...UPLOAD.box, right: 250 } }, false],
  ['the new control, after a look at it', { atMs: 1500 }, false],
  ['a control that a screen reader activates', { atMs: undefined }, false],
];

for (const [name, changes, isStray] of CASES) {
  test(`a second tap on ${name} is ${isStray ? 'ignored' : 'taken'}`, () => {
    assert.equal(isStrayTap({ ...UPLOAD, ...changes }, SAVE), isStray);
  });
}
