import { lightFormat } from 'date-fns/lightFormat';
import { AppError } from '../../rules/app-error.js';
import { insertTrace } from '../storage/trace-table.js';
import { insertTrack } from '../storage/track-table.js';

export const insertNewTrace = async ({
  storage,
  auth,
  preferences,
  language,
  clock,
  randomUUID,
}) => {
  const { ownerId } = auth.state.getState();
  if (ownerId === null) throw new AppError('recorder.signInFirst');
  const { settings } = await preferences.load(ownerId);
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
