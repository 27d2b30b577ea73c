import { z } from 'zod';
import { SETTING_NAMES, settingsPatchSchema, settingsSchema } from './settings.js';
import { zoneFieldsSchema, zoneIdSchema } from './zone.js';

const time = z.iso.datetime({ offset: true });
const zone = zoneFieldsSchema.extend({ id: zoneIdSchema, createdAt: time, updatedAt: time });
const deletedZone = z.object({ id: zoneIdSchema, updatedAt: time });

/**
 * What a device knows about the order of its edits, whatever its clock says. `edits` is keyed by
 * setting name or zone id: `serial` counts the device's edits, and `replaces` is the server's time
 * for the value that the user was looking at.
 */
const origin = z.object({
  deviceId: z.guid(),
  edits: z.record(z.string(), z.object({ serial: z.int().min(1), replaces: time.optional() })),
});

/** The body of PUT /sync. A change with no time of its own takes the outer `updatedAt`. */
export const syncChangesSchema = z.object({
  settings: settingsPatchSchema.extend({ updatedAt: time.optional() }).optional(),
  settingTimes: z.partialRecord(z.enum(SETTING_NAMES), time).optional(),
  zones: z.array(zone.partial({ createdAt: true, updatedAt: true })).optional(),
  deletedZones: z.array(deletedZone.partial({ updatedAt: true })).optional(),
  updatedAt: time,
  sentAt: time.optional(),
  origin: origin.optional(),
});

/** The reply to GET and PUT /sync. A setting that nobody has changed has no time. */
export const syncReplySchema = z.object({
  settings: settingsSchema,
  settingTimes: z.record(z.string(), time),
  zones: z.array(zone),
  deletedZones: z.array(deletedZone),
  publishingSecret: z.string().min(1),
});
