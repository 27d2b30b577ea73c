// A replica is one phone's copy of one account's settings and zones: the items that the server
// has confirmed, and on top of them the edits that it has not.
import { readSettings } from '@treadline/contract/settings.js';
import { NEVER, describeItems, readItems, writeItems } from '@treadline/contract/sync-items.js';
import { syncReplySchema } from '@treadline/contract/sync-schema.js';
import { z } from 'zod';

const item = z.object({ value: z.unknown(), updatedAt: z.string() });
const contentsSchema = syncReplySchema.pick({ settings: true, zones: true });
const replicaSchema = z.object({
  version: z.literal(1),
  deviceId: z.string(),
  serial: z.int(),
  confirmed: z.record(z.string(), item),
  pending: z.record(z.string(), item.extend({ serial: z.int(), replaces: z.string().optional() })),
  localOnlyKeys: z.array(z.string()),
  publishingSecret: z.string().nullable(),
  lastSyncedAt: z.number().nullable(),
});

const mapValues = (record, change) =>
  Object.fromEntries(Object.entries(record).map(([key, value]) => [key, change(value)]));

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

/** Throws unless every zone and setting in the text is sound. */
export const parseReplica = (text) => {
  const replica = replicaSchema.parse(JSON.parse(text));
  contentsSchema.parse(readContents(replica));
  return replica;
};

/** What the user sees, with the oldest zone first. */
export const viewReplica = (replica) => {
  const { settings, zones } = readContents(replica);
  zones.sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt) || (a.id < b.id ? -1 : 1));
  return {
    settings: { ...readSettings(settings), updatedAt: settings.updatedAt },
    zones: zones.map(({ fieldTimes: _times, fieldEdits: _edits, ...zone }) => zone),
    publishingSecret: replica.publishingSecret,
  };
};

/** `values` is keyed by setting name or zone id; null deletes a zone. */
export const editReplica = (replica, values, nowMs) => {
  const serial = replica.serial + 1;
  const updatedAt = new Date(nowMs).toISOString();
  const pending = { ...replica.pending };
  for (const [key, value] of Object.entries(values)) {
    pending[key] = { value, updatedAt, serial, replaces: replica.confirmed[key]?.updatedAt };
  }
  const localOnlyKeys = replica.localOnlyKeys.filter((key) => !(key in values));
  return { ...replica, serial, pending, localOnlyKeys };
};

/** The body of PUT /sync, or null if there is nothing to send. */
export const pendingChanges = ({ deviceId, pending }, nowMs) => {
  if (Object.keys(pending).length === 0) return null;
  const edits = mapValues(pending, ({ serial, replaces }) => ({ serial, replaces }));
  const sentAt = new Date(nowMs).toISOString();
  return { ...writeItems(pending), sentAt, origin: { deviceId, edits } };
};

/**
 * Takes in the reply to a request that carried the edits up to `sentSerial`.
 *
 * The server may have less than it once confirmed, because the user erased it or it was restored
 * from a backup. Those items stay in force on the phone, and are listed in `localOnlyKeys`. Sending
 * them again is the user's choice, since it would undo the erasure.
 */
export const acceptReply = (replica, reply, sentSerial, nowMs) => {
  const confirmed = Object.fromEntries(readItems(reply));
  const pending = Object.fromEntries(
    Object.entries(replica.pending).filter(([, edit]) => edit.serial > sentSerial),
  );
  const localOnlyKeys = [];
  for (const [key, kept] of Object.entries(replica.confirmed)) {
    const wasSent = replica.pending[key]?.serial <= sentSerial;
    if (confirmed[key] && (wasSent || confirmed[key].updatedAt >= kept.updatedAt)) continue;
    confirmed[key] = kept;
    if (!pending[key]) localOnlyKeys.push(key);
  }
  const { publishingSecret } = reply;
  return { ...replica, confirmed, pending, localOnlyKeys, publishingSecret, lastSyncedAt: nowMs };
};

/** Keeps the unsent edits in force on this phone, and stops them from being sent. */
export const withholdPending = (replica) => {
  const kept = mapValues(replica.pending, ({ value, replaces }) => ({
    value,
    updatedAt: replaces ?? NEVER,
  }));
  return { ...replica, confirmed: { ...replica.confirmed, ...kept }, pending: {} };
};

export const hasLocalOnlyItems = ({ confirmed, localOnlyKeys }) =>
  localOnlyKeys.some((key) => confirmed[key].value !== null);

export const queueLocalOnlyItems = (replica, nowMs) => {
  const values = replica.localOnlyKeys.map((key) => [key, replica.confirmed[key].value]);
  return editReplica(replica, Object.fromEntries(values), nowMs);
};
