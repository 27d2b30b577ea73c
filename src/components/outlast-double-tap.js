import { DOUBLE_TAP_MS } from '../rules/double-tap.js';

/**
 * Gives the result of `work` no sooner than a double tap is over. A control that stays busy until
 * then ignores the second tap, which would otherwise act on what the first put in its place.
 */
export const outlastDoubleTap = async (work) => {
  const pause = new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
  const [result] = await Promise.all([work, pause]);
  return result;
};
