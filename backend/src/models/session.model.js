import { SESSION_LIFETIME_S } from '../config/limits.js';

export const createSessionModel = ({ database }) => ({
  /** Creates the user too, or locks their row so that it cannot be deleted halfway through. */
  create: async (userId, osmTokenHash) => {
    const { id } = await database.query(
      `WITH owner AS (
         INSERT INTO users (id) VALUES ($1) ON CONFLICT (id) DO UPDATE SET id = $1 RETURNING id
       )
       INSERT INTO sessions (user_id, osm_token_hash, expires_at)
       SELECT id, $2, now() + make_interval(secs => $3) FROM owner
       RETURNING id`,
      [userId, osmTokenHash, SESSION_LIFETIME_S],
    );
    return id;
  },

  /** GET /sync is the busiest route; bringing its document along halves its queries. */
  findLive: async (id, { withSyncDocument = false } = {}) => {
    const row = await database.query({
      name: 'find-live-session',
      text: `SELECT user_id, osm_token_hash,
               (SELECT sync_document FROM users WHERE $2 AND users.id = user_id)
             FROM sessions WHERE id = $1 AND expires_at > now()`,
      values: [id, withSyncDocument],
    });
    if (!row) return undefined;
    const { user_id: userId, osm_token_hash: osmTokenHash, sync_document: sealedDocument } = row;
    return {
      id,
      userId: Number(userId),
      osmTokenHash,
      ...(withSyncDocument && { sealedDocument }),
    };
  },

  remove: (id) => database.query('DELETE FROM sessions WHERE id = $1', [id]),
});
