// Release 1.0.0, on the phone and on the server, takes any stored item that it does not know for a
// zone. So that a rollback to it works, such items are stored apart, where it does not look.
import { FIRST_SETTINGS } from './settings.js';
import { isZone } from './sync-items.js';

const isKnownToAll = (key, { value }) =>
  isZone(key) || FIRST_SETTINGS[key]?.schema.safeParse(value).success;

/** `holder` as it is stored. `groups` names those of its properties that hold items. */
export const packItems = (holder, groups) => {
  const stored = { ...holder, newerSettings: {} };
  for (const group of groups) {
    stored[group] = {};
    stored.newerSettings[group] = {};
    for (const [key, item] of Object.entries(holder[group])) {
      (isKnownToAll(key, item) ? stored : stored.newerSettings)[group][key] = item;
    }
  }
  return stored;
};

/** A key that is in both places was changed during a rollback, so the usual place has the newer. */
export const unpackItems = ({ newerSettings = {}, ...holder }) => {
  for (const [group, items] of Object.entries(newerSettings)) {
    holder[group] = { ...items, ...holder[group] };
  }
  return holder;
};
