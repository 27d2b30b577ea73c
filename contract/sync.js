import { describeItems, isSetting, readItems } from './sync-items.js';
import { MAX_ZONES } from './zone.js';

/** Deletions never expire, so this counts every zone that an account has ever had. */
export const MAX_ZONES_EVER = 5000;

const MAX_REMEMBERED_DEVICES = 50;
const CLOCK_TOLERANCE_MS = 60_000;

/** All that the server stores for one user. `devices` lists each one's last applied edit. */
export const EMPTY_SYNC_DOCUMENT = Object.freeze({ version: 1, items: {}, devices: [] });

/** A device's time on the server's clock. A time in the future would block later edits. */
const correctTimeMs = (deviceTime, sentAt, nowMs) => {
  const timeMs = Date.parse(deviceTime) + (sentAt ? nowMs - Date.parse(sentAt) : 0);
  return timeMs > nowMs + CLOCK_TOLERANCE_MS ? nowMs : Math.max(0, timeMs);
};

const wasMadeAfter = (stored, edit, deviceId) =>
  stored.deviceId === deviceId || Date.parse(edit.replaces) >= Date.parse(stored.updatedAt);

const withCreationTime = (zone, stored, updatedAt) => ({
  ...zone,
  createdAt: stored?.value?.createdAt ?? zone.createdAt ?? updatedAt,
});

const rememberDevice = (devices, { deviceId, edits }, appliedSerial) => {
  const serial = Object.values(edits).reduce((a, edit) => Math.max(a, edit.serial), appliedSerial);
  const others = devices.filter(({ id }) => id !== deviceId);
  return [{ id: deviceId, serial }, ...others].slice(0, MAX_REMEMBERED_DEVICES);
};

/**
 * Applies a request that has passed `syncChangesSchema`, and returns the new document. The newest
 * time wins, per setting and per zone; of two equal times, the later to arrive. With an `origin`,
 * an edit also outranks the value that it replaced, and one that is sent twice applies once.
 */
export const mergeChanges = (document, changes, nowMs) => {
  const { origin, sentAt } = changes;
  const deviceId = origin?.deviceId;
  const appliedSerial = document.devices.find(({ id }) => id === deviceId)?.serial ?? 0;
  const items = { ...document.items };

  for (const [key, change] of readItems(changes)) {
    const edit = origin?.edits[key];
    if (edit && edit.serial <= appliedSerial) continue;

    const stored = items[key];
    let timeMs = correctTimeMs(change.updatedAt, sentAt, nowMs);
    if (stored) {
      const storedMs = Date.parse(stored.updatedAt);
      if (edit && wasMadeAfter(stored, edit, deviceId)) timeMs = Math.max(timeMs, storedMs + 1);
      if (timeMs < storedMs) continue;
    }

    const updatedAt = new Date(timeMs).toISOString();
    const isZone = !isSetting(key) && change.value !== null;
    const value = isZone ? withCreationTime(change.value, stored, updatedAt) : change.value;
    items[key] = { value, updatedAt, deviceId };
  }

  const devices = origin
    ? rememberDevice(document.devices, origin, appliedSerial)
    : document.devices;
  return { ...document, items, devices };
};

export const exceedsZoneLimit = ({ items }) => {
  const zoneIds = Object.keys(items).filter((key) => !isSetting(key));
  const liveIds = zoneIds.filter((id) => items[id].value !== null);
  return liveIds.length > MAX_ZONES || zoneIds.length > MAX_ZONES_EVER;
};

/** The reply to GET and PUT /sync. */
export const toSyncReply = (document, publishingSecret) => ({
  ...describeItems(document.items),
  publishingSecret,
});
