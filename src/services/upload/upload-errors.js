import { AppError } from '../../rules/app-error.js';

const MS_PER_MINUTE = 60_000;
const DEFAULT_RETRY_AFTER_S = 60;

const MESSAGE_BY_CODE = {
  upload_in_progress: 'upload.errors.inProgress',
  outcome_unknown: 'upload.errors.outcomeUnknown',
  osm_forbidden: 'upload.errors.forbidden',
  osm_unreachable: 'upload.errors.osmUnreachable',
  osm_unavailable: 'upload.errors.osmUnavailable',
};

// A proxy in front of the backend answers with a status and no code.
const MESSAGE_BY_STATUS = {
  400: 'upload.errors.rejected',
  413: 'upload.errors.tooLarge',
  429: 'upload.errors.rateLimited',
  502: 'upload.errors.serverUnavailable',
  503: 'upload.errors.serverUnavailable',
  504: 'upload.errors.timeout',
};

/** The message stays with the trace, so it names a time of day: "in 10 minutes" would go stale. */
const retryTime = (retryAfterS, format) =>
  format.time(Math.ceil((Date.now() + retryAfterS * 1000) / MS_PER_MINUTE) * MS_PER_MINUTE);

/** Turns a fault from `checkTraceDetails` into the error that the form and the uploader show. */
export const toFaultError = (fault) =>
  new AppError(`upload.faults.${fault.reason}`, { ...fault, count: fault.excess });

export const explainSyncFailure = (error) => {
  if (!(error instanceof AppError)) return error;
  if (['network.offline', 'network.garbled'].includes(error.code)) return error;
  if (error.code === 'network.unauthorized') return new AppError('upload.errors.sessionEnded');
  return new AppError('upload.errors.zonesUnchecked');
};

export const explainSendFailure = (error, format) => {
  if (error.code === 'network.timeout') return new AppError('upload.errors.timeout');
  if (error.code === 'network.unauthorized') return new AppError('upload.errors.sessionEnded');
  if (error.code !== 'network.refused') return error;
  const { status, code, message = status, retryAfterS = DEFAULT_RETRY_AFTER_S } = error.details;
  return new AppError(
    MESSAGE_BY_CODE[code] ?? MESSAGE_BY_STATUS[status] ?? 'upload.errors.unexpectedReply',
    { status, message, time: retryTime(retryAfterS, format) },
  );
};
