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

/** The message stays with the trace, so it names a time of day, which a wait would not outlive. */
const retryTime = (retryAfterS, language) => {
  const minutes = Math.ceil((Date.now() + retryAfterS * 1000) / MS_PER_MINUTE);
  const format = new Intl.DateTimeFormat(language, { hour: 'numeric', minute: '2-digit' });
  return format.format(minutes * MS_PER_MINUTE);
};

/** Turns a fault from `checkTraceDetails` into the error that the form and the uploader show. */
export const toFaultError = (fault) =>
  new AppError(`upload.faults.${fault.reason}`, { ...fault, count: fault.excess });

export const explainSyncFailure = (error) =>
  ['network.offline', 'network.unauthorized'].includes(error.code)
    ? error
    : new AppError('upload.errors.zonesUnchecked', {}, { cause: error });

export const explainSendFailure = (error, language) => {
  if (error.code === 'network.timeout') return new AppError('upload.errors.timeout');
  if (error.code !== 'network.refused') return error;
  const { status, code, message = status, retryAfterS = DEFAULT_RETRY_AFTER_S } = error.details;
  return new AppError(
    MESSAGE_BY_CODE[code] ?? MESSAGE_BY_STATUS[status] ?? 'upload.errors.unexpectedReply',
    { status, message, time: retryTime(retryAfterS, language) },
  );
};
