import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { unitOf } from './units.js';

export const DATE_LOCALES = { en: enUS, es };

/** Stands for a figure that is unknown or stale. */
export const NO_VALUE = '–';

const twoDigits = (number) => String(number).padStart(2, '0');

const stopwatch = (durationS) => {
  const seconds = Math.max(0, Math.floor(durationS));
  const hours = Math.floor(seconds / 3600);
  const rest = `${twoDigits(Math.floor(seconds / 60) % 60)}:${twoDigits(seconds % 60)}`;
  return hours > 0 ? `${hours}:${rest}` : rest;
};

/** In a list, "06:38" would read as a time of day. These symbols are the same in every language. */
const roundDuration = (durationS) => {
  if (durationS < 60) return `${Math.floor(durationS)} s`;
  const minutes = Math.round(durationS / 60);
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
};

const orNoValue = (write) => (value) =>
  value === null || value === undefined || Number.isNaN(value) ? NO_VALUE : write(value);

/** Writes stored values for the reader. Dates are epoch milliseconds or ISO strings. */
export const createFormat = ({ units, language }) => {
  const locale = DATE_LOCALES[language];

  const numberWriter = (decimals) => {
    const digits = { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
    const numberFormat = new Intl.NumberFormat(language, digits);
    return (number) => numberFormat.format(number);
  };

  const quantityWriter = (quantity) => {
    const { symbol, decimals, toShown } = unitOf(units, quantity);
    const writeNumber = numberWriter(decimals);
    return orNoValue((stored) => `${writeNumber(toShown(stored))} ${symbol}`);
  };

  const dateWriter = (pattern) => orNoValue((date) => format(date, pattern, { locale }));
  const headingWriter = (pattern) => (date) =>
    dateWriter(pattern)(date).replace(/^./, (letter) => letter.toUpperCase());

  return {
    lengthUnit: unitOf(units, 'length'),
    distance: quantityWriter('distance'),
    length: quantityWriter('length'),
    speed: quantityWriter('speed'),
    count: orNoValue(numberWriter(0)),
    duration: orNoValue(stopwatch),
    roundDuration: orNoValue(roundDuration),
    durationInWords: orNoValue((seconds) => formatDistanceStrict(0, seconds * 1000, { locale })),
    date: dateWriter('PP'),
    time: dateWriter('p'),
    dateTime: dateWriter('PPp'),
    month: headingWriter('LLLL y'),
    weekdayTime: headingWriter('cccc p'),
  };
};
