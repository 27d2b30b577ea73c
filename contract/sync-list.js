// Merges a setting that is a list of entries with ids, so that two phones can each add to it.

const idsOf = (list) => (Array.isArray(list) ? list.map((entry) => entry.id) : []);
const without = (ids, others) => ids.filter((id) => !others.includes(id));

/** What `list` adds to and takes from `before`, on top of an `earlier` edit that is still unsent. */
export const describeListEdit = (list, before, earlier) => {
  const [ids, idsBefore] = [idsOf(list), idsOf(before)];
  const removedIds = without([...new Set([...(earlier?.removedIds ?? []), ...idsBefore])], ids);
  const addedIds = without(ids, without(idsBefore, earlier?.addedIds ?? []));
  return { addedIds, removedIds };
};

/** The newer list gives the order, and the content of the entries that both have. */
export const mergeLists = (storedList, { value, addedIds, removedIds = [] }, isChangeNewer) => {
  const wantedIds = new Set([...idsOf(storedList), ...addedIds]);
  for (const id of removedIds) wantedIds.delete(id);
  const lists = isChangeNewer ? [value, storedList] : [storedList, value];
  return lists.flat().filter(({ id }) => wantedIds.delete(id));
};
