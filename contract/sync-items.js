// Sync treats each setting and each zone alike, as an item `{ value, updatedAt }` keyed by the
// setting's name or the zone's id. A deleted zone stays, with the value null.
import { DEFAULT_SETTINGS, SETTING_NAMES } from './settings.js';

/** The time of something that nobody has changed. */
export const NEVER = new Date(0).toISOString();

export const isSetting = (key) => SETTING_NAMES.includes(key);

const latest = (times) => times.reduce((a, b) => (a > b ? a : b), NEVER);

/** The `[key, item]` pairs in a request or reply. Settings that have no time are left out. */
export const readItems = ({ settings, settingTimes, zones = [], deletedZones = [], updatedAt }) => {
  const pair = (key, value, ownTime) => [key, { value, updatedAt: ownTime ?? updatedAt }];
  return [
    ...SETTING_NAMES.map((name) =>
      pair(name, settings?.[name], settingTimes?.[name] ?? settings?.updatedAt),
    ),
    ...zones.map(({ id, updatedAt: ownTime, ...fields }) => pair(id, fields, ownTime)),
    ...deletedZones.map((zone) => pair(zone.id, null, zone.updatedAt)),
  ].filter(([, item]) => item.value !== undefined && item.updatedAt !== undefined);
};

/** Items as a request or reply carries them. */
export const writeItems = (items) => {
  const body = { settings: {}, settingTimes: {}, zones: [], deletedZones: [] };
  for (const [key, { value, updatedAt }] of Object.entries(items)) {
    if (isSetting(key)) {
      body.settings[key] = value;
      body.settingTimes[key] = updatedAt;
    } else if (value === null) {
      body.deletedZones.push({ id: key, updatedAt });
    } else {
      body.zones.push({ id: key, ...value, updatedAt });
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
