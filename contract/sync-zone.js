// Merges a zone field by field, so that a change to one field never undoes a change to another.
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { fieldTimesOf, justAfter, latest, NEVER } from './sync-items.js';
import { differingFields, mapFields, pickFields, ZONE_FIELDS } from './zone.js';

const MAX_HISTORY_LENGTH = 8;
/** Enough to recognise a value, and too little to hold a place that the zone has left. */
const CHECKSUM_BYTES = 3;

const checksumOf = (zone, field) => {
  const text = JSON.stringify(pickFields(zone, [field]));
  return bytesToHex(sha256(utf8ToBytes(text)).subarray(0, CHECKSUM_BYTES));
};

/** The values that a field was last sent, newest first, each with the zone's time at that moment. */
const historyOf = ({ value, updatedAt, deviceId, history }, field) =>
  history?.[field] ?? [{ checksum: checksumOf(value, field), updatedAt, deviceId }];

const hidesNoLess = (zone, before, field) =>
  field === 'name' || (field !== 'centre' && zone[field] >= before[field]);

/**
 * The edits in a zone that came whole, with no `fieldEdits`. A value that differs from the stored
 * one is no edit if the sender merely kept what it had.
 */
const inferEdits = (stored, change, sender) => {
  const wasEdited = (field) => {
    if (change.serial === undefined) return true;
    const had = historyOf(stored, field).find((entry) =>
      sender.hadReceived(entry, change) ? !entry.wasOutranked : sender.wrote(entry),
    );
    return had
      ? had.checksum !== checksumOf(change.value, field)
      : hidesNoLess(change.value, stored.value, field);
  };
  return mapFields(differingFields(stored.value, change.value).filter(wasEdited), () => change);
};

/** A field that was not edited keeps the time that a server once gave it. */
const keptTime = ({ fieldEdits, fieldTimes }, field, sender) =>
  sender.plausibleTime((fieldEdits && fieldTimes?.[field]) ?? NEVER);

/** The stored form of a zone that is new to the server, or newer than its `deletion`. */
export const createZone = (deletion, change, sender) => {
  const { value, fieldEdits, replaces } = change;
  // Sent whole after the server lost it, the zone may be no newer than the copy that it came from.
  const isOldCopy = !deletion && !fieldEdits && replaces;
  const updatedAt = isOldCopy ? sender.plausibleTime(replaces) : sender.timeOf(change, deletion);
  const timeOfField = (field) =>
    latest([
      fieldEdits[field] ? sender.timeOf(fieldEdits[field]) : keptTime(change, field, sender),
      deletion?.updatedAt ?? NEVER,
    ]);
  const fieldTimes = fieldEdits && mapFields(ZONE_FIELDS, timeOfField);
  return {
    value: { ...value, createdAt: value.createdAt ?? updatedAt },
    updatedAt: latest([updatedAt, ...Object.values(fieldTimes ?? {})]),
    deviceId: sender.deviceId,
    fieldTimes,
  };
};

export const mergeZone = (stored, change, sender) => {
  const { deviceId } = sender;
  const edits = change.fieldEdits ?? inferEdits(stored, change, sender);
  const changeTime = sender.timeOf(change, stored);
  const isNewest = changeTime >= stored.updatedAt;
  // The zone's time moves on for a late edit too, since it tells later which values a device had.
  const updatedAt = isNewest ? changeTime : justAfter(stored.updatedAt);
  const merged = {
    ...stored,
    ...(isNewest && { updatedAt, deviceId }),
    fieldTimes: fieldTimesOf(stored),
    history: { ...stored.history, ...mapFields(ZONE_FIELDS, (field) => historyOf(stored, field)) },
  };

  for (const field of ZONE_FIELDS) {
    const edit = edits[field];
    if (edit && sender.isRepeating(edit)) continue;

    const history = merged.history[field];
    const current = {
      updatedAt: merged.fieldTimes[field],
      deviceId: history.find((entry) => !entry.wasOutranked)?.deviceId,
    };
    const time = edit ? sender.timeOf(edit, current) : keptTime(change, field, sender);
    const wins = edit ? time >= current.updatedAt : time > current.updatedAt;
    if (wins) {
      merged.value = { ...merged.value, ...pickFields(change.value, [field]) };
      merged.fieldTimes[field] = time;
    }
    // A device that misses the reply goes on holding a value that lost.
    if (wins || (edit && deviceId)) {
      const checksum = checksumOf(change.value, field);
      const entry = { checksum, updatedAt, deviceId, ...(!wins && { wasOutranked: true }) };
      merged.history[field] = [entry, ...history].slice(0, MAX_HISTORY_LENGTH);
      merged.updatedAt = latest([merged.updatedAt, updatedAt, time]);
    }
  }
  return merged;
};
