import { z } from 'zod';
import { SETTING_NAMES, settingsPatchSchema } from './settings.js';
import { mapFields, ZONE_FIELDS, zoneFieldsSchema, zoneIdSchema } from './zone.js';

const time = z.iso.datetime({ offset: true });
const times = z.record(z.string(), time);
const zone = zoneFieldsSchema.extend({ id: zoneIdSchema, createdAt: time, updatedAt: time });
const deletedZone = z.object({ id: zoneIdSchema, updatedAt: time });

/** What a device knows about the order of its edits, whatever its clock says. See `SyncEdit`. */
const order = z.object({ serial: z.int().min(1), replaces: time.optional() });
const entryIds = z.array(z.string()).optional();
const origin = z.object({
  deviceId: z.guid(),
  edits: z.record(z.string(), order.extend({ addedIds: entryIds, removedIds: entryIds })),
});

const byField = (schema) => z.object(mapFields(ZONE_FIELDS, () => schema.optional()));

const zoneChange = zone.partial({ createdAt: true, updatedAt: true }).extend({
  fieldTimes: byField(time).optional(),
  fieldEdits: byField(order.partial().extend({ updatedAt: time }))
    .strict()
    .optional(),
});

/** The body of PUT /sync. A change with no time of its own takes the outer `updatedAt`. */
export const syncChangesSchema = z.object({
  settings: settingsPatchSchema.extend({ updatedAt: time.optional() }).optional(),
  settingTimes: z.partialRecord(z.enum(SETTING_NAMES), time).optional(),
  zones: z.array(zoneChange).optional(),
  deletedZones: z.array(deletedZone.partial({ updatedAt: true })).optional(),
  updatedAt: time,
  sentAt: time.optional(),
  origin: origin.optional(),
});

/** A newer version's zone may have more fields, or be past today's limits. It still protects. */
const servedZone = zone
  .extend({ name: z.string(), radiusM: z.number().positive(), fieldTimes: times.optional() })
  .loose();

/**
 * The reply to GET and PUT /sync. A setting that nobody has changed has no time. Settings pass
 * unchecked, so that those of a newer version are kept; `readSettings` picks out the usable ones.
 */
export const syncReplySchema = z.object({
  settings: z.looseObject({}).transform(({ updatedAt: _newest, ...values }) => values),
  settingTimes: times,
  zones: z.array(servedZone),
  deletedZones: z.array(deletedZone),
  publishingSecret: z.string().min(1),
});
