import { SETTING_NAMES } from '@treadline/contract/settings.js';
import { MAX_DELETED_ZONES } from '@treadline/contract/sync-items.js';
import { syncChangesSchema } from '@treadline/contract/sync-schema.js';
import { countExcessZones, mergeChanges, toSyncReply } from '@treadline/contract/sync.js';
import { MAX_ZONES } from '@treadline/contract/zone.js';
import { ApiError } from '../utils/api-error.js';
import { parseInput } from '../utils/parse-input.js';

const MAX_ENTRIES = MAX_ZONES + MAX_DELETED_ZONES + SETTING_NAMES.length;

const countEntries = (value) => (Array.isArray(value) ? value : Object.keys(value ?? {})).length;

/** A collection that can never fit is refused before its entries are checked one by one. */
const readChanges = (body) => {
  const { settings, settingTimes, zones, deletedZones, origin } = body;
  const fields = { settings, settingTimes, zones, deletedZones, 'origin.edits': origin?.edits };
  const field = Object.keys(fields).find((name) => countEntries(fields[name]) > MAX_ENTRIES);
  if (field) throw new ApiError('too_large', `${field}: has too many entries`, { field });
  return parseInput(syncChangesSchema, body);
};

const mergeWithinLimits = (document, changes) => {
  const merged = mergeChanges(document, changes, Date.now());
  const excessCount = countExcessZones(merged);
  if (excessCount === 0) return merged;
  const message = `zones: ${excessCount} over the limit of ${MAX_ZONES}`;
  throw new ApiError('too_many_zones', message, { field: 'zones', excessCount });
};

export const createSyncController = ({ syncModel, vault }) => {
  const describe = (userId, document) => toSyncReply(document, vault.publishingSecret(userId));

  return {
    read: async ({ session: { userId } }, res) => {
      res.json(describe(userId, await syncModel.read(userId)));
    },

    merge: async ({ session: { userId }, body }, res) => {
      const changes = readChanges(body);
      const document = await syncModel.update(userId, (old) => mergeWithinLimits(old, changes));
      res.json(describe(userId, document));
    },
  };
};
