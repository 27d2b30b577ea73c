export const MAX_WAYPOINTS = 10_000;

export const MAX_NAME_LENGTH = 100;
export const MAX_NOTE_LENGTH = 1_000;

/** Cuts text to a length without splitting an emoji's two halves. */
export const shorten = (text, length) => text.slice(0, length).replace(/[\uD800-\uDBFF]$/, '');

/** A thousand bytes a point; the wordiest sports watches write about 500. */
export const MAX_GPX_BYTES = 1_000_000_000;
export const MAX_ARCHIVE_ENTRIES = 65_000;

/** GPX packs to between a fifth and a fortieth of its size, and a zip bomb to a thousandth. */
export const MAX_PACKING_RATIO = 200;

/** These two bound what the XML parser holds in memory. */
export const MAX_DEPTH = 100;
export const MAX_CHARACTERS_BETWEEN_TAGS = 2_000_000;
