import { defaultTraceName } from '../../rules/trace-name.js';
import { insertTrace } from '../storage/trace-table.js';
import { insertTrack } from '../storage/track-table.js';

export const createTraceInserter =
  ({ ownerId, storage, preferences, language, clock, randomUUID }) =>
  async () => {
    const { settings } = await preferences.load();
    const startedAt = Math.round(clock.nowMs());
    return storage.write(async (sql) =>
      insertTrace(sql, {
        ownerId,
        id: randomUUID(),
        trackKey: await insertTrack(sql),
        state: 'recording',
        name: defaultTraceName(language.i18n.t, startedAt),
        description: settings.defaultDescription,
        tags: settings.defaultTags,
        visibility: settings.defaultVisibility,
        startedAt,
        recordedUntilMs: startedAt,
      }),
    );
  };
