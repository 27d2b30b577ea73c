const MINUTE_MS = 60_000;
const MINUTES_PER_DAY = 1440;
const MINUTE_LENGTH = 'YYYY-MM-DDThh:mm:'.length;
const TWO_DIGITS = Array.from({ length: 60 }, (_, value) => String(value).padStart(2, '0'));

/**
 * Writes epoch milliseconds as UTC, with a fraction only where there is one. Neighbouring points
 * share their minute, so it is formatted once.
 */
export const createTimeWriter = () => {
  let minuteStartMs = Infinity;
  let minuteText = '';
  return (timeMs) => {
    if (timeMs < minuteStartMs || timeMs >= minuteStartMs + MINUTE_MS) {
      minuteStartMs = Math.floor(timeMs / MINUTE_MS) * MINUTE_MS;
      minuteText = new Date(minuteStartMs).toISOString().slice(0, MINUTE_LENGTH);
    }
    const intoMinuteMs = (timeMs - minuteStartMs) | 0;
    const fractionMs = intoMinuteMs % 1000;
    const whole = minuteText + TWO_DIGITS[(intoMinuteMs - fractionMs) / 1000];
    return fractionMs === 0 ? `${whole}Z` : `${whole}.${String(fractionMs).padStart(3, '0')}Z`;
  };
};

const ISO_TIME =
  /^(\d{4})-(\d\d)-(\d\d)[T ](\d\d):([0-5]\d)(?::([0-5]\d|60)(?:[.,](\d+))?)? ?(?:Z|UTC|([+-])([01]\d)(?::?([0-5]\d))?)?$/i;

/** Date.UTC alone would roll 30 February into March, and take the year 1 for 1901. */
const dayStartMs = (year, month, day) => {
  const startMs = Date.UTC(year, month - 1, day);
  const isInMonth = day >= 1 && (day <= 28 || startMs < Date.UTC(year, month, 1));
  return year >= 100 && year < 9999 && month >= 1 && month <= 12 && isInMonth ? startMs : NaN;
};

/**
 * Reads an ISO 8601 time as epoch milliseconds, or NaN. With no offset it is UTC, as GPX lays down.
 * Date.parse would take that as local time, and engines differ in the other forms that they accept.
 */
export const readTime = (text) => {
  const parts = ISO_TIME.exec(text);
  if (parts === null) return NaN;
  const minuteOfDay = parts[4] * 60 + +parts[5];
  if (minuteOfDay > MINUTES_PER_DAY) return NaN;
  const offsetMinutes = parts[8] ? parts[9] * 60 + +(parts[10] ?? 0) : 0;
  return (
    dayStartMs(+parts[1], +parts[2], +parts[3]) +
    (parts[8] === '-' ? minuteOfDay + offsetMinutes : minuteOfDay - offsetMinutes) * MINUTE_MS +
    (parts[6] ?? 0) * 1000 +
    (parts[7] ? +parts[7].slice(0, 3).padEnd(3, '0') : 0)
  );
};

const UP_TO_SECONDS = /^\d{4}.{12}:[0-5]\d(\.\d+)?/;

/**
 * Gives a `readTime` for the points of one file. Neighbours differ only in their seconds, so the
 * rest of a time is read once a minute.
 */
export const createTimeReader = () => {
  let length = -1;
  let secondsEnd = 0;
  let minuteText = '';
  let offsetText = '';
  let minuteStartMs = 0;

  return (text) => {
    if (text.length === length && text.startsWith(minuteText) && text.endsWith(offsetText)) {
      const seconds = +text.slice(MINUTE_LENGTH, secondsEnd);
      // Times are cut to the millisecond, and 1.001 × 1000 falls a little short of 1001.
      if (seconds >= 0 && seconds < 60) return minuteStartMs + ((seconds * 1000 + 1e-7) | 0);
    }
    const timeMs = readTime(text.trim());
    const match = UP_TO_SECONDS.exec(text);
    if (timeMs >= 0 && match !== null) {
      length = text.length;
      secondsEnd = match[0].length;
      minuteText = text.slice(0, MINUTE_LENGTH);
      offsetText = text.slice(secondsEnd);
      minuteStartMs = timeMs - (timeMs % MINUTE_MS);
    }
    return timeMs;
  };
};
