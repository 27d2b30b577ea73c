import { TOPICS } from '../../rules/topics.js';
import { deleteMarker, selectMarkers, updateMarker } from '../storage/marker-table.js';

/** The markers of the owner's traces. Only the recorder and import add any. */
export const createMarkers = ({ ownerId, storage }) => {
  const change = (traceId, write, ...values) =>
    storage.change([TOPICS.markers(traceId)], (sql) =>
      write(sql, { ownerId, id: traceId }, ...values),
    );

  return {
    list: (traceId) => storage.read((sql) => selectMarkers(sql, { ownerId, id: traceId })),
    update: (traceId, markerId, changes) => change(traceId, updateMarker, markerId, changes),
    remove: async (traceId, markerId) => {
      await change(traceId, deleteMarker, markerId);
      await storage.emptyLog();
    },
  };
};
