import { lightFormat } from 'date-fns/lightFormat';

const dayOf = (timeMs) => lightFormat(timeMs, 'yyyy-MM-dd');

/** It has no time of day, which would tell how long a hidden start took. */
export const defaultTraceName = (t, startMs) => t('recorder.defaultName', { date: dayOf(startMs) });

/**
 * The name for a file whose first point is at `startMs`. A date in it follows that point.
 *
 * A name that came with an imported file was not written for publication: other apps put the time
 * of setting off in it, or "Home to work". It is not used until the user renames the trace.
 */
export const publishedTraceName = (t, trace, startMs) =>
  trace.name === trace.importedName
    ? defaultTraceName(t, startMs)
    : trace.name.replace(dayOf(trace.startedAt), dayOf(startMs));
