import { AppError } from './app-error.js';
import { clamp } from './clamp.js';

const PLAIN = /^[-+]?(\d+[.,]?\d*|[.,]\d+)$/;
const THOUSANDS_OR_DECIMALS = /^[-+]?[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED = /^[-+]?[1-9]\d{0,2}([.,])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d*)?$/;

// A phone set to Arabic or Persian offers only its own digits on the number pad.
const toAscii = (text) =>
  text
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => digit.charCodeAt(0) % 16)
    .replace(/\u066b/g, '.');

/** Reads a number with a decimal point or comma. Throws an AppError that says what is wrong. */
export const parseTypedNumber = (typed) => {
  const text = toAscii(typed)
    .replace(/\s(?=\d{3}\b)/g, '')
    .trim();
  if (THOUSANDS_OR_DECIMALS.test(text)) {
    throw new AppError('common.number.ambiguous', { text, whole: text.replace(/[.,]/, '') });
  }
  const groupMark = GROUPED.exec(text)?.[1];
  const ungrouped = groupMark ? text.replaceAll(groupMark, '') : text;
  if (!PLAIN.test(ungrouped)) throw new AppError('common.number.invalid');
  return Number(ungrouped.replace(',', '.'));
};

/** Reads text as the nearest whole number, which must lie within the limits. */
export const parseTypedAmount = (typed, { min, max, symbol }) => {
  const amount = parseTypedNumber(typed);
  if (amount < min || amount > max) {
    throw new AppError('common.number.outOfRange', { min, max, unit: symbol });
  }
  return Math.round(amount);
};

/** The next multiple of `step` above (1) or below (-1) a value, within the limits. */
export const stepFrom = (value, direction, { min, max, step = 1 }) => {
  const stepCount = direction > 0 ? Math.floor(value / step) + 1 : Math.ceil(value / step) - 1;
  return clamp(stepCount * step, min, max);
};
