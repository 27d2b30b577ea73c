// What a `Replica` sends to the backend, and what it makes of the answers.
import {
  fieldTimesOf,
  forgetOldestDeletions,
  justAfter,
  latest,
  NEVER,
  readItems,
  writeItems,
} from '@treadline/contract/sync-items.js';
import { mapFields, pickFields, ZONE_FIELDS } from '@treadline/contract/zone.js';

const mapValues = (record, change) =>
  mapFields(Object.keys(record), (key) => change(record[key], key));

const filterValues = (record, isKept) =>
  Object.fromEntries(Object.entries(record).filter(([key, value]) => isKept(value, key)));

const withoutKeys = (record, keys) => filterValues(record, (_, key) => !keys.includes(key));

/** The body of PUT /sync for the unsent edits, or null if there is nothing to send. */
export const pendingChanges = ({ deviceId, confirmed, pending }, refusedKeys, nowMs) => {
  const items = mapValues(withoutKeys(pending, refusedKeys), (edit, key) => ({
    ...edit,
    fieldTimes: confirmed[key]?.fieldTimes,
  }));
  if (Object.keys(items).length === 0) return null;
  const edits = mapValues(items, ({ serial, replaces, addedIds, removedIds }) => ({
    serial,
    replaces,
    addedIds,
    removedIds,
  }));
  const sentAt = new Date(nowMs).toISOString();
  return { ...writeItems(items), sentAt, origin: { deviceId, edits } };
};

/** The body that gives the server back what it lost. Nothing is an edit, so each keeps its time. */
export const confirmedChanges = ({ confirmed }, refusedKeys) => {
  const items = mapValues(withoutKeys(confirmed, refusedKeys), (item) => ({
    ...item,
    fieldEdits: item.fieldTimes && {},
  }));
  return Object.keys(items).length === 0 ? null : writeItems(items);
};

/** The keys of the changes that a 400 or 413 is about: all of them, if it names none. */
export const findRefusedKeys = ({ confirmed }, changes, { code, field = '', excessCount }) => {
  const idsOf = (zones) => zones.map(({ id }) => id);
  const [part, place] = field.split('.');
  const newIds = idsOf(changes.zones).filter((id) => !confirmed[id]?.value);
  const named =
    code === 'too_many_zones'
      ? newIds.slice(-(excessCount ?? 0))
      : [part === 'settings' ? place : changes[part]?.[place]?.id];
  const keys = [
    ...Object.keys(changes.settings),
    ...idsOf([...changes.zones, ...changes.deletedZones]),
  ];
  return named.some((key) => keys.includes(key)) ? named : keys;
};

/** The server skips an edit that is older than the last it applied, so these go to the back. */
export const postponeEdits = (replica, keys) => {
  const serial = replica.serial + 1;
  const postpone = (edit) => ({
    ...edit,
    serial,
    ...(edit.fieldEdits && { fieldEdits: mapValues(edit.fieldEdits, postpone) }),
  });
  const pending = mapValues(replica.pending, (edit, key) =>
    keys.includes(key) ? postpone(edit) : edit,
  );
  return { ...replica, serial, pending };
};

/** `served` itself, unless the phone knows something newer. */
const newestOf = (served, kept) => {
  if (!served) return kept;
  const newer = served.updatedAt >= kept.updatedAt ? served : kept;
  if (!served.value || !kept.fieldTimes) return newer;

  const [servedTimes, keptTimes] = [served, kept].map(fieldTimesOf);
  const fields = ZONE_FIELDS.filter((field) => keptTimes[field] > servedTimes[field]);
  if (fields.length === 0) return served;
  return {
    value: { ...served.value, ...pickFields(kept.value, fields) },
    updatedAt: newer.updatedAt,
    fieldTimes: { ...servedTimes, ...mapFields(fields, (field) => keptTimes[field]) },
  };
};

/** An unsent edit of a zone takes its other fields from the newest copy. */
const rebase = (edit, confirmed, isUnsent) => {
  if (!edit.fieldEdits || !confirmed?.value) return edit;
  const fieldEdits = filterValues(edit.fieldEdits, isUnsent);
  const editedFields = ZONE_FIELDS.filter((field) => fieldEdits[field]);
  const value = { ...confirmed.value, ...pickFields(edit.value, editedFields) };
  return { ...edit, value, fieldEdits, replaces: confirmed.updatedAt };
};

/**
 * Takes in the reply to a request that carried the pending edits up to `sentSerial`.
 *
 * The server may have less than it once confirmed, because the user erased it or it was restored
 * from a backup. Those items stay in force on the phone, and are listed in `localOnlyKeys`. Sending
 * them again is the user's choice, since it would undo the erasure.
 */
export const acceptReply = (replica, reply, sentSerial, nowMs) => {
  const isUnsent = (edit) => edit.serial > sentSerial;
  const served = Object.fromEntries(readItems(reply));
  const newest = mapValues(replica.confirmed, (kept, key) => {
    const wasSent = replica.pending[key] && !isUnsent(replica.pending[key]);
    return wasSent && served[key] ? served[key] : newestOf(served[key], kept);
  });
  const confirmed = forgetOldestDeletions({ ...served, ...newest });
  const pending = mapValues(filterValues(replica.pending, isUnsent), (edit, key) =>
    rebase(edit, confirmed[key], isUnsent),
  );
  // A deletion is worth sending only while the server has the zone.
  const localOnlyKeys = Object.keys(confirmed).filter(
    (key) =>
      confirmed[key] !== served[key] &&
      !pending[key] &&
      (confirmed[key].value !== null || served[key]?.value),
  );
  const { publishingSecret } = reply;
  return { ...replica, confirmed, pending, localOnlyKeys, publishingSecret, lastSyncedAt: nowMs };
};

/** The zones in a phone's first reply that it would have obeyed, had they come sooner. */
export const noteLateZones = (replica, reply) => {
  const lateZones = reply.zones.filter(({ id }) => !replica.pending[id] && !replica.confirmed[id]);
  return replica.lastSyncedAt === null && lateZones.length > 0
    ? { ...replica, lateZones }
    : replica;
};

/** Keeps the unsent edits in force on this phone, with their times, and stops them being sent. */
const withholdPending = (replica, { signedInAt, clockOffsetMs }) => {
  const serverTimeOf = ({ updatedAt, replaces = NEVER }) => {
    const timeMs = Math.min(Date.parse(updatedAt), Date.parse(signedInAt)) + clockOffsetMs;
    return latest([new Date(timeMs).toISOString(), justAfter(replaces)]);
  };
  const withheld = mapValues(replica.pending, (edit, key) => {
    const item = { value: edit.value, updatedAt: serverTimeOf(edit) };
    if (!edit.fieldEdits) return item;
    const earlierTimes = fieldTimesOf(replica.confirmed[key] ?? item);
    return {
      ...item,
      fieldTimes: { ...earlierTimes, ...mapValues(edit.fieldEdits, serverTimeOf) },
    };
  });
  return { ...replica, confirmed: { ...replica.confirmed, ...withheld }, pending: {} };
};

/**
 * Withholds the edits if the server's copy was erased after they were made. An erasure ends every
 * session, so the `account` of the next sign-in tells of it before anything can be sent.
 */
export const noteSignIn = (replica, account) => {
  const { storedSince, clockOffsetMs } = account;
  if (!storedSince || storedSince === replica.storedSince) return replica;
  const predatesCopy = (edit) =>
    Date.parse(edit.updatedAt) + clockOffsetMs < Date.parse(storedSince);
  const wasErased = replica.storedSince || Object.values(replica.pending).some(predatesCopy);
  return { ...(wasErased ? withholdPending(replica, account) : replica), storedSince };
};
