// At four bytes a character this stays inside a file system's 255 bytes.
const MAX_STEM_LENGTH = 60;
const FALLBACK_STEM = 'trace';
const RESERVED_ON_WINDOWS = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

/** A file name that is safe everywhere: the words of `name`, in any script, joined by hyphens. */
export const safeFileStem = (name) => {
  const words = name.normalize('NFC').match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [FALLBACK_STEM];
  const stem = [...words.join('-')].slice(0, MAX_STEM_LENGTH).join('').replace(/-$/, '');
  return RESERVED_ON_WINDOWS.test(stem) ? `${stem}-${FALLBACK_STEM}` : stem;
};

export const gpxFileName = (name) => `${safeFileStem(name)}.gpx`;
