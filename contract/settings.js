import { z } from 'zod';
import { ownPresetsSchema } from './own-presets.js';
import { storedDescriptionSchema, storedTagsSchema, VISIBILITIES } from './trace-details.js';

export const UNITS = ['metric', 'imperial'];
export const RECORD_MODES = ['distance', 'time'];
export const MAP_STYLE_IDS = [
  'cartoVector',
  'topoVector',
  'topoRaster',
  'osmRaster',
  'openTopo',
  'protomaps',
  'transport',
];

export const SETTING_LIMITS = {
  distanceM: { min: 1, max: 100 },
  intervalS: { min: 1, max: 60 },
  maxAccuracyM: { min: 5, max: 100 },
};

const setting = (schema, defaultValue) => ({ schema, defaultValue });
const wholeNumber = ({ min, max }) => z.int().min(min).max(max);

/** Release 1.0.0 stops syncing at any other value of these, so none of them may be widened. */
export const FIRST_SETTINGS = {
  units: setting(z.enum(UNITS), 'metric'),
  recordMode: setting(z.enum(RECORD_MODES), 'distance'),
  distanceM: setting(wholeNumber(SETTING_LIMITS.distanceM), 5),
  intervalS: setting(wholeNumber(SETTING_LIMITS.intervalS), 2),
  maxAccuracyM: setting(wholeNumber(SETTING_LIMITS.maxAccuracyM), 30),
  mapStyle: setting(z.enum(MAP_STYLE_IDS), 'osmRaster'),
  defaultVisibility: setting(z.enum(VISIBILITIES), 'trackable'),
  showNearby: setting(z.boolean(), false),
};

/**
 * A line here is all that a synced setting needs. Its value may be any JSON that the schema bounds
 * in size. It syncs as one value, except that an array of objects with an `id` merges by that id.
 */
const SETTINGS = {
  ...FIRST_SETTINGS,
  ownPresets: setting(ownPresetsSchema, []),
  showOwnTraces: setting(z.boolean(), true),
  defaultDescription: setting(storedDescriptionSchema, ''),
  defaultTags: setting(storedTagsSchema, []),
};

export const SETTING_NAMES = Object.keys(SETTINGS);

const mapSettings = (describe) =>
  Object.fromEntries(SETTING_NAMES.map((name) => [name, describe(SETTINGS[name], name)]));

export const DEFAULT_SETTINGS = Object.freeze(mapSettings(({ defaultValue }) => defaultValue));

const settingsSchema = z.object(mapSettings(({ schema }) => schema));

/** Some of the settings. A misspelt name is refused, since ignoring it would look like success. */
export const settingsPatchSchema = settingsSchema.partial().strict();

export const isListSetting = (name) => SETTINGS[name]?.schema.element?.shape?.id !== undefined;

export const isValidSetting = (name, value) => SETTINGS[name].schema.safeParse(value).success;

/** The settings that this version knows. One that it cannot read takes its default, alone. */
export const readSettings = (values) =>
  mapSettings(({ schema, defaultValue }, name) => {
    const { success, data } = schema.safeParse(values[name]);
    return success ? data : defaultValue;
  });
