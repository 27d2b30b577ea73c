import { z } from 'zod';

export const MAX_ZONES = 200;
export const MAX_ZONE_NAME_LENGTH = 40;
export const ZONE_RADIUS_LIMITS_M = { min: 50, max: 2000 };
export const DEFAULT_ZONE_RADIUS_M = 200;

export const zoneIdSchema = z.guid().toLowerCase();

/** The part of a zone that its owner chooses. */
export const zoneFieldsSchema = z.object({
  name: z
    .string()
    .trim()
    .normalize()
    // By code point, so that an emoji counts once.
    .refine((name) => [...name].length <= MAX_ZONE_NAME_LENGTH, {
      error: `Too long: expected at most ${MAX_ZONE_NAME_LENGTH} characters`,
    }),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  radiusM: z.int().min(ZONE_RADIUS_LIMITS_M.min).max(ZONE_RADIUS_LIMITS_M.max),
  hasPublishingCircle: z.boolean().default(true),
});

/** What syncs as one. Half of one phone's move and half of another's would be a third place. */
const KEYS_BY_FIELD = {
  name: ['name'],
  centre: ['lat', 'lon'],
  radiusM: ['radiusM'],
  hasPublishingCircle: ['hasPublishingCircle'],
};

export const ZONE_FIELDS = Object.keys(KEYS_BY_FIELD);

export const mapFields = (fields, describe) =>
  Object.fromEntries(fields.map((field) => [field, describe(field)]));

export const pickFields = (zone, fields) =>
  mapFields(
    fields.flatMap((field) => KEYS_BY_FIELD[field]),
    (key) => zone[key],
  );

export const differingFields = (zone, other) =>
  ZONE_FIELDS.filter((field) => KEYS_BY_FIELD[field].some((key) => zone[key] !== other[key]));
