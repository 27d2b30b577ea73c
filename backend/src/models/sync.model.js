import { EMPTY_SYNC_DOCUMENT } from '@treadline/contract/sync.js';
import { ApiError } from '../utils/api-error.js';

const SELECT_DOCUMENT = 'SELECT sync_document FROM users WHERE id = $1';

export const createSyncModel = ({ database, vault }) => {
  /** A document that will not open throws: unreadable zones must never pass for no zones. */
  const openRow = (userId, row) => {
    if (!row) throw new ApiError('unauthorized', 'This account has been deleted.');
    if (!row.sync_document) return EMPTY_SYNC_DOCUMENT;
    return JSON.parse(vault.open(userId, row.sync_document));
  };

  return {
    read: async (userId) => openRow(userId, await database.query(SELECT_DOCUMENT, [userId])),

    /** Stores and resolves to `change(document)`. The row lock makes concurrent calls take turns. */
    update: (userId, change) =>
      database.transaction(async ({ query }) => {
        const row = await query(`${SELECT_DOCUMENT} FOR NO KEY UPDATE`, [userId]);
        const document = change(openRow(userId, row));
        const sealed = vault.seal(userId, JSON.stringify(document));
        await query('UPDATE users SET sync_document = $2 WHERE id = $1', [userId, sealed]);
        return document;
      }),

    checkDataKey: async () => {
      const row = await database.query(
        'SELECT id, sync_document FROM users WHERE sync_document IS NOT NULL LIMIT 1',
      );
      try {
        if (row) openRow(row.id, row);
      } catch {
        throw new Error('DATA_KEY is not the key that this database was encrypted with.');
      }
    },
  };
};
