import { z } from 'zod';

export const MAX_OWN_PRESETS = 100;
export const MAX_PRESET_NAME_LENGTH = 40;
export const MAX_PRESET_TAGS = 10;
/** OpenStreetMap's limit for a key and for a value. */
export const MAX_TAG_LENGTH = 255;

const tagText = z.string().min(1).max(MAX_TAG_LENGTH);

/** A marker preset that the user made. An icon that this version lacks is drawn as a star. */
export const ownPresetSchema = z.object({
  id: z.guid(),
  name: z.string().trim().min(1).max(MAX_PRESET_NAME_LENGTH),
  icon: z.string().regex(/^[A-Za-z]{1,40}$/),
  tags: z.record(tagText, tagText).refine((tags) => Object.keys(tags).length <= MAX_PRESET_TAGS),
});

export const ownPresetsSchema = z.array(ownPresetSchema).max(MAX_OWN_PRESETS);
