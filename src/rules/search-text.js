import { DATE_LOCALES } from './format.js';

const ACCENTS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['`´‘’ʻʼ′]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;
/** Unicode does not take these apart into a plain letter and an accent. */
const PLAIN_SPELLINGS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_SPELLINGS).join('')}]`, 'g');

/** Text as a plain keyboard types it: "O’Brien, Łódź" gives "obrien, lodz". */
export const foldText = (text) =>
  text
    .replace(APOSTROPHES, '')
    .normalize('NFD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(DASHES, '-')
    .replace(SPECIAL_LETTERS, (letter) => PLAIN_SPELLINGS[letter]);

const FIRST_YEAR = 1990;
const LAST_YEAR = 2059;
const YEARS = Array.from({ length: LAST_YEAR - FIRST_YEAR + 1 }, (_, index) => FIRST_YEAR + index);
const MONTHS = [...Array(12).keys()];
const SHORTEST_MONTH_NAME = 3;
const YEAR_AND_MONTH = /^(\d{4})(?:[-/.](0?[1-9]|1[0-2]))?$/;

const periodOf = (year, firstMonth, monthCount) =>
  [firstMonth, firstMonth + monthCount].map((month) => new Date(year, month).getTime());

const namesMonth = (word, month) =>
  word.length >= SHORTEST_MONTH_NAME &&
  Object.values(DATE_LOCALES).some(({ localize }) =>
    foldText(localize.month(month)).startsWith(word),
  );

const periodsNamedBy = (word) => {
  const [, year, month] = YEAR_AND_MONTH.exec(word) ?? [];
  if (year) return [month ? periodOf(+year, month - 1, 1) : periodOf(+year, 0, 12)];
  return MONTHS.filter((named) => namesMonth(word, named)).flatMap((named) =>
    YEARS.map((anyYear) => periodOf(anyYear, named, 1)),
  );
};

/**
 * The words of a search. One such as "2019", "2019-06" or "june" also has the `periods` that it
 * names, each `[fromMs, beforeMs]` in the phone's time zone.
 */
export const searchTerms = (search) =>
  [...new Set(foldText(search).split(/\s+/).filter(Boolean))].map((word) => ({
    word,
    periods: periodsNamedBy(word),
  }));

export const monthAround = (timeMs) => {
  const date = new Date(timeMs);
  return periodOf(date.getFullYear(), date.getMonth(), 1);
};
