export const createTicketModel = ({ database }) => ({
  /**
   * Joins the back of a queue and resolves to the ticket's holder id. The advisory lock makes
   * tickets appear in the order of their numbers, so that nobody overlooks one that is ahead.
   */
  take: async (queue, lifetimeS) => {
    const { holder } = await database.query(
      `INSERT INTO tickets (queue, expires_at)
       SELECT $1, clock_timestamp() + make_interval(secs => $2)
       FROM pg_advisory_xact_lock(hashtext($1))
       RETURNING holder`,
      [queue, lifetimeS],
    );
    return holder;
  },

  /** Resolves to the number of live tickets ahead, or to undefined if this one has lapsed. */
  renew: async (holder, lifetimeS) => {
    const row = await database.query(
      `UPDATE tickets AS own SET expires_at = now() + make_interval(secs => $2)
       WHERE holder = $1 AND expires_at > now()
       RETURNING (
         SELECT count(*)::int FROM tickets
         WHERE queue = own.queue AND id < own.id AND expires_at > now()
       ) AS ahead`,
      [holder, lifetimeS],
    );
    return row?.ahead;
  },

  remove: (holder) => database.query('DELETE FROM tickets WHERE holder = $1', [holder]),
});
