import { SESSION_LIFETIME_S } from '../config/limits.js';

export const createSessionModel = ({ database }) => ({
  /** Creates the user too, or locks their row so that it cannot be deleted halfway through. */
  create: (userId, osmTokenHash) =>
    database.query(
      `WITH owner AS (
         INSERT INTO users (id) VALUES ($1) ON CONFLICT (id) DO UPDATE SET id = $1
         RETURNING id, stored_since
       )
       INSERT INTO sessions (user_id, osm_token_hash, expires_at)
       SELECT id, $2, now() + make_interval(secs => $3) FROM owner
       RETURNING id, (SELECT stored_since FROM owner) AS "storedSince"`,
      [userId, osmTokenHash, SESSION_LIFETIME_S],
    ),

  findLive: async (id) => {
    const row = await database.query(
      'SELECT user_id, osm_token_hash FROM sessions WHERE id = $1 AND expires_at > now()',
      [id],
    );
    return row && { id, userId: Number(row.user_id), osmTokenHash: row.osm_token_hash };
  },

  wasErased: async (id) =>
    Boolean(await database.query('SELECT id FROM erased_sessions WHERE id = $1', [id])),

  remove: (id) => database.query('DELETE FROM sessions WHERE id = $1', [id]),
});
