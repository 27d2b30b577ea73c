import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { z } from 'zod';
import { MAX_NOTE_LENGTH } from '../../src/rules/gpx/limits.js';
import {
  ATTACHMENT_KINDS,
  attachedKinds,
  isFileOfKind,
} from '../../src/rules/survey/attachments.js';
import { MAX_HOUSE_NUMBER_LENGTH, SIDES } from '../../src/rules/survey/house-numbers.js';
import { PRESETS, PRESET_IDS } from '../../src/rules/survey/presets.js';

const markerSchema = z.strictObject({
  preset: z.enum(PRESET_IDS).nullish(),
  value: z.coerce.string().nullish(),
  note: z.string().max(MAX_NOTE_LENGTH).nullish(),
  houseNumber: z.coerce.string().max(MAX_HOUSE_NUMBER_LENGTH).nullish(),
  side: z.enum(SIDES).nullish(),
  photo: z.string().nullish(),
  audio: z.string().nullish(),
});

/** A line's `marker` as the details for `markers.add`, with its files read from `folder`. */
export const readMarker = (entry, folder) => {
  const { data, error } = markerSchema.safeParse(entry);
  if (error) {
    const [{ path, message }] = error.issues;
    throw new Error(`${['marker', ...path].join('.')}: ${message}`);
  }
  const values = PRESETS[data.preset]?.values ?? [];
  if (data.value && !values.includes(data.value)) {
    throw new Error(`marker.value: this preset takes ${values.join(', ') || 'none'}`);
  }
  for (const kind of attachedKinds(data)) {
    data[kind] = readFileSync(resolve(folder, data[kind]));
    if (!isFileOfKind(kind, data[kind])) {
      throw new Error(`marker.${kind}: this is not ${ATTACHMENT_KINDS[kind].mimeType}`);
    }
  }
  return { ...data, note: data.note ?? '' };
};
