import { deleteMarker, selectMarkers, updateMarker } from '../storage/marker-table.js';

/** The markers of the current owner's traces. Only the recorder and import add any. */
export const createMarkers = ({ storage, auth }) => {
  const onOwnTrace =
    (access, query) =>
    (traceId, ...values) => {
      const trace = { ownerId: auth.state.getState().ownerId, id: traceId };
      return access((sql) => query(sql, trace, ...values));
    };

  const erase = async (work) => {
    await storage.change(work);
    await storage.emptyLog();
  };

  return {
    list: onOwnTrace(storage.read, selectMarkers),
    update: onOwnTrace(storage.change, updateMarker),
    remove: onOwnTrace(erase, deleteMarker),
  };
};
