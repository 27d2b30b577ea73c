/** Android and iOS both allow about 300 ms between lifting a finger and putting it down again. */
export const DOUBLE_TAP_MS = 400;

const FINGER_DRIFT_PX = 20;

const covers = (box, { x, y }) =>
  x >= box?.left && x <= box.right && y >= box.top && y <= box.bottom;

/**
 * Whether a tap is the second of a double tap, on a control that has appeared or been uncovered
 * since the first. A tap is `{ control, atMs, x, y, box }`, where `box` is the control's outline.
 *
 * Going by the place, and not by the control's age alone, leaves quick taps on a keypad or on a
 * newly opened grid of presets as quick as the user is.
 */
export const isStrayTap = (tap, previous) =>
  previous !== null &&
  tap.control !== previous.control &&
  Math.abs(tap.atMs - previous.atMs) < DOUBLE_TAP_MS &&
  (covers(tap.box, previous) ||
    Math.hypot(tap.x - previous.x, tap.y - previous.y) < FINGER_DRIFT_PX);
