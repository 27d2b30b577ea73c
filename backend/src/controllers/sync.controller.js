import { syncChangesSchema } from '@treadline/contract/sync-schema.js';
import {
  exceedsZoneLimit,
  MAX_ZONES_EVER,
  mergeChanges,
  toSyncReply,
} from '@treadline/contract/sync.js';
import { MAX_ZONES } from '@treadline/contract/zone.js';
import { ApiError } from '../utils/api-error.js';
import { parseInput } from '../utils/parse-input.js';

const mergeWithinLimits = (document, changes) => {
  const merged = mergeChanges(document, changes, Date.now());
  if (!exceedsZoneLimit(merged)) return merged;
  const message = `zones: at most ${MAX_ZONES}, and ${MAX_ZONES_EVER} counting deleted ones`;
  throw new ApiError('too_many_zones', message, { field: 'zones' });
};

export const createSyncController = ({ syncModel, vault }) => {
  const describe = (userId, document) => toSyncReply(document, vault.publishingSecret(userId));

  return {
    read: async ({ session: { userId } }, res) => {
      res.json(describe(userId, await syncModel.read(userId)));
    },

    merge: async ({ session: { userId }, body }, res) => {
      const changes = parseInput(syncChangesSchema, body);
      const document = await syncModel.update(userId, (old) => mergeWithinLimits(old, changes));
      res.json(describe(userId, document));
    },
  };
};
