import {
  MAX_PRESET_NAME_LENGTH,
  MAX_PRESET_TAGS,
  MAX_TAG_LENGTH,
  ownPresetSchema,
} from '@treadline/contract/own-presets.js';
import { AppError } from '../app-error.js';
import { readTags } from './tags.js';

const LIMITS = { name: MAX_PRESET_NAME_LENGTH, tags: MAX_PRESET_TAGS, length: MAX_TAG_LENGTH };

/** The `preset` that was typed, or null with `errors` by field. */
export const readPresetForm = ({ tagsText, ...fields }) => {
  const { tags, badLine } = readTags(tagsText);
  const { data, error } = ownPresetSchema.safeParse({ ...fields, tags });
  const errors = {};
  for (const {
    path: [field],
  } of error?.issues ?? []) {
    errors[field] = new AppError(`markers.own.errors.${field}`, LIMITS);
  }
  if (badLine) errors.tags = new AppError('markers.own.badLine', { line: badLine });
  return { preset: badLine ? null : (data ?? null), errors };
};
