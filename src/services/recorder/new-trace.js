import { lightFormat } from 'date-fns/lightFormat';
import { insertTrace } from '../storage/trace-table.js';
import { insertTrack } from '../storage/track-table.js';

export const createTraceInserter =
  ({ ownerId, storage, preferences, language, clock, randomUUID }) =>
  async () => {
    const { settings } = await preferences.load();
    const startedAt = Math.round(clock.nowMs());
    // The name is published, and a time of day would tell how long the withheld start took.
    const name = language.i18n.t('recorder.defaultName', {
      date: lightFormat(startedAt, 'yyyy-MM-dd'),
    });
    return storage.write(async (sql) =>
      insertTrace(sql, {
        ownerId,
        id: randomUUID(),
        trackKey: await insertTrack(sql),
        state: 'recording',
        name,
        visibility: settings.defaultVisibility,
        startedAt,
        recordedUntilMs: startedAt,
      }),
    );
  };
