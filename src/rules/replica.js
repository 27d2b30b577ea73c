import { isListSetting, readSettings } from '@treadline/contract/settings.js';
import { describeItems, fieldTimesOf, isZone } from '@treadline/contract/sync-items.js';
import { describeListEdit } from '@treadline/contract/sync-list.js';
import { syncReplySchema } from '@treadline/contract/sync-schema.js';
import { packItems, unpackItems } from '@treadline/contract/sync-storage.js';
import { differingFields, mapFields, ZONE_FIELDS } from '@treadline/contract/zone.js';
import { z } from 'zod';

/**
 * @typedef {object} Replica One phone's copy of one account's settings and zones.
 * @property {string} deviceId
 * @property {number} serial That of the phone's last edit.
 * @property {Record<string, SyncItem>} confirmed Items whose times are on the server's clock.
 * @property {Record<string, SyncItem & SyncEdit>} pending Edits on top of those, yet to be sent.
 * @property {string[]} localOnlyKeys Confirmed items that are newer than what the server now has.
 * @property {?string} publishingSecret
 * @property {?number} lastSyncedAt
 * @property {string} [storedSince] Changes each time that the server's copy is erased.
 * @property {object[]} [lateZones] Zones from the first sync, until they have been applied.
 */

const item = z.looseObject({ value: z.unknown(), updatedAt: z.string() });
const replicaSchema = z.looseObject({
  version: z.literal(1),
  deviceId: z.string(),
  serial: z.int(),
  confirmed: z.record(z.string(), item),
  pending: z.record(z.string(), item.extend({ serial: z.int(), replaces: z.string().optional() })),
  localOnlyKeys: z.array(z.string()),
  publishingSecret: z.string().nullable(),
  lastSyncedAt: z.number().nullable(),
});

const readContents = ({ confirmed, pending }) => describeItems({ ...confirmed, ...pending });

export const createReplica = (deviceId) => ({
  version: 1,
  deviceId,
  serial: 0,
  confirmed: {},
  pending: {},
  localOnlyKeys: [],
  publishingSecret: null,
  lastSyncedAt: null,
});

export const writeReplica = (replica) =>
  JSON.stringify(packItems(replica, ['confirmed', 'pending']));

/** Throws unless every zone in the text can be read. Whatever else it does not know, it keeps. */
export const parseReplica = (text) => {
  const replica = unpackItems(replicaSchema.parse(JSON.parse(text)));
  syncReplySchema.shape.zones.parse(readContents(replica).zones);
  return replica;
};

/** What the user sees, with the oldest zone first. */
export const viewReplica = (replica) => {
  const { settings, zones } = readContents(replica);
  zones.sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt) || (a.id < b.id ? -1 : 1));
  return {
    settings: { ...readSettings(settings), updatedAt: settings.updatedAt },
    zones: zones.map(({ fieldTimes: _times, fieldEdits: _edits, ...zone }) => zone),
    haveZonesArrived: replica.lastSyncedAt !== null,
    publishingSecret: replica.publishingSecret,
  };
};

const describeZoneEdit = (confirmed, unsent, { value, updatedAt, serial }) => {
  // Release 1.0.0 did not note which fields it changed, so the server has to work that out.
  if (unsent?.value && !unsent.fieldEdits) return { replaces: unsent.replaces };
  const before = (unsent ?? confirmed)?.value;
  const times = confirmed ? fieldTimesOf(confirmed) : {};
  const edits = mapFields(before ? differingFields(value, before) : ZONE_FIELDS, (field) => ({
    updatedAt,
    serial,
    replaces: times[field],
  }));
  return { fieldEdits: { ...unsent?.fieldEdits, ...edits } };
};

/** `values` is keyed by setting name or zone id; null deletes a zone. */
export const editReplica = (replica, values, nowMs) => {
  const serial = replica.serial + 1;
  const updatedAt = new Date(nowMs).toISOString();
  const pending = { ...replica.pending };
  for (const [key, value] of Object.entries(values)) {
    const confirmed = replica.confirmed[key];
    const edit = { value, updatedAt, serial, replaces: confirmed?.updatedAt };
    pending[key] = {
      ...edit,
      ...(isZone(key) && value && describeZoneEdit(confirmed, pending[key], edit)),
      ...(isListSetting(key) &&
        describeListEdit(value, viewReplica(replica).settings[key], pending[key])),
    };
  }
  const localOnlyKeys = replica.localOnlyKeys.filter((key) => !(key in values));
  return { ...replica, serial, pending, localOnlyKeys };
};
