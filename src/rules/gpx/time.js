const MINUTE_MS = 60_000;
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
