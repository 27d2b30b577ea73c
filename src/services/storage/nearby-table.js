export const deleteNearbyPages = (sql, ownerId) =>
  sql.run('DELETE FROM nearby_pages WHERE owner_id = ?', [ownerId]);

export const insertNearbyPage = (sql, ownerId, { area, fetchedAtMs, pages }, index) =>
  sql.run('INSERT OR REPLACE INTO nearby_pages (owner_id, position, json) VALUES (?, ?, ?)', [
    ownerId,
    index,
    JSON.stringify({ area, fetchedAtMs, page: pages[index] }),
  ]);

/** Resolves to `{ area, fetchedAtMs, page }`, or to null past the last page. */
export const selectNearbyPage = async (sql, ownerId, index) => {
  const [row] = await sql.all('SELECT json FROM nearby_pages WHERE owner_id = ? AND position = ?', [
    ownerId,
    index,
  ]);
  return row ? JSON.parse(row.json) : null;
};
