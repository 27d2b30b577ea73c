import { isListSetting, isValidSetting } from './settings.js';
import {
  describeItems,
  fieldTimesOf,
  forgetOldestDeletions,
  isZone,
  readItems,
} from './sync-items.js';
import { mergeLists } from './sync-list.js';
import { describeSender } from './sync-sender.js';
import { createZone, mergeZone } from './sync-zone.js';
import { MAX_ZONES } from './zone.js';

const MAX_REMEMBERED_DEVICES = 50;

/** All that the server stores for one user. `devices` lists each one's last applied edit. */
export const EMPTY_SYNC_DOCUMENT = Object.freeze({ version: 1, items: {}, devices: [] });

const rememberDevice = (devices, { deviceId, edits }, appliedSerial) => {
  const serial = Object.values(edits).reduce((a, edit) => Math.max(a, edit.serial), appliedSerial);
  const others = devices.filter(({ id }) => id !== deviceId);
  return [{ id: deviceId, serial }, ...others].slice(0, MAX_REMEMBERED_DEVICES);
};

const mergeItem = (key, stored, change, sender) => {
  const isLiveZone = isZone(key) && change.value !== null;
  if (isLiveZone && stored?.value) return mergeZone(stored, change, sender);

  const updatedAt = sender.timeOf(change, stored);
  const isNewest = !stored || updatedAt >= stored.updatedAt;
  if (stored && change.addedIds && isListSetting(key)) {
    const value = mergeLists(stored.value, change, isNewest);
    // Lists that are too long together fall to the plain rule.
    if (isValidSetting(key, value)) {
      return { ...stored, value, ...(isNewest && { updatedAt, deviceId: sender.deviceId }) };
    }
  }
  if (!isNewest) return stored;
  if (isLiveZone) return createZone(stored, change, sender);
  return { value: change.value, updatedAt, deviceId: sender.deviceId };
};

/**
 * Applies a request that has passed `syncChangesSchema`, and returns the new document. The newest
 * time wins, per setting and per field of a zone; of two equal times, the later to arrive. With an
 * `origin`, an edit also outranks the value that it replaced, and one sent twice applies once.
 */
export const mergeChanges = (document, changes, nowMs) => {
  const { origin } = changes;
  const sender = describeSender(document, changes, nowMs);
  const items = { ...document.items };

  for (const [key, item] of readItems(changes)) {
    const change = { ...item, ...origin?.edits[key] };
    if (!sender.isRepeating(change)) items[key] = mergeItem(key, items[key], change, sender);
  }

  const devices = origin
    ? rememberDevice(document.devices, origin, sender.appliedSerial)
    : document.devices;
  return { ...document, items: forgetOldestDeletions(items), devices };
};

export const countExcessZones = ({ items }) =>
  Math.max(
    0,
    Object.keys(items).filter((key) => isZone(key) && items[key].value).length - MAX_ZONES,
  );

/** The reply to GET and PUT /sync. */
export const toSyncReply = (document, publishingSecret) => {
  const body = describeItems(document.items);
  const zones = body.zones.map((zone) => ({ ...zone, fieldTimes: fieldTimesOf(zone) }));
  return { ...body, zones, publishingSecret };
};
