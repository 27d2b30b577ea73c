// A check belongs to a track, not a trace, so erasing any of its points erases the check too.

const NO_CHECK = { passes: [], narrowing: null };

export const selectMapCheck = async (sql, trackKey) => {
  const [row] = await sql.all('SELECT content FROM map_checks WHERE track_key = ?', [trackKey]);
  return row ? JSON.parse(row.content) : NO_CHECK;
};

/** `alter` is given the stored check, and returns the fields to change. */
export const updateMapCheck = async (sql, trackKey, alter) => {
  const check = await selectMapCheck(sql, trackKey);
  await sql.run(
    'INSERT OR REPLACE INTO map_checks (track_key, content) SELECT key, ? FROM tracks WHERE key = ?',
    [JSON.stringify({ ...check, ...alter(check) }), trackKey],
  );
};
