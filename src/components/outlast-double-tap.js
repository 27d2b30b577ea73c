/** Android and iOS both allow about 300 ms between the two taps. */
const DOUBLE_TAP_MS = 400;

/**
 * Gives the result of `work` no sooner than a double tap is over. A control that stays busy until
 * then ignores the second tap, which would otherwise act on what the first put in its place.
 */
export const outlastDoubleTap = async (work) => {
  const pause = new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
  const [result] = await Promise.all([work, pause]);
  return result;
};
