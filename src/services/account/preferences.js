import { replaceEqualDeep } from '@tanstack/query-core';
import { DEFAULT_SETTINGS, settingsPatchSchema } from '@treadline/contract/settings.js';
import {
  differingFields,
  MAX_ZONES,
  pickFields,
  zoneFieldsSchema,
  zoneIdSchema,
} from '@treadline/contract/zone.js';
import { createStore } from 'zustand/vanilla';
import { AppError } from '../../rules/app-error.js';
import { editReplica, viewReplica } from '../../rules/replica.js';

const NOT_LOADED = {
  isLoaded: false,
  settings: DEFAULT_SETTINGS,
  zones: [],
  haveZonesArrived: false,
  publishingSecret: null,
  error: null,
};

const flagKey = (name) => `treadline.seen.v1.${name}`;

const check = (schema, input) => {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  const [{ path, keys }] = error.issues;
  throw new AppError('settings.invalid', { field: path[0] ?? keys?.[0] ?? 'id' });
};

/** The owner's settings and zones. A change shows only once it has been saved. */
export const createPreferences = ({
  replica: stored,
  keyValue,
  randomUUID,
  onEdit,
  reportError,
}) => {
  const state = createStore(() => NOT_LOADED);
  const views = new WeakMap();

  const viewOf = (replica) => {
    if (!views.has(replica)) {
      const view = { ...viewReplica(replica), isLoaded: true, error: null };
      // What a sync left unchanged keeps its identity, so that nothing is redrawn or cut again.
      views.set(replica, replaceEqualDeep(state.getState(), view));
    }
    return views.get(replica);
  };

  stored.loaded.subscribe((replica) => state.setState(viewOf(replica), true));

  /** A failure is shown, and does not hold up the launch. */
  const start = () =>
    stored.read().catch((error) => {
      reportError(error);
      state.setState({ error });
    });

  /** `chooseValues` runs in turn with other edits and syncs, on the newest view. */
  const edit = async (chooseValues) => {
    const saved = await stored.update((replica) =>
      editReplica(replica, chooseValues(viewOf(replica)), Date.now()),
    );
    onEdit();
    return viewOf(saved);
  };

  /** Saves only what differs from `original`, the zone as it was when the user began to edit it. */
  const saveZone = async (zone, original) => {
    const id = check(zoneIdSchema, zone.id ?? randomUUID());
    const fields = check(zoneFieldsSchema, zone);
    const findIn = ({ zones }) => zones.find((other) => other.id === id);
    const saved = await edit((view) => {
      const existing = findIn(view);
      if (existing) {
        const changed = pickFields(fields, differingFields(fields, original ?? existing));
        const { id: _id, updatedAt: _updatedAt, ...unchanged } = existing;
        return Object.keys(changed).length > 0 ? { [id]: { ...unchanged, ...changed } } : {};
      }
      if (view.zones.length >= MAX_ZONES) {
        const count = view.zones.length + 1 - MAX_ZONES;
        throw new AppError('zones.tooMany', { limit: MAX_ZONES, count });
      }
      return { [id]: { ...fields, createdAt: new Date().toISOString() } };
    });
    return findIn(saved);
  };

  return {
    state,
    start,
    load: async () => viewOf(await stored.read()),
    changeSettings: async (patch) => {
      await edit(() => check(settingsPatchSchema, patch));
    },
    saveZone,
    deleteZone: async (id) => {
      await edit(() => ({ [check(zoneIdSchema, id)]: null }));
    },
    hasSeen: async (name) => (await keyValue.getItem(flagKey(name))) !== null,
    markSeen: (name) => keyValue.setItem(flagKey(name), 'true'),
  };
};
