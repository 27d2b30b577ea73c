import { isSameDay } from 'date-fns/isSameDay';
import { AppError, describeError } from './app-error.js';

const MS_PER_MINUTE = 60_000;

/** Words a trace's stored failure in today's language, with any wait that is not yet over. */
export const describeUploadError = ({ lastError, lastErrorDetails }, { t, format, nowMs }) => {
  if (!lastErrorDetails) return lastError;
  const message = describeError(t, new AppError(lastError, lastErrorDetails));
  if (!(lastErrorDetails.retryAtMs > nowMs)) return message;
  const retryAtMs = Math.ceil(lastErrorDetails.retryAtMs / MS_PER_MINUTE) * MS_PER_MINUTE;
  const time = isSameDay(retryAtMs, nowMs) ? format.time(retryAtMs) : format.dateTime(retryAtMs);
  return t('upload.errors.withWait', { message, time });
};
