export const createRequestCountModel = ({ database }) => ({
  /** Adds to the key's window, or starts a new one. Resolves to `{ hits, remainingMs }`. */
  add: (key, hits, windowMs) =>
    database.query(
      `INSERT INTO request_counts AS counted (key, hits, expires_at)
       VALUES ($1, $2, now() + make_interval(secs => $3))
       ON CONFLICT (key) DO UPDATE SET
         hits = excluded.hits + CASE WHEN counted.expires_at > now() THEN counted.hits ELSE 0 END,
         expires_at =
           CASE WHEN counted.expires_at > now() THEN counted.expires_at ELSE excluded.expires_at END
       RETURNING hits, ceil(extract(epoch FROM expires_at - now()) * 1000)::int AS "remainingMs"`,
      [key, hits, windowMs / 1000],
    ),
});
