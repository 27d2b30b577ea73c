import { packItems, unpackItems } from '@treadline/contract/sync-storage.js';
import { EMPTY_SYNC_DOCUMENT } from '@treadline/contract/sync.js';
import { accountErased } from '../utils/api-error.js';

const SELECT_DOCUMENT = 'SELECT sync_document FROM users WHERE id = $1';

export const createSyncModel = ({ database, vault }) => {
  /** A document that will not open throws: unreadable zones must never pass for no zones. */
  const open = (userId, sealed) =>
    sealed === null ? EMPTY_SYNC_DOCUMENT : unpackItems(JSON.parse(vault.open(userId, sealed)));

  const openRow = (userId, row) => {
    if (!row) throw accountErased();
    return open(userId, row.sync_document);
  };

  return {
    read: async (userId) => openRow(userId, await database.query(SELECT_DOCUMENT, [userId])),

    /** Stores and resolves to `change(document)`. Concurrent calls take turns at the row lock. */
    update: (userId, change) =>
      database.transaction(async ({ query }) => {
        const row = await query(`${SELECT_DOCUMENT} FOR NO KEY UPDATE`, [userId]);
        const document = change(openRow(userId, row));
        const sealed = vault.seal(userId, JSON.stringify(packItems(document, ['items'])));
        await query('UPDATE users SET sync_document = $2 WHERE id = $1', [userId, sealed]);
        return document;
      }),

    /** Tries several rows, so that one damaged document cannot keep the server down. */
    checkDataKey: async () => {
      const { ids, documents } = await database.query(
        `SELECT array_agg(id) AS ids, array_agg(sync_document) AS documents
         FROM (SELECT * FROM users WHERE sync_document IS NOT NULL LIMIT 10) AS sample`,
      );
      const opens = (userId, index) => {
        try {
          return Boolean(open(userId, documents[index]));
        } catch {
          return false;
        }
      };
      if (ids && !ids.some(opens)) {
        throw new Error('DATA_KEY is not the key that this database was encrypted with.');
      }
    },
  };
};
