import { z } from 'zod';
import { VISIBILITIES } from './trace-details.js';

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

export const DEFAULT_SETTINGS = Object.freeze({
  units: 'metric',
  recordMode: 'distance',
  distanceM: 5,
  intervalS: 2,
  maxAccuracyM: 30,
  mapStyle: 'osmRaster',
  defaultVisibility: 'trackable',
  showNearby: false,
});

export const SETTING_NAMES = Object.keys(DEFAULT_SETTINGS);

const wholeNumber = ({ min, max }) => z.int().min(min).max(max);

export const settingsSchema = z.object({
  units: z.enum(UNITS),
  recordMode: z.enum(RECORD_MODES),
  distanceM: wholeNumber(SETTING_LIMITS.distanceM),
  intervalS: wholeNumber(SETTING_LIMITS.intervalS),
  maxAccuracyM: wholeNumber(SETTING_LIMITS.maxAccuracyM),
  mapStyle: z.enum(MAP_STYLE_IDS),
  defaultVisibility: z.enum(VISIBILITIES),
  showNearby: z.boolean(),
});

/** Some of the settings. A misspelt name is refused, since ignoring it would look like success. */
export const settingsPatchSchema = settingsSchema.partial().strict();
