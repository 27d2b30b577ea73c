export const MAX_WAYPOINTS = 10_000;

export const MAX_NAME_LENGTH = 100;
export const MAX_NOTE_LENGTH = 1_000;

/** Cuts text to a number of characters. A bare slice could split an emoji, and keeps all in memory. */
export const shorten = (text, length) =>
  text.length <= length ? text : [...text.slice(0, 2 * length)].slice(0, length).join('');

/** A thousand bytes a point; the wordiest sports watches write about 500. */
export const MAX_GPX_BYTES = 1_000_000_000;
export const MAX_ARCHIVE_ENTRIES = 65_000;

/** GPX packs to between a fifth and a fortieth of its size, and a zip bomb to a thousandth. */
export const MAX_PACKING_RATIO = 200;

/** In one file: more than one a day for ten years. */
export const MAX_OUTINGS = 5_000;
