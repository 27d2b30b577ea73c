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

const tooManyZones = (field) => {
  const message = `${field}: at most ${MAX_ZONES} zones, and ${MAX_ZONES_EVER} with deleted ones`;
  return new ApiError('too_many_zones', message, { field });
};

/** A list that can never fit is refused before its entries are checked one by one. */
const readChanges = (body) => {
  const overlong = ['zones', 'deletedZones'].find((field) => body[field]?.length > MAX_ZONES_EVER);
  if (overlong) throw tooManyZones(overlong);
  return parseInput(syncChangesSchema, body);
};

const mergeWithinLimits = (document, changes) => {
  const merged = mergeChanges(document, changes, Date.now());
  if (exceedsZoneLimit(merged)) throw tooManyZones('zones');
  return merged;
};

export const createSyncController = ({ syncModel, vault }) => {
  const describe = (userId, document) => toSyncReply(document, vault.publishingSecret(userId));

  return {
    read: ({ session: { userId, sealedDocument } }, res) => {
      res.json(describe(userId, syncModel.open(userId, sealedDocument)));
    },

    merge: async ({ session: { userId }, body }, res) => {
      const changes = readChanges(body);
      const document = await syncModel.update(userId, (old) => mergeWithinLimits(old, changes));
      res.json(describe(userId, document));
    },
  };
};
