import { AppError } from './app-error.js';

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

/**
 * Reads text typed in `unit` as the whole stored value nearest to it. The limits are compared as
 * the user sees them, so that 164 ft passes for a minimum of 50 m.
 */
export const parseTypedAmount = (typed, { min, max, unit }) => {
  const shown = parseTypedNumber(typed);
  const limits = { min: unit.toShown(min), max: unit.toShown(max) };
  if (shown < limits.min || shown > limits.max) {
    throw new AppError('common.number.outOfRange', { ...limits, unit: unit.symbol });
  }
  return Math.round(unit.toStored(shown));
};
