import { AppError } from '../../rules/app-error.js';
import { MAX_WAYPOINTS } from '../../rules/gpx/limits.js';
import { attachedKinds } from '../../rules/survey/attachments.js';
import { besideTheWay } from '../../rules/survey/house-numbers.js';
import { TOPICS } from '../../rules/topics.js';
import { isInside } from '../../rules/zones.js';
import {
  countAttachments,
  countMarkers,
  deleteMarker,
  insertMarkers,
  selectMarkers,
  selectRecentPresetIds,
  updateMarker,
} from '../storage/marker-table.js';

/** Two rows of the grid. */
const RECENT_PRESET_COUNT = 8;

const tidied = (fields) =>
  typeof fields.houseNumber === 'string'
    ? { ...fields, houseNumber: fields.houseNumber.trim() || null }
    : fields;

/** The markers of the owner's traces. Like a point, none is ever stored inside a zone. */
export const createMarkers = ({
  ownerId,
  storage,
  attachments,
  preferences,
  haptics,
  randomUUID,
}) => {
  const change = (traceId, write) =>
    storage.change([TOPICS.markers(traceId), TOPICS.recentPresets], (sql) =>
      write(sql, { ownerId, id: traceId }),
    );

  const requireOutsideZones = async (place, code = 'markers.errors.inZone') => {
    const { zones } = await preferences.load();
    if (zones.some((zone) => isInside(zone, place))) throw new AppError(code);
  };

  const insert = (traceId, marker) =>
    change(traceId, async (sql, trace) => {
      const count = await countMarkers(sql, trace);
      if (count === undefined) throw new AppError('markers.errors.traceGone');
      // A backup with more could not be restored.
      if (count >= MAX_WAYPOINTS)
        throw new AppError('markers.errors.tooMany', { limit: MAX_WAYPOINTS });
      await insertMarkers(sql, trace, [marker]);
    });

  /**
   * Stores a marker at a Spot or a place picked on the map, and resolves to its id. `details` are
   * its other fields, with `photo` and `audio` as the files' bytes.
   */
  const add = (traceId, spot, details = {}) =>
    attachments.withNewFiles(async (storeFile) => {
      const { timeMs, lat, lon, ele } = details.side ? besideTheWay(spot, details.side) : spot;
      const marker = { ...tidied(details), id: randomUUID(), timeMs, lat, lon, ele };
      for (const kind of attachedKinds(details))
        marker[kind] = await storeFile(kind, details[kind]);
      // Last, since a zone can arrive while the files are written.
      await requireOutsideZones(marker);
      await insert(traceId, marker);
      haptics.tick();
      return marker.id;
    });

  const update = (traceId, markerId, changes) =>
    change(traceId, async (sql, trace) => {
      const exists = await updateMarker(sql, trace, markerId, tidied(changes));
      if (!exists) throw new AppError('markers.errors.gone');
    });

  return {
    add,
    update,
    requireOutsideZones,
    uriOf: attachments.uriOf,
    list: (traceId) => storage.read((sql) => selectMarkers(sql, { ownerId, id: traceId })),
    countAttachments: () => storage.read((sql) => countAttachments(sql, ownerId)),
    listRecentPresets: async () =>
      (await storage.read((sql) => selectRecentPresetIds(sql, ownerId))).slice(
        0,
        RECENT_PRESET_COUNT,
      ),
    move: async (traceId, markerId, { lat, lon }) => {
      await requireOutsideZones({ lat, lon }, 'markers.errors.moveIntoZone');
      // The height was measured where the marker used to be.
      await update(traceId, markerId, { lat, lon, ele: null });
    },
    remove: async (traceId, markerId) => {
      await storage.remove([TOPICS.markers(traceId)], (sql) =>
        deleteMarker(sql, { ownerId, id: traceId }, markerId),
      );
      await storage.emptyLog();
    },
  };
};
