import { DEFAULT_ZONE_RADIUS_M } from '@treadline/contract/zone.js';
import { failingAs } from '../../rules/app-error.js';
import { endsAwayFrom, findFrequentEnd, isSamePlace } from '../../rules/ends.js';
import { selectTraceEnds } from '../storage/trace-ends.js';

const nameOf = ({ traceId, side }) => `${traceId} ${side}`;

/** Finds the places where several traces start or end, so that Upload can ask about each once. */
export const createFrequentPlaces = ({ ownerId, storage, preferences, keyValue, language }) => {
  // It holds the names of ends and no positions, so erasing a trace leaves nothing behind here.
  const key = `treadline.publishedEnds.v1.${ownerId}`;
  const readText = failingAs('storage.failed', () => keyValue.getItem(key));
  const writeText = failingAs('settings.saveFailed', (text) => keyValue.setItem(key, text));
  const readAnswered = async () => JSON.parse(await readText()) ?? [];
  const readAllEnds = () => storage.read((sql) => selectTraceEnds(sql, ownerId));

  return {
    /** The next place to ask about before these traces are uploaded, or null. */
    findUnanswered: async (traceIds) => {
      const allEnds = await readAllEnds();
      const answeredNames = new Set(await readAnswered());
      const answered = allEnds.filter((end) => answeredNames.has(nameOf(end)));
      const chosenIds = new Set(traceIds);
      const chosen = allEnds.filter((end) => chosenIds.has(end.traceId));
      return findFrequentEnd(endsAwayFrom(chosen, answered), allEnds, await preferences.load());
    },

    /** Every end at the place is noted, so that the answer outlasts the deletion of any one trace. */
    allowPublishing: async (end) => {
      const names = (await readAllEnds()).filter((other) => isSamePlace(end, other)).map(nameOf);
      await writeText(JSON.stringify([...(await readAnswered()), ...names]));
    },

    hide: ({ lat, lon }) =>
      preferences.saveZone({
        name: language.i18n.t('ends.place.zoneName'),
        lat,
        lon,
        radiusM: DEFAULT_ZONE_RADIUS_M,
      }),
  };
};
