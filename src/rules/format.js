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

const capitalised = (write) => (value) =>
  write(value).replace(/^./, (first) => first.toUpperCase());

/**
 * @typedef {object} Region How the phone is set to write numbers and dates.
 * @property {string} phoneLanguage It need not be one of the app's languages.
 * @property {?string} regionCode
 * @property {?boolean} uses24HourClock
 */

const localeTag = (language, { regionCode }) => [language, regionCode].filter(Boolean).join('-');

/** Numbers are written as everywhere else on the phone, whichever language the app speaks. */
export const numberWriter = (region, digits) => {
  const locale = localeTag(region.phoneLanguage, region);
  const numberFormat = new Intl.NumberFormat(locale, { numberingSystem: 'latn', ...digits });
  return (number) => numberFormat.format(number);
};

const DAY = { year: 'numeric', month: 'short', day: 'numeric' };
const HOUR_CYCLES = { true: 'h23', false: 'h12' };

/**
 * Writes stored values for the reader. Dates are epoch milliseconds or ISO strings.
 * @param {{ units: string, language: string, region: Region }} reader
 */
export const createFormat = ({ units, language, region }) => {
  const locale = DATE_LOCALES[language];
  const hourCycle = HOUR_CYCLES[region.uses24HourClock];
  const timeOfDay = { hour: 'numeric', minute: '2-digit', hourCycle };

  const quantityWriter = (quantity) => {
    const { symbol, decimals, toShown } = unitOf(units, quantity);
    const digits = { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
    const writeNumber = numberWriter(region, digits);
    return orNoValue((stored) => `${writeNumber(toShown(stored))} ${symbol}`);
  };

  const dateWriter = (parts) => {
    const dateFormat = new Intl.DateTimeFormat(localeTag(language, region), {
      calendar: 'gregory',
      ...parts,
    });
    return orNoValue((date) => dateFormat.format(new Date(date)));
  };

  return {
    lengthUnit: unitOf(units, 'length'),
    distance: quantityWriter('distance'),
    length: quantityWriter('length'),
    speed: quantityWriter('speed'),
    count: orNoValue(numberWriter(region, { maximumFractionDigits: 0 })),
    duration: orNoValue(stopwatch),
    roundDuration: orNoValue(roundDuration),
    durationInWords: orNoValue((seconds) => formatDistanceStrict(0, seconds * 1000, { locale })),
    date: dateWriter(DAY),
    time: dateWriter(timeOfDay),
    dateTime: dateWriter({ ...DAY, ...timeOfDay }),
    month: capitalised(dateWriter({ year: 'numeric', month: 'long' })),
    weekdayTime: capitalised(dateWriter({ weekday: 'long', ...timeOfDay })),
  };
};
