import { DEFAULT_SETTINGS } from './settings.js';
import { mapFields, ZONE_FIELDS } from './zone.js';

/**
 * @typedef {object} SyncItem A setting or a zone, keyed by the setting's name or the zone's id.
 * @property {*} value Null for a deleted zone.
 * @property {string} updatedAt
 * @property {Record<string, string>} [fieldTimes] When each of a zone's fields was last changed.
 * @property {Record<string, SyncEdit>} [fieldEdits] The fields of a zone that a change is about.
 *
 * @typedef {object} SyncEdit
 * @property {string} updatedAt By the device's clock.
 * @property {number} [serial] Counts the device's edits.
 * @property {string} [replaces] The server's time for the value that the user was looking at.
 * @property {string[]} [addedIds] With `removedIds`, what was done to a setting that is a list.
 * @property {string[]} [removedIds]
 */

/** The time of something that nobody has changed. */
export const NEVER = new Date(0).toISOString();

/** With 200 zones, this makes the 5,000 that a backend of release 1.0.0 can hold. */
export const MAX_DELETED_ZONES = 4800;

/** A zone's id is a UUID, and no setting's name has a hyphen. */
export const isZone = (key) => key.includes('-');

export const latest = (times) => times.reduce((a, b) => (a > b ? a : b), NEVER);

export const justAfter = (time) => new Date(Date.parse(time) + 1).toISOString();

/** A zone that was written whole has one time for all its fields. */
export const fieldTimesOf = ({ updatedAt, fieldTimes }) => ({
  ...mapFields(ZONE_FIELDS, () => updatedAt),
  ...fieldTimes,
});

/** The `[key, item]` pairs in a request or reply. Settings that have no time are left out. */
export const readItems = ({ settings, settingTimes, zones = [], deletedZones = [], updatedAt }) => {
  const { updatedAt: settingsTime = updatedAt, ...values } = settings ?? {};
  return [
    ...Object.entries(values).map(([name, value]) => [
      name,
      { value, updatedAt: settingTimes?.[name] ?? settingsTime },
    ]),
    ...zones.map(({ id, updatedAt: ownTime = updatedAt, fieldTimes, fieldEdits, ...value }) => [
      id,
      { value, updatedAt: ownTime, fieldTimes, fieldEdits },
    ]),
    ...deletedZones.map((zone) => [
      zone.id,
      { value: null, updatedAt: zone.updatedAt ?? updatedAt },
    ]),
  ].filter(([, item]) => item.updatedAt !== undefined);
};

/** Items as a request or reply carries them. */
export const writeItems = (items) => {
  const body = { settings: {}, settingTimes: {}, zones: [], deletedZones: [] };
  for (const [key, { value, updatedAt, fieldTimes, fieldEdits }] of Object.entries(items)) {
    if (!isZone(key)) {
      body.settings[key] = value;
      body.settingTimes[key] = updatedAt;
    } else if (value === null) {
      body.deletedZones.push({ id: key, updatedAt });
    } else {
      body.zones.push({
        id: key,
        ...value,
        updatedAt,
        ...(fieldTimes && { fieldTimes }),
        ...(fieldEdits && { fieldEdits }),
      });
    }
  }
  return { ...body, updatedAt: latest(Object.values(items).map((item) => item.updatedAt)) };
};

/** Like `writeItems`, with the defaults filled in. */
export const describeItems = (items) => {
  const body = writeItems(items);
  const updatedAt = latest(Object.values(body.settingTimes));
  return { ...body, settings: { ...DEFAULT_SETTINGS, ...body.settings, updatedAt } };
};

/** A phone that misses a forgotten deletion keeps the zone, which hides too much and no less. */
export const forgetOldestDeletions = (items) => {
  const deletedIds = Object.keys(items).filter((key) => isZone(key) && items[key].value === null);
  if (deletedIds.length <= MAX_DELETED_ZONES) return items;
  deletedIds.sort((a, b) => (items[a].updatedAt > items[b].updatedAt ? -1 : 1));
  const forgotten = new Set(deletedIds.slice(MAX_DELETED_ZONES));
  return Object.fromEntries(Object.entries(items).filter(([key]) => !forgotten.has(key)));
};
