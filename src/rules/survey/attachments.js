import { strFromU8 } from 'fflate';

/** The files that a marker can have, by the field of the marker that holds the file's name. */
export const ATTACHMENT_KINDS = {
  photo: { extension: 'jpg', mimeType: 'image/jpeg', signature: /^\xff\xd8\xff/ },
  audio: { extension: 'wav', mimeType: 'audio/wav', signature: /^RIFF[^]{4}WAVE/ },
};

export const MAX_VOICE_NOTE_S = 300;

/** For progress bars: packing a photo takes about as long as packing this many points. */
export const POINTS_PER_ATTACHMENT = 1000;

export const isFileOfKind = (kind, bytes) =>
  ATTACHMENT_KINDS[kind].signature.test(strFromU8(bytes.subarray(0, 12), true));

/** The kinds of file that a marker has. */
export const attachedKinds = (marker) =>
  Object.keys(ATTACHMENT_KINDS).filter((kind) => marker[kind]);
